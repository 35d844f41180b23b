import { addVital } from '@marva/domain/vitals/mutations';
import { requireSuccess } from '@marva/server/testing/test-server';
import { randomUUID } from 'node:crypto';

/** Adds `readings` as `member`; the default type is blood pressure. */
export async function logReadings(member, readings) {
    for (const reading of readings)
        requireSuccess(
            await member.submitMutation(addVital, {
                id: randomUUID(),
                type: 'bp',
                ...reading,
            }),
        );
}
