import { expect, test } from 'vitest';
import { calculateStatistics } from './statistics';

test('a pressure has two series, and no readings have none', () => {
    expect(
        calculateStatistics([
            { type: 'bp', value1: 120, value2: 90 },
            { type: 'bp', value1: 141, value2: 70 },
        ]),
    ).toEqual([
        { min: 120, mean: 131, max: 141 },
        { min: 70, mean: 80, max: 90 },
    ]);
    expect(calculateStatistics([])).toEqual([]);
});

test.each([
    ['temp', [36.3, 36.4], 36.4],
    ['temp', [36.6, 36.7, 38], 37.1],
    ['weight', [64.25], 64.25],
    ['pulse', [70.5, 70.5], 70.5],
])('the mean %s of %j is %d', (type, values, expectedMean) => {
    expect(
        calculateStatistics(
            values.map((value1) => ({ type, value1, value2: null })),
        ),
    ).toMatchObject([{ mean: expectedMean }]);
});
