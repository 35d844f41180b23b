import { RRule, Weekday, type Options } from 'rrule';
import {
    addDays,
    addMonths,
    countDaysBetween,
    fromUtcMidnight,
    getMonth,
    getMonthDay,
    getMonthIndex,
    getMonthStart,
    getWeekday,
    toUtcMidnight,
    type LocalDate,
} from '../time/local-date';
import { MAX_DATE } from '../validation/fields';
import type { Recurrence } from './records';

// rrule is correct only on floating dates, so every date passed to it is a UTC midnight.

export interface DatePattern {
    recurrence: Recurrence;
    startDate: LocalDate;
    anchorDate: LocalDate;
}

const MIN_MONTH_LENGTH = 28;
const LAST_WEEKDAY_ORDINAL = -1;

/** Returns 1 to 4 for the first to fourth such weekday of the month; a fifth counts as the last. */
export function getWeekdayOrdinal(date: LocalDate): number {
    const ordinal = Math.ceil(getMonthDay(date) / 7);
    return ordinal === 5 ? LAST_WEEKDAY_ORDINAL : ordinal;
}

/** rrule numbers the weekdays from Monday. */
function toRuleWeekday(weekday: number, ordinal?: number): Weekday {
    return new Weekday((weekday + 6) % 7, ordinal);
}

/** Selects the day of `anchorDate`, or the last day of a shorter month. */
function buildMonthDayOptions(anchorDate: LocalDate): Partial<Options> {
    const day = getMonthDay(anchorDate);
    return day > MIN_MONTH_LENGTH
        ? { bymonthday: [day, -1], bysetpos: 1 }
        : { bymonthday: day };
}

function buildFrequencyOptions({
    recurrence,
    anchorDate,
}: DatePattern): Partial<Options> {
    const weekday = getWeekday(anchorDate);
    switch (recurrence.frequency) {
        case 'daily':
            // rrule's cost is per cycle, so seven days of a week are cheaper than seven daily cycles.
            return recurrence.interval === 1
                ? { freq: RRule.WEEKLY, byweekday: [0, 1, 2, 3, 4, 5, 6] }
                : { freq: RRule.DAILY };
        case 'weekly':
            return {
                freq: RRule.WEEKLY,
                wkst: RRule.SU,
                byweekday: (recurrence.weekdays ?? [weekday]).map((value) =>
                    toRuleWeekday(value),
                ),
            };
        case 'monthly':
            return {
                freq: RRule.MONTHLY,
                ...(recurrence.monthlyMode === 'weekday'
                    ? {
                          byweekday: toRuleWeekday(
                              weekday,
                              getWeekdayOrdinal(anchorDate),
                          ),
                      }
                    : buildMonthDayOptions(anchorDate)),
            };
        case 'yearly':
            return {
                freq: RRule.YEARLY,
                bymonth: Number(anchorDate.slice(5, 7)),
                ...buildMonthDayOptions(anchorDate),
            };
    }
}

function generateDates(
    pattern: DatePattern,
    from: LocalDate,
    to: LocalDate,
    count: number | null = null,
): LocalDate[] {
    const options = {
        ...buildFrequencyOptions(pattern),
        interval: pattern.recurrence.interval,
        dtstart: toUtcMidnight(from),
        until: toUtcMidnight(to),
        count,
    };
    return new RRule(options, true).all().map(fromUtcMidnight);
}

/** Returns the start of the repeat cycle that contains `date`. rrule iterates from its start, so starting there makes the cost independent of the series' age. */
function getCycleStart(
    { recurrence: { frequency, interval }, startDate }: DatePattern,
    date: LocalDate,
): LocalDate {
    if (frequency === 'daily' || frequency === 'weekly') {
        const isWeekly = frequency === 'weekly';
        const dayCount =
            countDaysBetween(startDate, date) +
            (isWeekly ? getWeekday(startDate) : 0);
        return addDays(date, -(dayCount % (interval * (isWeekly ? 7 : 1))));
    }
    const monthCount = getMonthIndex(date) - getMonthIndex(startDate);
    return getMonthStart(
        addMonths(
            getMonth(date),
            -(monthCount % (interval * (frequency === 'yearly' ? 12 : 1))),
        ),
    );
}

/** Lists the dates of `pattern` from `from` to `to`, inclusive. The caller applies the series' end: see `findRepeatEndDate`. */
export function listPatternDates(
    pattern: DatePattern,
    from: LocalDate,
    to: LocalDate,
): LocalDate[] {
    const { startDate } = pattern;
    const cycleStart =
        from > startDate ? getCycleStart(pattern, from) : startDate;
    return generateDates(
        pattern,
        cycleStart > startDate ? cycleStart : startDate,
        to,
    ).filter((date) => date >= from);
}

export function findFirstPatternDate(
    pattern: DatePattern,
): LocalDate | undefined {
    return generateDates(
        pattern,
        pattern.startDate,
        pattern.recurrence.untilDate ?? MAX_DATE,
        1,
    )[0];
}

/** Resolves `untilDate` and `occurrenceCount` to the earlier of their dates; null if neither is set. */
export function findRepeatEndDate(pattern: DatePattern): LocalDate | null {
    const { untilDate, occurrenceCount } = pattern.recurrence;
    if (occurrenceCount === null) return untilDate;
    return (
        generateDates(
            pattern,
            pattern.startDate,
            untilDate ?? MAX_DATE,
            occurrenceCount,
        ).at(-1) ?? untilDate
    );
}
