import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { removeMember } from '../members/mutations';
import { createTestCircle } from '../testing/test-circle';
import { addEvent, eventDeletion, takeEvent } from './mutations';

test('a restored event of a former member can be taken', () => {
    const circle = createTestCircle();
    const id = randomUUID();
    const userId = circle.userIds.caregiver;
    circle.applyMutation('admin', addEvent, {
        id,
        title: 'Clinic',
        type: 'visit',
        start: '2027-01-20T08:00Z',
        end: '2027-01-20T09:00Z',
        assigneeId: userId,
    });
    circle.applyMutation('admin', eventDeletion.remove, { id });
    circle.applyMutation('admin', removeMember, { userId });
    circle.applyMutation('admin', eventDeletion.restore, { id });
    circle.applyMutation('family', takeEvent, { id });
    expect(circle.getRecord('event', id).assigneeId).toBe(
        circle.userIds.family,
    );
});
