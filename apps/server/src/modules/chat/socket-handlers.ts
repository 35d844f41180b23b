import { getChannelId } from '@marva/domain/chat/chat-session';
import {
    parseNewMessage,
    type SendAcknowledgement,
} from '@marva/domain/chat/messages';
import type { Socket } from 'socket.io';
import type { ServerContext } from '../../context';
import { toDomainError } from '../../http/error-response';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit';
import { authenticateToken, type Session } from '../../http/sessions';
import { sendMessage } from './messages';

export const MESSAGE_LIMIT: RateLimit = {
    name: 'chat-message',
    maxCount: 120,
    windowSeconds: 60,
};

async function handleMessageSend(
    context: ServerContext,
    socket: Socket,
    payload: unknown,
): Promise<SendAcknowledgement> {
    try {
        // As on an HTTP request: the token may have been revoked since the handshake.
        const { userId } = await authenticateToken(
            context,
            socket.handshake.auth.token,
        );
        const input = parseNewMessage(payload);
        await consumeRateLimit(context, MESSAGE_LIMIT, userId);
        return { message: await sendMessage(context, userId, input) };
    } catch (error) {
        const domainError = toDomainError(error, context.logger);
        return { status: domainError.status, error: domainError.toBody() };
    }
}

async function joinChatRooms(
    { db }: ServerContext,
    socket: Socket,
    userId: string,
): Promise<void> {
    const chats = await db
        .selectFrom('chat_sessions')
        .select('id')
        .where('user_id', '=', userId)
        .where('closed_at', 'is', null)
        .execute();
    for (const { id } of chats) {
        await socket.join(getChannelId(id));
        // The fetch that this triggers covers the events between the handshake and the join.
        socket.emit('chat.changed', { sessionId: id });
    }
}

export function registerChatHandlers(
    context: ServerContext,
    socket: Socket,
    { userId }: Session,
): void {
    // Chained, so the messages of one socket are stored in the order sent.
    let previousSend = Promise.resolve();
    socket.on('message.send', (...parameters: unknown[]) => {
        const acknowledge = parameters.at(-1);
        previousSend = previousSend.then(async () => {
            const result = await handleMessageSend(
                context,
                socket,
                parameters.find((parameter) => typeof parameter !== 'function'),
            );
            if (typeof acknowledge === 'function') acknowledge(result);
            // The client reconnects with its current token, which may be a renewed one.
            if ('error' in result && result.status === 401) socket.disconnect();
        });
    });
    joinChatRooms(context, socket, userId).catch((error: unknown) => {
        context.logger.debug({ error }, 'socket could not join its chat rooms');
        socket.conn.close();
    });
}
