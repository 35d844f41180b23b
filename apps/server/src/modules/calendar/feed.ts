import { listEventsFrom } from '@marva/domain/calendar/occurrences';
import { createNotFoundError } from '@marva/domain/errors';
import { addMonthsToDate } from '@marva/domain/time/local-date';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import {
    createObjectSchema,
    createStringField,
} from '@marva/domain/validation/fields';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { definePublicRoute } from '../../http/route';
import { loadCircleAccess } from '../../sync/circle-access';
import { runReader } from '../../sync/record-store';
import { FeedCache } from './feed-cache';
import { buildFeedContent } from './feed-content';

export const FEED_PATH = '/v1/calendar-feeds';
const PAST_MONTH_COUNT = 3;
const FUTURE_MONTH_COUNT = 13;
const MAX_CACHED_BYTE_COUNT = 32 * 1024 * 1024;

const feedCache = new FeedCache(MAX_CACHED_BYTE_COUNT);

/** The last commit that wrote or deleted an event. A restored database reuses its version but not its nonce. */
const eventCommitColumn = sql<{ eventCommit: string | null }>`(
    SELECT version || '.' || nonce FROM commits
    WHERE circle_id = members.circle_id AND version = (
        SELECT max(version) FROM records WHERE circle_id = members.circle_id AND type = 'event'
    )
) AS "eventCommit"`;

export const feedRoute = definePublicRoute({
    method: 'GET',
    path: `${FEED_PATH}/:token.ics`,
    schema: createObjectSchema({ token: createStringField() }),
    async handle({ context: { db, clock }, input, request, response }) {
        const feed = await db
            .selectFrom('calendar_feeds')
            .selectAll()
            .where('token', '=', input.token)
            .executeTakeFirst();
        if (!feed) throw createNotFoundError('token matches no calendar feed');

        const access = await loadCircleAccess(
            db,
            feed.circle_id,
            feed.user_id,
            {
                extraColumns: eventCommitColumn,
            },
        );
        const { circleId, timezone, eventCommit } = access;
        const today = toLocalDate(clock.getNow(), timezone);
        const revision = createHash('sha256')
            .update([eventCommit, timezone, today].join())
            .digest('base64url');
        response.set('ETag', `W/"${revision}"`);
        if (request.fresh) return void response.status(304).end();

        const period = {
            from: addMonthsToDate(today, -PAST_MONTH_COUNT),
            to: addMonthsToDate(today, FUTURE_MONTH_COUNT),
        };
        const content = await feedCache.getContent(
            circleId,
            revision,
            async () =>
                buildFeedContent(
                    await runReader(db, access, listEventsFrom(period.from)),
                    period,
                    timezone,
                ),
        );
        response.type('text/calendar').send(content);
    },
});
