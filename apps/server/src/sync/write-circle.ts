import { DomainError } from '@marva/domain/errors';
import { assertPermission, type Permission } from '@marva/domain/permissions';
import type { MutationOutcome, RecordWrite } from '@marva/domain/sync/mutation';
import type { RecordReader } from '@marva/domain/sync/reads';
import { getSortKey } from '@marva/domain/sync/records';
import type { Instant } from '@marva/domain/time/zoned-time';
import { sql, type RawBuilder } from 'kysely';
import { randomInt } from 'node:crypto';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import {
    createCircleAccessError,
    loadCircleAccess,
    type CircleAccess,
} from './circle-access';
import type { CommitId } from './feed-cursor';
import { sendPushMessages, storeNotification } from './notification-store';
import {
    runReader,
    type CircleReference,
    type RecordRow,
} from './record-store';

/** A transaction that holds the lock of one circle. */
export interface CircleTransaction {
    db: Database;
    circleId: string;
    /** The version that this transaction's writes receive. */
    version: number;
    now: Instant;
    /** Actions to run, in order, once the transaction has committed. */
    afterCommit: (() => void | Promise<void>)[];
}

export type CircleWriteHook = (
    context: ServerContext,
    transaction: CircleTransaction,
    writes: RecordWrite[],
) => Promise<void>;

export interface StoredCommit extends CommitId {
    rows: RecordRow[];
}

interface LockOptions<Row> {
    shouldCreate?: boolean;
    /** Selects at most one row from the circle's records and commits. It shares the lock's round trip, and `action` receives the row. */
    initialQuery?: RawBuilder<Row>;
}

async function lockCircle<Row>(
    db: Database,
    circleId: string,
    initialQuery?: RawBuilder<Row>,
): Promise<{ version: number; initialRow: Row | null }> {
    const { rows } = await sql<{
        version: number;
        snapshotVersion: number;
        initialRow: Row | null;
    }>`
        SELECT version, (SELECT version FROM circles WHERE id = ${circleId}) AS "snapshotVersion",
            ${initialQuery ? sql`(SELECT to_json(initial) FROM (${initialQuery}) AS initial)` : sql`NULL`} AS "initialRow"
        FROM circles WHERE id = ${circleId} FOR NO KEY UPDATE
    `.execute(db);
    const [circle] = rows;
    if (!circle) throw createCircleAccessError(circleId);
    // A statement that waited for the lock reads other rows from its snapshot, which lacks the commits made meanwhile.
    return initialQuery && circle.snapshotVersion !== circle.version
        ? lockCircle(db, circleId, initialQuery)
        : circle;
}

/** Runs `action` in a transaction under the lock of `circleId`. Throws `no_access` for a missing circle unless `shouldCreate` is set. */
export async function withCircleLock<Result, Row = never>(
    context: ServerContext,
    circleId: string,
    action: (
        transaction: CircleTransaction,
        initialRow: Row | null,
    ) => Promise<Result>,
    { shouldCreate = false, initialQuery }: LockOptions<Row> = {},
): Promise<Result> {
    const afterCommit: CircleTransaction['afterCommit'] = [];
    const result = await context.db.transaction().execute(async (db) => {
        if (shouldCreate) {
            await db
                .insertInto('circles')
                .values({ id: circleId })
                .onConflict((conflict) => conflict.doNothing())
                .execute();
        }
        const { version, initialRow } = await lockCircle(
            db,
            circleId,
            initialQuery,
        );
        return action(
            {
                db,
                circleId,
                version: version + 1,
                now: context.clock.getNow(),
                afterCommit,
            },
            initialRow,
        );
    });
    for (const runAction of afterCommit) await runAction();
    return result;
}

/** As `withCircleLock`, after checking `permission` again: the member may have been demoted or removed while the request waited. */
export function withMemberLock<Result>(
    context: ServerContext,
    { circleId, member }: CircleAccess,
    permission: Permission,
    action: (transaction: CircleTransaction) => Promise<Result>,
): Promise<Result> {
    return withCircleLock(context, circleId, async (transaction) => {
        const access = await loadCircleAccess(
            transaction.db,
            circleId,
            member.id,
        );
        assertPermission(access.member.role, permission);
        return action(transaction);
    });
}

