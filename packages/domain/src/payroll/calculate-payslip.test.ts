import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toMinorUnits } from '../money';
import { createPayrollCircle } from '../testing/payroll-circle';
import {
    buildCaregiverInput,
    buildDecemberShiftInputs,
} from '../testing/payroll-fixtures';
import { addMinutes } from '../time/zoned-time';
import { calculatePayslip } from './calculate-payslip';
import { editCaregiver } from './caregiver-mutations';
import { calculateLeaveBalance } from './leave-balance';
import {
    ADJUSTMENT_KINDS,
    PAY_TYPES,
    PREMIUM_UNITS,
    WORK_KINDS,
} from './records';
import { approveShift, rejectShift } from './review-mutations';
import { logShift } from './shift-mutations';

describe('hourly pay', () => {
    test('160 regular and 8 rest-day hours give gross 6,880', () => {
        const circle = createPayrollCircle();
        for (const input of buildDecemberShiftInputs(circle.caregiverId))
            circle.requireMutation(
                approveShift,
                circle.requireMutation(logShift, input),
            );
        expect(circle.addDraft('2026-12')).toMatchObject({
            hours: { regular: 160, restDay: 8, holiday: 0 },
            gross: 6880,
            employeeDeduct: 688,
            net: 6192,
            amountDue: 6192,
            employerSs: 481.6,
            totalCost: 7361.6,
            state: 'draft',
        });
    });

    test.each([
        [35.01, '2027-01-04 08:00', '2027-01-04 15:30', 262.58],
        [40, '2027-10-30 22:00', '2027-10-31 06:00', 360],
        [40, '2027-03-25 22:00', '2027-03-26 06:00', 280],
    ])(
        'a rate of %d from %s to %s gives %d',
        (baseRate, start, end, expected) => {
            const circle = createPayrollCircle({ baseRate });
            circle.addApprovedShift(start, end, 'regular');
            expect(circle.addDraft(start.slice(0, 7)).gross).toBe(expected);
        },
    );

    test('a line is rounded once, not per shift', () => {
        const circle = createPayrollCircle({ baseRate: 35.01 });
        circle.addApprovedShift('2027-01-04 08:00', '2027-01-04 15:30');
        circle.addApprovedShift('2027-01-05 08:00', '2027-01-05 15:30');
        expect(circle.addDraft('2027-01').gross).toBe(525.15);
    });

    test('logged and rejected shifts are excluded', () => {
        const circle = createPayrollCircle();
        const shift = circle.addShift('2027-01-04 08:00', '2027-01-04 16:00');
        circle.requireMutation(
            rejectShift,
            circle.addShift('2027-01-05 08:00', '2027-01-05 16:00'),
        );
        expect(circle.addDraft('2027-01').gross).toBe(0);
        circle.requireMutation(approveShift, shift);
        expect(circle.addDraft('2027-01').gross).toBe(320);
    });

    test('a shift of several weeks is split at the local month boundary', () => {
        const circle = createPayrollCircle();
        circle.addApprovedShift('2026-12-02 22:00', '2027-01-01 06:00');
        expect(circle.addDraft('2026-12').hours.regular).toBe(29 * 24 + 2);
        expect(circle.addDraft('2027-01').hours.regular).toBe(6);
    });
});

