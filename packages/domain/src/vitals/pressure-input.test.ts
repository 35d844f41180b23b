import { expect, test } from 'vitest';
import {
    isSystolicComplete,
    splitPressureInput,
    stripPressureSeparator,
} from './pressure-input';

test.each([
    '120/80',
    ' 120 / 80 ',
    '120\\80',
    '120 80',
    '120-80',
    '١٢٠/٨٠',
    '\u2066120/80\u2069',
    '120/80 mmHg',
    '120/80 мм рт. ст.',
    '120 на 80',
    '120 על 80',
    '120 over 80',
])('%j fills both fields', (text) => {
    expect(splitPressureInput(text)).toEqual({
        systolic: '120',
        diastolic: '80',
    });
});

test('a trailing slash leaves the diastolic value to be typed', () => {
    expect(splitPressureInput('120/')).toEqual({
        systolic: '120',
        diastolic: '',
    });
});

test.each([
    '',
    '120',
    '12 5',
    '1e2',
    '0x50',
    '120.80',
    '120/80/72',
    '120/80 72',
    '/80',
])('%j is not split', (text) => {
    expect(splitPressureInput(text)).toBeNull();
});

test('every systolic value in range is complete at its last digit and not before', () => {
    for (let value = 50; value <= 260; value++) {
        const text = String(value);
        expect(isSystolicComplete(text), text).toBe(true);
        expect(isSystolicComplete(text.slice(0, -1)), text).toBe(false);
    }
});

test.each(['49', '261', '1e2', '0x50', '120.'])(
    '%j is not complete',
    (text) => {
        expect(isSystolicComplete(text)).toBe(false);
    },
);

test('a separator typed after the advance is removed', () => {
    expect(['/', ' /8', '80'].map(stripPressureSeparator)).toEqual([
        '',
        '8',
        '80',
    ]);
});
