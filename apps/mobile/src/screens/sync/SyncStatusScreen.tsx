import type { ReactNode } from 'react';
import { SectionList } from 'react-native';
import { getContentStyle, Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { IconButton } from '../../components/ui/IconButton';
import { MessageCard } from '../../components/ui/MessageCard';
import { Heading } from '../../components/ui/Section';
import { useUnsentItems } from '../../features/settings/unsent-items';
import { resumeSync } from '../../features/sync/mutations';
import { useQueuedMutations, useSyncStatus } from '../../features/sync/queries';
import {
    isRefusedMutation,
    isRetainedMark,
} from '../../features/sync/queue-status';
import { useFormatter } from '../../i18n/use-formatter';
import { MutationCard, RetainedMarksCard } from './MutationCards';
import { UnsentItemList } from './UnsentItemList';

/** Lists the refused ("Not saved") and pending writes of this device. */
export function SyncStatusScreen(): ReactNode {
    const { t } = useFormatter();
    const { isOffline } = useSyncStatus();
    const queue = useQueuedMutations();
    const unsentItems = useUnsentItems();
    const retainedMarks = queue.filter(isRetainedMark);
    const sections = [
        {
            key: 'refused',
            title: t('sync.notSaved'),
            data: queue.filter(isRefusedMutation),
        },
        {
            key: 'pending',
            title: t('sync.pending'),
            data: queue.filter((entry) => !entry.error),
        },
    ].filter((section) => section.data.length > 0);
    return (
        <Screen
            title={t('sync.title')}
            hasTimes
            actions={
                <IconButton
                    icon='sync-outline'
                    label={t('sync.syncNow')}
                    onPress={resumeSync}
                />
            }
            toolbar={
                isOffline && (
                    <Banner
                        tone='neutral'
                        icon='cloud-offline-outline'
                        text={t('sync.offline')}
                    />
                )
            }
            syncBanners='none'
            hasOwnScroll
        >
            <SectionList
                sections={sections}
                stickySectionHeadersEnabled={false}
                contentContainerStyle={getContentStyle()}
                renderSectionHeader={({ section }) => (
                    <Heading title={section.title} />
                )}
                renderItem={({ item }) => <MutationCard entry={item} />}
                ListHeaderComponent={
                    retainedMarks.length > 0 ? (
                        <>
                            <Heading title={t('sync.markedTwice')} />
                            <RetainedMarksCard entries={retainedMarks} />
                        </>
                    ) : null
                }
                ListFooterComponent={
                    unsentItems.length > 0 ? (
                        <UnsentItemList items={unsentItems} />
                    ) : null
                }
                ListEmptyComponent={
                    queue.length + unsentItems.length > 0 ? null : (
                        <MessageCard
                            icon='cloud-done-outline'
                            tone='success'
                            title={t('sync.allSaved')}
                            message={t('sync.allSavedMessage')}
                        />
                    )
                }
            />
        </Screen>
    );
}
