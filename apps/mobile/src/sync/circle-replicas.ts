import { DomainError } from '@marva/domain/errors';
import type {
    AnyRecord,
    Change,
    ChangePage,
    RecordType,
    WriteResult,
} from '@marva/domain/sync/records';
import type { Instant } from '@marva/domain/time/zoned-time';
import { ConnectionError, type SendRequest } from '../api/http-client';
import type { CacheStorage } from './cache-storage';
import { createMutex } from './mutex';
import {
    applyChanges,
    toHistoryChanges,
    type CircleCache,
} from './record-cache';
import type { SyncStore } from './sync-state';

const MAX_UNVERIFIED_COMMIT_COUNT = 50;

/** A 2xx JSON response without `changes` came from something other than the Marva server. */
export function assertHasChanges(response: { changes?: unknown }): void {
    if (!Array.isArray(response.changes))
        throw new ConnectionError('the response has no "changes" array');
}

/** Maintains the confirmed cache of each circle, in memory and in storage. The caller serializes pulls and write results. */
export class CircleReplicas {
    private readonly runStorageTask = createMutex();

    constructor(
        private readonly store: SyncStore,
        private readonly cacheStorage: CacheStorage,
        private readonly sendRequest: SendRequest,
        private readonly getNow: () => Instant,
    ) {}

    private getCache(circleId: string): CircleCache | undefined {
        return this.store.getState().caches[circleId];
    }

    /** Does nothing for a circle that is not open. */
    private updateCache(
        circleId: string,
        getPatch: (cache: CircleCache) => Partial<CircleCache>,
    ): void {
        const cache = this.getCache(circleId);
        if (cache)
            this.store.setState(({ caches }) => ({
                caches: {
                    ...caches,
                    [circleId]: { ...cache, ...getPatch(cache) },
                },
            }));
    }

    /** A cache that cannot be saved is evicted with its cursor, so storage never holds a cursor without its records. */
    private persistCache(
        circleId: string,
        shouldReplace = false,
    ): Promise<void> {
        return this.runStorageTask(async () => {
            const cache = this.getCache(circleId);
            if (!cache) return;
            if (shouldReplace) await this.cacheStorage.clearCache(circleId);
            await this.cacheStorage
                .saveCache(circleId, cache)
                .catch(() => this.cacheStorage.clearCache(circleId));
        });
    }

    /** Loads the caches of `circleIds` and discards all others. */
    setCircles(circleIds: readonly string[]): Promise<void> {
        return this.runStorageTask(async () => {
            this.store.setState(({ caches }) => ({
                caches: Object.fromEntries(
                    Object.entries(caches).filter(([id]) =>
                        circleIds.includes(id),
                    ),
                ),
            }));
            for (const circleId of circleIds.filter(
                (id) => !this.getCache(id),
            )) {
                const cache = await this.cacheStorage.loadCache(circleId);
                this.store.setState(({ caches }) => ({
                    caches: { ...caches, [circleId]: cache },
                }));
            }
            await this.cacheStorage.clearOtherCaches(circleIds);
        });
    }

    /** Removes the stored caches to make room for the queue; the records stay in memory. */
    evictStoredCaches(): Promise<void> {
        return this.runStorageTask(() => this.cacheStorage.clearOtherCaches());
    }

    addHistory(
        circleId: string,
        type: RecordType,
        records: readonly AnyRecord[],
    ): void {
        this.updateCache(circleId, ({ tables }) => ({
            tables: applyChanges(tables, toHistoryChanges(type, records)),
        }));
    }

    async applyWriteResult(
        circleId: string,
        { changes, commit }: WriteResult,
    ): Promise<void> {
        // Runs after any load in progress, which would otherwise miss these records.
        await this.runStorageTask(async () =>
            this.updateCache(circleId, ({ tables, unverifiedCommits }) => ({
                tables: applyChanges(tables, changes),
                unverifiedCommits: [
                    ...unverifiedCommits.slice(
                        0,
                        MAX_UNVERIFIED_COMMIT_COUNT - 1,
                    ),
                    commit,
                ],
            })),
        );
        await this.persistCache(circleId);
    }

    private async fetchChanges(
        circleId: string,
        cursor: string | null,
        commits: string[],
    ): Promise<ChangePage> {
        const changes: Change[] = [];
        let params = {
            cursor: cursor ?? undefined,
            commits: commits.join() || undefined,
        };
        for (;;) {
            const page = await this.sendRequest<ChangePage>({
                path: `/v1/circles/${circleId}/changes`,
                params,
            });
            assertHasChanges(page);
            changes.push(...page.changes);
            if (!page.hasMore) return { ...page, changes };
            params = { cursor: page.cursor, commits: undefined };
        }
    }

    /** Applies all pages at once, so that a screen never shows half of a write. A pull without a cursor replaces the cache. */
    async pullCircle(circleId: string): Promise<void> {
        const cache = this.getCache(circleId);
        if (!cache) return;
        const isReplacement = cache.cursor === null;
        try {
            const { changes, cursor, historyStart } = await this.fetchChanges(
                circleId,
                cache.cursor,
                cache.unverifiedCommits,
            );
            this.updateCache(circleId, ({ tables, generation }) => ({
                tables: applyChanges(isReplacement ? {} : tables, changes),
                generation: isReplacement ? generation + 1 : generation,
                unverifiedCommits: [],
                pulledAt: this.getNow(),
                cursor,
                historyStart,
            }));
        } catch (error) {
            if (
                !(
                    error instanceof DomainError &&
                    error.code === 'cursor_expired'
                ) ||
                isReplacement
            )
                throw error;
            this.updateCache(circleId, () => ({ cursor: null }));
            return this.pullCircle(circleId);
        }
        await this.persistCache(circleId, isReplacement);
    }
}
