import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MAX_BODY_BYTES } from '../http/express-app';
import { storeReadings } from '../testing/readings';
import { connectSocket, setUpTestServer } from '../testing/server-suite';
import { TEST_TIMEZONE } from '../testing/test-server';

const server = setUpTestServer();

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
    await pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );
    await expect.poll(() => socket.connected).toBe(false);
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(1);
});
