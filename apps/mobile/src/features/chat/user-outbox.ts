import type { ChatCredit, Purchase } from '@marva/domain/chat/credit';
import type {
    NewMessageInput,
    SendAcknowledgement,
} from '@marva/domain/chat/messages';
import { DomainError } from '@marva/domain/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Socket } from 'socket.io-client';
import { queryClient, sendRequest } from '../../api/client';
import { ConnectionError, REQUEST_TIMEOUT_MS } from '../../api/http-client';
import { getNow } from '../../lib/clock';
import { useSessionStore } from '../../stores/session-store';
import { addSessionEndListener } from '../auth/session';
import { evictStoredCopies } from '../sync/stored-copies';
import { CREDIT_QUERY_KEY, invalidateChat, receiveMessage } from './chat-cache';
import { ChatOutbox, type OutboxRequest } from './chat-outbox';

const outboxesByUserId = new Map<string, ChatOutbox>();

async function deliverMessage(
    socket: Socket,
    input: NewMessageInput,
): Promise<void> {
    if (!socket.connected)
        throw new ConnectionError('the socket is not connected');
    const result = (await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck('message.send', input)) as SendAcknowledgement;
    if ('message' in result) return receiveMessage(result.message);
    invalidateChat(input.sessionId);
    const { code, message, details } = result.error;
    throw new DomainError(result.status, code, message, details);
}

async function deliverPurchase(purchase: Purchase): Promise<void> {
    const credit = await sendRequest<ChatCredit>({
        method: 'POST',
        path: '/v1/purchases',
        body: purchase,
    });
    if (useSessionStore.getState().session?.user.id !== credit.userId) return;
    await queryClient.cancelQueries({ queryKey: CREDIT_QUERY_KEY });
    queryClient.setQueryData(CREDIT_QUERY_KEY, credit);
}

/** Sends `request` only while `userId` is signed in: another user's token would credit the wrong account. */
export async function deliverRequest(
    userId: string,
    { message, purchase }: OutboxRequest,
): Promise<void> {
    const { session } = useSessionStore.getState();
    if (session?.user.id !== userId)
        throw new ConnectionError(`user "${userId}" is not signed in`);
    await (message
        ? deliverMessage(session.socket, message)
        : deliverPurchase(purchase));
}

export function getUserOutbox(userId: string): ChatOutbox {
    const outbox =
        outboxesByUserId.get(userId) ??
        new ChatOutbox({
            userId,
            storage: AsyncStorage,
            getNow,
            async freeStorage() {
                await evictStoredCopies(userId);
                await useSessionStore
                    .getState()
                    .session?.engine.replicas.evictStoredCaches();
            },
            deliverRequest: (request) => deliverRequest(userId, request),
        });
    outboxesByUserId.set(userId, outbox);
    return outbox;
}

// A purchase was paid for, so it is retained in every case.
addSessionEndListener(async ({ userId, shouldDiscardUnsent }) => {
    if (!shouldDiscardUnsent) return;
    const outbox = getUserOutbox(userId);
    for (const { id, request } of await outbox.loadEntries()) {
        if (request.message) await outbox.discardEntry(id);
    }
});
