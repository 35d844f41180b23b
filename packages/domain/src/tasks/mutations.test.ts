import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { deleteRecord } from '../sync/mutation';
import { createTestCircle } from '../testing/test-circle';
import { addDays, listDates, MINUTES_PER_DAY } from '../time/local-date';
import { addMinutes, toLocalDate } from '../time/zoned-time';
import { addTask, takeTask, taskDeletion, updateTask } from './mutations';
import {
    getInstanceId,
    groupByRoutine,
    listOverdueTasks,
    listTasksOn,
    sortOpenFirst,
} from './schedule';
import {
    addTemplate,
    editTemplate,
    MAX_TEMPLATE_COUNT,
    templateDeletion,
} from './template-mutations';

const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Adds a daily routine at 12:00 on Thursday `TODAY`. */
function createRoutine(fields = {}, circle = createTestCircle()) {
    const templateId = randomUUID();
    const outcome = circle.applyMutation('admin', addTemplate, {
        id: templateId,
        title: 'Walk',
        repeatDays: EVERY_DAY,
        ...fields,
    });
    return {
        circle,
        outcome,
        templateId,
        id: getInstanceId(templateId, TODAY),
        listTasks: (date = TODAY) =>
            listTasksOn(
                circle.listRecords('taskTemplate'),
                circle.listRecords('taskInstance'),
                date,
            ),
    };
}

describe('routines', () => {
    test.each([
        ['11:59', 0],
        ['12:00', 1],
        ['16:00', 1],
        [null, 1],
    ])(
        'added at 12:00 for %s, it has %i instances today',
        (time, expectedCount) => {
            const { listTasks } = createRoutine({ time });
            expect(listTasks()).toHaveLength(expectedCount);
            expect(listTasks(TOMORROW)).toHaveLength(1);
            expect(listTasks('2027-01-06')).toEqual([]);
        },
    );

    test('one added offline at 07:00 for 08:00 still has its first day when it arrives at 12:00', () => {
        expect(
            createRoutine({
                time: '08:00',
                createdAt: '2027-01-07T05:00:00Z',
            }).listTasks(),
        ).toHaveLength(1);
    });

    test('weekdays are sorted, distinct, and 1 is Monday', () => {
        const { circle, listTasks } = createRoutine({ repeatDays: [3, 1, 1] });
        expect(circle.listRecords('taskTemplate')[0].repeatDays).toEqual([
            1, 3,
        ]);
        expect(
            listDates(TODAY, '2027-01-14').filter(
                (date) => listTasks(date).length > 0,
            ),
        ).toEqual(['2027-01-11', '2027-01-13']);
    });

    test('concurrent edits of different weekdays both survive, unless no weekday would remain', () => {
        const previousRepeatDays = [1, 3];
        const mergeEdits = (...edits) => {
            const { circle, templateId: id } = createRoutine({
                repeatDays: previousRepeatDays,
            });
            for (const repeatDays of edits) {
                const { error } = circle.applyMutation('family', editTemplate, {
                    id,
                    repeatDays,
                    previousRepeatDays,
                });
                if (error) throw error;
            }
            return circle.getRecord('taskTemplate', id).repeatDays;
        };
        expect(mergeEdits([1, 3, 5], [0, 1, 3])).toEqual([0, 1, 3, 5]);
        expect(mergeEdits([3], [1, 3, 5])).toEqual([3, 5]);
        expect(mergeEdits([1, 3, 5], [3], [3])).toEqual([3, 5]);
        expect(() => mergeEdits([1], [3])).toThrow('repeatDays must keep');
    });

    test.each([
        ['02:30', '2027-03-26'],
        ['01:30', '2027-10-31'],
    ])('%s occurs once on the clock change of %s', (time, date) => {
        expect(createRoutine({ time }).listTasks(date)).toMatchObject([
            { date, time },
        ]);
    });

    test('no sequence of edits changes today or an earlier day, and tomorrow follows the last one', () => {
        const patchArbitrary = fc.record(
            {
                title: fc.constantFrom('Walk', 'Shower'),
                time: fc.constantFrom(null, '08:00', '20:00'),
                repeatDays: fc.subarray(EVERY_DAY, { minLength: 1 }),
                active: fc.boolean(),
            },
            { requiredKeys: [] },
        );
        fc.assert(
            fc.property(
                fc.array(fc.tuple(fc.nat(2), patchArbitrary), { maxLength: 6 }),
                (edits) => {
                    const { circle, templateId, listTasks } = createRoutine();
                    for (const [dayCount, patch] of edits) {
                        circle.now = addMinutes(
                            circle.now,
                            dayCount * MINUTES_PER_DAY,
                        );
                        const today = toLocalDate(circle.now, circle.timezone);
                        const listPastTasks = () =>
                            listDates(TODAY, today).map((date) =>
                                listTasks(date),
                            );
                        const pastTasks = listPastTasks();
                        const input = { id: templateId, ...patch };
                        circle.applyMutation('family', editTemplate, input);
                        expect(listPastTasks()).toEqual(pastTasks);
                        const template = circle.getRecord(
                            'taskTemplate',
                            templateId,
                        );
                        expect(template).toMatchObject(patch);
                        for (const task of listTasks(addDays(today, 1)))
                            expect(template).toMatchObject({
                                title: task.title,
                                time: task.time,
                                active: true,
                            });
                        expect(
                            circle.applyMutation('family', editTemplate, input)
                                .writes,
                        ).toEqual([]);
                    }
                },
            ),
            { seed: 1, numRuns: 60 },
        );
    });

    test('includesToday changes an open instance, keeps an edit made for tomorrow, and spares a marked one', () => {
        const { circle, templateId, id, listTasks } = createRoutine({
            time: '16:00',
        });
        const editRoutine = (patch) =>
            circle.applyMutation('admin', editTemplate, {
                id: templateId,
                ...patch,
            });
        editRoutine({ time: '17:00' });
        circle.applyMutation('caregiver', takeTask, { id });
        editRoutine({ title: 'Long walk', includesToday: true });
        expect(listTasks()).toMatchObject([
            {
                title: 'Long walk',
                time: '16:00',
                assigneeId: circle.userIds.caregiver,
            },
        ]);
        expect(listTasks(TOMORROW)).toMatchObject([
            { title: 'Long walk', time: '17:00', assigneeId: null },
        ]);

        circle.applyMutation('caregiver', updateTask, { id, state: 'done' });
        editRoutine({ title: 'Run', includesToday: true });
        expect(listTasks()).toMatchObject([{ title: 'Long walk' }]);
    });

    test('a circle has a limited number of routines', () => {
        const circle = createTestCircle();
        for (let index = 0; index < MAX_TEMPLATE_COUNT; index++)
            createRoutine({}, circle);
        expect(
            createRoutine({}, circle).outcome.error.details.issues[0].code,
        ).toBe('too_many_routines');
    });
});

