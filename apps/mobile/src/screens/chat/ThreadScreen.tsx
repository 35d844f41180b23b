import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { MessageCard } from '../../components/ui/MessageCard';
import { useChatThread, useOutboxEntries } from '../../features/chat/queries';
import { useOptionalCircle } from '../../features/sync/active-circle';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import type { Action } from '../../stores/feedback-store';
import { describeCounterpart } from './ChatRow';
import { EmergencyBanner } from './EmergencyBanner';
import { ThreadMenu } from './ThreadMenu';
import { ThreadView } from './ThreadView';
import { TOPIC_APPEARANCES } from './topics';
import { useCloseChat } from './use-close-chat';

export function ThreadScreen({
    params: { sessionId },
}: ScreenProps<'ChatThread'>): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const query = useChatThread(sessionId);
    const chat = query.data?.chat;
    const closeChat = useCloseChat(chat);
    const hasUnsentMessage = useOutboxEntries().some(
        ({ request }) => request.message?.sessionId === sessionId,
    );
    const attachActions: Action[] =
        useOptionalCircle() && chat?.circleId
            ? [
                  {
                      label: t('chat.summary.attach'),
                      onPress: () => openScreen('ChatSummary', { sessionId }),
                  },
              ]
            : [];

    return (
        <Screen
            title={t(chat ? `chat.topics.${chat.topic}` : 'chat.title')}
            hasTimes
            subtitle={chat && describeCounterpart(formatter, chat)}
            actions={
                chat?.state === 'open' && (
                    <ThreadMenu
                        actions={[
                            ...attachActions,
                            {
                                label: t('chat.close'),
                                onPress: closeChat,
                            },
                        ]}
                    />
                )
            }
            toolbar={<EmergencyBanner />}
            hasOwnScroll
        >
            <ThreadView
                key={sessionId}
                sessionId={sessionId}
                query={query}
                attachAction={attachActions[0]}
            >
                {chat &&
                    !hasUnsentMessage &&
                    (query.data?.messages.length === 0 ? (
                        <MessageCard
                            {...TOPIC_APPEARANCES[chat.topic]}
                            title={t('chat.emptyThreadTitle')}
                            message={t('chat.emptyThreadMessage')}
                        />
                    ) : (
                        !chat.expertName && (
                            <AppText variant='caption' isCentered>
                                {t('chat.queuedNote')}
                            </AppText>
                        )
                    ))}
            </ThreadView>
        </Screen>
    );
}
