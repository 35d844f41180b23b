import type { ServerContext } from '../context';

/** Runs `processRow` for each of `rows`, on at most half of the connection pool. A failed row does not stop the others. */
export async function processDueRows<Row>(
    { config }: ServerContext,
    rows: readonly Row[],
    processRow: (row: Row) => Promise<void>,
): Promise<void> {
    const rowIterator = rows.values();
    const errors: unknown[] = [];
    const runWorker = async (): Promise<void> => {
        for (const row of rowIterator)
            await processRow(row).catch((error: unknown) => errors.push(error));
    };
    await Promise.all(
        Array.from(
            { length: Math.ceil(config.databasePoolSize / 2) },
            runWorker,
        ),
    );
    if (errors.length > 0)
        throw new AggregateError(
            errors,
            `${errors.length} of ${rows.length} due rows failed`,
        );
}