describe('marks', () => {
    test('the first mark wins and names its member to the loser', () => {
        const { circle, id, listTasks } = createRoutine();
        const input = {
            id,
            state: 'done',
            note: 'Slowly',
            doneAt: '2027-01-07T08:00:00.000Z',
        };
        circle.applyMutation('caregiver', updateTask, input);
        expect(circle.applyMutation('caregiver', updateTask, input)).toEqual({
            writes: [],
        });
        expect(
            circle.applyMutation('admin', updateTask, { id, state: 'skipped' })
                .error,
        ).toMatchObject({
            status: 409,
            code: 'already_marked',
            details: { actorId: circle.userIds.caregiver },
        });
        expect(listTasks()).toMatchObject([
            { ...input, doneBy: circle.userIds.caregiver },
        ]);
    });

    test('only its member or an admin undoes a mark', () => {
        const { circle, id, listTasks } = createRoutine();
        circle.applyMutation('caregiver', updateTask, {
            id,
            state: 'skipped',
            note: 'Rain',
        });
        expect(
            circle.applyMutation('family', updateTask, { id, state: 'open' })
                .error.code,
        ).toBe('no_access');
        circle.applyMutation('admin', updateTask, { id, state: 'open' });
        expect(listTasks()).toMatchObject([
            { state: 'open', doneBy: null, doneAt: null, note: null },
        ]);
    });

    test('a queued undo does not retract the mark of another member', () => {
        const { circle, id, listTasks } = createRoutine();
        circle.applyMutation('caregiver', updateTask, { id, state: 'done' });
        circle.applyMutation('admin', updateTask, {
            id,
            state: 'open',
            doneBy: circle.userIds.admin,
        });
        expect(listTasks()).toMatchObject([{ state: 'done' }]);
    });

    test('an offline mark is recorded although its routine was deleted meanwhile', () => {
        const { circle, id, templateId, listTasks } = createRoutine();
        circle.applyMutation('admin', templateDeletion.remove, {
            id: templateId,
        });
        expect(listTasks()).toEqual([]);
        circle.applyMutation('caregiver', updateTask, {
            id,
            templateId,
            date: TODAY,
            state: 'done',
        });
        expect(listTasks()).toMatchObject([{ title: 'Walk', state: 'done' }]);
    });

    test('the history has one row per routine, with untouched days open', () => {
        const { circle, id, listTasks } = createRoutine();
        circle.applyMutation('caregiver', updateTask, { id, state: 'done' });
        expect(
            groupByRoutine([...listTasks(), ...listTasks(TOMORROW)]),
        ).toMatchObject([
            { title: 'Walk', tasks: [{ state: 'done' }, { state: 'open' }] },
        ]);
    });

    test('a marked task moves behind the open ones only after a delay', () => {
        const { circle, id, listTasks } = createRoutine({ time: '13:00' });
        createRoutine({ title: 'Call', time: '19:00' }, circle);
        circle.applyMutation('caregiver', updateTask, { id, state: 'done' });
        const getFirstTitle = (minuteCount) =>
            sortOpenFirst(listTasks(), addMinutes(circle.now, minuteCount))[0]
                .title;
        expect([0, 10].map(getFirstTitle)).toEqual(['Walk', 'Call']);
    });
});

