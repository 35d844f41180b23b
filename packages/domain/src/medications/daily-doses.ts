import { addDays, MINUTES_PER_DAY } from '../time/local-date';
import {
    addMinutes,
    countMinutesBetween,
    getDayStart,
    toInstant,
    toLocalDate,
    type Instant,
} from '../time/zoned-time';
import { getEffectiveState, listActiveMarks, listGivenMarks } from './marks';
import type { DoseEvent, DoseMark } from './records';

/** A mark made longer than this before the dose's time needs a confirmation. */
const EARLY_MARK_MINUTES = 120;
const RECENT_GIVEN_MINUTES = 120;
const NIGHT_START_TIME = '18:00';

export interface MarkedDose {
    dose: DoseEvent;
    mark: DoseMark;
}

export function isEarly(dose: DoseEvent, now: Instant): boolean {
    return countMinutesBetween(now, dose.scheduledAt) > EARLY_MARK_MINUTES;
}

/** Tomorrow's doses are read-only, except within two hours of their time. */
export function isMarkable(
    dose: DoseEvent,
    now: Instant,
    timezone: string,
): boolean {
    return (
        !isEarly(dose, now) ||
        toLocalDate(dose.scheduledAt, timezone) === toLocalDate(now, timezone)
    );
}

/**
 * Selects yesterday's evening doses that were unresolved at midnight. Each is dropped when the same time tonight
 * comes due, so the two are never offered together.
 */
export function selectLastNightDoses<Dose extends DoseEvent>(
    doses: readonly Dose[],
    now: Instant,
    timezone: string,
): Dose[] {
    const today = toLocalDate(now, timezone);
    const nightStart = toInstant(
        addDays(today, -1),
        NIGHT_START_TIME,
        timezone,
    );
    const midnight = getDayStart(today, timezone);
    return doses.filter(
        (dose) =>
            dose.time !== null &&
            dose.scheduledAt >= nightStart &&
            dose.scheduledAt < midnight &&
            countMinutesBetween(dose.scheduledAt, now) <
                MINUTES_PER_DAY - EARLY_MARK_MINUTES &&
            listActiveMarks(dose).every((mark) => mark.recordedAt >= midnight),
    );
}

export function findLastGivenDose(
    doseEvents: readonly DoseEvent[],
): MarkedDose | undefined {
    let last: MarkedDose | undefined;
    for (const dose of doseEvents) {
        for (const mark of listGivenMarks(dose)) {
            if (!last || mark.actedAt > last.mark.actedAt)
                last = { dose, mark };
        }
    }
    return last;
}

/** Counts the Given marks of the 24 hours before `now`. */
export function countRecentGivenMarks(
    doseEvents: readonly DoseEvent[],
    now: Instant,
): number {
    const start = addMinutes(now, -MINUTES_PER_DAY);
    return doseEvents
        .flatMap(listGivenMarks)
        .filter((mark) => mark.actedAt > start).length;
}

/** Returns the latest Given of `medicationId` within two hours before `now`, as when an earlier dose was given late. */
export function findRecentGivenMark(
    doseEvents: readonly DoseEvent[],
    medicationId: string,
    now: Instant,
): DoseMark | undefined {
    const start = addMinutes(now, -RECENT_GIVEN_MINUTES);
    const isRecent = ({ actedAt }: DoseMark): boolean => actedAt > start;
    const mark = findLastGivenDose(
        doseEvents.filter(
            (dose) =>
                dose.medicationId === medicationId && dose.marks.some(isRecent),
        ),
    )?.mark;
    return mark && isRecent(mark) ? mark : undefined;
}

export function countGivenDoses(doses: readonly DoseEvent[]): number {
    return doses.filter((dose) => getEffectiveState(dose) === 'given').length;
}
