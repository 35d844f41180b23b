import { DomainError } from '@marva/domain/errors';
import {
    addVital,
    correctVital,
    vitalDeletion,
} from '@marva/domain/vitals/mutations';
import { setUpTestServer } from '@marva/server/testing/server-suite';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { openLiveConnection } from './socket-client';
import { DeviceStorageError } from './storage';
import { createMemoryStorage } from './testing/memory-storage';
import { rejectAsOffline, startTestDevice } from './testing/test-device';

const server = setUpTestServer();
let circle;
let device;

beforeEach(async () => {
    circle = await server.createCircle();
    device = await startTestDevice(server, circle.admin);
});

/** In the order in which the server applied them. */
async function listServerPulses() {
    return (await circle.family.pullChanges()).changes
        .filter(({ type, record }) => type === 'vital' && record)
        .map(({ record }) => record.value1);
}

async function queueOffline(...values) {
    device.intercept = rejectAsOffline;
    for (const value of values) await device.logPulse(value);
}

async function restartDevice(options = {}) {
    await device.engine.stopSync();
    device = await startTestDevice(server, circle.admin, {
        storage: device.storage,
        ...options,
    });
}

describe('sending', () => {
    test('an offline write is pending, survives a restart and is confirmed on reconnect', async () => {
        await queueOffline(71);
        await restartDevice({ intercept: rejectAsOffline });
        expect(device.listRecords('vital')).toMatchObject([
            { value1: 71, isPending: true },
        ]);
        await device.goOnline();
        expect(
            device.listRecords('vital').map((reading) => reading.isPending),
        ).toEqual([undefined]);
        expect(await listServerPulses()).toEqual([71]);
    });

    test('a pull that delivers a write before its response leaves one record', async () => {
        device.intercept = (request, forwardRequest) =>
            request.method
                ? forwardRequest().then(rejectAsOffline)
                : forwardRequest();
        await device.logPulse(71);
        await device.engine.resumeSync();
        expect(device.getQueue()).toHaveLength(1);
        expect(device.listPulses()).toEqual([71]);
    });

    test('a lost response, then a 401, then a new sign-in applies each write once', async () => {
        await queueOffline(71, 72);
        device.intercept = (_request, forwardRequest) =>
            forwardRequest().then(rejectAsOffline);
        await device.engine.flushQueue();
        device.token = 'expired';
        await device.goOnline();
        expect(device.engine.store.getState().connection).toBe(
            'unauthenticated',
        );
        expect(await listServerPulses()).toEqual([71]);

        device.token = (
            await server.signIn('Dana', { subject: circle.admin.subject })
        ).token;
        await device.engine.resumeSync();
        expect(await listServerPulses()).toEqual([71, 72]);
        expect([device.getQueue(), device.refusals]).toEqual([[], []]);
    });

    test('a refused write is listed with its input and reason, the queue goes on, and Retry applies it', async () => {
        const id = randomUUID();
        await device.logPulse(70, id);
        await device.engine.flushQueue();
        await queueOffline();
        await device.submitMutation(correctVital, { id, value1: 75 });
        await device.logPulse(80);
        await circle.admin.submitMutation(vitalDeletion.remove, { id });
        await device.goOnline();
        await restartDevice();
        expect(device.getQueue()).toMatchObject([
            { input: { value1: 75 }, error: { code: 'not_found' } },
        ]);
        expect(device.listPulses()).toEqual([80]);

        await circle.admin.submitMutation(vitalDeletion.restore, { id });
        await device.engine.retryMutation(device.getQueue()[0]);
        await device.engine.resumeSync();
        expect([device.listPulses(), device.getQueue()]).toEqual([
            [75, 80],
            [],
        ]);
    });

    test.each([
        [429, 'rate_limited', false],
        [503, 'unavailable', false],
        [500, 'internal', true],
    ])(
        'repeated status %i (%s) refuses the write: %s',
        async (status, code, isRefused) => {
            let attemptCount = 0;
            await queueOffline(71);
            device.intercept = (request, forwardRequest) => {
                if (!request.method) return forwardRequest();
                attemptCount++;
                throw new DomainError(status, code, 'injected failure');
            };
            for (let index = 0; index < 8; index++)
                await device.engine.flushQueue();
            expect(device.getQueue()[0].error?.code).toBe(
                isRefused ? code : undefined,
            );
            expect(attemptCount === 5).toBe(isRefused);
        },
    );

    test('a 200 response from something other than the server confirms nothing', async () => {
        device.intercept = () => ({ portal: 'Sign in to the Wi-Fi' });
        await device.logPulse(71);
        await device.engine.resumeSync();
        expect(device.listRecords('vital')).toMatchObject([
            { isPending: true },
        ]);
    });

    test('the queue of one user is never sent for the next user of the device', async () => {
        await queueOffline(71);
        await device.engine.stopSync();
        const nextDevice = await startTestDevice(server, circle.caregiver, {
            storage: device.storage,
        });
        expect([nextDevice.getQueue(), await listServerPulses()]).toEqual([
            [],
            [],
        ]);
        await restartDevice();
        expect(await listServerPulses()).toEqual([71]);
    });
});

