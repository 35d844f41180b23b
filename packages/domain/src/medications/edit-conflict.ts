import isDeepEqual from 'fast-deep-equal';
import { createConflictError } from '../errors';
import type { Medication } from './records';

/** Refuses an edit that overwrites a value other than the one in `expectedValues`: a queued edit must not undo a newer prescription. */
export function assertNoUnseenEdit(
    medication: Medication,
    edited: Medication,
    expectedValues: Partial<Medication> = {},
): void {
    const field = (Object.keys(expectedValues) as (keyof Medication)[]).find(
        (name) =>
            !isDeepEqual(medication[name], expectedValues[name]) &&
            !isDeepEqual(medication[name], edited[name]),
    );
    if (field) {
        throw createConflictError(
            'medication_changed',
            `${field} of medication "${medication.id}" differs from expectedValues.${field}`,
            { actorId: medication.changedBy },
        );
    }
}
