import type { ReactNode } from 'react';
import { useSyncStatus } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { Banner } from '../ui/Banner';

/** Says that the device is offline, and that the server refused writes. */
export function SyncBanners({
    hasOfflineBanner,
}: {
    hasOfflineBanner: boolean;
}): ReactNode {
    const { t, formatTimestamp } = useFormatter();
    const { isOffline, outdatedSince, refusedCount } = useSyncStatus();
    return (
        <>
            {hasOfflineBanner && isOffline && (
                <Banner
                    tone='neutral'
                    icon='cloud-offline-outline'
                    text={
                        outdatedSince
                            ? t('sync.offlineSince', {
                                  time: formatTimestamp(outdatedSince),
                              })
                            : t('sync.offline')
                    }
                />
            )}
            {refusedCount > 0 && (
                <Banner
                    tone='danger'
                    text={t('sync.refusedCount', { count: refusedCount })}
                    action={{
                        label: t('sync.review'),
                        onPress: () => openScreen('SyncStatus'),
                    }}
                />
            )}
        </>
    );
}
