import { DomainError } from '@marva/domain/errors';
import { sql } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context';

export interface RateLimit {
    name: string;
    maxCount: number;
    windowSeconds: number;
}

function createLimiter(
    { pool }: ServerContext,
    limit: RateLimit,
): RateLimiterPostgres {
    return new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
    });
}

/** Counts one attempt for `key`, or throws `rate_limited`. The counters are in PostgreSQL, so all instances share them. */
export async function consumeRateLimit(
    context: ServerContext,
    limit: RateLimit,
    key: string,
): Promise<void> {
    try {
        await createLimiter(context, limit).consume(key);
    } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new DomainError(
            429,
            'rate_limited',
            `"${limit.name}" allows ${limit.maxCount} attempts per ${limit.windowSeconds} seconds`,
            {
                retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
            },
        );
    }
}

/** Runs `action` under `limit`, counting only the attempts that throw. */
export async function limitFailures<Result>(
    context: ServerContext,
    limit: RateLimit,
    key: string,
    action: () => Promise<Result>,
): Promise<Result> {
    await consumeRateLimit(context, limit, key);
    const result = await action();
    await createLimiter(context, limit).reward(key);
    return result;
}

export async function deleteExpiredRateLimits({
    db,
}: ServerContext): Promise<void> {
    // The limiter stamps its rows with the system clock.
    await sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`.execute(db);
}
