import {
    addEvent,
    deleteOccurrence,
    editOccurrence,
    takeEvent,
} from '@marva/domain/calendar/mutations';
import { expandOccurrences } from '@marva/domain/calendar/occurrences';
import { sortBy } from '@marva/domain/collections';
import { addDays } from '@marva/domain/time/local-date';
import ICAL from 'ical.js';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { connectSocket, setUpTestServer } from '../../testing/server-suite';
import {
    requireSuccess,
    TEST_NOW,
    TEST_TIMEZONE,
} from '../../testing/test-server';
import { buildFeedContent } from './feed-content';

vi.mock('./feed-content', { spy: true });

const server = setUpTestServer();
const WEEKLY = { frequency: 'weekly', interval: 1 };
let circle;

function buildInput(fields = {}) {
    return {
        id: randomUUID(),
        title: 'Eye clinic',
        type: 'appointment',
        start: '2027-01-11T08:00:00.000Z',
        end: '2027-01-11T09:00:00.000Z',
        ...fields,
    };
}

async function createEvent(fields = {}) {
    const input = buildInput(fields);
    requireSuccess(await circle.admin.submitMutation(addEvent, input));
    return input.id;
}

beforeEach(async () => {
    circle = await server.createCircle();
});

test('a new event is announced, listed, and notifies its assignee', async () => {
    const { events } = await connectSocket(
        server.url,
        circle.professional.token,
    );
    const input = buildInput({
        location: null,
        assigneeId: circle.family.id,
        reminderMin: 30,
    });
    requireSuccess(
        await circle.admin.sendCircleRequest('POST', '/events', input),
    );
    expect(await circle.professional.listItems('/events')).toMatchObject([
        input,
    ]);
    await expect
        .poll(() => events.map(({ name }) => name))
        .toContain('event.changed');
    expect(server.pushMessages).toContainEqual(
        expect.objectContaining({
            userIds: [circle.family.id],
            title: 'An event was assigned to you',
        }),
    );
});

test('the list has whatever occurs in the dates, and pages through it', async () => {
    await createEvent({ title: 'single' });
    await createEvent({
        title: 'stay',
        start: '2027-01-30T19:00:00Z',
        end: '2027-02-01T06:00:00Z',
    });
    const id = await createEvent({ title: 'series', recurrence: WEEKLY });
    await circle.admin.submitMutation(editOccurrence, {
        id,
        date: '2027-02-08',
        start: '2027-01-02T08:00:00Z',
        end: '2027-01-02T09:00:00Z',
    });
    const listTitles = async (query) =>
        (await circle.family.listItems(`/events?${query}`)).map(
            ({ title }) => title,
        );

    expect(await listTitles('from=2027-02-01&to=2027-02-28')).toEqual([
        'stay',
        'series',
    ]);
    expect(await listTitles('from=2027-01-31&to=2027-01-31')).toEqual(['stay']);
    expect(await listTitles('from=2027-02-02&to=2027-02-14')).toEqual([]);
    expect(await listTitles('to=2027-01-02')).toEqual(['series']);
    expect(await listTitles('from=2150-01-01')).toEqual(['series']);
    const { nextCursor } = requireSuccess(
        await circle.family.sendCircleRequest('GET', '/events?limit=1'),
    );
    expect((await listTitles(`cursor=${nextCursor}`)).sort()).toEqual([
        'series',
        'single',
    ]);
});

test('of two simultaneous takes one wins, and the other is told who', async () => {
    const id = await createEvent();
    const members = [circle.family, circle.caregiver];
    const responses = await Promise.all(
        members.map((member) => member.submitMutation(takeEvent, { id })),
    );
    const winnerIndex = responses.findIndex(({ status }) => status === 200);
    expect(responses[1 - winnerIndex]).toMatchObject({
        status: 409,
        body: {
            error: {
                code: 'already_taken',
                details: { actorName: members[winnerIndex].name },
            },
        },
    });
    expect(await circle.admin.listItems('/events')).toMatchObject([
        { assigneeId: members[winnerIndex].id },
    ]);
});

