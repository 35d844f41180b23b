import { emptySchema } from '@marva/domain/validation/fields';
import { randomBytes } from 'node:crypto';
import type { ServerContext } from '../../context';
import { defineCircleRoute } from '../../http/route';
import type { CircleAccess } from '../../sync/circle-access';
import { withMemberLock, type CircleWriteHook } from '../../sync/write-circle';
import { FEED_PATH } from './feed';

declare module '../../db/tables' {
    interface Tables {
        calendar_feeds: { token: string; circle_id: string; user_id: string };
    }
}

const TOKEN_BYTE_COUNT = 32;

const subscriptionRoute = {
    path: '/calendar-feed',
    permission: 'care.read',
    schema: emptySchema,
} as const;

async function readSubscription(
    { db, config }: ServerContext,
    { circleId, member }: CircleAccess,
): Promise<{ url: string | null }> {
    const feed = await db
        .selectFrom('calendar_feeds')
        .select('token')
        .where('circle_id', '=', circleId)
        .where('user_id', '=', member.id)
        .executeTakeFirst();
    return {
        url: feed ? `${config.publicUrl}${FEED_PATH}/${feed.token}.ics` : null,
    };
}

export const subscriptionRoutes = [
    defineCircleRoute({
        ...subscriptionRoute,
        method: 'GET',
        handle: ({ context, access }) => readSubscription(context, access),
    }),
    defineCircleRoute({
        ...subscriptionRoute,
        method: 'POST',
        async handle({ context, access }) {
            await withMemberLock(
                context,
                access,
                subscriptionRoute.permission,
                ({ db }) =>
                    db
                        .insertInto('calendar_feeds')
                        .values({
                            token: randomBytes(TOKEN_BYTE_COUNT).toString(
                                'base64url',
                            ),
                            circle_id: access.circleId,
                            user_id: access.member.id,
                        })
                        .onConflict((conflict) => conflict.doNothing())
                        .execute(),
            );
            return readSubscription(context, access);
        },
    }),
    defineCircleRoute({
        ...subscriptionRoute,
        method: 'DELETE',
        async handle({ context, access }) {
            await context.db
                .deleteFrom('calendar_feeds')
                .where('circle_id', '=', access.circleId)
                .where('user_id', '=', access.member.id)
                .execute();
        },
    }),
];

/** The link of a removed member stays void if that user joins again. */
export const deleteFeedsOfRemovedMembers: CircleWriteHook = async (
    _context,
    { db, circleId },
    writes,
) => {
    for (const { type, record, isDeleted } of writes) {
        if (type === 'member' && isDeleted)
            await db
                .deleteFrom('calendar_feeds')
                .where('circle_id', '=', circleId)
                .where('user_id', '=', record.id)
                .execute();
    }
};
