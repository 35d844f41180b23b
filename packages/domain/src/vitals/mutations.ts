import isDeepEqual from 'fast-deep-equal';
import { applyPatch } from '../collections';
import { deriveId } from '../ids';
import { assertOwnerOrPermitted } from '../permissions';
import { defineDeletionMutations } from '../sync/deletion-mutations';
import {
    defineMutation,
    NO_WRITES,
    putRecord,
    type MutationContext,
} from '../sync/mutation';
import { findStoredRecord, requireRecord } from '../sync/reads';
import {
    createEnumField,
    createIdField,
    createInstantField,
    createNumberField,
    createObjectSchema,
    createOptionalTextField,
    makeOptional,
} from '../validation/fields';
import { assertNotFuture } from '../validation/time-rules';
import { MEAL_CONTEXTS, VITAL_TYPES, type VitalReading } from './records';
import { assertReadingValues, assertUnit, VITAL_UNITS } from './rules';

/** The range depends on the reading's type: see `assertReadingValues`. */
const valueField = createNumberField({
    min: -Infinity,
    max: Infinity,
    decimalCount: 2,
});

const readingFields = {
    value1: valueField,
    value2: valueField.nullable().optional(),
    unit: createOptionalTextField(16),
    takenAt: createInstantField().optional(),
    note: createOptionalTextField(500),
    mealContext: createEnumField(MEAL_CONTEXTS).nullable().optional(),
};

function assertMayCorrect(
    reading: VitalReading,
    { actor }: MutationContext,
): void {
    assertOwnerOrPermitted(actor, reading.byUser, 'observations.correctAny');
}

export const addVital = defineMutation({
    name: 'vital.add',
    method: 'POST',
    path: '/vitals',
    permission: 'observations.log',
    schema: createObjectSchema({
        id: createIdField(),
        type: createEnumField(VITAL_TYPES),
        ...readingFields,
        /** Measured with a blood pressure; stored as a reading of its own. */
        pulse: valueField.nullable().optional(),
    }),
    *apply(input, { circleId, actor, now }) {
        const reading: VitalReading = {
            id: input.id,
            circleId,
            type: input.type,
            value1: input.value1,
            value2: input.value2 ?? null,
            unit: VITAL_UNITS[input.type],
            takenAt: input.takenAt ?? now,
            note: input.note ?? null,
            mealContext: input.mealContext ?? null,
            byUser: actor.id,
            correctedBy: null,
            correctedAt: null,
        };
        assertUnit(input.type, input.unit);
        assertReadingValues(reading, input.pulse);
        assertNotFuture('takenAt', reading.takenAt, now);
        if (yield* findStoredRecord('vital', input.id)) return NO_WRITES;

        const writes = [putRecord('vital', reading)];
        if (typeof input.pulse === 'number') {
            writes.push(
                putRecord('vital', {
                    ...reading,
                    id: deriveId(input.id, 'pulse'),
                    type: 'pulse',
                    value1: input.pulse,
                    value2: null,
                    unit: VITAL_UNITS.pulse,
                }),
            );
        }
        return { writes };
    },
});

export const correctVital = defineMutation({
    name: 'vital.correct',
    method: 'PATCH',
    path: '/vitals/:id',
    permission: 'observations.log',
    schema: createObjectSchema({
        id: createIdField(),
        ...makeOptional(readingFields),
    }),
    *apply({ unit, ...patch }, context) {
        const reading = yield* requireRecord('vital', patch.id);
        assertMayCorrect(reading, context);
        assertUnit(reading.type, unit);

        const corrected = applyPatch(reading, patch);
        if (isDeepEqual(corrected, reading)) return NO_WRITES;
        assertReadingValues(corrected);
        if (patch.takenAt)
            assertNotFuture('takenAt', patch.takenAt, context.now);
        return {
            writes: [
                putRecord('vital', {
                    ...corrected,
                    correctedBy: context.actor.id,
                    correctedAt: context.now,
                }),
            ],
        };
    },
});

export const vitalDeletion = defineDeletionMutations({
    type: 'vital',
    path: '/vitals',
    permission: 'observations.log',
    assertAllowed: assertMayCorrect,
});

export const vitalMutations = [
    addVital,
    correctVital,
    vitalDeletion.remove,
    vitalDeletion.restore,
];
