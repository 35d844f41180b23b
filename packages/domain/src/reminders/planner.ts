import { listEventReminders } from '../calendar/reminders';
import { sortBy } from '../collections';
import { listDoseReminders } from '../medications/reminders';
import type { Role } from '../permissions';
import {
    getLiveRecord,
    readTables,
    type RecordTables,
} from '../sync/record-tables';
import { MINUTES_PER_DAY } from '../time/local-date';
import { addMinutes, type Instant } from '../time/zoned-time';
import type { Reminder, ReminderSource } from './reminder';

/** iOS keeps no more pending notifications than this. */
const MAX_REMINDER_COUNT = 64;
const DOSE_HORIZON_DAYS = 14;
const EVENT_HORIZON_DAYS = 60;

/** Whether dose reminders are on, by circle id, where the user has chosen. */
export type DoseReminderChoices = Partial<Record<string, boolean>>;

export interface PlannedReminder extends Reminder {
    circleId: string;
}

interface PlanInput {
    userId: string;
    circles: readonly { circleId: string; tables: RecordTables }[];
    choices: DoseReminderChoices;
    now: Instant;
}

export function hasDoseReminders(
    choices: DoseReminderChoices,
    circleId: string,
    role: Role,
): boolean {
    return choices[circleId] ?? (role === 'admin' || role === 'caregiver');
}

/** Lists the next reminders of all of a user's circles, soonest first. */
export function planReminders({
    userId,
    circles,
    choices,
    now,
}: PlanInput): PlannedReminder[] {
    const reminders = circles.flatMap(({ circleId, tables }) => {
        const member = getLiveRecord(tables, 'member', userId);
        const timezone = getLiveRecord(tables, 'circle', circleId)?.timezone;
        if (!member || !timezone) return [];
        const readSource = (
            listReminders: ReminderSource,
            dayCount: number,
        ): Reminder[] =>
            readTables(
                tables,
                timezone,
                listReminders({
                    member,
                    timezone,
                    now,
                    until: addMinutes(now, dayCount * MINUTES_PER_DAY),
                }),
            );
        return [
            ...(hasDoseReminders(choices, circleId, member.role)
                ? readSource(listDoseReminders, DOSE_HORIZON_DAYS)
                : []),
            ...readSource(listEventReminders, EVENT_HORIZON_DAYS),
        ].map((reminder) => ({ ...reminder, circleId }));
    });
    return sortBy(reminders, ({ fireAt }) => fireAt).slice(
        0,
        MAX_REMINDER_COUNT,
    );
}
