import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FixedArea } from '../../components/layout/FixedArea';
import { getContentStyle } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import {
    ErrorCard,
    LoadingCard,
    MessageCard,
} from '../../components/ui/MessageCard';
import { Column } from '../../components/ui/Stack';
import type { ChatThread } from '../../features/chat/chat-cache';
import { useOutboxEntries } from '../../features/chat/queries';
import { useReadReceipt } from '../../features/chat/use-read-receipt';
import { isAccessRefusal } from '../../features/sync/use-stored-query';
import { useFormatter } from '../../i18n/use-formatter';
import type { Action } from '../../stores/feedback-store';
import { createThemedStyles } from '../../styles/themed-styles';
import { Composer } from './Composer';
import { DraftBubble, UnsentBubble } from './MessageBubble';
import { MessageList } from './MessageList';

interface ThreadViewProps {
    sessionId: string;
    query: UseQueryResult<ChatThread>;
    attachAction?: Action;
    /** Shown after the last message. */
    children?: ReactNode;
}

const useStyles = createThemedStyles(({ palette }) => ({
    placeholder: { ...getContentStyle(), gap: 12 },
    footer: {
        borderTopWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    footerContent: { ...getContentStyle(), paddingTop: 12, paddingBottom: 12 },
}));

/** The messages and the composer, for the asker and for the expert. */
export function ThreadView({
    sessionId,
    query,
    attachAction,
    children,
}: ThreadViewProps): ReactNode {
    const { t, formatDateTime } = useFormatter();
    const styles = useStyles();
    const bottomInset = useSafeAreaInsets().bottom;
    const { error, refetch, dataUpdatedAt } = query;
    const isRefused = isAccessRefusal(error);
    const thread = isRefused ? undefined : query.data;
    const unsentEntries = useOutboxEntries().filter(
        ({ id, request }) =>
            request.message?.sessionId === sessionId &&
            !thread?.messages.some((message) => message.id === id),
    );
    useReadReceipt(thread, dataUpdatedAt);

    if (!thread) {
        return (
            <ScrollView contentContainerStyle={styles.placeholder}>
                {isRefused ? (
                    <MessageCard
                        icon='lock-closed-outline'
                        tone='neutral'
                        title={t('common.noAccess')}
                        message={t('chat.noAccessMessage')}
                    />
                ) : error ? (
                    <ErrorCard error={error} onRetry={refetch} />
                ) : (
                    <LoadingCard />
                )}
                {unsentEntries.map((entry) => (
                    <UnsentBubble key={entry.id} entry={entry} />
                ))}
            </ScrollView>
        );
    }
    const { closedAt, hasReply } = thread.chat;
    return (
        <Column gap={0} isFlexible>
            <MessageList thread={thread} unsentEntries={unsentEntries}>
                {closedAt ? <DraftBubble sessionId={sessionId} /> : children}
            </MessageList>
            <View
                style={[
                    styles.footer,
                    { marginBottom: -bottomInset, paddingBottom: bottomInset },
                ]}
            >
                <FixedArea style={styles.footerContent}>
                    {closedAt ? (
                        <Banner
                            tone='neutral'
                            icon='checkmark-done-outline'
                            text={t(
                                hasReply
                                    ? 'chat.endedAt'
                                    : 'chat.endedWithRefund',
                                { time: formatDateTime(closedAt) },
                            )}
                        />
                    ) : (
                        <Composer
                            sessionId={sessionId}
                            attachAction={attachAction}
                        />
                    )}
                </FixedArea>
            </View>
        </Column>
    );
}
