import { DomainError } from '@marva/domain/errors';
import { hasPermission } from '@marva/domain/permissions';
import {
    CACHED_HISTORY_DAYS,
    canReadRecord,
    getRecordDefinition,
    RECORD_TYPES,
    type ChangePage,
} from '@marva/domain/sync/records';
import { addDays } from '@marva/domain/time/local-date';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { encodeCursor } from '../http/cursor';
import { loadCircleAccess } from './circle-access';
import { getAccessKey, type CommitId, type FeedCursor } from './feed-cursor';
import { RECORD_COLUMNS, toChange } from './record-store';

const PAGE_SIZE = 1000;

interface FeedRequest {
    circleId: string;
    userId: string;
    sessionId: string;
    cursor: FeedCursor | null;
    /** Commits whose records the client holds from write responses. */
    commits: CommitId[];
}

/** Lists the ids that a first pull includes regardless of age: the newest record of each `latestBy` value. */
async function listLatestIds(
    db: Database,
    circleId: string,
): Promise<string[]> {
    const ids: string[] = [];
    for (const type of RECORD_TYPES) {
        const field = getRecordDefinition(type).history?.latestBy;
        if (!field) continue;
        const { rows } = await sql<{ id: string }>`
            SELECT DISTINCT ON (data->>${sql.lit(field)}) id FROM records
            WHERE circle_id = ${circleId} AND type = ${sql.lit(type)} AND NOT is_deleted
            ORDER BY data->>${sql.lit(field)} DESC, sort_key DESC
        `.execute(db);
        ids.push(...rows.map((row) => row.id));
    }
    return ids;
}

async function buildWindowFilter(
    db: Database,
    circleId: string,
    window: NonNullable<FeedCursor['window']>,
): Promise<RawBuilder<boolean>> {
    // One extra day covers the offset between a local date and UTC sort keys.
    const minSortKey = addDays(window.historyStart, -1);
    const latestIds = await listLatestIds(db, circleId);
    return sql`(version > ${window.version} OR sort_key IS NULL OR sort_key >= ${minSortKey} OR id = ANY(${latestIds}::uuid[]))`;
}

/** Returns the changes after `cursor` that the member may read, ordered by version, type and id. */
export async function readChanges(
    { db, clock }: ServerContext,
    { circleId, userId, sessionId, cursor, commits }: FeedRequest,
): Promise<ChangePage> {
    const knownCommits = cursor ? [cursor.head, ...commits] : [];
    const { member, timezone, head, hasLostCommit } = await loadCircleAccess(
        db,
        circleId,
        userId,
        {
            sessionId,
            extraColumns: sql<{ head: CommitId; hasLostCommit: boolean }>`(
            SELECT json_build_object('version', version, 'nonce', nonce) FROM commits
            WHERE commits.circle_id = members.circle_id ORDER BY version DESC LIMIT 1
        ) AS head, EXISTS (
            SELECT FROM jsonb_to_recordset(${JSON.stringify(knownCommits)}) AS known (version integer, nonce bigint)
            WHERE known.nonce IS DISTINCT FROM (
                SELECT nonce FROM commits WHERE commits.circle_id = members.circle_id AND commits.version = known.version
            )
        ) AS "hasLostCommit"`,
        },
    );
    const accessKey = getAccessKey(member);
    if (hasLostCommit || (cursor && cursor.accessKey !== accessKey)) {
        throw new DomainError(
            410,
            'cursor_expired',
            'cursor is void after a change of access or a database restore; pull without a cursor',
        );
    }

    const historyStart = addDays(
        toLocalDate(clock.getNow(), timezone),
        -CACHED_HISTORY_DAYS,
    );
    const window = cursor
        ? cursor.window
        : { version: head.version, historyStart };
    const position = cursor?.position;
    if (cursor?.head.version === head.version && !position) {
        return {
            changes: [],
            cursor: encodeCursor(cursor),
            hasMore: false,
            historyStart,
        };
    }

    const readableTypes = RECORD_TYPES.filter((type) =>
        hasPermission(member.role, getRecordDefinition(type).readPermission),
    );
    let query = db
        .selectFrom('records')
        .select(RECORD_COLUMNS)
        .where('circle_id', '=', circleId)
        .where(
            'type',
            'in',
            readableTypes.map((type) => sql.lit(type)),
        )
        .where(
            'version',
            '>',
            position ? position.version - 1 : (cursor?.head.version ?? 0),
        )
        .where('version', '<=', head.version)
        .orderBy('version')
        .orderBy('type')
        .orderBy('id')
        .limit(sql.lit(PAGE_SIZE));
    if (position)
        query = query.where(
            sql<boolean>`(version, type, id) > (${position.version}, ${position.type}, ${position.id})`,
        );
    if (window)
        query = query.where(await buildWindowFilter(db, circleId, window));

    const rows = await query.execute();
    const lastRow = rows[PAGE_SIZE - 1];
    const nextCursor: FeedCursor = lastRow
        ? {
              head,
              accessKey,
              window,
              position: {
                  version: lastRow.version,
                  type: lastRow.type,
                  id: lastRow.id,
              },
          }
        : { head, accessKey };
    return {
        changes: rows
            .filter((row) => canReadRecord(member, row.type, row.data))
            .map(toChange),
        cursor: encodeCursor(nextCursor),
        hasMore: lastRow !== undefined,
        historyStart,
    };
}
