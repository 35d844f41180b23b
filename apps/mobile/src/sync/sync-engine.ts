import { createNotFoundError, DomainError } from '@marva/domain/errors';
import { findMutation } from '@marva/domain/mutation-registry';
import type { Mutation } from '@marva/domain/sync/mutation';
import { buildMutationRequest } from '@marva/domain/sync/mutation-request';
import type { WriteResult } from '@marva/domain/sync/records';
import type { Instant } from '@marva/domain/time/zoned-time';
import { parseInput } from '@marva/domain/validation/parse-input';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import {
    ConnectionError,
    isTransientError,
    type SendRequest,
} from '../api/http-client';
import { CacheStorage } from './cache-storage';
import { assertHasChanges, CircleReplicas } from './circle-replicas';
import { MutationQueue, type QueuedMutation } from './mutation-queue';
import { createMutex } from './mutex';
import { predictOutcome, selectView } from './optimistic-view';
import { DeviceStorageError, type KeyValueStorage } from './storage';
import type { SyncState, SyncStore } from './sync-state';

const MAX_SERVER_ERROR_COUNT = 5;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

interface SyncEngineOptions {
    userId: string;
    storage: KeyValueStorage;
    sendRequest: SendRequest;
    getNow(): Instant;
    /** Deletes disposable data outside the engine when `storage` is full. */
    freeStorage?(): Promise<void>;
    /** The server refused a queued mutation. */
    onRefusal?(error: DomainError): void;
    /** The user is no longer a member of `circleId`; called before its cache is removed. */
    onAccessRevoked?(circleId: string): void;
}

/**
 * Synchronizes one user's circles. A write that `submitMutation` accepted is applied exactly once,
 * or stays in the queue as pending or refused. Sends and pulls never overlap.
 */
export class SyncEngine {
    readonly store: SyncStore;
    readonly replicas: CircleReplicas;
    private readonly queue: MutationQueue;
    private readonly runNetworkTask = createMutex();
    private readonly runSubmission = createMutex();
    private readonly staleCircleIds = new Set<string>();
    private readonly serverErrorCounts = new Map<string, number>();
    private circleIds: readonly string[] = [];
    private scheduledCycle: Promise<void> | null = null;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;
    private retryCount = 0;
    private shouldSkipBackoff = false;
    private isStopped = false;

    /** A stopped engine sends nothing: the token may already belong to the next user. */
    private readonly sendRequest: SendRequest = (request) =>
        this.isStopped
            ? Promise.reject(new ConnectionError('the sync engine has stopped'))
            : this.options.sendRequest(request);

    constructor(private readonly options: SyncEngineOptions) {
        const { userId, storage, getNow } = options;
        this.store = createStore<SyncState>(() => ({
            userId,
            caches: {},
            queue: [],
            connection: 'online',
            currentCircleIds: [],
        }));
        this.replicas = new CircleReplicas(
            this.store,
            new CacheStorage(storage, userId),
            this.sendRequest,
            getNow,
        );
        this.queue = new MutationQueue(
            storage,
            userId,
            (queue) => this.store.setState({ queue }),
            async () => {
                await Promise.allSettled([
                    options.freeStorage?.(),
                    this.replicas.evictStoredCaches(),
                ]);
            },
        );
    }

    /** Opens `circleIds` from storage, discards the caches of all other circles and starts a pull. */
    async setCircles(circleIds: readonly string[]): Promise<void> {
        this.circleIds = circleIds;
        // The queue loads first, so a cached dose never shows without its pending mark. Each cycle repeats a failed load.
        await this.queue.loadEntries().catch(() => undefined);
        await this.replicas.setCircles(circleIds).catch(() => undefined);
        void this.requestPull();
    }

    /**
     * Validates `rawInput`, stores the mutation and shows it. Rejects, storing nothing, if the cached records already refuse it.
     * An online-only mutation resolves when the server has applied it.
     */
    async submitMutation<Input extends object>(
        circleId: string,
        mutation: Mutation<Input>,
        rawInput: NoInfer<Input>,
    ): Promise<void> {
        const entry = {
            id: createUuid(),
            circleId,
            name: mutation.name,
            input: parseInput(mutation.schema, rawInput),
            queuedAt: this.options.getNow(),
        };
        if (mutation.isOnlineOnly) {
            await this.flushQueue();
            if (this.queue.findNextEntry())
                throw new ConnectionError(
                    `"${mutation.name}" cannot precede the queued mutations`,
                );
            return this.runNetworkTask(() => this.sendMutation(entry));
        }

        await this.runSubmission(async () => {
            const outcome = predictOutcome(
                selectView(this.store.getState(), circleId),
                this.options.userId,
                entry,
            );
            if (outcome?.error && outcome.writes.length === 0)
                throw outcome.error;
            await this.queue.appendEntry(entry).catch((cause: unknown) => {
                throw new DeviceStorageError(
                    `mutation "${mutation.name}" could not be stored`,
                    { cause },
                );
            });
        });
        if (!this.retryTimer) void this.scheduleCycle();
    }

    /** Returns a refused mutation to the queue under its original idempotency key. */
    async retryMutation({
        error: _error,
        ...entry
    }: QueuedMutation): Promise<void> {
        await this.queue.saveEntry(entry);
        void this.flushQueue();
    }

    discardMutation(entryId: string): Promise<void> {
        return this.queue.removeEntry(entryId);
    }

