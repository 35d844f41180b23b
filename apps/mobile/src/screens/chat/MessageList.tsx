import { toLocalDate } from '@marva/domain/time/zoned-time';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { getContentStyle } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Stack';
import type { ChatThread } from '../../features/chat/chat-cache';
import type { OutboxEntry } from '../../features/chat/chat-outbox';
import { loadEarlierMessages } from '../../features/chat/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { MessageBubble, UnsentBubble } from './MessageBubble';

interface MessageListProps {
    thread: ChatThread;
    unsentEntries: readonly OutboxEntry[];
    /** Shown after the last message. */
    children?: ReactNode;
}

const ROW_GAP = 10;

const styles = StyleSheet.create({
    // The list is inverted, so its end is the top of the screen.
    content: {
        ...getContentStyle(),
        flexGrow: 1,
        justifyContent: 'flex-end',
        paddingBottom: 0,
    },
    row: { paddingBottom: ROW_GAP },
});

export function MessageList({
    thread,
    unsentEntries,
    children,
}: MessageListProps): ReactNode {
    const { t, timezone, formatDay } = useFormatter();
    const { chat, messages } = thread;
    const listRef = useRef<FlatList>(null);
    const lastUnsentId = unsentEntries.at(-1)?.id;
    useEffect(() => {
        if (lastUnsentId)
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [lastUnsentId]);

    return (
        <FlatList
            ref={listRef}
            inverted
            role='log'
            aria-label={t('chat.messages')}
            tabIndex={0}
            data={messages}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
            renderItem={({ item: message, index }): ReactElement => {
                const date = toLocalDate(message.sentAt, timezone);
                const previousMessage = messages[index + 1];
                return (
                    <Column gap={ROW_GAP} style={styles.row}>
                        {(!previousMessage ||
                            toLocalDate(previousMessage.sentAt, timezone) !==
                                date) && (
                            <AppText variant='caption' isCentered>
                                {formatDay(date)}
                            </AppText>
                        )}
                        <MessageBubble
                            message={message}
                            isOwn={message.authorRole === chat.role}
                        />
                    </Column>
                );
            }}
            ListHeaderComponent={
                <Column gap={ROW_GAP} style={styles.row}>
                    {unsentEntries.map((entry) => (
                        <UnsentBubble key={entry.id} entry={entry} />
                    ))}
                    {children}
                </Column>
            }
            ListFooterComponent={
                (messages.at(-1)?.sequence ?? 1) > 1 ? (
                    <Button
                        variant='text'
                        label={t('chat.showEarlier')}
                        onPress={() => loadEarlierMessages(thread)}
                    />
                ) : null
            }
        />
    );
}
