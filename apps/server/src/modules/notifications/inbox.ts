import type { Locale } from '@marva/domain/locales';
import type { InboxItem, InboxPage } from '@marva/domain/notifications/inbox';
import type {
    NotificationCategory,
    NotificationText,
} from '@marva/domain/notifications/notification';
import type { Role } from '@marva/domain/permissions';
import type { Instant } from '@marva/domain/time/zoned-time';
import {
    createIdField,
    createInstantField,
    createObjectSchema,
} from '@marva/domain/validation/fields';
import { sql, type Generated } from 'kysely';
import type { Database } from '../../db/database';
import { buildListPage, decodeCursor } from '../../http/cursor';

declare module '../../db/tables' {
    interface Tables {
        notifications: {
            id: Generated<string>;
            user_id: string;
            circle_id: string | null;
            category: NotificationCategory;
            deduplication_key: string;
            actor_id: string | null;
            /** The recipient reads it only while holding one of these roles; null if it is addressed to them by id. */
            required_roles: Role[] | null;
            path: string;
            text: JsonColumn<NotificationText>;
            created_at: Instant;
            read_at: Instant | null;
        };
    }
}

export const INBOX_PAGE_SIZE = 40;

const inboxCursorSchema = createObjectSchema({
    createdAt: createInstantField(),
    id: createIdField(),
});

/** Reads a page of the notifications that the current memberships of `userId` allow, newest first. */
export async function readInbox(
    db: Database,
    userId: string,
    { cursor, locale }: { cursor?: string | null; locale?: Locale },
): Promise<InboxPage> {
    const position = cursor && decodeCursor(inboxCursorSchema, cursor);
    const text = sql`text->coalesce(${locale ?? null}, (SELECT locale FROM users WHERE users.id = ${userId}))`;
    const readableRows = sql`
        FROM notifications
        WHERE user_id = ${userId} AND (circle_id IS NULL OR EXISTS (
            SELECT FROM members
            WHERE members.circle_id = notifications.circle_id AND members.id = ${userId} AND NOT is_deleted
                AND (required_roles IS NULL OR data->>'role' = ANY(required_roles))
        ))`;
    const [{ rows }, { rows: counts }] = await Promise.all([
        sql<InboxItem>`
            SELECT id, circle_id AS "circleId", category, path, ${text}->>'title' AS title, ${text}->>'body' AS body,
                created_at AS "createdAt", read_at AS "readAt", (
                SELECT data->>'displayName' FROM members
                WHERE members.circle_id = notifications.circle_id AND members.id = actor_id AND NOT is_deleted
            ) AS "actorName"
            ${readableRows} ${position ? sql`AND (created_at, id) < (${position.createdAt}, ${position.id})` : sql``}
            ORDER BY created_at DESC, id DESC LIMIT ${sql.lit(INBOX_PAGE_SIZE + 1)}
        `.execute(db),
        sql<{
            count: number;
        }>`SELECT count(*) ${readableRows} AND read_at IS NULL`.execute(db),
    ]);
    return {
        ...buildListPage(rows, INBOX_PAGE_SIZE, ({ createdAt, id }) => ({
            createdAt,
            id,
        })),
        unreadCount: counts[0]?.count ?? 0,
    };
}
