import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createPayrollCircle } from '../testing/payroll-circle';
import { buildCaregiverInput } from '../testing/payroll-fixtures';
import {
    addCaregiver,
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
    ['documents', Array(2).fill({ kind: 'visa', expiryDate: '2027-05-01' })],
])('an invalid %s is refused under its path', (path, value) => {
    const circle = createPayrollCircle();
    expect(() =>
        circle.requireMutation(editCaregiver, {
            id: circle.caregiverId,
            [path]: value,
        }),
    ).toThrow(`${path} must`);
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
