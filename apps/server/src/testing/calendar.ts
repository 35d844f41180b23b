import { addEvent } from '@marva/domain/calendar/mutations';
import { randomUUID } from 'node:crypto';
import { requireSuccess } from './test-server';

export async function createEvent(circle, fields = {}) {
    const input = {
        id: randomUUID(),
        title: 'Eye clinic',
        type: 'appointment',
        start: '2027-01-12T12:15:00Z',
        end: '2027-01-12T13:00:00Z',
        ...fields,
    };
    requireSuccess(await circle.admin.submitMutation(addEvent, input));
    return input.id;
}
