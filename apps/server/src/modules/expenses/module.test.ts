import { addMinutes } from '@marva/domain/time/zoned-time';
import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
    createExpense,
    createImage,
    fetchReceipt,
    uploadReceipt,
} from '../../testing/receipts';
import { connectSocket, setUpTestServer } from '../../testing/server-suite';

const server = setUpTestServer();
const MAX_FILE_BYTES = 15 * 1024 * 1024;

function listFileNames() {
    return readdir(server.context.config.receiptDirectory);
}

async function createCircleWithExpense() {
    const circle = await server.createCircle();
    return { ...circle, expenseId: await createExpense(circle.family) };
}

describe('uploading a receipt', () => {
    test.each(['jpeg', 'png', 'webp'])(
        'stores %s upright, without metadata, under a generated name',
        async (format) => {
            const { admin, family, expenseId } =
                await createCircleWithExpense();
            const photo = await createImage(40, 20)
                .withMetadata({ orientation: 6 })
                .withExifMerge({
                    IFD0: { Artist: 'Private name' },
                    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '32/1 5/1 0/1' },
                })
                .toFormat(format)
                .toBuffer();
            expect(photo.includes('Private name')).toBe(true);

            const { receiptPath } = await uploadReceipt(
                server,
                family,
                expenseId,
                photo,
            );
            expect(receiptPath).toMatch(/^[0-9a-f-]{36}\.jpg$/);
            expect(await listFileNames()).toContain(receiptPath);

            const response = await fetchReceipt(server, admin, expenseId);
            expect(response.headers.get('Content-Type')).toBe('image/jpeg');
            expect(response.headers.get('Cache-Control')).toBe('no-store');
            const metadata = await sharp(
                await response.arrayBuffer(),
            ).metadata();
            expect(metadata).toMatchObject({
                format: 'jpeg',
                width: 20,
                height: 40,
            });
            expect([metadata.exif, metadata.xmp, metadata.icc]).toEqual([
                undefined,
                undefined,
                undefined,
            ]);
        },
    );

    test.each([
        ['an empty file', 'not_an_image', () => Buffer.alloc(0)],
        ['a PDF', 'not_an_image', () => Buffer.from('%PDF-1.7')],
        [
            'an SVG',
            'not_an_image',
            () =>
                Buffer.from(
                    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
                ),
        ],
        [
            'a truncated JPEG',
            'not_an_image',
            async () =>
                (await createImage(900, 900).jpeg().toBuffer()).subarray(
                    0,
                    1500,
                ),
        ],
        [
            'more than 50 megapixels',
            'too_many_pixels',
            () => createImage(10_000, 5001).jpeg().toBuffer(),
        ],
    ])(
        'refuses %s with %s and stores nothing',
        async (_name, code, createContent) => {
            const { family, expenseId } = await createCircleWithExpense();
            const fileNames = await listFileNames();
            const { status, body } = await uploadReceipt(
                server,
                family,
                expenseId,
                await createContent(),
            );
            expect(status).toBe(422);
            expect(body.error.details.issues).toMatchObject([
                { path: 'receipt', code },
            ]);
            expect(await listFileNames()).toEqual(fileNames);
        },
    );

    test('accepts 15 MB and 50 megapixels, and refuses one more byte', async () => {
        const { family, expenseId } = await createCircleWithExpense();
        const photo = await createImage(10_000, 5000).jpeg().toBuffer();
        const uploadPadded = (byteCount) =>
            uploadReceipt(
                server,
                family,
                expenseId,
                Buffer.concat([photo], byteCount),
            );
        expect((await uploadPadded(MAX_FILE_BYTES)).status).toBe(200);
        expect((await uploadPadded(MAX_FILE_BYTES + 1)).body.error.code).toBe(
            'payload_too_large',
        );
    });

    test.each([
        'application/json',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
    ])('refuses a body of type %s without a file', async (contentType) => {
        const { family, expenseId } = await createCircleWithExpense();
        const { body } = await family.sendCircleRequest(
            'POST',
            `/expenses/${expenseId}/receipt`,
            {},
            { 'Content-Type': contentType },
        );
        expect(body.error.details.issues).toMatchObject([
            { path: 'receipt', code: 'required' },
        ]);
    });

    test('a repeated upload does not overwrite a later one, and only the current file remains', async () => {
        const { admin, family, expenseId } = await createCircleWithExpense();
        await server.runSweeps();
        const otherFileNames = await listFileNames();
        const idempotencyKey = randomUUID();
        await uploadReceipt(
            server,
            family,
            expenseId,
            undefined,
            idempotencyKey,
        );
        const { receiptPath } = await uploadReceipt(server, admin, expenseId);
        expect(
            (
                await uploadReceipt(
                    server,
                    family,
                    expenseId,
                    undefined,
                    idempotencyKey,
                )
            ).receiptPath,
        ).toBe(receiptPath);
        expect((await uploadReceipt(server, family, randomUUID())).status).toBe(
            404,
        );
        await family.sendCircleRequest('PATCH', `/expenses/${expenseId}`, {
            amount: 5,
        });

        server.clock.setNow(addMinutes(server.clock.getNow(), 61));
        await server.runSweeps();
        expect(
            (await listFileNames()).filter(
                (name) => !otherFileNames.includes(name),
            ),
        ).toEqual([receiptPath]);

        await family.sendCircleRequest(
            'DELETE',
            `/expenses/${expenseId}/receipt`,
        );
        await server.runSweeps();
        expect(await listFileNames()).toEqual(otherFileNames);
        expect((await fetchReceipt(server, family, expenseId)).status).toBe(
            404,
        );
    });

    test('a receipt that arrives after a deletion is served only once the expense is restored', async () => {
        const { family, expenseId } = await createCircleWithExpense();
        await family.sendCircleRequest('DELETE', `/expenses/${expenseId}`);
        expect((await uploadReceipt(server, family, expenseId)).status).toBe(
            200,
        );
        expect((await fetchReceipt(server, family, expenseId)).status).toBe(
            404,
        );
        await server.runSweeps();
        await family.sendCircleRequest(
            'POST',
            `/expenses/${expenseId}/restore`,
        );
        expect((await fetchReceipt(server, family, expenseId)).status).toBe(
            200,
        );
    });

    test('a file that is missing from the directory gives 404', async () => {
        const { family, expenseId } = await createCircleWithExpense();
        const { receiptPath } = await uploadReceipt(server, family, expenseId);
        await rm(
            path.join(server.context.config.receiptDirectory, receiptPath),
        );
        expect((await fetchReceipt(server, family, expenseId)).status).toBe(
            404,
        );
    });
});

