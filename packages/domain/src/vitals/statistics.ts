import type { VitalReading, VitalType } from './records';

export interface SeriesStatistics {
    min: number;
    mean: number;
    max: number;
}

export const STATISTIC_NAMES = ['min', 'mean', 'max'] as const;

/** The number of decimals that a home device shows. */
export const VITAL_DECIMAL_COUNTS: Record<VitalType, number> = {
    bp: 0,
    pulse: 0,
    temp: 1,
    glucose: 0,
    spo2: 0,
    weight: 1,
};

function summarizeValues(
    values: number[],
    decimalCount: number,
): SeriesStatistics {
    const min = values.reduce((left, right) => Math.min(left, right));
    const max = values.reduce((left, right) => Math.max(left, right));
    // Values have at most two decimals, so a sum in hundredths is exact.
    const hundredths = values.reduce(
        (sum, value) => sum + Math.round(value * 100),
        0,
    );
    const factor = 10 ** decimalCount;
    const mean =
        Math.round((hundredths * factor) / (100 * values.length)) / factor;
    return { min, max, mean: Math.min(Math.max(mean, min), max) };
}

/**
 * Summarizes `readings` of one type: one entry per series (systolic, then diastolic, for a pressure), none without readings.
 * `mean` is rounded to the type's decimals, but never past `min` or `max`.
 */
export function calculateStatistics(
    readings: readonly VitalReading[],
): SeriesStatistics[] {
    const type = readings[0]?.type;
    if (!type) return [];
    return [
        readings.map((reading) => reading.value1),
        readings
            .map((reading) => reading.value2)
            .filter((value) => value !== null),
    ]
        .filter((values) => values.length > 0)
        .map((values) => summarizeValues(values, VITAL_DECIMAL_COUNTS[type]));
}
