import type {
    DeviceNotification,
    NotificationCenter,
    NotificationPermission,
    NotificationTarget,
} from './types';

/** Timers stop while a computer sleeps, so the clock is read again at least this often. */
const MAX_TIMER_DELAY_MS = 30_000;
/** A reminder that is later than this, as after sleep, is dropped. */
const MAX_LATENESS_MS = 30 * 60_000;
const PERMISSIONS = {
    granted: 'granted',
    default: 'requestable',
    denied: 'blocked',
} as const;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const displayedNotifications = new Set<Notification>();
const tapListeners = new Set<(target: NotificationTarget) => void>();

// Browsers on iOS lack the constructor, and on Android it throws.
function readPermission(): NotificationPermission {
    return 'Notification' in window && !navigator.userAgent.includes('Android')
        ? PERMISSIONS[Notification.permission]
        : 'unsupported';
}

function displayNotification({
    id,
    title,
    body,
    target,
}: DeviceNotification): void {
    if (readPermission() !== 'granted') return;
    // The tag merges the copies that several tabs create.
    const notification = new Notification(title, { body, tag: id });
    displayedNotifications.add(notification);
    notification.addEventListener('close', () =>
        displayedNotifications.delete(notification),
    );
    notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        for (const listener of tapListeners) listener(target);
    });
}

function displayWhenDue(
    notification: DeviceNotification,
    fireAtMs: number,
): void {
    const delayMs = fireAtMs - Date.now();
    cancelTimer(notification.id);
    if (delayMs > 0) {
        timers.set(
            notification.id,
            setTimeout(
                () => displayWhenDue(notification, fireAtMs),
                Math.min(delayMs, MAX_TIMER_DELAY_MS),
            ),
        );
    } else if (-delayMs <= MAX_LATENESS_MS) {
        displayNotification(notification);
    }
}

function cancelTimer(id: string): void {
    clearTimeout(timers.get(id));
    timers.delete(id);
}

/** Works while a tab of the app is open. */
export const notificationCenter: NotificationCenter = {
    getPermission: async () => readPermission(),
    async requestPermission() {
        await Notification.requestPermission();
        return readPermission();
    },
    scheduleNotification: async (notification, fireAt) =>
        displayWhenDue(notification, fireAt ? Date.parse(fireAt) : Date.now()),
    listScheduledIds: async () => [...timers.keys()],
    cancelNotification: async (id) => cancelTimer(id),
    async clearNotifications() {
        for (const id of timers.keys()) cancelTimer(id);
        for (const notification of displayedNotifications) notification.close();
    },
    subscribeToTaps(listener) {
        tapListeners.add(listener);
        return () => tapListeners.delete(listener);
    },
};
