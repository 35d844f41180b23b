import type {
    ChatSession,
    NewChatInput,
} from '@marva/domain/chat/chat-session';
import { CHAT_PRODUCT_ID } from '@marva/domain/chat/credit';
import {
    parseNewMessage,
    type NewMessageInput,
} from '@marva/domain/chat/messages';
import { v4 as createUuid } from 'uuid';
import { sendRequest } from '../../api/client';
import { ConnectionError } from '../../api/http-client';
import type { PurchaseError } from '../../lib/billing';
import { getServices } from '../../services';
import { requireSession } from '../../stores/session-store';
import { refreshInbox } from '../notifications/inbox';
import {
    getChatApiPath,
    invalidateChat,
    invalidateCredit,
    receiveChat,
} from './chat-cache';
import type { ChatOutbox, OutboxEntry } from './chat-outbox';
import { deliverRequest, getUserOutbox } from './user-outbox';

/** `unreported`: the store charged the user, and the purchase remains in the outbox. */
export type PurchaseOutcome = 'credited' | 'unreported' | PurchaseError;

function getOutbox(): ChatOutbox {
    return getUserOutbox(requireSession().user.id);
}

export async function buyConversation(): Promise<PurchaseOutcome> {
    const userId = requireSession().user.id;
    const result = await getServices().billing.purchase(CHAT_PRODUCT_ID);
    if ('error' in result) return result.error;

    const outbox = getUserOutbox(userId);
    const entryId = createUuid();
    const request = {
        purchase: { productId: CHAT_PRODUCT_ID, purchaseId: result.purchaseId },
    };
    try {
        await outbox.addEntry(entryId, request);
    } catch {
        // Storage is full; the server can still record the purchase.
        await deliverRequest(userId, request);
    }
    return (await outbox.flushEntries()).some(({ id }) => id === entryId)
        ? 'unreported'
        : 'credited';
}

export async function openChat(input: NewChatInput): Promise<void> {
    try {
        receiveChat(
            await sendRequest<ChatSession>({
                method: 'POST',
                path: '/v1/chat-sessions',
                body: input,
            }),
        );
    } catch (error) {
        // The credit was spent on another device, or only the response was lost.
        invalidateChat(input.id);
        invalidateCredit();
        throw error;
    }
}

/** Resolves once the message is stored on the device; it is sent in the background. */
export async function sendMessage(
    content: Omit<NewMessageInput, 'id'>,
): Promise<void> {
    const message = parseNewMessage({ ...content, id: createUuid() });
    const outbox = getOutbox();
    await outbox.addEntry(message.id, { message });
    void outbox.flushEntries();
}

/** Sends the pending messages of `sessionId`, or rejects: closing or releasing it first would refuse them. */
export async function flushPendingMessages(sessionId: string): Promise<void> {
    const entries = await getOutbox().flushEntries();
    if (
        entries.some(
            ({ request, error }) =>
                !error && request.message?.sessionId === sessionId,
        )
    ) {
        throw new ConnectionError(
            `chat session "${sessionId}" has unsent messages`,
        );
    }
}

export async function closeChat(sessionId: string): Promise<void> {
    await flushPendingMessages(sessionId);
    receiveChat(
        await sendRequest<ChatSession>({
            method: 'POST',
            path: `${getChatApiPath(sessionId)}/close`,
        }),
    );
}

export async function markMessagesRead(
    sessionId: string,
    sequence: number,
): Promise<void> {
    await sendRequest({
        method: 'POST',
        path: `${getChatApiPath(sessionId)}/read`,
        body: { sequence },
    });
    // The server has marked the reply notifications as read too.
    await refreshInbox();
}

export function retryOutboxEntry(entry: OutboxEntry): Promise<void> {
    return getOutbox().retryEntry(entry);
}

export function discardOutboxEntry({ id }: OutboxEntry): Promise<void> {
    return getOutbox().discardEntry(id);
}
