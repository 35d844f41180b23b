import { useState, type ReactNode } from 'react';
import { IconButton } from '../components/ui/IconButton';
import {
    ErrorCard,
    LoadingCard,
    MessageCard,
} from '../components/ui/MessageCard';
import { useSession } from '../features/auth/queries';
import { useFormatter } from '../i18n/use-formatter';
import { openScreen } from '../navigation/actions';
import type { ScreenProps } from '../navigation/area';
import { AccountCode } from '../screens/chat/AccountCode';
import { SignOutDialog } from '../screens/settings/SignOutDialog';
import { CenteredPanel, ConsoleFrame } from './ConsoleFrame';
import { ConsoleWorkspace } from './ConsoleWorkspace';
import { useExpertProfile } from './queries';

export function ConsoleScreen({ params }: ScreenProps<'Console'>): ReactNode {
    const { t, joinParts } = useFormatter();
    const { user } = useSession();
    const [isSigningOut, setIsSigningOut] = useState(false);
    const { data: profile, error, refetch } = useExpertProfile(user.id, true);
    const topicNames = profile?.topics
        .map((topic) => t(`chat.topics.${topic}`))
        .join(t('common.listSeparator'));
    return (
        <ConsoleFrame
            subtitle={joinParts(user.displayName, topicNames)}
            actions={
                <>
                    <IconButton
                        icon='settings-outline'
                        label={t('common.settings')}
                        onPress={() => openScreen('Settings')}
                    />
                    <IconButton
                        icon='log-out-outline'
                        label={t('settings.signOut')}
                        onPress={() => setIsSigningOut(true)}
                    />
                    {isSigningOut && (
                        <SignOutDialog
                            onDismiss={() => setIsSigningOut(false)}
                        />
                    )}
                </>
            }
        >
            {profile?.topics.length ? (
                <ConsoleWorkspace params={params} />
            ) : (
                <CenteredPanel>
                    {profile ? (
                        <>
                            <MessageCard
                                icon='lock-closed-outline'
                                tone='neutral'
                                title={t('chat.console.notExpertTitle')}
                                message={t('chat.console.notExpertMessage')}
                                actions={[
                                    {
                                        label: t('chat.console.checkAgain'),
                                        onPress: refetch,
                                    },
                                    {
                                        label: t('chat.console.openApp'),
                                        onPress: () =>
                                            window.location.assign('/'),
                                    },
                                ]}
                            />
                            <AccountCode />
                        </>
                    ) : error ? (
                        <ErrorCard error={error} onRetry={refetch} />
                    ) : (
                        <LoadingCard />
                    )}
                </CenteredPanel>
            )}
        </ConsoleFrame>
    );
}
