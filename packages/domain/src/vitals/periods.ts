import { sortBy } from '../collections';
import { addDays, countDaysBetween, type LocalDate } from '../time/local-date';
import { getDayStart, type Instant } from '../time/zoned-time';
import type { VitalReading, VitalType } from './records';

export const YEAR_DAY_COUNT = 365;
export const PERIOD_DAY_COUNTS = [7, 30, 90, YEAR_DAY_COUNT] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];
export const DEFAULT_PERIOD_DAY_COUNT: PeriodDayCount = 30;

/** Inclusive local dates. */
export interface Period {
    from: LocalDate;
    to: LocalDate;
}

/** Returns the period of `dayCount` days whose last day is `to`. */
export function buildPeriod(to: LocalDate, dayCount: number): Period {
    return { from: addDays(to, 1 - dayCount), to };
}

export function countPeriodDays({ from, to }: Period): number {
    return countDaysBetween(from, to) + 1;
}

/** `start` is inclusive, `end` exclusive. */
export interface InstantRange {
    start: Instant;
    end: Instant;
}

export function toInstantRange(
    { from, to }: Period,
    timezone: string,
): InstantRange {
    return {
        start: getDayStart(from, timezone),
        end: getDayStart(addDays(to, 1), timezone),
    };
}

/** Returns the readings of `type` taken within the range, oldest first. */
export function selectReadings<Reading extends VitalReading>(
    readings: readonly Reading[],
    type: VitalType,
    { start, end }: InstantRange,
): Reading[] {
    return sortBy(
        readings.filter(
            (reading) =>
                reading.type === type &&
                reading.takenAt >= start &&
                reading.takenAt < end,
        ),
        (reading) => reading.takenAt + reading.id,
    );
}