describe('storage', () => {
    test('queued writes arrive once and in order after the cache format changes and the clock goes back', async () => {
        await queueOffline(73);
        server.clock.setNow('2027-01-07T09:00:00.000Z');
        await queueOffline(71, 72);
        await device.engine.stopSync();
        for (const [key, value] of device.storage.items) {
            if (key.endsWith('/manifest'))
                device.storage.items.set(
                    key,
                    JSON.stringify({ ...JSON.parse(value), formatVersion: 0 }),
                );
        }
        await restartDevice();
        expect(await listServerPulses()).toEqual([73, 71, 72]);
        expect(device.listPulses()).toEqual([71, 72, 73]);
    });

    test('a write made while the stored queue is unreadable overwrites nothing and waits its turn', async () => {
        await queueOffline(71);
        device.storage.beforeOperation = (name, key) => {
            if (name === 'getItem' && key.includes('/queue/'))
                throw new Error('read failed');
        };
        server.clock.setNow('2027-01-07T10:05:00.000Z');
        await restartDevice();
        await device.logPulse(72);
        device.storage.beforeOperation = () => undefined;
        await device.engine.resumeSync();
        expect(await listServerPulses()).toEqual([71, 72]);
    });

    test('writes queued offline in two tabs both arrive, even if one tab is closed', async () => {
        await queueOffline();
        const otherTab = await startTestDevice(server, circle.admin, {
            storage: createMemoryStorage(device.storage.items),
            intercept: rejectAsOffline,
        });
        await Promise.all([device.logPulse(71), otherTab.logPulse(72)]);
        await otherTab.engine.stopSync();
        await device.goOnline();
        expect((await listServerPulses()).sort()).toEqual([71, 72]);
    });

    test('full storage evicts the cache to store a write', async () => {
        const hasCache = () =>
            [...device.storage.items.keys()].some((key) =>
                key.includes('/cache/'),
            );
        device.storage.beforeOperation = (name) => {
            if (name === 'setItem' && hasCache())
                throw new Error('quota exceeded');
        };
        await queueOffline(71);
        expect(hasCache()).toBe(false);
        await restartDevice();
        expect([await listServerPulses(), device.listPulses()]).toEqual([
            [71],
            [71],
        ]);
    });

    test('full storage evicts the copies outside the engine too', async () => {
        device.storage.items.set('copy', '{}');
        device.storage.beforeOperation = (name) => {
            if (name === 'setItem' && device.storage.items.has('copy'))
                throw new Error('quota exceeded');
        };
        await queueOffline(71);
        expect(device.listPulses()).toEqual([71]);
    });

    test('a write that cannot be stored fails visibly and is not shown', async () => {
        device.storage.beforeOperation = (name) => {
            if (name === 'setItem') throw new Error('quota exceeded');
        };
        await expect(device.logPulse(71)).rejects.toBeInstanceOf(
            DeviceStorageError,
        );
        expect(device.listPulses()).toEqual([]);
    });

    test('a stored cursor is not trusted when one of its chunks is missing', async () => {
        await device.logPulse(71);
        await device.engine.resumeSync();
        device.storage.items.delete(
            [...device.storage.items.keys()].find((key) =>
                key.includes('/vital/'),
            ),
        );
        await restartDevice();
        expect(device.listPulses()).toEqual([71]);
    });

    test('an unreadable queue entry does not block the others', async () => {
        await queueOffline(71);
        device.storage.items.set(
            `marva/queue/${circle.admin.id}/${randomUUID()}`,
            '{"formatVer',
        );
        await restartDevice();
        expect(await listServerPulses()).toEqual([71]);
        expect(device.getQueue()).toMatchObject([
            { error: { code: 'unreadable_entry' } },
        ]);
    });
});

test('after a refused handshake, a renewed token reconnects and events trigger pulls', async () => {
    let token = 'expired';
    const connection = openLiveConnection(
        server.url,
        () => token,
        device.engine,
    );
    onTestFinished(connection.close);
    await new Promise((resolve) =>
        connection.socket.once('connect_error', resolve),
    );
    token = circle.admin.token;
    await expect.poll(() => connection.socket.connected).toBe(true);
    await device.engine.flushQueue();

    await circle.caregiver.submitMutation(addVital, {
        id: randomUUID(),
        type: 'pulse',
        value1: 71,
    });
    await expect.poll(device.listPulses).toEqual([71]);
});
