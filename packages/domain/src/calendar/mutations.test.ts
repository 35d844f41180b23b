import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestCircle } from '../testing/test-circle';
import { addMinutes, toInstant, toLocalDateTime } from '../time/zoned-time';
import { findAssigneeConflict } from './conflicts';
import { unassignFutureEvents } from './member-removal';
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
} from './mutations';
import { expandOccurrences } from './occurrences';
import { listEventReminders } from './reminders';

const id = randomUUID();
const MONDAYS = { frequency: 'weekly', interval: 1, untilDate: '2027-01-25' };
let circle;

function buildPeriod(day, time = '10:00') {
    const start = toInstant(`2027-01-${day}`, time, 'Asia/Jerusalem');
    return { start, end: addMinutes(start, 60) };
}

function buildInput(fields = {}) {
    return {
        id: randomUUID(),
        title: 'Physiotherapy',
        type: 'treatment',
        ...buildPeriod('04'),
        ...fields,
    };
}

function listOccurrences() {
    return expandOccurrences(
        circle.listRecords('event'),
        { from: '2026-01-01', to: '2028-01-01' },
        circle.timezone,
    );
}

function listStarts() {
    return listOccurrences()
        .map(({ start }) => toLocalDateTime(start, circle.timezone))
        .map(({ date, time }) => `${date.slice(8)} ${time}`);
}

function listAssigneeRoles() {
    return listOccurrences().map(
        ({ assigneeId }) =>
            assigneeId && circle.getRecord('member', assigneeId).role,
    );
}

beforeEach(() => {
    circle = createTestCircle();
    circle.applyMutation(
        'admin',
        addEvent,
        buildInput({ id, recurrence: MONDAYS }),
    );
});

describe('editing Mondays from 4 to 25 January', () => {
    test('one occurrence moves alone, and "this and following" changes only the rest', () => {
        circle.applyMutation('admin', editOccurrence, {
            id,
            date: '2027-01-11',
            ...buildPeriod('12'),
        });
        expect(listStarts()).toEqual([
            '04 10:00',
            '12 10:00',
            '18 10:00',
            '25 10:00',
        ]);
        circle.applyMutation('admin', editFollowing, {
            id,
            date: '2027-01-18',
            ...buildPeriod('18', '11:00'),
        });
        expect(listStarts()).toEqual([
            '04 10:00',
            '12 10:00',
            '18 11:00',
            '25 11:00',
        ]);
    });

    test('a deleted occurrence stays deleted when the time or the weekday of the series changes', () => {
        circle.applyMutation('admin', deleteOccurrence, {
            id,
            date: '2027-01-11',
        });
        circle.applyMutation('admin', editEvent, {
            id,
            ...buildPeriod('04', '12:00'),
        });
        expect(listStarts()).toEqual(['04 12:00', '18 12:00', '25 12:00']);
        circle.applyMutation('admin', editEvent, { id, ...buildPeriod('03') });
        expect(listStarts()).toEqual(['03 10:00', '17 10:00', '24 10:00']);
        circle.applyMutation('admin', restoreOccurrence, {
            id,
            date: '2027-01-10',
        });
        expect(listStarts()).toHaveLength(4);
    });

    test('undoing "delete this and following" restores the overrides', () => {
        circle.applyMutation('admin', editOccurrence, {
            id,
            date: '2027-01-25',
            ...buildPeriod('13'),
        });
        circle.applyMutation('admin', deleteFollowing, {
            id,
            date: '2027-01-18',
        });
        expect(listStarts()).toEqual(['04 10:00', '11 10:00']);
        circle.applyMutation('admin', editEvent, { id, recurrence: MONDAYS });
        expect(listStarts()).toEqual([
            '04 10:00',
            '11 10:00',
            '13 10:00',
            '18 10:00',
        ]);
    });

    test('the head of a split cannot be extended over its continuation', () => {
        circle.applyMutation('admin', editFollowing, {
            id,
            date: '2027-01-18',
            location: 'Clinic',
        });
        const { error } = circle.applyMutation('family', editEvent, {
            id,
            recurrence: { frequency: 'weekly' },
        });
        expect(error.details.issues).toMatchObject([
            { code: 'overlaps_continuation' },
        ]);
    });

    test('edits of different fields by two members both survive, and each occurrence names its last editor', () => {
        circle.applyMutation('admin', editEvent, { id, location: 'Clinic' });
        circle.now = addMinutes(circle.now, 1);
        circle.applyMutation('family', editOccurrence, {
            id,
            date: '2027-01-04',
            notes: 'Referral',
        });
        expect(listOccurrences().slice(0, 2)).toMatchObject([
            {
                location: 'Clinic',
                notes: 'Referral',
                updatedBy: circle.userIds.family,
            },
            {
                location: 'Clinic',
                notes: null,
                updatedBy: circle.userIds.admin,
            },
        ]);
    });

    test('wall times survive a change of the circle timezone', () => {
        circle.timezone = 'America/New_York';
        circle.applyMutation('family', takeEvent, { id, date: '2027-01-11' });
        expect(listStarts()).toEqual([
            '04 10:00',
            '11 10:00',
            '18 10:00',
            '25 10:00',
        ]);
    });

    test.each([
        [editEvent, buildPeriod('05')],
        [editOccurrence, buildPeriod('19')],
        [editFollowing, buildPeriod('19')],
        [deleteOccurrence, {}],
        [deleteFollowing, {}],
        [takeEvent, {}],
        [setHolidayTradition, { tradition: 'muslim', isShown: true }],
    ])(
        '$name changes nothing when applied over its own result',
        (mutation, patch) => {
            const mutationId = randomUUID();
            const applyMutation = () =>
                circle.applyMutation(
                    'admin',
                    mutation,
                    { id, date: '2027-01-18', ...patch },
                    mutationId,
                );
            expect(applyMutation().writes).not.toEqual([]);
            expect(applyMutation().writes).toEqual([]);
        },
    );
});

