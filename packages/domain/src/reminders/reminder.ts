import type { Member } from '../circles/records';
import type { NotificationText } from '../notifications/notification';
import type { RecordReader } from '../sync/reads';
import type { Instant } from '../time/zoned-time';

/** A local notification that a device schedules for itself. */
export interface Reminder {
    /** Unique in its circle, and the same in every plan. */
    key: string;
    fireAt: Instant;
    /** The app URL that a tap opens. */
    path: string;
    text: NotificationText;
}

interface ReminderWindow {
    member: Member;
    timezone: string;
    now: Instant;
    until: Instant;
}

/** Lists the reminders of `member` that fire after `now` and up to `until`. */
export type ReminderSource = (
    window: ReminderWindow,
) => RecordReader<Reminder[]>;
