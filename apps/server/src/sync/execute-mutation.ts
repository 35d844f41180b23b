import { DomainError } from '@marva/domain/errors';
import {
    addActorName,
    runMutation,
    type Mutation,
} from '@marva/domain/sync/mutation';
import {
    canReadRecord,
    RECORD_TYPES,
    type WriteResult,
} from '@marva/domain/sync/records';
import { sql, type Selectable } from 'kysely';
import type { ServerContext } from '../context';
import type { RecordKey, Tables } from '../db/tables';
import { buildAccessQuery, createCircleAccessError } from './circle-access';
import { formatCommitId } from './feed-cursor';
import {
    buildPrefetchQuery,
    RECORD_COLUMNS,
    runReader,
    toChange,
    type PrefetchedRead,
} from './record-store';
import {
    storeOutcome,
    withCircleLock,
    type CircleTransaction,
    type StoredCommit,
} from './write-circle';

interface MutationCall<Input extends object> {
    mutation: Mutation<Input>;
    /** Already parsed by `mutation.schema`. */
    input: Input;
    circleId: string;
    userId: string;
    /** If given, the mutation is refused when this session has been revoked. */
    sessionId?: string;
    idempotencyKey: string;
}

type CommitRow = Selectable<Tables['commits']>;
type MutationCommit = StoredCommit & { error?: DomainError };

/** Most mutations are named `<type>.<action>` and read the record `input.id`. A wrong guess only costs a query. */
function guessTargetRecord(
    mutationName: string,
    input: object,
): RecordKey | null {
    const type = RECORD_TYPES.find((name) =>
        mutationName.startsWith(`${name}.`),
    );
    return type && 'id' in input && typeof input.id === 'string'
        ? { type, id: input.id }
        : null;
}

/** Rebuilds the outcome of an earlier commit from the current state of its records. */
async function replayCommit(
    { db, circleId }: CircleTransaction,
    { version, nonce, record_keys: keys, error }: CommitRow,
): Promise<MutationCommit> {
    const rows = await db
        .selectFrom('records')
        .select(RECORD_COLUMNS)
        .where('circle_id', '=', circleId)
        .where(
            sql<boolean>`(type, id) IN (SELECT * FROM jsonb_to_recordset(${JSON.stringify(keys)}) AS keys (type text, id uuid))`,
        )
        .execute();
    return {
        version,
        nonce,
        rows,
        error: error
            ? new DomainError(
                  error.status,
                  error.code,
                  error.message,
                  error.details,
              )
            : undefined,
    };
}

/**
 * Applies a mutation exactly once per idempotency key. A refusal without writes leaves no trace, so the same key can be retried;
 * a conflict with writes is committed and then thrown.
 */
export async function executeMutation<Input extends object>(
    context: ServerContext,
    {
        mutation,
        input,
        circleId,
        userId,
        sessionId,
        idempotencyKey,
    }: MutationCall<Input>,
): Promise<WriteResult> {
    const target = guessTargetRecord(mutation.name, input);
    const accessQuery = buildAccessQuery(circleId, userId, {
        sessionId,
        extraColumns: sql<{
            knownCommit: CommitRow | null;
            prefetched: PrefetchedRead | null;
        }>`(
            SELECT to_json(commits) FROM commits
            WHERE idempotency_key = ${idempotencyKey} AND user_id = members.id AND commits.circle_id = members.circle_id
        ) AS "knownCommit", ${target ? buildPrefetchQuery(circleId, target) : sql`NULL`} AS prefetched`,
    });
    const result = await withCircleLock(
        context,
        circleId,
        async (transaction, access): Promise<WriteResult | DomainError> => {
            if (!access) throw createCircleAccessError(circleId);
            const { db, now } = transaction;
            const { member, timezone, knownCommit, prefetched } = access;

            let commit: MutationCommit;
            if (knownCommit) {
                commit = await replayCommit(transaction, knownCommit);
            } else {
                const outcome = await runReader(
                    db,
                    access,
                    runMutation(mutation, input, {
                        circleId,
                        actor: member,
                        now,
                        timezone,
                        mutationId: idempotencyKey,
                    }),
                    prefetched,
                );
                if (outcome.error && outcome.writes.length === 0)
                    return runReader(db, access, addActorName(outcome.error));
                commit = {
                    ...(await storeOutcome(context, transaction, outcome, {
                        userId,
                        key: idempotencyKey,
                    })),
                    error: outcome.error,
                };
            }

            if (commit.error)
                return runReader(db, access, addActorName(commit.error));
            return {
                changes: commit.rows
                    .filter((row) => canReadRecord(member, row.type, row.data))
                    .map(toChange),
                commit: formatCommitId(commit),
            };
        },
        { initialQuery: accessQuery },
    );
    if (result instanceof DomainError) throw result;
    return result;
}
