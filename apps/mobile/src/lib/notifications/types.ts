/** `requestable`: the system can still ask the user. `blocked`: only the system's or the browser's settings change it. */
export type NotificationPermission =
    'granted' | 'requestable' | 'blocked' | 'unsupported';

/** What a tap on a notification opens. */
export interface NotificationTarget {
    circleId: string | null;
    path: string;
    /** The inbox item that the tap marks as read. */
    inboxId?: string;
}

export interface DeviceNotification {
    id: string;
    /** The Android channel, which has its own sound and visibility settings. */
    channel: 'reminders' | 'updates';
    title: string;
    body: string;
    target: NotificationTarget;
}

export interface NotificationCenter {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    /** Absent in a browser, whose settings a page cannot open. */
    openSystemSettings?(): Promise<void>;
    /** Creates or renames the Android channels. */
    setChannelNames?(
        names: Record<DeviceNotification['channel'], string>,
    ): Promise<void>;
    /** Shows `notification` at the ISO instant `fireAt`, or at once for null. */
    scheduleNotification(
        notification: DeviceNotification,
        fireAt: string | null,
    ): Promise<void>;
    listScheduledIds(): Promise<string[]>;
    cancelNotification(id: string): Promise<void>;
    /** Cancels the scheduled notifications and removes those on display. */
    clearNotifications(): Promise<void>;
    /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
    subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
