import {
    getChannelId,
    type ChatSession,
    type ChatState,
    type WaitingChat,
} from '@marva/domain/chat/chat-session';
import type { ListPage } from '@marva/domain/sync/records';
import {
    createIdField,
    createInstantField,
    createObjectSchema,
} from '@marva/domain/validation/fields';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';
import { buildListPage, decodeCursor } from '../../http/cursor';
import { createChatAccessError } from './chat-access';
import { requireExpertTopics } from './experts';

const PAGE_SIZE = 50;
const PREVIEW_LENGTH = 160;

type Cursor = string | null | undefined;

const cursorSchema = createObjectSchema({
    openedAt: createInstantField(),
    id: createIdField(),
});

/** The end of a WHERE clause over `chat`: one page after `cursor`, and one row more. */
function buildPageClause(
    cursor: Cursor,
    order: 'ASC' | 'DESC',
): RawBuilder<unknown> {
    const start = cursor && decodeCursor(cursorSchema, cursor);
    const operator = sql.raw(order === 'ASC' ? '>' : '<');
    return sql`
        ${start ? sql`AND (chat.opened_at, chat.id) ${operator} (${start.openedAt}, ${start.id})` : sql``}
        ORDER BY chat.opened_at ${sql.raw(order)}, chat.id ${sql.raw(order)} LIMIT ${sql.lit(PAGE_SIZE + 1)}
    `;
}

function toPage<Chat extends WaitingChat>(chats: Chat[]): ListPage<Chat> {
    return buildListPage(chats, PAGE_SIZE, ({ openedAt, id }) => ({
        openedAt,
        id,
    }));
}

/** Selects, as `userId` sees them, the sessions in which they take part that satisfy `clause`. */
async function selectChats(
    db: Database,
    userId: string,
    clause: RawBuilder<unknown>,
): Promise<ChatSession[]> {
    const { rows } = await sql<Omit<ChatSession, 'channelId' | 'state'>>`
        SELECT chat.id, chat.topic, asker.locale, reader.role,
            CASE reader.role WHEN 'asker' THEN chat.user_id END AS "userId",
            CASE reader.role WHEN 'asker' THEN chat.circle_id END AS "circleId",
            chat.opened_at AS "openedAt", chat.closed_at AS "closedAt",
            chat.message_count AS "messageCount", chat.has_reply AS "hasReply",
            split_part(asker.display_name, ' ', 1) AS "askerName", expert.display_name AS "expertName",
            left(last_message.text, ${sql.lit(PREVIEW_LENGTH)}) AS "lastMessageText", last_message.sent_at AS "lastMessageAt",
            (
                SELECT count(*) FROM chat_messages
                WHERE session_id = chat.id AND author_role <> reader.role
                    AND sequence > CASE reader.role WHEN 'asker' THEN chat.asker_read_sequence ELSE chat.expert_read_sequence END
            ) AS "unreadCount"
        FROM chat_sessions AS chat
        CROSS JOIN LATERAL (SELECT CASE WHEN chat.user_id = ${userId} THEN 'asker' ELSE 'expert' END AS role) AS reader
        JOIN users AS asker ON asker.id = chat.user_id
        LEFT JOIN users AS expert ON expert.id = chat.expert_id
        LEFT JOIN chat_messages AS last_message
            ON last_message.session_id = chat.id AND last_message.sequence = chat.message_count
        WHERE ${userId}::uuid IN (chat.user_id, chat.expert_id) AND ${clause}
    `.execute(db);
    return rows.map((row) => ({
        ...row,
        channelId: getChannelId(row.id),
        state: row.closedAt ? 'closed' : 'open',
    }));
}

export async function loadChat(
    db: Database,
    userId: string,
    sessionId: string,
): Promise<ChatSession> {
    const [chat] = await selectChats(db, userId, sql`chat.id = ${sessionId}`);
    if (!chat) throw createChatAccessError(sessionId);
    return chat;
}

/** Lists the sessions that `userId` opened, newest first. */
export async function listAskerChats(
    db: Database,
    userId: string,
    cursor: Cursor,
): Promise<ListPage<ChatSession>> {
    return toPage(
        await selectChats(
            db,
            userId,
            sql`chat.user_id = ${userId} ${buildPageClause(cursor, 'DESC')}`,
        ),
    );
}

/** Lists the sessions assigned to `expertId`, newest first. */
export async function listExpertChats(
    db: Database,
    expertId: string,
    state: ChatState,
    cursor: Cursor,
): Promise<ListPage<ChatSession>> {
    await requireExpertTopics(db, expertId);
    const stateFilter =
        state === 'open'
            ? sql`chat.closed_at IS NULL`
            : sql`chat.closed_at IS NOT NULL`;
    return toPage(
        await selectChats(
            db,
            expertId,
            sql`chat.expert_id = ${expertId} AND ${stateFilter} ${buildPageClause(cursor, 'DESC')}`,
        ),
    );
}

/** Lists the unassigned open sessions in the topics of `expertId`, oldest first. */
export async function listWaitingChats(
    db: Database,
    expertId: string,
    cursor: Cursor,
): Promise<ListPage<WaitingChat>> {
    const topics = await requireExpertTopics(db, expertId);
    const { rows } = await sql<WaitingChat>`
        SELECT chat.id, chat.topic, asker.locale, chat.opened_at AS "openedAt", chat.message_count AS "messageCount"
        FROM chat_sessions AS chat JOIN users AS asker ON asker.id = chat.user_id
        WHERE chat.expert_id IS NULL AND chat.closed_at IS NULL
            AND chat.topic = ANY(${topics}::text[]) AND chat.user_id <> ${expertId}
            ${buildPageClause(cursor, 'ASC')}
    `.execute(db);
    return toPage(rows);
}
