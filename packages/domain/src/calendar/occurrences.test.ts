import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addDays } from '../time/local-date';
import { addMinutes, toInstant } from '../time/zoned-time';
import { buildEvent } from './event-rules';
import {
    expandOccurrences,
    listNextOccurrences,
    listScheduledDates,
} from './occurrences';
import { FREQUENCIES, MONTHLY_MODES } from './records';
import { overrideOccurrence, splitSeries } from './series';

const timezone = 'Asia/Jerusalem';
const YEAR = { from: '2027-01-01', to: '2027-12-31' };

function parseWallTime(text) {
    return toInstant(text.slice(0, 10), text.slice(11), timezone);
}

function createEvent(start, { end = undefined, ...fields } = {}) {
    return buildEvent(
        {
            id: randomUUID(),
            title: 'Clinic',
            type: 'appointment',
            start: parseWallTime(start),
            end: end
                ? parseWallTime(end)
                : addMinutes(parseWallTime(start), 60),
            ...fields,
        },
        {
            circleId: 'circle',
            actor: { id: 'actor' },
            now: '2027-01-01T00:00:00.000Z',
            timezone,
        },
    );
}

function listFirstDates(event, range = YEAR) {
    return expandOccurrences([event], range, timezone).map(
        ({ firstDate }) => firstDate,
    );
}

test('a weekly 10:00 stays at 10:00 across the clock change of 26 March', () => {
    const event = createEvent('2027-03-22 10:00', {
        recurrence: { frequency: 'weekly', occurrenceCount: 2 },
    });
    expect(
        expandOccurrences([event], YEAR, timezone).map(({ start }) => start),
    ).toEqual(['2027-03-22T08:00:00.000Z', '2027-03-29T07:00:00.000Z']);
});

test('an occurrence in the skipped hour moves forward and keeps its duration', () => {
    const event = createEvent('2027-03-25 02:30', {
        end: '2027-03-25 03:00',
        recurrence: { frequency: 'daily' },
    });
    expect(
        expandOccurrences(
            [event],
            { from: '2027-03-26', to: '2027-03-26' },
            timezone,
        ),
    ).toMatchObject([
        { start: '2027-03-26T00:30:00.000Z', end: '2027-03-26T01:00:00.000Z' },
    ]);
});

test.each([
    [
        'monthly from 31 January',
        '2027-01-31',
        { frequency: 'monthly', occurrenceCount: 4 },
        ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
    ],
    [
        'monthly from 30 January',
        '2027-01-30',
        { frequency: 'monthly', occurrenceCount: 3 },
        ['2027-01-30', '2027-02-28', '2027-03-30'],
    ],
    [
        'the second Tuesday',
        '2027-01-12',
        { frequency: 'monthly', monthlyMode: 'weekday', occurrenceCount: 3 },
        ['2027-01-12', '2027-02-09', '2027-03-09'],
    ],
    [
        'a fifth Friday, as the last',
        '2027-01-29',
        { frequency: 'monthly', monthlyMode: 'weekday', occurrenceCount: 3 },
        ['2027-01-29', '2027-02-26', '2027-03-26'],
    ],
    [
        'yearly from 29 February',
        '2028-02-29',
        { frequency: 'yearly', interval: 2, occurrenceCount: 3 },
        ['2028-02-29', '2030-02-28', '2032-02-29'],
    ],
    [
        'every second week on two days',
        '2027-01-06',
        {
            frequency: 'weekly',
            interval: 2,
            weekdays: [3, 0],
            untilDate: '2027-01-31',
        },
        ['2027-01-06', '2027-01-17', '2027-01-20', '2027-01-31'],
    ],
    [
        'the earlier of two ends',
        '2027-01-04',
        {
            frequency: 'daily',
            interval: 3,
            untilDate: '2027-01-08',
            occurrenceCount: 9,
        },
        ['2027-01-04', '2027-01-07'],
    ],
])('repeats %s', (_name, startDate, recurrence, expectedDates) => {
    expect(
        listFirstDates(createEvent(`${startDate} 10:00`, { recurrence }), {
            from: '2026-01-01',
            to: '2040-01-01',
        }),
    ).toEqual(expectedDates);
});

test.each([timezone, 'America/Los_Angeles', 'Asia/Manila'])(
    'an all-day event on 22 April covers only that day in %s',
    (viewTimezone) => {
        const event = createEvent('2027-04-22 00:00', { isAllDay: true });
        expect(expandOccurrences([event], YEAR, viewTimezone)).toMatchObject([
            { firstDate: '2027-04-22', lastDate: '2027-04-22' },
        ]);
    },
);