/** The rejection handler of a write that has no caller to refuse: there, `no_access` means that the circle was deleted. */
export function ignoreDeletedCircle(error: unknown): void {
    if (!(error instanceof DomainError && error.code === 'no_access'))
        throw error;
}

/** Stamps and stores `outcome` as the circle's next version. Call it at most once per transaction. */
export async function storeOutcome(
    context: ServerContext,
    transaction: CircleTransaction,
    outcome: MutationOutcome,
    idempotency?: { userId: string; key: string },
): Promise<StoredCommit> {
    const { db, circleId, version, now, afterCommit } = transaction;
    // Of several writes to one record, the last applies.
    const writes = [
        ...new Map(
            outcome.writes.map((write) => [
                `${write.type}/${write.record.id}`,
                write,
            ]),
        ).values(),
    ];
    const rows = writes.map(({ type, record, isDeleted }) => ({
        type,
        id: record.id,
        version,
        sort_key: getSortKey(type, record),
        is_deleted: isDeleted,
        data: record,
    }));
    const recordKeys = rows.map(({ type, id }) => ({ type, id }));
    const error = outcome.error
        ? JSON.stringify({
              status: outcome.error.status,
              ...outcome.error.toBody(),
          })
        : null;
    const nonce = randomInt(2 ** 31);

    await sql`
        WITH stamped AS (
            UPDATE circles SET version = ${version} WHERE id = ${circleId}
        ), written AS (
            INSERT INTO records (circle_id, type, id, version, sort_key, is_deleted, data)
            SELECT ${circleId}, * FROM jsonb_to_recordset(${JSON.stringify(rows)})
                AS input (type text, id uuid, version integer, sort_key text, is_deleted boolean, data jsonb)
            ON CONFLICT (circle_id, id, type) DO UPDATE
            SET version = excluded.version, sort_key = excluded.sort_key, is_deleted = excluded.is_deleted, data = excluded.data
        )
        INSERT INTO commits (circle_id, version, nonce, user_id, idempotency_key, record_keys, error)
        VALUES (${circleId}, ${version}, ${nonce}, ${idempotency?.userId ?? null}, ${idempotency?.key ?? null}, ${JSON.stringify(recordKeys)}, ${error})
    `.execute(db);

    afterCommit.push(() =>
        context.commitAnnouncer.announceCommit(circleId, version, writes),
    );
    for (const { onCircleWrite } of context.modules) {
        if (onCircleWrite) await onCircleWrite(context, transaction, writes);
    }
    for (const request of outcome.notifications ?? []) {
        const messages = await storeNotification(db, circleId, request, now);
        afterCommit.push(() => sendPushMessages(context, messages));
    }
    return { version, nonce, rows };
}

/** The write path of jobs and online-only routes: runs a domain reader under the circle's lock and stores its outcome. Skips a deleted circle. */
export async function writeCircle(
    context: ServerContext,
    circleId: string,
    createReader: (
        circle: CircleReference & { now: Instant },
    ) => RecordReader<MutationOutcome>,
): Promise<void> {
    await withCircleLock(context, circleId, (transaction) =>
        applyReader(context, transaction, createReader),
    ).catch(ignoreDeletedCircle);
}

/** The body of `writeCircle`, for a caller that already holds the lock. */
export async function applyReader(
    context: ServerContext,
    transaction: CircleTransaction,
    createReader: (
        circle: CircleReference & { now: Instant },
    ) => RecordReader<MutationOutcome>,
): Promise<void> {
    const { db, circleId, now } = transaction;
    const { rows } = await sql<{
        timezone: string;
    }>`SELECT data->>'timezone' AS timezone FROM circle_profiles WHERE circle_id = ${circleId}`.execute(
        db,
    );
    if (!rows[0]) throw createCircleAccessError(circleId);
    const circle = { circleId, timezone: rows[0].timezone, now };
    const outcome = await runReader(db, circle, createReader(circle));
    if (outcome.writes.length > 0 || outcome.notifications?.length)
        await storeOutcome(context, transaction, outcome);
}
