import { sortBy } from '../collections';
import { listRecords, type RecordReader } from '../sync/reads';
import type { DateRange } from '../sync/records';
import { addDays, type LocalDate } from '../time/local-date';
import type { Period } from '../time/period';
import { getDayStart, toLocalDate, type Instant } from '../time/zoned-time';
import { MAX_DATE, MIN_DATE } from '../validation/fields';
import {
    countCoveredDays,
    getMovedDates,
    movePeriod,
    type CoveredDates,
} from './period';
import type {
    CalendarEvent,
    ChangeStamp,
    EventDetails,
    EventPeriod,
    OccurrenceOverride,
} from './records';
import { listPatternDates, type DatePattern } from './recurrence';

export interface Occurrence extends EventDetails, ChangeStamp, CoveredDates {
    /** Unique in the circle, and unchanged when the occurrence is moved. */
    key: string;
    event: CalendarEvent;
    /** The date on which the series schedules it; with the event's id, it addresses the occurrence. */
    date: LocalDate;
}

export type DetailsPredicate = (
    details: Pick<EventDetails, 'type' | 'assigneeId' | 'reminderMin'>,
) => boolean;

const occurrencesByEvent = new WeakMap<
    CalendarEvent,
    Map<string, Occurrence>
>();

function hasOwnPeriod(
    override: OccurrenceOverride,
): override is OccurrenceOverride & EventPeriod {
    return override.start !== undefined;
}

export function getStartDate(event: CalendarEvent): LocalDate {
    return toLocalDate(event.start, event.timezone);
}

export function getDatePattern(event: CalendarEvent): DatePattern | null {
    const { recurrence, anchorDate } = event;
    return (
        recurrence && { recurrence, anchorDate, startDate: getStartDate(event) }
    );
}

/** Events keep their dates and wall times when the circle's timezone changes. */
export function convertTimezone(
    event: CalendarEvent,
    timezone: string,
): CalendarEvent {
    if (event.timezone === timezone) return event;
    const convertPeriod = (period: EventPeriod): EventPeriod =>
        movePeriod(period, event.timezone, { timezone });
    const overrides = Object.entries(event.overrides).map(
        ([date, override]) => [
            date,
            hasOwnPeriod(override)
                ? { ...override, ...convertPeriod(override) }
                : override,
        ],
    );
    return {
        ...event,
        ...convertPeriod(event),
        timezone,
        overrides: Object.fromEntries(overrides),
    };
}

/** Lists the dates from `from` to `to` on which `event` schedules an occurrence, before overrides. */
export function listScheduledDates(
    event: CalendarEvent,
    from: LocalDate,
    to: LocalDate,
): LocalDate[] {
    const pattern = getDatePattern(event);
    if (!pattern)
        return [getStartDate(event)].filter(
            (date) => date >= from && date <= to,
        );
    const { repeatEndDate } = event;
    return listPatternDates(
        pattern,
        from,
        repeatEndDate && repeatEndDate < to ? repeatEndDate : to,
    );
}

export function isScheduledDate(
    event: CalendarEvent,
    date: LocalDate,
): boolean {
    return listScheduledDates(event, date, date).length > 0;
}

/** Omits the overrides after the series' end, which are retained for an undo of "delete this and following". */
export function listOverrideDates({
    overrides,
    repeatEndDate,
}: CalendarEvent): LocalDate[] {
    return Object.keys(overrides).filter(
        (date) => date <= (repeatEndDate ?? MAX_DATE),
    );
}

function calculateOccurrence(
    event: CalendarEvent,
    date: LocalDate,
    timezone: string,
): Occurrence {
    const override = event.overrides[date];
    const { title, type, location, assigneeId, reminderMin, notes } = override
        ? { ...event, ...override }
        : event;
    const { updatedBy, updatedAt } =
        override?.updatedAt && override.updatedAt >= (event.updatedAt ?? '')
            ? override
            : event;
    const [period, periodDate] =
        override && hasOwnPeriod(override)
            ? [override, undefined]
            : [event, date];
    return {
        key: event.recurrence ? `${event.id}-${date}` : event.id,
        event,
        date,
        title,
        type,
        location,
        assigneeId,
        reminderMin,
        notes,
        updatedBy,
        updatedAt,
        ...movePeriod(period, event.timezone, { date: periodDate, timezone }),
        ...getMovedDates(period, event.timezone, periodDate),
    };
}

