import isDeepEqual from 'fast-deep-equal';
import { createAssignmentReader } from '../circles/assignment';
import { createNotFoundError, createValidationError } from '../errors';
import type { NotificationText } from '../notifications/notification';
import {
    NO_WRITES,
    putRecord,
    type MutationContext,
    type MutationOutcome,
} from '../sync/mutation';
import { findRecord, type RecordReader } from '../sync/reads';
import type { LocalDate } from '../time/local-date';
import { MAX_DATE } from '../validation/fields';
import { assertNoUnseenOverride, mergeSeriesPatch } from './concurrent-edits';
import { buildOccurrence, getEventPath } from './occurrences';
import type { CalendarEvent, ChangeStamp, EventDetails } from './records';
import type { EventPatch, ExpectedValues } from './schemas';
import { overrideOccurrence } from './series';

const ASSIGNMENT_TEXT: NotificationText = {
    en: {
        title: 'An event was assigned to you',
        body: 'Open Marva to see when.',
    },
    he: { title: 'אירוע חדש באחריותך', body: 'הפרטים מחכים במרווה.' },
    ar: { title: 'موعد جديد بعهدتك', body: 'التفاصيل في مارفا.' },
    ru: { title: 'Вам поручено событие', body: 'Подробности — в Марве.' },
};

export function createChangeStamp({
    actor,
    now,
}: MutationContext): ChangeStamp {
    return { updatedBy: actor.id, updatedAt: now };
}

export const prepareAssignment = createAssignmentReader(ASSIGNMENT_TEXT);

/** Refuses to extend the head of a split series over its continuation, which would double those occurrences. */
function* assertEndsBeforeContinuation({
    continuation,
    recurrence,
    repeatEndDate,
}: CalendarEvent): RecordReader<void> {
    if (
        !continuation ||
        !recurrence ||
        (repeatEndDate ?? MAX_DATE) < continuation.date
    )
        return;
    if (yield* findRecord('event', continuation.id)) {
        throw createValidationError({
            path: 'recurrence',
            code: 'overlaps_continuation',
            message: `recurrence must end before ${continuation.date}, when series "${continuation.id}" takes over`,
        });
    }
}

export function* writeSeriesPatch(
    event: CalendarEvent,
    patch: EventPatch,
    context: MutationContext,
    expectedValues?: ExpectedValues,
): RecordReader<MutationOutcome> {
    const patched = yield* mergeSeriesPatch(event, patch, expectedValues);
    if (isDeepEqual(patched, event)) return NO_WRITES;
    yield* assertEndsBeforeContinuation(patched);
    return {
        writes: [
            putRecord('event', { ...patched, ...createChangeStamp(context) }),
        ],
        notifications: yield* prepareAssignment(
            event.assigneeId,
            patch.assigneeId,
            getEventPath(event.id),
            context,
        ),
    };
}

export function* writeOccurrencePatch(
    event: CalendarEvent,
    date: LocalDate,
    patch: Partial<EventDetails>,
    context: MutationContext,
    expectedValues?: ExpectedValues,
): RecordReader<MutationOutcome> {
    if (!event.recurrence)
        return yield* writeSeriesPatch(event, patch, context, expectedValues);
    if (event.overrides[date]?.isDeleted)
        throw createNotFoundError(
            `the occurrence of event "${event.id}" on ${date} is deleted`,
        );

    const patched = overrideOccurrence(
        event,
        date,
        patch,
        createChangeStamp(context),
    );
    if (patched === event) return NO_WRITES;
    assertNoUnseenOverride(event, patched, date, expectedValues);
    return {
        writes: [putRecord('event', patched)],
        notifications: yield* prepareAssignment(
            buildOccurrence(event, date, event.timezone).assigneeId,
            patch.assigneeId,
            getEventPath(event.id, date),
            context,
        ),
    };
}
