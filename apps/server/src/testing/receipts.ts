import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { requireSuccess } from './test-server';

export function createImage(width = 40, height = 20) {
    return sharp({
        create: { width, height, channels: 3, background: 'teal' },
    });
}

/** Adds an expense and returns its id. */
export async function createExpense(member, overrides = {}) {
    const id = randomUUID();
    requireSuccess(
        await member.sendCircleRequest('POST', '/expenses', {
            id,
            amount: 100,
            category: 'medical',
            date: '2027-01-07',
            ...overrides,
        }),
    );
    return id;
}

export function fetchReceipt(
    server,
    member,
    expenseId,
    { headers = {}, ...init } = {},
) {
    return fetch(
        `${server.url}/v1/circles/${member.circleId}/expenses/${expenseId}/receipt`,
        {
            ...init,
            headers: { Authorization: `Bearer ${member.token}`, ...headers },
        },
    );
}

/** Resolves to `{status, body, receiptPath}`. `content` defaults to a small JPEG. */
export async function uploadReceipt(
    server,
    member,
    expenseId,
    content?,
    idempotencyKey = randomUUID(),
) {
    const form = new FormData();
    form.append(
        'receipt',
        new Blob([content ?? (await createImage().jpeg().toBuffer())], {
            type: 'image/jpeg',
        }),
        '../photo.jpg',
    );
    const response = await fetchReceipt(server, member, expenseId, {
        method: 'POST',
        body: form,
        headers: { 'Idempotency-Key': idempotencyKey },
    });
    const body = await response.json();
    return {
        status: response.status,
        body,
        receiptPath: body.changes?.[0].record?.receiptPath,
    };
}
