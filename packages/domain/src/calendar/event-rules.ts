import { applyPatch, sortBy } from '../collections';
import { createValidationError } from '../errors';
import type { MutationContext } from '../sync/mutation';
import { toLocalDate } from '../time/zoned-time';
import {
    buildOccurrence,
    getDatePattern,
    getStartDate,
    listOverrideDates,
} from './occurrences';
import { countCoveredDays, normalizePeriod } from './period';
import type { CalendarEvent, EventPeriod, Recurrence } from './records';
import { findFirstPatternDate, findRepeatEndDate } from './recurrence';
import type { EventInput, EventPatch, RecurrenceInput } from './schemas';

const MAX_EVENT_DAYS = 366;
const MAX_REPEATED_EVENT_DAYS = 31;

/** Returns `period` normalized, or throws if it is reversed or too long. */
export function parsePeriod(
    period: EventPeriod,
    { recurrence, timezone }: CalendarEvent,
): EventPeriod {
    if (period.end < period.start) {
        throw createValidationError({
            path: 'end',
            code: 'end_before_start',
            message: `end must not be before start (${period.start}), received ${period.end}`,
        });
    }
    const max = recurrence ? MAX_REPEATED_EVENT_DAYS : MAX_EVENT_DAYS;
    if (countCoveredDays(period, timezone) > max) {
        throw createValidationError({
            path: 'end',
            code: 'event_too_long',
            params: { max },
            message: `end must be within ${max} days of start (${period.start}), received ${period.end}`,
        });
    }
    return normalizePeriod(period, timezone);
}

export function normalizeRecurrence({
    frequency,
    interval,
    weekdays,
    monthlyMode,
    untilDate,
    occurrenceCount,
}: RecurrenceInput): Recurrence {
    return {
        frequency,
        interval: interval ?? 1,
        weekdays:
            frequency === 'weekly' && weekdays
                ? sortBy(new Set(weekdays), Number)
                : null,
        monthlyMode: frequency === 'monthly' ? (monthlyMode ?? null) : null,
        untilDate: untilDate ?? null,
        occurrenceCount: occurrenceCount ?? null,
    };
}

/** Recomputes `repeatEndDate`, `firstDate` and `lastDate`. */
export function updateDateBounds(event: CalendarEvent): CalendarEvent {
    const pattern = getDatePattern(event);
    const startDate = getStartDate(event);
    const repeatEndDate = pattern ? findRepeatEndDate(pattern) : startDate;
    const coveredDates = [
        startDate,
        repeatEndDate ?? startDate,
        ...listOverrideDates({ ...event, repeatEndDate }).filter(
            (date) => event.overrides[date]?.start,
        ),
    ]
        .flatMap((date) => [
            buildOccurrence(event, date, event.timezone),
            buildOccurrence({ ...event, overrides: {} }, date, event.timezone),
        ])
        .flatMap(({ firstDate, lastDate }) => [firstDate, lastDate])
        .sort();
    return {
        ...event,
        repeatEndDate,
        firstDate: coveredDates[0] ?? startDate,
        lastDate: repeatEndDate && (coveredDates.at(-1) ?? repeatEndDate),
    };
}

function getAnchorKey(event: CalendarEvent): string {
    return [
        getStartDate(event),
        event.recurrence?.frequency,
        event.recurrence?.monthlyMode ?? 'date',
    ].join();
}

/** Applies `patch` to the fields of `event`, leaving its overrides as they are. Throws for an invalid period or a series without occurrences. */
export function patchEventFields(
    event: CalendarEvent,
    { recurrence, ...details }: EventPatch,
): CalendarEvent {
    const merged = applyPatch(event, {
        ...details,
        recurrence: recurrence && normalizeRecurrence(recurrence),
    });
    const patched = {
        ...merged,
        ...parsePeriod(merged, merged),
        anchorDate:
            getAnchorKey(merged) === getAnchorKey(event)
                ? event.anchorDate
                : getStartDate(merged),
    };
    const pattern = getDatePattern(patched);
    if (pattern && !findFirstPatternDate(pattern)) {
        throw createValidationError({
            path: 'recurrence.untilDate',
            code: 'no_occurrence',
            message: `recurrence.untilDate must not be before the first occurrence, received ${pattern.recurrence.untilDate}`,
        });
    }
    return updateDateBounds(patched);
}

export function buildEvent(
    { id, ...fields }: EventInput,
    { circleId, actor, now, timezone }: Omit<MutationContext, 'mutationId'>,
): CalendarEvent {
    const { title, type, start, end } = fields;
    const startDate = toLocalDate(start, timezone);
    return patchEventFields(
        {
            id,
            circleId,
            title,
            type,
            start,
            end,
            isAllDay: false,
            location: null,
            assigneeId: null,
            reminderMin: null,
            notes: null,
            recurrence: null,
            overrides: {},
            timezone,
            anchorDate: startDate,
            continuation: null,
            repeatEndDate: startDate,
            firstDate: startDate,
            lastDate: startDate,
            createdBy: actor.id,
            createdAt: now,
            updatedBy: null,
            updatedAt: null,
        },
        fields,
    );
}
