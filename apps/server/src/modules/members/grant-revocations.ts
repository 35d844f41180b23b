import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes, type Instant } from '@marva/domain/time/zoned-time';
import type { Generated } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';

declare module '../../db/tables' {
    interface Tables {
        /** The Apple grants of deleted accounts, until Apple confirms their revocation. */
        grant_revocations: {
            id: Generated<string>;
            provider_grant: string;
            due_at: Instant;
            expires_at: Instant;
        };
    }
}

const RETRY_DELAY_MINUTES = 15;
const RETRY_PERIOD_MINUTES = 7 * MINUTES_PER_DAY;

export async function scheduleGrantRevocation(
    db: Database,
    grant: string,
    now: Instant,
): Promise<void> {
    await db
        .insertInto('grant_revocations')
        .values({
            provider_grant: grant,
            due_at: now,
            expires_at: addMinutes(now, RETRY_PERIOD_MINUTES),
        })
        .execute();
}

export async function revokeDueGrants({
    db,
    clock,
    identityProviders,
    logger,
}: ServerContext): Promise<void> {
    const now = clock.getNow();
    // Postponing a row claims it, so that two instances do not both send it.
    const revocations = await db
        .updateTable('grant_revocations')
        .set({ due_at: addMinutes(now, RETRY_DELAY_MINUTES) })
        .where('due_at', '<=', now)
        .returningAll()
        .execute();
    await Promise.all(
        revocations.map(
            async ({ id, provider_grant: grant, expires_at: expiresAt }) => {
                try {
                    await identityProviders.apple?.grants?.revokeGrant(grant);
                } catch (error) {
                    logger.error(
                        { error, expiresAt },
                        'grant revocation failed',
                    );
                    if (expiresAt > now) return;
                }
                await db
                    .deleteFrom('grant_revocations')
                    .where('id', '=', id)
                    .execute();
            },
        ),
    );
}
