import { createConflictError, createNotFoundError } from '../errors';
import { deriveId } from '../ids';
import { assertOwnerOrPermitted } from '../permissions';
import { defineDeletionMutations } from '../sync/deletion-mutations';
import {
    defineMutation,
    deleteRecord,
    NO_WRITES,
    putRecord,
    type Mutation,
    type MutationContext,
} from '../sync/mutation';
import {
    findRecord,
    findStoredRecord,
    requireRecord,
    type RecordReader,
} from '../sync/reads';
import type { LocalDate } from '../time/local-date';
import {
    createBooleanField,
    createDateField,
    createEnumField,
    createIdField,
    createObjectSchema,
    makeOptional,
} from '../validation/fields';
import { buildEvent } from './event-rules';
import {
    createChangeStamp,
    prepareAssignment,
    writeOccurrencePatch,
    writeSeriesPatch,
} from './event-writes';
import { HOLIDAY_TRADITIONS } from './holidays';
import { buildOccurrence, convertTimezone, getEventPath } from './occurrences';
import type { CalendarEvent } from './records';
import {
    detailFields,
    eventFields,
    expectedValuesField,
    newEventSchema,
    occurrenceAddressFields,
} from './schemas';
import {
    findOccurrenceOwner,
    isFirstOccurrence,
    overrideOccurrence,
    splitSeries,
    truncateSeries,
} from './series';

export interface OccurrenceAddress {
    id: string;
    date: LocalDate;
}

const OCCURRENCE_PATH = '/events/:id/occurrences/:date';

function assertMayEdit(event: CalendarEvent, { actor }: MutationContext): void {
    assertOwnerOrPermitted(actor, event.createdBy, 'events.editAny');
}

/** Reads the event `id` or, with `date`, the event that holds that occurrence. */
function* requireEvent(
    id: string,
    date: LocalDate | undefined,
    { timezone }: MutationContext,
): RecordReader<CalendarEvent> {
    if (!date)
        return convertTimezone(yield* requireRecord('event', id), timezone);
    const event = yield* findOccurrenceOwner(id, date, timezone);
    if (!event)
        throw createNotFoundError(`event "${id}" has no occurrence on ${date}`);
    return event;
}

function* requireEditableEvent(
    id: string,
    date: LocalDate | undefined,
    context: MutationContext,
): RecordReader<CalendarEvent> {
    const event = yield* requireEvent(id, date, context);
    assertMayEdit(event, context);
    return event;
}

export const addEvent = defineMutation({
    name: 'event.add',
    method: 'POST',
    path: '/events',
    permission: 'events.edit',
    schema: newEventSchema,
    *apply(input, context) {
        const event = buildEvent(input, context);
        if (yield* findStoredRecord('event', event.id)) return NO_WRITES;
        return {
            writes: [putRecord('event', event)],
            notifications: yield* prepareAssignment(
                null,
                event.assigneeId,
                getEventPath(event.id),
                context,
            ),
        };
    },
});

export const editEvent = defineMutation({
    name: 'event.edit',
    method: 'PATCH',
    path: '/events/:id',
    permission: 'events.edit',
    schema: createObjectSchema({
        id: createIdField(),
        ...makeOptional(eventFields),
        expectedValues: expectedValuesField,
    }),
    *apply({ id, expectedValues, ...patch }, context) {
        const event = yield* requireEditableEvent(id, undefined, context);
        return yield* writeSeriesPatch(event, patch, context, expectedValues);
    },
});

export const editOccurrence = defineMutation({
    name: 'event.editOccurrence',
    method: 'PATCH',
    path: OCCURRENCE_PATH,
    permission: 'events.edit',
    schema: createObjectSchema({
        ...occurrenceAddressFields,
        ...makeOptional(detailFields),
        expectedValues: expectedValuesField,
    }),
    *apply({ id, date, expectedValues, ...patch }, context) {
        const event = yield* requireEditableEvent(id, date, context);
        return yield* writeOccurrencePatch(
            event,
            date,
            patch,
            context,
            expectedValues,
        );
    },
});

export const editFollowing = defineMutation({
    name: 'event.editFollowing',
    method: 'PATCH',
    path: `${OCCURRENCE_PATH}/following`,
    permission: 'events.edit',
    schema: createObjectSchema({
        ...occurrenceAddressFields,
        ...makeOptional(eventFields),
        expectedValues: expectedValuesField,
    }),
    *apply({ id, date, expectedValues, ...patch }, context) {
        const tailId = deriveId(context.mutationId, 'following');
        if (yield* findStoredRecord('event', tailId)) return NO_WRITES;
        const event = yield* requireEditableEvent(id, date, context);
        if (isFirstOccurrence(event, date))
            return yield* writeSeriesPatch(
                event,
                patch,
                context,
                expectedValues,
            );

        const { head, tail } = splitSeries(event, date, tailId);
        const outcome = yield* writeSeriesPatch(
            tail,
            patch,
            context,
            expectedValues,
        );
        return outcome.writes.length === 0
            ? NO_WRITES
            : {
                  ...outcome,
                  writes: [putRecord('event', head), ...outcome.writes],
              };
    },
});

