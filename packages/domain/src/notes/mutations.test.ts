import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ROLES } from '../permissions';
import { createTestCircle } from '../testing/test-circle';
import { addNote, editNote, noteDeletion } from './mutations';

test.each(ROLES)(
    'a note by %s is signed and dated, and its notification omits its text',
    (role) => {
        const circle = createTestCircle();
        const input = {
            id: randomUUID(),
            text: 'Diabetes review',
            writtenAt: '2027-01-07T06:00:00.000Z',
        };
        const { notifications } = circle.applyMutation(role, addNote, input);
        expect(circle.listRecords('note')).toMatchObject([
            { ...input, byUser: circle.userIds[role], byRole: role },
        ]);
        expect(notifications).toMatchObject([
            { category: 'note', path: `/notes/${input.id}` },
        ]);
        expect(JSON.stringify(notifications)).not.toContain('Diabetes');
        expect(circle.applyMutation(role, addNote, input)).toEqual({
            writes: [],
        });
    },
);

test('only the author or an admin changes a note, and the editor is recorded', () => {
    const circle = createTestCircle();
    const id = randomUUID();
    circle.applyMutation('professional', addNote, {
        id,
        text: 'Wound is clean',
    });
    expect(
        circle.applyMutation('family', editNote, { id, text: 'Other' }).error
            .code,
    ).toBe('no_access');
    expect(
        circle.applyMutation('caregiver', noteDeletion.remove, { id }).error
            .code,
    ).toBe('no_access');
    circle.applyMutation('admin', editNote, { id, text: 'The wound is clean' });
    expect(circle.getRecord('note', id)).toMatchObject({
        kind: 'visit',
        text: 'The wound is clean',
        byUser: circle.userIds.professional,
        editedBy: circle.userIds.admin,
    });
});
