// Provides crypto.getRandomValues for uuid on Hermes.
import 'react-native-get-random-values';

import { LOCALES } from '@marva/domain/locales';
import { loadAsync as loadFonts } from 'expo-font';
import {
    hideAsync as hideSplashScreen,
    preventAutoHideAsync,
} from 'expo-splash-screen';
import {
    useDeferredValue,
    useEffect,
    useState,
    type ComponentType,
    type ReactNode,
} from 'react';
import { queryClient } from '../api/client';
import { TIMEZONES_QUERY } from '../components/form/TimezoneField';
import { ICON_FONTS } from '../components/ui/Icon';
import { restoreSession } from '../features/auth/session';
import { loadTranslations } from '../i18n/translations';
import { setServices, type AppServices } from '../services';
import { startClock } from '../stores/clock-store';
import { restoreLocale, useLocaleStore } from '../stores/locale-store';
import { startMotionTracking } from '../stores/motion-store';
import { FONTS_BY_LOCALE } from '../styles/typography';
import { AppProviders } from './AppProviders';
import { RootContent } from './RootContent';

/** Loads what the first screen needs from the device alone. A font that fails to load falls back to the system's. */
async function prepareApp(): Promise<void> {
    await restoreLocale().catch(() => undefined);
    await Promise.allSettled([
        loadFonts({
            ...ICON_FONTS,
            ...FONTS_BY_LOCALE[useLocaleStore.getState().locale],
        }),
        restoreSession(),
    ]);
}

export function createApp(services: AppServices): ComponentType {
    setServices(services);
    void preventAutoHideAsync();

    return function MarvaApp(): ReactNode {
        const [isReady, setIsReady] = useState(false);
        useEffect(() => {
            void prepareApp().then(() => setIsReady(true));
            return startClock();
        }, []);
        useEffect(() => startMotionTracking(), []);
        useEffect(() => {
            if (isReady) hideSplashScreen().catch(() => undefined);
        }, [isReady]);
        // Adding a font invalidates a browser's layout, so the other languages follow the first screen.
        const hasRendered = useDeferredValue(isReady);
        useEffect(() => {
            if (!hasRendered) return;
            void queryClient.prefetchQuery(TIMEZONES_QUERY);
            void Promise.allSettled(
                LOCALES.flatMap((locale) => [
                    loadTranslations(locale),
                    loadFonts(FONTS_BY_LOCALE[locale]),
                ]),
            );
        }, [hasRendered]);

        return isReady ? (
            <AppProviders>
                <RootContent />
            </AppProviders>
        ) : null;
    };
}
