import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { useSyncStatus } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** Warns, until a pull completes, that another member's marks may be absent. */
export function OutdatedDosesBanner(): ReactNode {
    const { t, formatInlineTimestamp } = useFormatter();
    const { isCurrent, isOffline, outdatedSince } = useSyncStatus();
    if (isCurrent && !isOffline) return null;
    const sentences = [
        t(isOffline ? 'today.offline' : 'today.updating'),
        outdatedSince &&
            t('today.lastUpdated', {
                time: formatInlineTimestamp(outdatedSince),
            }),
        t('today.outdatedWarning'),
    ];
    return (
        <Banner
            tone='neutral'
            icon={isOffline ? 'cloud-offline-outline' : 'sync-outline'}
            text={sentences.filter(Boolean).join(' ')}
        />
    );
}
