import type { StoreApi } from 'zustand/vanilla';
import type { QueuedMutation } from './mutation-queue';
import type { CircleCache } from './record-cache';

export interface SyncState {
    userId: string;
    /** By circle id; a circle is absent until its stored cache has been read. */
    caches: Record<string, CircleCache>;
    /** Pending and refused mutations of all circles, oldest first. */
    queue: readonly QueuedMutation[];
    /** The result of the latest exchange with the server. */
    connection: 'online' | 'offline' | 'unauthenticated';
    /** The circles that have completed a pull since the app last started, resumed or lost its connection. */
    currentCircleIds: readonly string[];
}

export type SyncStore = StoreApi<SyncState>;
