import { markDose } from '@marva/domain/medications/dose-mutations';
import type { ReactNode } from 'react';
import { SectionList } from 'react-native';
import { getContentStyle, Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { MessageCard } from '../../components/ui/MessageCard';
import { Heading } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { useUnsentItems } from '../../features/settings/queries';
import { useMutationSummary } from '../../features/sync/mutation-description';
import {
    discardMutation,
    resumeSync,
    retryMutation,
} from '../../features/sync/mutations';
import {
    useQueuedMutations,
    useSyncStatus,
    type QueuedMutation,
} from '../../features/sync/queries';
import { describeErrorBody } from '../../i18n/error-messages';
import { useFormatter } from '../../i18n/use-formatter';
import { useAreas } from '../../navigation/area';
import { confirmAction } from '../../stores/feedback-store';
import { UnsentItemList } from './UnsentItemList';

function RefusalActions({ entry }: { entry: QueuedMutation }): ReactNode {
    const { t } = useFormatter();
    // A retry cannot succeed when another member's write won or the entry is damaged.
    if (entry.error?.details.actorId || !entry.name)
        return (
            <Button
                isCompact
                variant='outline'
                label={t('sync.acknowledge')}
                onPress={() => discardMutation(entry)}
            />
        );

    const discardEntry = async (): Promise<void> => {
        if (
            await confirmAction({
                title: t('sync.discardTitle'),
                message: t('sync.discardMessage'),
                confirmLabel: t('common.discard'),
                isDestructive: true,
            })
        ) {
            await discardMutation(entry);
        }
    };
    return (
        <Row>
            <Button
                isCompact
                isFlexible
                label={t('common.retry')}
                onPress={() => retryMutation(entry)}
            />
            <Button
                isCompact
                isFlexible
                variant='outline'
                label={t('common.discard')}
                onPress={discardEntry}
            />
        </Row>
    );
}

/** A Given that loses a conflict is still stored on its dose. */
function isRetainedMark({ name, input, error }: QueuedMutation): boolean {
    return (
        name === markDose.name &&
        Reflect.get(input, 'state') === 'given' &&
        error?.code === 'already_marked'
    );
}

function MutationCard({ entry }: { entry: QueuedMutation }): ReactNode {
    const formatter = useFormatter();
    const { title, lines, caption } = useMutationSummary(
        entry,
        useAreas().flatMap((area) => area.mutationDescriptions ?? []),
    );
    return (
        <Card style={{ marginBottom: 12 }}>
            <Column gap={2}>
                <AppText variant='row'>{title}</AppText>
                {lines.filter(Boolean).map((line, index) => (
                    <AppText key={index} selectable isUserText>
                        {line}
                    </AppText>
                ))}
                <AppText variant='caption'>{caption}</AppText>
            </Column>
            {entry.error && (
                <Banner
                    tone='danger'
                    text={describeErrorBody(formatter, entry.error)}
                />
            )}
            {isRetainedMark(entry) && (
                <AppText color='secondary'>
                    {formatter.t('sync.markRetained')}
                </AppText>
            )}
            {entry.error && <RefusalActions entry={entry} />}
        </Card>
    );
}

/** Lists the refused ("Not saved") and pending writes of this device. */
export function SyncStatusScreen(): ReactNode {
    const { t } = useFormatter();
    const { isOffline } = useSyncStatus();
    const queue = useQueuedMutations();
    const unsentItems = useUnsentItems();
    const sections = [
        {
            key: 'refused',
            title: t('sync.notSaved'),
            data: queue.filter(
                (entry) => entry.error && !isRetainedMark(entry),
            ),
        },
        {
            key: 'retained',
            title: t('sync.markedTwice'),
            data: queue.filter(isRetainedMark),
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
                ListFooterComponent={
                    unsentItems.length > 0 ? (
                        <UnsentItemList items={unsentItems} />
                    ) : null
                }
                ListEmptyComponent={
                    unsentItems.length > 0 ? null : (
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
