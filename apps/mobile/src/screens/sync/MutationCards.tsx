import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, StackableRow } from '../../components/ui/Stack';
import { useMutationSummary } from '../../features/sync/mutation-description';
import { discardMutation, retryMutation } from '../../features/sync/mutations';
import type { QueuedMutation } from '../../features/sync/queries';
import { isRetryable } from '../../features/sync/queue-status';
import { describeErrorBody } from '../../i18n/error-messages';
import { useFormatter } from '../../i18n/use-formatter';
import { useAreas } from '../../navigation/area';
import { confirmAction } from '../../stores/feedback-store';

const styles = StyleSheet.create({
    card: { marginBottom: 12 },
    summary: { alignItems: 'flex-start' },
});

function AcknowledgeButton({
    entries,
}: {
    entries: QueuedMutation[];
}): ReactNode {
    return (
        <Button
            isCompact
            variant='outline'
            label={useFormatter().t('sync.acknowledge')}
            onPress={() => Promise.all(entries.map(discardMutation))}
        />
    );
}

function RefusalActions({ entry }: { entry: QueuedMutation }): ReactNode {
    const { t } = useFormatter();
    if (!isRetryable(entry)) return <AcknowledgeButton entries={[entry]} />;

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
        <StackableRow style={{ alignItems: 'stretch' }}>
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
        </StackableRow>
    );
}

function MutationSummary({ entry }: { entry: QueuedMutation }): ReactNode {
    const { title, lines, caption } = useMutationSummary(
        entry,
        useAreas().flatMap((area) => area.mutationDescriptions ?? []),
    );
    return (
        <Column gap={2} style={styles.summary}>
            <AppText variant='row'>{title}</AppText>
            {lines.filter(Boolean).map((line, index) => (
                <AppText key={index} selectable isUserText>
                    {line}
                </AppText>
            ))}
            <AppText variant='caption'>{caption}</AppText>
        </Column>
    );
}

/** A pending or refused mutation. */
export function MutationCard({ entry }: { entry: QueuedMutation }): ReactNode {
    const formatter = useFormatter();
    return (
        <Card style={styles.card}>
            <MutationSummary entry={entry} />
            {entry.error && (
                <>
                    <Banner
                        tone='danger'
                        text={describeErrorBody(formatter, entry.error)}
                    />
                    <RefusalActions entry={entry} />
                </>
            )}
        </Card>
    );
}

export function RetainedMarksCard({
    entries,
}: {
    entries: QueuedMutation[];
}): ReactNode {
    const formatter = useFormatter();
    return (
        <Card style={styles.card}>
            {entries.map((entry) => (
                <Column key={entry.id} gap={2}>
                    <MutationSummary entry={entry} />
                    <AppText variant='label' color='warning'>
                        {entry.error &&
                            describeErrorBody(formatter, entry.error)}
                    </AppText>
                </Column>
            ))}
            <Banner
                tone='warning'
                icon='warning-outline'
                text={formatter.t('sync.markRetained')}
            />
            <AcknowledgeButton entries={entries} />
        </Card>
    );
}
