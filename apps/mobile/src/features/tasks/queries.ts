import { isActiveAssignee } from '@marva/domain/tasks/rules';
import {
    listOverdueTasks,
    listTasksOn,
    listUpcomingTasks,
    sortByTime,
} from '@marva/domain/tasks/schedule';
import {
    addDays,
    listDates,
    type LocalDate,
} from '@marva/domain/time/local-date';
import { useMemo } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { parseDateParameter } from '../../navigation/parameters';
import { useRecord, useRecords, type ViewRecord } from '../sync/queries';

export type Task = ViewRecord<'taskInstance'>;
export type Routine = ViewRecord<'taskTemplate'>;

const HISTORY_DAYS = 7;

export function useRoutines(): Routine[] {
    const templates = useRecords('taskTemplate');
    return useMemo(() => sortByTime(templates), [templates]);
}

export function useHasTasks(): boolean {
    return (
        useRecords('taskTemplate').length + useRecords('taskInstance').length >
        0
    );
}

/** The tasks of `date` in time order; today's start with the overdue one-off tasks. */
export function useTasksOn(date: LocalDate): Task[] {
    const { today, timezone } = useFormatter();
    const templates = useRecords('taskTemplate');
    const storedTasks = useRecords('taskInstance');
    return useMemo(
        () => [
            ...(date === today
                ? listOverdueTasks(storedTasks, today, timezone)
                : []),
            ...listTasksOn(templates, storedTasks, date),
        ],
        [templates, storedTasks, date, today, timezone],
    );
}

export function useUpcomingTasks(): Task[] {
    const { today } = useFormatter();
    const storedTasks = useRecords('taskInstance');
    return useMemo(
        () => listUpcomingTasks(storedTasks, today),
        [storedTasks, today],
    );
}

/** Finds a task from unchecked route parameters. */
export function useTask({
    id,
    date,
}: {
    id: string;
    date: string;
}): Task | undefined {
    const { today } = useFormatter();
    const tasks = useTasksOn(parseDateParameter(date) ?? today);
    return (
        useRecord('taskInstance', id) ?? tasks.find((task) => task.id === id)
    );
}

/** The last seven days, today included, and their tasks. */
export function useTaskHistory(): { dates: LocalDate[]; tasks: Task[] } {
    const { today } = useFormatter();
    const templates = useRecords('taskTemplate');
    const storedTasks = useRecords('taskInstance');
    return useMemo(() => {
        const dates = listDates(addDays(today, 1 - HISTORY_DAYS), today);
        return {
            dates,
            tasks: dates.flatMap((date) =>
                listTasksOn(templates, storedTasks, date),
            ),
        };
    }, [templates, storedTasks, today]);
}

export function useIsUnassigned(task: Task): boolean {
    return !isActiveAssignee(useRecord('member', task.assigneeId));
}
