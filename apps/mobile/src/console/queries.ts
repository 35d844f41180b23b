import type {
    ChatSession,
    ChatState,
    ExpertProfile,
    WaitingChat,
} from '@marva/domain/chat/chat-session';
import type { ListPage } from '@marva/domain/sync/records';
import {
    useInfiniteQuery,
    useQuery,
    type UseInfiniteQueryResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { sendRequest } from '../api/client';
import { useSession } from '../features/auth/queries';
import {
    CHAT_LIST_QUERY_KEY,
    refreshQueries,
} from '../features/chat/chat-cache';
import { POLL_INTERVAL_MS } from '../features/sync/use-stored-query';

const QUEUE_PATH = '/v1/expert/queue';

/** Idle without `userId`. With `shouldPoll`, it follows an operator's grant or revocation. */
export function useExpertProfile(
    userId: string | undefined,
    shouldPoll = false,
): UseQueryResult<ExpertProfile> {
    return useQuery({
        queryKey: ['expert', userId],
        queryFn: () => sendRequest<ExpertProfile>({ path: '/v1/expert' }),
        enabled: userId !== undefined,
        refetchInterval: shouldPoll && POLL_INTERVAL_MS,
    });
}

function useChatList<Chat>(
    path: string,
    params: object = {},
): UseInfiniteQueryResult<Chat[]> {
    return useInfiniteQuery({
        queryKey: [...CHAT_LIST_QUERY_KEY, path, params],
        queryFn: ({ pageParam }) =>
            sendRequest<ListPage<Chat>>({
                path,
                params: { ...params, cursor: pageParam },
            }),
        initialPageParam: null as string | null,
        getNextPageParam: (page) => page.nextCursor,
        select: ({ pages }) => pages.flatMap((page) => page.items),
        refetchInterval: POLL_INTERVAL_MS,
    });
}

export function useWaitingChats(): UseInfiniteQueryResult<WaitingChat[]> {
    const { socket } = useSession();
    useEffect(() => {
        const invalidateQueue = (): void =>
            refreshQueries([...CHAT_LIST_QUERY_KEY, QUEUE_PATH]);
        socket.on('queue.changed', invalidateQueue);
        return () => void socket.off('queue.changed', invalidateQueue);
    }, [socket]);
    return useChatList(QUEUE_PATH);
}

export function useAssignedChats(
    state: ChatState,
): UseInfiniteQueryResult<ChatSession[]> {
    return useChatList('/v1/expert/chat-sessions', { state });
}
