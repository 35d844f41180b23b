import type { Occurrence } from '@marva/domain/calendar/occurrences';
import { getCoveredDates, movePeriod } from '@marva/domain/calendar/period';
import type {
    EventDetails,
    EventType,
    Frequency,
    MonthlyMode,
    Recurrence,
} from '@marva/domain/calendar/records';
import type { EventInput } from '@marva/domain/calendar/schemas';
import { splitSeries } from '@marva/domain/calendar/series';
import { sortBy } from '@marva/domain/collections';
import {
    addDays,
    getWeekday,
    type LocalDate,
    type LocalTime,
} from '@marva/domain/time/local-date';
import {
    addMinutes,
    countMinutesBetween,
    toInstant,
    toLocalDateTime,
    type Instant,
} from '@marva/domain/time/zoned-time';
import { normalizeTypedText } from '@marva/domain/validation/typed-text';
import type { SeriesScope } from './mutations';

/** What a form starts from. */
export interface EventDraft extends EventDetails {
    recurrence?: Recurrence | null;
    anchorDate?: LocalDate;
}

export interface EventFormValues {
    title: string;
    type: EventType;
    isAllDay: boolean;
    startDate: LocalDate;
    startTime: LocalTime;
    /** The last day of an all-day event. */
    endDate: LocalDate;
    endTime: LocalTime;
    location: string;
    assigneeId: string | null;
    reminderMin: number | null;
    notes: string;
    frequency: Frequency | null;
    interval: string;
    weekdays: number[];
    monthlyMode: MonthlyMode;
    repeatEnd: 'never' | 'date' | 'count';
    untilDate: LocalDate;
    occurrenceCount: string;
}

const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '10:00';
const DEFAULT_REMINDER_MINUTES = 60;
const DEFAULT_REPEAT_DAY_COUNT = 90;
const DEFAULT_OCCURRENCE_COUNT = 10;

/** One hour on `date`: from the next full hour if that is today. */
export function buildNewDraft(
    date: LocalDate,
    now: Instant,
    timezone: string,
): EventDraft {
    const current = toLocalDateTime(now, timezone);
    const nextHour = Math.min(Number(current.time.slice(0, 2)) + 1, 23);
    const start = toInstant(
        date,
        date === current.date
            ? `${String(nextHour).padStart(2, '0')}:00`
            : DEFAULT_START_TIME,
        timezone,
    );
    return {
        title: '',
        type: 'appointment',
        start,
        end: addMinutes(start, 60),
        isAllDay: false,
        location: null,
        assigneeId: null,
        reminderMin: DEFAULT_REMINDER_MINUTES,
        notes: null,
    };
}

/** A single event like `occurrence`; the copy of a past one starts today. */
export function buildDuplicateDraft(
    occurrence: Occurrence,
    today: LocalDate,
    timezone: string,
): EventDraft {
    return occurrence.firstDate < today
        ? {
              ...occurrence,
              ...movePeriod(occurrence, timezone, { date: today }),
          }
        : occurrence;
}

export function buildEditDraft(
    occurrence: Occurrence,
    scope: SeriesScope,
): EventDraft {
    const { event, date } = occurrence;
    if (scope === 'following') return splitSeries(event, date, event.id).tail;
    return scope === 'this' ? occurrence : event;
}

export function toFormValues(
    draft: EventDraft,
    timezone: string,
): EventFormValues {
    const { title, type, isAllDay, assigneeId, reminderMin, recurrence } =
        draft;
    const start = toLocalDateTime(draft.start, timezone);
    const end = toLocalDateTime(draft.end, timezone);
    return {
        title,
        type,
        isAllDay,
        assigneeId,
        reminderMin,
        startDate: start.date,
        startTime: isAllDay ? DEFAULT_START_TIME : start.time,
        endDate: isAllDay
            ? getCoveredDates(draft, timezone).lastDate
            : end.date,
        endTime: isAllDay ? DEFAULT_END_TIME : end.time,
        location: draft.location ?? '',
        notes: draft.notes ?? '',
        frequency: recurrence?.frequency ?? null,
        interval: String(recurrence?.interval ?? 1),
        weekdays: recurrence?.weekdays ?? [getWeekday(start.date)],
        monthlyMode: recurrence?.monthlyMode ?? 'date',
        repeatEnd: recurrence?.occurrenceCount
            ? 'count'
            : recurrence?.untilDate
              ? 'date'
              : 'never',
        untilDate:
            recurrence?.untilDate ??
            addDays(start.date, DEFAULT_REPEAT_DAY_COUNT),
        occurrenceCount: String(
            recurrence?.occurrenceCount ?? DEFAULT_OCCURRENCE_COUNT,
        ),
    };
}

type NumberReader = (name: 'interval' | 'occurrenceCount') => number;

/** The default `readNumber` serves previews: it reports nothing, and reads text that is not a number as NaN. */
export function toRecurrenceInput(
    values: EventFormValues,
    readNumber: NumberReader = (name) =>
        Number(normalizeTypedText(values[name])),
): Recurrence | null {
    const { frequency, repeatEnd } = values;
    return (
        frequency && {
            frequency,
            interval: readNumber('interval'),
            weekdays:
                frequency === 'weekly' ? sortBy(values.weekdays, Number) : null,
            monthlyMode: frequency === 'monthly' ? values.monthlyMode : null,
            untilDate: repeatEnd === 'date' ? values.untilDate : null,
            occurrenceCount:
                repeatEnd === 'count' ? readNumber('occurrenceCount') : null,
        }
    );
}

export function toEventInput(
    id: string,
    values: EventFormValues,
    timezone: string,
    readNumber?: NumberReader,
): EventInput {
    const { title, type, isAllDay, location, assigneeId, reminderMin, notes } =
        values;
    return {
        id,
        title,
        type,
        isAllDay,
        assigneeId,
        reminderMin,
        location: location || null,
        notes: notes || null,
        start: toInstant(
            values.startDate,
            isAllDay ? '00:00' : values.startTime,
            timezone,
        ),
        end: toInstant(
            values.endDate,
            isAllDay ? '23:59' : values.endTime,
            timezone,
        ),
        recurrence: toRecurrenceInput(values, readNumber),
    };
}

/** Returns the fields that follow a move of the start from `previous`: the end keeps the duration, and a single weekday becomes the new one. */
export function shiftDependentValues(
    values: EventFormValues,
    previous: Pick<EventFormValues, 'startDate' | 'startTime'>,
): Pick<EventFormValues, 'endDate' | 'endTime' | 'weekdays' | 'untilDate'> {
    // Wall times are read as UTC, so a clock change between the two starts has no effect.
    const minuteCount = countMinutesBetween(
        toInstant(previous.startDate, previous.startTime, 'UTC'),
        toInstant(values.startDate, values.startTime, 'UTC'),
    );
    const end = toLocalDateTime(
        addMinutes(
            toInstant(values.endDate, values.endTime, 'UTC'),
            minuteCount,
        ),
        'UTC',
    );
    const isOnStartWeekday =
        values.weekdays.length === 1 &&
        values.weekdays[0] === getWeekday(previous.startDate);
    return {
        endDate: end.date,
        endTime: end.time,
        weekdays: isOnStartWeekday
            ? [getWeekday(values.startDate)]
            : values.weekdays,
        untilDate:
            values.repeatEnd === 'date'
                ? values.untilDate
                : addDays(values.startDate, DEFAULT_REPEAT_DAY_COUNT),
    };
}
