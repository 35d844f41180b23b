import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { memoizeByKey } from '../memoize';
import {
    DAY_MS,
    MINUTE_MS,
    type LocalDate,
    type LocalTime,
} from './local-date';

/** An ISO 8601 instant in UTC with milliseconds, so instants order as strings. */
export type Instant = string;

/** More than the IANA database has. */
const MAX_CACHED_TIMEZONE_COUNT = 640;

// The `xxx` token is the only date-fns-tz result that is independent of the host's timezone near a clock change.
function readOffsetMs(epochMs: number, timezone: string): number {
    const offset = formatInTimeZone(epochMs, timezone, 'xxx');
    const minuteCount =
        Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4, 6));
    return (offset.startsWith('-') ? -minuteCount : minuteCount) * MINUTE_MS;
}

const offsetReaders = new Map<string, (dayIndex: number) => number>();

/** Cached by timezone and then by number: hashing a composite string key would dominate every conversion. */
function getMidnightOffsetMs(dayIndex: number, timezone: string): number {
    let readCachedOffsetMs = offsetReaders.get(timezone);
    if (!readCachedOffsetMs) {
        if (offsetReaders.size >= MAX_CACHED_TIMEZONE_COUNT)
            offsetReaders.clear();
        readCachedOffsetMs = memoizeByKey((index: number) =>
            readOffsetMs(index * DAY_MS, timezone),
        );
        offsetReaders.set(timezone, readCachedOffsetMs);
    }
    return readCachedOffsetMs(dayIndex);
}

function getOffsetMs(epochMs: number, timezone: string): number {
    const dayIndex = Math.floor(epochMs / DAY_MS);
    const offsetMs = getMidnightOffsetMs(dayIndex, timezone);
    return offsetMs === getMidnightOffsetMs(dayIndex + 1, timezone)
        ? offsetMs
        : readOffsetMs(epochMs, timezone);
}

export function fromEpochMs(epochMs: number): Instant {
    return new Date(epochMs).toISOString();
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
    return fromEpochMs(Date.parse(instant) + minuteCount * MINUTE_MS);
}

/** Returns `to` minus `from` in elapsed minutes. */
export function countMinutesBetween(from: Instant, to: Instant): number {
    return (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}

export function toLocalDateTime(
    instant: Instant,
    timezone: string,
): { date: LocalDate; time: LocalTime } {
    const epochMs = Date.parse(instant);
    const wallTime = fromEpochMs(epochMs + getOffsetMs(epochMs, timezone));
    return { date: wallTime.slice(0, 10), time: wallTime.slice(11, 16) };
}

export function toLocalDate(instant: Instant, timezone: string): LocalDate {
    return toLocalDateTime(instant, timezone).date;
}

/** A skipped wall time moves forward by the gap; a repeated one resolves to its first occurrence. */
export function toInstant(
    date: LocalDate,
    time: LocalTime,
    timezone: string,
): Instant {
    const wallMs = Date.parse(`${date}T${time}:00.000Z`);
    const previousOffsetMs = getOffsetMs(wallMs - DAY_MS, timezone);
    const offsetMs = [
        previousOffsetMs,
        getOffsetMs(wallMs + DAY_MS, timezone),
    ].find(
        (candidate) => getOffsetMs(wallMs - candidate, timezone) === candidate,
    );
    return fromEpochMs(wallMs - (offsetMs ?? previousOffsetMs));
}

export function getDayStart(date: LocalDate, timezone: string): Instant {
    return toInstant(date, '00:00', timezone);
}

/** True for an IANA timezone name. Fixed offsets such as `+02:00` are not names. */
export function isTimezone(name: string): boolean {
    try {
        new Intl.DateTimeFormat('en', { timeZone: name });
        return /^[A-Za-z]/.test(name);
    } catch {
        return false;
    }
}

/** As `toInstant`, but returns `reference` if that is the wall time of `reference`: an untouched form field keeps its seconds and its side of a clock change. */
export function toInstantNear(
    date: LocalDate,
    time: LocalTime,
    timezone: string,
    reference: Instant,
): Instant {
    const wallTime = toLocalDateTime(reference, timezone);
    return wallTime.date === date && wallTime.time === time
        ? reference
        : toInstant(date, time, timezone);
}
