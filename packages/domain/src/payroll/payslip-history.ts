import isDeepEqual from 'fast-deep-equal';
import { groupBy, sortBy } from '../collections';
import { deriveId } from '../ids';
import { sumAmounts, type Amount } from '../money';
import {
    addMonths,
    getMonth,
    type LocalDate,
    type LocalMonth,
} from '../time/local-date';
import { toLocalDate } from '../time/zoned-time';
import type {
    Adjustment,
    Caregiver,
    Payslip,
    PayslipCalculation,
    Shift,
} from './records';
import { calculateWorkTime, listMonthShifts } from './work-time';

// Every `payslips` parameter holds the payslips of one caregiver.

export interface MonthPayslips {
    draft?: Payslip;
    /** The final payslip that no final correction supersedes. */
    final?: Payslip;
}

interface QuarterTotal {
    firstMonth: LocalMonth;
    monthCount: number;
    gross: Amount;
    employerSs: Amount;
    employeeDeduct: Amount;
}

/** Lists the final payslips that no final correction supersedes: at most one per month. */
export function listEffectivePayslips(payslips: readonly Payslip[]): Payslip[] {
    const finals = payslips.filter((payslip) => payslip.state === 'final');
    const supersededIds = new Set(
        finals.map((payslip) => payslip.supersedesId),
    );
    return finals.filter((payslip) => !supersededIds.has(payslip.id));
}

export function findMonthPayslips(
    payslips: readonly Payslip[],
    month: LocalMonth,
): MonthPayslips {
    const monthPayslips = payslips.filter((payslip) => payslip.month === month);
    return {
        draft: monthPayslips.find((payslip) => payslip.state === 'draft'),
        final: listEffectivePayslips(monthPayslips)[0],
    };
}

export type PayslipStatus = 'draft' | 'correction' | 'final' | 'superseded';

export function getPayslipStatus(
    payslip: Payslip,
    payslips: readonly Payslip[],
): PayslipStatus {
    if (payslip.state === 'draft')
        return payslip.supersedesId ? 'correction' : 'draft';
    return findMonthPayslips(payslips, payslip.month).final?.id === payslip.id
        ? 'final'
        : 'superseded';
}

/**
 * Returns last month until its payslip is final, then the current one, within the months of employment.
 * For a caregiver who was added this month, last month counts only once work or a payslip is recorded before this one.
 */
export function getMonthToPay(
    { startDate, endDate, createdAt }: Caregiver,
    {
        payslips,
        shifts,
        today,
        timezone,
    }: {
        payslips: readonly Payslip[];
        shifts: readonly Shift[];
        today: LocalDate;
        timezone: string;
    },
): LocalMonth {
    const lastMonth = addMonths(getMonth(today), -1);
    const isLastMonthRecorded =
        getMonth(toLocalDate(createdAt, timezone)) <= lastMonth ||
        payslips.some((payslip) => payslip.month <= lastMonth) ||
        listMonthShifts(shifts, lastMonth, timezone).some(
            ({ kind, state }) => kind !== 'leave' && state !== 'rejected',
        );
    const month =
        isLastMonthRecorded && !findMonthPayslips(payslips, lastMonth).final
            ? lastMonth
            : getMonth(today);
    if (month < getMonth(startDate)) return getMonth(startDate);
    return endDate && getMonth(endDate) < month ? getMonth(endDate) : month;
}

export function isPayslipCurrent(
    payslip: Payslip,
    calculation: PayslipCalculation,
): boolean {
    return isDeepEqual(payslip, { ...payslip, ...calculation });
}

/** True when the approved `shifts` no longer total what `payslip` froze. */
export function hasWorkTimeChanged(
    payslip: Payslip,
    shifts: readonly Shift[],
    timezone: string,
): boolean {
    return !isDeepEqual(
        payslip.workTime,
        calculateWorkTime(shifts, payslip.month, payslip.terms, timezone),
    );
}

/** Lists last month's adjustments that `calculation` lacks, except advances, unpaid days and leave pay. */
export function listRepeatableAdjustments(
    payslips: readonly Payslip[],
    calculation: PayslipCalculation,
): Adjustment[] {
    const { final, draft } = findMonthPayslips(
        payslips,
        addMonths(calculation.month, -1),
    );
    return ((final ?? draft)?.adjustments ?? []).filter(
        ({ id, kind, amount, label, isLeavePay }) =>
            !isLeavePay &&
            kind !== 'advance' &&
            amount > 0 &&
            !calculation.adjustments.some(
                (existing) =>
                    existing.id === id ||
                    (label !== null &&
                        existing.kind === kind &&
                        existing.label === label),
            ),
    );
}

/** Totals the effective payslips by calendar quarter, newest first. */
export function listQuarterTotals(
    payslips: readonly Payslip[],
): QuarterTotal[] {
    const quarters = groupBy(
        sortBy(listEffectivePayslips(payslips), ({ month }) => month, 'desc'),
        ({ month }) => addMonths(month, -((Number(month.slice(5)) - 1) % 3)),
    );
    return [...quarters].map(([firstMonth, items]) => ({
        firstMonth,
        monthCount: items.length,
        gross: sumAmounts(items.map((item) => item.gross)),
        employerSs: sumAmounts(items.map((item) => item.employerSs)),
        employeeDeduct: sumAmounts(items.map((item) => item.employeeDeduct)),
    }));
}

export function sumSetAside(payslips: readonly Payslip[]): Amount {
    return sumAmounts(
        listEffectivePayslips(payslips).map((payslip) => payslip.setAside),
    );
}

/** A month's payslip and all its corrections share one expense. */
export function getPayslipExpenseId({
    caregiverId,
    month,
}: Pick<Payslip, 'caregiverId' | 'month'>): string {
    return deriveId('payslip-expense', caregiverId, month);
}

/** True when `calculation` has the terms of `final`, the payslip that it corrects. */
export function matchesFinalTerms(
    calculation: PayslipCalculation | undefined,
    final: Payslip | undefined,
): boolean {
    return final !== undefined && isDeepEqual(calculation?.terms, final.terms);
}
