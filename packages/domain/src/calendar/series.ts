import isDeepEqual from 'fast-deep-equal';
import { applyPatch, pickChangedFields } from '../collections';
import { createValidationError } from '../errors';
import { findRecord, findStoredRecord, type RecordReader } from '../sync/reads';
import { addDays, countDaysBetween, type LocalDate } from '../time/local-date';
import { getDayStart, type Instant } from '../time/zoned-time';
import { parsePeriod, patchEventFields, updateDateBounds } from './event-rules';
import {
    buildOccurrence,
    convertTimezone,
    getDatePattern,
    getStartDate,
    isScheduledDate,
    listNextOccurrences,
    listScheduledDates,
    type Occurrence,
} from './occurrences';
import { PERIOD_FIELDS, movePeriod } from './period';
import type { CalendarEvent, ChangeStamp, OccurrenceOverride } from './records';
import { findFirstPatternDate } from './recurrence';
import type { EventPatch } from './schemas';

/** Bounds the size of one record. */
const MAX_OVERRIDE_COUNT = 1000;

type OverridePatch = Omit<OccurrenceOverride, keyof ChangeStamp>;

export function isFirstOccurrence(
    event: CalendarEvent,
    date: LocalDate,
): boolean {
    const pattern = getDatePattern(event);
    return !pattern || findFirstPatternDate(pattern) === date;
}

/** Applies `patch` to a whole event. An override stays on its date if that is still scheduled, else moves with the start, else is dropped. */
export function patchSeries(
    event: CalendarEvent,
    patch: EventPatch,
): CalendarEvent {
    const patched = patchEventFields(event, patch);
    const dayCount = countDaysBetween(
        getStartDate(event),
        getStartDate(patched),
    );
    if (dayCount === 0 && isDeepEqual(patched.recurrence, event.recurrence))
        return patched;

    const overrides: CalendarEvent['overrides'] = {};
    for (const [date, override] of Object.entries(
        patched.recurrence ? event.overrides : {},
    )) {
        const shiftedDate = addDays(date, dayCount);
        if (isScheduledDate(patched, date)) overrides[date] = override;
        else if (isScheduledDate(patched, shiftedDate))
            overrides[shiftedDate] ??= override;
    }
    return updateDateBounds({ ...patched, overrides });
}

/** Drops the fields of `override` that equal those of the series, so they follow its later edits again. */
function omitInheritedFields(
    override: OccurrenceOverride,
    event: CalendarEvent,
    date: LocalDate,
): OccurrenceOverride {
    const scheduled = buildOccurrence(
        { ...event, overrides: {} },
        date,
        event.timezone,
    );
    const { updatedBy, updatedAt } = override;
    return {
        ...pickChangedFields({ ...scheduled, isDeleted: false }, override, [
            PERIOD_FIELDS,
        ]),
        updatedBy,
        updatedAt,
    };
}

/** Applies `patch` to the occurrence of a series on `date`. Returns `event` itself if nothing changes. */
export function overrideOccurrence(
    event: CalendarEvent,
    date: LocalDate,
    patch: OverridePatch,
    stamp: ChangeStamp,
): CalendarEvent {
    const previous = event.overrides[date];
    const occurrence = {
        ...buildOccurrence(event, date, event.timezone),
        isDeleted: previous?.isDeleted ?? false,
    };
    const patched = applyPatch(occurrence, patch);
    const hasPeriod =
        (patch.start ?? patch.end ?? patch.isAllDay) !== undefined;
    const period = hasPeriod ? parsePeriod(patched, event) : {};
    if (isDeepEqual({ ...patched, ...period }, occurrence)) return event;

    if (
        !previous &&
        Object.keys(event.overrides).length >= MAX_OVERRIDE_COUNT
    ) {
        throw createValidationError({
            path: 'date',
            code: 'too_many_overrides',
            params: { max: MAX_OVERRIDE_COUNT },
            message: `date ${date} would exceed ${MAX_OVERRIDE_COUNT} overrides in series "${event.id}"`,
        });
    }
    const override = applyPatch<OccurrenceOverride>(
        { ...previous, ...stamp },
        { ...patch, ...period },
    );
    return updateDateBounds({
        ...event,
        overrides: {
            ...event.overrides,
            [date]: omitInheritedFields(override, event, date),
        },
    });
}

/** Ends a series before `date`. */
export function truncateSeries(
    event: CalendarEvent,
    date: LocalDate,
): CalendarEvent {
    return updateDateBounds({
        ...event,
        recurrence: event.recurrence && {
            ...event.recurrence,
            untilDate: addDays(date, -1),
            occurrenceCount: null,
        },
    });
}

/** Splits a series at the scheduled `date`, which must not be its first: `head` keeps the id and the earlier occurrences. */
export function splitSeries(
    event: CalendarEvent,
    date: LocalDate,
    tailId: string,
): { head: CalendarEvent; tail: CalendarEvent } {
    const { recurrence, timezone } = event;
    const startDate = getStartDate(event);
    const pickOverrides = (isInTail: boolean): CalendarEvent['overrides'] =>
        Object.fromEntries(
            Object.entries(event.overrides).filter(([key]) =>
                isInTail ? key >= date : key < date,
            ),
        );
    return {
        head: truncateSeries(
            {
                ...event,
                overrides: pickOverrides(false),
                continuation: { id: tailId, date },
            },
            date,
        ),
        tail: updateDateBounds({
            ...event,
            ...movePeriod(event, timezone, { date }),
            id: tailId,
            overrides: pickOverrides(true),
            recurrence: recurrence && {
                ...recurrence,
                occurrenceCount:
                    recurrence.occurrenceCount &&
                    recurrence.occurrenceCount -
                        listScheduledDates(event, startDate, addDays(date, -1))
                            .length,
            },
        }),
    };
}

/**
 * Returns the event that holds the occurrence `date` of the event `id`, in `timezone`. It follows splits, so a write
 * that was queued before another member's "this and following" reaches its occurrence. A single event matches any date.
 */
export function* findOccurrenceOwner(
    id: string,
    date: LocalDate,
    timezone: string,
): RecordReader<CalendarEvent | undefined> {
    let stored = yield* findStoredRecord('event', id);
    while (stored) {
        const { record: event, isDeleted } = stored;
        const nextId =
            event.continuation && date >= event.continuation.date
                ? event.continuation.id
                : null;
        if (
            !isDeleted &&
            (event.recurrence ? isScheduledDate(event, date) : !nextId)
        )
            return convertTimezone(event, timezone);
        stored = nextId ? yield* findStoredRecord('event', nextId) : undefined;
    }
    return undefined;
}

/** Without `date`, returns the next occurrence of the event `id`, or the first of an event that has ended. */
export function* findOccurrence(
    id: string,
    date: LocalDate | undefined,
    { now, timezone }: { now: Instant; timezone: string },
): RecordReader<Occurrence | undefined> {
    if (date) {
        const owner = yield* findOccurrenceOwner(id, date, timezone);
        if (!owner || owner.overrides[date]?.isDeleted) return undefined;
        return buildOccurrence(
            owner,
            owner.recurrence ? date : getStartDate(owner),
            timezone,
        );
    }
    const event = yield* findRecord('event', id);
    return (
        event &&
        [now, getDayStart(event.firstDate, timezone)].flatMap((instant) =>
            listNextOccurrences(
                [convertTimezone(event, timezone)],
                { instant, count: 1 },
                timezone,
            ),
        )[0]
    );
}