test.each([
    ['end', { end: '2027-01-11T07:59:00Z' }],
    ['end', { end: '2029-01-01T00:00:00Z' }],
    ['end', { end: '2027-03-01T00:00:00Z', recurrence: WEEKLY }],
    ['title', { title: 'x'.repeat(201) }],
    ['assigneeId', { assigneeId: randomUUID() }],
    ['reminderMin', { reminderMin: -1 }],
    ['recurrence', { recurrence: 'weekly' }],
    ['recurrence.interval', { recurrence: { ...WEEKLY, interval: 0 } }],
    ['recurrence.weekdays', { recurrence: { ...WEEKLY, weekdays: [] } }],
    [
        'recurrence.occurrenceCount',
        { recurrence: { ...WEEKLY, occurrenceCount: 1e9 } },
    ],
    [
        'recurrence.untilDate',
        { recurrence: { ...WEEKLY, untilDate: '2027-01-10' } },
    ],
])('an invalid %s is refused by name (%#)', async (path, fields) => {
    expect(
        await circle.admin.submitMutation(addEvent, buildInput(fields)),
    ).toMatchObject({
        status: 422,
        body: { error: { details: { issues: [{ path }] } } },
    });
});

test('holidays fall on their dates in common and leap years', async () => {
    const { items } = requireSuccess(
        await circle.admin.sendRequest('GET', '/v1/holidays'),
    );
    const keys = items.map(({ date, name }) => `${date} ${name}`);
    expect(keys).toEqual([...new Set(keys)]);
    expect(keys).toEqual(
        expect.arrayContaining([
            '2025-04-20 easter',
            '2025-04-20 orthodoxEaster',
            '2025-05-01 independenceDay',
            '2026-03-03 purim',
            '2027-03-23 purim',
            '2027-04-22 passover',
            '2027-10-11 yomKippur',
            '2028-01-01 hanukkah',
            '2027-03-09 eidAlFitr',
            '2027-05-19 eidAlAdha',
            '2027-03-28 easter',
            '2027-05-02 orthodoxEaster',
            '2027-01-07 orthodoxChristmas',
        ]),
    );
});

