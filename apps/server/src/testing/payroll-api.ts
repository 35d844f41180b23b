import { buildCaregiverInput } from '@marva/domain/testing/payroll-fixtures';
import { randomUUID } from 'node:crypto';
import { requireSuccess } from './test-server';

/** Posts `body` to `path` and returns the first changed record. */
export async function postRecord(member, path, body?) {
    return requireSuccess(await member.sendCircleRequest('POST', path, body))
        .changes[0].record;
}

/** Adds a caregiver who is linked to `circle.caregiver`, and returns the id. */
export async function createCaregiver(circle, terms = {}) {
    const input = buildCaregiverInput({
        userId: circle.caregiver.id,
        ...terms,
    });
    await postRecord(circle.admin, '/caregivers', input);
    return input.id;
}

export async function createApprovedShifts({ admin }, shifts) {
    for (const shift of shifts) await postRecord(admin, '/shifts', shift);
    await postRecord(admin, '/shifts/approve', { shifts });
}

export async function createFinalPayslip(
    { admin },
    caregiverId,
    month,
    adjustments?,
) {
    const { id } = await postRecord(admin, '/payslips', {
        id: randomUUID(),
        caregiverId,
        month,
        adjustments,
    });
    return postRecord(admin, `/payslips/${id}/finalize`);
}
