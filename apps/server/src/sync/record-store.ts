import type {
    RecordQuery,
    RecordReader,
    StoredRecord,
} from '@marva/domain/sync/reads';
import {
    getSortKeyBounds,
    type AnyRecord,
    type Change,
    type RecordType,
} from '@marva/domain/sync/records';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

/** The circle that a read addresses. */
export interface CircleReference {
    circleId: string;
    timezone: string;
}

export interface RecordRow {
    type: RecordType;
    id: string;
    version: number;
    is_deleted: boolean;
    data: AnyRecord;
}

export const RECORD_COLUMNS = [
    'type',
    'id',
    'version',
    'is_deleted',
    'data',
] as const;

export function toChange(row: RecordRow): Change {
    return {
        type: row.type,
        id: row.id,
        version: row.version,
        record: row.is_deleted ? null : row.data,
    };
}

/** Builds the filter of `query`; the caller selects the columns. */
export function buildRecordQuery(
    db: Database,
    { circleId, timezone }: CircleReference,
    query: RecordQuery,
): SelectQueryBuilder<Tables, 'records', object> {
    // A literal type lets the planner choose the partition once per prepared statement.
    let builder = db
        .selectFrom('records')
        .where('circle_id', '=', circleId)
        .where('type', '=', sql.lit(query.type));
    if (query.id) return builder.where('id', '=', query.id);

    const { start, end } = getSortKeyBounds(query.type, query, timezone);
    if (start) builder = builder.where('sort_key', '>=', start);
    if (end) builder = builder.where('sort_key', '<', end);
    for (const [field, value] of Object.entries(query.where ?? {})) {
        const fieldText = sql`data->>${sql.lit(field)}`;
        if (value === null) builder = builder.where(fieldText, 'is', null);
        else if (value !== undefined)
            builder = builder.where(fieldText, '=', String(value));
    }
    return builder.where(sql<boolean>`NOT is_deleted`);
}

/** The answer to `query`, read ahead under the same lock. */
export interface PrefetchedRead {
    query: RecordQuery;
    rows: StoredRecord[];
}

/** Selects the `PrefetchedRead` of one record, or without `id` of all live records of `type`, as a JSON value. */
export function buildPrefetchQuery(
    circleId: string,
    { type, id }: Pick<RecordQuery, 'type' | 'id'>,
): RawBuilder<PrefetchedRead> {
    return sql`json_build_object('query', ${JSON.stringify({ type, id })}::json, 'rows', ARRAY(
        SELECT json_build_object('record', data, 'isDeleted', is_deleted)
        FROM records WHERE circle_id = ${circleId} AND type = ${sql.lit(type)} AND ${id ? sql`id = ${id}` : sql`NOT is_deleted`}
    ))`;
}

/** Runs a domain `reader`, answering its queries from `db`. Applies no read permission. */
export async function runReader<Result>(
    db: Database,
    circle: CircleReference,
    reader: RecordReader<Result>,
    prefetched?: PrefetchedRead | null,
): Promise<Result> {
    let step = reader.next([]);
    while (!step.done) {
        const query = step.value;
        const rows: StoredRecord[] =
            prefetched && isDeepStrictEqual(prefetched.query, query)
                ? prefetched.rows
                : await buildRecordQuery(db, circle, query)
                      .select(['data as record', 'is_deleted as isDeleted'])
                      .execute();
        step = reader.next(rows);
    }
    return step.value;
}
