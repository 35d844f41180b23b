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

/** What a notification is about: a category, or one of the two kinds without a switch of their own. */
export type NotificationKind =
    NotificationCategory | 'doseCorrected' | 'duplicateDose';

/** Returns the category that mutes `kind`. Nothing mutes the alert about a dose that was given twice. */
export function getMutingCategory(
    kind: NotificationKind,
): NotificationCategory | null {
    if (kind === 'duplicateDose') return null;
    return kind === 'doseCorrected' ? 'missedDose' : kind;
}

/** Shown on lock screens and stored: names no member, medication or condition. */
export type NotificationText = Record<Locale, { title: string; body: string }>;

export interface NotificationRequest {
    category: NotificationKind;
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
