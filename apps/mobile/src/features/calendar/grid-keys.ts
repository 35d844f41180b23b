import {
    addDays,
    addMonthsToDate,
    getWeekStartDate,
    type LocalDate,
} from '@marva/domain/time/local-date';
import { isSupportedDate } from '@marva/domain/validation/fields';

export type GridKey = Pick<
    KeyboardEvent,
    'key' | 'shiftKey' | 'altKey' | 'ctrlKey' | 'metaKey'
>;

/** Returns the day to which a key of the WAI-ARIA date grid moves from `date`; undefined for any other key and for the browser's shortcuts. */
export function getKeyTargetDate(
    { key, shiftKey, altKey, ctrlKey, metaKey }: GridKey,
    date: LocalDate,
    { weekStart, isRtl }: { weekStart: number; isRtl: boolean },
): LocalDate | undefined {
    if (altKey || ctrlKey || metaKey) return undefined;
    const rightDayOffset = isRtl ? -1 : 1;
    const pageMonthCount = shiftKey ? 12 : 1;
    const weekStartDate = getWeekStartDate(date, weekStart);
    const targetDate = {
        ArrowLeft: addDays(date, -rightDayOffset),
        ArrowRight: addDays(date, rightDayOffset),
        ArrowUp: addDays(date, -7),
        ArrowDown: addDays(date, 7),
        Home: weekStartDate,
        End: addDays(weekStartDate, 6),
        PageUp: addMonthsToDate(date, -pageMonthCount),
        PageDown: addMonthsToDate(date, pageMonthCount),
    }[key];
    return targetDate && (isSupportedDate(targetDate) ? targetDate : date);
}
