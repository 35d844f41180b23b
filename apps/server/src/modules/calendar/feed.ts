import { buildICalendar } from '@marva/domain/calendar/ical';
import {
    expandOccurrences,
    listEventsFrom,
} from '@marva/domain/calendar/occurrences';
import { createNotFoundError } from '@marva/domain/errors';
import {
    addMonths,
    getMonth,
    getMonthEnd,
    type LocalDate,
} from '@marva/domain/time/local-date';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import {
    createObjectSchema,
    createStringField,
    emptySchema,
} from '@marva/domain/validation/fields';
import { randomBytes } from 'node:crypto';
import type { ServerContext } from '../../context';
import { defineCircleRoute, definePublicRoute } from '../../http/route';
import { loadCircleAccess, type CircleAccess } from '../../sync/circle-access';
import { runReader } from '../../sync/record-store';
import { withMemberLock, type CircleWriteHook } from '../../sync/write-circle';

declare module '../../db/tables' {
    interface Tables {
        calendar_feeds: { token: string; circle_id: string; user_id: string };
    }
}

const FEED_PATH = '/v1/calendar-feeds';
const TOKEN_BYTE_COUNT = 32;
const PAST_MONTH_COUNT = 3;
const FUTURE_MONTH_COUNT = 13;

const subscriptionRoute = {
    path: '/calendar-feed',
    permission: 'care.read',
    schema: emptySchema,
} as const;

/** Returns the same day `monthCount` months later, or the last day of a shorter month. */
function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
    const month = addMonths(getMonth(date), monthCount);
    const sameDay = month + date.slice(7);
    return sameDay < getMonthEnd(month) ? sameDay : getMonthEnd(month);
}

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

export const feedRoutes = [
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
    definePublicRoute({
        method: 'GET',
        path: `${FEED_PATH}/:token.ics`,
        schema: createObjectSchema({ token: createStringField() }),
        async handle({ context: { db, clock }, input, response }) {
            const feed = await db
                .selectFrom('calendar_feeds')
                .selectAll()
                .where('token', '=', input.token)
                .executeTakeFirst();
            if (!feed)
                throw createNotFoundError('token matches no calendar feed');

            const access = await loadCircleAccess(
                db,
                feed.circle_id,
                feed.user_id,
            );
            const today = toLocalDate(clock.getNow(), access.timezone);
            const range = {
                from: addMonthsToDate(today, -PAST_MONTH_COUNT),
                to: addMonthsToDate(today, FUTURE_MONTH_COUNT),
            };
            const events = await runReader(
                db,
                access,
                listEventsFrom(range.from),
            );
            response
                .type('text/calendar')
                .send(
                    buildICalendar(
                        'Marva',
                        expandOccurrences(events, range, access.timezone),
                    ),
                );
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
