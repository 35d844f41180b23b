import { expect, onTestFinished, test } from 'vitest';
import { executeAdminStatement } from '../../dev/server/database';
import { startDatabaseProxy } from './database-proxy';
import {
    createDatabase,
    startCircleDevices,
    startInstance,
    startWriteLoad,
    waitForConvergence,
} from './fixtures';

test('devices converge on a restored backup by themselves and keep their queues', async () => {
    const database = await createDatabase();
    const backupName = `${database.name}_backup`;
    onTestFinished(() =>
        executeAdminStatement(`DROP DATABASE IF EXISTS ${backupName}`),
    );
    const proxy = await startDatabaseProxy(database.url);
    const instance = await startInstance(proxy.url);
    const { devices } = await startCircleDevices(instance);
    const load = startWriteLoad(devices);
    await load.waitForWrites(15);

    const backedUpIds = [...load.acknowledgedIds];
    // A template database must have no connections.
    proxy.setReachable(false);
    await executeAdminStatement(
        `CREATE DATABASE ${backupName} TEMPLATE ${database.name}`,
    );
    proxy.setReachable(true);

    await load.waitForWrites(30);
    await load.stop();
    await waitForConvergence(database, devices);
    const lostId = load.acknowledgedIds.at(-1);
    expect(devices[0].listReadingIds()).toContain(lostId);

    const restoreLoad = startWriteLoad(devices);
    await restoreLoad.waitForWrites(5);
    proxy.setReachable(false);
    const queuedIds = await Promise.all(
        devices.map((device) => device.addReading()),
    );
    await database.drop();
    await executeAdminStatement(
        `ALTER DATABASE ${backupName} RENAME TO ${database.name}`,
    );
    proxy.setReachable(true);

    // The restored circle reuses the version numbers that the devices have seen.
    await restoreLoad.waitForWrites(100);
    await restoreLoad.stop();
    const storedIds = await waitForConvergence(database, devices);
    expect(storedIds).toEqual(
        expect.arrayContaining([...backedUpIds, ...queuedIds]),
    );
    expect(storedIds).not.toContain(lostId);
});
