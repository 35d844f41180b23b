import type { ChatRole, ChatTopic } from '@marva/domain/chat/chat-session';
import { createAccessError, createConflictError } from '@marva/domain/errors';
import type { Instant } from '@marva/domain/time/zoned-time';
import type { Generated, Selectable } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { loadUser } from '../auth/users';

declare module '../../db/tables' {
    interface Tables {
        chat_sessions: {
            id: string;
            user_id: string;
            circle_id: string | null;
            expert_id: string | null;
            topic: ChatTopic;
            opened_at: Instant;
            closed_at: Instant | null;
            has_reply: Generated<boolean>;
            message_count: Generated<number>;
            asker_read_sequence: Generated<number>;
            expert_read_sequence: Generated<number>;
        };
    }
}

export type ChatRow = Selectable<Tables['chat_sessions']>;

export function createChatAccessError(sessionId: string): Error {
    return createAccessError(
        `the user is not a participant of chat session "${sessionId}"`,
    );
}

/** Returns the role of `userId` in `chat`, or throws `no_access`. */
export function requireChatRole(chat: ChatRow, userId: string): ChatRole {
    if (chat.user_id === userId) return 'asker';
    if (chat.expert_id === userId) return 'expert';
    throw createChatAccessError(chat.id);
}

export function assertChatOpen(chat: ChatRow): void {
    if (chat.closed_at) {
        throw createConflictError(
            'chat_closed',
            `chat session "${chat.id}" was closed at ${chat.closed_at}`,
        );
    }
}

/** Throws `no_access` for a session that does not exist. */
export function loadChatRow(
    db: Database,
    sessionId: string,
    { shouldLock = false }: { shouldLock?: boolean } = {},
): Promise<ChatRow> {
    return db
        .selectFrom('chat_sessions')
        .selectAll()
        .where('id', '=', sessionId)
        .$if(shouldLock, (query) => query.forNoKeyUpdate())
        .executeTakeFirstOrThrow(() => createChatAccessError(sessionId));
}

/** Runs `action` for `userId` in a transaction that holds the lock of the session. `action` checks the user's role. */
export function withChatLock<Result>(
    db: Database,
    userId: string,
    sessionId: string,
    action: (transaction: Database, chat: ChatRow) => Promise<Result>,
): Promise<Result> {
    return db.transaction().execute(async (transaction) => {
        // Account deletion locks the user before the session; the same order prevents a deadlock.
        await loadUser(transaction, userId);
        return action(
            transaction,
            await loadChatRow(transaction, sessionId, { shouldLock: true }),
        );
    });
}

export function updateChatRow(
    db: Database,
    sessionId: string,
    values: Partial<ChatRow>,
): Promise<ChatRow> {
    return db
        .updateTable('chat_sessions')
        .set(values)
        .where('id', '=', sessionId)
        .returningAll()
        .executeTakeFirstOrThrow();
}
