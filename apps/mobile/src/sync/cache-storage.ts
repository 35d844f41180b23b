import { groupBy, sortBy } from '@marva/domain/collections';
import type {
    RecordTable,
    RecordTables,
} from '@marva/domain/sync/record-tables';
import {
    getRecordDefinition,
    getSortKey,
    RECORD_TYPES,
    type AnyRecord,
    type RecordType,
} from '@marva/domain/sync/records';
import { addDays, getMonth } from '@marva/domain/time/local-date';
import {
    applyChanges,
    EMPTY_CACHE,
    HISTORY_VERSION,
    type CircleCache,
} from './record-cache';
import { listKeys, type KeyValueStorage } from './storage';

/** Raise this when a record's shape changes or a type is added: devices then discard their cache and pull again. */
const CACHE_FORMAT_VERSION = 1;

const CACHE_PREFIX = 'marva/cache/';
const MANIFEST_NAME = 'manifest';

interface ChunkEntry {
    version: number;
    record: AnyRecord;
}

/** The records of one type and month. */
interface Chunk {
    type: RecordType;
    entries: ChunkEntry[];
}

interface Manifest extends Omit<CircleCache, 'tables' | 'generation'> {
    formatVersion: number;
    /** The checksum of each chunk that `cursor` relies on, by chunk name. */
    checksums: Record<string, string>;
}

function calculateChecksum(entries: ChunkEntry[]): string {
    return `${entries.length}.${entries.reduce((sum, entry) => sum + entry.version, 0)}`;
}

/** Splits `table` by month, without tombstones, fetched history and the months before `historyStart`. */
function splitIntoChunks(
    type: RecordType,
    table: RecordTable | undefined,
    historyStart: string | null,
): Map<string, ChunkEntry[]> {
    const entries = [...(table?.values() ?? [])].flatMap(
        ({ version, record, isDeleted }) =>
            record && !isDeleted && version !== HISTORY_VERSION
                ? [{ version, record }]
                : [],
    );
    const latestBy = getRecordDefinition(type).history?.latestBy;
    const latestEntries = new Set(
        latestBy
            ? new Map(
                  sortBy(
                      entries,
                      ({ record }) => getSortKey(type, record) ?? '',
                  ).map((entry) => [
                      Reflect.get(entry.record, latestBy),
                      entry,
                  ]),
              ).values()
            : [],
    );
    const firstMonth = historyStart ? getMonth(addDays(historyStart, -1)) : '';
    // 'current' sorts after every month.
    const getPeriod = ({ record }: ChunkEntry): string =>
        getMonth(getSortKey(type, record) ?? 'current');
    return groupBy(
        entries.filter(
            (entry) =>
                getPeriod(entry) >= firstMonth || latestEntries.has(entry),
        ),
        (entry) => `${type}/${getPeriod(entry)}`,
    );
}

/** Persists the disposable record caches of one user. The caller serializes calls. */
export class CacheStorage {
    private readonly savedStates = new Map<
        string,
        { tables: RecordTables; checksums: Record<string, string> }
    >();

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly userId: string,
    ) {}

    private getPrefix(circleId: string): string {
        return `${CACHE_PREFIX}${this.userId}/${circleId}/`;
    }

    /** An unreadable cache loads as empty. Chunks that disagree with the manifest (an interrupted save, another tab) load without a cursor. */
    async loadCache(circleId: string): Promise<CircleCache> {
        const prefix = this.getPrefix(circleId);
        const readJson = async <Value>(name: string): Promise<Value> =>
            JSON.parse(
                (await this.storage.getItem(prefix + name)) ?? '',
            ) as Value;
        try {
            const { formatVersion, checksums, ...state } =
                await readJson<Manifest>(MANIFEST_NAME);
            if (formatVersion !== CACHE_FORMAT_VERSION) return EMPTY_CACHE;

            const names = (await listKeys(this.storage, prefix))
                .map((key) => key.slice(prefix.length))
                .filter((name) => name !== MANIFEST_NAME);
            const chunks = await Promise.all(
                names.map(async (name) => ({
                    name,
                    ...(await readJson<Chunk>(name)),
                })),
            );
            const changes = chunks.flatMap(({ type, entries }) =>
                entries.map((entry) => ({
                    type,
                    id: entry.record.id,
                    ...entry,
                })),
            );
            const tables = applyChanges(
                {},
                sortBy(changes, (change) => change.version),
            );
            const isConsistent =
                chunks.length === Object.keys(checksums).length &&
                chunks.every(
                    ({ name, entries }) =>
                        checksums[name] === calculateChecksum(entries),
                );
            if (isConsistent)
                this.savedStates.set(circleId, { tables, checksums });
            return {
                ...state,
                tables,
                generation: 0,
                cursor: isConsistent ? state.cursor : null,
            };
        } catch {
            return EMPTY_CACHE;
        }
    }

    /** Writes the changed chunks, then the manifest that holds the cursor. */
    async saveCache(
        circleId: string,
        { tables, generation: _generation, ...state }: CircleCache,
    ): Promise<void> {
        const prefix = this.getPrefix(circleId);
        const saved = this.savedStates.get(circleId);
        if (!saved) await this.clearCache(circleId);
        this.savedStates.delete(circleId);

        const checksums = { ...saved?.checksums };
        for (const type of RECORD_TYPES.filter(
            (candidate) => tables[candidate] !== saved?.tables[candidate],
        )) {
            const chunks = splitIntoChunks(
                type,
                tables[type],
                state.historyStart,
            );
            for (const [name, entries] of chunks) {
                if (checksums[name] === calculateChecksum(entries)) continue;
                await this.storage.setItem(
                    prefix + name,
                    JSON.stringify({ type, entries } satisfies Chunk),
                );
                checksums[name] = calculateChecksum(entries);
            }
            for (const name of Object.keys(checksums).filter(
                (candidate) =>
                    candidate.startsWith(`${type}/`) && !chunks.has(candidate),
            )) {
                await this.storage.removeItem(prefix + name);
                delete checksums[name];
            }
        }
        const manifest: Manifest = {
            ...state,
            formatVersion: CACHE_FORMAT_VERSION,
            checksums,
        };
        await this.storage.setItem(
            prefix + MANIFEST_NAME,
            JSON.stringify(manifest),
        );
        this.savedStates.set(circleId, { tables, checksums });
    }

    async clearCache(circleId: string): Promise<void> {
        this.savedStates.delete(circleId);
        await this.removeKeys(
            await listKeys(this.storage, this.getPrefix(circleId)),
        );
    }

    /** Removes every stored cache on this device, other users' included, except those of `retainedCircleIds`. */
    async clearOtherCaches(
        retainedCircleIds: readonly string[] = [],
    ): Promise<void> {
        for (const circleId of this.savedStates.keys()) {
            if (!retainedCircleIds.includes(circleId))
                this.savedStates.delete(circleId);
        }
        const keys = await listKeys(this.storage, CACHE_PREFIX);
        await this.removeKeys(
            keys.filter(
                (key) =>
                    !retainedCircleIds.some((circleId) =>
                        key.startsWith(this.getPrefix(circleId)),
                    ),
            ),
        );
    }

    private async removeKeys(keys: string[]): Promise<void> {
        for (const key of keys) await this.storage.removeItem(key);
    }
}
