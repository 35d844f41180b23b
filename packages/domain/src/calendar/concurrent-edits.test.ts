import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { removeMember } from '../members/mutations';
import { createTestCircle } from '../testing/test-circle';
import { buildExpectedValues } from './concurrent-edits';
import {
    addEvent,
    editEvent,
    editFollowing,
    editOccurrence,
} from './mutations';
import { buildOccurrence, expandOccurrences } from './occurrences';
import { splitSeries } from './series';

const id = randomUUID();
const date = '2027-01-18';
const MONDAYS = { frequency: 'weekly', untilDate: '2027-01-25' };
let circle;

beforeEach(() => {
    circle = createTestCircle();
    circle.applyMutation('caregiver', addEvent, {
        id,
        title: 'Physiotherapy',
        type: 'treatment',
        start: '2027-01-04T08:00:00Z',
        end: '2027-01-04T09:00:00Z',
        recurrence: MONDAYS,
    });
});

/** The form sends the whole rule, with explicit weekdays. */
function buildRulePatch(fields) {
    return { recurrence: { ...MONDAYS, weekdays: [1], ...fields } };
}

/** Builds an edit from the current record, and returns the function that applies it later. */
function queueEdit(role, mutation, patch) {
    const event = circle.getRecord('event', id);
    const draft = {
        [editEvent.name]: event,
        [editFollowing.name]: splitSeries(event, date, id).tail,
        [editOccurrence.name]: buildOccurrence(event, date, circle.timezone),
    }[mutation.name];
    const input = {
        id,
        date,
        ...patch,
        expectedValues: buildExpectedValues(event, draft, patch),
    };
    const mutationId = randomUUID();
    return () => circle.applyMutation(role, mutation, input, mutationId);
}

function listOccurrences() {
    return expandOccurrences(
        circle.listRecords('event'),
        { from: '2027-01-01', to: '2027-03-01' },
        circle.timezone,
    );
}

const WEEKDAYS_PATCH = buildRulePatch({ weekdays: [1, 4] });
const END_PATCH = buildRulePatch({ untilDate: '2027-01-22' });

test.each([
    [
        'weekdays, then the end',
        editEvent,
        WEEKDAYS_PATCH,
        editEvent,
        END_PATCH,
        [4, 7, 11, 14, 18, 21],
    ],
    [
        'the end, then weekdays',
        editEvent,
        END_PATCH,
        editEvent,
        WEEKDAYS_PATCH,
        [4, 7, 11, 14, 18, 21],
    ],
    [
        'the interval, then weekdays',
        editEvent,
        buildRulePatch({ interval: 2 }),
        editEvent,
        WEEKDAYS_PATCH,
        [4, 7, 18, 21],
    ],
    [
        'the frequency, then the end',
        editEvent,
        buildRulePatch({ frequency: 'daily', interval: 5 }),
        editEvent,
        END_PATCH,
        [4, 9, 14, 19],
    ],
    [
        'the same end twice',
        editEvent,
        END_PATCH,
        editEvent,
        END_PATCH,
        [4, 11, 18],
    ],
    [
        'the end, then the following weekdays',
        editEvent,
        END_PATCH,
        editFollowing,
        WEEKDAYS_PATCH,
        [4, 11, 18, 21],
    ],
    [
        'the following weekdays, then their end',
        editFollowing,
        WEEKDAYS_PATCH,
        editFollowing,
        END_PATCH,
        [4, 11, 18, 21],
    ],
])(
    'both edits survive, and a replay writes nothing: %s',
    (
        _,
        firstMutation,
        firstPatch,
        secondMutation,
        secondPatch,
        expectedDays,
    ) => {
        const applySecondEdit = queueEdit(
            'family',
            secondMutation,
            secondPatch,
        );
        queueEdit('admin', firstMutation, firstPatch)();
        expect(applySecondEdit().error).toBeUndefined();
        expect(
            listOccurrences().map(({ firstDate }) =>
                Number(firstDate.slice(8)),
            ),
        ).toEqual(expectedDays);
        expect(applySecondEdit()).toMatchObject({ writes: [] });
        expect(applySecondEdit().error).toBeUndefined();
    },
);

