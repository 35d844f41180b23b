import {
    addCaregiver,
    deleteCaregiver,
    editCaregiver,
} from '@marva/domain/payroll/caregiver-mutations';
import { addPayslipExpense } from '@marva/domain/payroll/payslip-expense';
import { listEffectivePayslips } from '@marva/domain/payroll/payslip-history';
import {
    deletePayslipDraft,
    finalizePayslip,
    savePayslip,
} from '@marva/domain/payroll/payslip-mutations';
import { SHIFT_KINDS } from '@marva/domain/payroll/records';
import {
    approveShift,
    approveShifts,
    rejectShift,
} from '@marva/domain/payroll/review-mutations';
import {
    editShift,
    logShift,
    shiftDeletion,
    startShift,
} from '@marva/domain/payroll/shift-mutations';
import { countOverlapMinutes } from '@marva/domain/payroll/shift-time';
import { isAwaitingApproval } from '@marva/domain/payroll/work-time';
import { buildCaregiverInput } from '@marva/domain/testing/payroll-fixtures';
import { addDays, getMonth } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { expect } from 'vitest';
import { buildDeletionActions } from '../deletion-actions';

const toReference = ({ id, revision }) => ({ id, revision });

/** An action on a random record of `type` that the device sees. */
function buildRecordAction(mutation, type, buildInput = toReference) {
    return {
        mutation,
        buildInput(scene) {
            const record = scene.pickRecord(type);
            return record && buildInput(record, scene);
        },
    };
}

export const actions = [
    {
        mutation: addCaregiver,
        buildInput: ({ createId, deviceUserIds }) =>
            buildCaregiverInput({
                id: createId(),
                userId: deviceUserIds.at(-1),
            }),
    },
    buildRecordAction(
        editCaregiver,
        'caregiver',
        ({ id }, { random, today, deviceUserIds }) => ({
            id,
            ...random.pickItem([
                { baseRate: random.pickInteger(30, 60) },
                { userId: random.pickItem([null, ...deviceUserIds]) },
                {
                    visaExpiryDate: addDays(today, 61),
                },
            ]),
        }),
    ),
    buildRecordAction(deleteCaregiver, 'caregiver', ({ id }, { random }) =>
        random.pickBoolean(0.2) ? { id } : undefined,
    ),
    buildRecordAction(
        logShift,
        'caregiverProfile',
        ({ id }, { random, createId, now }) => {
            const start = addMinutes(now, -60 * random.pickInteger(12, 200));
            return {
                id: createId(),
                caregiverId: id,
                start,
                end: addMinutes(start, random.pickInteger(30, 700)),
                kind: random.pickItem(SHIFT_KINDS),
            };
        },
    ),
    buildRecordAction(
        startShift,
        'caregiverProfile',
        ({ id }, { createId, now }) => ({
            id: createId(),
            caregiverId: id,
            start: now,
        }),
    ),
    buildRecordAction(editShift, 'shift', ({ id, start, end }, { random }) => ({
        id,
        shouldSuggestKind: end === null,
        expectedValues: { end },
        end: addMinutes(start, random.pickInteger(30, 700)),
    })),
    ...buildDeletionActions('shift', shiftDeletion),
    buildRecordAction(approveShift, 'shift'),
    buildRecordAction(rejectShift, 'shift'),
    {
        mutation: approveShifts,
        buildInput({ listRecords }) {
            const shifts = listRecords('shift')
                .filter(isAwaitingApproval)
                .map(toReference);
            return shifts.length > 0 ? { shifts } : undefined;
        },
    },
    buildRecordAction(
        savePayslip,
        'caregiver',
        ({ id }, { random, createId, today }) => ({
            id: createId(),
            caregiverId: id,
            month: getMonth(today),
            changedAdjustments: [
                {
                    id: createId(),
                    label: 'Travel',
                    amount: random.pickInteger(1, 300),
                    kind: 'addition',
                },
            ],
        }),
    ),
    buildRecordAction(finalizePayslip, 'payslip'),
    buildRecordAction(deletePayslipDraft, 'payslip'),
    buildRecordAction(addPayslipExpense, 'payslip'),
];

export function checkInvariants({ listRecords }) {
    const shifts = listRecords('shift').filter(
        (shift) => shift.state !== 'rejected',
    );
    const overlappingShifts = shifts.filter((shift) =>
        shifts.some(
            (other) =>
                other !== shift &&
                other.caregiverId === shift.caregiverId &&
                countOverlapMinutes(shift, other) > 0,
        ),
    );
    expect(overlappingShifts).toEqual([]);

    for (const { id, caregiverId } of listRecords('member')) {
        const linkedIds = listRecords('caregiver')
            .filter(({ userId }) => userId === id)
            .map((caregiver) => caregiver.id);
        expect(linkedIds).toEqual(caregiverId ? [caregiverId] : []);
    }

    const monthKeys = listEffectivePayslips(listRecords('payslip')).map(
        ({ caregiverId, month }) => caregiverId + month,
    );
    expect(monthKeys).toEqual([...new Set(monthKeys)]);
}
