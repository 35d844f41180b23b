import { pickChangedFields } from '@marva/domain/collections';
import {
    addCaregiver,
    editCaregiver,
} from '@marva/domain/payroll/caregiver-mutations';
import {
    findMonthPayslips,
    matchesFinalTerms,
} from '@marva/domain/payroll/payslip-history';
import { savePayslip } from '@marva/domain/payroll/payslip-mutations';
import type {
    Caregiver,
    PayslipCalculation,
    Shift,
} from '@marva/domain/payroll/records';
import {
    editShift,
    logShift,
    startShift,
} from '@marva/domain/payroll/shift-mutations';
import { suggestShiftKind } from '@marva/domain/payroll/shift-time';
import type { InputOf } from '@marva/domain/sync/mutation';
import { v4 as createUuid } from 'uuid';
import { getNow } from '../../lib/clock';
import { requireSession } from '../../stores/session-store';
import { listViewRecords, selectView } from '../../sync/optimistic-view';
import { submitMutation } from '../sync/mutations';

export type CaregiverInput = InputOf<typeof addCaregiver>;

/** Adds a caregiver, or sends the fields of `original` that `input` changes. */
export function saveCaregiver(
    input: CaregiverInput,
    original?: Caregiver,
): Promise<void> {
    if (!original) return submitMutation(addCaregiver, input);
    const patch = pickChangedFields(original, input, [
        ['payType', 'baseRate'],
        ['premiumUnit', 'restDayRate', 'holidayRate'],
    ]);
    return submitMutation(editCaregiver, { ...patch, id: original.id });
}

/** Sends the fields of `original` that `input` changes. */
export function saveShiftChanges(
    input: InputOf<typeof editShift>,
    original: Shift,
): Promise<void> {
    return submitMutation(editShift, {
        ...pickChangedFields(original, input, [['start', 'end']]),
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

/** A kind that was only suggested from the start is suggested again from the whole shift. */
export function endShiftNow(
    shift: Shift,
    restWeekday: number,
    timezone: string,
): Promise<void> {
    const end = getNow();
    const isKindSuggested =
        shift.kind === suggestShiftKind(shift, restWeekday, timezone);
    return submitMutation(editShift, {
        id: shift.id,
        end,
        kind: isKindSuggested
            ? suggestShiftKind({ ...shift, end }, restWeekday, timezone)
            : undefined,
    });
}

/** Has the server calculate and store a month with the adjustments of `calculation`. Without `draftId`, the draft is new. */
export function saveDraft(
    calculation: PayslipCalculation,
    draftId: string = createUuid(),
): Promise<void> {
    const { caregiverId, month, adjustments, basePay } = calculation;
    const { engine, activeCircleId } = requireSession();
    const payslips = listViewRecords(
        selectView(engine.store.getState(), activeCircleId ?? ''),
        'payslip',
    );
    const { final } = findMonthPayslips(
        payslips.filter((payslip) => payslip.caregiverId === caregiverId),
        month,
    );
    return submitMutation(savePayslip, {
        id: draftId,
        caregiverId,
        month,
        adjustments,
        basePay,
        hasFrozenTerms: matchesFinalTerms(calculation, final),
    });
}
