import type { Locale } from '@marva/domain/locales';
import {
    selectAlerts,
    type InboxItem,
    type InboxPage,
} from '@marva/domain/notifications/inbox';
import { MINUTE_MS } from '@marva/domain/time/local-date';
import type { Instant } from '@marva/domain/time/zoned-time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryClient, sendRequest } from '../../api/client';
import { getNow } from '../../lib/clock';
import { notificationCenter } from '../../lib/notifications/notification-center';
import { useLocaleStore } from '../../stores/locale-store';
import { runUserTask } from './device-tasks';

const INBOX_QUERY_KEY = ['notifications'];
/** Socket events between server instances can be lost. */
const POLL_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_SHOWN_ID_COUNT = 200;

export function fetchInboxPage(
    locale: Locale,
    cursor: string | null = null,
): Promise<InboxPage> {
    return sendRequest({
        path: '/v1/notifications',
        params: { locale, cursor },
    });
}

export function useInbox(): UseInfiniteQueryResult<InfiniteData<InboxPage>> {
    const locale = useLocaleStore((state) => state.locale);
    return useInfiniteQuery({
        queryKey: [...INBOX_QUERY_KEY, locale],
        queryFn: ({ pageParam }) => fetchInboxPage(locale, pageParam),
        initialPageParam: null as string | null,
        getNextPageParam: (page) => page.nextCursor,
        refetchInterval: POLL_INTERVAL_MS,
    });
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

/** Shows those of `items` that this device has not shown before. */
export function showNewAlerts(
    userId: string,
    items: readonly InboxItem[],
): Promise<void> {
    return runUserTask(userId, async () => {
        const storageKey = `marva/shown-notifications/${userId}`;
        const shownIds = JSON.parse(
            (await AsyncStorage.getItem(storageKey)) ?? '[]',
        ) as string[];
        const newIds = items
            .map(({ id }) => id)
            .filter((id) => !shownIds.includes(id));
        if (newIds.length === 0) return;
        if ((await notificationCenter.getPermission()) === 'granted') {
            for (const { id, circleId, path, title, body } of selectAlerts(
                items,
                shownIds,
                getNow(),
            )) {
                await notificationCenter.scheduleNotification(
                    {
                        id,
                        channel: 'updates',
                        title,
                        body,
                        target: { circleId, path, inboxId: id },
                    },
                    null,
                );
            }
        }
        await AsyncStorage.setItem(
            storageKey,
            JSON.stringify(
                [...newIds, ...shownIds].slice(0, MAX_SHOWN_ID_COUNT),
            ),
        );
    });
}
