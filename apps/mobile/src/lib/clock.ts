import type { Instant } from '@marva/domain/time/zoned-time';

export function getNow(): Instant {
    return new Date().toISOString();
}

export function getDeviceTimezone(): string {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
