import { DomainError } from '@marva/domain/errors';
import { getDeadline } from '@marva/domain/medications/doses';
import { markMissedDoses } from '@marva/domain/medications/missed-doses';
import type { DoseEvent, Medication } from '@marva/domain/medications/records';
import type { RecordWrite } from '@marva/domain/sync/mutation';
import type { Instant } from '@marva/domain/time/zoned-time';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { runReader } from '../../sync/record-store';
import {
    storeOutcome,
    withCircleLock,
    type CircleTransaction,
    type CircleWriteHook,
} from '../../sync/write-circle';

declare module '../../db/tables' {
    interface Tables {
        /** No unmarked dose of the circle becomes missed before `due_at`; null if none is scheduled. */
        dose_checks: { circle_id: string; due_at: Instant | null };
    }
}

/** Lists the earliest instant, if any, from which `write` can cause a missed dose. */
function listCheckTimes({ type, record }: RecordWrite): Instant[] {
    if (type === 'medication') return [(record as Medication).changedAt];
    if (type !== 'doseEvent') return [];
    const { state, scheduledAt } = record as DoseEvent;
    return state === 'pending' ? [getDeadline(scheduledAt)] : [];
}

export const scheduleDoseCheck: CircleWriteHook = async (
    _context,
    { db, circleId },
    writes,
) => {
    const [dueAt] = writes.flatMap(listCheckTimes).sort();
    if (!dueAt) return;
    await sql`
        INSERT INTO dose_checks (circle_id, due_at) VALUES (${circleId}, ${dueAt})
        ON CONFLICT (circle_id) DO UPDATE SET due_at = least(dose_checks.due_at, excluded.due_at)
    `.execute(db);
};

async function checkCircle(
    context: ServerContext,
    transaction: CircleTransaction,
): Promise<void> {
    const { db, circleId, now } = transaction;
    // Read again under the lock: another instance may have completed this check.
    const { rows } = await sql<{ dueAt: Instant; timezone: string }>`
        SELECT due_at AS "dueAt", data->>'timezone' AS timezone
        FROM dose_checks JOIN circle_profiles USING (circle_id)
        WHERE circle_id = ${circleId} AND due_at <= ${now}
    `.execute(db);
    if (!rows[0]) return;

    const circle = { circleId, now, timezone: rows[0].timezone };
    const outcome = await runReader(
        db,
        circle,
        markMissedDoses(rows[0].dueAt, circle),
    );
    if (outcome.writes.length > 0)
        await storeOutcome(context, transaction, outcome);
    await db
        .updateTable('dose_checks')
        .set({ due_at: outcome.nextCheckAt })
        .where('circle_id', '=', circleId)
        .execute();
}

/** Checks every due circle, on at most half of the connection pool. A failed circle stays due and does not stop the others. */
export async function sweepMissedDoses(context: ServerContext): Promise<void> {
    const dueRows = await context.db
        .selectFrom('dose_checks')
        .select('circle_id')
        .where('due_at', '<=', context.clock.getNow())
        .orderBy('due_at')
        .execute();
    const rowIterator = dueRows.values();
    const errors: unknown[] = [];
    const runWorker = async (): Promise<void> => {
        for (const { circle_id: circleId } of rowIterator) {
            await withCircleLock(context, circleId, (transaction) =>
                checkCircle(context, transaction),
            ).catch((error: unknown) => {
                const isCircleDeleted =
                    error instanceof DomainError && error.code === 'no_access';
                if (!isCircleDeleted) errors.push(error);
            });
        }
    };
    await Promise.all(
        Array.from(
            { length: Math.ceil(context.config.databasePoolSize / 2) },
            runWorker,
        ),
    );
    if (errors.length > 0)
        throw new AggregateError(
            errors,
            `the missed-dose check failed in ${errors.length} circles`,
        );
}
