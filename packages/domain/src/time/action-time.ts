import type { Instant } from './zoned-time';

/** Returns when the user acted: `reportedAt` for a queued write, or `now` if it is absent or from a fast clock. */
export function resolveActionTime(
    reportedAt: Instant | null | undefined,
    now: Instant,
): Instant {
    return reportedAt && reportedAt < now ? reportedAt : now;
}
