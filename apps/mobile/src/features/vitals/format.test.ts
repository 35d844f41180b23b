import { buildPeriod } from '@marva/domain/time/period';
import { expect, test } from 'vitest';
import { Formatter } from '../../i18n/formatter';
import { formatPeriod, formatReading } from './format';

const createFormatter = (locale) =>
    new Formatter(locale, 'Asia/Jerusalem', '2027-01-07');

test.each([
    ['2027-01-07', 30, '9 Dec – 7 Jan'],
    ['2026-12-08', 30, '9 Nov – 8 Dec 2026'],
    ['2027-01-07', 365, '8 Jan 2026 – 7 Jan 2027'],
    ['2026-12-31', 365, '1 Jan – 31 Dec 2026'],
])(
    'the period to %s of %d days reads %s, with no line break inside a date',
    (to, dayCount, expectedText) => {
        expect(
            formatPeriod(createFormatter('en'), buildPeriod(to, dayCount)),
        ).toBe(expectedText.replace(/\b \b/g, '\u00A0'));
    },
);

test('a temperature keeps its decimal, in the notation of the language', () => {
    expect(
        formatReading(createFormatter('ru'), { type: 'temp', value1: 37 }),
    ).toMatch(/^37,0\s°C$/);
});
