import { useEffect } from 'react';
import { useSession } from '../auth/queries';
import { invalidateChat, invalidateCredit, receiveMessage } from './chat-cache';
import { useOutboxEntries } from './queries';
import { getUserOutbox } from './user-outbox';

const RETRY_INTERVAL_MS = 10_000;

function handleChatChange({ sessionId }: { sessionId: string }): void {
    invalidateChat(sessionId);
    invalidateCredit();
}

/** Applies the chat's socket events and sends the outbox, whichever screen is open. */
export function ChatConnection(): null {
    const { socket, user } = useSession();
    const outbox = getUserOutbox(user.id);
    const hasPendingEntry = useOutboxEntries().some((entry) => !entry.error);

    useEffect(() => {
        const flushOutbox = (): void => void outbox.flushEntries();
        flushOutbox();
        socket
            .on('connect', flushOutbox)
            .on('message.new', receiveMessage)
            .on('chat.changed', handleChatChange);
        return () => {
            socket
                .off('connect', flushOutbox)
                .off('message.new', receiveMessage)
                .off('chat.changed', handleChatChange);
        };
    }, [socket, outbox]);

    useEffect(() => {
        if (!hasPendingEntry) return undefined;
        const timer = setInterval(
            () => void outbox.flushEntries(),
            RETRY_INTERVAL_MS,
        );
        return () => clearInterval(timer);
    }, [hasPendingEntry, outbox]);
    return null;
}
