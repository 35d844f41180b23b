import { getChannelId } from '@marva/domain/chat/chat-session';
import type { ChatMessage } from '@marva/domain/chat/messages';
import type { ServerContext } from '../../context';
import { getUserRoom } from '../../sync/rooms';
import type { ChatRow } from './chat-access';
import { listExpertIds } from './experts';

/**
 * The room `chat:{id}` holds the asker's sockets. The expert is addressed from the row at each event,
 * so a release or a revocation does not depend on a room change reaching every instance.
 */
function listParticipantRooms(chat: ChatRow): string[] {
    return [
        getChannelId(chat.id),
        ...(chat.expert_id ? [getUserRoom(chat.expert_id)] : []),
    ];
}

export function announceMessage(
    { io }: ServerContext,
    chat: ChatRow,
    message: ChatMessage,
): void {
    io.to(listParticipantRooms(chat)).emit('message.new', message);
}

/** Tells the experts in the topic of `chat` to fetch their queue. The event has no payload. */
export async function announceQueueChange(
    { db, io }: ServerContext,
    chat: ChatRow,
): Promise<void> {
    const expertIds = await listExpertIds(db, chat.topic);
    // Socket.IO treats an empty room list as a broadcast to every socket.
    if (expertIds.length > 0)
        io.to(expertIds.map(getUserRoom)).emit('queue.changed');
}

/** Announces that `chat` was opened, claimed, released or closed. */
export function announceChatChange(
    context: ServerContext,
    chat: ChatRow,
): Promise<void> {
    context.io
        .to(listParticipantRooms(chat))
        .emit('chat.changed', { sessionId: chat.id });
    return announceQueueChange(context, chat);
}