describe('the subscription feed', () => {
    const createFeedUrl = async (member) =>
        requireSuccess(await member.sendCircleRequest('POST', '/calendar-feed'))
            .url;
    const formatTime = (time) =>
        time.isDate ? time.toString() : time.toJSDate().toISOString();

    async function readFeed(url) {
        const text = await (await fetch(url)).text();
        const entries = new ICAL.Component(ICAL.parse(text))
            .getAllSubcomponents('vevent')
            .map((component) => new ICAL.Event(component))
            .map(({ uid, summary, location, startDate, endDate }) => ({
                uid,
                title: summary,
                location,
                start: formatTime(startDate),
                end: formatTime(endDate),
            }));
        return { text, entries: sortBy(entries, ({ start }) => start) };
    }

    test('is read back by ical.js to the same occurrences, without notes', async () => {
        const id = await createEvent({
            start: '2026-06-01T07:00:00Z',
            end: '2026-06-01T08:00:00Z',
            recurrence: WEEKLY,
            notes: 'private note',
            location: 'Carmel; floor 2, room 5',
        });
        await circle.admin.submitMutation(deleteOccurrence, {
            id,
            date: '2027-01-18',
        });
        await createEvent({
            title: 'ליל הסדר 👨‍👩‍👧 عشاء '.repeat(8),
            start: '2027-04-21T21:00:00Z',
            end: '2027-04-22T21:00:00Z',
            isAllDay: true,
            location: 'поликлиника, '.repeat(8).trim(),
        });
        await createEvent({
            title: 'a\\b\nEND:VEVENT\nBEGIN:VEVENT',
            start: '2027-01-12T08:00:00Z',
            end: '2027-01-12T08:00:00Z',
        });

        const { text, entries } = await readFeed(
            await createFeedUrl(circle.family),
        );
        const occurrences = expandOccurrences(
            await circle.admin.listItems('/events'),
            { from: '2026-10-07', to: '2028-02-07' },
            TEST_TIMEZONE,
        );
        expect(entries).toMatchObject(
            occurrences.map(
                ({
                    title,
                    location,
                    start,
                    end,
                    isAllDay,
                    firstDate,
                    lastDate,
                }) => ({
                    title,
                    location,
                    ...(isAllDay
                        ? { start: firstDate, end: addDays(lastDate, 1) }
                        : { start, end }),
                }),
            ),
        );
        expect([entries[0].start, entries.at(-1).start]).toEqual([
            '2026-10-12T07:00:00.000Z',
            '2028-02-07T08:00:00.000Z',
        ]);
        expect(new Set(entries.map(({ uid }) => uid)).size).toBe(
            entries.length,
        );
        expect(text).not.toMatch(/private note|TZID/);
        expect(
            text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75),
        ).toEqual([]);
    });

    test('keeps the UID of a moved occurrence', async () => {
        const id = await createEvent({ recurrence: WEEKLY });
        const url = await createFeedUrl(circle.family);
        const [{ uid }] = (await readFeed(url)).entries;
        const period = {
            start: '2027-01-12T10:00:00.000Z',
            end: '2027-01-12T11:00:00.000Z',
        };
        await circle.admin.submitMutation(editOccurrence, {
            id,
            date: '2027-01-11',
            ...period,
        });
        expect((await readFeed(url)).entries[0]).toMatchObject({
            uid,
            ...period,
        });
    });

    test('is not generated again for another member or after a write to other records', async () => {
        await createEvent({ recurrence: WEEKLY });
        const url = await createFeedUrl(circle.family);
        buildFeedContent.mockClear();
        const response = await fetch(url);
        expect(response.headers.get('Content-Type')).toBe(
            'text/calendar; charset=utf-8',
        );
        requireSuccess(
            await circle.admin.sendCircleRequest('PATCH', '', {
                allergies: 'Penicillin',
            }),
        );

        const { text } = await readFeed(await createFeedUrl(circle.admin));
        expect(text).toBe(await response.text());
        const revalidation = await fetch(url, {
            cache: 'no-cache',
            headers: { 'If-None-Match': response.headers.get('ETag') },
        });
        expect(revalidation.status).toBe(304);
        expect(buildFeedContent).toHaveBeenCalledTimes(1);
    });

    test('follows a new event, the timezone, the date and a deletion', async () => {
        const url = await createFeedUrl(circle.family);
        const readStarts = async () =>
            (await readFeed(url)).entries.map(({ start }) => start);
        expect(await readStarts()).toEqual([]);

        await createEvent({
            start: '2028-02-08T08:00:00Z',
            end: '2028-02-08T09:00:00Z',
        });
        const id = await createEvent();
        expect(await readStarts()).toEqual(['2027-01-11T08:00:00.000Z']);

        requireSuccess(
            await circle.admin.sendCircleRequest('PATCH', '', {
                timezone: 'Europe/London',
            }),
        );
        expect(await readStarts()).toEqual(['2027-01-11T10:00:00.000Z']);

        onTestFinished(() => server.clock.setNow(TEST_NOW));
        server.clock.setNow('2027-01-08T10:00:00.000Z');
        expect(await readStarts()).toEqual([
            '2027-01-11T10:00:00.000Z',
            '2028-02-08T10:00:00.000Z',
        ]);

        requireSuccess(
            await circle.admin.sendCircleRequest('DELETE', `/events/${id}`),
        );
        expect(await readStarts()).toEqual(['2028-02-08T10:00:00.000Z']);
    });

    test('yields to the event loop after each long series', async () => {
        await createEvent({ recurrence: { frequency: 'daily' } });
        const [series] = await circle.admin.listItems('/events');
        let iterationCount = 0;
        let immediate = setImmediate(function countIteration() {
            iterationCount++;
            immediate = setImmediate(countIteration);
        });
        await buildFeedContent(
            Array(10).fill(series),
            { from: '2027-01-01', to: '2027-12-31' },
            TEST_TIMEZONE,
        );
        clearImmediate(immediate);
        expect(iterationCount).toBeGreaterThanOrEqual(10);
    });

    test('is opt-in, personal and revocable', async () => {
        expect(
            (await circle.family.sendCircleRequest('GET', '/calendar-feed'))
                .body,
        ).toEqual({ url: null });
        const url = await createFeedUrl(circle.family);
        const adminUrl = await createFeedUrl(circle.admin);
        expect(await createFeedUrl(circle.family)).toBe(url);
        await circle.family.sendCircleRequest('DELETE', '/calendar-feed');
        expect(await createFeedUrl(circle.family)).not.toBe(url);
        expect([
            (await fetch(url)).status,
            (await fetch(adminUrl)).status,
        ]).toEqual([404, 200]);
    });

    test('is void once its member is removed, even after rejoining', async () => {
        const url = await createFeedUrl(circle.family);
        requireSuccess(
            await circle.admin.sendCircleRequest(
                'DELETE',
                `/members/${circle.family.id}`,
            ),
        );
        expect((await fetch(url)).status).toBe(404);
        const { code } = requireSuccess(
            await circle.admin.sendCircleRequest('POST', '/invites', {
                role: 'family',
            }),
        );
        requireSuccess(
            await circle.family.sendRequest('POST', '/v1/circles/join', {
                code,
            }),
        );
        expect((await fetch(url)).status).toBe(404);
    });
});
