import type { Member } from '@marva/domain/circles/records';
import { sortBy } from '@marva/domain/collections';
import { calculatePayslip } from '@marva/domain/payroll/calculate-payslip';
import {
    findMonthPayslips,
    getMonthToPay,
    getPayslipExpenseId,
    matchesFinalTerms,
    type MonthPayslips,
} from '@marva/domain/payroll/payslip-history';
import type {
    Caregiver,
    CaregiverProfile,
    Payslip,
    PayslipCalculation,
} from '@marva/domain/payroll/records';
import {
    countPremiumDays,
    getShiftWindow,
} from '@marva/domain/payroll/work-time';
import { getMonthStart, type LocalMonth } from '@marva/domain/time/local-date';
import { useMemo } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { useCircle, useMembers } from '../circles/queries';
import {
    useRecord,
    useRecordHistory,
    useRecords,
    type HistoryStatus,
    type ViewRecord,
} from '../sync/queries';

export type ShiftView = ViewRecord<'shift'>;

/** The unlinked members with the caregiver role, and the member linked to `caregiver`. */
export function useLinkableMembers(caregiver?: Caregiver): Member[] {
    return useMembers().filter(
        ({ id, role, caregiverId }) =>
            (role === 'caregiver' && !caregiverId) || id === caregiver?.userId,
    );
}

function sortCaregivers<Item extends CaregiverProfile>(
    items: readonly Item[],
): Item[] {
    return sortBy(
        items,
        ({ active, name, id }) => `${Number(!active)}${name}${id}`,
    );
}

/** Active caregivers first, then by name. */
export function useCaregivers(): ViewRecord<'caregiver'>[] {
    const caregivers = useRecords('caregiver');
    return useMemo(() => sortCaregivers(caregivers), [caregivers]);
}

/** The caregivers whose hours the member may log: all for an admin, otherwise the linked one. */
export function useCaregiverProfiles(): CaregiverProfile[] {
    const profiles = useRecords('caregiverProfile');
    return useMemo(() => sortCaregivers(profiles), [profiles]);
}

/** The profile with `caregiverId`, or the first one when it is absent. */
export function useCaregiverProfile(
    caregiverId: string | undefined,
): CaregiverProfile | undefined {
    return useCaregiverProfiles().find(({ id }) => id === (caregiverId ?? id));
}

/** The caregiver's shifts on this device, unordered. */
export function useShifts(caregiverId: string): ShiftView[] {
    const shifts = useRecords('shift');
    return useMemo(
        () => shifts.filter((shift) => shift.caregiverId === caregiverId),
        [shifts, caregiverId],
    );
}

/** Loads the shifts that `month` needs beyond the device cache. */
export function useShiftHistory(
    caregiverId: string,
    month: LocalMonth,
): HistoryStatus {
    return useRecordHistory('shift', { ...getShiftWindow(month), caregiverId });
}

/** The caregiver's payslips, newest first. */
export function usePayslips(caregiverId: string): Payslip[] {
    const payslips = useRecords('payslip');
    return useMemo(
        () =>
            sortBy(
                payslips.filter(
                    (payslip) => payslip.caregiverId === caregiverId,
                ),
                ({ month, createdAt }) => month + createdAt,
                'desc',
            ),
        [payslips, caregiverId],
    );
}

export function useMonthToPay(caregiver: Caregiver): LocalMonth {
    const { today, timezone } = useFormatter();
    return getMonthToPay(caregiver, {
        payslips: usePayslips(caregiver.id),
        shifts: useShifts(caregiver.id),
        today,
        timezone,
    });
}

/** The month's stored payslips, and its calculation from the current shifts with the draft's adjustments and choice of terms. */
export function usePayrollMonth(
    caregiver: Caregiver,
    month: LocalMonth,
): MonthPayslips & { calculation: PayslipCalculation } {
    const { patientName, timezone } = useCircle();
    const shifts = useShifts(caregiver.id);
    const payslips = usePayslips(caregiver.id);
    return useMemo(() => {
        const { draft, final } = findMonthPayslips(payslips, month);
        const { adjustments, basePay } = draft ?? {};
        return {
            draft,
            final,
            calculation: calculatePayslip({
                caregiver: {
                    ...caregiver,
                    ...(matchesFinalTerms(draft, final) && final?.terms),
                },
                patientName,
                month,
                timezone,
                shifts,
                adjustments,
                basePay,
            }),
        };
    }, [caregiver, month, patientName, payslips, shifts, timezone]);
}

/** The approved holidays of the current calendar year; undefined while older shifts load, and null if they cannot. */
export function useHolidayCount({
    id,
    restWeekday,
}: CaregiverProfile): number | null | undefined {
    const { today, timezone } = useFormatter();
    const period = today.slice(0, 4);
    const shifts = useShifts(id);
    const { isLoading, error } = useRecordHistory('shift', {
        from: `${period}-01-01`,
        to: today,
        caregiverId: id,
        kind: 'holiday',
    });
    if (isLoading) return undefined;
    return error
        ? null
        : countPremiumDays(shifts, {
              kind: 'holiday',
              period,
              restWeekday,
              timezone,
          });
}

export function useHasExpense(payslip: Payslip): boolean {
    const { today } = useFormatter();
    useRecordHistory('expense', {
        from: getMonthStart(payslip.month),
        to: today,
        category: 'caregiver',
    });
    return useRecord('expense', getPayslipExpenseId(payslip)) !== undefined;
}
