import type { RecordQuery, RecordReader, StoredRecord } from './reads';
import {
    getSortKey,
    getSortKeyBounds,
    type AnyRecord,
    type RecordOf,
    type RecordType,
} from './records';

export interface TableEntry {
    version: number;
    /** Null for a tombstone whose record was never seen. */
    record: AnyRecord | null;
    isDeleted: boolean;
    /** Written by a mutation that the server has not confirmed. */
    isPending?: boolean;
}

export type RecordTable = ReadonlyMap<string, TableEntry>;

/** The records of one circle in memory, by type and id. */
export type RecordTables = Partial<Record<RecordType, RecordTable>>;

export function getLiveRecord<Type extends RecordType>(
    tables: RecordTables,
    type: Type,
    id: string,
): RecordOf<Type> | undefined {
    const entry = tables[type]?.get(id);
    return entry?.record && !entry.isDeleted
        ? (entry.record as RecordOf<Type>)
        : undefined;
}

function queryTables(
    tables: RecordTables,
    timezone: string,
    query: RecordQuery,
): StoredRecord[] {
    const table = tables[query.type];
    if (query.id) {
        const entry = table?.get(query.id);
        return entry?.record
            ? [{ record: entry.record, isDeleted: entry.isDeleted }]
            : [];
    }

    const { start, end } = getSortKeyBounds(query.type, query, timezone);
    const conditions = Object.entries(query.where ?? {}).filter(
        ([, value]) => value !== undefined,
    );
    const isInRange = (sortKey: string | null): boolean =>
        sortKey !== null &&
        (!start || sortKey >= start) &&
        (!end || sortKey < end);
    const results: StoredRecord[] = [];
    for (const { record, isDeleted } of table?.values() ?? []) {
        if (!record || isDeleted) continue;
        if ((start || end) && !isInRange(getSortKey(query.type, record)))
            continue;
        if (
            conditions.every(
                ([field, value]) =>
                    (Reflect.get(record, field) ?? null) === value,
            )
        )
            results.push({ record, isDeleted });
    }
    return results;
}

/** Runs `reader`, answering its queries from `tables`. */
export function readTables<Result>(
    tables: RecordTables,
    timezone: string,
    reader: RecordReader<Result>,
): Result {
    let step = reader.next([]);
    while (!step.done)
        step = reader.next(queryTables(tables, timezone, step.value));
    return step.value;
}
