import { expect, test } from 'vitest';
import { Formatter } from '../../i18n/formatter';
import { searchTimezones } from './timezones';

function searchInLocale(locale, query) {
    return searchTimezones(new Formatter(locale, 'UTC', '2027-01-07'), query);
}

test.each([
    ['en', 'haifa', 'Asia/Jerusalem', 'Haifa, Jerusalem, Israel'],
    ['he', 'ירושלים', 'Asia/Jerusalem', 'ירושלים, ישראל'],
    ['he', '\u200fישראל ', 'Asia/Jerusalem', 'ירושלים, ישראל'],
    ['he', 'tel-aviv', 'Asia/Jerusalem', 'ירושלים, ישראל'],
    ['he', "צ'כיה", 'Europe/Prague', 'פראג, צ׳כיה'],
    ['ar', 'الاردن', 'Asia/Amman', 'عمّان، الأردن'],
    ['ar', 'عمان', 'Asia/Amman', 'عمّان، الأردن'],
    ['ru', 'ИЕРУС', 'Asia/Jerusalem', 'Иерусалим, Израиль'],
    ['ru', 'индия', 'Asia/Kolkata', 'Калькутта, Индия'],
    [
        'en',
        'нью йорк',
        'America/New_York',
        'New York City, Brooklyn, United States',
    ],
])('in %s, %j finds %s', (locale, query, timezone, location) => {
    expect(searchInLocale(locale, query)[0]).toEqual({ timezone, location });
});

test.each([
    ['en', 'U.S.A.'],
    ['he', 'ארה"ב'],
    ['ru', 'сша'],
])('in %s, the abbreviation %j finds both coasts', (locale, query) => {
    expect(
        searchInLocale(locale, query).map(({ timezone }) => timezone),
    ).toEqual(
        expect.arrayContaining(['America/Los_Angeles', 'America/New_York']),
    );
});

test.each(['salem', 'atlantis', '?!'])('%j finds nothing', (query) => {
    expect(searchInLocale('en', query)).toEqual([]);
});
