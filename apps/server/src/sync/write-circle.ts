import type { MutationOutcome, RecordWrite } from '@marva/domain/sync/mutation';
import type { RecordReader } from '@marva/domain/sync/reads';
import { getRecordDefinition, getSortKey } from '@marva/domain/sync/records';
import type { Instant } from '@marva/domain/time/zoned-time';
import { sql } from 'kysely';
import { randomInt } from 'node:crypto';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { createCircleAccessError } from './circle-access';
import type { CommitId } from './feed-cursor';
import { sendPushMessages, storeNotification } from './notification-store';
import {
    runReader,
    type CircleReference,
    type RecordRow,
} from './record-store';
import { getCircleRoom, getUserRoom } from './rooms';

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

/** Runs `action` in a transaction under the lock of `circleId`. Throws `no_access` for a missing circle unless `shouldCreate` is set. */
export async function withCircleLock<Result>(
    context: ServerContext,
    circleId: string,
    action: (transaction: CircleTransaction) => Promise<Result>,
    { shouldCreate = false }: { shouldCreate?: boolean } = {},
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
        const circle = await db
            .selectFrom('circles')
            .select('version')
            .where('id', '=', circleId)
            .forNoKeyUpdate()
            .executeTakeFirst();
        if (!circle) throw createCircleAccessError(circleId);
        return action({
            db,
            circleId,
            version: circle.version + 1,
            now: context.clock.getNow(),
            afterCommit,
        });
    });
    for (const runAction of afterCommit) await runAction();
    return result;
}

function announceWrites(
    { io }: ServerContext,
    { circleId, version }: CircleTransaction,
    writes: RecordWrite[],
): void {
    const room = getCircleRoom(circleId);
    for (const { type, record, isDeleted } of writes) {
        if (type !== 'member') continue;
        const userSockets = io.in(getUserRoom(record.id));
        if (isDeleted) {
            userSockets.socketsLeave(room);
            // The pull that this triggers is refused, which clears the device's cache.
            userSockets.emit('circle.changed', { circleId, version });
        } else {
            userSockets.socketsJoin(room);
        }
    }
    const events = new Set(
        writes.map(
            ({ type }) =>
                getRecordDefinition(type).socketEvent ?? 'circle.changed',
        ),
    );
    for (const event of events) io.to(room).emit(event, { circleId, version });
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

    afterCommit.push(() => announceWrites(context, transaction, writes));
    for (const { onCircleWrite } of context.modules) {
        if (onCircleWrite) await onCircleWrite(context, transaction, writes);
    }
    for (const request of outcome.notifications ?? []) {
        const messages = await storeNotification(db, circleId, request, now);
        afterCommit.push(() => sendPushMessages(context, messages));
    }
    return { version, nonce, rows };
}

/** The write path of jobs and online-only routes: runs a domain reader under the circle's lock and stores its outcome, if it has one. */
export async function writeCircle(
    context: ServerContext,
    circleId: string,
    createReader: (
        circle: CircleReference & { now: Instant },
    ) => RecordReader<MutationOutcome>,
): Promise<void> {
    await withCircleLock(context, circleId, (transaction) =>
        applyReader(context, transaction, createReader),
    );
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
