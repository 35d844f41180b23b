import { findChatTopic } from '@marva/domain/chat/chat-session';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewId } from '../../components/form/use-new-id';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Stack';
import {
    buyConversation,
    openChat,
    type PurchaseOutcome,
} from '../../features/chat/mutations';
import { useOutboxEntries } from '../../features/chat/queries';
import { useOptionalCircle } from '../../features/sync/active-circle';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { getServices } from '../../services';
import { showToast } from '../../stores/feedback-store';
import { AccountCode } from './AccountCode';

const BENEFITS = [
    { name: 'expert', icon: 'chatbubbles-outline', tone: 'brand' },
    { name: 'privacy', icon: 'lock-closed-outline', tone: 'violet' },
    { name: 'refund', icon: 'refresh-outline', tone: 'blue' },
] as const;

export function PurchaseSheet({
    params,
}: ScreenProps<'ChatPurchase'>): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const circleId = useOptionalCircle()?.circle.id;
    const topic = findChatTopic(params?.topic);
    const sessionId = useNewId();
    const [status, setStatus] = useState<PurchaseOutcome | 'idle' | 'buying'>(
        getServices().billing.isAvailable ? 'idle' : 'unavailable',
    );
    const hasPendingPurchase = useOutboxEntries().some(
        ({ request, error }) => request.purchase && !error,
    );

    // The user may have closed the sheet while the store was open.
    const closeSheet = (): void => {
        if (navigation.isFocused()) navigation.goBack();
    };
    const completePurchase = async (): Promise<void> => {
        setStatus('buying');
        const outcome = await buyConversation();
        setStatus(outcome);
        if (outcome !== 'credited' && outcome !== 'unreported') return;
        if (
            outcome === 'credited' &&
            topic &&
            circleId &&
            navigation.isFocused()
        ) {
            // The sheet closes after a failure too, so that a retry uses the credit instead of buying again.
            await openChat({ id: sessionId, circleId, topic }).finally(
                closeSheet,
            );
            return openScreen('ChatThread', { sessionId });
        }
        closeSheet();
        if (outcome === 'credited') showToast(t('chat.purchase.credited'));
    };

    if (status === 'unavailable') {
        return (
            <Sheet title={t('chat.purchase.unavailableTitle')}>
                <AppText color='secondary'>
                    {t('chat.purchase.unavailableMessage')}
                </AppText>
                <AccountCode />
            </Sheet>
        );
    }
    return (
        <Sheet
            title={t('chat.purchase.title')}
            subtitle={topic && t(`chat.topics.${topic}`)}
            footer={
                <>
                    {status === 'failed' && (
                        <Banner
                            tone='danger'
                            text={t('chat.purchase.failed')}
                        />
                    )}
                    {status === 'idle' && hasPendingPurchase && (
                        <Banner
                            tone='warning'
                            text={t('chat.purchase.pending')}
                        />
                    )}
                    <Button
                        label={t('chat.purchase.buy')}
                        onPress={completePurchase}
                    />
                    <Button
                        variant='text'
                        label={t('common.cancel')}
                        onPress={navigation.goBack}
                    />
                </>
            }
        >
            {BENEFITS.map(({ name, ...tile }) => (
                <Row key={name} gap={12}>
                    <IconTile {...tile} />
                    <AppText>{t(`chat.purchase.benefits.${name}`)}</AppText>
                </Row>
            ))}
            <AppText variant='caption'>{t('chat.purchase.priceNote')}</AppText>
        </Sheet>
    );
}
