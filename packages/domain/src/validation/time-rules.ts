import { createValidationError } from '../errors';
import { addMinutes, type Instant } from '../time/zoned-time';

/** A device clock may run this far ahead of the server's. */
export const CLOCK_TOLERANCE_MINUTES = 5;

/** Refuses the input field `path` when `instant` is after `now`, beyond the clock tolerance. */
export function assertNotFuture(
    path: string,
    instant: Instant,
    now: Instant,
): void {
    if (instant > addMinutes(now, CLOCK_TOLERANCE_MINUTES)) {
        throw createValidationError({
            path,
            code: 'future_time',
            message: `${path} must not be after ${now}, received ${instant}`,
        });
    }
}
