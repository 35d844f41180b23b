import { isRtlLocale, resolveLocale, type Locale } from '@marva/domain/locales';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { ConnectionError } from '../api/http-client';
import { loadTranslations } from '../i18n/translations';
import { applyLayoutDirection } from '../lib/layout-direction';

const LOCALE_KEY = 'marva/locale';
const RETRY_DELAY_MS = 2_000;

export const useLocaleStore = create<{ locale: Locale }>(() => ({
    locale: 'en',
}));

export function useIsRtl(): boolean {
    return useLocaleStore(({ locale }) => isRtlLocale(locale));
}

async function applyLocale(locale: Locale): Promise<void> {
    await loadTranslations(locale);
    useLocaleStore.setState({ locale });
    await applyLayoutDirection(locale);
}

/** Applies the stored language, or else the device's. While a browser cannot download it, the app runs in English and retries. */
export async function restoreLocale(): Promise<void> {
    const storedLocale = await AsyncStorage.getItem(LOCALE_KEY).catch(
        () => null,
    );
    await applyLocale(
        resolveLocale([
            storedLocale ?? '',
            ...getLocales().map((locale) => locale.languageTag),
        ]),
    ).catch((error: unknown) => {
        if (!(error instanceof ConnectionError)) throw error;
        setTimeout(restoreLocale, RETRY_DELAY_MS);
    });
}

/** On a phone, a change of direction reloads the app. */
export async function changeLocale(locale: Locale): Promise<void> {
    await AsyncStorage.setItem(LOCALE_KEY, locale);
    await applyLocale(locale);
}