/** `date` must be a scheduled date of `event`. Records are immutable, so the result is memoized and keeps its identity until `event` is replaced. */
export function buildOccurrence(
    event: CalendarEvent,
    date: LocalDate,
    timezone: string,
): Occurrence {
    const occurrences =
        occurrencesByEvent.get(event) ?? new Map<string, Occurrence>();
    const occurrence =
        occurrences.get(date + timezone) ??
        calculateOccurrence(event, date, timezone);
    occurrencesByEvent.set(event, occurrences.set(date + timezone, occurrence));
    return occurrence;
}

/** Lists the occurrences of `events` that cover a date from `from` to `to` and satisfy `isMatch`, in order of start. */
export function expandOccurrences(
    events: readonly CalendarEvent[],
    { from, to }: Period,
    timezone: string,
    isMatch: DetailsPredicate = () => true,
): Occurrence[] {
    const occurrences: Occurrence[] = [];
    for (const event of events) {
        if (event.firstDate > to || (event.lastDate ?? from) < from) continue;

        const minDate = addDays(
            from,
            1 - countCoveredDays(event, event.timezone),
        );
        const dates = new Set([
            ...(isMatch(event) ? listScheduledDates(event, minDate, to) : []),
            ...listOverrideDates(event).filter(
                (date) =>
                    event.overrides[date]?.start ||
                    (date >= minDate && date <= to),
            ),
        ]);
        for (const date of dates) {
            if (event.overrides[date]?.isDeleted) continue;
            const occurrence = buildOccurrence(event, date, timezone);
            if (
                occurrence.firstDate <= to &&
                occurrence.lastDate >= from &&
                isMatch(occurrence)
            )
                occurrences.push(occurrence);
        }
    }
    return sortBy(
        sortBy(occurrences, ({ key }) => key),
        ({ start }) => start,
    );
}

/** Returns the first `count` occurrences that have not ended at `instant`, however far ahead they are. */
export function listNextOccurrences(
    events: readonly CalendarEvent[],
    { instant, count }: { instant: Instant; count: number },
    timezone: string,
    isMatch?: DetailsPredicate,
): Occurrence[] {
    const from = toLocalDate(instant, timezone);
    for (let dayCount = 4; ; dayCount *= 2) {
        const to = addDays(from, dayCount);
        const occurrences = expandOccurrences(
            events,
            { from, to },
            timezone,
            isMatch,
        ).filter(({ start, end }) => end > instant || start === instant);
        if (occurrences.length >= count || to >= MAX_DATE)
            return occurrences.slice(0, count);
    }
}

export function hasOccurrenceIn(
    event: CalendarEvent,
    { from = MIN_DATE, to = MAX_DATE }: DateRange,
    timezone: string,
): boolean {
    if (!event.recurrence)
        return event.firstDate <= to && (event.lastDate ?? from) >= from;
    const instant = getDayStart(
        from > event.firstDate ? from : event.firstDate,
        timezone,
    );
    return listNextOccurrences([event], { instant, count: 1 }, timezone).some(
        ({ firstDate }) => firstDate <= to,
    );
}

/** Reads the events that can have an occurrence on or after `from`. */
export function* listEventsFrom(
    from: LocalDate,
): RecordReader<CalendarEvent[]> {
    return [
        ...(yield* listRecords('event', { from })),
        ...(yield* listRecords('event', { where: { lastDate: null } })),
    ];
}

/** The app URL of an event, or of its occurrence on `date`. */
export function getEventPath(id: string, date?: LocalDate): string {
    return `/calendar/events/${id}${date ? `?date=${date}` : ''}`;
}
