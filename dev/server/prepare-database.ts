import { sql } from 'kysely';
import { seedDemo } from '../demo/seed';
import { createDatabaseIfMissing } from './database';
import { startDevServer } from './dev-server';

/** Creates and migrates the dev database, and seeds the demo circle unless an earlier run completed that. */
export async function prepareDatabase(): Promise<void> {
    await createDatabaseIfMissing();
    // A server on a temporary port, so that the real port answers only once the demo is whole.
    const server = await startDevServer({ host: '127.0.0.1', port: 0 });
    try {
        await server.context.db.transaction().execute(async (transaction) => {
            await sql`SELECT pg_advisory_xact_lock(hashtext('dev_demo_marker'))`.execute(
                transaction,
            );
            const { rows } =
                await sql`SELECT FROM pg_tables WHERE tablename = 'dev_demo_marker'`.execute(
                    transaction,
                );
            if (rows.length > 0) return;
            console.log('Writing the demo circle…');
            await seedDemo(server.context);
            await sql`CREATE TABLE dev_demo_marker ()`.execute(transaction);
        });
    } finally {
        await server.close();
    }
}