test('an event that ends at midnight is on its first day only', () => {
    const event = createEvent('2027-01-10 20:00', { end: '2027-01-11 00:00' });
    expect(
        listFirstDates(event, { from: '2027-01-10', to: '2027-01-10' }),
    ).toEqual(['2027-01-10']);
    expect(
        listFirstDates(event, { from: '2027-01-11', to: '2027-01-31' }),
    ).toEqual([]);
});

test.each([null, { frequency: 'yearly' }])(
    'an event from 30 January to 1 February is part of February (recurrence %j)',
    (recurrence) => {
        const event = createEvent('2027-01-30 21:00', {
            end: '2027-02-01 08:00',
            recurrence,
        });
        expect(
            expandOccurrences(
                [event],
                { from: '2027-02-01', to: '2027-02-28' },
                timezone,
            ),
        ).toMatchObject([{ firstDate: '2027-01-30', lastDate: '2027-02-01' }]);
    },
);

test('the next occurrences include one in progress and one years ahead', () => {
    const events = [
        '2027-01-07 08:00',
        '2027-01-07 11:30',
        '2031-05-01 10:00',
    ].map((start) => createEvent(start));
    expect(
        listNextOccurrences(
            events,
            { instant: parseWallTime('2027-01-07 12:00'), count: 3 },
            timezone,
        ).map(({ event }) => event),
    ).toEqual(events.slice(1));
});

describe('properties of a series', () => {
    const range = { from: '2026-12-01', to: '2030-01-01' };
    const seriesArbitrary = fc
        .record({
            dayOffset: fc.oneof(fc.nat(400), fc.constantFrom(28, 29, 30)),
            dayCount: fc.nat(2),
            recurrence: fc.record({
                frequency: fc.constantFrom(...FREQUENCIES),
                interval: fc.integer({ min: 1, max: 5 }),
                weekdays: fc.option(
                    fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
                ),
                monthlyMode: fc.constantFrom(...MONTHLY_MODES),
                untilDate: fc.constantFrom(null, '2028-12-01'),
                occurrenceCount: fc.option(fc.integer({ min: 2, max: 30 })),
            }),
            changes: fc.array(
                fc.record({
                    index: fc.nat(12),
                    shift: fc.option(fc.integer({ min: -9, max: 9 })),
                }),
                { maxLength: 4 },
            ),
        })
        .map(({ dayOffset, dayCount, recurrence, changes }) => {
            const startDate = addDays('2027-01-01', dayOffset);
            const series = createEvent(`${startDate} 10:00`, {
                end: `${addDays(startDate, dayCount)} 11:00`,
                recurrence,
            });
            const dates = listScheduledDates(series, range.from, range.to);
            return changes.reduce((event, { index, shift }) => {
                const date = dates[index % dates.length];
                const start = parseWallTime(
                    `${addDays(date, shift ?? 0)} 15:00`,
                );
                return overrideOccurrence(
                    event,
                    date,
                    shift === null
                        ? { isDeleted: true }
                        : { start, end: addMinutes(start, 30) },
                    {},
                );
            }, series);
        });
    const summarizeOccurrences = (occurrences) =>
        occurrences
            .map(({ date, start, end }) => [date, start, end].join())
            .sort();

    test('splitting neither loses nor doubles an occurrence', () => {
        fc.assert(
            fc.property(seriesArbitrary, fc.nat(12), (event, index) => {
                const dates = listScheduledDates(
                    event,
                    range.from,
                    range.to,
                ).slice(1);
                fc.pre(dates.length > 0);
                const { head, tail } = splitSeries(
                    event,
                    dates[index % dates.length],
                    randomUUID(),
                );
                expect(
                    summarizeOccurrences(
                        expandOccurrences([head, tail], range, timezone),
                    ),
                ).toEqual(
                    summarizeOccurrences(
                        expandOccurrences([event], range, timezone),
                    ),
                );
            }),
            { seed: 3, numRuns: 200 },
        );
    });

    test('expanding a range equals filtering the whole series', () => {
        fc.assert(
            fc.property(
                seriesArbitrary,
                fc.nat(500),
                fc.nat(45),
                (event, dayOffset, dayCount) => {
                    const from = addDays(event.firstDate, dayOffset);
                    const to = addDays(from, dayCount);
                    expect(
                        summarizeOccurrences(
                            expandOccurrences([event], { from, to }, timezone),
                        ),
                    ).toEqual(
                        summarizeOccurrences(
                            expandOccurrences([event], range, timezone).filter(
                                ({ firstDate, lastDate }) =>
                                    firstDate <= to && lastDate >= from,
                            ),
                        ),
                    );
                },
            ),
            { seed: 4, numRuns: 200 },
        );
    });
});
