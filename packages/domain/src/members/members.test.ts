import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addEvent } from '../calendar/mutations';
import { putRecord } from '../sync/mutation';
import { buildInstance } from '../tasks/schedule';
import { addTemplate, editTemplate } from '../tasks/template-mutations';
import { createTestCircle } from '../testing/test-circle';
import { assertNameConfirmed } from './circle-deletion';
import { changeMemberRole, removeMember } from './mutations';
import { listExposedInviteRoles } from './rules';

describe('permissions', () => {
    test.each(['family', 'caregiver', 'professional'])(
        '%s can leave, but cannot change a role or remove another member',
        (role) => {
            const { applyMutation, userIds, getRecord } = createTestCircle();
            const userId = userIds[role];
            expect(
                applyMutation(role, changeMemberRole, { userId, role: 'admin' })
                    .error.code,
            ).toBe('no_access');
            expect(
                applyMutation(role, removeMember, { userId: userIds.admin })
                    .error.code,
            ).toBe('no_access');
            applyMutation(role, removeMember, { userId });
            expect(getRecord('member', userId)).toBeUndefined();
        },
    );

    test.each([changeMemberRole, removeMember])(
        '$name of the last admin is refused until there is a second one',
        (mutation) => {
            const { applyMutation, userIds } = createTestCircle();
            const input = { userId: userIds.admin, role: 'family' };
            expect(applyMutation('admin', mutation, input)).toMatchObject({
                writes: [],
                error: { code: 'last_admin' },
            });
            applyMutation('admin', changeMemberRole, {
                userId: userIds.family,
                role: 'admin',
            });
            expect(
                applyMutation('admin', mutation, input).error,
            ).toBeUndefined();
        },
    );
});

test('a role change exposes the code of the lost role, and every code for a former admin', () => {
    const { applyMutation, userIds } = createTestCircle();
    const changeRole = (role) =>
        listExposedInviteRoles(
            applyMutation('admin', changeMemberRole, {
                userId: userIds.family,
                role,
            }).writes,
        );
    expect(changeRole('caregiver')).toEqual(['family']);
    expect(changeRole('caregiver')).toEqual([]);
    expect(changeRole('admin')).toEqual([]);
    expect(changeRole('family')).toEqual([
        'family',
        'caregiver',
        'professional',
    ]);
});

test.each([
    ['a removal unassigns', removeMember, undefined, false],
    [
        'a change to professional unassigns',
        changeMemberRole,
        'professional',
        false,
    ],
    ['a change to family retains', changeMemberRole, 'family', true],
])(
    '%s future tasks and events, and the past is unchanged',
    (_name, mutation, role, isRetained) => {
        const circle = createTestCircle({ now: '2027-01-01T10:00:00.000Z' });
        const { caregiver: userId, family: otherId } = circle.userIds;
        const addRecord = (addMutation, fields) => {
            const id = randomUUID();
            circle.applyMutation('admin', addMutation, {
                id,
                title: 'Walk',
                assigneeId: userId,
                ...fields,
            });
            return id;
        };
        const [routineId, reassignedRoutineId] = [0, 1].map(() =>
            addRecord(addTemplate, { repeatDays: [0, 1, 2, 3, 4, 5, 6] }),
        );
        const eventIds = ['06', '08'].map((day) =>
            addRecord(addEvent, {
                type: 'visit',
                start: `2027-01-${day}T08:00:00Z`,
                end: `2027-01-${day}T09:00:00Z`,
            }),
        );
        const tasks = [
            { date: '2027-01-06', state: 'open', templateId: routineId },
            { date: '2027-01-07', state: 'done', templateId: null },
            { date: '2027-01-06', state: 'open', templateId: null },
            { date: '2027-01-09', state: 'open', templateId: routineId },
        ].map((task) => ({ ...task, id: randomUUID(), assigneeId: userId }));
        circle.storeOutcome({
            writes: tasks.map((task) => putRecord('taskInstance', task)),
        });
        circle.now = '2027-01-07T10:00:00.000Z';
        circle.applyMutation('admin', editTemplate, {
            id: reassignedRoutineId,
            assigneeId: otherId,
        });

        circle.applyMutation('admin', mutation, { userId, role });

        const expectedId = isRetained ? userId : null;
        const listAssignees = (id) =>
            ['06', '07', '08'].map(
                (day) =>
                    buildInstance(
                        circle.getRecord('taskTemplate', id),
                        `2027-01-${day}`,
                    ).assigneeId,
            );
        expect(listAssignees(routineId)).toEqual([
            userId,
            expectedId,
            expectedId,
        ]);
        expect(listAssignees(reassignedRoutineId)).toEqual([
            userId,
            expectedId,
            otherId,
        ]);
        expect(
            tasks.map(
                ({ id }) => circle.getRecord('taskInstance', id).assigneeId,
            ),
        ).toEqual([userId, userId, expectedId, expectedId]);
        expect(
            eventIds.map((id) => circle.getRecord('event', id).assigneeId),
        ).toEqual([userId, expectedId]);
    },
);

describe('confirming the deletion of a circle', () => {
    test.each([
        [' rivka  LEVI ', 'Rivka Levi'],
        ['Семен', 'Семён'],
        ["ג'ורג'", 'ג׳ורג׳'],
        ['\u200Fاحمد', 'أَحمد'],
        ['O’Brien', "O'Brien"],
    ])('accepts %j for %j', (typedName, patientName) => {
        expect(() => assertNameConfirmed(typedName, patientName)).not.toThrow();
    });

    test.each(['Rivka', 'Rivka Levin', '-'])('refuses %j', (typedName) => {
        expect(() => assertNameConfirmed(typedName, 'Rivka Levi')).toThrow(
            'patientName must',
        );
    });
});
