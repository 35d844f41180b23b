import isDeepEqual from 'fast-deep-equal';
import type { InferType } from 'yup';
import { createConflictError, createValidationError } from '../errors';
import { deriveId } from '../ids';
import { createAmountField, MAX_AMOUNT, MIN_AMOUNT } from '../money';
import { defineDeletionMutations } from '../sync/deletion-mutations';
import {
    defineMutation,
    deleteRecord,
    NO_WRITES,
    putRecord,
} from '../sync/mutation';
import { findStoredRecord, listRecords, requireRecord } from '../sync/reads';
import {
    createBooleanField,
    createEnumField,
    createIdField,
    createListField,
    createMonthField,
    createObjectSchema,
    createOptionalTextField,
} from '../validation/fields';
import { calculatePayslip, isAddition } from './calculate-payslip';
import { attributeLineEdits } from './payslip-edits';
import { updatePayslipExpense } from './payslip-expense';
import { findMonthPayslips, matchesFinalTerms } from './payslip-history';
import {
    ADJUSTMENT_KINDS,
    type Adjustment,
    type Payslip,
    type PayslipCalculation,
} from './records';
import { listCaregiverShifts } from './shift-rules';
import { getShiftWindow } from './work-time';

const MAX_ADJUSTMENT_COUNT = 30;

const adjustmentFields = {
    id: createIdField(),
    label: createOptionalTextField(100),
    amount: createAmountField({ min: -MAX_AMOUNT }),
    kind: createEnumField(ADJUSTMENT_KINDS),
    isLeavePay: createBooleanField().optional(),
};
export const adjustmentSchema = createObjectSchema(adjustmentFields);
type AdjustmentInput = InferType<typeof adjustmentSchema>;
const adjustmentListField = createListField(adjustmentSchema, {
    max: MAX_ADJUSTMENT_COUNT,
}).optional();

const basePayField = createAmountField({ min: 0 }).nullable().optional();
export const basePaySchema = createObjectSchema({ basePay: basePayField });

/** Replaces each of `adjustments` that has the id of one of `changedAdjustments`, and appends the others. */
function mergeAdjustments(
    adjustments: AdjustmentInput[],
    changedAdjustments: AdjustmentInput[] = [],
    removedId?: string,
): Adjustment[] {
    const adjustmentsById = new Map(
        [...adjustments, ...changedAdjustments].map((item) => [
            item.id,
            { ...item, label: item.label ?? null },
        ]),
    );
    if (removedId) adjustmentsById.delete(removedId);
    if (adjustmentsById.size > MAX_ADJUSTMENT_COUNT) {
        throw createValidationError({
            path: 'changedAdjustments',
            code: 'too_many_adjustments',
            params: { max: MAX_ADJUSTMENT_COUNT },
            message: `changedAdjustments must leave at most ${MAX_ADJUSTMENT_COUNT} adjustments, received ${adjustmentsById.size}`,
        });
    }
    return [...adjustmentsById.values()];
}

function assertDraft({ id, state }: Payslip): void {
    if (state === 'final') {
        throw createConflictError(
            'payslip_final',
            `payslip "${id}" is final; save a correction under a new id`,
        );
    }
}

function assertAmounts({
    adjustments,
    gross,
    totalCost,
}: PayslipCalculation): void {
    adjustments.forEach((adjustment, index) => {
        if (isAddition(adjustment) || adjustment.amount > 0) return;
        throw createValidationError({
            path: `adjustments[${index}].amount`,
            code: 'out_of_range',
            params: { min: MIN_AMOUNT, max: MAX_AMOUNT },
            message: `adjustments[${index}].amount must be above 0 for kind "${adjustment.kind}", received ${adjustment.amount}`,
        });
    });
    if (gross < 0) {
        throw createValidationError({
            path: 'adjustments',
            code: 'negative_gross',
            message: `adjustments must not make gross negative, received gross ${gross}`,
        });
    }
    if (totalCost > MAX_AMOUNT) {
        throw createValidationError({
            path: 'month',
            code: 'payslip_too_large',
            params: { max: MAX_AMOUNT },
            message: `month must have a totalCost of at most ${MAX_AMOUNT}, received ${totalCost}`,
        });
    }
}

/**
 * Calculates a month and stores it as that month's one draft. An omitted field retains the draft's value, so concurrent
 * edits to different fields or adjustments both apply. A new correction starts with the final payslip's adjustments and `basePay`.
 */
