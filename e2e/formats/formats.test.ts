import { fetchReceipt } from '@marva/server/testing/receipts';
import { connectSocket } from '@marva/server/testing/server-suite';
import {
    createRequestSender,
    requireSuccess,
    startTestServer,
} from '@marva/server/testing/test-server';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createMemoryStorage } from '../../apps/mobile/src/sync/testing/memory-storage';
import {
    rejectAsOffline,
    startTestDevice,
} from '../../apps/mobile/src/sync/testing/test-device';
import { createDatabase } from '../resilience/fixtures';
import {
    fetchRecords,
    fetchResponses,
    freezeClock,
    openOutbox,
    SNAPSHOTS_DIRECTORY,
} from './snapshot';

/** A later release may add fields to a record, but no record. */
function expectRecords(records, expectedRecords) {
    expect(Object.keys(records).sort()).toEqual(
        Object.keys(expectedRecords).sort(),
    );
    expect(records).toMatchObject(expectedRecords);
}

function getCachedRecords({ engine }, circleId) {
    const { tables } = engine.store.getState().caches[circleId];
    return Object.fromEntries(
        Object.entries(tables).flatMap(([type, table]) =>
            [...table]
                .filter(([, { isDeleted }]) => !isDeleted)
                .map(([id, { record }]) => [`${type}/${id}`, record]),
        ),
    );
}

function getCacheFormat({ items }) {
    const [, manifest] = [...items].find(([key]) => key.endsWith('/manifest'));
    return JSON.parse(manifest).formatVersion;
}

describe.each(readdirSync(SNAPSHOTS_DIRECTORY))(
    'the snapshot of release %s',
    (version) => {
        const getPath = (...names) =>
            path.join(SNAPSHOTS_DIRECTORY, version, ...names);
        const readText = (name) => readFileSync(getPath(name), 'utf8');
        const expected = JSON.parse(readText('expected.json'));
        const { circleId, user } = expected;
        const loadStorage = () =>
            createMemoryStorage(
                new Map(Object.entries(JSON.parse(readText('device.json')))),
            );

        /** Restores the dump and starts the server on it, which runs the later migrations. */
        async function restoreServer() {
            const database = await createDatabase();
            await database.queryRows(readText('database.sql'));
            const server = await startTestServer({ databaseUrl: database.url });
            onTestFinished(server.close);
            freezeClock(server, expected.now);
            cpSync(
                getPath('receipts'),
                server.context.config.receiptDirectory,
                { recursive: true },
            );
            const admin = server.bindToCircle(
                {
                    ...user,
                    sendRequest: createRequestSender(server.url, user.token),
                },
                circleId,
            );
            return { database, server, admin };
        }

        test('migrates to the schema of a new database', async () => {
            const { database } = await restoreServer();
            const newServer = await startTestServer();
            onTestFinished(newServer.close);
            // Constraints are compared by name: PostgreSQL prints a restored condition differently.
            const schemaQuery = `
            SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS item FROM information_schema.columns WHERE table_schema = 'public'
            UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
            UNION SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace AND contype IN ('c', 'f')
            ORDER BY 1`;
            expect(await database.queryRows(schemaQuery)).toEqual(
                (await newServer.context.pool.query(schemaQuery)).rows,
            );
        });

        test('retains every record, chat, link and receipt', async () => {
            const { server, admin } = await restoreServer();
            await server.runSweeps();
            expectRecords(await fetchRecords(admin), expected.records);
            expect(
                await fetchResponses(admin, Object.keys(expected.responses)),
            ).toMatchObject(expected.responses);
            expect(
                (await server.sendRequest('GET', expected.feedPath)).body,
            ).toContain('BEGIN:VEVENT');
            const receipt = await fetchReceipt(
                server,
                admin,
                expected.expenseId,
            );
            expect(Buffer.from(await receipt.arrayBuffer())).toEqual(
                readFileSync(getPath('receipts', expected.receiptPath)),
            );
        });

        test('opens its cache offline, or discards it if the format has changed', async () => {
            const { server, admin } = await restoreServer();
            const device = await startTestDevice(server, admin, {
                storage: loadStorage(),
                intercept: rejectAsOffline,
            });
            const offlineRecords = getCachedRecords(device, circleId);
            await device.goOnline();
            const isSameFormat =
                getCacheFormat(device.storage) ===
                getCacheFormat(loadStorage());
            expectRecords(offlineRecords, isSameFormat ? expected.records : {});
            // A migration that changes a record without raising the cache format fails here.
            expect(getCachedRecords(device, circleId)).toEqual(
                await fetchRecords(admin),
            );
        });

        test('applies each queued write once and in order, and retains the refused one', async () => {
            const { database, server, admin } = await restoreServer();
            // The second copy repeats every request, as after lost responses.
            for (const storage of [loadStorage(), loadStorage()]) {
                const device = await startTestDevice(server, admin, {
                    storage,
                });
                expect(device.getQueue()).toMatchObject([
                    expected.refusedEntry,
                ]);
            }
            const commits = await database.queryRows(
                `SELECT idempotency_key AS id FROM commits WHERE idempotency_key = ANY($1) AND record_keys <> '[]' ORDER BY version`,
                [expected.pendingIds],
            );
            expect(commits.map(({ id }) => id)).toEqual(expected.pendingIds);
            expectRecords(await fetchRecords(admin), expected.finalRecords);
        });

        test('delivers the unsent message and purchase once', async () => {
            const { server, admin } = await restoreServer();
            const { socket } = await connectSocket(server.url, admin.token);
            const deliverRequest = ({ message, purchase }) =>
                message
                    ? socket.emitWithAck('message.send', message)
                    : admin
                          .sendRequest('POST', '/v1/purchases', purchase)
                          .then(requireSuccess);
            for (const storage of [loadStorage(), loadStorage()])
                expect(
                    await openOutbox(
                        server,
                        admin,
                        storage,
                        deliverRequest,
                    ).flushEntries(),
                ).toEqual([]);

            const creditPath = '/v1/chat-credit';
            const messagesPath = `/v1/chat-sessions/${expected.sessionId}/messages`;
            expect(
                await fetchResponses(admin, [creditPath, messagesPath]),
            ).toMatchObject({
                [creditPath]: {
                    sessionsLeft:
                        expected.responses[creditPath].sessionsLeft + 1,
                },
                [messagesPath]: {
                    items: [
                        expected.pendingMessage,
                        ...expected.responses[messagesPath].items,
                    ],
                },
            });
        });
    },
);
