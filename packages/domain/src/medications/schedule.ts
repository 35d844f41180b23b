import { sortBy } from '../collections';
import {
    addDays,
    countDaysBetween,
    getWeekday,
    listDates,
    type LocalDate,
    type LocalTime,
} from '../time/local-date';
import { toInstant, type Instant } from '../time/zoned-time';
import { normalizeTypedText } from '../validation/typed-text';
import type {
    Interruption,
    Medication,
    MedicationLabel,
    MedicationStatus,
    MedicationVersion,
    Schedule,
    ScheduleRevision,
} from './records';

export const MAX_INTERVAL_DAYS = 365;

/** Returns only the schedule fields of `source`, sorted, deduplicated and cleared where its frequency does not use them. */
export function normalizeSchedule(source: Schedule): Schedule {
    const { frequency, startDate, endDate } = source;
    return {
        frequency,
        times:
            frequency === 'asNeeded' ? [] : [...new Set(source.times)].sort(),
        repeatDays:
            frequency === 'weekdays'
                ? [...new Set(source.repeatDays)].sort()
                : [],
        intervalDays: frequency === 'interval' ? source.intervalDays : null,
        startDate,
        endDate,
    };
}

export function extractVersion(source: MedicationVersion): MedicationVersion {
    const { name, doseText } = source;
    return { name, doseText, ...normalizeSchedule(source) };
}

export function getRevision(
    medication: Pick<Medication, 'revisions'>,
    date: LocalDate,
): ScheduleRevision {
    return medication.revisions.reduce((current, revision) =>
        revision.effectiveFrom <= date ? revision : current,
    );
}

export function isWithinCourse(
    { startDate, endDate }: Schedule,
    date: LocalDate,
): boolean {
    return date >= startDate && (endDate === null || date <= endDate);
}

export function listScheduleTimes(
    schedule: Schedule,
    date: LocalDate,
): LocalTime[] {
    const isDoseDate =
        isWithinCourse(schedule, date) &&
        (schedule.frequency !== 'weekdays' ||
            schedule.repeatDays.includes(getWeekday(date))) &&
        (schedule.intervalDays === null ||
            countDaysBetween(schedule.startDate, date) %
                schedule.intervalDays ===
                0);
    return isDoseDate ? schedule.times : [];
}

/** Returns the first slot of `revisions` after `now`, regardless of marks, moves and interruptions. */
export function findNextSlotTime(
    revisions: ScheduleRevision[],
    today: LocalDate,
    now: Instant,
): Instant | undefined {
    const startDate = revisions.at(-1)?.startDate ?? today;
    const from = startDate > today ? startDate : today;
    for (const date of [
        today,
        ...listDates(from, addDays(from, MAX_INTERVAL_DAYS)),
    ]) {
        const revision = getRevision({ revisions }, date);
        const instant = listScheduleTimes(revision, date)
            .map((time) => toInstant(date, time, revision.timezone))
            .find((candidate) => candidate > now);
        if (instant) return instant;
    }
    return undefined;
}

/** Resolves each field by its own changes, because queued edits of different fields can arrive out of order. */
export function getLabel(
    medication: Medication,
    instant: Instant,
): MedicationLabel {
    const { previousVersions } = medication;
    const getValue = (field: keyof MedicationLabel): string => {
        const replacedVersion = previousVersions.find(
            (version, index) =>
                instant < version.until &&
                version[field] !==
                    (previousVersions[index + 1] ?? medication)[field],
        );
        return (replacedVersion ?? medication)[field];
    };
    return { name: getValue('name'), doseText: getValue('doseText') };
}

/** Compares two names or dose texts, ignoring case and spacing. */
export function isSameText(left: string, right: string): boolean {
    return (
        normalizeTypedText(left).toLowerCase() ===
        normalizeTypedText(right).toLowerCase()
    );
}

/** Returns the instant at which the current dose text replaced another. */
export function findDoseChangeTime({
    doseText,
    previousVersions,
}: Medication): Instant | undefined {
    return previousVersions
        .filter((version) => version.doseText !== doseText)
        .at(-1)?.until;
}

export function isInterrupted(
    medication: Medication,
    instant: Instant,
): boolean {
    return medication.interruptions.some(
        ({ from, until }) =>
            from <= instant && (until === null || instant < until),
    );
}

export function findOpenInterruption(
    medication: Medication,
): Interruption | undefined {
    return medication.interruptions.find(({ until }) => until === null);
}

/** `ended` means that `endDate` has passed. */
export function getMedicationStatus(
    medication: Medication,
    today: LocalDate,
): MedicationStatus | 'ended' {
    const status = findOpenInterruption(medication)?.status ?? 'active';
    return status !== 'stopped' &&
        medication.endDate !== null &&
        medication.endDate < today
        ? 'ended'
        : status;
}

/** True for an active or a paused medication. */
export function isCurrentMedication(
    medication: Medication,
    today: LocalDate,
): boolean {
    return ['active', 'paused'].includes(
        getMedicationStatus(medication, today),
    );
}

export function isAvailableAsNeeded(
    medication: Medication,
    today: LocalDate,
): boolean {
    const revision = getRevision(medication, today);
    return (
        medication.active &&
        revision.frequency === 'asNeeded' &&
        isWithinCourse(revision, today)
    );
}

function findNearestTime(
    times: LocalTime[],
    target: LocalTime,
): LocalTime | undefined {
    const toMinutes = (time: LocalTime): number =>
        Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
    return sortBy(times, (time) =>
        Math.abs(toMinutes(time) - toMinutes(target)),
    )[0];
}

/**
 * Maps `time`, sent by a device that applied another revision on `date`, to the slot that replaces it, so that both
 * devices address one dose. The mapping is one-to-one; a time without a counterpart maps to itself.
 * Returns undefined if no revision has a dose at `time` on `date`.
 */
export function resolveSlotTime(
    medication: Medication,
    date: LocalDate,
    time: LocalTime,
): LocalTime | undefined {
    const currentTimes = listScheduleTimes(getRevision(medication, date), date);
    if (currentTimes.includes(time)) return time;
    const deviceTimes = medication.revisions
        .map((revision) => listScheduleTimes(revision, date))
        .filter((times) => times.includes(time))
        .at(-1);
    if (!deviceTimes) return undefined;

    const sourceTimes = deviceTimes.filter(
        (item) => !currentTimes.includes(item),
    );
    const targetTimes = currentTimes.filter(
        (item) => !deviceTimes.includes(item),
    );
    if (sourceTimes.length === targetTimes.length)
        return targetTimes[sourceTimes.indexOf(time)];
    const nearestTime = findNearestTime(targetTimes, time);
    return nearestTime && findNearestTime(sourceTimes, nearestTime) === time
        ? nearestTime
        : time;
}
