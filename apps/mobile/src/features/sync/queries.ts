import {
    getRecordDefinition,
    type AnyRecord,
    type RecordType,
} from '@marva/domain/sync/records';
import type { LocalDate } from '@marva/domain/time/local-date';
import type { Instant } from '@marva/domain/time/zoned-time';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { fetchAllItems } from '../../api/client';
import type { QueuedMutation } from '../../sync/mutation-queue';
import {
    listViewRecords,
    selectView,
    type ViewRecord,
} from '../../sync/optimistic-view';
import type { SyncState } from '../../sync/sync-state';
import { useSession } from '../auth/queries';

export type { QueuedMutation, ViewRecord };

export interface SyncStatus {
    isOffline: boolean;
    /** The active circle has completed a pull since the app last started, resumed or lost its connection. */
    isCurrent: boolean;
    /** The time of the last completed pull; null while `isCurrent`. */
    outdatedSince: Instant | null;
}

export interface HistoryStatus {
    isLoading: boolean;
    error: Error | null;
    /** Neither loading nor failed. */
    isComplete: boolean;
    retry(): Promise<unknown>;
}

/** `selector` must return a stable value for an unchanged state. */
export function useSyncState<Value>(
    selector: (state: SyncState) => Value,
): Value {
    return useStore(useSession().engine.store, selector);
}

function useCircleId(): string {
    return useSession().activeCircleId ?? '';
}

/** The active circle's records of `type`, unordered: the confirmed cache, fetched history and pending mutations, merged. */
export function useRecords<Type extends RecordType>(
    type: Type,
): readonly ViewRecord<Type>[] {
    const circleId = useCircleId();
    return useSyncState((state) =>
        listViewRecords(selectView(state, circleId), type),
    );
}

export function useRecord<Type extends RecordType>(
    type: Type,
    id: string | null | undefined,
): ViewRecord<Type> | undefined {
    const circleId = useCircleId();
    return useSyncState((state) =>
        listViewRecords(selectView(state, circleId), type).find(
            (record) => record.id === id,
        ),
    );
}

/** The first date whose records are all in the cache. */
export function useHistoryStart(): LocalDate | null {
    const circleId = useCircleId();
    return useSyncState(
        (state) => state.caches[circleId]?.historyStart ?? null,
    );
}

/** Fetches the part of a date range that precedes the cache, after which `useRecords(type)` includes it. Other members of `range` are list filters. */
export function useRecordHistory(
    type: RecordType,
    range: { from: LocalDate; to: LocalDate; [filter: string]: string },
): HistoryStatus {
    const { engine } = useSession();
    const circleId = useCircleId();
    const historyStart = useHistoryStart() ?? range.from;
    const generation = useSyncState(
        (state) => state.caches[circleId]?.generation,
    );
    const params = {
        ...range,
        to: range.to < historyStart ? range.to : historyStart,
    };
    const { isFetching, error, refetch } = useQuery({
        queryKey: ['history', circleId, generation, type, params],
        enabled: range.from < historyStart,
        // The change feed delivers every later change, whatever the record's age.
        staleTime: Infinity,
        async queryFn() {
            const records = await fetchAllItems<AnyRecord>(
                `/v1/circles/${circleId}${getRecordDefinition(type).listPath}`,
                params,
            );
            engine.replicas.addHistory(circleId, type, records);
            return records.length;
        },
    });
    return {
        isLoading: isFetching,
        error,
        isComplete: !isFetching && !error,
        retry: refetch,
    };
}

export function mergeHistories(...histories: HistoryStatus[]): HistoryStatus {
    const failures = histories.filter(({ error }) => error);
    return {
        isLoading: histories.some(({ isLoading }) => isLoading),
        error: failures[0]?.error ?? null,
        isComplete: histories.every(({ isComplete }) => isComplete),
        retry: () => Promise.all(failures.map(({ retry }) => retry())),
    };
}

export function useSyncStatus(): SyncStatus {
    const circleId = useCircleId();
    return useSyncState(
        useShallow(({ connection, currentCircleIds, caches }) => {
            const isCurrent = currentCircleIds.includes(circleId);
            return {
                isOffline: connection !== 'online',
                isCurrent,
                outdatedSince: isCurrent
                    ? null
                    : (caches[circleId]?.pulledAt ?? null),
            };
        }),
    );
}

export function useQueuedMutations(): readonly QueuedMutation[] {
    return useSyncState((state) => state.queue);
}
