import isDeepEqual from 'fast-deep-equal';
import { addDays, type LocalDate } from '../time/local-date';
import {
    addMinutes,
    toInstant,
    toLocalDate,
    type Instant,
} from '../time/zoned-time';
import type {
    DoseEvent,
    Medication,
    Schedule,
    ScheduleRevision,
} from './records';
import {
    getRevision,
    isWithinCourse,
    listScheduleTimes,
    normalizeSchedule,
} from './schedule';

interface ScheduleChange {
    medication: Medication;
    schedule: Schedule;
    /** The stored doses of `medication`, at least from the date of `changedAt`. */
    doseEvents: readonly DoseEvent[];
    /** When the user saved the change; precedes `now` for a queued edit. */
    changedAt: Instant;
    now: Instant;
    timezone: string;
}

/** Returns the first date that, at `instant`, has begun neither in `timezone` nor in the timezone of the schedule in force. */
export function getNextDate(
    medication: Medication,
    instant: Instant,
    timezone: string,
): LocalDate {
    const date = toLocalDate(instant, timezone);
    const scheduleDate = toLocalDate(
        instant,
        getRevision(medication, date).timezone,
    );
    return addDays(scheduleDate > date ? scheduleDate : date, 1);
}

/** True for a course that ends, one that starts or restarts, and a medication added on `date` and never marked. */
function canApplyImmediately(
    { medication, schedule, doseEvents, timezone }: ScheduleChange,
    date: LocalDate,
): boolean {
    if (schedule.endDate !== null && schedule.endDate < date) return true;
    const markedDoses = doseEvents.filter(
        (dose) => dose.date >= date && dose.marks.length > 0,
    );
    if (!isWithinCourse(getRevision(medication, date), date))
        return markedDoses.every(
            ({ time }) => time !== null && schedule.times.includes(time),
        );
    return (
        markedDoses.length === 0 &&
        toLocalDate(medication.createdAt, timezone) === date
    );
}

/** True if the change drops a slot of `today` that has come due, been marked or been moved. */
function dropsStartedDose(
    { medication, schedule, doseEvents, now }: ScheduleChange,
    today: LocalDate,
): boolean {
    const revision = getRevision(medication, today);
    const nextTimes = listScheduleTimes(schedule, today);
    return [
        ...listScheduleTimes(revision, today).filter(
            (time) => toInstant(today, time, revision.timezone) <= now,
        ),
        ...doseEvents
            .filter(({ date }) => date === today)
            .map(({ time }) => time),
    ].some((time) => time === null || !nextTimes.includes(time));
}

/** Returns the revisions to append for `change`, earliest first; none if the schedule is unchanged. */
export function planRevisions(change: ScheduleChange): ScheduleRevision[] {
    const { medication, schedule, changedAt, now, timezone } = change;
    if (isDeepEqual(schedule, normalizeSchedule(medication))) return [];
    const date = toLocalDate(changedAt, timezone);
    const nextRevision = {
        ...schedule,
        timezone,
        effectiveFrom: getNextDate(medication, changedAt, timezone),
    };

    if (canApplyImmediately(change, date)) {
        const revision = getRevision(medication, date);
        const previousTimes = listScheduleTimes(revision, date);
        // An added time that has already passed would be missed at once.
        const times = schedule.times.filter(
            (time) =>
                previousTimes.includes(time) ||
                addMinutes(toInstant(date, time, revision.timezone), 1) >
                    changedAt,
        );
        return [
            {
                ...schedule,
                times,
                timezone: revision.timezone,
                effectiveFrom: date,
            },
            nextRevision,
        ];
    }

    const today = toLocalDate(now, timezone);
    if (nextRevision.effectiveFrom > today) return [nextRevision];
    // The edit was queued past midnight, while the other devices followed the previous schedule.
    return [
        {
            ...nextRevision,
            effectiveFrom: dropsStartedDose(change, today)
                ? getNextDate(medication, now, timezone)
                : today,
        },
    ];
}

/** True while the schedule of the latest edit differs from the one in force on `today`. */
export function hasDeferredSchedule(
    medication: Medication,
    today: LocalDate,
): boolean {
    return !isDeepEqual(
        normalizeSchedule(medication),
        normalizeSchedule(getRevision(medication, today)),
    );
}
