import { putRecord } from '@marva/domain/sync/mutation';
import { randomUUID } from 'node:crypto';
import { storeOutcome, withCircleLock } from '../sync/write-circle';
import { TEST_NOW } from './test-server';

export function buildReading(fields = {}) {
    return { id: randomUUID(), type: 'pulse', value1: 72, ...fields };
}

/** Stores one reading for each item of `fieldsList` in a single commit. Returns their ids. */
export async function storeReadings({ context }, circleId, fieldsList) {
    const writes = fieldsList.map((fields) =>
        putRecord(
            'vital',
            buildReading({
                value2: null,
                mealContext: null,
                takenAt: TEST_NOW,
                ...fields,
            }),
        ),
    );
    await withCircleLock(context, circleId, (transaction) =>
        storeOutcome(context, transaction, { writes }),
    );
    return writes.map(({ record }) => record.id);
}
