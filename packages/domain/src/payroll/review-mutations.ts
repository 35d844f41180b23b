import { createConflictError, type DomainError } from '../errors';
import {
    defineMutation,
    NO_WRITES,
    putRecord,
    type Mutation,
    type MutationContext,
    type MutationOutcome,
    type RecordWrite,
} from '../sync/mutation';
import { findRecord, requireRecord } from '../sync/reads';
import {
    createIdField,
    createListField,
    createNumberField,
    createObjectSchema,
} from '../validation/fields';
import type { Shift } from './records';
import { assertNoOverlap } from './shift-rules';

const MAX_BULK_APPROVAL_COUNT = 500;

export interface ShiftReference {
    id: string;
    /** The `revision` that the admin saw; a shift with another is not reviewed. */
    revision?: number;
}

type ReviewState = 'approved' | 'rejected';

const referenceSchema = createObjectSchema({
    id: createIdField(),
    revision: createNumberField({ min: 1, max: 2 ** 31 }).optional(),
});

function findReviewConflict(
    shift: Shift,
    { id, revision = shift.revision }: ShiftReference,
): DomainError | undefined {
    if (shift.end === null)
        return createConflictError('shift_running', `shift "${id}" has no end`);
    return revision === shift.revision
        ? undefined
        : createConflictError(
              'shift_changed',
              `shift "${id}" has revision ${shift.revision}, received ${revision}`,
          );
}

function putReviewedShift(
    shift: Shift,
    state: ReviewState,
    { actor, now }: MutationContext,
): RecordWrite {
    return putRecord('shift', {
        ...shift,
        state,
        reviewedBy: actor.id,
        reviewedAt: now,
    });
}

function defineReview(
    action: 'approve' | 'reject',
    state: ReviewState,
): Mutation<ShiftReference> {
    return defineMutation<ShiftReference>({
        name: `shift.${action}`,
        method: 'POST',
        path: `/shifts/:id/${action}`,
        permission: 'payroll.manage',
        schema: referenceSchema,
        *apply(reference, context) {
            const shift = yield* requireRecord('shift', reference.id);
            if (shift.state === state) return NO_WRITES;
            const conflict = findReviewConflict(shift, reference);
            if (conflict) throw conflict;
            if (shift.state === 'rejected')
                yield* assertNoOverlap(shift, context.timezone);
            return { writes: [putReviewedShift(shift, state, context)] };
        },
    });
}

export const approveShift = defineReview('approve', 'approved');
export const rejectShift = defineReview('reject', 'rejected');

/** Approves the listed shifts that are still logged. One that was edited meanwhile stays logged and is reported. */
export const approveShifts = defineMutation({
    name: 'shift.approveMany',
    method: 'POST',
    path: '/shifts/approve',
    permission: 'payroll.manage',
    schema: createObjectSchema({
        shifts: createListField(referenceSchema, {
            min: 1,
            max: MAX_BULK_APPROVAL_COUNT,
        }),
    }),
    *apply({ shifts: references }, context) {
        const outcome: MutationOutcome = { writes: [] };
        for (const reference of references) {
            const shift = yield* findRecord('shift', reference.id);
            if (shift?.state !== 'logged') continue;
            const conflict = findReviewConflict(shift, reference);
            if (conflict) outcome.error = conflict;
            else
                outcome.writes.push(
                    putReviewedShift(shift, 'approved', context),
                );
        }
        return outcome;
    },
});
