import { addVital } from '@marva/domain/vitals/mutations';
import { buildReading } from '@marva/server/testing/readings';
import {
    createApiFixtures,
    createTestDatabase,
    requireSuccess,
    TEST_NOW,
} from '@marva/server/testing/test-server';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';
import { createHttpClient } from '../../apps/mobile/src/api/http-client';
import {
    listViewRecords,
    selectView,
} from '../../apps/mobile/src/sync/optimistic-view';
import { openLiveConnection } from '../../apps/mobile/src/sync/socket-client';
import { SyncEngine } from '../../apps/mobile/src/sync/sync-engine';
import { createMemoryStorage } from '../../apps/mobile/src/sync/testing/memory-storage';
import { startServerProcess } from '../support/server-process';

/** Below the 60 s of the app's periodic pull, so that a test cannot pass through that fallback. */
export const RECOVERY_POLL_OPTIONS = { timeout: 40_000, interval: 50 };

async function connectToDatabase(databaseUrl) {
    const client = new Client({ connectionString: databaseUrl });
    await client.connect();
    return client;
}

/** Creates a database for the current test. `queryRows` uses a new connection each time, so no fault affects it. */
export async function createDatabase() {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    return {
        ...database,
        async queryRows(text, values?) {
            const client = await connectToDatabase(database.url);
            try {
                return (await client.query(text, values)).rows;
            } finally {
                await client.end();
            }
        },
    };
}

/** Starts a server process that is killed when the current test ends. */
export async function startInstance(databaseUrl, environment = {}) {
    const instance = await startServerProcess(
        ['--import', 'tsx', path.join(__dirname, 'server-entry.ts')],
        { DATABASE_URL: databaseUrl, ...environment },
    );
    onTestFinished(() => instance.sendSignal('SIGKILL'));
    return Object.assign(instance, createApiFixtures(instance.url));
}

/** Runs the app's sync engine and socket client for `member` against `url`. */
export async function startDevice(url, member) {
    const getToken = () => member.token;
    const engine = new SyncEngine({
        userId: member.id,
        storage: createMemoryStorage(),
        sendRequest: createHttpClient(url, getToken),
        getNow: () => TEST_NOW,
    });
    await engine.setCircles([member.circleId]);
    const { socket, close } = openLiveConnection(url, getToken, engine);
    onTestFinished(() => {
        close();
        return engine.stopSync();
    });
    await expect.poll(() => socket.connected).toBe(true);
    await engine.resumeSync();
    return {
        member,
        engine,
        socket,
        getQueue: () => engine.store.getState().queue,
        listReadingIds: () =>
            listViewRecords(
                selectView(engine.store.getState(), member.circleId),
                'vital',
            )
                .map(({ id }) => id)
                .sort(),
        /** Resolves to the reading's id once the app would show it as saved. */
        async addReading() {
            const reading = buildReading();
            await engine.submitMutation(member.circleId, addVital, reading);
            return reading.id;
        },
    };
}

export async function writeReading(member) {
    const reading = buildReading();
    requireSuccess(await member.submitMutation(addVital, reading));
    return reading.id;
}

/**
 * Writes readings until `stop`: through the queue of each device (`savedIds`), and through plain requests
 * that are never retried (`acknowledgedIds`, `statuses`).
 */
export function startWriteLoad(devices) {
    let isRunning = true;
    const load = {
        savedIds: [],
        acknowledgedIds: [],
        statuses: new Set(),
        async waitForWrites(count) {
            const expectedCount = load.acknowledgedIds.length + count;
            await expect
                .poll(() => load.acknowledgedIds.length, RECOVERY_POLL_OPTIONS)
                .toBeGreaterThanOrEqual(expectedCount);
        },
        async stop() {
            isRunning = false;
            await Promise.all(loops);
        },
    };
    async function writeThroughQueue(device) {
        while (isRunning) {
            if (device.getQueue().length < 10)
                load.savedIds.push(await device.addReading());
            await delay(20);
        }
    }
    async function writeDirectly({ member }) {
        while (isRunning) {
            const reading = buildReading();
            const response = await member
                .submitMutation(addVital, reading)
                .catch(() => null);
            if (response) load.statuses.add(response.status);
            if (response?.status === 200) load.acknowledgedIds.push(reading.id);
            else await delay(50);
        }
    }
    const loops = [
        ...devices.map(writeThroughQueue),
        ...devices.map(writeDirectly),
    ];
    onTestFinished(load.stop);
    return load;
}

/** Waits until every queue is empty and every device shows the stored readings. Returns their ids. */
export async function waitForConvergence(database, devices) {
    await expect
        .poll(
            () => devices.flatMap((device) => device.getQueue()),
            RECOVERY_POLL_OPTIONS,
        )
        .toEqual([]);
    const storedIds = (
        await database.queryRows('SELECT id FROM vital_readings ORDER BY id')
    ).map(({ id }) => id);
    for (const device of devices)
        await expect
            .poll(device.listReadingIds, RECOVERY_POLL_OPTIONS)
            .toEqual(storedIds);
    return storedIds;
}

/** Stops `load` and checks that each of its confirmed writes is stored, by one commit, and shown on every device. */
export async function expectNoLostWrite(database, devices, load) {
    await load.stop();
    const storedIds = new Set(await waitForConvergence(database, devices));
    expect(
        [...load.savedIds, ...load.acknowledgedIds].filter(
            (id) => !storedIds.has(id),
        ),
    ).toEqual([]);
    expect(
        await database.queryRows(
            'SELECT count(*)::integer FROM commits WHERE idempotency_key IS NOT NULL',
        ),
    ).toEqual([{ count: storedIds.size }]);
    expect(
        [...load.statuses].filter((status) => ![200, 503].includes(status)),
    ).toEqual([]);
}

/** Creates a circle on `instance` and starts a device for three of its members. */
export async function startCircleDevices(instance) {
    const circle = await instance.createCircle();
    const devices = await Promise.all(
        [circle.admin, circle.family, circle.caregiver].map((member) =>
            startDevice(instance.url, member),
        ),
    );
    return { circle, devices };
}

/** Holds the lock that `statement` takes, until the returned `release` is called. */
export async function holdLock(database, statement) {
    const client = await connectToDatabase(database.url);
    await client.query(`BEGIN; ${statement}`);
    onTestFinished(() => client.end());
    return {
        waitForBlockedQuery: () =>
            expect
                .poll(
                    () =>
                        database.queryRows(
                            'SELECT FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))',
                            [client.processID],
                        ),
                    RECOVERY_POLL_OPTIONS,
                )
                .not.toEqual([]),
        release: () => client.query('ROLLBACK'),
    };
}
