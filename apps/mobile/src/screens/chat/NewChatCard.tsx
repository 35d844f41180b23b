import { CHAT_TOPICS, type ChatTopic } from '@marva/domain/chat/chat-session';
import { deriveId } from '@marva/domain/ids';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewId } from '../../components/form/use-new-id';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { openChat } from '../../features/chat/mutations';
import { openScreen } from '../../navigation/actions';
import { TOPIC_APPEARANCES } from './topics';

interface NewChatCardProps {
    circleId: string;
    initialTopic: ChatTopic;
    hasCredit: boolean;
    chatCount: number;
}

export function NewChatCard({
    circleId,
    initialTopic,
    hasCredit,
    chatCount,
}: NewChatCardProps): ReactNode {
    const { t } = useTranslation();
    const [topic, setTopic] = useState(initialTopic);
    // The id changes only when the list shows a new conversation, so a retry after a lost response spends no second credit.
    const id = deriveId(useNewId(), topic, String(chatCount));
    const startChat = async (): Promise<void> => {
        await openChat({ id, circleId, topic });
        openScreen('ChatThread', { sessionId: id });
    };
    return (
        <Card>
            <ChoiceGroup
                label={t('chat.topic')}
                columnCount={2}
                choices={CHAT_TOPICS.map((value) => ({
                    value,
                    label: t(`chat.topics.${value}`),
                    icon: TOPIC_APPEARANCES[value].icon,
                }))}
                selectedValues={[topic]}
                onSelect={setTopic}
            />
            <AppText variant='caption' color='secondary'>
                {t(`chat.topicHints.${topic}`)}
            </AppText>
            <Button
                label={t('chat.start')}
                onPress={
                    hasCredit
                        ? startChat
                        : () => openScreen('ChatPurchase', { topic })
                }
            />
        </Card>
    );
}