describe('responsibility', () => {
    test('the first to take an occurrence wins, and only that member can release it', () => {
        const address = { id, date: '2027-01-11' };
        circle.applyMutation('caregiver', takeEvent, address);
        expect(
            circle.applyMutation('family', takeEvent, address).error,
        ).toMatchObject({
            status: 409,
            code: 'already_taken',
            details: { actorId: circle.userIds.caregiver },
        });
        circle.applyMutation('family', releaseEvent, address);
        expect(listAssigneeRoles()).toEqual([null, 'caregiver', null, null]);
        circle.applyMutation('caregiver', releaseEvent, address);
        expect(listAssigneeRoles()).toEqual([null, null, null, null]);
    });

    test('an occurrence that was released and moved back follows its series again', () => {
        const address = { id, date: '2027-01-11' };
        for (const mutation of [takeEvent, releaseEvent])
            circle.applyMutation('family', mutation, address);
        for (const day of ['12', '11'])
            circle.applyMutation('family', editOccurrence, {
                ...address,
                ...buildPeriod(day),
            });
        circle.applyMutation('admin', editEvent, {
            id,
            ...buildPeriod('04', '12:00'),
            assigneeId: circle.userIds.caregiver,
        });
        expect([listStarts()[1], listAssigneeRoles()[1]]).toEqual([
            '11 12:00',
            'caregiver',
        ]);
    });

    test('a take that was queued before a split reaches its occurrence', () => {
        circle.applyMutation('admin', editFollowing, {
            id,
            date: '2027-01-18',
            location: 'Clinic',
        });
        circle.applyMutation('admin', editFollowing, {
            id,
            date: '2027-01-11',
            location: 'Home',
        });
        circle.applyMutation('family', takeEvent, { id, date: '2027-01-25' });
        expect(listAssigneeRoles()).toEqual([null, null, null, 'family']);
    });

    test('assigning another member notifies that member', () => {
        const assignRole = (role) =>
            circle.applyMutation('admin', editOccurrence, {
                id,
                date: '2027-01-11',
                assigneeId: circle.userIds[role],
            });
        expect(assignRole('family').notifications).toMatchObject([
            {
                category: 'assignment',
                userIds: [circle.userIds.family],
                path: `/calendar/events/${id}?date=2027-01-11`,
            },
        ]);
        expect(assignRole('admin').notifications).toEqual([]);
    });

    test('removing a member frees the future occurrences and keeps the past ones', () => {
        circle.applyMutation('family', takeEvent, { id });
        circle.applyMutation('admin', editOccurrence, {
            id,
            date: '2027-01-18',
            assigneeId: circle.userIds.admin,
        });
        for (const day of ['02', '27'])
            circle.applyMutation(
                'admin',
                addEvent,
                buildInput({
                    ...buildPeriod(day),
                    assigneeId: circle.userIds.family,
                }),
            );
        const daily = buildInput({
            ...buildPeriod('28'),
            recurrence: { frequency: 'daily', occurrenceCount: 1 },
        });
        circle.applyMutation('admin', addEvent, daily);
        circle.applyMutation('family', takeEvent, {
            id: daily.id,
            date: '2027-01-28',
        });

        circle.storeOutcome({
            writes: circle.runReader(
                unassignFutureEvents(circle.userIds.family, circle),
            ),
        });
        expect(listAssigneeRoles()).toEqual([
            'family',
            'family',
            null,
            'admin',
            null,
            null,
            null,
        ]);
    });

    test('an overlap with another event of the assignee is found, an adjacent one is not', () => {
        circle.applyMutation('family', takeEvent, { id, date: '2027-01-18' });
        const findConflict = (fields) =>
            findAssigneeConflict(
                circle.listRecords('event'),
                buildInput({ assigneeId: circle.userIds.family, ...fields }),
                { ...circle, actor: {} },
            )?.date;
        expect(findConflict(buildPeriod('18', '10:30'))).toBe('2027-01-18');
        expect(
            findConflict({
                ...buildPeriod('08', '10:30'),
                recurrence: { frequency: 'daily' },
            }),
        ).toBe('2027-01-18');
        expect(findConflict(buildPeriod('18', '11:00'))).toBeUndefined();
        expect(findConflict({ id, ...buildPeriod('18') })).toBeUndefined();
    });
});

