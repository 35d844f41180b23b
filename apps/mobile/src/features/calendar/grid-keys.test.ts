import { MAX_DATE, MIN_DATE } from '@marva/domain/validation/fields';
import { expect, test } from 'vitest';
import { getKeyTargetDate } from './grid-keys';

test.each([
    ['ArrowRight', {}, '2027-01-31', '2027-02-01'],
    ['ArrowLeft', {}, '2027-01-01', '2026-12-31'],
    ['ArrowRight', { isRtl: true }, '2027-01-01', '2026-12-31'],
    ['ArrowLeft', { isRtl: true }, '2027-01-31', '2027-02-01'],
    ['ArrowUp', {}, '2027-01-07', '2026-12-31'],
    ['ArrowDown', { isRtl: true }, '2027-01-28', '2027-02-04'],
    ['Home', {}, '2027-01-01', '2026-12-27'],
    ['Home', { weekStart: 1 }, '2027-01-10', '2027-01-04'],
    ['End', { isRtl: true }, '2027-01-31', '2027-02-06'],
    ['End', { weekStart: 1 }, '2027-01-10', '2027-01-10'],
    ['PageDown', {}, '2027-01-31', '2027-02-28'],
    ['PageUp', {}, '2027-01-15', '2026-12-15'],
    ['PageUp', { shiftKey: true }, '2028-02-29', '2027-02-28'],
    ['ArrowLeft', {}, MIN_DATE, MIN_DATE],
    ['PageDown', {}, MAX_DATE, MAX_DATE],
    ['ArrowLeft', { altKey: true }, '2027-01-07', undefined],
    ['PageDown', { ctrlKey: true }, '2027-01-07', undefined],
    ['Tab', {}, '2027-01-07', undefined],
])('%s with %o moves from %s to %s', (key, options, date, expectedDate) => {
    const { weekStart = 0, isRtl = false, ...modifiers } = options;
    expect(
        getKeyTargetDate({ key, ...modifiers }, date, { weekStart, isRtl }),
    ).toBe(expectedDate);
});
