import './plural-rules';

import type { Locale } from '@marva/domain/locales';
import { createInstance, type i18n as I18nInstance } from 'i18next';
import { isolateText } from './bidi';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof TRANSLATIONS.en };
    }
}

/** Each language under its own name. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
    he: 'עברית',
    ar: 'العربية',
    ru: 'Русский',
    en: 'English',
};

const instances = new Map<Locale, I18nInstance>();

/** Returns the i18next instance of `locale`, whose translations must be loaded. Interpolated values are isolated, so a name keeps its own direction. */
export function getI18n(locale: Locale): I18nInstance {
    let instance = instances.get(locale);
    if (!instance) {
        instance = createInstance();
        void instance.init({
            lng: locale,
            fallbackLng: false,
            initAsync: false,
            resources: { [locale]: { translation: TRANSLATIONS[locale] } },
            interpolation: { escape: (text) => isolateText(text, locale) },
        });
        instances.set(locale, instance);
    }
    return instance;
}
