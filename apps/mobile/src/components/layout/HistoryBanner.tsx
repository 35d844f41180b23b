import type { ReactNode } from 'react';
import type { HistoryStatus } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { Banner } from '../ui/Banner';

/** Says that the part of a period that precedes the cache failed to load. */
export function HistoryBanner({
    history: { error, retry },
    text,
}: {
    history: HistoryStatus;
    text: string;
}): ReactNode {
    const { t } = useFormatter();
    return (
        error && (
            <Banner
                tone='warning'
                icon='cloud-offline-outline'
                text={text}
                action={{ label: t('common.retry'), onPress: retry }}
            />
        )
    );
}
