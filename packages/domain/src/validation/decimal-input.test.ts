import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LOCALES } from '../locales';
import { parseDecimalInput } from './decimal-input';

describe.each(LOCALES)('parseDecimalInput in %s', (locale) => {
    test.each([
        ['36,6', 36.6],
        ['36.6', 36.6],
        [' 36.6 ', 36.6],
        ['٣٦٫٦', 36.6],
        ['۳۶،۶', 36.6],
        ['３６．６', 36.6],
        ['\u200F36.6\u200E', 36.6],
        ['١٠٤', 104],
        ['072', 72],
        ['72.', 72],
        ['.5', 0.5],
        ['0.500', 0.5],
        ['−2.5', -2.5],
        ['-0', 0],
        ['97 %', 97],
        ['٩٧٪', 97],
        ['1 250,50', 1250.5],
        ['1\u00A0250,50 ₪', 1250.5],
        ['1,250.50', 1250.5],
        ['1.250,50', 1250.5],
        ['₪1250.5', 1250.5],
        ['420 ש"ח', 420],
        ['420 שח', 420],
        ['420 NIS', 420],
        ['-₪40', -40],
        ['١٬٢٥٠', 1250],
        ['1,000,000', 1_000_000],
    ])('reads %j as %d', (text, value) => {
        expect(parseDecimalInput(text, locale)).toEqual({ value });
    });

    test.each([
        '12 5',
        '1e2',
        '0x50',
        '1,25,0',
        '1.2.3',
        '.',
        '-',
        '₪',
        '120/80',
        '5²',
        'Infinity',
        '9'.repeat(400),
    ])('refuses %j', (text) => {
        expect(parseDecimalInput(text, locale)).toEqual({
            errorCode: 'not_a_number',
        });
    });

    test('reports empty text as missing', () => {
        expect(parseDecimalInput(' ', locale)).toEqual({
            errorCode: 'required',
        });
    });

    test('names the ambiguity of a single group of three digits', () => {
        const ambiguity = { errorCode: 'ambiguous_number' };
        expect(parseDecimalInput('6.500', locale)).toEqual(ambiguity);
        expect(parseDecimalInput('1,250', locale)).toEqual(
            locale === 'ru' ? ambiguity : { value: 1250 },
        );
    });

    test('reads back any amount with two decimals, in any regional format', () => {
        const formats = [
            'en-US',
            'ru-RU',
            'he-IL',
            'ar-EG',
            'de-DE',
            'fr-FR',
            'de-CH',
        ].map(
            (tag) => new Intl.NumberFormat(tag, { minimumFractionDigits: 2 }),
        );
        fc.assert(
            fc.property(
                fc.integer({ min: -1e8, max: 1e8 }),
                fc.constantFrom(...formats),
                (minorUnits, format) => {
                    expect(
                        parseDecimalInput(
                            format.format(minorUnits / 100),
                            locale,
                        ),
                    ).toEqual({ value: minorUnits / 100 });
                },
            ),
            { seed: 1, numRuns: 300 },
        );
    });
});
