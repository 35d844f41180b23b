import { isTimezone } from '@marva/domain/time/zoned-time';
import { rawTimeZones } from '@vvo/tzdb';
import type { Formatter } from '../../i18n/formatter';
import { getNow } from '../../lib/clock';

const MAX_RESULT_COUNT = 6;

interface TimezoneOption {
    timezone: string;
    /** In the reader's language. */
    name: string;
    /** Its largest cities and its country, in English. */
    location: string;
}

function normalizeSearchText(text: string): string {
    return text
        .normalize('NFD')
        .replace(/\p{M}/gu, '')
        .replace(/[\s_/-]+/g, ' ')
        .trim()
        .toLowerCase();
}

export function describeTimezone(
    formatter: Formatter,
    timezone: string,
): TimezoneOption {
    const zone =
        rawTimeZones.find(({ name }) => name === timezone) ??
        rawTimeZones.find(({ group }) => group.includes(timezone));
    return {
        timezone,
        name: formatter.formatTimezone(timezone, getNow()),
        location: zone
            ? [...zone.mainCities.slice(0, 2), zone.countryName]
                  .filter(Boolean)
                  .join(', ')
            : '',
    };
}

/** Matches `query` at the start of a word in a zone's cities, country, IANA names or localized name. */
export function searchTimezones(
    formatter: Formatter,
    query: string,
): TimezoneOption[] {
    const searchText = ` ${normalizeSearchText(query)}`;
    const isMatch = (...terms: string[]): boolean =>
        ` ${normalizeSearchText(terms.join(' '))}`.includes(searchText);
    const matches = rawTimeZones.filter((zone) =>
        /[a-z]/.test(searchText)
            ? isMatch(
                  zone.name,
                  zone.countryName,
                  zone.alternativeName,
                  ...zone.mainCities,
              ) && isTimezone(zone.name)
            : isTimezone(zone.name) &&
              isMatch(formatter.formatTimezone(zone.name, getNow())),
    );
    return matches
        .slice(0, MAX_RESULT_COUNT)
        .map((zone) => describeTimezone(formatter, zone.name));
}
