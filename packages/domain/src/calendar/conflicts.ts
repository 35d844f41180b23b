import { DomainError } from '../errors';
import type { MutationContext } from '../sync/mutation';
import { addDays } from '../time/local-date';
import { toLocalDate } from '../time/zoned-time';
import { parseInput } from '../validation/parse-input';
import { buildEvent } from './event-rules';
import { expandOccurrences, type Occurrence } from './occurrences';
import { hasOverlap } from './period';
import type { CalendarEvent } from './records';
import { newEventSchema, type EventInput } from './schemas';

const CHECKED_DAY_COUNT = 90;

/** Returns the first occurrence of another event that the assignee of `draft` has at the same time; undefined also for an invalid `draft`. */
export function findAssigneeConflict(
    events: readonly CalendarEvent[],
    draft: EventInput,
    context: Omit<MutationContext, 'mutationId'>,
): Occurrence | undefined {
    if (!draft.assigneeId) return undefined;
    let event: CalendarEvent;
    try {
        event = buildEvent(parseInput(newEventSchema, draft), context);
    } catch (error) {
        if (error instanceof DomainError) return undefined;
        throw error;
    }

    const { now, timezone } = context;
    const today = toLocalDate(now, timezone);
    const from =
        event.recurrence && event.firstDate < today ? today : event.firstDate;
    const range = {
        from,
        to:
            (!event.recurrence && event.lastDate) ||
            addDays(from, CHECKED_DAY_COUNT),
    };
    const occurrences = expandOccurrences([event], range, timezone);
    return expandOccurrences(
        events.filter(({ id }) => id !== event.id),
        range,
        timezone,
        ({ assigneeId }) => assigneeId === event.assigneeId,
    ).find((other) =>
        occurrences.some((occurrence) => hasOverlap(occurrence, other)),
    );
}
