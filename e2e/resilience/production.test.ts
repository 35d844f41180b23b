import { createRequestSender } from '@marva/server/testing/test-server';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { getDatabaseUrl } from '../../dev/server/database';
import {
    buildProductionServer,
    getProductionEnvironment,
    spawnServer,
    startServerProcess,
} from '../support/server-process';
import { createDatabase } from './fixtures';

let entryPath;
beforeAll(() => {
    entryPath = buildProductionServer();
});

test('the production build refuses to start without its settings and names each one', async () => {
    const server = spawnServer([entryPath], {});
    expect(await server.exitCode).toBe(1);
    for (const name of Object.keys(getProductionEnvironment('')))
        expect(server.output).toContain(name);
    expect(server.output).not.toMatch(/^\s+at /m);
});

test('a missing database ends the start with one line of instructions', async () => {
    const server = spawnServer(
        [entryPath],
        getProductionEnvironment(getDatabaseUrl('marva_test_missing')),
    );
    expect(await server.exitCode).toBe(1);
    expect(server.output).toMatch(
        /^PostgreSQL at \S+ has no database "marva_test_missing"\. Create it .*\n$/,
    );
});

test('the production build migrates an empty database, has no dev routes and stops on SIGINT', async () => {
    const database = await createDatabase();
    const server = await startServerProcess(
        [entryPath],
        getProductionEnvironment(database.url),
    );
    onTestFinished(() => server.sendSignal('SIGKILL'));
    const sendRequest = createRequestSender(server.url);

    expect(await sendRequest('GET', '/ready')).toMatchObject({ status: 200 });
    expect(await sendRequest('GET', '/v1/circles')).toMatchObject({
        status: 401,
    });
    expect(
        await sendRequest('POST', '/dev/id-tokens', { subject: 'someone' }),
    ).toMatchObject({ status: 404 });
    const { headers } = await sendRequest('GET', '/health', undefined, {
        Origin: 'https://other.invalid',
    });
    expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
    expect(await database.queryRows('SELECT FROM circles')).toEqual([]);
    expect(await server.sendSignal('SIGINT')).toBe(0);
});
