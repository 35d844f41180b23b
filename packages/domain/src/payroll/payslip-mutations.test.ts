import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addExpense, expenseDeletion } from '../expenses/mutations';
import { createPayrollCircle } from '../testing/payroll-circle';
import { editCaregiver } from './caregiver-mutations';
import { isPriorLeaveUnknown } from './leave-balance';
import { addPayslipExpense } from './payslip-expense';
import {
    getMonthToPay,
    getPayslipExpenseId,
    getPayslipStatus,
    hasWorkTimeChanged,
    listQuarterTotals,
    listRepeatableAdjustments,
    sumSetAside,
} from './payslip-history';
import {
    deletePayslipDraft,
    finalizePayslip,
    savePayslip,
} from './payslip-mutations';
import { editShift } from './shift-mutations';

const createMonthlyCircle = (terms = {}) =>
    createPayrollCircle({ payType: 'monthly', baseRate: 6000, ...terms });
const TRAVEL = {
    id: randomUUID(),
    label: 'Travel',
    amount: 200,
    kind: 'addition',
};

test('a draft without employerSsPct has the full amountDue and is finalized only once it is set, even to 0', () => {
    const circle = createMonthlyCircle({
        employerSsPct: null,
        leaveDaysPerYear: null,
    });
    const draft = circle.addDraft('2026-12');
    expect(draft).toMatchObject({ amountDue: 5400, leaveBalance: null });
    expect(
        circle.applyMutation('admin', finalizePayslip, draft).error.code,
    ).toBe('employer_ss_missing');
    circle.requireMutation(editCaregiver, {
        id: circle.caregiverId,
        employerSsPct: 0,
    });
    expect(circle.addFinal('2026-12').state).toBe('final');
});

test('a month has one draft, and saving it again changes nothing', () => {
    const circle = createMonthlyCircle();
    circle.addDraft('2026-12');
    const draft = circle.addDraft('2026-12', { adjustments: [TRAVEL] });
    expect(circle.listRecords('payslip')).toEqual([draft]);
    expect(circle.applyMutation('admin', savePayslip, draft)).toEqual({
        writes: [],
    });
    expect(() => circle.addDraft('2026-11', { id: draft.id })).toThrow(
        'another caregiver or month',
    );
});

test.each([
    [{ ...TRAVEL, amount: -6000.01 }, 'gross negative'],
    [
        { ...TRAVEL, amount: -5, kind: 'advance' },
        'adjustments[0].amount must be above 0',
    ],
    [{ ...TRAVEL, amount: 1_000_000 }, 'totalCost of at most'],
])('the adjustment %o is refused', (adjustment, expected) => {
    expect(() =>
        createMonthlyCircle().addDraft('2026-12', {
            adjustments: [adjustment],
        }),
    ).toThrow(expected);
});

test('a final payslip is locked and retains names and rates; its correction supersedes it once final', () => {
    const circle = createMonthlyCircle();
    const original = circle.addFinal('2026-12');
    circle.requireMutation(editCaregiver, {
        id: circle.caregiverId,
        name: 'Maria Cruz',
        baseRate: 6500,
    });
    for (const mutation of [savePayslip, deletePayslipDraft])
        expect(
            circle.applyMutation('admin', mutation, original).error.code,
        ).toBe('payslip_final');

    const listStatuses = () =>
        circle
            .listRecords('payslip')
            .map((payslip, _, payslips) => getPayslipStatus(payslip, payslips));
    const correction = circle.addDraft('2026-12');
    expect(listStatuses()).toEqual(['final', 'correction']);
    circle.requireMutation(finalizePayslip, correction);
    expect(listStatuses()).toEqual(['superseded', 'final']);
    expect(circle.listRecords('payslip')).toMatchObject([
        {
            caregiverName: 'Maria Santos',
            terms: { baseRate: 6000 },
            gross: 6000,
        },
        { caregiverName: 'Maria Cruz', gross: 6500, supersedesId: original.id },
    ]);
});

test('a change of shifts after finalizing is detected; a change of terms is not one', () => {
    const circle = createPayrollCircle();
    const { id } = circle.addApprovedShift(
        '2026-12-05 08:00',
        '2026-12-05 16:00',
    );
    const payslip = circle.addFinal('2026-12');
    const hasChanged = () =>
        hasWorkTimeChanged(
            payslip,
            circle.listRecords('shift'),
            circle.timezone,
        );
    circle.requireMutation(editCaregiver, {
        id: circle.caregiverId,
        premiumUnit: 'day',
    });
    expect(hasChanged()).toBe(false);
    circle.requireMutation(editShift, { id, kind: 'holiday' });
    expect(hasChanged()).toBe(true);
});

