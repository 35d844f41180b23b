import { expect, test } from 'vitest';

test('plural forms are right on an engine without Intl.PluralRules', async () => {
    delete Intl.PluralRules;
    const { getI18n } = await import('./translator');
    const listSuffixes = (locale, counts) =>
        counts.map(
            (count) =>
                getI18n(locale)
                    .t('sync.refusedCount', { count, returnDetails: true })
                    .exactUsedKey.split('_')[1],
        );
    expect(listSuffixes('ru', [1, 2, 5, 21])).toEqual([
        'one',
        'few',
        'many',
        'one',
    ]);
    expect(listSuffixes('ar', [0, 2, 3, 11])).toEqual([
        'zero',
        'two',
        'few',
        'many',
    ]);
});
