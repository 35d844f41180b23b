import { sortBy } from '../collections';
import type { ListPage } from '../sync/records';
import { MINUTES_PER_DAY } from '../time/local-date';
import { addMinutes, type Instant } from '../time/zoned-time';
import type { NotificationCategory } from './notification';

/** Older notifications wait in the inbox without an alert. */
const MAX_ALERT_AGE_MINUTES = MINUTES_PER_DAY;

export interface InboxItem {
    id: string;
    /** Null for a notification about the account, such as an expert's reply. */
    circleId: string | null;
    category: NotificationCategory;
    /** Null if no member caused it, or that member has left. */
    actorName: string | null;
    path: string;
    title: string;
    body: string;
    createdAt: Instant;
    readAt: Instant | null;
}

export interface InboxPage extends ListPage<InboxItem> {
    unreadCount: number;
}

/** Selects from `items`, newest first, those that a device still has to show, oldest first. Identical alerts are shown once. */
export function selectAlerts(
    items: readonly InboxItem[],
    shownIds: readonly string[],
    now: Instant,
): InboxItem[] {
    const minCreatedAt = addMinutes(now, -MAX_ALERT_AGE_MINUTES);
    const alerts = items
        .filter(
            ({ id, readAt, createdAt }) =>
                !readAt && createdAt >= minCreatedAt && !shownIds.includes(id),
        )
        .reverse();
    return sortBy(
        new Map(
            alerts.map((item) => [
                JSON.stringify([
                    item.circleId,
                    item.path,
                    item.title,
                    item.body,
                ]),
                item,
            ]),
        ).values(),
        (item) => item.createdAt,
    );
}
