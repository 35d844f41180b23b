import type { NotificationText } from '../notifications/notification';
import type { Role } from '../permissions';
import type { ReminderSource } from '../reminders/reminder';
import { countDaysBetween } from '../time/local-date';
import {
    addMinutes,
    toInstant,
    toLocalDate,
    toLocalDateTime,
    type Instant,
} from '../time/zoned-time';
import {
    expandOccurrences,
    getEventPath,
    listEventsFrom,
    type Occurrence,
} from './occurrences';
import { MAX_REMINDER_MINUTES } from './schemas';

/** The reminder of an all-day event counts back from this time on its first day. */
export const ALL_DAY_REMINDER_TIME = '09:00';

const UNASSIGNED_REMINDER_ROLES: readonly Role[] = ['admin', 'family'];

/** The title is omitted: it can name a condition, and the text appears on the lock screen. */
function buildReminderText(
    { start, isAllDay, assigneeId }: Occurrence,
    fireAt: Instant,
    timezone: string,
): NotificationText {
    const { date, time } = toLocalDateTime(start, timezone);
    const dayCount = countDaysBetween(toLocalDate(fireAt, timezone), date);
    const formatStart = (...relativeDayNames: string[]): string => {
        const day =
            relativeDayNames[dayCount] ??
            `${date.slice(8)}.${date.slice(5, 7)}.${date.slice(0, 4)}`;
        return isAllDay ? day : `${day} · ${time}`;
    };
    return {
        en: {
            title: assigneeId
                ? 'You have an event coming up'
                : 'An event still needs someone',
            body: formatStart('Today', 'Tomorrow'),
        },
        he: {
            title: assigneeId
                ? 'אירוע באחריותך מתקרב'
                : 'אירוע מתקרב ועדיין ללא שיבוץ',
            body: formatStart('היום', 'מחר'),
        },
        ar: {
            title: assigneeId
                ? 'اقترب موعد بعهدتك'
                : 'موعد قريب بحاجة إلى من يتولاه',
            body: formatStart('اليوم', 'غدًا'),
        },
        ru: {
            title: assigneeId
                ? 'Скоро событие, за которое вы отвечаете'
                : 'Для события нужен ответственный',
            body: formatStart('Сегодня', 'Завтра'),
        },
    };
}

/** An occurrence reminds its assignee, or admin and family members while it has none. */
export const listEventReminders: ReminderSource = function* ({
    member,
    timezone,
    now,
    until,
}) {
    const from = toLocalDate(now, timezone);
    const to = toLocalDate(addMinutes(until, MAX_REMINDER_MINUTES), timezone);
    return expandOccurrences(
        yield* listEventsFrom(from),
        { from, to },
        timezone,
        ({ reminderMin, assigneeId }) =>
            reminderMin !== null &&
            (assigneeId
                ? assigneeId === member.id
                : UNASSIGNED_REMINDER_ROLES.includes(member.role)),
    ).flatMap((occurrence) => {
        const { key, event, date, firstDate, start, isAllDay, reminderMin } =
            occurrence;
        const fireAt = addMinutes(
            isAllDay
                ? toInstant(firstDate, ALL_DAY_REMINDER_TIME, timezone)
                : start,
            -(reminderMin ?? 0),
        );
        if (fireAt <= now || fireAt > until) return [];
        return {
            key: `event:${key}`,
            fireAt,
            path: getEventPath(event.id, date),
            text: buildReminderText(occurrence, fireAt, timezone),
        };
    });
};
