import { createAuthenticationError } from '@marva/domain/errors';
import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';
import { sql } from 'kysely';
import { subtle } from 'node:crypto';
import type { ServerContext } from '../context';

export interface Session {
    id: string;
    userId: string;
}

const SESSION_LIFETIME_MINUTES = 30 * MINUTES_PER_DAY;
const ALGORITHM = 'HS256';

export function importSessionKey(secret: string): Promise<CryptoKey> {
    return subtle.importKey(
        'raw',
        Buffer.from(secret),
        { name: 'HMAC', hash: 'SHA-256' },
        false,
        ['sign', 'verify'],
    );
}

/** Returns a token that lasts 30 days: for a new session of `userId`, or for `sessionId`, which it extends. */
export async function issueToken(
    { db, clock, sessionKey }: ServerContext,
    userId: string,
    sessionId?: string,
): Promise<string> {
    const now = clock.getNow();
    const expiresAt = addMinutes(now, SESSION_LIFETIME_MINUTES);
    const query = sessionId
        ? db
              .updateTable('sessions')
              .set({ expires_at: expiresAt })
              .where('id', '=', sessionId)
              .returning('id')
        : db
              .insertInto('sessions')
              .values({ user_id: userId, expires_at: expiresAt })
              .returning('id');
    const session = await query.executeTakeFirst();
    if (!session) throw createAuthenticationError('the session was revoked');
    return new SignJWT({ sid: session.id })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setIssuedAt(new Date(now))
        .setExpirationTime(new Date(expiresAt))
        .sign(sessionKey);
}

/** Checks the signature and expiry of `token`, but not whether its session has been revoked. */
export async function verifyToken(
    { clock, sessionKey }: ServerContext,
    token: unknown,
): Promise<Session> {
    if (typeof token !== 'string')
        throw createAuthenticationError('a bearer token is required');
    const { payload } = await jwtVerify<{ sid: string; sub: string }>(
        token,
        sessionKey,
        {
            algorithms: [ALGORITHM],
            requiredClaims: ['sid', 'sub', 'exp'],
            currentDate: new Date(clock.getNow()),
        },
    ).catch((error: unknown) => {
        throw error instanceof errors.JOSEError
            ? createAuthenticationError('the token is invalid or expired')
            : error;
    });
    return { id: payload.sid, userId: payload.sub };
}

export async function assertSessionExists(
    { db }: ServerContext,
    { id, userId }: Session,
): Promise<void> {
    const { rows } =
        await sql`SELECT FROM sessions WHERE id = ${id} AND user_id = ${userId}`.execute(
            db,
        );
    if (rows.length === 0)
        throw createAuthenticationError('the session was revoked');
}

/** Returns the session that `token` names, or throws `unauthenticated` if it is invalid, expired or revoked. */
export async function authenticateToken(
    context: ServerContext,
    token: unknown,
): Promise<Session> {
    const session = await verifyToken(context, token);
    await assertSessionExists(context, session);
    return session;
}
