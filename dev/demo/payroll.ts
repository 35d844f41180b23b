import { deriveId } from '@marva/domain/ids';
import { addCaregiver } from '@marva/domain/payroll/caregiver-mutations';
import { addPayslipExpense } from '@marva/domain/payroll/payslip-expense';
import {
    finalizePayslip,
    savePayslip,
} from '@marva/domain/payroll/payslip-mutations';
import { approveShifts } from '@marva/domain/payroll/review-mutations';
import { logShift } from '@marva/domain/payroll/shift-mutations';
import type { InputOf } from '@marva/domain/sync/mutation';
import {
    addDays,
    addMonths,
    getMonth,
    getMonthStart,
    getWeekday,
    listDates,
    type LocalDate,
    type LocalTime,
} from '@marva/domain/time/local-date';
import { toInstantRange } from '@marva/domain/time/period';
import { toInstant } from '@marva/domain/time/zoned-time';
import { DEMO_ACCOUNTS } from '../accounts';
import type { Demo } from './demo';

export const LIVE_IN_CAREGIVER_ID = deriveId('demo-caregiver', 'live-in');
export const HOURLY_CAREGIVER_ID = deriveId('demo-caregiver', 'hourly');

type ShiftInput = InputOf<typeof logShift>;
type AdjustmentInputs = InputOf<typeof savePayslip>['adjustments'];

const ADJUSTMENTS: AdjustmentInputs = [
    { label: 'Bus pass', amount: 225, kind: 'addition' },
    { label: 'Health insurance', amount: 140, kind: 'deduction' },
    { label: 'Weekly pocket money', amount: 400, kind: 'advance' },
];

async function seedCaregivers({
    submitMutation,
    today,
    userIds,
}: Demo): Promise<void> {
    const commonFields = {
        startDate: getMonthStart(addMonths(getMonth(today), -11)),
        restWeekday: 6,
        employeeDeductPct: 2,
        employerSsPct: 4,
    };
    await submitMutation('admin', addCaregiver, {
        ...commonFields,
        id: LIVE_IN_CAREGIVER_ID,
        name: DEMO_ACCOUNTS.caregiver.name,
        origin: 'foreign',
        userId: userIds.caregiver,
        payType: 'monthly',
        baseRate: 6400,
        premiumUnit: 'day',
        restDayRate: 430,
        holidayRate: 430,
        leaveDaysPerYear: 14,
        priorLeaveDays: 4,
        setAsidePct: 12,
        holidaysPerYear: 9,
        permitExpiryDate: addDays(today, 400),
        visaExpiryDate: addDays(today, 45),
        payslipLocale: 'en',
    });
    await submitMutation('admin', addCaregiver, {
        ...commonFields,
        id: HOURLY_CAREGIVER_ID,
        name: 'Olga Katz',
        origin: 'local',
        payType: 'hourly',
        baseRate: 45,
        restDayRate: 67.5,
        holidayRate: 67.5,
        leaveDaysPerYear: 3,
        priorLeaveDays: 4,
    });
}

/** The live-in caregiver works every other rest day and logs the last week's days; the hourly one comes on Mondays and Thursdays. */
function listShiftInputs({ today, timezone, now }: Demo): ShiftInput[] {
    const firstDate = getMonthStart(addMonths(getMonth(today), -2));
    const buildInput = (
        caregiverId: string,
        date: LocalDate,
        startTime: LocalTime,
        endTime: LocalTime,
    ): ShiftInput => ({
        id: deriveId(caregiverId, date),
        caregiverId,
        start: toInstant(date, startTime, timezone),
        end: toInstant(date, endTime, timezone),
    });
    const inputs: ShiftInput[] = [
        {
            id: deriveId(LIVE_IN_CAREGIVER_ID, 'leave'),
            caregiverId: LIVE_IN_CAREGIVER_ID,
            kind: 'leave',
            note: 'Visiting a friend in Haifa',
            ...toInstantRange(
                { from: firstDate, to: addDays(firstDate, 2) },
                timezone,
            ),
        },
    ];
    listDates(addDays(firstDate, 3), today).forEach((date, index) => {
        const weekday = getWeekday(date);
        if (weekday === 6 ? index % 14 < 7 : date > addDays(today, -7))
            inputs.push(
                buildInput(LIVE_IN_CAREGIVER_ID, date, '07:30', '19:00'),
            );
        if (weekday === 1 || weekday === 4)
            inputs.push(
                buildInput(HOURLY_CAREGIVER_ID, date, '16:00', '20:30'),
            );
    });
    return inputs.filter(({ end }) => end < now);
}

async function seedFinalPayslip(
    { submitMutation, today, timezone }: Demo,
    caregiverId: string,
    adjustments: AdjustmentInputs,
): Promise<void> {
    const month = addMonths(getMonth(today), -2);
    const id = deriveId(caregiverId, month);
    const instant = toInstant(
        getMonthStart(addMonths(month, 1)),
        '20:00',
        timezone,
    );
    await submitMutation(
        'admin',
        savePayslip,
        { id, caregiverId, month, adjustments },
        instant,
    );
    await submitMutation('admin', finalizePayslip, { id }, instant);
    await submitMutation(
        'admin',
        addPayslipExpense,
        { id, note: 'Monthly pay' },
        instant,
    );
}

export async function seedPayroll(demo: Demo): Promise<void> {
    await seedCaregivers(demo);
    const inputs = listShiftInputs(demo);
    for (const input of inputs) {
        await demo.submitMutation(
            input.caregiverId === LIVE_IN_CAREGIVER_ID ? 'caregiver' : 'admin',
            logShift,
            input,
            input.end,
        );
    }
    const reviewedAt = demo.getInstant(-3, '21:00');
    await demo.submitMutation(
        'admin',
        approveShifts,
        { shifts: inputs.filter(({ end }) => end < reviewedAt) },
        reviewedAt,
    );
    await seedFinalPayslip(demo, LIVE_IN_CAREGIVER_ID, ADJUSTMENTS);
    await seedFinalPayslip(demo, HOURLY_CAREGIVER_ID, []);
}