export const savePayslip = defineMutation({
    name: 'payslip.save',
    method: 'POST',
    path: '/payslips',
    permission: 'payroll.manage',
    isOnlineOnly: true,
    schema: createObjectSchema({
        id: createIdField(),
        caregiverId: createIdField(),
        month: createMonthField(),
        /** Replaces every adjustment. */
        adjustments: createListField(
            createObjectSchema({
                ...adjustmentFields,
                id: createIdField().optional(),
            }),
            { max: MAX_ADJUSTMENT_COUNT },
        )
            .nullable()
            .optional(),
        changedAdjustments: adjustmentListField,
        removedAdjustmentId: createIdField().optional(),
        basePay: basePayField,
        /** A correction uses the terms of the month's final payslip instead of the caregiver's current ones. */
        hasFrozenTerms: createBooleanField().optional(),
        /** The lines that the actor saw. An omitted one is expected not to exist. */
        expectedValues: createObjectSchema({
            adjustments: adjustmentListField,
            basePay: basePayField,
        }).optional(),
    }),
    *apply(
        { id, caregiverId, month, expectedValues, ...changes },
        { circleId, actor, now, timezone },
    ) {
        const stored = (yield* findStoredRecord('payslip', id))?.record;
        if (stored) assertDraft(stored);
        if (
            stored &&
            (stored.caregiverId !== caregiverId || stored.month !== month)
        ) {
            throw createValidationError({
                path: 'id',
                code: 'invalid',
                message: `id "${id}" belongs to a payslip of another caregiver or month`,
            });
        }

        const { draft, final } = findMonthPayslips(
            yield* listRecords('payslip', { where: { caregiverId, month } }),
            month,
        );
        const previous = draft ?? final;
        const {
            adjustments = previous?.adjustments,
            basePay = previous?.basePay,
            hasFrozenTerms = matchesFinalTerms(draft, final),
        } = changes;
        const edited = {
            adjustments: mergeAdjustments(
                (adjustments ?? []).map((adjustment, index) => ({
                    ...adjustment,
                    id: adjustment.id ?? deriveId(id, String(index)),
                })),
                changes.changedAdjustments,
                changes.removedAdjustmentId,
            ),
            basePay,
        };
        const editorIds = attributeLineEdits(
            {
                stored: previous,
                edited,
                expected: expectedValues && {
                    ...expectedValues,
                    adjustments: mergeAdjustments(
                        expectedValues.adjustments ?? [],
                    ),
                },
            },
            actor.id,
        );
        const calculation = calculatePayslip({
            caregiver: {
                ...(yield* requireRecord('caregiver', caregiverId)),
                ...(hasFrozenTerms && final?.terms),
            },
            patientName: (yield* requireRecord('circle', circleId)).patientName,
            shifts: yield* listCaregiverShifts(
                caregiverId,
                getShiftWindow(month),
            ),
            month,
            timezone,
            ...edited,
        });
        assertAmounts(calculation);

        const payslip: Payslip = {
            ...calculation,
            id,
            circleId,
            state: 'draft',
            supersedesId: final?.id ?? null,
            editorIds,
            createdAt: stored?.createdAt ?? now,
            finalizedBy: null,
            finalizedAt: null,
        };
        if (isDeepEqual(payslip, draft)) return NO_WRITES;
        const writes = [putRecord('payslip', payslip)];
        if (draft && draft.id !== id)
            writes.push(deleteRecord('payslip', draft));
        return { writes };
    },
});

/** Locks a draft as it was saved. */
export const finalizePayslip = defineMutation({
    name: 'payslip.finalize',
    method: 'POST',
    path: '/payslips/:id/finalize',
    permission: 'payroll.manage',
    isOnlineOnly: true,
    schema: createObjectSchema({
        id: createIdField(),
        /** The amount that the admin confirmed. */
        expectedAmountDue: createAmountField({
            min: -MAX_AMOUNT * MAX_ADJUSTMENT_COUNT,
        }).optional(),
    }),
    *apply({ id, expectedAmountDue }, { actor, now }) {
        const payslip = yield* requireRecord('payslip', id);
        if (
            expectedAmountDue !== undefined &&
            expectedAmountDue !== payslip.amountDue
        ) {
            throw createConflictError(
                'payslip_changed',
                `amountDue of payslip "${id}" is ${payslip.amountDue}, but expectedAmountDue is ${expectedAmountDue}`,
            );
        }
        if (payslip.state === 'final') return NO_WRITES;
        if (payslip.terms.employerSsPct === null) {
            throw createConflictError(
                'employer_ss_missing',
                `terms.employerSsPct of payslip "${id}" is null; set employerSsPct of the caregiver and save the draft again`,
            );
        }
        return {
            writes: [
                putRecord('payslip', {
                    ...payslip,
                    state: 'final',
                    finalizedBy: actor.id,
                    finalizedAt: now,
                }),
                ...(yield* updatePayslipExpense(payslip, actor.id)),
            ],
        };
    },
});

export const deletePayslipDraft = defineMutation({
    ...defineDeletionMutations({
        type: 'payslip',
        path: '/payslips',
        permission: 'payroll.manage',
        assertAllowed: assertDraft,
    }).remove,
    isOnlineOnly: true,
});
