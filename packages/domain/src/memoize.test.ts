import { expect, test, vi } from 'vitest';
import { memoizeByKey } from './memoize';

test('memoizeByKey calculates once per key until the cache is full', () => {
    const calculate = vi.fn((key) => key * 2);
    const getDouble = memoizeByKey(calculate, 2);
    expect([0, 1, 0, 2, 0].map(getDouble)).toEqual([0, 2, 0, 4, 0]);
    expect(calculate.mock.calls.flat()).toEqual([0, 1, 2, 0]);
});
