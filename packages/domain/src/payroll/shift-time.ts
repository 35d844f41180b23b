import { sortBy } from '../collections';
import {
    addDays,
    countDaysBetween,
    getMonthEnd,
    getMonthStart,
    getWeekday,
    listDates,
    MINUTE_MS,
    type LocalDate,
    type LocalMonth,
} from '../time/local-date';
import { toInstantRange, type InstantRange, type Period } from '../time/period';
import {
    fromEpochMs,
    toInstant,
    toLocalDate,
    toLocalDateTime,
    type Instant,
} from '../time/zoned-time';
import type { Shift, WorkKind } from './records';

export const MAX_SHIFT_DAYS = 31;
export const MAX_LEAVE_DAYS = 366;

export type Interval = Pick<Shift, 'start' | 'end'>;

/** Seconds are dropped, so that a duration agrees with the displayed times. */
function toEpochMinute(instant: Instant): number {
    return Math.floor(Date.parse(instant) / MINUTE_MS);
}

/** A running shift occupies only its first minute until it ends. */
function toMinuteRange({ start, end }: Interval): [number, number] {
    const startMinute = toEpochMinute(start);
    return [startMinute, end ? toEpochMinute(end) : startMinute + 1];
}

export function countElapsedMinutes({ start, end }: InstantRange): number {
    return Math.max(0, toEpochMinute(end) - toEpochMinute(start));
}

export function countOverlapMinutes(first: Interval, second: Interval): number {
    const [firstStart, firstEnd] = toMinuteRange(first);
    const [secondStart, secondEnd] = toMinuteRange(second);
    return Math.max(
        0,
        Math.min(firstEnd, secondEnd) - Math.max(firstStart, secondStart),
    );
}

/** An interval that ends at midnight does not include the new date. */
export function toPeriod({ start, end }: Interval, timezone: string): Period {
    return {
        from: toLocalDate(start, timezone),
        to: toLocalDate(
            end ? fromEpochMs(Date.parse(end) - 1) : start,
            timezone,
        ),
    };
}

export function getMonthInterval(
    month: LocalMonth,
    timezone: string,
): InstantRange {
    return toInstantRange(
        { from: getMonthStart(month), to: getMonthEnd(month) },
        timezone,
    );
}

/** Lists the dates of `span` other than the weekly rest day. */
export function listLeaveDates(
    { from, to }: Period,
    restWeekday: number,
): LocalDate[] {
    return listDates(from, to).filter(
        (date) => getWeekday(date) !== restWeekday,
    );
}

/** Returns `restDay` when at least half of `interval` falls on the weekly rest day. */
export function suggestShiftKind(
    interval: Interval,
    restWeekday: number,
    timezone: string,
): WorkKind {
    const startDate = toLocalDate(interval.start, timezone);
    const restDate = addDays(
        startDate,
        (restWeekday - getWeekday(startDate) + 7) % 7,
    );
    const restMinutes = countOverlapMinutes(
        interval,
        toInstantRange({ from: restDate, to: restDate }, timezone),
    );
    const [startMinute, endMinute] = toMinuteRange(interval);
    return restMinutes > 0 && 2 * restMinutes >= endMinute - startMinute
        ? 'restDay'
        : 'regular';
}

/** Returns the times of the latest finished work shift, moved to `date`; without one, 08:00 to 16:00. */
export function suggestShiftInterval(
    shifts: readonly Shift[],
    date: LocalDate,
    timezone: string,
): InstantRange {
    const latest = sortBy(shifts, (shift) => shift.start, 'desc').find(
        (shift) => shift.end && shift.kind !== 'leave',
    );
    if (!latest?.end)
        return {
            start: toInstant(date, '08:00', timezone),
            end: toInstant(date, '16:00', timezone),
        };

    const dayOffset = countDaysBetween(
        toLocalDate(latest.start, timezone),
        date,
    );
    const moveInstant = (instant: Instant): Instant => {
        const wallTime = toLocalDateTime(instant, timezone);
        return toInstant(
            addDays(wallTime.date, dayOffset),
            wallTime.time,
            timezone,
        );
    };
    return { start: moveInstant(latest.start), end: moveInstant(latest.end) };
}
