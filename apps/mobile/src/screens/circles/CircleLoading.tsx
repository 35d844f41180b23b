import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getContentStyle } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { MessageCard } from '../../components/ui/MessageCard';
import { selectCircle } from '../../features/circles/mutations';
import { resumeSync } from '../../features/sync/mutations';
import { useSyncStatus } from '../../features/sync/queries';

/** Shown until the first pull of the active circle has completed. */
export function CircleLoading(): ReactNode {
    const { t } = useTranslation();
    const { isOffline } = useSyncStatus();
    return (
        <ScrollView
            role='main'
            contentContainerStyle={[
                getContentStyle(),
                {
                    flexGrow: 1,
                    justifyContent: 'center',
                    gap: 12,
                    paddingTop: useSafeAreaInsets().top,
                },
            ]}
        >
            {isOffline && (
                <AppText
                    variant='title'
                    color='brand'
                    role='heading'
                    isCentered
                >
                    {t('common.appName')}
                </AppText>
            )}
            {isOffline ? (
                <MessageCard
                    icon='cloud-offline-outline'
                    tone='neutral'
                    title={t('circles.notOnDevice')}
                    message={t('circles.notOnDeviceMessage')}
                    actions={[
                        { label: t('common.retry'), onPress: resumeSync },
                        {
                            label: t('circles.switch'),
                            onPress: () => selectCircle(null),
                        },
                    ]}
                />
            ) : (
                <MessageCard title={t('circles.opening')} />
            )}
        </ScrollView>
    );
}
