import { attachReceipt } from '@marva/domain/expenses/mutations';
import { listRecords } from '@marva/domain/sync/reads';
import { writeReceiptFile } from '@marva/server/modules/expenses/receipt-files';
import { executeMutation } from '@marva/server/sync/execute-mutation';
import { runReader } from '@marva/server/sync/record-store';
import { TEST_TIMEZONE } from '@marva/server/testing/test-server';
import { randomUUID } from 'node:crypto';

/** Attaches a receipt to a random expense as the upload route does, outside every device's queue. */
export async function attachRandomReceipt({ context }, circleId, random) {
    const pickRecord = async (type, where = {}) =>
        random.pickItem(
            await runReader(
                context.db,
                { circleId, timezone: TEST_TIMEZONE },
                listRecords(type, { where }),
            ),
        );
    const id = (await pickRecord('expense'))?.id;
    if (!id) return;
    await executeMutation(context, {
        mutation: attachReceipt,
        input: {
            id,
            receiptPath: await writeReceiptFile(
                context,
                id,
                Buffer.from(randomUUID()),
            ),
        },
        circleId,
        userId: (await pickRecord('member', { role: 'admin' })).id,
        idempotencyKey: randomUUID(),
    });
}
