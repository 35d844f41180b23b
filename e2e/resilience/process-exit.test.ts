import getPort, { portNumbers } from 'get-port';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import {
    createDatabase,
    expectNoLostWrite,
    holdLock,
    startCircleDevices,
    startInstance,
    startWriteLoad,
    writeReading,
} from './fixtures';

/** The port is below the ephemeral range, so no other socket is assigned it during a restart. */
async function startRestartableInstance(database) {
    return startInstance(database.url, {
        PORT: await getPort({
            host: '127.0.0.1',
            port: portNumbers(20_000, 30_000),
        }),
    });
}

function waitUntilClosed(instance) {
    return expect
        .poll(() =>
            instance
                .sendRequest('GET', '/health')
                .catch((error) => error.cause.code),
        )
        .toBe('ECONNREFUSED');
}

test('no acknowledged write is lost when the server is killed under load', async () => {
    const database = await createDatabase();
    let instance = await startRestartableInstance(database);
    const { devices } = await startCircleDevices(instance);
    const load = startWriteLoad(devices);

    for (let killCount = 0; killCount < 2; killCount++) {
        await load.waitForWrites(30);
        await instance.sendSignal('SIGKILL');
        instance = await startInstance(database.url, { PORT: instance.port });
    }
    await load.waitForWrites(10);
    await expectNoLostWrite(database, devices, load);
});

test('SIGTERM under load ends the process with code 0, and devices continue on the next one', async () => {
    const database = await createDatabase();
    const instance = await startRestartableInstance(database);
    const { devices } = await startCircleDevices(instance);
    const load = startWriteLoad(devices);
    await load.waitForWrites(30);

    expect(await instance.sendSignal('SIGTERM')).toBe(0);
    await startInstance(database.url, { PORT: instance.port });
    await expectNoLostWrite(database, devices, load);
});

test('SIGTERM refuses new connections and completes the request in progress', async () => {
    const database = await createDatabase();
    const instance = await startInstance(database.url);
    const { admin } = await instance.createCircle();
    const lock = await holdLock(database, 'SELECT FROM circles FOR UPDATE');
    const pendingWrite = writeReading(admin);
    await lock.waitForBlockedQuery();

    const exitCode = instance.sendSignal('SIGTERM');
    await waitUntilClosed(instance);
    await lock.release();

    const id = await pendingWrite;
    expect(await exitCode).toBe(0);
    expect(await database.queryRows('SELECT id FROM vital_readings')).toEqual([
        { id },
    ]);
});

test('SIGTERM completes a request whose client has disconnected', async () => {
    const database = await createDatabase();
    const instance = await startInstance(database.url);
    const { family } = await instance.createCircle();
    const lock = await holdLock(database, 'SELECT FROM circles FOR UPDATE');
    const deletion = request(`${instance.url}/v1/me`, {
        method: 'DELETE',
        headers: { Authorization: `Bearer ${family.token}` },
    }).end();
    await lock.waitForBlockedQuery();
    await once(deletion.destroy(), 'error');

    const exitCode = instance.sendSignal('SIGTERM');
    await waitUntilClosed(instance);
    await lock.release();

    expect(await exitCode).toBe(0);
    expect(
        await database.queryRows('SELECT id FROM users WHERE id = $1', [
            family.id,
        ]),
    ).toEqual([]);
});
