import {
    selectAlerts,
    type InboxItem,
} from '@marva/domain/notifications/inbox';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNow } from '../../lib/clock';
import { notificationCenter } from '../../lib/notifications/notification-center';
import { runUserTask } from './device-tasks';

const MAX_SHOWN_ID_COUNT = 200;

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