describe('monthly pay', () => {
    const terms = {
        payType: 'monthly',
        baseRate: 6200,
        premiumUnit: 'day',
        restDayRate: 400,
        holidayRate: 450,
    };

    test.each([
        ['25 hours', [['01 17:00', '02 18:00']], 1],
        [
            'two short Saturday shifts',
            [
                ['02 08:00', '02 10:00'],
                ['02 18:00', '02 20:00'],
            ],
            1,
        ],
        [
            'Friday evening and Saturday morning',
            [
                ['01 18:00', '01 22:00'],
                ['02 08:00', '02 14:00'],
            ],
            1,
        ],
        [
            'two Saturdays',
            [
                ['02 08:00', '02 10:00'],
                ['09 08:00', '09 10:00'],
            ],
            2,
        ],
        ['49 hours', [['01 17:00', '03 18:00']], 2],
    ])('rest-day pay per day: %s', (_name, intervals, dayCount) => {
        const circle = createPayrollCircle(terms);
        for (const [start, end] of intervals)
            circle.addApprovedShift(
                `2027-01-${start}`,
                `2027-01-${end}`,
                'restDay',
            );
        expect(circle.addDraft('2027-01').gross).toBe(6200 + 400 * dayCount);
    });

    test('a rest day across the month boundary is paid once, in the month of its first shift', () => {
        const circle = createPayrollCircle(terms);
        circle.addApprovedShift(
            '2027-04-30 18:00',
            '2027-05-01 02:00',
            'restDay',
        );
        circle.addApprovedShift(
            '2027-05-01 08:00',
            '2027-05-01 19:00',
            'restDay',
        );
        expect(
            ['2027-04', '2027-05'].map((month) => circle.addDraft(month).gross),
        ).toEqual([6600, 6200]);
    });

    test('regular hours add nothing, and hourly premiums use the full rate', () => {
        const circle = createPayrollCircle({
            payType: 'monthly',
            baseRate: 6200,
        });
        circle.addApprovedShift('2027-01-04 08:00', '2027-01-04 16:00');
        circle.addApprovedShift(
            '2027-01-05 08:00',
            '2027-01-05 10:00',
            'holiday',
        );
        expect(circle.addDraft('2027-01').gross).toBe(6360);
    });

    test('a partial month gets the calendar-day share unless basePay replaces it', () => {
        const circle = createPayrollCircle({
            ...terms,
            startDate: '2027-01-22',
            endDate: '2027-02-07',
        });
        expect(
            ['2026-12', '2027-01', '2027-02', '2027-03'].map(
                (month) => circle.addDraft(month).gross,
            ),
        ).toEqual([0, 2000, 1550, 0]);
        expect(circle.addDraft('2027-01', { basePay: 2100 }).gross).toBe(2100);
    });

    test('additions enter gross, deductions and advances follow net, and the set-aside lowers neither', () => {
        const circle = createPayrollCircle({ ...terms, setAsidePct: 12.5 });
        const adjustments = [
            { label: 'Travel', amount: 200, kind: 'addition' },
            { label: 'Unpaid days', amount: -400, kind: 'addition' },
            { label: 'Insurance', amount: 150, kind: 'deduction' },
            { label: 'Pocket money', amount: 400, kind: 'advance' },
        ];
        expect(circle.addDraft('2027-01', { adjustments })).toMatchObject({
            gross: 6000,
            net: 5400,
            amountDue: 4850,
            setAside: 775,
            totalCost: 7195,
        });
    });
});

describe('leave', () => {
    test.each([
        ['2026-01-15', null, '2026-02-14', 0],
        ['2026-01-15', null, '2026-02-15', 1.17],
        ['2026-01-31', null, '2026-03-01', 1.17],
        ['2026-01-01', '2026-06-30', '2027-01-07', 7],
        ['2027-05-01', null, '2027-01-07', 0],
    ])(
        '14 days a year from %s to %s, on %s, earn %d',
        (startDate, endDate, date, expected) => {
            const caregiver = buildCaregiverInput({
                startDate,
                endDate,
                leaveDaysPerYear: 14,
            });
            expect(calculateLeaveBalance(caregiver, [], date).balanceDays).toBe(
                expected,
            );
        },
    );

    test('a range skips the rest day that applied at entry, and may overdraw the balance', () => {
        const circle = createPayrollCircle({ priorLeaveDays: 9.5 });
        circle.addApprovedShift(
            '2026-12-30 00:00',
            '2027-01-05 00:00',
            'leave',
        );
        circle.addShift('2027-01-20 00:00', '2027-01-21 00:00', 'leave');
        circle.requireMutation(editCaregiver, {
            id: circle.caregiverId,
            restWeekday: 3,
        });
        expect(circle.addDraft('2026-12')).toMatchObject({
            workTime: { leaveDays: 2 },
            leaveBalance: 0.5,
            gross: 0,
        });
        expect(circle.addDraft('2027-01')).toMatchObject({
            workTime: { leaveDays: 3 },
            leaveBalance: -1.5,
        });
    });
});

