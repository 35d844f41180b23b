import { CHAT_PRODUCT_ID } from '@marva/domain/chat/credit';
import { findMutation, MUTATIONS } from '@marva/domain/mutation-registry';
import { RECORD_TYPES } from '@marva/domain/sync/records';
import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes, toLocalDate } from '@marva/domain/time/zoned-time';
import { StartupError } from '@marva/server/config';
import { sendMessage } from '@marva/server/modules/chat/messages';
import { runEntryPoint } from '@marva/server/process';
import {
    addMessage,
    createClaimedChat,
} from '@marva/server/testing/chat-fixtures';
import {
    createFinalPayslip,
    postRecord,
} from '@marva/server/testing/payroll-api';
import { createExpense, uploadReceipt } from '@marva/server/testing/receipts';
import {
    requireSuccess,
    startTestServer,
    TEST_NOW,
    TEST_TIMEZONE,
} from '@marva/server/testing/test-server';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
    ConnectionError,
    createHttpClient,
} from '../../apps/mobile/src/api/http-client';
import { SyncEngine } from '../../apps/mobile/src/sync/sync-engine';
import { createMemoryStorage } from '../../apps/mobile/src/sync/testing/memory-storage';
import {
    fetchRecords,
    fetchResponses,
    freezeClock,
    openOutbox,
    SNAPSHOTS_DIRECTORY,
} from './snapshot';
import { submitEveryWrite } from './writes';

/** Starts a device of `member` that is offline except during `synchronizeDevice`. */
async function startOfflineDevice(server, member) {
    let isOnline = false;
    const storage = createMemoryStorage();
    const sendRequest = createHttpClient(server.url, () => member.token);
    const engine = new SyncEngine({
        userId: member.id,
        storage,
        getNow: () => server.clock.getNow(),
        sendRequest: (request) =>
            isOnline
                ? sendRequest(request)
                : Promise.reject(new ConnectionError('offline')),
    });
    await engine.setCircles([member.circleId]);
    const getQueue = () => engine.store.getState().queue;
    const submitWrite = async (name, input) => {
        await engine.submitMutation(member.circleId, findMutation(name), input);
        return getQueue().at(-1).id;
    };
    return {
        engine,
        storage,
        getQueue,
        submitWrite,
        queueEveryWrite(now) {
            return submitEveryWrite({
                now,
                date: toLocalDate(now, TEST_TIMEZONE),
                submitWrite,
            });
        },
        async synchronizeDevice() {
            isOnline = true;
            await engine.resumeSync();
            isOnline = false;
        },
    };
}

/** Creates what no queued mutation can. */
async function writeOnlineData(server, circle) {
    const { admin, professional } = circle;
    const [caregiver] = await admin.listItems('/caregivers');
    const payslip = await createFinalPayslip(circle, caregiver.id, '2027-01', [
        { label: 'Advance', amount: 50, kind: 'advance' },
    ]);
    await postRecord(admin, `/payslips/${payslip.id}/expense`);
    const expenseId = await createExpense(admin);
    const { receiptPath } = await uploadReceipt(server, admin, expenseId);
    const { expert, sessionId } = await createClaimedChat(server, admin);
    await sendMessage(server.context, admin.id, {
        id: randomUUID(),
        sessionId,
        text: 'שאלה',
        summary: { profile: { birthYear: 1941 } },
    });
    await addMessage(server, expert, sessionId, 'Ответ');
    requireSuccess(
        await admin.sendCircleRequest('DELETE', `/members/${professional.id}`),
    );
    const { url } = requireSuccess(
        await admin.sendCircleRequest('POST', '/calendar-feed'),
    );
    return {
        expenseId,
        receiptPath,
        sessionId,
        feedPath: new URL(url).pathname,
    };
}

/** Returns plain SQL, without comments, psql commands and the settings that differ between PostgreSQL versions. */
function dumpDatabase(databaseUrl) {
    return execFileSync(
        'pg_dump',
        [
            '--rows-per-insert=1000',
            '--no-owner',
            '--no-privileges',
            databaseUrl,
        ],
        { encoding: 'utf8' },
    ).replace(/^(--.*|\\.*|SET .*|)\n/gm, '');
}

