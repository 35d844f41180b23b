import { getDeadline } from '@marva/domain/medications/doses';
import { markMissedDoses } from '@marva/domain/medications/missed-doses';
import { isAwaitingCorrection } from '@marva/domain/medications/notifications';
import type { DoseEvent, Medication } from '@marva/domain/medications/records';
import type { RecordWrite } from '@marva/domain/sync/mutation';
import { fromEpochMs, type Instant } from '@marva/domain/time/zoned-time';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import { processDueRows } from '../../jobs/due-rows';
import {
    buildPrefetchQuery,
    runReader,
    type PrefetchedRead,
} from '../../sync/record-store';
import {
    ignoreDeletedCircle,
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

/** Lists the earliest instant, if any, from which `write` can cause a missed dose or a correction. */
function listCheckTimes({ type, record }: RecordWrite): Instant[] {
    if (type === 'medication') return [(record as Medication).changedAt];
    if (type !== 'doseEvent') return [];
    const dose = record as DoseEvent;
    return dose.state === 'pending' || isAwaitingCorrection(dose)
        ? [getDeadline(dose.scheduledAt)]
        : [];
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

interface DueCheck {
    dueAt: string | null;
    timezone: string;
    medications: PrefetchedRead;
}

/** `dueAt` is outdated if another sweep has just checked the circle without a commit; repeating that check changes nothing. */
function buildCheckQuery(circleId: string): RawBuilder<DueCheck> {
    return sql`
        SELECT due_at AS "dueAt", data->>'timezone' AS timezone, ${buildPrefetchQuery(circleId, { type: 'medication' })} AS medications
        FROM dose_checks JOIN circle_profiles USING (circle_id)
        WHERE circle_id = ${circleId}
    `;
}

async function checkCircle(
    context: ServerContext,
    transaction: CircleTransaction,
    check: DueCheck | null,
): Promise<void> {
    const { db, circleId, now } = transaction;
    // JSON carries a timestamp with the offset of the database session.
    const dueAt = check?.dueAt && fromEpochMs(Date.parse(check.dueAt));
    if (!dueAt || dueAt > now) return;

    const circle = { circleId, now, timezone: check.timezone };
    const outcome = await runReader(
        db,
        circle,
        markMissedDoses(dueAt, circle),
        check.medications,
    );
    if (outcome.writes.length > 0)
        await storeOutcome(context, transaction, outcome);
    await db
        .updateTable('dose_checks')
        .set({ due_at: outcome.nextCheckAt })
        .where('circle_id', '=', circleId)
        .execute();
}

/** Checks every due circle. A failed circle stays due. */
export async function sweepMissedDoses(context: ServerContext): Promise<void> {
    const dueRows = await context.db
        .selectFrom('dose_checks')
        .select('circle_id as circleId')
        .where('due_at', '<=', context.clock.getNow())
        .orderBy('due_at')
        .execute();
    await processDueRows(context, dueRows, ({ circleId }) =>
        withCircleLock(
            context,
            circleId,
            (transaction, check) => checkCircle(context, transaction, check),
            { initialQuery: buildCheckQuery(circleId) },
        ).catch(ignoreDeletedCircle),
    );
}
