import type { Purchase } from '@marva/domain/chat/credit';
import type { NewMessageInput } from '@marva/domain/chat/messages';
import { DomainError } from '@marva/domain/errors';
import type { Instant } from '@marva/domain/time/zoned-time';
import { createStore } from 'zustand/vanilla';
import { MutationQueue, type QueueEntry } from '../../sync/mutation-queue';
import { createMutex } from '../../sync/mutex';
import { DeviceStorageError, type KeyValueStorage } from '../../sync/storage';

export type OutboxRequest =
    | { message: NewMessageInput; purchase?: never }
    | { purchase: Purchase; message?: never };

export interface OutboxEntry extends QueueEntry {
    request: OutboxRequest;
}

interface ChatOutboxOptions {
    userId: string;
    storage: KeyValueStorage;
    getNow(): Instant;
    /** Deletes disposable data when `storage` is full. */
    freeStorage(): Promise<void>;
    /** Must be idempotent: a request is repeated until its response arrives. */
    deliverRequest(request: OutboxRequest): Promise<void>;
}

function isRefusal(error: unknown): error is DomainError {
    return (
        error instanceof DomainError &&
        error.status < 500 &&
        ![401, 429].includes(error.status)
    );
}

/** One user's unsent messages and unreported purchases. An entry is delivered, or stays stored as pending or refused. */
export class ChatOutbox {
    readonly store = createStore<{ entries: readonly OutboxEntry[] }>(() => ({
        entries: [],
    }));
    private readonly queue: MutationQueue<OutboxEntry>;
    private readonly runExclusive = createMutex();

    constructor(private readonly options: ChatOutboxOptions) {
        this.queue = new MutationQueue(
            options.storage,
            `chat/${options.userId}`,
            (entries) => this.store.setState({ entries }),
            options.freeStorage,
        );
    }

    /** Stores `request` without sending it. */
    async addEntry(id: string, request: OutboxRequest): Promise<void> {
        await this.queue
            .appendEntry({ id, request, queuedAt: this.options.getNow() })
            .catch((cause: unknown) => {
                throw new DeviceStorageError(
                    `outbox entry "${id}" could not be stored`,
                    { cause },
                );
            });
    }

    /** Includes the entries of earlier runs and other tabs. A failed read is repeated by the next call. */
    async loadEntries(): Promise<readonly OutboxEntry[]> {
        await this.queue.loadEntries().catch(() => undefined);
        return this.store.getState().entries;
    }

    /** Attempts each pending entry in order, and resolves to the entries that remain. A failure blocks only its own conversation. */
    flushEntries(): Promise<readonly OutboxEntry[]> {
        return this.runExclusive(async () => {
            const blockedKeys = new Set<string>();
            for (const entry of await this.loadEntries()) {
                const orderingKey =
                    entry.request.message?.sessionId ?? entry.id;
                if (entry.error || blockedKeys.has(orderingKey)) continue;
                await this.deliverEntry(entry).catch(() =>
                    blockedKeys.add(orderingKey),
                );
            }
            return this.store.getState().entries;
        });
    }

    async retryEntry({ error: _error, ...entry }: OutboxEntry): Promise<void> {
        await this.queue.saveEntry(entry);
        await this.flushEntries();
    }

    discardEntry(entryId: string): Promise<void> {
        return this.queue.removeEntry(entryId);
    }

    private async deliverEntry(entry: OutboxEntry): Promise<void> {
        try {
            await this.options.deliverRequest(entry.request);
            await this.queue.removeEntry(entry.id);
        } catch (error) {
            if (!isRefusal(error)) throw error;
            await this.queue.saveEntry({ ...entry, error: error.toBody() });
        }
    }
}
