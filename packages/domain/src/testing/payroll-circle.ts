import { randomUUID } from 'node:crypto';
import { addCaregiver } from '../payroll/caregiver-mutations';
import { finalizePayslip, savePayslip } from '../payroll/payslip-mutations';
import { approveShift } from '../payroll/review-mutations';
import { logShift } from '../payroll/shift-mutations';
import { buildCaregiverInput, buildShiftInput } from './payroll-fixtures';
import { createTestCircle } from './test-circle';

/** A test circle with one caregiver, linked to the member whose role is `caregiver`. */
export function createPayrollCircle(terms = {}) {
    const circle = createTestCircle();
    const caregiver = buildCaregiverInput({
        userId: circle.userIds.caregiver,
        ...terms,
    });
    /** Applies `mutation` as the admin and returns the first written record; throws a refusal. */
    const requireMutation = (mutation, input) => {
        const { error, writes } = circle.applyMutation(
            'admin',
            mutation,
            input,
        );
        if (error) throw error;
        return writes[0]?.record;
    };
    const addShift = (...parameters) =>
        requireMutation(logShift, buildShiftInput(caregiver.id, ...parameters));
    const addDraft = (month, input = {}) =>
        requireMutation(savePayslip, {
            id: randomUUID(),
            caregiverId: caregiver.id,
            month,
            ...input,
        });
    requireMutation(addCaregiver, caregiver);
    return Object.assign(circle, {
        caregiverId: caregiver.id,
        requireMutation,
        addShift,
        addDraft,
        addApprovedShift: (...parameters) =>
            requireMutation(approveShift, addShift(...parameters)),
        addFinal: (...parameters) =>
            requireMutation(finalizePayslip, addDraft(...parameters)),
    });
}
