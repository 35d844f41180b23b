import {
    addDays,
    countDaysBetween,
    type LocalDate,
    type LocalTime,
} from '../time/local-date';
import {
    addMinutes,
    countMinutesBetween,
    fromEpochMs,
    getDayStart,
    toInstant,
    toLocalDate,
    toLocalDateTime,
} from '../time/zoned-time';
import type { EventPeriod } from './records';

/** These fields are always written together. */
export const PERIOD_FIELDS = ['start', 'end', 'isAllDay'] as const;

export interface CoveredDates {
    firstDate: LocalDate;
    lastDate: LocalDate;
}

interface WallPeriod {
    timezone: string;
    startDate: LocalDate;
    startTime: LocalTime;
    endTime: LocalTime;
    /** Days from `startDate` to the date of the end, and to the last covered date. */
    endDayOffset: number;
    lastDayOffset: number;
}

const wallPeriods = new WeakMap<EventPeriod, WallPeriod>();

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

/** Extends an all-day period to whole local days. */
export function normalizePeriod(
    { start, end, isAllDay }: EventPeriod,
    timezone: string,
): EventPeriod {
    if (!isAllDay) return { start, end, isAllDay };
    const { firstDate, lastDate } = getCoveredDates({ start, end }, timezone);
    return {
        start: getDayStart(firstDate, timezone),
        end: getDayStart(addDays(lastDate, 1), timezone),
        isAllDay,
    };
}

/** Expanding a series reads the same period for each occurrence, and the conversions dominate its cost. */
function getWallPeriod(period: EventPeriod, timezone: string): WallPeriod {
    const cached = wallPeriods.get(period);
    if (cached?.timezone === timezone) return cached;

    const start = toLocalDateTime(period.start, timezone);
    const end = toLocalDateTime(period.end, timezone);
    const wallPeriod = {
        timezone,
        startDate: start.date,
        startTime: period.isAllDay ? '00:00' : start.time,
        endTime: period.isAllDay ? '00:00' : end.time,
        endDayOffset: countDaysBetween(start.date, end.date),
        lastDayOffset: countDaysBetween(
            start.date,
            getCoveredDates(period, timezone).lastDate,
        ),
    };
    wallPeriods.set(period, wallPeriod);
    return wallPeriod;
}

/** Returns the period that has the wall times of the normalized `period` on the `target` date and in the `target` timezone. */
export function movePeriod(
    period: EventPeriod,
    timezone: string,
    target: { date?: LocalDate; timezone?: string },
): EventPeriod {
    const { startDate, startTime, endTime, endDayOffset } = getWallPeriod(
        period,
        timezone,
    );
    const { date = startDate, timezone: targetTimezone = timezone } = target;
    const { isAllDay } = period;
    if (date === startDate && targetTimezone === timezone)
        return { start: period.start, end: period.end, isAllDay };

    const start = toInstant(date, startTime, targetTimezone);
    const end = toInstant(
        endDayOffset === 0 ? date : addDays(date, endDayOffset),
        endTime,
        targetTimezone,
    );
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
        isAllDay,
    };
}

/** Returns the dates that `period` covers once it is moved to `date`. */
export function getMovedDates(
    period: EventPeriod,
    timezone: string,
    date?: LocalDate,
): CoveredDates {
    const { startDate, lastDayOffset } = getWallPeriod(period, timezone);
    const firstDate = date ?? startDate;
    return {
        firstDate,
        lastDate:
            lastDayOffset === 0 ? firstDate : addDays(firstDate, lastDayOffset),
    };
}

export function countCoveredDays(
    period: EventPeriod,
    timezone: string,
): number {
    return getWallPeriod(period, timezone).lastDayOffset + 1;
}

/** Adjacent periods do not overlap; periods with the same start always do. */
export function hasOverlap(first: EventPeriod, second: EventPeriod): boolean {
    return (
        first.start === second.start ||
        (first.start < second.end && second.start < first.end)
    );
}
