import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import type { HistoryStatus } from '../../features/sync/queries';
import { describeError } from '../../i18n/error-messages';
import { useFormatter } from '../../i18n/use-formatter';

/** Says that the part of a period that precedes the cache failed to load. */
export function HistoryBanner({
    history: { error, retry },
}: {
    history: HistoryStatus;
}): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    return (
        error && (
            <Banner
                tone='warning'
                icon='cloud-offline-outline'
                text={`${t('vitals.incompletePeriod')} ${describeError(formatter, error)}`}
                action={{ label: t('common.retry'), onPress: retry }}
            />
        )
    );
}
