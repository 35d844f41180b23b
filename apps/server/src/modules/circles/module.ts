import { joinSchema } from '@marva/domain/circles/invites';
import { addMember, buildNewCircle } from '@marva/domain/circles/membership';
import type { CircleSummary } from '@marva/domain/circles/records';
import { newCircleSchema } from '@marva/domain/circles/schemas';
import type { ListPage } from '@marva/domain/sync/records';
import { emptySchema } from '@marva/domain/validation/fields';
import type { ServerModule } from '../../context';
import type { Database } from '../../db/database';
import {
    consumeRateLimit,
    limitFailures,
    type RateLimit,
} from '../../http/rate-limit';
import { defineUserRoute } from '../../http/route';
import {
    createCircleAccessError,
    listUserCircles,
} from '../../sync/circle-access';
import {
    applyReader,
    storeOutcome,
    withCircleLock,
} from '../../sync/write-circle';
import { loadUser } from '../auth/users';
import {
    createInviteRoute,
    listInvitesRoute,
    requireValidInvite,
} from './invites';

const CREATION_LIMIT: RateLimit = {
    name: 'create-circle',
    maxCount: 60,
    windowSeconds: 60 * 60,
};
const JOIN_LIMIT_PER_USER: RateLimit = {
    name: 'join-by-user',
    maxCount: 10,
    windowSeconds: 15 * 60,
};
const JOIN_LIMIT_PER_ADDRESS: RateLimit = {
    name: 'join-by-address',
    maxCount: 300,
    windowSeconds: 15 * 60,
};

async function loadCircleSummary(
    db: Database,
    circleId: string,
    userId: string,
): Promise<CircleSummary> {
    const circle = (await listUserCircles(db, userId)).find(
        ({ id }) => id === circleId,
    );
    if (!circle) throw createCircleAccessError(circleId);
    return circle;
}

const listCirclesRoute = defineUserRoute({
    method: 'GET',
    path: '/v1/circles',
    schema: emptySchema,
    async handle({ context, session }): Promise<ListPage<CircleSummary>> {
        return {
            items: await listUserCircles(context.db, session.userId),
            nextCursor: null,
        };
    },
});

const createCircleRoute = defineUserRoute({
    method: 'POST',
    path: '/v1/circles',
    schema: newCircleSchema,
    async handle({ context, input, session: { userId } }) {
        await consumeRateLimit(context, CREATION_LIMIT, userId);
        await withCircleLock(
            context,
            input.id,
            async (transaction) => {
                // A repeated request finds the circle past its first version.
                if (transaction.version > 1) return;
                const user = await loadUser(transaction.db, userId);
                await storeOutcome(
                    context,
                    transaction,
                    buildNewCircle(input, user, transaction.now),
                );
            },
            { shouldCreate: true },
        );
        return loadCircleSummary(context.db, input.id, userId);
    },
});

const joinCircleRoute = defineUserRoute({
    method: 'POST',
    path: '/v1/circles/join',
    schema: joinSchema,
    async handle({ context, input: { code }, request, session: { userId } }) {
        const { circleId } = await limitFailures(
            context,
            JOIN_LIMIT_PER_USER,
            userId,
            () =>
                limitFailures(
                    context,
                    JOIN_LIMIT_PER_ADDRESS,
                    request.ip ?? '',
                    () =>
                        requireValidInvite(
                            context.db,
                            code,
                            context.clock.getNow(),
                        ),
                ),
        );
        await withCircleLock(context, circleId, async (transaction) => {
            // Read again under the lock: the removal of a member retires the code.
            const { role } = await requireValidInvite(
                transaction.db,
                code,
                transaction.now,
            );
            const user = await loadUser(transaction.db, userId);
            await applyReader(context, transaction, ({ now }) =>
                addMember(circleId, user, role, now),
            );
        });
        return loadCircleSummary(context.db, circleId, userId);
    },
});

export const circlesModule: ServerModule = {
    routes: [
        listCirclesRoute,
        createCircleRoute,
        joinCircleRoute,
        listInvitesRoute,
        createInviteRoute,
    ],
};
