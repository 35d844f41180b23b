import { DomainError } from '@marva/domain/errors';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../api/client';
import { useSession } from '../auth/queries';
import { readStoredCopy, writeStoredCopy } from './stored-copies';

/** Covers an operator's changes, which emit no event, and events lost between server instances. */
export const POLL_INTERVAL_MS = 30_000;

interface StoredQueryOptions<Value> {
    queryKey: string[];
    fetchValue(): Promise<Value>;
    /** Returns the part of `value` to store, or null for none. Default: all of it. Must be a stable function. */
    selectStoredValue?(value: Value): Value | null;
}

/** True when `error` means that the resource does not exist for this user. */
export function isAccessRefusal(error: unknown): boolean {
    return error instanceof DomainError && [403, 422].includes(error.status);
}

/** Stores the result of the query with `queryKey` on the device, and restores it, with `dataUpdatedAt` 0, until a fetch succeeds. */
export function useQueryPersistence<Value>(
    { data, error }: { data: Value | undefined; error: Error | null },
    {
        queryKey,
        selectStoredValue,
    }: Omit<StoredQueryOptions<Value>, 'fetchValue'>,
): void {
    const userId = useSession().user.id;
    const name = queryKey.join('/');
    const isRefused = isAccessRefusal(error);

    useEffect(() => {
        if (isRefused) return writeStoredCopy(userId, name, null);
        if (data !== undefined)
            return writeStoredCopy(
                userId,
                name,
                selectStoredValue ? selectStoredValue(data) : data,
            );

        let isCancelled = false;
        void readStoredCopy<Value>(userId, name).then((value) => {
            if (isCancelled || value === null) return;
            queryClient.setQueryData<Value>(
                name.split('/'),
                (current) => (current === undefined ? value : undefined),
                { updatedAt: 0 },
            );
        });
        return () => {
            isCancelled = true;
        };
    }, [userId, name, data, isRefused, selectStoredValue]);
}

/** A query that is polled while its screen is focused, and is readable offline. */
export function useStoredQuery<Value>(
    options: StoredQueryOptions<Value>,
): UseQueryResult<Value> {
    const query = useQuery({
        queryKey: options.queryKey,
        queryFn: options.fetchValue,
        refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
    });
    useQueryPersistence(query, options);
    return query;
}
