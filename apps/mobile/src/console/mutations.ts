import { queryClient, sendRequest } from '../api/client';
import {
    CHAT_LIST_QUERY_KEY,
    getChatApiPath,
    getThreadQueryKey,
    refreshQueries,
} from '../features/chat/chat-cache';
import { flushPendingMessages } from '../features/chat/mutations';

async function changeAssignment(
    sessionId: string,
    action: 'claim' | 'release',
): Promise<void> {
    try {
        await sendRequest({
            method: 'POST',
            path: `${getChatApiPath(sessionId)}/${action}`,
        });
        queryClient.removeQueries({ queryKey: getThreadQueryKey(sessionId) });
    } finally {
        refreshQueries(CHAT_LIST_QUERY_KEY);
    }
}

export function claimChat(sessionId: string): Promise<void> {
    return changeAssignment(sessionId, 'claim');
}

export async function releaseChat(sessionId: string): Promise<void> {
    await flushPendingMessages(sessionId);
    await changeAssignment(sessionId, 'release');
}
