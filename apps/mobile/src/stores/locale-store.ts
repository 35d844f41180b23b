import { isRtlLocale, resolveLocale, type Locale } from '@marva/domain/locales';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { loadTranslations } from '../i18n/translations';
import { applyLayoutDirection } from '../lib/layout-direction';

const LOCALE_KEY = 'marva/locale';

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

/** Applies the stored language, or else the device's. */
export async function restoreLocale(): Promise<void> {
    const storedLocale = await AsyncStorage.getItem(LOCALE_KEY).catch(
        () => null,
    );
    await applyLocale(
        resolveLocale([
            storedLocale ?? '',
            ...getLocales().map((locale) => locale.languageTag),
        ]),
    );
}

/** On a phone, a change of direction reloads the app. */
export async function changeLocale(locale: Locale): Promise<void> {
    await AsyncStorage.setItem(LOCALE_KEY, locale);
    await applyLocale(locale);
}
