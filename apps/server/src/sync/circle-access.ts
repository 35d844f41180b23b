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

/**
 * Loads the current membership of `userId`, or throws `no_access`, also for a circle that does not exist.
 * `extraColumns` are read in the same snapshot.
 */
export async function loadCircleAccess<Extra = object>(
    db: Database,
    circleId: string,
    userId: string,
    extraColumns?: RawBuilder<Extra>,
): Promise<CircleAccess & Extra> {
    const { rows } = await sql<CircleAccess & Extra>`
        SELECT members.circle_id AS "circleId", members.data AS member, circle_profiles.data->>'timezone' AS timezone
            ${extraColumns ? sql`, ${extraColumns}` : sql``}
        FROM members JOIN circle_profiles USING (circle_id)
        WHERE members.circle_id = ${circleId} AND members.id = ${userId} AND NOT members.is_deleted
    `.execute(db);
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
