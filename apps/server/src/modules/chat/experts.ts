import type { ChatTopic } from '@marva/domain/chat/chat-session';
import {
    createAccessError,
    createConflictError,
    DomainError,
} from '@marva/domain/errors';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { listUserCircles } from '../../sync/circle-access';
import type { CircleWriteHook } from '../../sync/write-circle';

declare module '../../db/tables' {
    interface Tables {
        experts: { user_id: string; topics: ChatTopic[] };
    }
}

/** Returns no topics for a user who is not an expert. Inside a transaction, the role stays locked against revocation. */
export async function loadExpertTopics(
    db: Database,
    userId: string,
): Promise<ChatTopic[]> {
    const expert = await db
        .selectFrom('experts')
        .select('topics')
        .where('user_id', '=', userId)
        .forKeyShare()
        .executeTakeFirst();
    return expert?.topics ?? [];
}

export async function requireExpertTopics(
    db: Database,
    userId: string,
): Promise<ChatTopic[]> {
    const topics = await loadExpertTopics(db, userId);
    if (topics.length === 0)
        throw createAccessError('the user is not an expert');
    return topics;
}

export async function listExpertIds(
    db: Database,
    topic: ChatTopic,
): Promise<string[]> {
    const experts = await db
        .selectFrom('experts')
        .select('user_id')
        .where(sql<boolean>`${topic} = ANY(topics)`)
        .execute();
    return experts.map((expert) => expert.user_id);
}

/** Makes `userId` an expert in `topics`, replacing any earlier topics. Refuses a member of a circle. */
export function grantExpertRole(
    db: Database,
    userId: string,
    topics: ChatTopic[],
): Promise<void> {
    return db.transaction().execute(async (transaction) => {
        // Creating or joining a circle locks the same row.
        await transaction
            .selectFrom('users')
            .select('id')
            .where('id', '=', userId)
            .forUpdate()
            .execute();
        if ((await listUserCircles(transaction, userId)).length > 0) {
            throw createConflictError(
                'circle_member',
                `user "${userId}" is a member of a circle; an expert needs an account without one`,
            );
        }
        await transaction
            .insertInto('experts')
            .values({ user_id: userId, topics })
            .onConflict((conflict) =>
                conflict.column('user_id').doUpdateSet({ topics }),
            )
            .execute();
    });
}

/** Returns false if `userId` was not an expert. The foreign key returns their open sessions to the queue. */
export async function revokeExpertRole(
    db: Database,
    userId: string,
): Promise<boolean> {
    const { numDeletedRows } = await db
        .deleteFrom('experts')
        .where('user_id', '=', userId)
        .executeTakeFirst();
    return numDeletedRows > 0;
}

export const refuseExpertMembership: CircleWriteHook = async (
    _context,
    { db },
    writes,
) => {
    for (const { type, record, isDeleted } of writes) {
        if (
            type === 'member' &&
            !isDeleted &&
            (await loadExpertTopics(db, record.id)).length > 0
        ) {
            throw new DomainError(
                403,
                'expert_account',
                'an expert cannot be a member of a circle',
            );
        }
    }
};
