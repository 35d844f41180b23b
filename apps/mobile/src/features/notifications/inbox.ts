import type { CircleSummary } from '@marva/domain/circles/records';
import {
    type InboxItem,
    type InboxPage,
} from '@marva/domain/notifications/inbox';
import { MINUTE_MS } from '@marva/domain/time/local-date';
import type { Instant } from '@marva/domain/time/zoned-time';
import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { queryClient, sendRequest } from '../../api/client';
import { useLocaleStore } from '../../stores/locale-store';
import { useSession } from '../auth/queries';
import { useQueryPersistence } from '../sync/use-stored-query';

const INBOX_QUERY_KEY = ['notifications'];
/** Socket events between server instances can be lost. */
const POLL_INTERVAL_MS = 2 * MINUTE_MS;

type InboxData = InfiniteData<InboxPage>;

export function fetchInboxPage(
    cursor: string | null = null,
): Promise<InboxPage> {
    return sendRequest({
        path: '/v1/notifications',
        params: { locale: useLocaleStore.getState().locale, cursor },
    });
}

/** Removes the items of circles that the user has left since `page` was fetched. */
function filterPage(page: InboxPage, circles: CircleSummary[]): InboxPage {
    const isReadable = ({ circleId }: InboxItem): boolean =>
        !circleId || circles.some(({ id }) => id === circleId);
    return {
        ...page,
        items: page.items.filter(isReadable),
        unreadCount:
            page.unreadCount -
            page.items.filter((item) => !item.readAt && !isReadable(item))
                .length,
    };
}

function selectFirstPage({ pages }: InboxData): InboxData {
    return { pages: pages.slice(0, 1), pageParams: [null] };
}

export function useInbox(): UseInfiniteQueryResult<InboxData> {
    const { circles } = useSession();
    return useInfiniteQuery({
        queryKey: INBOX_QUERY_KEY,
        queryFn: ({ pageParam }) => fetchInboxPage(pageParam),
        initialPageParam: null as string | null,
        getNextPageParam: (page) => page.nextCursor,
        refetchInterval: POLL_INTERVAL_MS,
        select: useCallback(
            (data: InboxData) =>
                circles
                    ? {
                          ...data,
                          pages: data.pages.map((page) =>
                              filterPage(page, circles),
                          ),
                      }
                    : data,
            [circles],
        ),
    });
}

/** Returns the items of the inbox's first page and keeps that page on the device. One mounted caller is enough. */
export function useStoredInboxItems(): InboxItem[] | undefined {
    const query = useInbox();
    useQueryPersistence(query, {
        queryKey: INBOX_QUERY_KEY,
        selectStoredValue: selectFirstPage,
    });
    return query.data?.pages[0]?.items;
}

export async function refreshInbox(): Promise<void> {
    // A first fetch in progress may predate the change, and invalidation alone would not restart it.
    await queryClient.cancelQueries({ queryKey: INBOX_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
}

/** Without a connection the notifications stay unread. */
export function markAsRead(
    selection: { id: string } | { until: Instant },
): Promise<void> {
    return sendRequest({
        method: 'POST',
        path: '/v1/notifications/read',
        body: selection,
    }).then(refreshInbox, () => undefined);
}