describe('confidentiality', () => {
    test.each(['caregiver', 'professional'])(
        'no expense or receipt reaches a %s by route, feed, socket or notification',
        async (role) => {
            const circle = await server.createCircle();
            const member = circle[role];
            const { events } = await connectSocket(server.url, member.token);
            const { cursor } = await member.pullChanges();
            const listNotifications = () =>
                server.context.db
                    .selectFrom('notifications')
                    .select('id')
                    .where('circle_id', '=', circle.id)
                    .execute();
            const notifications = await listNotifications();
            server.pushMessages.length = 0;

            const id = await createExpense(circle.family, {
                payerId: member.id,
            });
            await uploadReceipt(server, circle.family, id);
            await circle.admin.sendCircleRequest(
                'DELETE',
                `/expenses/${await createExpense(circle.admin)}`,
            );

            const routes = server.context.modules
                .flatMap((module) => module.routes ?? [])
                .filter((route) => route.path.includes('/expenses'));
            expect(routes).toHaveLength(8);
            for (const route of routes) {
                const { status } = await member.sendRequest(
                    route.method,
                    route.path
                        .replace(':circleId', circle.id)
                        .replace(':id', id),
                );
                expect(status, `${route.method} ${route.path}`).toBe(403);
            }
            expect((await member.pullChanges(cursor)).changes).toEqual([]);
            expect(
                (await member.pullChanges()).changes.map(
                    (change) => change.type,
                ),
            ).not.toContain('expense');
            await expect
                .poll(() => events)
                .toEqual(
                    Array(4).fill({
                        name: 'circle.changed',
                        payload: {
                            circleId: circle.id,
                            version: expect.any(Number),
                        },
                    }),
                );
            expect(await listNotifications()).toEqual(notifications);
            expect(server.pushMessages).toEqual([]);
        },
    );

    test("a receipt is not served to another circle's admin or without a token", async () => {
        const { family, expenseId } = await createCircleWithExpense();
        await uploadReceipt(server, family, expenseId);
        const { admin: otherAdmin } = await server.createCircle();
        const getStatus = async (member) =>
            (await fetchReceipt(server, member, expenseId)).status;
        expect(await getStatus(otherAdmin)).toBe(404);
        expect(
            await getStatus({ ...otherAdmin, circleId: family.circleId }),
        ).toBe(403);
        expect(await getStatus({ ...family, token: '' })).toBe(401);
    });
});