test('lines always sum to the totals, and the months together count each approved minute once', () => {
    const createDecimal = (max) =>
        fc.integer({ min: 1, max: max * 100 }).map((value) => value / 100);
    const termsArbitrary = fc.record({
        payType: fc.constantFrom(...PAY_TYPES),
        premiumUnit: fc.constantFrom(...PREMIUM_UNITS),
        startDate: fc.constantFrom('2026-01-01', '2027-03-09'),
        baseRate: createDecimal(20_000),
        restDayRate: createDecimal(900),
        holidayRate: createDecimal(900),
        employeeDeductPct: createDecimal(100),
        employerSsPct: createDecimal(100),
        setAsidePct: fc.option(createDecimal(100)),
    });
    const stepArbitrary = fc.record({
        gapMinutes: fc.nat(2000),
        minutes: fc.integer({ min: 1, max: 2000 }),
        kind: fc.constantFrom(...WORK_KINDS),
        state: fc.constantFrom('approved', 'approved', 'logged', 'rejected'),
    });
    const adjustmentArbitrary = fc
        .tuple(
            fc.constantFrom(...ADJUSTMENT_KINDS),
            createDecimal(3000),
            fc.boolean(),
        )
        .map(([kind, amount, isNegative]) => ({
            label: kind,
            kind,
            amount: kind === 'addition' && isNegative ? -amount : amount,
        }));
    const sumValues = (values) =>
        values.reduce((total, value) => total + value, 0);
    const readMinorUnits = (amount) => {
        expect(Number(amount.toFixed(2))).toBe(amount);
        return toMinorUnits(amount);
    };
    const sumItems = (items) =>
        sumValues(items.map((item) => readMinorUnits(item.amount)));

    fc.assert(
        fc.property(
            termsArbitrary,
            fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
            fc.array(adjustmentArbitrary),
            (terms, steps, adjustments) => {
                let end = '2027-03-20T00:00:00.000Z';
                const shifts = steps.map((step) => {
                    const start = addMinutes(end, step.gapMinutes);
                    end = addMinutes(start, step.minutes);
                    return { ...step, start, end, leaveDates: [] };
                });
                const payslips = ['2027-03', '2027-04', '2027-05'].map(
                    (month) =>
                        calculatePayslip({
                            caregiver: buildCaregiverInput(terms),
                            timezone: 'Asia/Jerusalem',
                            month,
                            shifts,
                            adjustments,
                        }),
                );
                for (const payslip of payslips) {
                    const [
                        gross,
                        deduction,
                        net,
                        amountDue,
                        employerSs,
                        setAside,
                        totalCost,
                    ] = [
                        payslip.gross,
                        payslip.employeeDeduct,
                        payslip.net,
                        payslip.amountDue,
                        payslip.employerSs,
                        payslip.setAside,
                        payslip.totalCost,
                    ].map(readMinorUnits);
                    expect(gross).toBe(
                        sumItems(payslip.lines) +
                            sumItems(
                                adjustments.filter(
                                    ({ kind }) => kind === 'addition',
                                ),
                            ),
                    );
                    expect(net).toBe(gross - deduction);
                    expect(amountDue).toBe(
                        net -
                            sumItems(
                                adjustments.filter(
                                    ({ kind }) => kind !== 'addition',
                                ),
                            ),
                    );
                    expect(totalCost).toBe(gross + employerSs + setAside);
                    expect(
                        Math.abs(
                            deduction - (gross * terms.employeeDeductPct) / 100,
                        ),
                    ).toBeLessThan(0.50001);
                }
                expect(
                    sumValues(
                        payslips.flatMap((payslip) =>
                            Object.values(payslip.workTime.minutes),
                        ),
                    ),
                ).toBe(
                    sumValues(
                        steps
                            .filter(({ state }) => state === 'approved')
                            .map((step) => step.minutes),
                    ),
                );
            },
        ),
        { seed: 5, numRuns: 200 },
    );
});
