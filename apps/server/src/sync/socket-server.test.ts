import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startDevServer } from '../../../../dev/server/dev-server';
import { MAX_BODY_BYTES } from '../http/express-app';
import { storeReadings } from '../testing/readings';
import { connectSocket, setUpTestServer } from '../testing/server-suite';
import { TEST_TIMEZONE } from '../testing/test-server';

const server = setUpTestServer();

function terminateListeners() {
    return server.context.pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );
}

test.each([undefined, '', 'not.a.token', 7, { sid: 1 }])(
    'a handshake with the token %j is refused',
    async (token) => {
        await expect(connectSocket(server.url, token)).rejects.toThrow(
            'unauthenticated',
        );
    },
);

test('a connected socket joins a new circle, and hears only the id and version of its own circles', async () => {
    const otherCircle = await server.createCircle();
    const user = await server.signIn();
    const { events } = await connectSocket(server.url, user.token);
    const circleId = randomUUID();
    await user.sendRequest('POST', '/v1/circles', {
        id: circleId,
        patientName: 'Rivka',
        timezone: TEST_TIMEZONE,
    });
    await storeReadings(server, otherCircle.id, [{}]);
    await storeReadings(server, circleId, [{}, {}]);

    await expect
        .poll(() => events)
        .toEqual([
            { name: 'status.changed', payload: { circleId, version: 1 } },
            { name: 'circle.changed', payload: { circleId, version: 1 } },
            { name: 'vital.added', payload: { circleId, version: 2 } },
        ]);
});

test('an oversized message closes the socket', async () => {
    const { socket } = await connectSocket(
        server.url,
        (await server.signIn()).token,
    );
    socket.emit('message.send', 'x'.repeat(MAX_BODY_BYTES));
    await expect.poll(() => socket.connected).toBe(false);
});

test('a lost LISTEN connection is returned to the pool, and its replacement makes the clients reconnect', async () => {
    const { pool } = server.context;
    const { socket } = await connectSocket(
        server.url,
        (await server.signIn()).token,
    );
    await terminateListeners();
    await expect.poll(() => socket.connected).toBe(false);
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(1);
});

function startInstance() {
    return startDevServer({
        ...server.context.config,
        port: 0,
        databasePoolSize: 2,
    });
}

test('a server closes while its first LISTEN is in progress', async () => {
    const instance = await startInstance();
    await instance.close();
    expect(instance.context.pool.totalCount).toBe(0);
});

test('a server closes while its LISTEN connection is being replaced', async () => {
    const instance = await startInstance();
    const { pool } = instance.context;
    // Holding both connections makes the adapter wait for one.
    const pendingClients = Promise.all([pool.connect(), pool.connect()]);
    await expect
        .poll(async () => {
            await terminateListeners();
            return pool.waitingCount;
        })
        .toBe(0);
    const clients = await pendingClients;
    await expect.poll(() => pool.waitingCount).toBe(1);

    for (const client of clients) client.release(true);
    await instance.close();
    expect(pool.totalCount).toBe(0);
});
