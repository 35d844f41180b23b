import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createPayrollCircle } from '../testing/payroll-circle';
import { buildCaregiverInput } from '../testing/payroll-fixtures';
import {
    addCaregiver,
    buildCaregiverPatch,
    deleteCaregiver,
    editCaregiver,
} from './caregiver-mutations';

const getLinkedId = (circle, role) =>
    circle.getRecord('member', circle.userIds[role]).caregiverId;

test('linking another account clears the link of the previous one', () => {
    const circle = createPayrollCircle();
    expect(getLinkedId(circle, 'caregiver')).toBe(circle.caregiverId);
    circle.requireMutation(editCaregiver, {
        id: circle.caregiverId,
        userId: circle.userIds.family,
    });
    expect([
        getLinkedId(circle, 'caregiver'),
        getLinkedId(circle, 'family'),
    ]).toEqual([null, circle.caregiverId]);
});

test('an account is linked to one caregiver at a time', () => {
    const circle = createPayrollCircle();
    const { id } = circle.requireMutation(
        addCaregiver,
        buildCaregiverInput({ userId: circle.userIds.caregiver }),
    );
    expect(getLinkedId(circle, 'caregiver')).toBe(id);
    expect(circle.getRecord('caregiver', circle.caregiverId).userId).toBeNull();
});

test.each([
    ['userId', randomUUID()],
    ['endDate', '2025-12-31'],
    ['baseRate', 0],
    ['employeeDeductPct', 100.5],
    ['visaExpiryDate', '2027-02-30'],
])('an invalid %s is refused under its path', (path, value) => {
    const circle = createPayrollCircle();
    expect(() =>
        circle.requireMutation(editCaregiver, {
            id: circle.caregiverId,
            [path]: value,
        }),
    ).toThrow(`${path} must`);
});

/** Applies `edits` as forms that were all opened on the same version of the caregiver. */
function applyConcurrentEdits(circle, edits) {
    const original = circle.getRecord('caregiver', circle.caregiverId);
    return edits.map((edit) =>
        circle.applyMutation(
            'admin',
            editCaregiver,
            buildCaregiverPatch(original, { ...original, ...edit }),
        ),
    );
}

test.each([
    [{ visaExpiryDate: '2028-02-01' }, { permitExpiryDate: '2029-03-01' }],
    [{ insuranceExpiryDate: null }, { visaExpiryDate: '2028-02-01' }],
    [{ restDayRate: 65 }, { holidayRate: 90 }],
])('the concurrent edits %o and %o both apply', (first, second) => {
    const circle = createPayrollCircle({
        visaExpiryDate: '2027-02-01',
        insuranceExpiryDate: '2027-05-01',
    });
    applyConcurrentEdits(circle, [first, second]);
    expect(circle.getRecord('caregiver', circle.caregiverId)).toMatchObject({
        ...first,
        ...second,
    });
});

test('an hourly rate is refused after a concurrent change to daily rates', () => {
    const circle = createPayrollCircle();
    const dailyRates = {
        premiumUnit: 'day',
        restDayRate: 420,
        holidayRate: 430,
    };
    const outcomes = applyConcurrentEdits(circle, [
        dailyRates,
        { restDayRate: 65 },
    ]);
    expect(outcomes[1].error.code).toBe('caregiver_edited');
    expect(circle.getRecord('caregiver', circle.caregiverId)).toMatchObject(
        dailyRates,
    );
});

test.each([
    [{ baseRate: 42 }, { baseRate: 45 }],
    [{ payType: 'monthly', baseRate: 6000 }, { baseRate: 45 }],
    [{ holidayRate: 90 }, { premiumUnit: 'day', restDayRate: 420 }],
])('after the edit %o, the concurrent edit %o is refused', (first, second) => {
    const circle = createPayrollCircle();
    expect(applyConcurrentEdits(circle, [first, second])[1]).toMatchObject({
        writes: [],
        error: {
            code: 'caregiver_edited',
            details: { actorId: circle.userIds.admin },
        },
    });
});

test('deleting a caregiver deletes the shifts, drafts and link', () => {
    const circle = createPayrollCircle();
    circle.addShift('2027-01-04 08:00', '2027-01-04 16:00');
    circle.addDraft('2027-01');
    circle.requireMutation(deleteCaregiver, { id: circle.caregiverId });
    expect(
        ['caregiver', 'caregiverProfile', 'shift', 'payslip'].flatMap(
            circle.listRecords,
        ),
    ).toEqual([]);
    expect(getLinkedId(circle, 'caregiver')).toBeNull();
    expect(
        circle.applyMutation('admin', deleteCaregiver, {
            id: circle.caregiverId,
        }),
    ).toEqual({ writes: [] });
});

test('a caregiver with a final payslip cannot be deleted', () => {
    const circle = createPayrollCircle();
    circle.addFinal('2026-12');
    expect(
        circle.applyMutation('admin', deleteCaregiver, {
            id: circle.caregiverId,
        }).error.code,
    ).toBe('caregiver_has_payslips');
});
