import { MINUTES_PER_DAY } from './local-date';
import { addMinutes, type Instant } from './zoned-time';

const MAX_QUEUE_AGE_MINUTES = 90 * MINUTES_PER_DAY;

/** Returns when the user acted: `deviceTime`, clamped to the 90 days up to `now`, so a wrong device clock never causes a refusal. */
export function resolveActionTime(
    deviceTime: Instant | null | undefined,
    now: Instant,
): Instant {
    if (!deviceTime || deviceTime > now) return now;
    const earliest = addMinutes(now, -MAX_QUEUE_AGE_MINUTES);
    return deviceTime < earliest ? earliest : deviceTime;
}
