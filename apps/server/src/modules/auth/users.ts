import { createAuthenticationError } from '@marva/domain/errors';
import type { User } from '@marva/domain/users/user';
import type { Database } from '../../db/database';

export const USER_COLUMNS = [
    'id',
    'display_name as displayName',
    'locale',
    'week_start as weekStart',
    'muted_notifications as mutedNotifications',
    'created_at as createdAt',
] as const;

/** Inside a transaction, the row stays locked against deletion. */
export async function loadUser(db: Database, userId: string): Promise<User> {
    const user = await db
        .selectFrom('users')
        .select(USER_COLUMNS)
        .where('id', '=', userId)
        .forKeyShare()
        .executeTakeFirst();
    if (!user) throw createAuthenticationError('the account was deleted');
    return user;
}