test.each([
    [
        'weekdays',
        editEvent,
        WEEKDAYS_PATCH,
        editEvent,
        buildRulePatch({ weekdays: [1, 5] }),
    ],
    [
        'the following weekdays',
        editFollowing,
        WEEKDAYS_PATCH,
        editFollowing,
        buildRulePatch({ weekdays: [1, 5] }),
    ],
    [
        'an end date and a count',
        editEvent,
        END_PATCH,
        editEvent,
        buildRulePatch({ untilDate: null, occurrenceCount: 9 }),
    ],
    [
        'the frequency, then weekdays',
        editEvent,
        buildRulePatch({ frequency: 'daily' }),
        editEvent,
        WEEKDAYS_PATCH,
    ],
    [
        'the interval, then the frequency',
        editEvent,
        buildRulePatch({ interval: 2 }),
        editEvent,
        buildRulePatch({ frequency: 'monthly' }),
    ],
    [
        'weekdays, then no repeat',
        editEvent,
        WEEKDAYS_PATCH,
        editEvent,
        { recurrence: null },
    ],
    [
        'no repeat, then the end',
        editEvent,
        { recurrence: null },
        editEvent,
        END_PATCH,
    ],
    ['notes', editEvent, { notes: 'Referral' }, editEvent, { notes: 'Walker' }],
    [
        'the notes of one date',
        editOccurrence,
        { notes: 'Referral' },
        editOccurrence,
        { notes: 'Walker' },
    ],
    [
        'a split, then the whole series',
        editFollowing,
        { notes: 'Referral' },
        editEvent,
        { location: 'Clinic' },
    ],
])(
    'the second edit is refused and names the first editor: %s',
    (_, firstMutation, firstPatch, secondMutation, secondPatch) => {
        const applySecondEdit = queueEdit(
            'family',
            secondMutation,
            secondPatch,
        );
        queueEdit('admin', firstMutation, firstPatch)();
        const expectedEvents = circle.listRecords('event');
        expect(applySecondEdit().error).toMatchObject({
            status: 409,
            code: 'event_changed',
            details: { actorId: circle.userIds.admin },
        });
        expect(circle.listRecords('event')).toEqual(expectedEvents);
    },
);

test('an edit of one date does not conflict with the same field of its series', () => {
    const applySecondEdit = queueEdit('family', editOccurrence, {
        location: 'Home',
    });
    queueEdit('admin', editEvent, { location: 'Clinic' })();
    applySecondEdit();
    expect(listOccurrences().map(({ location }) => location)).toEqual([
        'Clinic',
        'Clinic',
        'Home',
        'Clinic',
    ]);
});

test('a repeat rule for a date from which the event was moved is refused', () => {
    queueEdit('admin', editEvent, { recurrence: null })();
    const applySecondEdit = queueEdit('family', editEvent, buildRulePatch({}));
    queueEdit('admin', editEvent, {
        start: '2027-01-05T08:00:00Z',
        end: '2027-01-05T09:00:00Z',
    })();
    expect(applySecondEdit().error).toMatchObject({
        code: 'event_changed',
        details: { actorId: circle.userIds.admin },
    });
    expect(listOccurrences()).toMatchObject([{ firstDate: '2027-01-05' }]);
});

test('the return of one date to the value of its series is not overwritten', () => {
    queueEdit('admin', editOccurrence, { title: 'Pool' })();
    const applySecondEdit = queueEdit('family', editOccurrence, {
        title: 'Gym',
    });
    queueEdit('admin', editOccurrence, { title: 'Physiotherapy' })();
    expect(applySecondEdit().error).toMatchObject({
        code: 'event_changed',
        details: { actorId: circle.userIds.admin },
    });
});

test('a queued reassignment applies after the assignee was removed', () => {
    const { caregiver, family } = circle.userIds;
    circle.now = '2027-01-01T08:00:00.000Z';
    queueEdit('admin', editEvent, { assigneeId: caregiver })();
    const applySecondEdit = queueEdit('family', editEvent, {
        assigneeId: family,
    });
    circle.applyMutation('admin', removeMember, { userId: caregiver });
    applySecondEdit();
    expect(circle.getRecord('event', id).assigneeId).toBe(family);
});
