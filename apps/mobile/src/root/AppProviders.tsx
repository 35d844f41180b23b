import { toLocalDate } from '@marva/domain/time/zoned-time';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../api/client';
import { FeedbackHost } from '../components/layout/FeedbackHost';
import { SessionContext } from '../features/auth/queries';
import {
    ActiveCircleContext,
    useLoadedCircle,
} from '../features/sync/active-circle';
import { Formatter } from '../i18n/formatter';
import { getI18n } from '../i18n/translator';
import { FormatterContext } from '../i18n/use-formatter';
import { getDeviceTimezone } from '../lib/clock';
import { KeyboardFrame } from '../lib/keyboard/KeyboardFrame';
import { getDirectionProps } from '../lib/layout-direction';
import { useClockStore } from '../stores/clock-store';
import { useIsRtl, useLocaleStore } from '../stores/locale-store';
import { useSessionStore } from '../stores/session-store';
import { darkTheme, lightTheme } from '../styles/theme';

/** Provides the session, the active circle and their formatter. It is above Paper's portal host, so dialogs see all three. */
function DataProviders({ children }: { children: ReactNode }): ReactNode {
    const locale = useLocaleStore((state) => state.locale);
    const session = useSessionStore((state) => state.session);
    const activeCircle = useLoadedCircle(session);
    const timezone = activeCircle?.circle.timezone ?? getDeviceTimezone();
    const today = useClockStore(({ now }) => toLocalDate(now, timezone));
    const formatter = useMemo(
        () => new Formatter(locale, timezone, today),
        [locale, timezone, today],
    );
    return (
        <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={getI18n(locale)}>
                <SessionContext value={session}>
                    <ActiveCircleContext value={activeCircle}>
                        <FormatterContext value={formatter}>
                            {children}
                        </FormatterContext>
                    </ActiveCircleContext>
                </SessionContext>
            </I18nextProvider>
        </QueryClientProvider>
    );
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
    const isRtl = useIsRtl();
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
        <GestureHandlerRootView>
            <View
                {...getDirectionProps(isRtl, {
                    flex: 1,
                    backgroundColor: theme.palette.page,
                })}
            >
                <SafeAreaProvider>
                    <DataProviders>
                        <KeyboardFrame>
                            <PaperProvider theme={theme}>
                                <StatusBar style='auto' />
                                <FeedbackHost>{children}</FeedbackHost>
                            </PaperProvider>
                        </KeyboardFrame>
                    </DataProviders>
                </SafeAreaProvider>
            </View>
        </GestureHandlerRootView>
    );
}
