import { deriveId } from '../ids';
import { putRecord, type RecordWrite } from '../sync/mutation';
import type { RecordReader } from '../sync/reads';
import { toLocalDate, type Instant } from '../time/zoned-time';
import {
    buildOccurrence,
    listEventsFrom,
    listNextOccurrences,
} from './occurrences';
import type { CalendarEvent } from './records';
import { isFirstOccurrence, splitSeries } from './series';

interface RemovalContext {
    now: Instant;
    timezone: string;
}

function unassignOverrides(
    event: CalendarEvent,
    userId: string,
    { now, timezone }: RemovalContext,
): CalendarEvent {
    const entries = Object.entries(event.overrides).flatMap(
        ([date, override]) => {
            const { assigneeId, end } = buildOccurrence(event, date, timezone);
            return assigneeId === userId && end > now
                ? [[date, { ...override, assigneeId: null }] as const]
                : [];
        },
    );
    return entries.length === 0
        ? event
        : {
              ...event,
              overrides: { ...event.overrides, ...Object.fromEntries(entries) },
          };
}

/** A series that has begun is split, so that its past occurrences keep their assignee. */
function unassignSeries(
    event: CalendarEvent,
    userId: string,
    { now, timezone }: RemovalContext,
): CalendarEvent[] {
    if (event.assigneeId !== userId) return [event];
    const [next] = listNextOccurrences(
        [{ ...event, overrides: {} }],
        { instant: now, count: 1 },
        timezone,
    );
    if (!next) return [event];
    if (isFirstOccurrence(event, next.date))
        return [{ ...event, assigneeId: null }];
    const { head, tail } = splitSeries(
        event,
        next.date,
        deriveId(event.id, userId, now),
    );
    return [head, { ...tail, assigneeId: null }];
}

/** Returns the writes that leave every occurrence of `userId` that has not ended without an assignee. */
export function* unassignFutureEvents(
    userId: string,
    context: RemovalContext,
): RecordReader<RecordWrite[]> {
    const events = yield* listEventsFrom(
        toLocalDate(context.now, context.timezone),
    );
    return events.flatMap((event) =>
        unassignSeries(
            unassignOverrides(event, userId, context),
            userId,
            context,
        )
            .filter((result) => result !== event)
            .map((result) => putRecord('event', result)),
    );
}
