import type { Expense } from '@marva/domain/expenses/records';
import { addMinutes, type Instant } from '@marva/domain/time/zoned-time';
import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ServerContext } from '../../context';
import type { CircleWriteHook } from '../../sync/write-circle';

declare module '../../db/tables' {
    interface Tables {
        /** A row exists before its file is written and until the file is deleted, so a crash leaves no untracked file. */
        receipt_files: {
            name: string;
            /** Null while no expense refers to the file. */
            circle_id: string | null;
            expense_id: string;
            /** The deadline for attaching a new file; null once it has been attached. */
            expires_at: Instant | null;
        };
    }
}

const ATTACH_TIMEOUT_MINUTES = 60;

/** Writes `image` under a generated name, which it returns. The file is deleted unless an expense refers to it within an hour. */
export async function writeReceiptFile(
    { db, clock, config }: ServerContext,
    expenseId: string,
    image: Buffer,
): Promise<string> {
    const name = `${randomUUID()}.jpg`;
    await db
        .insertInto('receipt_files')
        .values({
            name,
            expense_id: expenseId,
            expires_at: addMinutes(clock.getNow(), ATTACH_TIMEOUT_MINUTES),
        })
        .execute();
    await mkdir(config.receiptDirectory, { recursive: true, mode: 0o700 });
    await writeFile(path.join(config.receiptDirectory, name), image, {
        mode: 0o600,
        flush: true,
    });
    return name;
}

/** Makes `receipt_files` follow the `receiptPath` of each written expense. A deleted expense retains its file for a restore. */
export const updateReceiptReferences: CircleWriteHook = async (
    _context,
    { db, circleId },
    writes,
) => {
    for (const { type, record } of writes) {
        if (type !== 'expense') continue;
        const { id, receiptPath } = record as Expense;
        await db
            .updateTable('receipt_files')
            .set({ circle_id: null })
            .where('circle_id', '=', circleId)
            .where('expense_id', '=', id)
            .execute();
        if (receiptPath)
            await db
                .updateTable('receipt_files')
                .set({ circle_id: circleId, expires_at: null })
                .where('name', '=', receiptPath)
                .execute();
    }
};

/** Deletes the files of replaced and removed receipts, of deleted circles, and of uploads that were never attached. */
export async function deleteUnreferencedReceipts({
    db,
    clock,
    config,
}: ServerContext): Promise<void> {
    const files = await db
        .selectFrom('receipt_files')
        .select('name')
        .where('circle_id', 'is', null)
        .where((builder) =>
            builder('expires_at', 'is', null).or(
                'expires_at',
                '<=',
                clock.getNow(),
            ),
        )
        .execute();
    for (const { name } of files) {
        await rm(path.join(config.receiptDirectory, name), { force: true });
        await db.deleteFrom('receipt_files').where('name', '=', name).execute();
    }
}
