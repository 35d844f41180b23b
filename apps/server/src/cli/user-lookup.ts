import {
    formatAccountCode,
    parseAccountCode,
} from '@marva/domain/chat/account-code';
import type { ChatTopic } from '@marva/domain/chat/chat-session';
import type { Instant } from '@marva/domain/time/zoned-time';
import { sql, type RawBuilder } from 'kysely';
import { StartupError } from '../config';
import type { Database } from '../db/database';

interface UserRow {
    id: string;
    display_name: string;
    auth_subject: string;
    created_at: Instant;
    sessions_left: number | null;
    topics: ChatTopic[] | null;
}

function selectUsers(
    db: Database,
    filter: RawBuilder<boolean>,
): Promise<UserRow[]> {
    return db
        .selectFrom('users')
        .leftJoin('chat_credits', 'chat_credits.user_id', 'users.id')
        .leftJoin('experts', 'experts.user_id', 'users.id')
        .select([
            'id',
            'display_name',
            'auth_subject',
            'created_at',
            'sessions_left',
            'topics',
        ])
        .where(filter)
        .orderBy('created_at')
        .execute();
}

export function listExperts(db: Database): Promise<UserRow[]> {
    return selectUsers(db, sql`topics IS NOT NULL`);
}

/** `text` is an account code, a user id or part of a name. */
export function searchUsers(db: Database, text: string): Promise<UserRow[]> {
    const idPrefix = parseAccountCode(text);
    return selectUsers(
        db,
        idPrefix
            ? sql`starts_with(id::text, ${idPrefix})`
            : sql`strpos(lower(display_name), lower(${text.trim()})) > 0`,
    );
}

/** Returns the one user whom `reference` names. A name is refused, since any user can take any name. */
export async function requireUser(
    db: Database,
    reference: string,
): Promise<UserRow> {
    if (!parseAccountCode(reference)) {
        throw new StartupError(
            `<user> must be an account code or a user id, received "${reference}"; look it up with find-users`,
        );
    }
    const users = await searchUsers(db, reference);
    if (!users[0]) throw new StartupError(`no user matches "${reference}"`);
    if (users.length > 1) {
        throw new StartupError(
            `${users.length} users match "${reference}"; pass a user id:\n${formatUsers(users)}`,
        );
    }
    return users[0];
}

/** One line per user. Control characters in a name are replaced, so it cannot drive the terminal. */
export function formatUsers(users: UserRow[]): string {
    const lines = users.map((user) =>
        [
            formatAccountCode(user.id),
            `id=${user.id}`,
            `provider=${user.auth_subject.split(':')[0]}`,
            `created=${user.created_at.slice(0, 10)}`,
            `credit=${user.sessions_left ?? 0}`,
            `expert=${user.topics?.join(',') ?? 'no'}`,
            `name=${user.display_name.replace(/\p{Cc}/gu, ' ')}`,
        ].join('  '),
    );
    return lines.join('\n') || 'No users found.';
}