describe('assignment', () => {
    test('the first member to take a task keeps it, until they leave the circle', () => {
        const { circle, id, listTasks } = createRoutine();
        expect(
            circle.applyMutation('family', takeTask, { id }).notifications,
        ).toEqual([]);
        expect(
            circle.applyMutation('admin', takeTask, { id }).error,
        ).toMatchObject({
            code: 'already_taken',
            details: { actorId: circle.userIds.family },
        });
        circle.storeOutcome({
            writes: [
                deleteRecord(
                    'member',
                    circle.getRecord('member', circle.userIds.family),
                ),
            ],
        });
        circle.applyMutation('caregiver', takeTask, { id });
        expect(listTasks()).toMatchObject([
            { assigneeId: circle.userIds.caregiver },
        ]);
    });

    test('a caregiver gives back their own task, but neither reassigns nor renames it', () => {
        const circle = createTestCircle();
        const { id, outcome, listTasks } = createRoutine(
            { assigneeId: circle.userIds.caregiver },
            circle,
        );
        expect(outcome.notifications).toMatchObject([
            { category: 'assignment', userIds: [circle.userIds.caregiver] },
        ]);
        for (const patch of [
            { assigneeId: circle.userIds.family },
            { title: 'Rest' },
        ])
            expect(
                circle.applyMutation('caregiver', updateTask, { id, ...patch })
                    .error.code,
            ).toBe('no_access');
        circle.applyMutation('caregiver', updateTask, { id, assigneeId: null });
        expect(listTasks()).toMatchObject([{ assigneeId: null }]);
    });

    test('an assignee must be a member', () => {
        expect(
            createRoutine({ assigneeId: randomUUID() }).outcome.error.details
                .issues[0].code,
        ).toBe('not_a_member');
    });
});

describe('one-off tasks', () => {
    test('an open one stays in view on later days, until the end of the day on which it is marked', () => {
        const circle = createTestCircle();
        const id = randomUUID();
        circle.applyMutation('caregiver', addTask, {
            id,
            title: 'Buy gloves',
            date: '2027-01-05',
        });
        const countOverdue = (date) =>
            listOverdueTasks(
                circle.listRecords('taskInstance'),
                date,
                circle.timezone,
            ).length;
        expect(['2027-01-05', TODAY, TOMORROW].map(countOverdue)).toEqual([
            0, 1, 1,
        ]);
        circle.applyMutation('family', updateTask, { id, state: 'done' });
        expect([TODAY, TOMORROW].map(countOverdue)).toEqual([1, 0]);
    });

    test("a routine's instance is neither moved nor deleted", () => {
        const { circle, id } = createRoutine();
        circle.applyMutation('admin', takeTask, { id });
        for (const [mutation, input] of [
            [updateTask, { id, date: TOMORROW }],
            [taskDeletion.remove, { id }],
        ])
            expect(
                circle.applyMutation('admin', mutation, input).error.details
                    .issues[0].code,
            ).toBe('routine_instance');
    });
});
