import { groupBy } from '@marva/domain/collections';
import type { Locale } from '@marva/domain/locales';
import {
    getMutingPreference,
    type NotificationRequest,
} from '@marva/domain/notifications/notification';
import { addMinutes, type Instant } from '@marva/domain/time/zoned-time';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';

export interface PushMessage {
    userIds: string[];
    title: string;
    body: string;
}

/**
 * Stores `request` for each recipient who has neither muted its category nor received its key.
 * With a null `circleId`, the recipients are `request.userIds`. Returns the pushes to send after the commit.
 */
export async function storeNotification(
    db: Database,
    circleId: string | null,
    request: NotificationRequest,
    now: Instant,
): Promise<PushMessage[]> {
    const {
        category,
        deduplicationKey,
        coalescingMinutes,
        path,
        text,
        roles = [],
        userIds = [],
        actorId = null,
    } = request;
    const audience = circleId
        ? sql`SELECT id FROM members WHERE circle_id = ${circleId} AND NOT is_deleted
              AND (data->>'role' = ANY(${roles}::text[]) OR id = ANY(${userIds}::uuid[]))`
        : sql`SELECT unnest(${userIds}::uuid[])`;
    const coalescingFilter = coalescingMinutes
        ? sql`AND (
              SELECT read_at IS NULL AND actor_id = ${actorId} AND path = ${path} AND text = ${JSON.stringify(text)}::jsonb
              FROM notifications
              WHERE user_id = users.id AND circle_id = ${circleId} AND created_at > ${addMinutes(now, -coalescingMinutes)}
              ORDER BY created_at DESC LIMIT 1
          ) IS NOT TRUE`
        : sql``;
    const { rows } = await sql<{ id: string; locale: Locale }>`
        WITH inserted AS (
            INSERT INTO notifications (user_id, circle_id, category, deduplication_key, actor_id, path, text, created_at, required_roles)
            SELECT id, ${circleId}, ${category}, ${deduplicationKey}, ${actorId}, ${path}, ${JSON.stringify(text)}, ${now},
                CASE WHEN id <> ALL(${userIds}::uuid[]) THEN ${roles}::text[] END
            FROM users
            WHERE id IN (${audience}) AND id IS DISTINCT FROM ${actorId}
                AND array_position(muted_notifications, ${getMutingPreference(category)}::text) IS NULL
                ${coalescingFilter}
            ON CONFLICT DO NOTHING
            RETURNING user_id
        )
        SELECT id, locale FROM users JOIN inserted ON inserted.user_id = users.id
    `.execute(db);
    return [...groupBy(rows, (row) => row.locale)].map(
        ([locale, recipients]) => ({
            userIds: recipients.map((recipient) => recipient.id),
            ...text[locale],
        }),
    );
}

/** A failed push is logged: the stored notification still reaches the inbox. */
export async function sendPushMessages(
    { pushSender, logger }: ServerContext,
    messages: PushMessage[],
): Promise<void> {
    await Promise.all(
        messages.map(({ userIds, title, body }) =>
            pushSender
                .send(userIds, title, body)
                .catch((error: unknown) =>
                    logger.error({ error }, 'push failed'),
                ),
        ),
    );
}
