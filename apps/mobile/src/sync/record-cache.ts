import { groupBy } from '@marva/domain/collections';
import type { RecordTables } from '@marva/domain/sync/record-tables';
import type { AnyRecord, Change, RecordType } from '@marva/domain/sync/records';
import type { LocalDate } from '@marva/domain/time/local-date';
import type { Instant } from '@marva/domain/time/zoned-time';

/** The confirmed records of one circle. Immutable: a change copies the tables that it touches. */
export interface CircleCache {
    tables: RecordTables;
    /** Null until a first pull completes, and when the next pull must replace everything. */
    cursor: string | null;
    /** Commits of write responses applied since the last pull. */
    unverifiedCommits: string[];
    historyStart: LocalDate | null;
    pulledAt: Instant | null;
    /** Increases when a pull replaces the tables, which drops fetched history. */
    generation: number;
}

export const EMPTY_CACHE: CircleCache = {
    tables: {},
    cursor: null,
    unverifiedCommits: [],
    historyStart: null,
    pulledAt: null,
    generation: 0,
};

/** The version of records from a list route: any feed entry replaces them, and they are not persisted. */
export const HISTORY_VERSION = 0;

/** Applies each change whose version exceeds the stored one. Returns `tables` itself when none does. */
export function applyChanges(
    tables: RecordTables,
    changes: readonly Change[],
): RecordTables {
    const newerChanges = changes.filter(
        ({ type, id, version }) =>
            version > (tables[type]?.get(id)?.version ?? -1),
    );
    if (newerChanges.length === 0) return tables;

    const nextTables = { ...tables };
    for (const [type, typeChanges] of groupBy(
        newerChanges,
        (change) => change.type,
    )) {
        const table = new Map(tables[type]);
        for (const { id, version, record } of typeChanges) {
            // A tombstone retains the last known record in memory, so that Undo can show it at once.
            table.set(id, {
                version,
                record: record ?? table.get(id)?.record ?? null,
                isDeleted: record === null,
            });
        }
        nextTables[type] = table;
    }
    return nextTables;
}

export function toHistoryChanges(
    type: RecordType,
    records: readonly AnyRecord[],
): Change[] {
    return records.map((record) => ({
        type,
        id: record.id,
        version: HISTORY_VERSION,
        record,
    }));
}
