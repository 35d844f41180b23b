import type { Locale } from '../locales';
import type { Role } from '../permissions';

/** Each category has its own switch in Settings. */
export const NOTIFICATION_CATEGORIES = [
    'missedDose',
    'doseMarked',
    'assignment',
    'note',
    'memberJoined',
    'documentExpiry',
    'chatReply',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** Shown on lock screens and stored: names no member, medication or condition. */
export type NotificationText = Record<Locale, { title: string; body: string }>;

export interface NotificationRequest {
    category: NotificationCategory;
    /** A recipient gets at most one notification per key in a circle. */
    deduplicationKey: string;
    /** The recipients are the members with one of `roles` or `userIds`, except `actorId`. */
    roles?: readonly Role[];
    userIds?: readonly string[];
    actorId?: string;
    /** The app URL that a tap opens, such as `/today`. */
    path: string;
    text: NotificationText;
}
