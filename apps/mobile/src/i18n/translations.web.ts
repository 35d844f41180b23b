import type { Locale } from '@marva/domain/locales';
import { ConnectionError } from '../api/http-client';
import { en } from './locales/en';

const LOADERS: Record<Locale, () => Promise<object>> = {
    he: async () => (await import('./locales/he')).he,
    ar: async () => (await import('./locales/ar')).ar,
    ru: async () => (await import('./locales/ru')).ru,
    en: async () => en,
};

export const TRANSLATIONS: Partial<Record<Locale, object>> = { en };

export async function loadTranslations(locale: Locale): Promise<void> {
    TRANSLATIONS[locale] ??= await LOADERS[locale]().catch((error: Error) => {
        throw new ConnectionError(error.message);
    });
}
