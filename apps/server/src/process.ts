import { config as loadDotenv } from 'dotenv';
import { StartupError } from './config';
import { scheduleSweeps } from './jobs/sweeps';
import type { RunningServer } from './server';

/** Runs the `main` of an entry point with `.env` loaded. A `StartupError` is printed without a stack. */
export function runEntryPoint(main: () => Promise<void>): void {
    loadDotenv({ quiet: true });
    main().catch((error: unknown) => {
        console.error(error instanceof StartupError ? error.message : error);
        process.exit(1);
    });
}

/** Schedules the sweeps of `server`, and shuts both down on SIGINT or SIGTERM. */
export async function serveUntilSignal(server: RunningServer): Promise<void> {
    const signal = new Promise((resolve) =>
        process.on('SIGINT', resolve).on('SIGTERM', resolve),
    );
    const stopSweeps = await scheduleSweeps(server.context);
    server.context.logger.info({ port: server.port }, 'listening');
    server.context.logger.info({ signal: await signal }, 'shutting down');
    await stopSweeps();
    await server.close();
}
