import { expect, test } from 'vitest';
import { createTestCircle } from '../testing/test-circle';
import { setStatusNote } from './mutations';

test.each([
    ['an earlier', '2027-01-07T06:00Z', 'In hospital', 'status_note_outdated'],
    ['a simultaneous', '2027-01-07T08:00Z', 'Slept well', undefined],
    ['a later', '2027-01-07T09:00Z', 'Slept well', undefined],
])(
    'the latest status note stays when %s one arrives from a queue',
    (_order, writtenAt, expectedNote, expectedCode) => {
        const circle = createTestCircle();
        circle.applyMutation('family', setStatusNote, {
            statusNote: 'In hospital',
            writtenAt: '2027-01-07T08:00Z',
        });
        const { error } = circle.applyMutation('caregiver', setStatusNote, {
            statusNote: 'Slept well',
            writtenAt,
        });
        expect(circle.getRecord('circle', circle.id).statusNote).toBe(
            expectedNote,
        );
        expect(error?.code).toBe(expectedCode);
    },
);
