import { addVital } from '@marva/domain/vitals/mutations';
import { buildReading } from '@marva/server/testing/readings';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startDatabaseProxy } from './database-proxy';
import {
    createDatabase,
    expectNoLostWrite,
    holdLock,
    RECOVERY_POLL_OPTIONS,
    startCircleDevices,
    startInstance,
    startWriteLoad,
    waitForConvergence,
    writeReading,
} from './fixtures';

const OUTAGE_DURATION_MS = 4_000;

test('no acknowledged write is lost when the database connections are cut repeatedly under load', async () => {
    const database = await createDatabase();
    const instance = await startInstance(database.url);
    const { devices } = await startCircleDevices(instance);
    const load = startWriteLoad(devices);

    for (let cutCount = 0; cutCount < 5; cutCount++) {
        await load.waitForWrites(15);
        await database.queryRows(`
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`);
    }
    await load.waitForWrites(15);
    await expectNoLostWrite(database, devices, load);
});

test('an unreachable database gives 503; writes, events and sweeps resume when it returns', async () => {
    const database = await createDatabase();
    const proxy = await startDatabaseProxy(database.url);
    const instance = await startInstance(proxy.url);
    const { circle, devices } = await startCircleDevices(instance);
    const load = startWriteLoad(devices);
    await load.waitForWrites(15);

    // The outage begins in the middle of a sweep.
    const lock = await holdLock(database, 'LOCK rate_limits');
    await lock.waitForBlockedQuery();
    proxy.setReachable(false);
    await lock.release();
    await delay(OUTAGE_DURATION_MS);

    const expectedResponse = {
        status: 503,
        body: { error: { code: 'unavailable' } },
    };
    expect(await instance.sendRequest('GET', '/health')).toMatchObject({
        status: 200,
    });
    expect(await instance.sendRequest('GET', '/ready')).toMatchObject(
        expectedResponse,
    );
    expect(
        await circle.admin.submitMutation(addVital, buildReading()),
    ).toMatchObject(expectedResponse);
    for (const device of devices) {
        expect(device.engine.store.getState().connection).toBe('offline');
        expect(device.getQueue().filter((entry) => entry.error)).toEqual([]);
    }

    proxy.setReachable(true);
    await expectNoLostWrite(database, devices, load);
    expect(await instance.sendRequest('GET', '/ready')).toMatchObject({
        status: 200,
    });

    const readingId = await writeReading(circle.professional);
    expect(await waitForConvergence(database, devices)).toContain(readingId);

    await database.queryRows(
        `INSERT INTO rate_limits (key, expire) VALUES ('expired', 1)`,
    );
    await expect
        .poll(
            () =>
                database.queryRows(
                    `SELECT FROM rate_limits WHERE key = 'expired'`,
                ),
            RECOVERY_POLL_OPTIONS,
        )
        .toEqual([]);
});