export const eventDeletion = defineDeletionMutations({
    type: 'event',
    path: '/events',
    permission: 'events.edit',
    assertAllowed: assertMayEdit,
});

function defineOccurrenceDeletion(
    isDeleted: boolean,
): Mutation<OccurrenceAddress> {
    return defineMutation({
        name: isDeleted ? 'event.deleteOccurrence' : 'event.restoreOccurrence',
        method: isDeleted ? 'DELETE' : 'POST',
        path: isDeleted ? OCCURRENCE_PATH : `${OCCURRENCE_PATH}/restore`,
        permission: 'events.edit',
        schema: createObjectSchema(occurrenceAddressFields),
        *apply({ id, date }, context) {
            const event = yield* requireEditableEvent(id, date, context);
            if (!event.recurrence)
                return isDeleted
                    ? { writes: [deleteRecord('event', event)] }
                    : NO_WRITES;
            const patched = overrideOccurrence(
                event,
                date,
                { isDeleted },
                createChangeStamp(context),
            );
            return patched === event
                ? NO_WRITES
                : { writes: [putRecord('event', patched)] };
        },
    });
}

export const deleteOccurrence = defineOccurrenceDeletion(true);
export const restoreOccurrence = defineOccurrenceDeletion(false);

/** Its undo is `editEvent` with the previous `recurrence`. */
export const deleteFollowing = defineMutation({
    name: 'event.deleteFollowing',
    method: 'DELETE',
    path: `${OCCURRENCE_PATH}/following`,
    permission: 'events.edit',
    schema: createObjectSchema(occurrenceAddressFields),
    *apply({ id, date }, context) {
        const event = yield* requireEditableEvent(id, date, context);
        return {
            writes: [
                isFirstOccurrence(event, date)
                    ? deleteRecord('event', event)
                    : putRecord('event', {
                          ...truncateSeries(event, date),
                          ...createChangeStamp(context),
                      }),
            ],
        };
    },
});

/** With `date`, acts on that occurrence; without, on the whole event. */
function defineSelfAssignment(
    action: 'take' | 'release',
): Mutation<{ id: string; date?: LocalDate }> {
    return defineMutation({
        name: `event.${action}`,
        method: 'POST',
        path: `/events/:id/${action}`,
        permission: 'care.mark',
        schema: createObjectSchema({
            id: createIdField(),
            date: createDateField().optional(),
        }),
        *apply({ id, date }, context) {
            const event = yield* requireEvent(id, date, context);
            const { assigneeId } = date
                ? buildOccurrence(event, date, context.timezone)
                : event;
            // A restored event can name a former member.
            if (
                assigneeId &&
                assigneeId !== context.actor.id &&
                (yield* findRecord('member', assigneeId))
            ) {
                if (action === 'release') return NO_WRITES;
                throw createConflictError(
                    'already_taken',
                    `event "${id}" is assigned to member "${assigneeId}"`,
                    { actorId: assigneeId },
                );
            }
            const patch = {
                assigneeId: action === 'take' ? context.actor.id : null,
            };
            return yield* date
                ? writeOccurrencePatch(event, date, patch, context)
                : writeSeriesPatch(event, patch, context);
        },
    });
}

export const takeEvent = defineSelfAssignment('take');
export const releaseEvent = defineSelfAssignment('release');

export const setHolidayTradition = defineMutation({
    name: 'calendarSettings.setHolidayTradition',
    method: 'PATCH',
    path: '/holiday-traditions/:tradition',
    permission: 'events.editAny',
    schema: createObjectSchema({
        tradition: createEnumField(HOLIDAY_TRADITIONS),
        isShown: createBooleanField(),
    }),
    *apply({ tradition, isShown }, { circleId }) {
        const traditions =
            (yield* findRecord('calendarSettings', circleId))
                ?.holidayTraditions ?? [];
        if (traditions.includes(tradition) === isShown) return NO_WRITES;
        const holidayTraditions = HOLIDAY_TRADITIONS.filter((other) =>
            other === tradition ? isShown : traditions.includes(other),
        );
        return {
            writes: [
                putRecord('calendarSettings', {
                    id: circleId,
                    holidayTraditions,
                }),
            ],
        };
    },
});

export const calendarMutations = [
    addEvent,
    editEvent,
    editOccurrence,
    editFollowing,
    eventDeletion.remove,
    eventDeletion.restore,
    deleteOccurrence,
    restoreOccurrence,
    deleteFollowing,
    takeEvent,
    releaseEvent,
    setHolidayTradition,
];
