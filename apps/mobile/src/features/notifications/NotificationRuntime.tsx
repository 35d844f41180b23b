import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { sendRequest } from '../../api/client';
import { subscribeToForeground } from '../../lib/app-activity';
import {
    defineBackgroundTask,
    setBackgroundTaskEnabled,
} from '../../lib/notifications/background-task';
import { notificationCenter } from '../../lib/notifications/notification-center';
import { showErrorToast } from '../../stores/feedback-store';
import { useLocaleStore } from '../../stores/locale-store';
import { useSession } from '../auth/queries';
import { addSessionEndListener } from '../auth/session';
import { showNewAlerts } from './alerts';
import { syncInBackground } from './background-sync';
import { runDeviceTask } from './device-tasks';
import { refreshInbox, useStoredInboxItems } from './inbox';
import {
    clearPendingTarget,
    openTarget,
    useTargetNavigation,
} from './open-target';
import { refreshPermission, useNotificationPermission } from './permission';
import { startReminderPlanning } from './reminders';

const DEVICE_TOKEN_KEY = 'marva/device-token';

defineBackgroundTask(syncInBackground);

addSessionEndListener(async () => {
    clearPendingTarget();
    await Promise.all([
        runDeviceTask(notificationCenter.clearNotifications),
        setBackgroundTaskEnabled(false),
    ]);
});

async function registerDevice(): Promise<string> {
    const token =
        (await AsyncStorage.getItem(DEVICE_TOKEN_KEY)) ?? createUuid();
    await AsyncStorage.setItem(DEVICE_TOKEN_KEY, token);
    await sendRequest({
        method: 'PUT',
        path: '/v1/me/push-token',
        body: { token },
    });
    return token;
}

/** Delivers the signed-in user's notifications, plans their reminders and opens what they tap. */
export function NotificationRuntime(): null {
    const { t } = useTranslation();
    const { user, socket, engine } = useSession();
    const isGranted = useNotificationPermission() === 'granted';
    const latestItems = useStoredInboxItems();
    useQuery({
        queryKey: ['device-registration'],
        queryFn: registerDevice,
        staleTime: Infinity,
    });
    useTargetNavigation();

    useEffect(() => {
        const names = {
            reminders: t('notifications.channels.reminders'),
            updates: t('notifications.channels.updates'),
        };
        runDeviceTask(async () =>
            notificationCenter.setChannelNames?.(names),
        ).catch(showErrorToast);
    }, [t]);
    useEffect(() => {
        Promise.all([
            refreshPermission(),
            setBackgroundTaskEnabled(true),
        ]).catch(showErrorToast);
        return subscribeToForeground(() =>
            Promise.all([refreshPermission(), refreshInbox()]).catch(
                showErrorToast,
            ),
        );
    }, []);
    useEffect(() => notificationCenter.subscribeToTaps(openTarget), []);
    useEffect(() => useLocaleStore.subscribe(refreshInbox), []);
    useEffect(() => {
        socket.on('notification.new', refreshInbox);
        return () => void socket.off('notification.new', refreshInbox);
    }, [socket]);
    useEffect(() => {
        // After a failure the items are still in the inbox, and the next delivery repeats the attempt.
        if (latestItems)
            showNewAlerts(user.id, latestItems).catch(() => undefined);
    }, [user.id, latestItems]);
    useEffect(
        () => (isGranted ? startReminderPlanning(engine.store) : undefined),
        [isGranted, engine],
    );
    return null;
}
