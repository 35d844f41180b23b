import { runEntryPoint, serveUntilSignal } from '@marva/server/process';
import { TEST_NOW } from '@marva/server/testing/test-server';
import { startDevServer } from '../../dev/server/dev-server';

const SWEEP_INTERVAL_MS = 500;

// The dev server without the demo circle. The small pool makes a leaked connection noticeable.
runEntryPoint(async () => {
    const server = await startDevServer({ databasePoolSize: 6 });
    server.clock.setNow(TEST_NOW);
    await serveUntilSignal(server, SWEEP_INTERVAL_MS);
});
