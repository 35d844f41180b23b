import type {
    Circle,
    CircleSummary,
    Member,
} from '@marva/domain/circles/records';
import { createAccessError } from '@marva/domain/errors';
import type { Role } from '@marva/domain/permissions';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import type { CircleReference } from './record-store';

export interface CircleAccess extends CircleReference {
    member: Member;
}

interface AccessOptions<Extra> {
    /** If given, access also requires that this session has not been revoked. */
    sessionId?: string;
    /** Read in the same snapshot. */
    extraColumns?: RawBuilder<Extra>;
}

/** Selects one row if `userId` is a current member of `circleId`, and none otherwise. */
export function buildAccessQuery<Extra = object>(
    circleId: string,
    userId: string,
    { sessionId, extraColumns }: AccessOptions<Extra>,
): RawBuilder<CircleAccess & Extra> {
    return sql`
        SELECT members.circle_id AS "circleId", members.data AS member, circle_profiles.data->>'timezone' AS timezone
            ${extraColumns ? sql`, ${extraColumns}` : sql``}
        FROM members JOIN circle_profiles USING (circle_id)
        WHERE members.circle_id = ${circleId} AND members.id = ${userId} AND NOT members.is_deleted
            ${sessionId ? sql`AND EXISTS (SELECT FROM sessions WHERE id = ${sessionId} AND user_id = members.id)` : sql``}
    `;
}

/** Loads the current membership of `userId`, or throws `no_access`, also for a circle that does not exist. */
export async function loadCircleAccess<Extra = object>(
    db: Database,
    circleId: string,
    userId: string,
    options: AccessOptions<Extra> = {},
): Promise<CircleAccess & Extra> {
    const { rows } = await buildAccessQuery(circleId, userId, options).execute(
        db,
    );
    if (!rows[0]) throw createCircleAccessError(circleId);
    return rows[0];
}

export function createCircleAccessError(circleId: string): Error {
    return createAccessError(
        `the user is not a member of circle "${circleId}"`,
    );
}

/** Lists the circles of `userId` in the order joined. */
export async function listUserCircles(
    db: Database,
    userId: string,
): Promise<CircleSummary[]> {
    const { rows } = await sql<{ circle: Circle; role: Role }>`
        SELECT circle_profiles.data AS circle, members.data->>'role' AS role
        FROM members JOIN circle_profiles USING (circle_id)
        WHERE members.id = ${userId} AND NOT members.is_deleted
        ORDER BY members.data->>'joinedAt', circle_id
    `.execute(db);
    return rows.map(({ circle, role }) => ({ ...circle, role }));
}