test('a final payslip becomes one expense, which a correction updates even while it is deleted', () => {
    const circle = createMonthlyCircle();
    const draft = circle.addDraft('2026-12');
    expect(
        circle.applyMutation('admin', addPayslipExpense, draft).error.code,
    ).toBe('payslip_not_payable');
    circle.requireMutation(finalizePayslip, draft);
    const expense = circle.requireMutation(addPayslipExpense, draft);
    expect(expense).toMatchObject({
        amount: 6420,
        category: 'caregiver',
        date: '2027-01-01',
        payslipId: draft.id,
    });

    circle.requireMutation(expenseDeletion.remove, expense);
    const correction = circle.addFinal('2026-12', { adjustments: [TRAVEL] });
    expect(circle.listRecords('expense')).toEqual([]);
    circle.requireMutation(expenseDeletion.restore, expense);
    expect(
        circle.applyMutation('admin', addPayslipExpense, correction),
    ).toEqual({ writes: [] });
    expect(circle.listRecords('expense')).toEqual([
        {
            ...expense,
            amount: 6634,
            payslipId: correction.id,
            editorIds: { amount: circle.userIds.admin },
        },
    ]);

    circle.addFinal('2026-12', { basePay: 0, adjustments: [] });
    expect(circle.listRecords('expense')).toEqual([]);
});

test('last month’s adjustments are offered again, except advances and unpaid days', () => {
    const circle = createMonthlyCircle();
    const insurance = {
        id: randomUUID(),
        label: 'Insurance',
        amount: 150,
        kind: 'deduction',
    };
    const previous = circle.addFinal('2026-11', {
        adjustments: [
            TRAVEL,
            insurance,
            { label: 'Cash', amount: 400, kind: 'advance' },
            { label: 'Unpaid', amount: -200, kind: 'addition' },
        ],
    });
    expect(
        listRepeatableAdjustments([previous], circle.addDraft('2026-12')),
    ).toEqual([TRAVEL, insurance]);
    expect(
        listRepeatableAdjustments(
            [previous],
            circle.addDraft('2026-12', { adjustments: [TRAVEL] }),
        ),
    ).toEqual([insurance]);
});

test('an adjustment without a label does not hide another from the offer', () => {
    const circle = createMonthlyCircle();
    const adjustments = [100, 150].map((amount) => ({
        id: randomUUID(),
        label: null,
        amount,
        kind: 'deduction',
    }));
    expect(
        listRepeatableAdjustments(
            [circle.addFinal('2026-11', { adjustments })],
            circle.addDraft('2026-12', { adjustments: [adjustments[0]] }),
        ),
    ).toEqual([adjustments[1]]);
});

test('quarter and set-aside totals exclude drafts and superseded payslips', () => {
    const circle = createMonthlyCircle({ setAsidePct: 10 });
    for (const month of ['2026-09', '2026-10', '2026-11', '2026-11'])
        circle.addFinal(month);
    circle.addDraft('2026-12');
    const payslips = circle.listRecords('payslip');
    expect(listQuarterTotals(payslips)).toMatchObject([
        { firstMonth: '2026-10', monthCount: 2, employerSs: 840 },
        { firstMonth: '2026-07', monthCount: 1, employerSs: 420 },
    ]);
    expect(sumSetAside(payslips)).toBe(1800);
});

const ADDED_LAST_MONTH = { createdAt: '2026-12-31T21:59:00.000Z' };
const DECEMBER_DAY = ['2026-12-07 00:00', '2026-12-08 00:00'];

test.each([
    ['added today', {}, '2027-01'],
    [
        'added at local midnight',
        { terms: { createdAt: '2026-12-31T22:00:00.000Z' } },
        '2027-01',
    ],
    [
        'added today with leave last month',
        { shift: [...DECEMBER_DAY, 'leave'] },
        '2027-01',
    ],
    ['added today with work last month', { shift: DECEMBER_DAY }, '2026-12'],
    [
        'added today with an earlier payslip',
        { finalMonth: '2026-11' },
        '2026-12',
    ],
    ['added last month', { terms: ADDED_LAST_MONTH }, '2026-12'],
    [
        'paid for last month',
        { terms: ADDED_LAST_MONTH, finalMonth: '2026-12' },
        '2027-01',
    ],
    [
        'employed from this month',
        { terms: { ...ADDED_LAST_MONTH, startDate: '2027-01-03' } },
        '2027-01',
    ],
    ['no longer employed', { terms: { endDate: '2026-08-10' } }, '2026-08'],
])(
    'the month to pay for a caregiver %s',
    (_name, { terms, shift, finalMonth }, expected) => {
        const circle = createMonthlyCircle();
        expect(
            getMonthToPay(
                {
                    ...circle.getRecord('caregiver', circle.caregiverId),
                    ...terms,
                },
                {
                    payslips: finalMonth ? [circle.addFinal(finalMonth)] : [],
                    shifts: shift ? [circle.addShift(...shift)] : [],
                    today: '2027-01-07',
                    timezone: circle.timezone,
                },
            ),
        ).toBe(expected);
    },
);

