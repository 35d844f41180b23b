import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../features/sync/queries';
import { LoadingCard, MessageCard } from '../ui/MessageCard';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

/** Stands in for a screen or sheet whose record was deleted or has not arrived. */
export function MissingRecord({
    title,
    isSheet,
}: {
    title: string;
    isSheet?: boolean;
}): ReactNode {
    const { t } = useTranslation();
    const { isCurrent, isOffline } = useSyncStatus();
    const Frame = isSheet ? Sheet : Screen;
    return (
        <Frame title={title}>
            {isCurrent || isOffline ? (
                <MessageCard
                    icon='search-outline'
                    tone='neutral'
                    title={t('common.missingTitle')}
                    message={t('common.errors.not_found')}
                />
            ) : (
                <LoadingCard />
            )}
        </Frame>
    );
}
