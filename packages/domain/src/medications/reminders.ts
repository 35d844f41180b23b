import { groupBy, sortBy } from '../collections';
import type { ReminderSource } from '../reminders/reminder';
import { addMinutes, toLocalDate, toLocalDateTime } from '../time/zoned-time';
import { readDoses } from './doses';
import { buildFollowUpText, buildReminderText } from './notification-texts';

const FOLLOW_UP_MINUTES = 30;

/** One reminder per time that has unmarked doses, and a follow-up 30 minutes later; soonest first. */
export const listDoseReminders: ReminderSource = function* ({
    timezone,
    now,
    until,
}) {
    const doses = yield* readDoses({
        from: toLocalDate(addMinutes(now, -FOLLOW_UP_MINUTES), timezone),
        to: toLocalDate(until, timezone),
        timezone,
        now,
    });
    const groups = groupBy(
        doses.filter(({ state }) => state === 'pending'),
        ({ scheduledAt }) => scheduledAt,
    );
    const reminders = [...groups].flatMap(([scheduledAt, group]) => {
        const { time } = toLocalDateTime(scheduledAt, timezone);
        return [
            {
                key: `dose:${scheduledAt}`,
                fireAt: scheduledAt,
                path: '/today',
                text: buildReminderText(time, group.length),
            },
            {
                key: `dose-follow-up:${scheduledAt}`,
                fireAt: addMinutes(scheduledAt, FOLLOW_UP_MINUTES),
                path: '/today',
                text: buildFollowUpText(time, group.length),
            },
        ];
    });
    return sortBy(
        reminders.filter(({ fireAt }) => fireAt > now && fireAt <= until),
        ({ fireAt }) => fireAt,
    );
};
