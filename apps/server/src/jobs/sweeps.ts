import { MINUTE_MS } from '@marva/domain/time/local-date';
import { sql } from 'kysely';
import { setTimeout as delay } from 'node:timers/promises';
import type { ServerContext } from '../context';

/** Runs every module's sweeps once. A failed sweep does not stop the others; the failures are thrown together. */
export async function runSweeps(context: ServerContext): Promise<void> {
    const errors: unknown[] = [];
    for (const [name, runSweep] of context.modules.flatMap((module) =>
        Object.entries(module.sweeps ?? {}),
    )) {
        try {
            await runSweep(context);
        } catch (error) {
            context.logger.error({ error, sweep: name }, 'sweep failed');
            errors.push(error);
        }
    }
    if (errors.length > 0)
        throw new AggregateError(errors, `${errors.length} sweeps failed`);
}

/** Does nothing while another instance is sweeping. PostgreSQL releases the lock of an instance that dies. */
function runSweepsExclusively(context: ServerContext): Promise<void> {
    return context.db.transaction().execute(async (transaction) => {
        const { rows } = await sql<{
            isAcquired: boolean;
        }>`SELECT pg_try_advisory_xact_lock(hashtext('sweeps')) AS "isAcquired"`.execute(
            transaction,
        );
        if (rows[0]?.isAcquired) await runSweeps(context);
    });
}

/** Runs the sweeps now and at each multiple of `intervalMs`. Returns the function that stops the schedule after the run in progress. */
export function scheduleSweeps(
    context: ServerContext,
    intervalMs: number = MINUTE_MS,
): () => Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const runSchedule = async (): Promise<void> => {
        while (!signal.aborted) {
            const nextRunMs =
                (Math.floor(Date.now() / intervalMs) + 1) * intervalMs;
            await runSweepsExclusively(context).catch((error: unknown) =>
                context.logger.warn({ error }, 'sweeps incomplete'),
            );
            // The delay rejects only when it is aborted.
            await delay(Math.max(0, nextRunMs - Date.now()), null, {
                signal,
            }).catch(() => undefined);
        }
    };
    const completion = runSchedule();
    return () => {
        controller.abort();
        return completion;
    };
}
