import { applyPercent, scaleAmount, sumAmounts, type Amount } from '../money';
import {
    addMonths,
    getMonthDay,
    getMonthEnd,
    getMonthStart,
    listDates,
    type LocalMonth,
} from '../time/local-date';
import { calculateLeaveBalance } from './leave-balance';
import type {
    Adjustment,
    Caregiver,
    PayLine,
    PayslipCalculation,
    PayTerms,
    Shift,
    WorkKind,
    WorkTime,
} from './records';
import { calculateWorkTime } from './work-time';

interface PayslipInputs {
    caregiver: Caregiver;
    patientName: string;
    month: LocalMonth;
    timezone: string;
    /** The caregiver's leave of all time, and work shifts covering `getShiftWindow(month)`, in any state. */
    shifts: readonly Shift[];
    adjustments?: Adjustment[] | null;
    basePay?: Amount | null;
}

export function countMonthDays(month: LocalMonth): number {
    return getMonthDay(getMonthEnd(month));
}

/** The share of the monthly base for the calendar days of employment in `month`. */
export function buildBaseLine(
    { startDate, endDate, baseRate }: Caregiver,
    month: LocalMonth,
): PayLine {
    const quantity = listDates(getMonthStart(month), getMonthEnd(month)).filter(
        (date) => date >= startDate && date <= (endDate ?? date),
    ).length;
    return {
        kind: 'base',
        unit: 'calendarDay',
        quantity,
        rate: baseRate,
        amount: scaleAmount(baseRate, quantity, countMonthDays(month)),
    };
}

function buildWorkLine(
    kind: WorkKind,
    rate: Amount,
    { minutes, premiumDays }: WorkTime,
): PayLine {
    const isPerDay = kind !== 'regular' && premiumDays !== null;
    const quantity = isPerDay ? premiumDays[kind] : minutes[kind];
    return {
        kind,
        unit: isPerDay ? 'day' : 'minute',
        quantity,
        rate,
        amount: scaleAmount(rate, quantity, isPerDay ? 1 : 60),
    };
}

export function pickPayTerms(caregiver: Caregiver): PayTerms {
    return {
        payType: caregiver.payType,
        baseRate: caregiver.baseRate,
        restDayRate: caregiver.restDayRate,
        holidayRate: caregiver.holidayRate,
        premiumUnit: caregiver.premiumUnit,
        restWeekday: caregiver.restWeekday,
        employeeDeductPct: caregiver.employeeDeductPct,
        employerSsPct: caregiver.employerSsPct,
        setAsidePct: caregiver.setAsidePct,
    };
}

function toHours(minutes: number): number {
    return Math.round((minutes * 100) / 60) / 100;
}

function sumItems(items: readonly { amount: Amount }[]): Amount {
    return sumAmounts(items.map((item) => item.amount));
}

/** An addition enters gross; every other adjustment comes off after net. */
export function isAddition(adjustment: Adjustment): boolean {
    return adjustment.kind === 'addition';
}

/** Hourly pay has no line for leave, so the admin is prompted to add one. */
export function isLeavePayMissing({
    terms,
    workTime,
    adjustments,
}: PayslipCalculation): boolean {
    return (
        terms.payType === 'hourly' &&
        workTime.leaveDays > 0 &&
        !adjustments.some(({ isLeavePay }) => isLeavePay)
    );
}

/** The one pay calculation: the app previews it, and the server stores its own result. */
export function calculatePayslip(inputs: PayslipInputs): PayslipCalculation {
    const { caregiver, patientName, month, timezone, shifts } = inputs;
    const isMonthly = caregiver.payType === 'monthly';
    const adjustments = inputs.adjustments ?? [];
    const basePay = isMonthly ? (inputs.basePay ?? null) : null;
    const workTime = calculateWorkTime(shifts, month, caregiver, timezone);

    const baseLine: PayLine = isMonthly
        ? {
              ...buildBaseLine(caregiver, month),
              ...(basePay !== null && { unit: 'fixed', amount: basePay }),
          }
        : buildWorkLine('regular', caregiver.baseRate, workTime);
    const premiumLines = [
        buildWorkLine('restDay', caregiver.restDayRate, workTime),
        buildWorkLine('holiday', caregiver.holidayRate, workTime),
    ].filter((line) => line.quantity > 0);
    const lines = [baseLine, ...premiumLines];

    const gross = sumItems([...lines, ...adjustments.filter(isAddition)]);
    const employeeDeduct = applyPercent(gross, caregiver.employeeDeductPct);
    const net = sumAmounts([gross, -employeeDeduct]);
    const withheldAmount = sumItems(
        adjustments.filter((adjustment) => !isAddition(adjustment)),
    );
    const employerSs = applyPercent(gross, caregiver.employerSsPct ?? 0);
    const setAside = applyPercent(baseLine.amount, caregiver.setAsidePct ?? 0);
    return {
        caregiverId: caregiver.id,
        month,
        caregiverName: caregiver.name,
        patientName,
        terms: pickPayTerms(caregiver),
        workTime,
        hours: {
            regular: toHours(workTime.minutes.regular),
            restDay: toHours(workTime.minutes.restDay),
            holiday: toHours(workTime.minutes.holiday),
        },
        lines,
        adjustments,
        basePay,
        gross,
        employeeDeduct,
        net,
        amountDue: sumAmounts([net, -withheldAmount]),
        employerSs,
        setAside,
        totalCost: sumAmounts([gross, employerSs, setAside]),
        leaveBalance:
            calculateLeaveBalance(
                caregiver,
                shifts,
                getMonthStart(addMonths(month, 1)),
            )?.balanceDays ?? null,
    };
}
