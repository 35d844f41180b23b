import { findMutation } from '@marva/domain/mutation-registry';
import {
    addActorName,
    runMutation,
    type MutationOutcome,
} from '@marva/domain/sync/mutation';
import {
    getLiveRecord,
    readTables,
    type RecordTable,
    type RecordTables,
    type TableEntry,
} from '@marva/domain/sync/record-tables';
import type { RecordOf, RecordType } from '@marva/domain/sync/records';
import type { QueuedMutation } from './mutation-queue';
import type { SyncState } from './sync-state';

export type ViewRecord<Type extends RecordType> = RecordOf<Type> & {
    /** True while a queued mutation that wrote this record awaits the server. */
    isPending?: boolean;
};

type MutationEntry = Pick<
    QueuedMutation,
    'id' | 'circleId' | 'name' | 'input' | 'queuedAt'
>;

const EMPTY_TABLES: RecordTables = {};
const EMPTY_TABLE: RecordTable = new Map();
const viewsByTables = new WeakMap<
    RecordTables,
    { queue: SyncState['queue']; view: RecordTables }
>();
const listsByTable = new WeakMap<RecordTable, unknown[]>();

/** Applies `entry` to `tables` without storing anything. Returns undefined while the circle is not cached. */
export function predictOutcome(
    tables: RecordTables,
    userId: string,
    entry: MutationEntry,
): MutationOutcome | undefined {
    const { id: mutationId, circleId, input, queuedAt: now } = entry;
    const mutation = findMutation(entry.name);
    const timezone = getLiveRecord(tables, 'circle', circleId)?.timezone;
    const actor = getLiveRecord(tables, 'member', userId);
    if (!mutation || !timezone || !actor) return undefined;

    const outcome = readTables(
        tables,
        timezone,
        runMutation(mutation, input, {
            circleId,
            actor,
            now,
            timezone,
            mutationId,
        }),
    );
    return {
        ...outcome,
        error:
            outcome.error &&
            readTables(tables, timezone, addActorName(outcome.error)),
    };
}

function applyPendingMutations(
    tables: RecordTables,
    userId: string,
    entries: QueuedMutation[],
): RecordTables {
    if (entries.length === 0) return tables;
    const view = { ...tables };
    const copies = new Map<RecordType, Map<string, TableEntry>>();
    for (const entry of entries) {
        for (const { type, record, isDeleted } of predictOutcome(
            view,
            userId,
            entry,
        )?.writes ?? []) {
            const table = copies.get(type) ?? new Map(tables[type]);
            table.set(record.id, {
                version: table.get(record.id)?.version ?? 0,
                record,
                isDeleted,
                isPending: true,
            });
            copies.set(type, table);
            view[type] = table;
        }
    }
    return view;
}

/** Returns the confirmed records of `circleId` with its pending mutations applied. Memoized; an untouched table keeps its identity. */
export function selectView(
    { caches, queue, userId }: SyncState,
    circleId: string,
): RecordTables {
    const tables = caches[circleId]?.tables ?? EMPTY_TABLES;
    const memoized = viewsByTables.get(tables);
    if (memoized?.queue === queue) return memoized.view;

    const view = applyPendingMutations(
        tables,
        userId,
        queue.filter((entry) => entry.circleId === circleId && !entry.error),
    );
    viewsByTables.set(tables, { queue, view });
    return view;
}

/** Lists the live records of `type` in no particular order. The array keeps its identity until the table changes. */
export function listViewRecords<Type extends RecordType>(
    view: RecordTables,
    type: Type,
): readonly ViewRecord<Type>[] {
    const table: RecordTable = view[type] ?? EMPTY_TABLE;
    let records = listsByTable.get(table);
    if (!records) {
        records = [...table.values()]
            .filter((entry) => !entry.isDeleted)
            .map(({ record, isPending }) =>
                isPending ? { ...record, isPending } : record,
            );
        listsByTable.set(table, records);
    }
    return records as ViewRecord<Type>[];
}
