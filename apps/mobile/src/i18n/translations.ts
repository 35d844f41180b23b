import type { Locale } from '@marva/domain/locales';
import { ar } from './locales/ar';
import { en } from './locales/en';
import { he } from './locales/he';
import { ru } from './locales/ru';

/** In a browser, a language is present only after `loadTranslations`; English always is. */
export const TRANSLATIONS = { he, ar, ru, en };

/** The phone's bundle contains every language. */
export async function loadTranslations(_locale: Locale): Promise<void> {}
