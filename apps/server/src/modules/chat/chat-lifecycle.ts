import {
    getChannelId,
    type NewChatInput,
} from '@marva/domain/chat/chat-session';
import { createConflictError } from '@marva/domain/errors';
import type { ServerContext } from '../../context';
import { loadCircleAccess } from '../../sync/circle-access';
import { getUserRoom } from '../../sync/rooms';
import { loadUser } from '../auth/users';
import {
    assertChatOpen,
    createChatAccessError,
    loadChatRow,
    requireChatRole,
    updateChatRow,
    withChatLock,
} from './chat-access';
import { announceChatChange } from './chat-events';
import { addCredit, consumeCredit } from './credit';
import { requireExpertTopics } from './experts';

/** Creates a session and consumes one credit, in one transaction. A repeated `id` consumes nothing. */
export async function openChat(
    context: ServerContext,
    userId: string,
    { id, circleId, topic }: NewChatInput,
): Promise<void> {
    const chat = await context.db.transaction().execute(async (transaction) => {
        // Both referenced rows stay locked against deletion.
        await loadUser(transaction, userId);
        await transaction
            .selectFrom('circles')
            .select('id')
            .where('id', '=', circleId)
            .forKeyShare()
            .execute();
        await loadCircleAccess(transaction, circleId, userId);
        const newChat = await transaction
            .insertInto('chat_sessions')
            .values({
                id,
                user_id: userId,
                circle_id: circleId,
                topic,
                opened_at: context.clock.getNow(),
            })
            .onConflict((conflict) => conflict.doNothing())
            .returningAll()
            .executeTakeFirst();
        if (!newChat) return loadChatRow(transaction, id);
        await consumeCredit(transaction, userId);
        return newChat;
    });
    if (chat.user_id !== userId) throw createChatAccessError(id);
    context.io.in(getUserRoom(userId)).socketsJoin(getChannelId(id));
    await announceChatChange(context, chat);
}

/** Closes a session for either participant, and returns its credit if no expert has replied. */
export async function closeChat(
    context: ServerContext,
    userId: string,
    sessionId: string,
): Promise<void> {
    const closedChat = await withChatLock(
        context.db,
        userId,
        sessionId,
        async (transaction, chat) => {
            requireChatRole(chat, userId);
            if (chat.closed_at) return chat;
            if (!chat.has_reply) await addCredit(transaction, chat.user_id, 1);
            return updateChatRow(transaction, sessionId, {
                closed_at: context.clock.getNow(),
            });
        },
    );
    await announceChatChange(context, closedChat);
}

/** Assigns a waiting session to `expertId`. Of simultaneous claims, all but one throw `chat_claimed`. */
export async function claimChat(
    context: ServerContext,
    expertId: string,
    sessionId: string,
): Promise<void> {
    const claimedChat = await withChatLock(
        context.db,
        expertId,
        sessionId,
        async (transaction, chat) => {
            if (chat.expert_id === expertId) return chat;
            const topics = await requireExpertTopics(transaction, expertId);
            if (!topics.includes(chat.topic) || chat.user_id === expertId)
                throw createChatAccessError(sessionId);
            assertChatOpen(chat);
            if (chat.expert_id) {
                throw createConflictError(
                    'chat_claimed',
                    `chat session "${sessionId}" is assigned to another expert`,
                );
            }
            return updateChatRow(transaction, sessionId, {
                expert_id: expertId,
                expert_read_sequence: 0,
            });
        },
    );
    await announceChatChange(context, claimedChat);
}

/** Returns a session of `expertId` to the queue, at its original position. */
export async function releaseChat(
    context: ServerContext,
    expertId: string,
    sessionId: string,
): Promise<void> {
    const releasedChat = await withChatLock(
        context.db,
        expertId,
        sessionId,
        (transaction, chat) => {
            if (chat.expert_id !== expertId)
                throw createChatAccessError(sessionId);
            assertChatOpen(chat);
            return updateChatRow(transaction, sessionId, { expert_id: null });
        },
    );
    await announceChatChange(context, releasedChat);
}
