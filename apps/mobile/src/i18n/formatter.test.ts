import { expect, test } from 'vitest';
import { Formatter } from './formatter';

function createFormatter(locale) {
    return new Formatter(locale, 'Asia/Jerusalem', '2027-01-07');
}

test.each([
    ['en', 'Thursday, 7\u00A0January'],
    ['he', 'יום חמישי, 7\u00A0בינואר'],
    ['ar', 'الخميس، 7\u00A0كانون الثاني'],
    ['ru', 'Четверг, 7\u00A0января'],
])('a date in %s is "%s"', (locale, expected) => {
    expect(createFormatter(locale).formatDateWithWeekday('2027-01-07')).toBe(
        expected,
    );
});

test('instants are shown in the timezone of the circle, with the year only when it differs', () => {
    const { formatDateTime, formatTimestamp } = createFormatter('en');
    expect(formatTimestamp('2027-01-06T22:30:00.000Z')).toBe('00:30');
    expect(formatTimestamp('2027-01-06T21:30:00.000Z')).toBe(
        'Yesterday, 23:30',
    );
    expect(formatDateTime('2026-12-30T05:40:00.000Z')).toBe(
        '30\u00A0Dec 2026, 07:40',
    );
});

test.each(['he', 'ar'])(
    'time ranges and negative numbers are isolated left-to-right in %s',
    (locale) => {
        const { formatTimeRange, formatNumber, formatMoney } =
            createFormatter(locale);
        expect(
            formatTimeRange(
                '2027-01-07T06:00:00.000Z',
                '2027-01-07T14:00:00.000Z',
            ),
        ).toBe('\u206608:00–16:00\u2069');
        expect(formatNumber(-2.5)).toBe('\u2066-2.5\u2069');
        expect(formatMoney(-1250.5)).toBe('\u2066−₪1,250.50\u2069');
    },
);

test('an interpolated name stays text and keeps its own direction', () => {
    const { t } = createFormatter('en');
    expect(
        t('common.errors.already_marked', {
            actorName: '<b>$t(common.today) {{x}} $&',
        }),
    ).toBe('Already marked by <b>$t(common.today) {{x}} $&');
    expect(t('common.errors.already_marked', { actorName: 'מריה' })).toBe(
        'Already marked by \u2068מריה\u2069',
    );
});

test.each([
    ['en', '2027-01-06', 'yesterday, 20:00'],
    ['ru', '2027-01-06', 'вчера, 20:00'],
    ['en', '2027-01-04', '4\u00A0Jan, 20:00'],
] as const)(
    'an inline timestamp in %s of %s is "%s"',
    (locale, date, expected) => {
        const formatter = new Formatter(locale, 'Asia/Jerusalem', '2027-01-07');
        expect(formatter.formatInlineTimestamp(`${date}T18:00:00.000Z`)).toBe(
            expected,
        );
    },
);

test.each([
    ['en', 'Sunday, Wednesday'],
    ['ru', 'Воскресенье, среда'],
])('a list of weekdays in %s is "%s"', (locale, expected) => {
    expect(createFormatter(locale).formatWeekdays([0, 3])).toBe(expected);
});

test('joined parts keep their right-to-left order inside another join', () => {
    const { joinParts } = new Formatter('he', 'Asia/Jerusalem', '2027-01-07');
    expect(joinParts(joinParts('a', 'b'))).toBe(
        '\u2067\u2068a\u2069 · \u2068b\u2069\u2069',
    );
});
