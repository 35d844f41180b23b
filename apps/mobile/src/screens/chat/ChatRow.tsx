import type { ChatSession } from '@marva/domain/chat/chat-session';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { useOutboxEntries } from '../../features/chat/queries';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/use-formatter';
import { TOPIC_APPEARANCES } from './topics';

/** Names the other participant, or says why there is none. */
export function describeCounterpart(
    { t }: Formatter,
    chat: ChatSession,
): string {
    const name = chat.role === 'asker' ? chat.expertName : chat.askerName;
    if (name) return t('chat.with', { name });
    return t(chat.state === 'open' ? 'chat.waitingForExpert' : 'chat.ended');
}

export function ChatRow({
    chat,
    onPress,
}: {
    chat: ChatSession;
    onPress(): void;
}): ReactNode {
    const formatter = useFormatter();
    const { t, joinParts, formatTimestamp } = formatter;
    const unsentEntries = useOutboxEntries().filter(
        ({ request }) => request.message?.sessionId === chat.id,
    );
    return (
        <ListRow
            {...TOPIC_APPEARANCES[chat.topic]}
            testID='chat-row'
            title={t(`chat.topics.${chat.topic}`)}
            subtitle={joinParts(
                describeCounterpart(formatter, chat),
                formatTimestamp(chat.lastMessageAt ?? chat.openedAt),
            )}
            onPress={onPress}
        >
            {chat.messageCount > 0 && (
                <AppText
                    variant='caption'
                    color='secondary'
                    numberOfLines={1}
                    isUserText
                >
                    {chat.lastMessageText ?? t('chat.summary.title')}
                </AppText>
            )}
            {chat.unreadCount > 0 && (
                <Pill
                    tone='brand'
                    icon='chatbubble'
                    label={t('chat.unreadCount', { count: chat.unreadCount })}
                />
            )}
            {unsentEntries.some((entry) => entry.error) ? (
                <Pill
                    tone='danger'
                    icon='alert-circle-outline'
                    label={t('chat.messageNotSent')}
                />
            ) : (
                unsentEntries.length > 0 && <PendingPill />
            )}
        </ListRow>
    );
}
