import type { ChatRole } from '@marva/domain/chat/chat-session';
import type { ChatMessage, NewMessageInput } from '@marva/domain/chat/messages';
import {
    buildQuestionNotification,
    buildReplyNotification,
    getConsoleThreadPath,
    getThreadPath,
} from '@marva/domain/chat/notifications';
import type { PatientSummary } from '@marva/domain/chat/summary';
import { createAccessError } from '@marva/domain/errors';
import type { ListPage } from '@marva/domain/sync/records';
import type { Instant } from '@marva/domain/time/zoned-time';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { JsonColumn } from '../../db/tables';
import {
    sendPushMessages,
    storeNotification,
} from '../../sync/notification-store';
import { getUserRoom } from '../../sync/rooms';
import {
    assertChatOpen,
    loadChatRow,
    requireChatRole,
    updateChatRow,
    withChatLock,
    type ChatRow,
} from './chat-access';
import { announceMessage, announceQueueChange } from './chat-events';
import { listExpertIds } from './experts';

declare module '../../db/tables' {
    interface Tables {
        chat_messages: {
            session_id: string;
            sequence: number;
            id: string;
            author_role: ChatRole;
            expert_id: string | null;
            text: string | null;
            summary: JsonColumn<PatientSummary | null>;
            sent_at: Instant;
        };
    }
}

const PAGE_SIZE = 50;

/** Selects the newest page of the messages of `sessionId` that satisfy `filter`, newest first. */
function selectMessages(
    db: Database,
    sessionId: string,
    filter: RawBuilder<boolean>,
): Promise<ChatMessage[]> {
    return db
        .selectFrom('chat_messages as message')
        .leftJoin('users', 'users.id', 'message.expert_id')
        .select([
            'message.id',
            'session_id as sessionId',
            'sequence',
            'author_role as authorRole',
            'users.display_name as authorName',
            'text',
            'summary',
            'sent_at as sentAt',
        ])
        .where('session_id', '=', sessionId)
        .where(filter)
        .orderBy('sequence', 'desc')
        .limit(PAGE_SIZE)
        .execute();
}

async function findMessage(
    db: Database,
    { id, sessionId }: NewMessageInput,
): Promise<ChatMessage | undefined> {
    return (await selectMessages(db, sessionId, sql`message.id = ${id}`))[0];
}

/** Stores `input` as the next message of `chat`, whose lock the caller holds. */
async function appendMessage(
    db: Database,
    chat: ChatRow,
    role: ChatRole,
    input: NewMessageInput,
    now: Instant,
): Promise<ChatMessage> {
    assertChatOpen(chat);
    const isReply = role === 'expert';
    if (isReply && input.summary)
        throw createAccessError('only the asker can attach summary');
    const sequence = chat.message_count + 1;
    await db
        .insertInto('chat_messages')
        .values({
            session_id: chat.id,
            sequence,
            id: input.id,
            author_role: role,
            expert_id: isReply ? chat.expert_id : null,
            text: input.text ?? null,
            summary: input.summary ? JSON.stringify(input.summary) : null,
            sent_at: now,
        })
        .execute();
    await updateChatRow(db, chat.id, {
        message_count: sequence,
        has_reply: chat.has_reply || isReply,
    });
    return (await findMessage(db, input)) as ChatMessage;
}

/** Stores and delivers a message. A repeated `id` returns the stored message and delivers nothing. */
export async function sendMessage(
    context: ServerContext,
    userId: string,
    input: NewMessageInput,
): Promise<ChatMessage> {
    const { message, delivery } = await withChatLock(
        context.db,
        userId,
        input.sessionId,
        async (transaction, chat) => {
            const role = requireChatRole(chat, userId);
            const storedMessage = await findMessage(transaction, input);
            if (storedMessage) return { message: storedMessage };

            const now = context.clock.getNow();
            const newMessage = await appendMessage(
                transaction,
                chat,
                role,
                input,
                now,
            );
            const notification =
                role === 'expert'
                    ? buildReplyNotification(chat.user_id, newMessage)
                    : buildQuestionNotification(
                          chat.expert_id
                              ? [chat.expert_id]
                              : await listExpertIds(transaction, chat.topic),
                          newMessage,
                          chat.expert_id !== null,
                      );
            const pushMessages = await storeNotification(
                transaction,
                null,
                notification,
                now,
            );
            return { message: newMessage, delivery: { chat, pushMessages } };
        },
    );
    if (delivery) {
        announceMessage(context, delivery.chat, message);
        await sendPushMessages(context, delivery.pushMessages);
        if (!delivery.chat.expert_id)
            await announceQueueChange(context, delivery.chat);
    }
    return message;
}

/** Lists the messages whose sequence is below `cursor`, newest first. */
export async function listMessages(
    db: Database,
    userId: string,
    sessionId: string,
    cursor: string | null | undefined,
): Promise<ListPage<ChatMessage>> {
    const chat = await loadChatRow(db, sessionId);
    requireChatRole(chat, userId);
    // The bound excludes a message stored after the access check, by when the expert may have lost the session.
    const endSequence = Math.min(
        Number(cursor ?? Infinity),
        chat.message_count + 1,
    );
    const items = await selectMessages(
        db,
        sessionId,
        sql`sequence < ${endSequence}`,
    );
    const oldestSequence = items.at(-1)?.sequence ?? 1;
    return {
        items,
        nextCursor: oldestSequence > 1 ? String(oldestSequence) : null,
    };
}

/** Records that `userId` has read the messages up to `sequence`. The read position never moves back. */
export async function markMessagesRead(
    { db, io, clock }: ServerContext,
    userId: string,
    sessionId: string,
    sequence: number,
): Promise<void> {
    await withChatLock(db, userId, sessionId, async (transaction, chat) => {
        const column =
            `${requireChatRole(chat, userId)}_read_sequence` as const;
        await updateChatRow(transaction, sessionId, {
            [column]: Math.max(
                chat[column],
                Math.min(sequence, chat.message_count),
            ),
        });
        if (sequence < chat.message_count) return;
        await sql`
            UPDATE notifications SET read_at = ${clock.getNow()}
            WHERE user_id = ${userId} AND read_at IS NULL
                AND path IN (${getThreadPath(sessionId)}, ${getConsoleThreadPath(sessionId)})
        `.execute(transaction);
    });
    io.to(getUserRoom(userId)).emit('chat.changed', { sessionId });
}