    /** Pulls `circleId`, or every circle. Resolves after the attempt, whatever its result. */
    requestPull(circleId?: string): Promise<void> {
        for (const id of circleId ? [circleId] : this.circleIds)
            this.staleCircleIds.add(id);
        return this.scheduleCycle();
    }

    /** Sends the queue without waiting for the backoff. Resolves after the attempt, whatever its result. */
    flushQueue(): Promise<void> {
        this.shouldSkipBackoff = true;
        return this.scheduleCycle();
    }

    /** Sends and pulls everything now: after a reconnect, a return to the foreground or a new token. */
    resumeSync(): Promise<void> {
        this.retryCount = 0;
        void this.requestPull();
        return this.flushQueue();
    }

    /** Records that changes may have been missed, as while the app was in the background. */
    markOutdated(): void {
        this.store.setState({ currentCircleIds: [] });
    }

    /** Resolves when the exchange in progress has ended. */
    stopSync(): Promise<void> {
        this.isStopped = true;
        return this.flushQueue();
    }

    /** Requests made while a cycle waits to start share that cycle. */
    private scheduleCycle(): Promise<void> {
        this.scheduledCycle ??= this.runNetworkTask(async () => {
            this.scheduledCycle = null;
            if (this.shouldSkipBackoff) {
                clearTimeout(this.retryTimer);
                this.retryTimer = undefined;
                this.shouldSkipBackoff = false;
            }
            if (this.isStopped) return;
            // A mutation that waits for its retry does not hold up other members' changes.
            if (!this.retryTimer)
                await this.sendQueue().catch((error: unknown) =>
                    this.handleFailure(error),
                );
            await this.pullStaleCircles().catch((error: unknown) =>
                this.handleFailure(error),
            );
            if (!this.retryTimer) this.retryCount = 0;
        });
        return this.scheduledCycle;
    }

    private handleFailure(error: unknown): void {
        if (error instanceof DomainError && error.status === 401) {
            this.store.setState({
                connection: 'unauthenticated',
                currentCircleIds: [],
            });
            return;
        }
        if (isTransientError(error))
            this.store.setState({ connection: 'offline' });
        this.markOutdated();
        for (const circleId of this.circleIds)
            this.staleCircleIds.add(circleId);
        if (this.isStopped || this.retryTimer) return;
        const delayMs = Math.min(
            MIN_RETRY_DELAY_MS * 2 ** this.retryCount++,
            MAX_RETRY_DELAY_MS,
        );
        this.retryTimer = setTimeout(
            () => void this.flushQueue(),
            delayMs * (0.75 + Math.random() / 2),
        );
    }

    private async sendMutation({
        id,
        circleId,
        name,
        input,
    }: Pick<
        QueuedMutation,
        'id' | 'circleId' | 'name' | 'input'
    >): Promise<void> {
        const mutation = findMutation(name);
        if (!mutation)
            throw createNotFoundError(
                `mutation "${name}" is not defined in this release`,
            );
        const result = await this.sendRequest<WriteResult>({
            ...buildMutationRequest(mutation, circleId, input),
            idempotencyKey: id,
        });
        assertHasChanges(result);
        await this.replicas.applyWriteResult(circleId, result);
    }

    private isRefusal(
        entry: QueuedMutation,
        error: unknown,
    ): error is DomainError {
        if (
            !(error instanceof DomainError) ||
            error.status === 401 ||
            isTransientError(error)
        )
            return false;
        if (error.status < 500) return true;
        const errorCount = (this.serverErrorCounts.get(entry.id) ?? 0) + 1;
        this.serverErrorCounts.set(entry.id, errorCount);
        return errorCount >= MAX_SERVER_ERROR_COUNT;
    }

    private async sendQueue(): Promise<void> {
        await this.queue.loadEntries();
        for (
            let entry = this.queue.findNextEntry();
            entry && !this.isStopped;
            entry = this.queue.findNextEntry()
        ) {
            try {
                await this.sendMutation(entry);
                await this.queue.removeEntry(entry.id);
            } catch (error) {
                if (!this.isRefusal(entry, error)) throw error;
                // The winning write is pulled first, so a dose that someone gave never shows as due again.
                if (error.status === 409) await this.pullCircle(entry.circleId);
                await this.queue.saveEntry({ ...entry, error: error.toBody() });
                this.options.onRefusal?.(error);
            }
            this.serverErrorCounts.delete(entry.id);
        }
    }

    private async pullCircle(circleId: string): Promise<void> {
        if (!this.store.getState().caches[circleId]) return;
        try {
            await this.replicas.pullCircle(circleId);
            this.store.setState(({ currentCircleIds }) => ({
                connection: 'online',
                currentCircleIds: [...new Set([...currentCircleIds, circleId])],
            }));
        } catch (error) {
            if (!(error instanceof DomainError && error.code === 'no_access'))
                throw error;
            this.circleIds = this.circleIds.filter((id) => id !== circleId);
            this.options.onAccessRevoked?.(circleId);
            this.store.setState({ connection: 'online' });
            await this.replicas.setCircles(this.circleIds);
        }
    }

    private async pullStaleCircles(): Promise<void> {
        for (const circleId of [...this.staleCircleIds]) {
            if (this.isStopped) return;
            this.staleCircleIds.delete(circleId);
            await this.pullCircle(circleId);
        }
    }
}
