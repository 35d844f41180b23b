import { config as loadDotenv } from 'dotenv';
import { StartupError } from './config';
import { scheduleSweeps } from './jobs/sweeps';
import type { RunningServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs the `main` of an entry point with `.env` loaded. A `StartupError` is printed without a stack. */
export function runEntryPoint(main: () => Promise<void>): void {
    loadDotenv({ quiet: true });
    main().catch((error: unknown) => {
        console.error(error instanceof StartupError ? error.message : error);
        process.exit(1);
    });
}

/** Schedules the sweeps of `server`, and shuts both down on SIGINT or SIGTERM. */
export async function serveUntilSignal(
    server: RunningServer,
    sweepIntervalMs?: number,
): Promise<void> {
    const { logger } = server.context;
    // Node's default handler prints the error's message, which can quote user data.
    process.on('uncaughtException', (error) => {
        logger.fatal({ error }, 'uncaught exception');
        process.exit(1);
    });
    const signal = new Promise((resolve) =>
        process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );
    const stopSweeps = scheduleSweeps(server.context, sweepIntervalMs);
    logger.info({ port: server.port }, 'listening');

    logger.info({ signal: await signal }, 'shutting down');
    setTimeout(() => {
        logger.fatal({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
        process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await stopSweeps();
    await server.close();
}
