import { DomainError } from '@marva/domain/errors';
import { sql } from 'kysely';
import {
    RateLimiterMemory,
    RateLimiterPostgres,
    RateLimiterRes,
} from 'rate-limiter-flexible';
import type { ServerContext } from '../context';

export interface RateLimit {
    name: string;
    maxCount: number;
    windowSeconds: number;
}

/** The window is short, so a queue of more than `maxCount` writes waits about a minute at most before it continues. */
export const CIRCLE_WRITE_LIMIT: RateLimit = {
    name: 'circle-write',
    maxCount: 3000,
    windowSeconds: 60,
};

/** Counts in this process, so a write needs no query for it. Each instance allows the full limit. */
const circleWriteLimiter = new RateLimiterMemory({
    points: CIRCLE_WRITE_LIMIT.maxCount,
    duration: CIRCLE_WRITE_LIMIT.windowSeconds,
});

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

async function consumePoint(
    limiter: RateLimiterMemory | RateLimiterPostgres,
    limit: RateLimit,
    key: string,
): Promise<void> {
    try {
        await limiter.consume(key);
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

/** Counts one attempt for `key`, or throws `rate_limited`. The counters are in PostgreSQL, so all instances share them. */
export function consumeRateLimit(
    context: ServerContext,
    limit: RateLimit,
    key: string,
): Promise<void> {
    return consumePoint(createLimiter(context, limit), limit, key);
}

/** Counts one write of `userId` to any circle, or throws `rate_limited`. */
export function consumeCircleWrite(userId: string): Promise<void> {
    return consumePoint(circleWriteLimiter, CIRCLE_WRITE_LIMIT, userId);
}

export async function refundCircleWrite(userId: string): Promise<void> {
    await circleWriteLimiter.reward(userId);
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
