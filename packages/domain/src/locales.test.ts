import { expect, test } from 'vitest';
import { resolveLocale } from './locales';

test.each([
    [['iw-IL'], 'he'],
    [['ar_PS'], 'ar'],
    [['uk-UA', 'ru-RU'], 'ru'],
    [['fil-PH'], 'en'],
])('device languages %j resolve to %s', (languageTags, expected) => {
    expect(resolveLocale(languageTags)).toBe(expected);
});
