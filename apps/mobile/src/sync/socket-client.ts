import { CIRCLE_EVENTS } from '@marva/domain/sync/record-definition';
import { io, type Socket } from 'socket.io-client';
import type { SyncEngine } from './sync-engine';

const HANDSHAKE_RETRY_DELAY_MS = 3_000;
/** Events between server instances can be lost while the socket stays connected. */
const PERIODIC_PULL_INTERVAL_MS = 60_000;

interface LiveConnection {
    socket: Socket;
    /** Skips the reconnection backoff. */
    reconnectNow(): void;
    close(): void;
}

/** Connects to the server's events and pulls `engine` on each. Every handshake reads the current token. */
export function openLiveConnection(
    baseUrl: string,
    getToken: () => string | null,
    engine: SyncEngine,
): LiveConnection {
    const socket = io(baseUrl, {
        auth: (sendAuth) => sendAuth({ token: getToken() }),
        transports: ['websocket'],
        forceNew: true,
    });
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    // socket.io-client does not reconnect after the server refuses a handshake or closes the socket.
    const retryIfInactive = (): void => {
        clearTimeout(retryTimer);
        if (!socket.active)
            retryTimer = setTimeout(
                () => socket.connect(),
                HANDSHAKE_RETRY_DELAY_MS,
            );
    };

    socket.on('connect', () => void engine.resumeSync());
    socket.on('connect_error', () => {
        retryIfInactive();
        // After a refused handshake, the pull finds out whether the session has ended.
        if (!socket.active) void engine.requestPull();
    });
    socket.on('disconnect', () => {
        retryIfInactive();
        void engine.requestPull();
    });
    for (const event of CIRCLE_EVENTS) {
        socket.on(
            event,
            ({ circleId }: { circleId: string }) =>
                void engine.requestPull(circleId),
        );
    }
    const pullTimer = setInterval(
        () => void engine.requestPull(),
        PERIODIC_PULL_INTERVAL_MS,
    );

    return {
        socket,
        reconnectNow() {
            if (!socket.connected) socket.disconnect().connect();
        },
        close() {
            clearInterval(pullTimer);
            clearTimeout(retryTimer);
            socket.removeAllListeners().disconnect();
        },
    };
}
