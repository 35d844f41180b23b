import type { Locale } from '@marva/domain/locales';
import type { RawTimeZone } from '@vvo/tzdb';
import arZones from 'cldr-dates-full/main/ar/timeZoneNames.json';
import heZones from 'cldr-dates-full/main/he/timeZoneNames.json';
import ruZones from 'cldr-dates-full/main/ru/timeZoneNames.json';
import arCountries from 'i18n-iso-countries/langs/ar.json';
import enCountries from 'i18n-iso-countries/langs/en.json';
import heCountries from 'i18n-iso-countries/langs/he.json';
import ruCountries from 'i18n-iso-countries/langs/ru.json';

/** CLDR nests a zone by the segments of its IANA name. */
interface ZoneTree {
    [segment: string]: ZoneTree | string;
}

const ZONE_TREES: Record<Exclude<Locale, 'en'>, ZoneTree> = {
    ar: arZones.main.ar.dates.timeZoneNames.zone,
    he: heZones.main.he.dates.timeZoneNames.zone,
    ru: ruZones.main.ru.dates.timeZoneNames.zone,
};

const COUNTRY_NAMES: Record<Locale, Record<string, string | string[]>> = {
    ar: arCountries.countries,
    en: enCountries.countries,
    he: heCountries.countries,
    ru: ruCountries.countries,
};

function findCityName(tree: ZoneTree, timezone: string): string | undefined {
    let node: ZoneTree | string | undefined = tree;
    for (const segment of [...timezone.split('/'), 'exemplarCity'])
        node = typeof node === 'object' ? node[segment] : undefined;
    return typeof node === 'string' ? node : undefined;
}

/** Lists the cities of `zone` in `locale`, the best known first. CLDR files some under a former IANA name, which is in `group`. */
export function listCityNames(zone: RawTimeZone, locale: Locale): string[] {
    if (locale === 'en') return zone.mainCities.filter(Boolean);
    return [...new Set([zone.name, ...zone.group])].flatMap(
        (timezone) => findCityName(ZONE_TREES[locale], timezone) ?? [],
    );
}

/** Lists the names of the country of `zone` in `locale`, the one to show first. */
export function listCountryNames(zone: RawTimeZone, locale: Locale): string[] {
    return [
        locale === 'en' ? zone.countryName : [],
        COUNTRY_NAMES[locale][zone.countryCode] ?? [],
    ].flat();
}
