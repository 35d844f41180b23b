import {
    addNotificationResponseReceivedListener,
    AndroidImportance,
    cancelAllScheduledNotificationsAsync,
    cancelScheduledNotificationAsync,
    clearLastNotificationResponse,
    dismissAllNotificationsAsync,
    getAllScheduledNotificationsAsync,
    getLastNotificationResponse,
    getPermissionsAsync,
    requestPermissionsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
    setNotificationHandler,
    type NotificationPermissionsStatus,
    type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
    NotificationCenter,
    NotificationPermission,
    NotificationTarget,
} from './types';

// Without a handler, nothing is shown while the app is in the foreground.
setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

// On Android, `granted` stays true when notifications are switched off in the settings; `status` does not.
function toPermission({
    status,
    canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
    if (status === 'granted') return 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
}

export const notificationCenter: NotificationCenter = {
    getPermission: () => getPermissionsAsync().then(toPermission),
    requestPermission: () => requestPermissionsAsync().then(toPermission),
    openSystemSettings: () => Linking.openSettings(),
    async setChannelNames(names) {
        if (Platform.OS !== 'android') return;
        for (const [channelId, name] of Object.entries(names))
            await setNotificationChannelAsync(channelId, {
                name,
                importance: AndroidImportance.HIGH,
            });
    },
    async scheduleNotification(
        { id, channel: channelId, title, body, target },
        fireAt,
    ) {
        await scheduleNotificationAsync({
            identifier: id,
            // A string, since iOS stores `data` as a property list, which has no null.
            content: {
                title,
                body,
                sound: true,
                data: { target: JSON.stringify(target) },
            },
            trigger: fireAt
                ? {
                      type: SchedulableTriggerInputTypes.DATE,
                      date: Date.parse(fireAt),
                      channelId,
                  }
                : { channelId },
        });
    },
    listScheduledIds: async () =>
        (await getAllScheduledNotificationsAsync()).map(
            (request) => request.identifier,
        ),
    cancelNotification: cancelScheduledNotificationAsync,
    async clearNotifications() {
        clearLastNotificationResponse();
        await Promise.all([
            cancelAllScheduledNotificationsAsync(),
            dismissAllNotificationsAsync(),
        ]);
    },
    subscribeToTaps(listener) {
        const handleResponse = (
            response: NotificationResponse | null,
        ): void => {
            const target = response?.notification.request.content.data?.target;
            if (typeof target !== 'string') return;
            clearLastNotificationResponse();
            listener(JSON.parse(target) as NotificationTarget);
        };
        const subscription =
            addNotificationResponseReceivedListener(handleResponse);
        handleResponse(getLastNotificationResponse());
        return () => subscription.remove();
    },
};
