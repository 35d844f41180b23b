import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/ui/AppDialog';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Stack';
import { signOut } from '../../features/auth/session';
import { useUnsentCount } from '../../features/settings/unsent-items';

export function SignOutDialog({ onDismiss }: { onDismiss(): void }): ReactNode {
    const { t } = useTranslation();
    const unsentCount = useUnsentCount();
    const hasUnsent = unsentCount > 0;
    return (
        <AppDialog title={t('settings.signOutTitle')} onDismiss={onDismiss}>
            <AppText color='secondary'>{t('settings.signOutMessage')}</AppText>
            {hasUnsent && (
                <Banner
                    tone='warning'
                    icon='cloud-upload-outline'
                    text={`${t('settings.unsentCount', { count: unsentCount })}. ${t('settings.unsentKept')}`}
                />
            )}
            <Column gap={8}>
                <Button
                    isCompact
                    label={t(
                        hasUnsent
                            ? 'settings.signOutAndKeep'
                            : 'settings.signOut',
                    )}
                    onPress={() => signOut()}
                />
                {hasUnsent && (
                    <Button
                        isCompact
                        variant='outline'
                        tone='danger'
                        label={t('settings.signOutAndDiscard')}
                        onPress={() => signOut({ shouldDiscardUnsent: true })}
                    />
                )}
                <Button
                    isCompact
                    variant='outline'
                    label={t('common.cancel')}
                    onPress={onDismiss}
                />
            </Column>
        </AppDialog>
    );
}