async function captureSnapshot(server, circle, device, outputDirectory) {
    const { admin, family } = circle;
    freezeClock(server, TEST_NOW);
    await device.synchronizeDevice();
    await device.queueEveryWrite(TEST_NOW);
    await device.synchronizeDevice();
    const references = await writeOnlineData(server, circle);
    const { expenseId, receiptPath, sessionId } = references;

    // The refused write: an edit of an expense that another member has deleted.
    const deletedId = await createExpense(family);
    await device.synchronizeDevice();
    requireSuccess(
        await family.sendCircleRequest('DELETE', `/expenses/${deletedId}`),
    );
    await device.submitWrite('expense.edit', { id: deletedId, amount: 110 });

    const now = addMinutes(TEST_NOW, MINUTES_PER_DAY);
    freezeClock(server, now);
    await server.runSweeps();
    await device.synchronizeDevice();
    await device.queueEveryWrite(now);
    await device.submitWrite('expense.removeReceipt', {
        id: expenseId,
        receiptPath,
    });
    const outbox = openOutbox(server, admin, device.storage);
    const message = { id: randomUUID(), sessionId, text: 'شكرًا' };
    await outbox.addEntry(message.id, { message });
    await outbox.addEntry(randomUUID(), {
        purchase: { productId: CHAT_PRODUCT_ID, purchaseId: randomUUID() },
    });

    const records = await fetchRecords(admin);
    const queue = device.getQueue();
    assert.deepEqual(
        [
            ...MUTATIONS.filter(({ isOnlineOnly }) => !isOnlineOnly)
                .map(({ name }) => name)
                .filter((name) => !queue.some((entry) => entry.name === name)),
            ...RECORD_TYPES.filter(
                (type) =>
                    !Object.keys(records).some((key) =>
                        key.startsWith(`${type}/`),
                    ),
            ),
        ],
        [],
        'each queued mutation and record type needs a write in the snapshot',
    );
    const responses = await fetchResponses(admin, [
        '/v1/me',
        '/v1/notifications',
        '/v1/chat-credit',
        '/v1/chat-sessions',
        `/v1/chat-sessions/${sessionId}/messages`,
        `/v1/circles/${circle.id}/invites`,
    ]);
    const databaseDump = dumpDatabase(server.database.url);
    const deviceItems = Object.fromEntries(device.storage.items);

    await device.synchronizeDevice();
    assert.deepEqual(device.getQueue(), queue.slice(0, 1));
    const expected = {
        now,
        user: { id: admin.id, token: admin.token },
        circleId: circle.id,
        ...references,
        responses,
        records,
        refusedEntry: queue[0],
        pendingIds: queue.slice(1).map(({ id }) => id),
        pendingMessage: message,
        finalRecords: await fetchRecords(admin),
    };
    cpSync(
        server.context.config.receiptDirectory,
        path.join(outputDirectory, 'receipts'),
        { recursive: true },
    );
    for (const [name, content] of Object.entries({
        'database.sql': databaseDump,
        'device.json': JSON.stringify(deviceItems, null, 1),
        'expected.json': JSON.stringify(expected),
    }))
        writeFileSync(path.join(outputDirectory, name), content);
}

runEntryPoint(async () => {
    const version = process.argv[2] ?? '';
    const outputDirectory = path.join(SNAPSHOTS_DIRECTORY, version);
    if (!/^\d+\.\d+\.\d+$/.test(version) || existsSync(outputDirectory))
        throw new StartupError(
            `the argument must be a version without a snapshot, such as 1.1.0, received "${version}"`,
        );
    const server = await startTestServer();
    try {
        const circle = await server.createCircle();
        const device = await startOfflineDevice(server, circle.admin);
        await captureSnapshot(server, circle, device, outputDirectory).finally(
            () => device.engine.stopSync(),
        );
        console.log(`Wrote ${outputDirectory}`);
    } finally {
        await server.close();
    }
});
