import type { ReactNode } from 'react';
import { useQueuedMutations, useSyncStatus } from '../../features/sync/queries';
import {
    isRefusedMutation,
    isRetainedMark,
} from '../../features/sync/queue-status';
import { useRetainedDoseLabel } from '../../features/sync/use-retained-dose-label';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { Banner } from '../ui/Banner';

/** Says that the device is offline, that the server refused writes, and that another member marked a dose first. */
export function SyncBanners({
    hasOfflineBanner,
}: {
    hasOfflineBanner: boolean;
}): ReactNode {
    const { t, formatInlineTimestamp } = useFormatter();
    const { isOffline, outdatedSince } = useSyncStatus();
    const queue = useQueuedMutations();
    const doseLabel = useRetainedDoseLabel();
    const refusedCount = queue.filter(isRefusedMutation).length;
    const winnerNames = new Set(
        queue
            .filter(isRetainedMark)
            .map(
                ({ error }) =>
                    error?.details.actorName || t('common.formerMember'),
            ),
    );
    const reviewAction = {
        label: t('sync.review'),
        onPress: () => openScreen('SyncStatus'),
    };
    return (
        <>
            {hasOfflineBanner && isOffline && (
                <Banner
                    tone='neutral'
                    icon='cloud-offline-outline'
                    text={
                        outdatedSince
                            ? t('sync.offlineSince', {
                                  time: formatInlineTimestamp(outdatedSince),
                              })
                            : t('sync.offline')
                    }
                />
            )}
            {refusedCount > 0 && (
                <Banner
                    tone='danger'
                    text={t('sync.refusedCount', { count: refusedCount })}
                    action={reviewAction}
                />
            )}
            {winnerNames.size > 0 && (
                <Banner
                    tone='warning'
                    icon='warning-outline'
                    text={t('sync.alreadyMarked', {
                        doses: doseLabel,
                        names: [...winnerNames].join(t('common.listSeparator')),
                    })}
                    action={reviewAction}
                />
            )}
        </>
    );
}
