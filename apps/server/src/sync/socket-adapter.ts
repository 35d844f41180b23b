import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';

/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes, which is the adapter's default threshold. */
const NOTIFY_PAYLOAD_THRESHOLD = 7900;

interface AdapterHandlers {
    onError(error: Error): void;
    /** The LISTEN connection was lost and replaced; what other instances sent in between is gone. */
    onReconnect(): void;
}

/** Creates the adapter that carries socket events between instances through LISTEN and NOTIFY. */
export function createSocketAdapter(
    pool: Pool,
    { onError, onReconnect }: AdapterHandlers,
): ReturnType<typeof createAdapter> {
    let hasConnected = false;
    // The adapter calls `connect` only for its LISTEN connection, and never releases one that it has lost.
    const connectListener = async (): Promise<PoolClient> => {
        const client = await pool.connect();
        client.once('end', () => client.release(true));
        if (hasConnected) onReconnect();
        hasConnected = true;
        return client;
    };
    return createAdapter(
        { connect: connectListener, query: pool.query.bind(pool) } as Pool,
        {
            payloadThreshold: NOTIFY_PAYLOAD_THRESHOLD,
            errorHandler: onError,
        },
    );
}
