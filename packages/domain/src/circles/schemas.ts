import type { InferType } from 'yup';
import { createValidationError } from '../errors';
import type { Instant } from '../time/zoned-time';
import { MAX_NAME_LENGTH } from '../users/user';
import {
    createIdField,
    createNumberField,
    createObjectSchema,
    createOptionalTextField,
    createTextField,
    createTimezoneField,
} from '../validation/fields';

const MIN_BIRTH_YEAR = 1900;

export const circleFields = {
    patientName: createTextField(MAX_NAME_LENGTH),
    /** The range depends on the current year: see `assertBirthYear`. */
    birthYear: createNumberField({ min: -Infinity, max: Infinity })
        .nullable()
        .optional(),
    conditions: createOptionalTextField(2000),
    timezone: createTimezoneField(),
};

export const newCircleSchema = createObjectSchema({
    id: createIdField(),
    ...circleFields,
});
export type NewCircleInput = InferType<typeof newCircleSchema>;

export function assertBirthYear(
    birthYear: number | null | undefined,
    now: Instant,
): void {
    const max = Number(now.slice(0, 4));
    if (
        typeof birthYear === 'number' &&
        (birthYear < MIN_BIRTH_YEAR || birthYear > max)
    ) {
        throw createValidationError({
            path: 'birthYear',
            code: 'out_of_range',
            // Strings, so that the years are displayed without digit grouping.
            params: { min: String(MIN_BIRTH_YEAR), max: String(max) },
            message: `birthYear must be between ${MIN_BIRTH_YEAR} and ${max}, received ${birthYear}`,
        });
    }
}
