import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server as SocketServer } from 'socket.io';
import { StartupError, type ServerConfig } from './config';
import type { ServerContext, ServerModule, ServerServices } from './context';
import {
    createDatabase,
    createPool,
    explainConnectionError,
} from './db/database';
import { migrateDatabase } from './db/migrate';
import { drainConnections } from './http/drain-connections';
import { createExpressApp, MAX_BODY_BYTES } from './http/express-app';
import { importSessionKey } from './http/sessions';
import { createLogger } from './logger';
import { MODULES } from './modules/registry';
import { createCommitAnnouncer } from './sync/commit-announcer';
import { createSocketAdapter } from './sync/socket-adapter';
import { acceptSockets } from './sync/socket-server';

export interface RunningServer {
    context: ServerContext;
    port: number;
    /** Finishes the requests in progress and closes every connection. */
    close(): Promise<void>;
}

/** Above the idle timeout of common reverse proxies, so that a proxy never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

/** Migrates the database and starts serving HTTP and Socket.IO. */
export async function createServer(
    config: ServerConfig,
    { createPushSender, ...services }: ServerServices,
    extraModules: ServerModule[] = [],
): Promise<RunningServer> {
    const logger = createLogger(config.logLevel);
    const logConnectionError = (error: Error): void =>
        logger.warn({ error }, 'database connection failed');
    const pool = createPool(
        config.databaseUrl,
        config.databasePoolSize,
        logConnectionError,
    );
    const db = createDatabase(pool);
    await migrateDatabase(db).catch(async (error: unknown) => {
        await pool.end();
        throw explainConnectionError(error, config.databaseUrl);
    });

    const { adapter, stopListening } = createSocketAdapter(pool, {
        onError: logConnectionError,
        // A client reconnects by itself, which checks its access again and pulls what it missed.
        onReconnect() {
            for (const socket of io.sockets.sockets.values())
                socket.conn.close();
        },
    });
    const io: SocketServer = new SocketServer({
        serveClient: false,
        cors: { origin: config.allowedOrigins },
        maxHttpBufferSize: MAX_BODY_BYTES,
        adapter,
    });
    const context: ServerContext = {
        ...services,
        config,
        db,
        pool,
        io,
        commitAnnouncer: createCommitAnnouncer(io),
        logger,
        pushSender: createPushSender(db, io),
        sessionKey: await importSessionKey(config.sessionSecret),
        modules: [...MODULES, ...extraModules],
    };
    const pendingHandlers = new Set<Promise<unknown>>();
    const httpServer = createHttpServer(
        { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
        createExpressApp(context, pendingHandlers),
    );
    io.attach(httpServer);
    acceptSockets(context);

    const closeServer = async (): Promise<void> => {
        drainConnections(httpServer);
        await io.close();
        stopListening();
        await Promise.allSettled(pendingHandlers);
        await context.commitAnnouncer.flushAnnouncements();
        await pool.end();
    };
    await once(httpServer.listen(config.port, config.host), 'listening').catch(
        async (error: NodeJS.ErrnoException) => {
            await closeServer();
            throw new StartupError(
                `Cannot listen on ${config.host}:${config.port} (${error.code}). Free the port, or set HOST and PORT.`,
            );
        },
    );
    return {
        context,
        port: (httpServer.address() as AddressInfo).port,
        close: closeServer,
    };
}
