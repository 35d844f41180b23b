import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/ui/AppText';
import { LanguagePicker } from '../../components/ui/LanguagePicker';
import { Column } from '../../components/ui/Stack';
import { changeLocale, useLocaleStore } from '../../stores/locale-store';
import { useIsWideLayout } from '../../styles/use-layout';
import { SignInPanel } from './SignInPanel';
import { WelcomeArtwork } from './WelcomeArtwork';

const styles = StyleSheet.create({
    page: { flexGrow: 1 },
    widePage: { flexDirection: 'row' },
    panel: { width: '100%', maxWidth: 520, alignSelf: 'center', padding: 24 },
    widePanel: { padding: 56 },
});

export function WelcomeScreen(): ReactNode {
    const { t } = useTranslation();
    const locale = useLocaleStore((state) => state.locale);
    const isWide = useIsWideLayout();
    return (
        <ScrollView
            role='main'
            contentContainerStyle={[styles.page, isWide && styles.widePage]}
        >
            <WelcomeArtwork />
            <Column
                gap={20}
                style={[
                    styles.panel,
                    isWide && styles.widePanel,
                    { marginBottom: useSafeAreaInsets().bottom },
                ]}
            >
                <Column gap={8}>
                    <AppText variant='title' color='brand'>
                        {t('common.appName')}
                    </AppText>
                    <AppText variant='numeral' role='heading'>
                        {t('auth.taglineStart')}
                        {'\n'}
                        <AppText variant='numeral' color='brand'>
                            {t('auth.taglineEnd')}
                        </AppText>
                    </AppText>
                    <AppText color='secondary'>
                        {t('auth.introduction')}
                    </AppText>
                </Column>
                <LanguagePicker value={locale} onChange={changeLocale} />
                <SignInPanel />
            </Column>
        </ScrollView>
    );
}
