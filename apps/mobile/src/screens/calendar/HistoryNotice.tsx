import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import type { HistoryStatus } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** Reports on the fetch of events that are older than the device's cache. */
export function HistoryNotice({
    history: { isLoading, error, retry },
}: {
    history: HistoryStatus;
}): ReactNode {
    const { t } = useFormatter();
    if (isLoading)
        return (
            <Banner
                tone='neutral'
                icon='cloud-download-outline'
                text={t('common.loading')}
            />
        );
    return (
        error && (
            <Banner
                tone='warning'
                icon='cloud-offline-outline'
                text={t('calendar.historyFailed')}
                action={{ label: t('common.retry'), onPress: retry }}
            />
        )
    );
}
