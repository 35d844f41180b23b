export const LOCALES = ['he', 'ar', 'ru', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** Arabic uses Western digits and the Levantine month names. */
export const LANGUAGE_TAGS: Record<Locale, string> = {
    he: 'he-IL',
    ar: 'ar-JO-u-nu-latn',
    ru: 'ru-RU',
    en: 'en-GB',
};

export function isRtlLocale(locale: Locale): boolean {
    return locale === 'he' || locale === 'ar';
}

/** Returns the first supported locale in BCP 47 `languageTags`, or English. Android reports Hebrew as `iw`. */
export function resolveLocale(languageTags: readonly string[]): Locale {
    for (const tag of languageTags) {
        const language = tag.toLowerCase().split(/[-_]/)[0];
        const locale = LOCALES.find(
            (candidate) => candidate === (language === 'iw' ? 'he' : language),
        );
        if (locale) return locale;
    }
    return 'en';
}
