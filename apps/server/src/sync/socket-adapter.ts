import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';

/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes, which is the adapter's default threshold. */
const NOTIFY_PAYLOAD_THRESHOLD = 7900;

interface AdapterHandlers {
    onError(error: Error): void;
    /** The LISTEN connection was lost and replaced; what other instances sent in between is gone. */
    onReconnect(): void;
}

interface SocketAdapter {
    adapter: ReturnType<typeof createAdapter>;
    /** Call it between closing Socket.IO and ending the pool. */
    stopListening(): void;
}

/**
 * Creates the adapter that carries socket events between instances through LISTEN and NOTIFY. The library calls `connect`
 * only for its LISTEN connection, and releases neither one that it has lost nor one that is still starting when it closes.
 */
export function createSocketAdapter(
    pool: Pool,
    { onError, onReconnect }: AdapterHandlers,
): SocketAdapter {
    let hasConnected = false;
    let isStopped = false;
    const heldClients = new Set<PoolClient>();
    pool.on('release', (_error, client) => heldClients.delete(client));
    const releaseClient = (client: PoolClient): void => {
        if (heldClients.has(client)) client.release(true);
    };
    const acquireClient = async (): Promise<PoolClient> => {
        const client = await pool.connect();
        heldClients.add(client);
        client.once('end', () => releaseClient(client));
        if (isStopped) releaseClient(client);
        else if (hasConnected) onReconnect();
        hasConnected = true;
        return client;
    };
    // After the stop it never settles, because the library retries a failure without limit.
    const connectListener = (): Promise<PoolClient> =>
        acquireClient().finally(
            () => isStopped && new Promise(() => undefined),
        );
    return {
        adapter: createAdapter(
            { connect: connectListener, query: pool.query.bind(pool) } as Pool,
            {
                payloadThreshold: NOTIFY_PAYLOAD_THRESHOLD,
                errorHandler: onError,
            },
        ),
        stopListening() {
            isStopped = true;
            heldClients.forEach(releaseClient);
        },
    };
}
