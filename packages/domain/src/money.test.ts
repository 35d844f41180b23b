import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
    applyPercent,
    fromMinorUnits,
    scaleAmount,
    sumAmounts,
    toMinorUnits,
} from './money';
import { MINUTES_PER_DAY } from './time/local-date';

test('amounts add without floating-point error', () => {
    expect(sumAmounts([0.1, 0.2])).toBe(0.3);
    expect(sumAmounts([1.1, -1.1])).toBe(0);
});

test('a half rounds away from zero', () => {
    expect(scaleAmount(35.01, 450, 60)).toBe(262.58);
    expect(scaleAmount(-35.01, 450, 60)).toBe(-262.58);
    expect(applyPercent(10.05, 10)).toBe(1.01);
    expect(applyPercent(6880, 7)).toBe(481.6);
});

test('scaleAmount equals BigInt arithmetic up to the largest rate and month', () => {
    fc.assert(
        fc.property(
            fc.nat(100_000_000),
            fc.nat(31 * MINUTES_PER_DAY + 60),
            (rate, minutes) => {
                const expected =
                    (2n * BigInt(rate) * BigInt(minutes) + 60n) / 120n;
                expect(
                    toMinorUnits(
                        scaleAmount(fromMinorUnits(rate), minutes, 60),
                    ),
                ).toBe(Number(expected));
            },
        ),
        { seed: 5, numRuns: 500 },
    );
});
