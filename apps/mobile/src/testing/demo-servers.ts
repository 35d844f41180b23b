import {
    createTestDatabase,
    startTestServer,
} from '@marva/server/testing/test-server';
import express from 'express';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDemoCircle } from '../../../../e2e/support/app-page';
import { listDemoScreens } from './demo-screens';

/**
 * A child process of the Jest run. It seeds the demo once and gives each test a server on a copy of that database,
 * so that no test sees another's writes. It ends when its parent disconnects.
 */
async function serveDemoCopies() {
    const disconnection = once(process, 'disconnect');
    const template = await createTestDatabase();
    const receiptDirectory = await mkdtemp(
        path.join(tmpdir(), 'marva-receipts-'),
    );
    const seedServer = await startTestServer({
        databaseUrl: template.url,
        receiptDirectory,
    });
    const screens = await listDemoScreens(await createDemoCircle(seedServer));
    // PostgreSQL copies only a database without connections.
    await seedServer.close();

    const serversByUrl = new Map();
    async function stopServer(url) {
        const server = serversByUrl.get(url);
        serversByUrl.delete(url);
        await server.close();
    }
    const controlServer = express()
        .post('/servers', async (_request, response) => {
            const server = await startTestServer({
                templateName: template.name,
                receiptDirectory,
            });
            serversByUrl.set(server.url, server);
            response.json({ url: server.url });
        })
        .delete('/servers', async (request, response) => {
            await stopServer(request.query.url);
            response.sendStatus(204);
        })
        .listen(0, '127.0.0.1');
    // A connection stays idle for the length of a test; closing it would race with its reuse.
    controlServer.keepAliveTimeout = 0;
    await once(controlServer, 'listening');
    process.send({
        controlUrl: `http://127.0.0.1:${controlServer.address().port}`,
        screens,
    });

    await disconnection;
    controlServer.close();
    await Promise.all([...serversByUrl.keys()].map(stopServer));
    await template.drop();
    await rm(receiptDirectory, { recursive: true });
}

void serveDemoCopies();
