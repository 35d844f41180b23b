import { once } from 'node:events';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { startTestServer, TEST_NOW, type TestServer } from './test-server';

/** Starts one server for the calling test file. Its clock and recorded pushes are reset before each test. */
export function setUpTestServer(overrides = {}) {
    const server = {} as TestServer;
    beforeAll(
        async () =>
            void Object.assign(server, await startTestServer(overrides)),
    );
    beforeEach(() => {
        server.clock.setNow(TEST_NOW);
        server.pushMessages.length = 0;
    });
    afterAll(() => server.close?.());
    return server;
}

/** Connects a socket until the current test ends; `events` collects `{name, payload}`. */
export async function connectSocket(url, token) {
    const socket = io(url, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
        reconnection: false,
    });
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    onTestFinished(() => void socket.disconnect());
    await Promise.race([
        once(socket, 'connect'),
        once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
    ]);
    return { socket, events };
}
