import { addMedication } from '@marva/domain/medications/mutations';
import { randomUUID } from 'node:crypto';
import { requireSuccess } from './test-server';

/** Adds a medication as of 06:00 on 7 January 2027 and returns the slot of its first dose on that date. */
export async function createMedication(member, overrides = {}) {
    const input = {
        id: randomUUID(),
        name: 'Ramipril',
        doseText: '5 mg',
        times: ['08:00'],
        changedAt: '2027-01-07T06:00+02:00',
        ...overrides,
    };
    requireSuccess(await member.submitMutation(addMedication, input));
    return { medicationId: input.id, date: '2027-01-07', time: input.times[0] };
}
