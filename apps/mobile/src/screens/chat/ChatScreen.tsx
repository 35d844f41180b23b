import {
    findChatTopic,
    isActiveChat,
    type ChatSession,
} from '@marva/domain/chat/chat-session';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { ListCard } from '../../components/ui/Card';
import { ErrorCard, LoadingCard } from '../../components/ui/MessageCard';
import { Section } from '../../components/ui/Section';
import {
    useChatCredit,
    useOutboxEntries,
    useOwnChats,
} from '../../features/chat/queries';
import { useOptionalCircle } from '../../features/sync/active-circle';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { ChatRow } from './ChatRow';
import { CreditBalance } from './CreditBalance';
import { EmergencyBanner } from './EmergencyBanner';
import { NewChatCard } from './NewChatCard';

function ChatSection({
    title,
    chats,
}: {
    title: string;
    chats: ChatSession[];
}): ReactNode {
    if (chats.length === 0) return null;
    return (
        <Section title={title}>
            <ListCard>
                {chats.map((chat) => (
                    <ChatRow
                        key={chat.id}
                        chat={chat}
                        onPress={() =>
                            openScreen('ChatThread', { sessionId: chat.id })
                        }
                    />
                ))}
            </ListCard>
        </Section>
    );
}

/** Opens the purchase sheet if `shouldOffer` holds when the server's state first arrives, and the screen is still focused. */
function usePurchaseOffer(isCurrent: boolean, shouldOffer: boolean): void {
    const isFocused = useIsFocused();
    const isDecidedRef = useRef(false);
    useEffect(() => {
        if (isDecidedRef.current || (isFocused && !isCurrent)) return;
        isDecidedRef.current = true;
        if (isFocused && shouldOffer) openScreen('ChatPurchase');
    }, [isFocused, isCurrent, shouldOffer]);
}

export function ChatScreen({ params }: ScreenProps<'Chat'>): ReactNode {
    const { t } = useTranslation();
    const circle = useOptionalCircle()?.circle;
    const creditQuery = useChatCredit();
    const chatsQuery = useOwnChats();
    const queries = [creditQuery, chatsQuery];
    const credit = creditQuery.data;
    const chats = chatsQuery.data;
    const error = creditQuery.error ?? chatsQuery.error;
    const hasUnreportedPurchase = useOutboxEntries().some(
        ({ request }) => request.purchase,
    );
    usePurchaseOffer(
        queries.every(
            (query) =>
                query.isSuccess && !query.isFetching && query.dataUpdatedAt > 0,
        ),
        credit?.sessionsLeft === 0 &&
            !chats?.some(isActiveChat) &&
            !hasUnreportedPurchase &&
            circle !== undefined,
    );

    return (
        <Screen title={t('chat.title')} hasTimes toolbar={<EmergencyBanner />}>
            {credit && chats ? (
                <>
                    <CreditBalance sessionsLeft={credit.sessionsLeft} />
                    <ChatSection
                        title={t('chat.openChats')}
                        chats={chats.filter(isActiveChat)}
                    />
                    <Section title={t('chat.newChat')}>
                        {circle ? (
                            <NewChatCard
                                key={params?.topic}
                                circleId={circle.id}
                                initialTopic={
                                    findChatTopic(params?.topic) ?? 'medical'
                                }
                                hasCredit={credit.sessionsLeft > 0}
                                chatCount={chats.length}
                            />
                        ) : (
                            <Banner text={t('chat.needsCircle')} />
                        )}
                    </Section>
                    <ChatSection
                        title={t('chat.pastChats')}
                        chats={chats.filter((chat) => !isActiveChat(chat))}
                    />
                </>
            ) : error ? (
                <ErrorCard
                    error={error}
                    onRetry={() =>
                        Promise.all(queries.map((query) => query.refetch()))
                    }
                />
            ) : (
                <LoadingCard />
            )}
        </Screen>
    );
}
