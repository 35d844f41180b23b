import { runEntryPoint, serveUntilSignal } from '@marva/server/process';
import { startDevServer } from './dev-server';
import { prepareDatabase } from './prepare-database';

runEntryPoint(async () => {
    await prepareDatabase();
    const server = await startDevServer();
    console.log(`Marva API: ${server.context.config.publicUrl}`);
    await serveUntilSignal(server);
});
