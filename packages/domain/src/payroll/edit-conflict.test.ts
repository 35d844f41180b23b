import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addMember } from '../circles/membership';
import { pickExpectedValues } from '../sync/edit-conflict';
import { createPayrollCircle } from '../testing/payroll-circle';
import { deletePayslipDraft, savePayslip } from './payslip-mutations';
import { editShift, startShift } from './shift-mutations';

describe('two edits of one shift', () => {
    const getInstant = (hour) => `2027-01-04T${hour}:00:00.000Z`;

    function setUpShift() {
        const circle = createPayrollCircle();
        const shift = circle.addShift('2027-01-04 08:00', '2027-01-04 16:00');
        return { circle, shift };
    }

    /** Applies `patch` as a form that was opened on `shift`. */
    const applyShiftEdit = (circle, role, shift, patch) =>
        circle.applyMutation(role, editShift, {
            ...patch,
            id: shift.id,
            expectedValues: pickExpectedValues(shift, patch),
        });

    test.each([
        ['start', getInstant('07'), getInstant('05')],
        ['end', getInstant('13'), getInstant('16')],
        ['kind', 'holiday', 'restDay'],
        ['note', 'Left early', 'Stayed late'],
    ])(
        'the second edit of %s is refused with the first editor',
        (field, firstValue, secondValue) => {
            const { circle, shift } = setUpShift();
            applyShiftEdit(circle, 'admin', shift, { [field]: firstValue });
            const { error } = applyShiftEdit(circle, 'caregiver', shift, {
                [field]: secondValue,
            });
            expect(circle.getRecord('shift', shift.id)[field]).toBe(firstValue);
            expect(error).toMatchObject({
                status: 409,
                code: 'shift_edited',
                details: { actorId: circle.userIds.admin },
            });
        },
    );

    test('edits of different fields, and the same edit twice, do not conflict', () => {
        const { circle, shift } = setUpShift();
        const end = getInstant('13');
        applyShiftEdit(circle, 'admin', shift, { end });
        applyShiftEdit(circle, 'caregiver', shift, { note: 'Left early' });
        expect(applyShiftEdit(circle, 'caregiver', shift, { end })).toEqual({
            writes: [],
        });
        expect(circle.getRecord('shift', shift.id)).toMatchObject({
            end,
            note: 'Left early',
        });
    });

    test('a correction applies although the edit that it corrects was refused', () => {
        const { circle, shift } = setUpShift();
        circle.addShift('2027-01-04 17:30', '2027-01-04 20:00');
        const firstPatch = { end: getInstant('16') };
        expect(
            applyShiftEdit(circle, 'caregiver', shift, firstPatch).error.code,
        ).not.toBe('shift_edited');
        applyShiftEdit(
            circle,
            'caregiver',
            { ...shift, ...firstPatch },
            { end: getInstant('15') },
        );
        expect(circle.getRecord('shift', shift.id).end).toBe(getInstant('15'));
    });

    test.each([
        [{}, 'restDay'],
        [{ kind: 'holiday' }, 'holiday'],
    ])(
        'after an unseen edit %j, a shift that ends on the rest day becomes %s',
        (patch, kind) => {
            const circle = createPayrollCircle();
            const shift = circle.requireMutation(startShift, {
                id: randomUUID(),
                caregiverId: circle.caregiverId,
                start: '2027-01-01T20:00:00.000Z',
            });
            applyShiftEdit(circle, 'admin', shift, patch);
            const end = '2027-01-02T06:00:00.000Z';
            const endShift = () =>
                applyShiftEdit(circle, 'caregiver', shift, {
                    end,
                    shouldSuggestKind: true,
                });
            endShift();
            expect(circle.getRecord('shift', shift.id)).toMatchObject({
                end,
                kind,
            });
            expect(endShift()).toEqual({ writes: [] });
        },
    );

    test('a second end of a running shift names the editor of end, not the last editor', () => {
        const circle = createPayrollCircle();
        const shift = circle.requireMutation(startShift, {
            id: randomUUID(),
            caregiverId: circle.caregiverId,
            start: getInstant('06'),
        });
        applyShiftEdit(circle, 'admin', shift, { end: getInstant('13') });
        applyShiftEdit(circle, 'caregiver', shift, { note: 'Stayed late' });
        const { error } = applyShiftEdit(circle, 'caregiver', shift, {
            end: getInstant('16'),
        });
        expect(circle.getRecord('shift', shift.id).end).toBe(getInstant('13'));
        expect(error.details.actorId).toBe(circle.userIds.admin);
    });
});

