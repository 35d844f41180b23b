import type { Locale } from '../locales';
import type { Role } from '../permissions';

/** The categories that have a switch in Settings. */
export const NOTIFICATION_PREFERENCES = [
    'missedDose',
    'doseMarked',
    'medicationChanged',
    'assignment',
    'note',
    'memberJoined',
    'documentExpiry',
    'chatReply',
] as const;
export type NotificationPreference = (typeof NOTIFICATION_PREFERENCES)[number];

/** What a notification is about; some categories have no switch of their own. */
export type NotificationCategory =
    | NotificationPreference
    | 'doseSkipped'
    | 'doseUndone'
    | 'doseCorrected'
    | 'duplicateDose';

/** Returns the preference that mutes `category`. Nothing mutes the alert about a dose that was given twice. */
export function getMutingPreference(
    category: NotificationCategory,
): NotificationPreference | null {
    if (category === 'duplicateDose') return null;
    if (category === 'doseSkipped' || category === 'doseUndone')
        return 'doseMarked';
    return category === 'doseCorrected' ? 'missedDose' : category;
}

/** Shown on lock screens and stored: names no member, medication or condition. */
export type NotificationText = Record<Locale, { title: string; body: string }>;

export interface NotificationRequest {
    category: NotificationCategory;
    /** A recipient gets at most one notification per key in a circle. */
    deduplicationKey: string;
    /** Omits a recipient whose latest notification in the circle is identical, unread and younger than this. */
    coalescingMinutes?: number;
    /** The recipients are the members with one of `roles` or `userIds`, except `actorId`. */
    roles?: readonly Role[];
    userIds?: readonly string[];
    actorId?: string;
    /** The app URL that a tap opens, such as `/today`. */
    path: string;
    text: NotificationText;
}
