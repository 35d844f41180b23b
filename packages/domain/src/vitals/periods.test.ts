import { expect, test } from 'vitest';
import { buildPeriod, countPeriodDays, toInstantRange } from '../time/period';
import { selectReadings } from './periods';

test('a period includes its last day', () => {
    const period = buildPeriod('2027-01-07', 30);
    expect(period).toEqual({ from: '2026-12-09', to: '2027-01-07' });
    expect(countPeriodDays(period)).toBe(30);
});

test('readings are selected by type between the local midnights, across a clock change', () => {
    const readings = [
        ['last', 'bp', '2027-03-28T20:59:59.999Z'],
        ['after', 'bp', '2027-03-28T21:00:00.000Z'],
        ['before', 'bp', '2027-03-21T21:59:59.999Z'],
        ['first', 'bp', '2027-03-21T22:00:00.000Z'],
        ['pulse', 'pulse', '2027-03-25T08:00:00.000Z'],
    ].map(([id, type, takenAt]) => ({ id, type, takenAt }));
    const range = toInstantRange(
        buildPeriod('2027-03-28', 7),
        'Asia/Jerusalem',
    );
    expect(selectReadings(readings, 'bp', range).map(({ id }) => id)).toEqual([
        'first',
        'last',
    ]);
});
