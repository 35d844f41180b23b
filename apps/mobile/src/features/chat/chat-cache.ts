import type { ChatSession } from '@marva/domain/chat/chat-session';
import type { ChatMessage } from '@marva/domain/chat/messages';
import { queryClient } from '../../api/client';

export interface ChatThread {
    chat: ChatSession;
    /** Newest first, without gaps. */
    messages: ChatMessage[];
}

export const CREDIT_QUERY_KEY = ['chat-credit'];
/** The prefix of every list of conversations. */
export const CHAT_LIST_QUERY_KEY = ['chat-list'];
export const THREAD_QUERY_NAME = 'chat-thread';

export function getThreadQueryKey(sessionId: string): string[] {
    return [THREAD_QUERY_NAME, sessionId];
}

export function getChatApiPath(sessionId: string): string {
    return `/v1/chat-sessions/${encodeURIComponent(sessionId)}`;
}

/** Restarts the queries under `queryKey`. Invalidation alone would keep a first fetch that predates the change. */
export function refreshQueries(queryKey: string[]): void {
    void queryClient
        .cancelQueries({
            queryKey,
            predicate: (query) => query.state.data === undefined,
        })
        .then(() => queryClient.invalidateQueries({ queryKey }));
}

/** Refetches whatever shows the conversation `sessionId`. */
export function invalidateChat(sessionId: string): void {
    refreshQueries(getThreadQueryKey(sessionId));
    refreshQueries(CHAT_LIST_QUERY_KEY);
}

export function invalidateCredit(): void {
    refreshQueries(CREDIT_QUERY_KEY);
}

/** Shows `message` at once if it is the next in its thread. The refetch fills any gap. */
export function receiveMessage(message: ChatMessage): void {
    const queryKey = getThreadQueryKey(message.sessionId);
    const thread = queryClient.getQueryData<ChatThread>(queryKey);
    if (thread?.messages.some(({ id }) => id === message.id)) return;
    if (
        thread &&
        message.sequence === (thread.messages[0]?.sequence ?? 0) + 1
    ) {
        queryClient.setQueryData<ChatThread>(queryKey, {
            ...thread,
            messages: [message, ...thread.messages],
        });
    }
    invalidateChat(message.sessionId);
}

/** Shows the state that a write returned, without waiting for the refetch. */
export function receiveChat(chat: ChatSession): void {
    queryClient.setQueryData<ChatThread>(
        getThreadQueryKey(chat.id),
        (thread) =>
            thread || chat.messageCount === 0
                ? { chat, messages: thread?.messages ?? [] }
                : undefined,
    );
    invalidateChat(chat.id);
    invalidateCredit();
}