describe('reminders', () => {
    const listReminders = (role) =>
        circle.runReader(
            listEventReminders({
                member: circle.getRecord('member', circle.userIds[role]),
                timezone: circle.timezone,
                now: circle.now,
                until: '2027-01-18T00:00:00.000Z',
            }),
        );

    test('go to the assignee, or to admin and family while there is none', () => {
        circle.applyMutation('admin', editEvent, { id, reminderMin: 1440 });
        circle.applyMutation('caregiver', takeEvent, {
            id,
            date: '2027-01-18',
        });
        for (const role of ['admin', 'family'])
            expect(listReminders(role)).toMatchObject([
                {
                    fireAt: '2027-01-10T08:00:00.000Z',
                    text: { en: { body: 'Tomorrow · 10:00' } },
                },
            ]);
        expect(listReminders('caregiver')).toMatchObject([
            {
                fireAt: '2027-01-17T08:00:00.000Z',
                path: `/calendar/events/${id}?date=2027-01-18`,
            },
        ]);
        expect(listReminders('professional')).toEqual([]);
    });

    test('count from 09:00 for an all-day event', () => {
        circle.applyMutation(
            'admin',
            addEvent,
            buildInput({
                ...buildPeriod('09'),
                isAllDay: true,
                reminderMin: 0,
            }),
        );
        expect(listReminders('admin')).toMatchObject([
            { fireAt: '2027-01-09T07:00:00.000Z' },
        ]);
    });
});

test('a caregiver edits and deletes only their own events', () => {
    for (const mutation of [
        editEvent,
        editOccurrence,
        editFollowing,
        deleteOccurrence,
        deleteFollowing,
        eventDeletion.remove,
    ])
        expect(
            circle.applyMutation('caregiver', mutation, {
                id,
                date: '2027-01-11',
                title: 'Other',
            }).error.code,
        ).toBe('no_access');
    const input = buildInput();
    circle.applyMutation('caregiver', addEvent, input);
    circle.applyMutation('caregiver', editEvent, {
        id: input.id,
        title: 'Walk',
    });
    expect(circle.getRecord('event', input.id).title).toBe('Walk');
});