describe('two edits of one draft', () => {
    const TRAVEL = { id: randomUUID(), amount: 200, kind: 'addition' };
    const BONUS = { id: randomUUID(), amount: 50, kind: 'addition' };
    const changeAmount = (adjustment, amount) => ({
        changedAdjustments: [{ ...adjustment, amount }],
    });
    const REMOVAL = { removedAdjustmentId: TRAVEL.id };

    function setUpDraft() {
        const circle = createPayrollCircle({
            payType: 'monthly',
            baseRate: 6000,
        });
        const user = { id: randomUUID(), displayName: 'Other admin' };
        circle.userIds.otherAdmin = user.id;
        circle.storeOutcome(
            circle.runReader(addMember(circle.id, user, 'admin', circle.now)),
        );
        const draft = circle.addDraft('2026-12', { adjustments: [TRAVEL] });
        const { id, caregiverId, month } = draft;
        /** Applies `changes` as a form that was opened on `draft`. */
        const applyDraftEdit = (role, changes) =>
            circle.applyMutation(role, savePayslip, {
                id,
                caregiverId,
                month,
                ...changes,
                expectedValues: draft,
            });
        return { circle, id, applyDraftEdit };
    }

    test.each([
        [
            'an edit after an edit',
            changeAmount(TRAVEL, 300),
            changeAmount(TRAVEL, 250),
            6300,
        ],
        ['an edit after a removal', REMOVAL, changeAmount(TRAVEL, 250), 6000],
        ['a removal after an edit', changeAmount(TRAVEL, 300), REMOVAL, 6300],
        [
            'a repeated line after its edit',
            changeAmount(BONUS, 80),
            changeAmount(BONUS, 50),
            6280,
        ],
        ['basePay after basePay', { basePay: 5000 }, { basePay: 5500 }, 5200],
    ])(
        '%s is refused with the first editor',
        (_name, firstChanges, secondChanges, expectedGross) => {
            const { circle, id, applyDraftEdit } = setUpDraft();
            applyDraftEdit('otherAdmin', firstChanges);
            const { error } = applyDraftEdit('admin', secondChanges);
            expect(circle.getRecord('payslip', id).gross).toBe(expectedGross);
            expect(error).toMatchObject({
                status: 409,
                code: 'payslip_line_edited',
                details: { actorId: circle.userIds.otherAdmin },
            });
        },
    );

    test('edits of different lines, and the same edit twice, do not conflict', () => {
        const { circle, id, applyDraftEdit } = setUpDraft();
        applyDraftEdit('otherAdmin', changeAmount(TRAVEL, 300));
        applyDraftEdit('admin', { basePay: 5000 });
        applyDraftEdit('otherAdmin', changeAmount(BONUS, 50));
        expect(applyDraftEdit('admin', changeAmount(TRAVEL, 300))).toEqual({
            writes: [],
        });
        expect(circle.getRecord('payslip', id).gross).toBe(5350);
    });

    test('an edit of a line does not restore its deleted draft', () => {
        const { circle, id, applyDraftEdit } = setUpDraft();
        circle.applyMutation('otherAdmin', deletePayslipDraft, { id });
        const { error } = applyDraftEdit('admin', changeAmount(TRAVEL, 250));
        expect(circle.listRecords('payslip')).toEqual([]);
        expect(error.code).toBe('payslip_draft_deleted');
    });
});
