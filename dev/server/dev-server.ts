import type { ServerConfig } from '@marva/server/config';
import { createServer, type RunningServer } from '@marva/server/server';
import path from 'node:path';
import { getDatabaseUrl } from './database';
import { createDevModule } from './dev-module';
import { createDevServices, type DevServices } from './services';

type DevServer = RunningServer & DevServices;

export function readDevConfig(): ServerConfig {
    const { HOST, PORT, PUBLIC_URL, RECEIPT_DIRECTORY, LOG_LEVEL } =
        process.env;
    const host = HOST || '127.0.0.1';
    const port = Number(PORT || 3000);
    return {
        databaseUrl: getDatabaseUrl(),
        databasePoolSize: 20,
        host,
        port,
        sessionSecret: 'marva-dev-session-secret-not-for-production',
        publicUrl: PUBLIC_URL || `http://${host}:${port}`,
        allowedOrigins: true,
        trustedProxyCount: 0,
        receiptDirectory: path.resolve(RECEIPT_DIRECTORY || 'data/receipts'),
        webDirectory: null,
        logLevel: LOG_LEVEL || 'warn',
    };
}

/** Starts the real server with fake outside services and the `/dev` routes. */
export async function startDevServer(
    overrides: Partial<ServerConfig> = {},
): Promise<DevServer> {
    const devServices = await createDevServices();
    const server = await createServer(
        { ...readDevConfig(), ...overrides },
        devServices.services,
        [createDevModule(devServices)],
    );
    return { ...server, ...devServices };
}
