import { Logger, run } from 'graphile-worker';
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

/** Schedules `runSweeps` once a minute on one of the instances. Returns the function that stops the schedule. */
export async function scheduleSweeps(
    context: ServerContext,
): Promise<() => Promise<void>> {
    const runner = await run({
        pgPool: context.pool,
        concurrency: 1,
        noHandleSignals: true,
        logger: new Logger(
            () => (level) =>
                context.logger.debug(
                    { workerLevel: level },
                    'job worker event',
                ),
        ),
        // No named queue: graphile-worker holds a killed job's queue lock for four hours.
        crontab: '* * * * * sweep ?max=1',
        taskList: { sweep: () => runSweeps(context) },
    });
    return () => runner.stop();
}
