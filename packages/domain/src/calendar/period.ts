import { addDays, countDaysBetween, type LocalDate } from '../time/local-date';
import {
    addMinutes,
    countMinutesBetween,
    fromEpochMs,
    getDayStart,
    toInstant,
    toLocalDate,
    toLocalDateTime,
    type Instant,
} from '../time/zoned-time';
import type { EventPeriod } from './records';

/** These fields are always written together. */
export const PERIOD_FIELDS = ['start', 'end', 'isAllDay'] as const;

export interface CoveredDates {
    firstDate: LocalDate;
    lastDate: LocalDate;
}

/** A period that ends at midnight does not cover the day that starts then. */
export function getCoveredDates(
    { start, end }: Pick<EventPeriod, 'start' | 'end'>,
    timezone: string,
): CoveredDates {
    const firstDate = toLocalDate(start, timezone);
    return {
        firstDate,
        lastDate:
            end > start
                ? toLocalDate(fromEpochMs(Date.parse(end) - 1), timezone)
                : firstDate,
    };
}

export function buildAllDayPeriod(
    { firstDate, lastDate }: CoveredDates,
    timezone: string,
): EventPeriod {
    return {
        start: getDayStart(firstDate, timezone),
        end: getDayStart(addDays(lastDate, 1), timezone),
        isAllDay: true,
    };
}

/** Extends an all-day period to whole local days. */
export function normalizePeriod(
    { start, end, isAllDay }: EventPeriod,
    timezone: string,
): EventPeriod {
    return isAllDay
        ? buildAllDayPeriod(getCoveredDates({ start, end }, timezone), timezone)
        : { start, end, isAllDay };
}

/** Returns the period with the same wall times, `dayCount` days later and in `targetTimezone`. */
export function shiftPeriod(
    period: EventPeriod,
    dayCount: number,
    timezone: string,
    targetTimezone: string = timezone,
): EventPeriod {
    if (dayCount === 0 && targetTimezone === timezone)
        return normalizePeriod(period, timezone);
    if (period.isAllDay) {
        const { firstDate, lastDate } = getCoveredDates(period, timezone);
        return buildAllDayPeriod(
            {
                firstDate: addDays(firstDate, dayCount),
                lastDate: addDays(lastDate, dayCount),
            },
            targetTimezone,
        );
    }
    const shiftInstant = (instant: Instant): Instant => {
        const { date, time } = toLocalDateTime(instant, timezone);
        return toInstant(addDays(date, dayCount), time, targetTimezone);
    };
    const start = shiftInstant(period.start);
    const end = shiftInstant(period.end);
    return {
        start,
        // A start in a skipped hour moves forward and can pass the end.
        end:
            end > start
                ? end
                : addMinutes(
                      start,
                      countMinutesBetween(period.start, period.end),
                  ),
        isAllDay: false,
    };
}

export function countCoveredDays(
    period: EventPeriod,
    timezone: string,
): number {
    const { firstDate, lastDate } = getCoveredDates(period, timezone);
    return countDaysBetween(firstDate, lastDate) + 1;
}

/** Adjacent periods do not overlap; periods with the same start always do. */
export function hasOverlap(first: EventPeriod, second: EventPeriod): boolean {
    return (
        first.start === second.start ||
        (first.start < second.end && second.start < first.end)
    );
}
