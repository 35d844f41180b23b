import type { InputOf } from '@marva/domain/sync/mutation';
import {
    addTask,
    takeTask,
    taskDeletion,
    updateTask,
} from '@marva/domain/tasks/mutations';
import {
    addTemplate,
    editTemplate,
    templateDeletion,
} from '@marva/domain/tasks/template-mutations';
import type { ParseKeys } from 'i18next';
import {
    describeMutation,
    type DescriptionContext,
    type MutationSummary,
} from '../sync/mutation-description';
import { formatRepeatDays } from './format';

type TaskInput = InputOf<typeof updateTask> & InputOf<typeof editTemplate>;

function createSummarizer(
    titleKey: ParseKeys,
): (input: TaskInput, context: DescriptionContext) => MutationSummary {
    return (
        {
            id,
            templateId,
            title,
            state,
            date,
            time,
            repeatDays,
            assigneeId,
            active,
            note,
        },
        { formatter, findRecord },
    ) => {
        const { t, joinParts, formatDay } = formatter;
        return {
            title: joinParts(t(titleKey), state && t(`tasks.states.${state}`)),
            lines: [
                title ??
                    (
                        findRecord('taskInstance', id) ??
                        findRecord('taskTemplate', templateId ?? id)
                    )?.title,
                joinParts(
                    date && formatDay(date),
                    time,
                    repeatDays && formatRepeatDays(formatter, repeatDays),
                    assigneeId &&
                        (findRecord('member', assigneeId)?.displayName ??
                            t('common.formerMember')),
                    active === false && t('tasks.paused'),
                ),
                note,
            ],
        };
    };
}

export const taskDescriptions = [
    describeMutation(addTemplate, createSummarizer('tasks.newRoutine')),
    describeMutation(editTemplate, createSummarizer('tasks.editRoutine')),
    describeMutation(
        templateDeletion.remove,
        createSummarizer('tasks.deleteRoutine'),
    ),
    describeMutation(
        templateDeletion.restore,
        createSummarizer('tasks.restore'),
    ),
    describeMutation(addTask, createSummarizer('tasks.newTask')),
    describeMutation(updateTask, createSummarizer('tasks.task')),
    describeMutation(takeTask, createSummarizer('tasks.take')),
    describeMutation(taskDeletion.remove, createSummarizer('tasks.deleteTask')),
    describeMutation(taskDeletion.restore, createSummarizer('tasks.restore')),
];