test.each([
    [{}, true],
    [{ priorLeaveDays: 0 }, false],
    [{ leaveDaysPerYear: 0 }, false],
    [{ startDate: '2026-12-20' }, false],
])('prior leave is unknown for the terms %o: %s', (terms, expected) => {
    const circle = createMonthlyCircle(terms);
    expect(
        isPriorLeaveUnknown(
            circle.getRecord('caregiver', circle.caregiverId),
            circle.timezone,
        ),
    ).toBe(expected);
});

test('saves that change different parts of a draft all apply, and a repeated one applies once', () => {
    const circle = createMonthlyCircle();
    const [bonus, advance] = [{ label: 'Bonus' }, { kind: 'advance' }].map(
        (fields) => ({ ...TRAVEL, ...fields, id: randomUUID() }),
    );
    for (const changes of [
        { changedAdjustments: [TRAVEL, bonus] },
        { basePay: 5000 },
        { changedAdjustments: [advance] },
        { changedAdjustments: [{ ...TRAVEL, amount: 250 }] },
        { removedAdjustmentId: bonus.id },
        { changedAdjustments: [advance] },
        {},
    ])
        circle.addDraft('2026-12', changes);
    expect(circle.listRecords('payslip')).toMatchObject([
        {
            adjustments: [{ ...TRAVEL, amount: 250 }, advance],
            gross: 5250,
            amountDue: 4525,
        },
    ]);
});

test('a thirty-first adjustment is refused', () => {
    const circle = createMonthlyCircle();
    circle.addDraft('2026-12', {
        adjustments: Array(30).fill({ ...TRAVEL, id: undefined }),
    });
    expect(() =>
        circle.addDraft('2026-12', { changedAdjustments: [TRAVEL] }),
    ).toThrow('at most 30 adjustments');
});

test('a correction retains the adjustments and rates of its month when its base pay is edited', () => {
    const circle = createMonthlyCircle();
    circle.addFinal('2026-12', { adjustments: [TRAVEL] });
    circle.requireMutation(editCaregiver, {
        id: circle.caregiverId,
        employeeDeductPct: 20,
    });
    circle.addDraft('2026-12', { hasFrozenTerms: true });
    expect(circle.addDraft('2026-12', { basePay: 5000 })).toMatchObject({
        gross: 5200,
        employeeDeduct: 520,
    });
});

test('a draft is not finalized at an amount other than the confirmed one', () => {
    const circle = createMonthlyCircle();
    const { id, amountDue } = circle.addDraft('2026-12');
    circle.addDraft('2026-12', { id, changedAdjustments: [TRAVEL] });
    expect(
        circle.applyMutation('admin', finalizePayslip, {
            id,
            expectedAmountDue: amountDue,
        }).error.code,
    ).toBe('payslip_changed');
    expect(
        circle.requireMutation(finalizePayslip, { id, expectedAmountDue: 5580 })
            .state,
    ).toBe('final');
});

test.each([
    [['2026-12-14 18:00', '2026-12-15 19:00'], 1],
    [['2026-12-14 18:00', '2026-12-15 00:00', '2026-12-15 19:00'], 1],
    [
        [
            '2026-12-14 18:00',
            '2026-12-15 00:00',
            '2026-12-16 00:00',
            '2026-12-16 19:00',
        ],
        2,
    ],
    [
        [
            '2026-12-30 00:00',
            '2026-12-31 00:00',
            '2027-01-01 00:00',
            '2027-01-02 00:00',
        ],
        2,
    ],
])(
    'consecutive holiday shifts with the bounds %j count as %i days in December',
    (bounds, expectedDayCount) => {
        const circle = createMonthlyCircle({
            premiumUnit: 'day',
            holidayRate: 400,
        });
        bounds
            .slice(1)
            .forEach((end, index) =>
                circle.addApprovedShift(bounds[index], end, 'holiday'),
            );
        expect(circle.addDraft('2026-12').gross).toBe(
            6000 + 400 * expectedDayCount,
        );
    },
);

test('finalizing changes no expense that the admin did not create from a payslip', () => {
    const circle = createMonthlyCircle();
    const id = getPayslipExpenseId({
        caregiverId: circle.caregiverId,
        month: '2026-12',
    });
    circle.applyMutation('family', addExpense, {
        id,
        amount: 1,
        category: 'other',
        date: '2027-01-01',
    });
    circle.addFinal('2026-12');
    expect(circle.getRecord('expense', id)).toMatchObject({
        amount: 1,
        payslipId: null,
    });
});
