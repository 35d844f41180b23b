import isDeepEqual from 'fast-deep-equal';
import { createConflictError, createValidationError } from '../errors';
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
    createTextField,
    idSchema,
} from '../validation/fields';
import { calculatePayslip, isAddition } from './calculate-payslip';
import { updatePayslipExpense } from './payslip-expense';
import { findMonthPayslips } from './payslip-history';
import {
    ADJUSTMENT_KINDS,
    type Payslip,
    type PayslipCalculation,
} from './records';
import { listCaregiverShifts } from './shift-rules';
import { getShiftWindow } from './work-time';

const MAX_ADJUSTMENT_COUNT = 30;

export const adjustmentSchema = createObjectSchema({
    label: createTextField(100),
    amount: createAmountField({ min: -MAX_AMOUNT }),
    kind: createEnumField(ADJUSTMENT_KINDS),
    isLeavePay: createBooleanField().optional(),
});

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

/** Calculates a month and stores it as that month's one draft. */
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
        adjustments: createListField(adjustmentSchema, {
            max: MAX_ADJUSTMENT_COUNT,
        })
            .nullable()
            .optional(),
        basePay: createAmountField({ min: 0 }).nullable().optional(),
        /** A correction uses the terms of the month's final payslip instead of the caregiver's current ones. */
        hasFrozenTerms: createBooleanField().optional(),
    }),
    *apply(
        { id, caregiverId, month, adjustments, basePay, hasFrozenTerms },
        { circleId, now, timezone },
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
            adjustments,
            basePay,
        });
        assertAmounts(calculation);

        const payslip: Payslip = {
            ...calculation,
            id,
            circleId,
            state: 'draft',
            supersedesId: final?.id ?? null,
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
    schema: idSchema,
    *apply({ id }, { actor, now }) {
        const payslip = yield* requireRecord('payslip', id);
        if (payslip.state === 'final') return NO_WRITES;
        return {
            writes: [
                putRecord('payslip', {
                    ...payslip,
                    state: 'final',
                    finalizedBy: actor.id,
                    finalizedAt: now,
                }),
                ...(yield* updatePayslipExpense(payslip)),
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
