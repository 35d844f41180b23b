import { pickChangedFields } from '@marva/domain/collections';
import type { Locale } from '@marva/domain/locales';
import {
    addCaregiver,
    buildCaregiverPatch,
    deleteCaregiver,
    editCaregiver,
    type CaregiverInput,
} from '@marva/domain/payroll/caregiver-mutations';
import { addPayslipExpense } from '@marva/domain/payroll/payslip-expense';
import {
    deletePayslipDraft,
    finalizePayslip,
    savePayslip,
} from '@marva/domain/payroll/payslip-mutations';
import type { Caregiver, Shift } from '@marva/domain/payroll/records';
import {
    approveShift,
    approveShifts,
    rejectShift,
    type ShiftReference,
} from '@marva/domain/payroll/review-mutations';
import {
    editShift,
    logShift,
    shiftDeletion,
    startShift,
} from '@marva/domain/payroll/shift-mutations';
import { pickExpectedValues } from '@marva/domain/sync/edit-conflict';
import type { InputOf } from '@marva/domain/sync/mutation';
import { v4 as createUuid } from 'uuid';
import { getNow } from '../../lib/clock';
import { deleteWithUndo, submitMutation } from '../sync/mutations';

type DraftInput = InputOf<typeof savePayslip>;
type DraftMonth = Pick<DraftInput, 'caregiverId' | 'month'>;

/** Adds a caregiver, or sends the fields of `original` that `input` changes. */
export function saveCaregiver(
    input: CaregiverInput,
    original?: Caregiver,
): Promise<void> {
    return original
        ? submitMutation(editCaregiver, buildCaregiverPatch(original, input))
        : submitMutation(addCaregiver, input);
}

/** Sends the fields of `original` that `input` changes. */
export function saveShiftChanges(
    input: InputOf<typeof editShift>,
    original: Shift,
): Promise<void> {
    const patch = pickChangedFields(original, input, [['start', 'end']]);
    return submitMutation(editShift, {
        ...patch,
        expectedValues: pickExpectedValues(original, patch),
        id: original.id,
    });
}

export function saveShift(
    input: InputOf<typeof logShift>,
    original?: Shift,
): Promise<void> {
    return original
        ? saveShiftChanges(input, original)
        : submitMutation(logShift, input);
}

export function startShiftNow(caregiverId: string): Promise<void> {
    return submitMutation(startShift, {
        id: createUuid(),
        caregiverId,
        start: getNow(),
    });
}

export function endShiftNow(id: string): Promise<void> {
    return submitMutation(editShift, {
        id,
        end: getNow(),
        shouldSuggestKind: true,
        expectedValues: { end: null },
    });
}

/** Has the server apply `changes` to a month's draft and recalculate it. Without `id` the draft is new, and a correction starts with the terms of its month. */
export function saveDraft(
    { id, caregiverId, month }: DraftMonth & { id?: string },
    changes?: Omit<DraftInput, keyof DraftMonth | 'id' | 'adjustments'>,
): Promise<void> {
    return submitMutation(savePayslip, {
        ...(id ? { id } : { id: createUuid(), hasFrozenTerms: true }),
        caregiverId,
        month,
        ...changes,
    });
}

export function saveCaregiverDeletion(id: string): Promise<void> {
    return submitMutation(deleteCaregiver, { id });
}

export function savePayslipLocale(
    id: string,
    payslipLocale: Locale,
): Promise<void> {
    return submitMutation(editCaregiver, { id, payslipLocale });
}

export function deleteShift(id: string, message: string): Promise<void> {
    return deleteWithUndo(shiftDeletion, id, message);
}

export function saveShiftReview(
    action: 'approve' | 'reject',
    { id, revision }: Required<ShiftReference>,
): Promise<void> {
    return submitMutation(action === 'approve' ? approveShift : rejectShift, {
        id,
        revision,
    });
}

export function saveShiftApprovals(shifts: readonly Shift[]): Promise<void> {
    return submitMutation(approveShifts, {
        shifts: shifts.map(({ id, revision }) => ({ id, revision })),
    });
}

export function saveDraftDeletion(id: string): Promise<void> {
    return submitMutation(deletePayslipDraft, { id });
}

export function saveFinalPayslip(
    id: string,
    expectedAmountDue: number,
): Promise<void> {
    return submitMutation(finalizePayslip, { id, expectedAmountDue });
}

export function savePayslipExpense(id: string, note: string): Promise<void> {
    return submitMutation(addPayslipExpense, { id, note });
}
