import { createNotFoundError } from '@marva/domain/errors';
import { attachReceipt } from '@marva/domain/expenses/mutations';
import { requireRecord } from '@marva/domain/sync/reads';
import { idSchema } from '@marva/domain/validation/fields';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ServerModule } from '../../context';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit';
import { defineCircleRoute, readIdempotencyKey } from '../../http/route';
import { executeMutation } from '../../sync/execute-mutation';
import { runReader } from '../../sync/record-store';
import {
    deleteUnreferencedReceipts,
    updateReceiptReferences,
    writeReceiptFile,
} from './receipt-files';
import { encodeReceiptImage, readUploadedFile } from './receipt-image';

const UPLOAD_LIMIT: RateLimit = {
    name: 'receipt-upload',
    maxCount: 120,
    windowSeconds: 10 * 60,
};

const uploadReceiptRoute = defineCircleRoute({
    method: attachReceipt.method,
    path: attachReceipt.path,
    permission: attachReceipt.permission,
    schema: idSchema,
    async handle({
        context,
        input: { id },
        access: { circleId, member },
        request,
        response,
    }) {
        const idempotencyKey = readIdempotencyKey(request);
        await consumeRateLimit(context, UPLOAD_LIMIT, member.id);
        const image = await encodeReceiptImage(
            await readUploadedFile(request, response),
        );
        return executeMutation(context, {
            mutation: attachReceipt,
            input: {
                id,
                receiptPath: await writeReceiptFile(context, id, image),
            },
            circleId,
            userId: member.id,
            idempotencyKey,
        });
    },
});

const getReceiptRoute = defineCircleRoute({
    method: 'GET',
    path: attachReceipt.path,
    permission: 'expenses.manage',
    schema: idSchema,
    async handle({ context: { db, config }, input: { id }, access, response }) {
        const { receiptPath } = await runReader(
            db,
            access,
            requireRecord('expense', id),
        );
        if (!receiptPath)
            throw createNotFoundError(`expense "${id}" has no receipt`);
        const image = await readFile(
            path.join(config.receiptDirectory, receiptPath),
        ).catch((error: NodeJS.ErrnoException) => {
            throw error.code === 'ENOENT'
                ? createNotFoundError(
                      `the receipt file of expense "${id}" does not exist`,
                  )
                : error;
        });
        response.type('jpeg').send(image);
    },
});

export const expensesModule: ServerModule = {
    routes: [uploadReceiptRoute, getReceiptRoute],
    sweeps: { deleteUnreferencedReceipts },
    onCircleWrite: updateReceiptReferences,
};
