import { renameMember } from '@marva/domain/circles/membership';
import {
    MAX_NAME_LENGTH,
    signInSchema,
    userPatchSchema,
    type SessionResult,
    type User,
} from '@marva/domain/users/user';
import { emptySchema } from '@marva/domain/validation/fields';
import { sql } from 'kysely';
import type { ServerModule } from '../../context';
import { limitFailures, type RateLimit } from '../../http/rate-limit';
import { definePublicRoute, defineUserRoute } from '../../http/route';
import { issueToken } from '../../http/sessions';
import { listUserCircles } from '../../sync/circle-access';
import { getSessionRoom } from '../../sync/rooms';
import { writeCircle } from '../../sync/write-circle';
import { verifyIdToken } from './identity-providers';
import { loadUser, USER_COLUMNS } from './users';

const SIGN_IN_LIMIT: RateLimit = {
    name: 'sign-in',
    maxCount: 300,
    windowSeconds: 60,
};

const signInRoute = definePublicRoute({
    method: 'POST',
    path: '/v1/auth/sessions',
    schema: signInSchema,
    async handle({ context, input, request }): Promise<SessionResult> {
        const now = context.clock.getNow();
        const provider = context.identityProviders[input.provider];
        const identity = await limitFailures(
            context,
            SIGN_IN_LIMIT,
            request.ip ?? '',
            () => verifyIdToken(provider, input, now),
        );
        // A failed exchange does not block the sign-in; the next sign-in supplies a new code.
        const grant = input.authorizationCode
            ? await provider?.grants
                  ?.exchangeCode(input.authorizationCode, identity.audience)
                  .catch((error: unknown) =>
                      context.logger.error(
                          { error },
                          'authorization code exchange failed',
                      ),
                  )
            : null;

        const user = await context.db
            .insertInto('users')
            .values({
                auth_subject: `${input.provider}:${identity.subject}`,
                display_name:
                    input.displayName ??
                    identity.name?.trim().slice(0, MAX_NAME_LENGTH) ??
                    '',
                locale: input.locale ?? 'en',
                provider_grant: grant ?? null,
                created_at: now,
            })
            .onConflict((conflict) =>
                conflict.column('auth_subject').doUpdateSet({
                    // The provider's name only fills an empty one: the user may have edited it.
                    display_name: sql`coalesce(nullif(users.display_name, ''), excluded.display_name)`,
                    provider_grant: sql`coalesce(excluded.provider_grant, users.provider_grant)`,
                    locale: input.locale ?? undefined,
                }),
            )
            .returning(USER_COLUMNS)
            .executeTakeFirstOrThrow();
        return { token: await issueToken(context, user.id), user };
    },
});

const renewSessionRoute = defineUserRoute({
    method: 'POST',
    path: '/v1/auth/sessions/current/renew',
    schema: emptySchema,
    async handle({ context, session }): Promise<SessionResult> {
        return {
            token: await issueToken(context, session.userId, session.id),
            user: await loadUser(context.db, session.userId),
        };
    },
});

const signOutRoute = defineUserRoute({
    method: 'DELETE',
    path: '/v1/auth/sessions/current',
    schema: emptySchema,
    async handle({ context, session }) {
        await context.db
            .deleteFrom('sessions')
            .where('id', '=', session.id)
            .execute();
        context.io.in(getSessionRoom(session.id)).disconnectSockets(true);
    },
});

const getUserRoute = defineUserRoute({
    method: 'GET',
    path: '/v1/me',
    schema: emptySchema,
    handle: ({ context, session }) => loadUser(context.db, session.userId),
});

const updateUserRoute = defineUserRoute({
    method: 'PATCH',
    path: '/v1/me',
    schema: userPatchSchema,
    async handle({ context, input, session: { userId } }): Promise<User> {
        const {
            displayName,
            locale,
            weekStart,
            muteCategories = [],
            unmuteCategories = [],
        } = input;
        if (Object.keys(input).length > 0) {
            await context.db
                .updateTable('users')
                .set({
                    display_name: displayName,
                    locale,
                    week_start: weekStart,
                    muted_notifications: sql`ARRAY(
                        SELECT unnest(muted_notifications || ${muteCategories}::text[])
                        EXCEPT SELECT unnest(${unmuteCategories}::text[]) ORDER BY 1
                    )`,
                })
                .where('id', '=', userId)
                .execute();
        }
        if (displayName) {
            for (const circle of await listUserCircles(context.db, userId)) {
                await writeCircle(context, circle.id, () =>
                    renameMember(userId, displayName),
                );
            }
        }
        return loadUser(context.db, userId);
    },
});

export const authModule: ServerModule = {
    routes: [
        signInRoute,
        renewSessionRoute,
        signOutRoute,
        getUserRoute,
        updateUserRoute,
    ],
    sweeps: {
        async deleteExpiredSessions({ db, clock, io }) {
            const sessions = await db
                .deleteFrom('sessions')
                .where('expires_at', '<', clock.getNow())
                .returning('id')
                .execute();
            for (const { id } of sessions)
                io.in(getSessionRoom(id)).disconnectSockets(true);
        },
    },
};
