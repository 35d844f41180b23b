import { sortBy } from '@marva/domain/collections';
import { LOCALES } from '@marva/domain/locales';
import { isTimezone } from '@marva/domain/time/zoned-time';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import type { Formatter } from '../../i18n/formatter';
import { listCityNames, listCountryNames } from './timezone-locations';

/** Enough for every zone of any one country. */
const MAX_RESULT_COUNT = 12;

interface TimezoneMatch {
    timezone: string;
    /** Two cities, a matching one first, and the country, in the reader's language. */
    location: string;
}

/** Drops case, accents, vowel points, hamzas and apostrophes, and starts each word with one space. */
function normalizeSearchText(text: string): string {
    return ` ${text}`
        .normalize('NFKD')
        .replace(/[\p{M}\p{Cf}'"’׳״.ـ]/gu, '')
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .trimEnd()
        .toLowerCase();
}

let searchIndex: { zone: RawTimeZone; text: string }[] | undefined;

function getSearchIndex(): NonNullable<typeof searchIndex> {
    return (searchIndex ??= rawTimeZones.map((zone) => ({
        zone,
        text: normalizeSearchText(
            [
                zone.name,
                zone.alternativeName,
                ...LOCALES.flatMap((locale) => [
                    ...listCityNames(zone, locale),
                    ...listCountryNames(zone, locale),
                ]),
            ].join(' '),
        ),
    })));
}

/** Matches `query`, in any of the four languages, at the start of a word in a zone's cities, country or English names. */
export function searchTimezones(
    { locale, t }: Formatter,
    query: string,
): TimezoneMatch[] {
    const searchText = normalizeSearchText(query);
    if (!searchText) return [];
    return getSearchIndex()
        .filter(({ text }) => text.includes(searchText))
        .slice(0, MAX_RESULT_COUNT)
        .filter(({ zone }) => isTimezone(zone.name))
        .map(({ zone }) => {
            const cityNames = sortBy(listCityNames(zone, locale), (name) =>
                normalizeSearchText(name).includes(searchText) ? 0 : 1,
            );
            const names = new Set([
                ...cityNames.slice(0, 2),
                ...listCountryNames(zone, locale).slice(0, 1),
            ]);
            return {
                timezone: zone.name,
                location: [...names].join(t('common.listSeparator')),
            };
        });
}
