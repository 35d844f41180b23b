import { addMinutes } from '@marva/domain/time/zoned-time';
import type { Demo } from './demo';

const UNREAD_MINUTES = 3 * 60;

/** The other seeds create the notifications; all but the most recent have been read. */
export async function seedNotifications({
    context,
    userIds,
    now,
}: Demo): Promise<void> {
    await context.db
        .updateTable('notifications')
        .set({ read_at: now })
        .where('user_id', 'in', Object.values(userIds))
        .where('created_at', '<', addMinutes(now, -UNREAD_MINUTES))
        .execute();
}
