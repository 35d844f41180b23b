import { connectSocket } from '@marva/server/testing/server-suite';
import {
    createRequestSender,
    requireSuccess,
} from '@marva/server/testing/test-server';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startDatabaseProxy } from './database-proxy';
import {
    createDatabase,
    expectNoLostWrite,
    RECOVERY_POLL_OPTIONS,
    startDevice,
    startInstance,
    startWriteLoad,
    writeReading,
} from './fixtures';

/** The circle's members call the first instance. Only the second reaches the database through `proxy`. */
async function startTwoInstances() {
    const database = await createDatabase();
    const proxy = await startDatabaseProxy(database.url);
    // Both migrate the empty database at once.
    const instances = await Promise.all([
        startInstance(database.url),
        startInstance(proxy.url),
    ]);
    return {
        database,
        proxy,
        instances,
        circle: await instances[0].createCircle(),
    };
}

test('devices on different instances converge, and a removed member is cut off on both', async () => {
    const { database, instances, circle } = await startTwoInstances();
    const devices = [
        await startDevice(instances[0].url, circle.admin),
        await startDevice(instances[1].url, circle.caregiver),
    ];
    const load = startWriteLoad(devices);
    await load.waitForWrites(60);
    await expectNoLostWrite(database, devices, load);

    const removedDevice = await startDevice(instances[1].url, circle.family);
    const removedSockets = await Promise.all(
        instances.map(({ url }) => connectSocket(url, circle.family.token)),
    );
    requireSuccess(
        await circle.admin.sendCircleRequest(
            'DELETE',
            `/members/${circle.family.id}`,
        ),
    );
    // Relays between instances can overtake each other.
    for (const { events } of removedSockets)
        await expect.poll(() => events).toHaveLength(1);
    const readingId = await writeReading(circle.admin);

    for (const device of devices)
        await expect.poll(device.listReadingIds).toContain(readingId);
    await expect
        .poll(() => removedDevice.engine.store.getState().caches)
        .toEqual({});
    for (const { events } of removedSockets)
        expect(events.map(({ name }) => name)).toEqual(['circle.changed']);
    for (const { url } of instances) {
        expect(
            await createRequestSender(url, circle.family.token)(
                'GET',
                `/v1/circles/${circle.id}/changes`,
            ),
        ).toMatchObject({ status: 403 });
    }
});

test('a rate limit counts the attempts on both instances', async () => {
    const { instances, circle } = await startTwoInstances();
    const statuses = [];
    for (let index = 0; index < 12; index++) {
        const sendRequest = createRequestSender(
            instances[index % 2].url,
            circle.admin.token,
        );
        statuses.push(
            (
                await sendRequest('POST', '/v1/circles/join', {
                    code: 'ABCDEFGH',
                })
            ).status,
        );
    }
    expect(statuses).toEqual([...Array(10).fill(404), 429, 429]);
});

test('concurrent sweeps on both instances mark a dose missed once and send one push', async () => {
    const { database, instances, circle } = await startTwoInstances();
    const sockets = await Promise.all(
        instances.map(({ url }) => connectSocket(url, circle.family.token)),
    );
    const callInstances = (...request) =>
        Promise.all(
            instances.map(async (instance) =>
                requireSuccess(await instance.sendRequest(...request)),
            ),
        );
    requireSuccess(
        await circle.family.sendCircleRequest('POST', '/medications', {
            id: randomUUID(),
            name: 'Ramipril',
            doseText: '5 mg',
            times: ['13:00'],
            notifyOnMiss: true,
        }),
    );

    await callInstances('POST', '/dev/clock', {
        now: '2027-01-07T14:05:00+02:00',
    });
    await Promise.all([
        callInstances('POST', '/dev/jobs/run'),
        callInstances('POST', '/dev/jobs/run'),
    ]);

    expect(await circle.admin.listItems('/dose-events')).toMatchObject([
        { state: 'missed' },
    ]);
    expect(
        await database.queryRows(
            `SELECT FROM commits WHERE record_keys @> '[{"type": "doseEvent"}]'`,
        ),
    ).toHaveLength(1);
    for (const { events } of sockets)
        await expect
            .poll(() =>
                events.filter(({ name }) => name === 'notification.new'),
            )
            .toHaveLength(1);
    const pushMessages = (
        await callInstances('GET', '/dev/push-messages')
    ).flat();
    expect(
        pushMessages.filter(({ userIds }) =>
            userIds.includes(circle.family.id),
        ),
    ).toHaveLength(1);
});

test('an instance that missed events while cut off delivers the changes and closes revoked sessions', async () => {
    const { proxy, instances, circle } = await startTwoInstances();
    const device = await startDevice(instances[1].url, circle.caregiver);
    const { socket } = await connectSocket(
        instances[1].url,
        circle.family.token,
    );

    proxy.setReachable(false);
    const missedId = await writeReading(circle.admin);
    requireSuccess(
        await circle.family.sendRequest('DELETE', '/v1/auth/sessions/current'),
    );
    proxy.setReachable(true);

    await expect
        .poll(device.listReadingIds, RECOVERY_POLL_OPTIONS)
        .toEqual([missedId]);
    await expect.poll(() => socket.connected).toBe(false);
    await expect.poll(() => device.socket.connected).toBe(true);
    await device.engine.resumeSync();
    const laterId = await writeReading(circle.admin);
    await expect.poll(device.listReadingIds).toContain(laterId);
});
