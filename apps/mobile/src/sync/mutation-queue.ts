import { sortBy } from '@marva/domain/collections';
import type { ErrorBody } from '@marva/domain/errors';
import type { Instant } from '@marva/domain/time/zoned-time';
import { createMutex } from './mutex';
import { listKeys, type KeyValueStorage } from './storage';

/** A later release must open every entry of this format. */
const QUEUE_FORMAT_VERSION = 1;

export interface QueueEntry {
    formatVersion: number;
    /** The idempotency key. */
    id: string;
    sequence: number;

    queuedAt: Instant;
    /** Set when the server refused the mutation: it is listed under "Not saved" and no longer sent. */
    error?: ErrorBody;
}

export interface QueuedMutation extends QueueEntry {
    circleId: string;
    name: string;
    input: object;
}

/** A damaged entry becomes a refused one without a payload, so it is reported and does not block the others. */
function parseEntry(id: string, json: string): QueueEntry {
    try {
        return JSON.parse(json) as QueueEntry;
    } catch {
        const error = {
            code: 'unreadable_entry',
            message: `queue entry "${id}" is not valid JSON`,
            details: {},
        };
        return {
            formatVersion: QUEUE_FORMAT_VERSION,
            id,
            sequence: 0,

            queuedAt: new Date().toISOString(),
            error,
        };
    }
}

/** The durable queue under `namespace`, which includes the user id. Each mutation has its own key, so no write can overwrite another, even from a second tab. */
export class MutationQueue<Entry extends QueueEntry = QueuedMutation> {
    private entries: readonly Entry[] = [];
    private readonly runExclusive = createMutex();
    private readonly prefix: string;

    constructor(
        private readonly storage: KeyValueStorage,
        namespace: string,
        private readonly onChange: (entries: readonly Entry[]) => void,
        private readonly freeStorage: () => Promise<void>,
    ) {
        this.prefix = `marva/queue/${namespace}/`;
    }

    private setEntries(entries: Entry[]): void {
        this.entries = sortBy(entries, (entry) => entry.sequence);
        this.onChange(this.entries);
    }

    /** Adds the stored entries that are not in memory: all of them at start, later those of other tabs. */
    loadEntries(): Promise<void> {
        return this.runExclusive(async () => {
            const knownKeys = new Set(
                this.entries.map((entry) => this.prefix + entry.id),
            );
            const keys = (await listKeys(this.storage, this.prefix)).filter(
                (key) => !knownKeys.has(key),
            );
            const values = await Promise.all(
                keys.map((key) => this.storage.getItem(key)),
            );
            const loadedEntries = keys.flatMap((key, index) =>
                values[index]
                    ? [
                          parseEntry(
                              key.slice(this.prefix.length),
                              values[index],
                          ) as Entry,
                      ]
                    : [],
            );
            if (loadedEntries.length > 0)
                this.setEntries([...this.entries, ...loadedEntries]);
        });
    }

    findNextEntry(): Entry | undefined {
        return this.entries.find((entry) => !entry.error);
    }

    appendEntry(
        entry: Omit<Entry, 'formatVersion' | 'sequence'>,
    ): Promise<void> {
        // The clock orders entries across tabs; the increment orders them when the clock goes back.
        const sequence = Math.max(
            Date.parse(entry.queuedAt),
            (this.entries.at(-1)?.sequence ?? 0) + 1,
        );
        return this.saveEntry({
            ...entry,
            formatVersion: QUEUE_FORMAT_VERSION,
            sequence,
        } as Entry);
    }

    /** Stores `entry` before showing it. If storage is full, frees it and tries once more. */
    saveEntry(entry: Entry): Promise<void> {
        return this.runExclusive(async () => {
            const writeEntry = (): Promise<void> =>
                this.storage.setItem(
                    this.prefix + entry.id,
                    JSON.stringify(entry),
                );
            await writeEntry().catch(() => this.freeStorage().then(writeEntry));
            this.setEntries([
                ...this.entries.filter(({ id }) => id !== entry.id),
                entry,
            ]);
        });
    }

    removeEntry(entryId: string): Promise<void> {
        return this.runExclusive(async () => {
            await this.storage.removeItem(this.prefix + entryId);
            this.setEntries(this.entries.filter(({ id }) => id !== entryId));
        });
    }
}
