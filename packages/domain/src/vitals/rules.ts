import { createValidationError, type ValidationIssue } from '../errors';
import type { VitalReading, VitalType } from './records';

interface ValueRange {
    min: number;
    max: number;
}

/** Plausibility limits for input. They carry no medical meaning. */
export const VITAL_RANGES: Record<VitalType, ValueRange> = {
    bp: { min: 50, max: 260 },
    pulse: { min: 20, max: 250 },
    temp: { min: 33, max: 43 },
    glucose: { min: 20, max: 600 },
    spo2: { min: 50, max: 100 },
    weight: { min: 1, max: 300 },
};
const DIASTOLIC_RANGE: ValueRange = { min: 30, max: 160 };

export const VITAL_UNITS: Record<VitalType, string> = {
    bp: 'mmHg',
    pulse: 'bpm',
    temp: '°C',
    glucose: 'mg/dL',
    spo2: '%',
    weight: 'kg',
};

function checkRange(
    path: string,
    type: VitalType,
    value: number,
    { min, max }: ValueRange = VITAL_RANGES[type],
): ValidationIssue[] {
    if (value >= min && value <= max) return [];
    return [
        {
            path,
            code: 'vital_out_of_range',
            // `context` selects the translation that has the unit of `type`.
            params: { min, max, unit: VITAL_UNITS[type], context: type },
            message: `${path} must be between ${min} and ${max} for type "${type}", received ${value}`,
        },
    ];
}

function checkSecondValue({
    type,
    value1,
    value2,
}: VitalReading): ValidationIssue[] {
    const path = 'value2';
    if (type !== 'bp') {
        return value2 === null
            ? []
            : [
                  {
                      path,
                      code: 'invalid',
                      message: `value2 must be absent for type "${type}"`,
                  },
              ];
    }
    if (value2 === null)
        return [
            {
                path,
                code: 'required',
                message: 'value2 is required for type "bp"',
            },
        ];

    const rangeIssues = checkRange(path, type, value2, DIASTOLIC_RANGE);
    if (rangeIssues.length > 0 || value2 < value1) return rangeIssues;
    return [
        {
            path,
            code: 'diastolic_not_below_systolic',
            message: `value2 must be below value1 (${value1}), received ${value2}`,
        },
    ];
}

/** Refuses the values of `reading`, and of the `pulse` measured with it, that are out of range. */
export function assertReadingValues(
    reading: VitalReading,
    pulse?: number | null,
): void {
    const issues = [
        ...checkRange('value1', reading.type, reading.value1),
        ...checkSecondValue(reading),
    ];
    if (typeof pulse === 'number') {
        issues.push(...checkRange('pulse', 'pulse', pulse));
        if (reading.type !== 'bp')
            issues.push({
                path: 'pulse',
                code: 'invalid',
                message: `pulse must be absent for type "${reading.type}"`,
            });
    }
    if (reading.mealContext && reading.type !== 'glucose') {
        issues.push({
            path: 'mealContext',
            code: 'invalid',
            message: `mealContext must be absent for type "${reading.type}"`,
        });
    }
    if (issues.length > 0) throw createValidationError(...issues);
}

/** Refuses a stated `unit` other than that of `type`: 150 lb must not be stored as 150 kg. */
export function assertUnit(
    type: VitalType,
    unit: string | null | undefined,
): void {
    const normalizeUnit = (text: string): string =>
        text.normalize('NFKC').replace(/[°\s]/g, '').toLowerCase();
    if (unit && normalizeUnit(unit) !== normalizeUnit(VITAL_UNITS[type])) {
        throw createValidationError({
            path: 'unit',
            code: 'invalid',
            message: `unit must be "${VITAL_UNITS[type]}" for type "${type}", received "${unit}"`,
        });
    }
}

export function findLatestReadings<Reading extends VitalReading>(
    readings: readonly Reading[],
): Partial<Record<VitalType, Reading>> {
    const latestReadings: Partial<Record<VitalType, Reading>> = {};
    for (const reading of readings) {
        const latest = latestReadings[reading.type];
        if (
            !latest ||
            reading.takenAt + reading.id > latest.takenAt + latest.id
        )
            latestReadings[reading.type] = reading;
    }
    return latestReadings;
}
