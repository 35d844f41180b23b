import { putRecord, type RecordWrite } from '../sync/mutation';
import { listRecords, type RecordReader } from '../sync/reads';
import type { TaskTemplate } from '../tasks/records';
import { findRevision, listRevisions } from '../tasks/schedule';
import { reviseTemplate } from '../tasks/template-mutations';
import type { LocalDate } from '../time/local-date';

/** Earlier days retain their assignee, and so does a later revision that names someone else. */
function unassignTemplate(
    template: TaskTemplate,
    userId: string,
    today: LocalDate,
): TaskTemplate {
    const laterDates = listRevisions(template)
        .map((revision) => revision.effectiveFrom)
        .filter((date) => date > today);
    return [today, ...laterDates].reduce((revised, date) => {
        const assigneeId = findRevision(template, date)?.assigneeId;
        return reviseTemplate(
            revised,
            { assigneeId: assigneeId === userId ? null : assigneeId },
            date,
        );
    }, template);
}

/** Returns the writes that unassign `userId` from routines, from `today` on, and from tasks that are still to be done. */
export function* unassignFutureTasks(
    userId: string,
    today: LocalDate,
): RecordReader<RecordWrite[]> {
    const templates = yield* listRecords('taskTemplate');
    const openTasks = yield* listRecords('taskInstance', {
        where: { assigneeId: userId, state: 'open' },
    });
    return [
        ...templates.flatMap((template) => {
            const revised = unassignTemplate(template, userId, today);
            return revised === template
                ? []
                : [putRecord('taskTemplate', revised)];
        }),
        // An overdue one-off task is still to be done; a routine's past instance is history.
        ...openTasks
            .filter((task) => task.date >= today || !task.templateId)
            .map((task) =>
                putRecord('taskInstance', { ...task, assigneeId: null }),
            ),
    ];
}
