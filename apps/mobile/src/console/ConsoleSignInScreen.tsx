import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/ui/AppText';
import { LanguagePicker } from '../components/ui/LanguagePicker';
import { Column } from '../components/ui/Stack';
import { SignInPanel } from '../screens/auth/SignInPanel';
import { changeLocale, useLocaleStore } from '../stores/locale-store';
import { CenteredPanel, ConsoleFrame } from './ConsoleFrame';

export function ConsoleSignInScreen(): ReactNode {
    const { t } = useTranslation();
    const locale = useLocaleStore((state) => state.locale);
    return (
        <ConsoleFrame subtitle={t('common.appName')}>
            <CenteredPanel>
                <Column gap={4}>
                    <AppText variant='tabTitle' role='heading' aria-level={2}>
                        {t('chat.console.signInTitle')}
                    </AppText>
                    <AppText color='secondary'>
                        {t('chat.console.signInMessage')}
                    </AppText>
                </Column>
                <LanguagePicker value={locale} onChange={changeLocale} />
                <SignInPanel />
            </CenteredPanel>
        </ConsoleFrame>
    );
}
