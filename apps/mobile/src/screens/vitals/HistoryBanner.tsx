import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import type { HistoryStatus } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** Says that the part of a period that precedes the cache failed to load. */
export function HistoryBanner({
    history: { error, retry },
}: {
    history: HistoryStatus;
}): ReactNode {
    const { t } = useFormatter();
    return (
        error && (
            <Banner
                tone='warning'
                icon='cloud-offline-outline'
                text={t('vitals.incompletePeriod')}
                action={{ label: t('common.retry'), onPress: retry }}
            />
        )
    );
}
