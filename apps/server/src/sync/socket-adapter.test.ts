import { createServer } from 'node:http';
import { Server as SocketServer } from 'socket.io';
import { expect, test, vi } from 'vitest';
import { getDatabaseUrl } from '../../../../dev/server/database';
import { createPool } from '../db/database';
import { startTestServer } from '../testing/test-server';
import { createSocketAdapter } from './socket-adapter';

test('a server closes while its first LISTEN is in progress', async () => {
    const server = await startTestServer();
    await server.close();
    expect(server.context.pool.totalCount).toBe(0);
});

test('the pool ends although the adapter was still connecting', async () => {
    const pool = createPool(getDatabaseUrl('postgres'), 2, vi.fn());
    const { adapter, stopListening } = createSocketAdapter(pool, {
        onError: vi.fn(),
        onReconnect: vi.fn(),
    });
    await new SocketServer(createServer(), { adapter }).close();
    stopListening();
    await pool.end();
    expect(pool.totalCount).toBe(0);
});
