import { createAdapter } from '@socket.io/postgres-adapter';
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
import { createExpressApp, MAX_BODY_BYTES } from './http/express-app';
import { importSessionKey } from './http/sessions';
import { createLogger } from './logger';
import { MODULES } from './modules/registry';
import { acceptSockets } from './sync/socket-server';

export interface RunningServer {
    context: ServerContext;
    port: number;
    /** Finishes the requests in progress and closes every connection. */
    close(): Promise<void>;
}

/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes, which is the adapter's default threshold. */
const NOTIFY_PAYLOAD_THRESHOLD = 7900;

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

    const io = new SocketServer({
        serveClient: false,
        cors: { origin: config.allowedOrigins },
        maxHttpBufferSize: MAX_BODY_BYTES,
        adapter: createAdapter(pool, {
            payloadThreshold: NOTIFY_PAYLOAD_THRESHOLD,
            errorHandler: logConnectionError,
        }),
    });
    const context: ServerContext = {
        ...services,
        config,
        db,
        pool,
        io,
        logger,
        pushSender: createPushSender(db, io),
        sessionKey: await importSessionKey(config.sessionSecret),
        modules: [...MODULES, ...extraModules],
    };
    const httpServer = createHttpServer(createExpressApp(context));
    io.attach(httpServer);
    acceptSockets(context);

    const closeServer = async (): Promise<void> => {
        await io.close();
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
