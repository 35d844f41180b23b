import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
    addMonths,
    getMonthEnd,
    getWeekday,
    listDates,
    MINUTE_MS,
} from './local-date';
import {
    fromEpochMs,
    getDayStart,
    toInstant,
    toInstantNear,
    toLocalDateTime,
} from './zoned-time';

test.each([
    ['2027-01-07', '08:00', '2027-01-07T06:00:00.000Z'],
    ['2027-03-26', '01:59', '2027-03-25T23:59:00.000Z'],
    ['2027-03-26', '02:30', '2027-03-26T00:30:00.000Z'],
    ['2027-03-26', '03:00', '2027-03-26T00:00:00.000Z'],
    ['2027-10-31', '01:30', '2027-10-30T22:30:00.000Z'],
    ['2027-10-31', '02:00', '2027-10-31T00:00:00.000Z'],
])('%s %s in Jerusalem is %s', (date, time, expected) => {
    expect(toInstant(date, time, 'Asia/Jerusalem')).toBe(expected);
});

test('a day whose midnight is skipped starts at its first instant', () => {
    expect(getDayStart('2027-03-28', 'Asia/Beirut')).toBe(
        '2027-03-27T22:00:00.000Z',
    );
});

test('an unchanged wall time keeps its side of a clock change', () => {
    const secondOccurrence = '2027-10-30T23:30:20.000Z';
    expect(
        toInstantNear(
            '2027-10-31',
            '01:30',
            'Asia/Jerusalem',
            secondOccurrence,
        ),
    ).toBe(secondOccurrence);
    expect(
        toInstantNear(
            '2027-10-31',
            '08:00',
            'Asia/Jerusalem',
            secondOccurrence,
        ),
    ).toBe('2027-10-31T06:00:00.000Z');
});

test.each([
    'Asia/Jerusalem',
    'America/New_York',
    'America/St_Johns',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'UTC',
])('wall times in %s agree with Intl around clock changes', (timezone) => {
    const reference = new Intl.DateTimeFormat('sv-SE', {
        timeZone: timezone,
        dateStyle: 'short',
        timeStyle: 'short',
    });
    const changeDates = fc.constantFrom(
        '2027-03-14',
        '2027-03-26',
        '2027-04-04',
        '2027-10-03',
        '2027-10-31',
        '2027-11-07',
    );
    fc.assert(
        fc.property(
            changeDates,
            fc.integer({ min: -1500, max: 1500 }),
            (changeDate, minuteOffset) => {
                const instant = fromEpochMs(
                    Date.parse(changeDate) + minuteOffset * MINUTE_MS,
                );
                const { date, time } = toLocalDateTime(instant, timezone);
                expect(`${date} ${time}`).toBe(
                    reference.format(new Date(instant)),
                );
                expect(
                    toLocalDateTime(toInstant(date, time, timezone), timezone),
                ).toEqual({ date, time });
            },
        ),
        { seed: 1, numRuns: 300 },
    );
});

test('date arithmetic crosses month and year ends', () => {
    expect(listDates('2027-12-31', '2028-01-01')).toEqual([
        '2027-12-31',
        '2028-01-01',
    ]);
    expect(addMonths('2027-01', -1)).toBe('2026-12');
    expect(getMonthEnd('2028-02')).toBe('2028-02-29');
    expect(getWeekday('2027-01-10')).toBe(0);
});
