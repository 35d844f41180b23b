import type { InferType } from 'yup';
import type { Circle } from '../circles/records';
import { sortBy } from '../collections';
import {
    MAX_CURRENT_MEDICATION_COUNT,
    MAX_TIME_COUNT,
} from '../medications/mutations';
import { FREQUENCIES, type Medication } from '../medications/records';
import { isWithinCourse } from '../medications/schedule';
import { MINUTES_PER_DAY } from '../time/local-date';
import { addMinutes, toLocalDate, type Instant } from '../time/zoned-time';
import {
    createEnumField,
    createInstantField,
    createListField,
    createNumberField,
    createObjectSchema,
    createOptionalTextField,
    createTextField,
    createTimeField,
    createWeekdayField,
} from '../validation/fields';
import { VITAL_TYPES, type VitalReading } from '../vitals/records';
import { findLatestReadings } from '../vitals/rules';

export const SUMMARY_SECTIONS = ['profile', 'medications', 'vitals'] as const;
export type SummarySection = (typeof SUMMARY_SECTIONS)[number];

const RECENT_READING_DAYS = 30;

const readingValueField = createNumberField({
    min: 0,
    max: 1000,
    decimalCount: 2,
});

/** An absent section was not shared; an empty one has no records. */
export const summarySchema = createObjectSchema({
    profile: createObjectSchema({
        birthYear: createNumberField({ min: 1900, max: 2199 })
            .nullable()
            .optional(),
        conditions: createOptionalTextField(2000),
        allergies: createOptionalTextField(2000),
    }).optional(),
    medications: createListField(
        createObjectSchema({
            name: createTextField(100),
            doseText: createTextField(200),
            frequency: createEnumField(FREQUENCIES),
            times: createListField(createTimeField(), { max: MAX_TIME_COUNT }),
            repeatDays: createListField(createWeekdayField(), { max: 7 }),
            intervalDays: createNumberField({ min: 2, max: 365 }).nullable(),
        }),
        { max: MAX_CURRENT_MEDICATION_COUNT },
    ).optional(),
    vitals: createListField(
        createObjectSchema({
            type: createEnumField(VITAL_TYPES),
            value1: readingValueField,
            value2: readingValueField.nullable().optional(),
            takenAt: createInstantField(),
        }),
        { max: VITAL_TYPES.length },
    ).optional(),
});

/** A snapshot that names neither the patient nor any member. */
export type PatientSummary = InferType<typeof summarySchema>;

interface SummarySources {
    circle: Circle;
    medications: readonly Medication[];
    readings: readonly VitalReading[];
    now: Instant;
}

/** Copies `sections` only: the profile, the medications being taken, and the latest reading of each type in the last 30 days. */
export function buildPatientSummary(
    {
        circle: { birthYear, conditions, allergies, timezone },
        medications,
        readings,
        now,
    }: SummarySources,
    sections: readonly SummarySection[],
): PatientSummary {
    const earliestInstant = addMinutes(
        now,
        -RECENT_READING_DAYS * MINUTES_PER_DAY,
    );
    const latestReadings = findLatestReadings(
        readings.filter(({ takenAt }) => takenAt >= earliestInstant),
    );
    const fullSummary: PatientSummary = {
        profile: { birthYear, conditions, allergies },
        medications: sortBy(medications, ({ name }) => name)
            .filter(
                (medication) =>
                    medication.active &&
                    isWithinCourse(medication, toLocalDate(now, timezone)),
            )
            .map(
                ({
                    name,
                    doseText,
                    frequency,
                    times,
                    repeatDays,
                    intervalDays,
                }) => ({
                    name,
                    doseText,
                    frequency,
                    times,
                    repeatDays,
                    intervalDays,
                }),
            ),
        vitals: VITAL_TYPES.flatMap((type) => latestReadings[type] ?? []).map(
            ({ type, value1, value2, takenAt }) => ({
                type,
                value1,
                value2,
                takenAt,
            }),
        ),
    };
    return Object.fromEntries(
        sections.map((section) => [section, fullSummary[section]]),
    );
}
