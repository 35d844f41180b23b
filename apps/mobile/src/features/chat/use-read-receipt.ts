import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribeToForeground } from '../../lib/app-activity';
import type { ChatThread } from './chat-cache';
import { markMessagesRead } from './mutations';

/** Marks `thread` as read while it is visible. A failed report is repeated when `fetchedAt` changes. */
export function useReadReceipt(
    thread: ChatThread | undefined,
    fetchedAt: number,
): void {
    const sessionId =
        useIsFocused() && thread?.chat.unreadCount ? thread.chat.id : null;
    const sequence = thread?.messages[0]?.sequence ?? 0;
    useEffect(() => {
        if (!sessionId) return undefined;
        const reportRead = (): void =>
            void markMessagesRead(sessionId, sequence).catch(() => undefined);
        if (AppState.currentState === 'active') reportRead();
        return subscribeToForeground(reportRead);
    }, [sessionId, sequence, fetchedAt]);
}
