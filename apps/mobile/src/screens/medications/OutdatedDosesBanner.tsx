import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { useSyncStatus } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** The usual pull after a start or a resume completes within this time, and so moves no dose row. */
const UPDATING_DELAY_MS = 1_500;

function DelayedBanner(): ReactNode {
    const { t, formatInlineTimestamp } = useFormatter();
    const { isOffline, outdatedSince } = useSyncStatus();
    const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
    useEffect(() => {
        const timer = setTimeout(
            () => setHasDelayElapsed(true),
            UPDATING_DELAY_MS,
        );
        return () => clearTimeout(timer);
    }, []);
    if (!isOffline && !hasDelayElapsed) return null;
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

/** Warns, until a pull completes, that another member's marks may be absent. */
export function OutdatedDosesBanner(): ReactNode {
    const { isCurrent, isOffline } = useSyncStatus();
    return isCurrent && !isOffline ? null : <DelayedBanner />;
}
