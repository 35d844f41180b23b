import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { BrandCard } from '../../components/ui/BrandCard';
import { Button } from '../../components/ui/Button';
import { MessageCard } from '../../components/ui/MessageCard';
import { Column, StackableRow } from '../../components/ui/Stack';
import type { OutboxEntry } from '../../features/chat/chat-outbox';
import {
    discardOutboxEntry,
    retryOutboxEntry,
} from '../../features/chat/mutations';
import { useOutboxEntries } from '../../features/chat/queries';
import { describeErrorBody } from '../../i18n/error-messages';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { confirmAction } from '../../stores/feedback-store';

function UnreportedPurchase({ entry }: { entry: OutboxEntry }): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    if (!entry.error)
        return (
            <Banner
                tone='warning'
                icon='cloud-upload-outline'
                text={t('chat.purchase.pending')}
            />
        );
    const discardPurchase = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: t('chat.purchase.discardTitle'),
            message: t('chat.purchase.discardMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) await discardOutboxEntry(entry);
    };
    return (
        <MessageCard
            icon='alert-circle-outline'
            tone='danger'
            title={t('chat.purchase.refused')}
            message={describeErrorBody(formatter, entry.error)}
            actions={[
                {
                    label: t('common.retry'),
                    onPress: () => retryOutboxEntry(entry),
                },
                { label: t('common.delete'), onPress: discardPurchase },
            ]}
        />
    );
}

/** The remaining credit, and the purchases that have not been added to it. */
export function CreditBalance({
    sessionsLeft,
}: {
    sessionsLeft: number;
}): ReactNode {
    const { t, formatNumber } = useFormatter();
    const purchaseEntries = useOutboxEntries().filter(
        ({ request }) => request.purchase,
    );
    return (
        <>
            <BrandCard testID='chat-credit'>
                <StackableRow gap={12}>
                    <Column gap={0} isFlexible>
                        <AppText variant='caption' color='onGradient'>
                            {t('chat.creditLabel')}
                        </AppText>
                        <AppText variant='numeral' color='onGradient'>
                            {formatNumber(sessionsLeft)}
                        </AppText>
                    </Column>
                    <Button
                        isCompact
                        variant='outline'
                        tone='brand'
                        icon='add'
                        label={t('chat.addCredit')}
                        onPress={() => openScreen('ChatPurchase')}
                        style={{ borderWidth: 0 }}
                    />
                </StackableRow>
            </BrandCard>
            {purchaseEntries.map((entry) => (
                <UnreportedPurchase key={entry.id} entry={entry} />
            ))}
        </>
    );
}
