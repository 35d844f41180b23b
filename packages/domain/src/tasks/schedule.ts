import { groupBy, sortBy } from '../collections';
import { deriveId } from '../ids';
import { getWeekday, type LocalDate } from '../time/local-date';
import { addMinutes, toLocalDate, type Instant } from '../time/zoned-time';
import type { TaskInstance, TaskTemplate, TemplateRevision } from './records';

const REORDER_DELAY_MINUTES = 5;

export function getInstanceId(templateId: string, date: LocalDate): string {
    return deriveId(templateId, date);
}

/** Lists the revisions of `template`, oldest first. */
export function listRevisions(template: TaskTemplate): TemplateRevision[] {
    const { effectiveFrom, title, time, repeatDays, assigneeId, active } =
        template;
    return [
        ...template.previousRevisions,
        { effectiveFrom, title, time, repeatDays, assigneeId, active },
    ];
}

export function findRevision(
    template: TaskTemplate,
    date: LocalDate,
): TemplateRevision | undefined {
    return listRevisions(template).findLast(
        (revision) => revision.effectiveFrom <= date,
    );
}

export function isScheduled(template: TaskTemplate, date: LocalDate): boolean {
    const revision = findRevision(template, date);
    return !!revision?.active && revision.repeatDays.includes(getWeekday(date));
}

/** Builds the untouched instance of `template` on `date`, whether or not it is scheduled then. */
export function buildInstance(
    template: TaskTemplate,
    date: LocalDate,
): TaskInstance {
    const { title, time, assigneeId } =
        findRevision(template, date) ?? template;
    return {
        id: getInstanceId(template.id, date),
        circleId: template.circleId,
        templateId: template.id,
        date,
        time,
        title,
        assigneeId,
        state: 'open',
        doneBy: null,
        doneAt: null,
        note: null,
        createdBy: null,
    };
}

/** Orders by time of day, untimed last, then by title. */
export function sortByTime<
    Item extends Pick<TaskInstance, 'id' | 'time' | 'title'>,
>(items: Iterable<Item>): Item[] {
    return sortBy(
        items,
        ({ id, time, title }) => `${time ?? '24:00'}${title}${id}`,
    );
}

/** Moves marked tasks to the end. One marked in the last few minutes keeps its index, so no row moves under a tap. */
export function sortOpenFirst(
    tasks: readonly TaskInstance[],
    now: Instant,
): TaskInstance[] {
    const cutoff = addMinutes(now, -REORDER_DELAY_MINUTES);
    return sortBy(tasks, ({ doneAt }) => (doneAt && doneAt < cutoff ? 1 : 0));
}

/** Lists the tasks of `date` in time order: those in `storedTasks`, and the routines' untouched instances. */
export function listTasksOn(
    templates: readonly TaskTemplate[],
    storedTasks: readonly TaskInstance[],
    date: LocalDate,
): TaskInstance[] {
    const tasks = storedTasks.filter((task) => task.date === date);
    const storedTemplateIds = new Set(tasks.map((task) => task.templateId));
    return sortByTime([
        ...tasks,
        ...templates
            .filter(
                (template) =>
                    !storedTemplateIds.has(template.id) &&
                    isScheduled(template, date),
            )
            .map((template) => buildInstance(template, date)),
    ]);
}

function listOneOffTasks(
    storedTasks: readonly TaskInstance[],
    isIncluded: (task: TaskInstance) => boolean,
): TaskInstance[] {
    return sortBy(
        sortByTime(
            storedTasks.filter((task) => !task.templateId && isIncluded(task)),
        ),
        (task) => task.date,
    );
}

/** Lists the one-off tasks from before `today` that are still open, or were marked today. */
export function listOverdueTasks(
    storedTasks: readonly TaskInstance[],
    today: LocalDate,
    timezone: string,
): TaskInstance[] {
    return listOneOffTasks(
        storedTasks,
        ({ date, doneAt }) =>
            date < today &&
            (!doneAt || toLocalDate(doneAt, timezone) === today),
    );
}

export function listUpcomingTasks(
    storedTasks: readonly TaskInstance[],
    today: LocalDate,
): TaskInstance[] {
    return listOneOffTasks(storedTasks, ({ date }) => date > today);
}

interface TaskHistoryRow extends Pick<TaskInstance, 'id' | 'title' | 'time'> {
    tasks: TaskInstance[];
}

/** Groups `allTasks`, which are in date order, into one row per routine, named after its latest instance. */
export function groupByRoutine(
    allTasks: readonly TaskInstance[],
): TaskHistoryRow[] {
    const groups = groupBy(
        allTasks.filter((task) => task.templateId),
        (task) => task.templateId as string,
    );
    return sortByTime(
        [...groups].map(([id, tasks]) => {
            const { title, time } = tasks.at(-1) as TaskInstance;
            return { id, title, time, tasks };
        }),
    );
}

export function countDoneTasks(tasks: readonly TaskInstance[]): number {
    return tasks.filter((task) => task.state === 'done').length;
}
