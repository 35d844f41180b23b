import {
    isActiveChat,
    type ChatSession,
} from '@marva/domain/chat/chat-session';
import type { ChatCredit } from '@marva/domain/chat/credit';
import {
    joinMessagePages,
    type ChatMessage,
} from '@marva/domain/chat/messages';
import type { ListPage } from '@marva/domain/sync/records';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { fetchAllItems, queryClient, sendRequest } from '../../api/client';
import { useSession } from '../auth/queries';
import { deleteStoredCopies } from '../sync/stored-copies';
import { useStoredQuery } from '../sync/use-stored-query';
import {
    CHAT_LIST_QUERY_KEY,
    CREDIT_QUERY_KEY,
    getChatApiPath,
    getThreadQueryKey,
    THREAD_QUERY_NAME,
    type ChatThread,
} from './chat-cache';
import type { OutboxEntry } from './chat-outbox';
import { getUserOutbox } from './user-outbox';

const MAX_STORED_MESSAGE_COUNT = 200;
const MAX_STORED_PAST_THREAD_COUNT = 20;

export function useChatCredit(): UseQueryResult<ChatCredit> {
    return useStoredQuery({
        queryKey: CREDIT_QUERY_KEY,
        fetchValue: () => sendRequest<ChatCredit>({ path: '/v1/chat-credit' }),
    });
}

/** The conversations that the user opened, in any circle, newest first. */
export function useOwnChats(): UseQueryResult<ChatSession[]> {
    const userId = useSession().user.id;
    return useStoredQuery({
        queryKey: [...CHAT_LIST_QUERY_KEY, 'own'],
        async fetchValue() {
            const chats = await fetchAllItems<ChatSession>('/v1/chat-sessions');
            const obsoleteNames = chats
                .filter((chat) => !isActiveChat(chat))
                .slice(MAX_STORED_PAST_THREAD_COUNT)
                .map(({ id }) => `${THREAD_QUERY_NAME}/${id}`);
            deleteStoredCopies(userId, (name) =>
                obsoleteNames.includes(name),
            ).catch(() => undefined);
            return chats;
        },
    });
}

function fetchMessagePage(
    sessionId: string,
    cursor?: number,
): Promise<ListPage<ChatMessage>> {
    return sendRequest({
        path: `${getChatApiPath(sessionId)}/messages`,
        params: { cursor },
    });
}

/** An expert's device stores no thread, so nothing remains on it after a release. */
function selectStoredThread({ chat, messages }: ChatThread): ChatThread | null {
    return chat.role === 'asker'
        ? { chat, messages: messages.slice(0, MAX_STORED_MESSAGE_COUNT) }
        : null;
}

export function useChatThread(sessionId: string): UseQueryResult<ChatThread> {
    const queryKey = getThreadQueryKey(sessionId);
    return useStoredQuery({
        queryKey,
        selectStoredValue: selectStoredThread,
        async fetchValue() {
            const [chat, { items }] = await Promise.all([
                sendRequest<ChatSession>({ path: getChatApiPath(sessionId) }),
                fetchMessagePage(sessionId),
            ]);
            return {
                chat,
                messages: joinMessagePages(
                    items,
                    queryClient.getQueryData<ChatThread>(queryKey)?.messages ??
                        [],
                ),
            };
        },
    });
}

export async function loadEarlierMessages({
    chat,
    messages,
}: ChatThread): Promise<void> {
    const cursor = messages.at(-1)?.sequence;
    const { items } = await fetchMessagePage(chat.id, cursor);
    queryClient.setQueryData<ChatThread>(
        getThreadQueryKey(chat.id),
        (thread) =>
            thread && {
                ...thread,
                messages: joinMessagePages(thread.messages, items),
            },
    );
}

/** The user's unsent messages and unreported purchases, oldest first. */
export function useOutboxEntries(): readonly OutboxEntry[] {
    return useStore(
        getUserOutbox(useSession().user.id).store,
        (state) => state.entries,
    );
}
