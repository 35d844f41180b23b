import { memoizeByKey } from '../memoize';

/** `YYYY-MM-DD` in the circle's timezone. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type LocalMonth = string;
/** `HH:mm`, 24-hour. */
export type LocalTime = string;

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// All arithmetic runs on UTC midnights, so the host's timezone has no effect.

export function toUtcMidnight(date: LocalDate): Date {
    return new Date(`${date}T00:00:00.000Z`);
}

const formatUtcDate = memoizeByKey((epochMs: number) =>
    new Date(epochMs).toISOString().slice(0, 10),
);

export function fromUtcMidnight(date: Date): LocalDate {
    return formatUtcDate(date.getTime());
}

export function isLocalDate(text: string): boolean {
    if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
    const date = toUtcMidnight(text);
    return !Number.isNaN(date.getTime()) && fromUtcMidnight(date) === text;
}

export function isLocalTime(text: string): boolean {
    return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    return fromUtcMidnight(
        new Date(toUtcMidnight(date).getTime() + dayCount * DAY_MS),
    );
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
    return (
        (toUtcMidnight(to).getTime() - toUtcMidnight(from).getTime()) / DAY_MS
    );
}

/** Lists the dates from `from` to `to`, both inclusive. */
export function listDates(from: LocalDate, to: LocalDate): LocalDate[] {
    if (from === to) return [from];
    return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
        addDays(from, index),
    );
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
    return toUtcMidnight(date).getUTCDay();
}

export function getMonth(date: LocalDate): LocalMonth {
    return date.slice(0, 7);
}

export function getMonthStart(month: LocalMonth): LocalDate {
    return `${month}-01`;
}

export function getMonthEnd(month: LocalMonth): LocalDate {
    return addDays(getMonthStart(addMonths(month, 1)), -1);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
    const date = toUtcMidnight(getMonthStart(month));
    date.setUTCMonth(date.getUTCMonth() + monthCount);
    return getMonth(fromUtcMidnight(date));
}

export function getMonthDay(date: LocalDate): number {
    return Number(date.slice(8));
}

export function getMonthIndex(date: LocalDate): number {
    return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** Returns the same day `monthCount` months later, or the last day of a shorter month. */
export function addMonthsToDate(
    date: LocalDate,
    monthCount: number,
): LocalDate {
    const month = addMonths(getMonth(date), monthCount);
    const sameDay = month + date.slice(7);
    return sameDay < getMonthEnd(month) ? sameDay : getMonthEnd(month);
}

/** Returns the first day of the week that contains `date`. `weekStart` 0 is Sunday. */
export function getWeekStartDate(
    date: LocalDate,
    weekStart: number,
): LocalDate {
    return addDays(date, -((getWeekday(date) - weekStart + 7) % 7));
}
