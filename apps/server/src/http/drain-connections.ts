import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10_000;

/**
 * Closes each connection of `server` after its current response, and all of them after 10 s.
 * `server.close()` alone keeps serving a busy keep-alive connection without limit.
 */
export function drainConnections(server: Server): void {
    server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
    );
    const idleTimer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
    );
    const timeoutTimer = setTimeout(
        () => server.closeAllConnections(),
        DRAIN_TIMEOUT_MS,
    );
    server.once('close', () => {
        clearInterval(idleTimer);
        clearTimeout(timeoutTimer);
    });
}
