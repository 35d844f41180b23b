import { addDays, countDaysBetween, type LocalDate } from './local-date';
import { getDayStart, type Instant } from './zoned-time';

/** Inclusive local dates. */
export interface Period {
    from: LocalDate;
    to: LocalDate;
}

/** Returns the period of `dayCount` days whose last day is `to`. */
export function buildPeriod(to: LocalDate, dayCount: number): Period {
    return { from: addDays(to, 1 - dayCount), to };
}

export function countPeriodDays({ from, to }: Period): number {
    return countDaysBetween(from, to) + 1;
}

/** `start` is inclusive, `end` exclusive. */
export interface InstantRange {
    start: Instant;
    end: Instant;
}

export function toInstantRange(
    { from, to }: Period,
    timezone: string,
): InstantRange {
    return {
        start: getDayStart(from, timezone),
        end: getDayStart(addDays(to, 1), timezone),
    };
}
