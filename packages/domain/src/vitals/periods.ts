import { sortBy } from '../collections';
import type { InstantRange } from '../time/period';
import type { VitalReading, VitalType } from './records';

export const YEAR_DAY_COUNT = 365;
export const PERIOD_DAY_COUNTS = [7, 30, 90, YEAR_DAY_COUNT] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];
export const DEFAULT_PERIOD_DAY_COUNT: PeriodDayCount = 30;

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
