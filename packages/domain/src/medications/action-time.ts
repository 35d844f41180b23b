import { createValidationError } from '../errors';
import { addMinutes, type Instant } from '../time/zoned-time';
import { assertNotFuture } from '../validation/time-rules';

const MAX_QUEUE_AGE_MINUTES = 90 * 24 * 60;
/** Exceeds the longest local day, so any of today's doses can be marked. */
const MAX_EARLY_MINUTES = 26 * 60;

/** Returns when the user acted: `deviceTime`, clamped to the 90 days up to `now`, so a wrong device clock never causes a refusal. */
export function resolveActionTime(
    deviceTime: Instant | null | undefined,
    now: Instant,
): Instant {
    if (!deviceTime || deviceTime > now) return now;
    const earliest = addMinutes(now, -MAX_QUEUE_AGE_MINUTES);
    return deviceTime < earliest ? earliest : deviceTime;
}

/** Refuses a time of giving that is after `deviceNow`, or more than 26 hours before `scheduledAt`. */
export function assertActedAt(
    actedAt: Instant,
    deviceNow: Instant,
    scheduledAt: Instant,
): void {
    assertNotFuture('actedAt', actedAt, deviceNow);
    const earliest = addMinutes(scheduledAt, -MAX_EARLY_MINUTES);
    if (actedAt < earliest) {
        throw createValidationError({
            path: 'actedAt',
            code: 'dose_time_too_early',
            message: `actedAt must not be before ${earliest}, received ${actedAt}`,
        });
    }
}
