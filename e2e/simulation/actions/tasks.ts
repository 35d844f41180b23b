import {
    addTask,
    takeTask,
    taskDeletion,
    updateTask,
} from '@marva/domain/tasks/mutations';
import { getInstanceId, listTasksOn } from '@marva/domain/tasks/schedule';
import { toTaskReference } from '@marva/domain/tasks/task-reference';
import {
    addTemplate,
    editTemplate,
    templateDeletion,
} from '@marva/domain/tasks/template-mutations';
import { expect } from 'vitest';
import { buildDeletionActions } from '../deletion-actions';

function pickTask({ random, listRecords, today }) {
    return random.pickItem(
        listTasksOn(
            listRecords('taskTemplate'),
            listRecords('taskInstance'),
            today,
        ),
    );
}

export const actions = [
    {
        mutation: addTemplate,
        buildInput: ({ random, createId, now, deviceUserIds }) => ({
            id: createId(),
            title: `Routine ${random.pickInteger(1, 999)}`,
            time: random.pickItem([null, '09:00', '21:00']),
            repeatDays: [0, 1, 2, 3, 4, 5, 6],
            assigneeId: random.pickItem([null, null, ...deviceUserIds]),
            createdAt: now,
        }),
    },
    {
        mutation: editTemplate,
        buildInput({ random, pickRecord }) {
            const template = pickRecord('taskTemplate');
            return (
                template && {
                    id: template.id,
                    includesToday: random.pickBoolean(0.5),
                    ...random.pickItem([
                        { title: `Routine ${random.pickInteger(1, 999)}` },
                        {
                            repeatDays: [random.pickInteger(0, 6)],
                            previousRepeatDays: template.repeatDays,
                        },
                        { active: !template.active },
                    ]),
                }
            );
        },
    },
    {
        mutation: addTask,
        buildInput: ({ random, createId, today }) => ({
            id: createId(),
            title: `Task ${random.pickInteger(1, 999)}`,
            date: today,
        }),
    },
    {
        mutation: updateTask,
        buildInput(scene) {
            const task = pickTask(scene);
            return (
                task && {
                    ...toTaskReference(task),
                    ...(task.doneBy
                        ? { state: 'open', doneBy: task.doneBy }
                        : {
                              state: scene.random.pickItem(['done', 'skipped']),
                              doneAt: scene.now,
                          }),
                }
            );
        },
    },
    {
        mutation: takeTask,
        buildInput(scene) {
            const task = pickTask(scene);
            return task && toTaskReference(task);
        },
    },
    ...buildDeletionActions('taskTemplate', templateDeletion),
    ...buildDeletionActions('taskInstance', taskDeletion),
];

export function checkInvariants({ listRecords, mutations }) {
    for (const task of listRecords('taskInstance')) {
        if (task.templateId)
            expect(task.id).toBe(getInstanceId(task.templateId, task.date));
        if (task.doneBy) {
            expect(
                mutations.some(
                    ({ userId, input }) =>
                        userId === task.doneBy &&
                        input.id === task.id &&
                        input.state === task.state,
                ),
                'a task carries a mark that its member made',
            ).toBe(true);
        }
    }
}
