import type { ReactNode } from 'react';
import { HistoryBanner } from '../../components/layout/HistoryBanner';
import { Banner } from '../../components/ui/Banner';
import type { HistoryStatus } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** Reports on the fetch of events that are older than the device's cache. */
export function HistoryNotice({
    history,
}: {
    history: HistoryStatus;
}): ReactNode {
    const { t } = useFormatter();
    if (history.isLoading)
        return (
            <Banner
                tone='neutral'
                icon='cloud-download-outline'
                text={t('common.loading')}
            />
        );
    return (
        <HistoryBanner history={history} text={t('calendar.historyFailed')} />
    );
}
