import { buildExpectedValues } from '@marva/domain/calendar/concurrent-edits';
import { HOLIDAY_TRADITIONS } from '@marva/domain/calendar/holidays';
import {
    addEvent,
    deleteFollowing,
    deleteOccurrence,
    editEvent,
    editFollowing,
    editOccurrence,
    eventDeletion,
    releaseEvent,
    restoreOccurrence,
    setHolidayTradition,
    takeEvent,
} from '@marva/domain/calendar/mutations';
import { expandOccurrences } from '@marva/domain/calendar/occurrences';
import { EVENT_TYPES } from '@marva/domain/calendar/records';
import { addDays } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { expect } from 'vitest';
import { buildDeletionActions } from '../deletion-actions';

function listOccurrences(event) {
    return expandOccurrences(
        [event],
        { from: event.firstDate, to: addDays(event.firstDate, 40) },
        event.timezone,
    );
}

function buildOccurrenceAction(
    mutation,
    buildPatch = (_scene, _occurrence) => ({}),
) {
    return {
        mutation,
        buildInput(scene) {
            const event = scene.pickRecord('event');
            const occurrence =
                event && scene.random.pickItem(listOccurrences(event));
            return (
                occurrence && {
                    id: event.id,
                    date: occurrence.date,
                    ...buildPatch(scene, occurrence),
                }
            );
        },
    };
}

/** `draft` is an event or one of its occurrences. */
function pickPatch({ random, deviceUserIds }, draft) {
    const { start, event = draft } = draft;
    const patch = random.pickItem([
        { location: `Room ${random.pickInteger(1, 999)}` },
        { assigneeId: random.pickItem([null, ...deviceUserIds]) },
        { start, end: addMinutes(start, random.pickInteger(15, 180)) },
    ]);
    return {
        ...patch,
        expectedValues: buildExpectedValues(event, draft, patch),
    };
}

export const actions = [
    {
        mutation: addEvent,
        buildInput({ random, createId, now }) {
            const id = createId();
            const start = addMinutes(now, random.pickInteger(-3000, 20_000));
            return {
                id,
                title: `Event ${id}`,
                type: random.pickItem(EVENT_TYPES),
                start,
                end: addMinutes(start, 45),
                recurrence: random.pickItem([
                    null,
                    { frequency: 'weekly', interval: 1 },
                    { frequency: 'daily', interval: 2, occurrenceCount: 6 },
                ]),
            };
        },
    },
    {
        mutation: editEvent,
        buildInput(scene) {
            const event = scene.pickRecord('event');
            return event && { id: event.id, ...pickPatch(scene, event) };
        },
    },
    ...[editOccurrence, editFollowing].map((mutation) =>
        buildOccurrenceAction(mutation, pickPatch),
    ),
    ...[
        deleteOccurrence,
        restoreOccurrence,
        deleteFollowing,
        takeEvent,
        releaseEvent,
    ].map((mutation) => buildOccurrenceAction(mutation)),
    ...buildDeletionActions('event', eventDeletion),
    {
        mutation: setHolidayTradition,
        buildInput: ({ random }) => ({
            tradition: random.pickItem(HOLIDAY_TRADITIONS),
            isShown: random.pickBoolean(0.5),
        }),
    },
];

/** The parts of a split series share a title, and no date belongs to two of them. */
export function checkInvariants({ listRecords }) {
    const keys = listRecords('event')
        .flatMap(listOccurrences)
        .map(({ title, date }) => `${title} ${date}`);
    expect(keys).toEqual([...new Set(keys)]);
}
