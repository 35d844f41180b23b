import { countDoneTasks } from '@marva/domain/tasks/schedule';
import type { Formatter } from '../../i18n/formatter';
import type { Task } from './queries';

/** `Every day` or `Sun, Tue, Thu`, starting at `weekStart`. */
export function formatRepeatDays(
    { t, formatWeekdays }: Formatter,
    repeatDays: readonly number[],
    weekStart = 0,
): string {
    if (repeatDays.length === 7) return t('tasks.everyDay');
    return formatWeekdays(repeatDays, weekStart);
}

/** `2 of 5 done`; undefined without tasks. */
export function formatProgress(
    { t }: Formatter,
    tasks: readonly Task[],
): string | undefined {
    return tasks.length > 0
        ? t('tasks.progress', {
              done: countDoneTasks(tasks),
              total: tasks.length,
          })
        : undefined;
}
