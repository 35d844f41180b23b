import { create } from 'zustand';
import { notificationCenter } from '../../lib/notifications/notification-center';
import type { NotificationPermission } from '../../lib/notifications/types';

const usePermissionStore = create<{ permission?: NotificationPermission }>(
    () => ({}),
);

/** Undefined until the system has answered. */
export function useNotificationPermission():
    NotificationPermission | undefined {
    return usePermissionStore((state) => state.permission);
}

export async function refreshPermission(): Promise<void> {
    usePermissionStore.setState({
        permission: await notificationCenter.getPermission(),
    });
}

async function requestPermission(): Promise<void> {
    usePermissionStore.setState({
        permission: await notificationCenter.requestPermission(),
    });
}

/** Returns the step that can turn notifications on from `permission`, if the app has one. */
export function findEnablingStep(
    permission: NotificationPermission,
): (() => Promise<void>) | undefined {
    if (permission === 'requestable') return requestPermission;
    return permission === 'blocked'
        ? notificationCenter.openSystemSettings
        : undefined;
}
