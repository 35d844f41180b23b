import { expect, test } from 'vitest';
import {
    createDateField,
    createIdField,
    createInstantField,
    createListField,
    createNumberField,
    createObjectSchema,
    createOptionalTextField,
    createTextField,
    createTimezoneField,
} from './fields';
import { parseInput } from './parse-input';

function parseField(field, value) {
    try {
        return parseInput(createObjectSchema({ value: field }), { value });
    } catch (error) {
        return { code: error.details.issues[0].code };
    }
}

const amountField = createNumberField({ min: 0, max: 100, decimalCount: 2 });

test.each([
    ['padded text', createTextField(10), ' a\r\nb ', { value: 'a\nb' }],
    ['an emoji', createTextField(10), '💊', { value: '💊' }],
    ['invisible text', createTextField(10), '\u200F ', { code: 'required' }],
    ['empty optional text', createOptionalTextField(10), '', { value: null }],
    ['long text', createTextField(2), 'abc', { code: 'too_long' }],
    ['NUL', createTextField(10), 'a\0', { code: 'invalid_characters' }],
    [
        'a lone surrogate',
        createTextField(10),
        'a\uD83D',
        { code: 'invalid_characters' },
    ],
    ['a number as text', amountField, '12', { code: 'invalid' }],
    ['a third decimal', amountField, 1.005, { code: 'too_many_decimals' }],
    ['a binary-inexact amount', amountField, 35.01, { value: 35.01 }],
    ['30 February', createDateField(), '2027-02-30', { code: 'invalid_date' }],
    [
        'an instant with an offset',
        createInstantField(),
        '2027-01-07T08:00+02:00',
        { value: '2027-01-07T06:00:00.000Z' },
    ],
    [
        'an instant without an offset',
        createInstantField(),
        '2027-01-07T08:00:00',
        { code: 'invalid_date' },
    ],
    [
        'an upper-case id',
        createIdField(),
        '7C1F6F0E-5B0A-4C53-9D0B-3A8E6A1D42B7',
        { value: '7c1f6f0e-5b0a-4c53-9d0b-3a8e6a1d42b7' },
    ],
    [
        'an unknown timezone',
        createTimezoneField(),
        'Mars/Olympus',
        { code: 'invalid' },
    ],
    [
        'a long list',
        createListField(amountField, { max: 2 }),
        [1, 2, 3, 4],
        { code: 'too_many_items' },
    ],
])('%s', (_name, field, value, expected) => {
    expect(parseField(field, value)).toEqual(expected);
});

test('unknown members are dropped, also those named like members of Object.prototype', () => {
    const input = JSON.parse(
        '{"amount": 1, "byUser": "x", "constructor": 1, "__proto__": {"a": 1}}',
    );
    expect(
        parseInput(createObjectSchema({ amount: amountField }), input),
    ).toStrictEqual({ amount: 1 });
});
