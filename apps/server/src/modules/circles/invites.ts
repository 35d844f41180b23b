import {
    INVITE_ALPHABET,
    INVITE_CODE_LENGTH,
    INVITE_LIFETIME_DAYS,
    inviteSchema,
    type Invite,
    type InviteRole,
} from '@marva/domain/circles/invites';
import { DomainError } from '@marva/domain/errors';
import type { ListPage } from '@marva/domain/sync/records';
import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes, type Instant } from '@marva/domain/time/zoned-time';
import { emptySchema } from '@marva/domain/validation/fields';
import { randomInt } from 'node:crypto';
import type { Database } from '../../db/database';
import { defineCircleRoute, readIdempotencyKey } from '../../http/route';
import {
    withMemberLock,
    type CircleTransaction,
} from '../../sync/write-circle';

declare module '../../db/tables' {
    interface Tables {
        invites: {
            code: string;
            circle_id: string;
            role: InviteRole;
            expires_at: Instant;
            idempotency_key: string;
        };
    }
}

function generateInviteCode(): string {
    return Array.from(
        { length: INVITE_CODE_LENGTH },
        () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
    ).join('');
}

function listInvites(db: Database, circleId: string): Promise<Invite[]> {
    return db
        .selectFrom('invites')
        .select(['code', 'role', 'expires_at as expiresAt'])
        .where('circle_id', '=', circleId)
        .orderBy('role')
        .execute();
}

/** Returns the circle and role of `code`, or throws `invite_not_found` or `invite_expired`. */
export async function requireValidInvite(
    db: Database,
    code: string,
    now: Instant,
): Promise<{ circleId: string; role: InviteRole }> {
    const invite = await db
        .selectFrom('invites')
        .select(['circle_id as circleId', 'role', 'expires_at'])
        .where('code', '=', code)
        .executeTakeFirst();
    if (!invite)
        throw new DomainError(
            404,
            'invite_not_found',
            'code matches no invite',
        );
    if (invite.expires_at <= now)
        throw new DomainError(
            410,
            'invite_expired',
            `code expired at ${invite.expires_at}`,
        );
    return invite;
}

export const listInvitesRoute = defineCircleRoute({
    method: 'GET',
    path: '/invites',
    permission: 'circle.manage',
    schema: emptySchema,
    async handle({ context, access }): Promise<ListPage<Invite>> {
        return {
            items: await listInvites(context.db, access.circleId),
            nextCursor: null,
        };
    },
});

/** A circle has one code per role, so a new code retires the previous one. A repeated `idempotencyKey` returns the same code. */
async function replaceInvite(
    { db, circleId, now }: CircleTransaction,
    role: InviteRole,
    idempotencyKey: string,
): Promise<Invite | undefined> {
    const values = {
        code: generateInviteCode(),
        expires_at: addMinutes(now, INVITE_LIFETIME_DAYS * MINUTES_PER_DAY),
        idempotency_key: idempotencyKey,
    };
    await db
        .insertInto('invites')
        .values({ circle_id: circleId, role, ...values })
        .onConflict((conflict) =>
            conflict
                .columns(['circle_id', 'role'])
                .doUpdateSet(values)
                .where('invites.idempotency_key', '<>', idempotencyKey),
        )
        .execute();
    return (await listInvites(db, circleId)).find(
        (invite) => invite.role === role,
    );
}

export const createInviteRoute = defineCircleRoute({
    method: 'POST',
    path: '/invites',
    permission: 'circle.manage',
    schema: inviteSchema,
    handle: ({ context, input, access, request }) =>
        withMemberLock(context, access, 'circle.manage', (transaction) =>
            replaceInvite(transaction, input.role, readIdempotencyKey(request)),
        ),
});
