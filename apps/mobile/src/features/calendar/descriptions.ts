import { normalizeRecurrence } from '@marva/domain/calendar/event-rules';
import {
    addEvent,
    deleteFollowing,
    deleteOccurrence,
    editEvent,
    editFollowing,
    editOccurrence,
    eventDeletion,
    releaseEvent,
    restoreOccurrence,
    setHolidayTradition,
    takeEvent,
} from '@marva/domain/calendar/mutations';
import type { EventPatch } from '@marva/domain/calendar/schemas';
import type { LocalDate } from '@marva/domain/time/local-date';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import type { ParseKeys } from 'i18next';
import {
    describeMutation,
    type DescriptionContext,
    type MutationSummary,
} from '../sync/mutation-description';
import { formatPeriod, formatRecurrence, formatReminder } from './format';

type EventChange = EventPatch & { id: string; date?: LocalDate };

function createSummarizer(
    ...titleKeys: ParseKeys[]
): (input: EventChange, context: DescriptionContext) => MutationSummary {
    return (input, { formatter, findRecord }) => {
        const { t, timezone, joinParts, formatDateWithWeekday } = formatter;
        const {
            type,
            start,
            end,
            isAllDay = false,
            recurrence,
            assigneeId,
            reminderMin,
        } = input;
        const event = findRecord('event', input.id);
        const date = start
            ? toLocalDate(start, timezone)
            : (input.date ?? event?.firstDate);
        return {
            title: joinParts(...titleKeys.map((key) => t(key))),
            lines: [
                joinParts(
                    input.title ?? event?.title,
                    type && t(`calendar.types.${type}`),
                ),
                start && end
                    ? formatPeriod(formatter, { start, end, isAllDay })
                    : date && formatDateWithWeekday(date),
                recurrence &&
                    date &&
                    formatRecurrence(
                        formatter,
                        normalizeRecurrence(recurrence),
                        date,
                    ),
                input.location,
                assigneeId === null
                    ? t('calendar.needsSomeone')
                    : findRecord('member', assigneeId)?.displayName,
                typeof reminderMin === 'number' &&
                    joinParts(
                        t('calendar.reminder'),
                        formatReminder(formatter, reminderMin, isAllDay),
                    ),
                input.notes,
            ],
        };
    };
}

export const calendarDescriptions = [
    describeMutation(addEvent, createSummarizer('calendar.newEvent')),
    describeMutation(editEvent, createSummarizer('calendar.editEvent')),
    describeMutation(
        editOccurrence,
        createSummarizer('calendar.editEvent', 'calendar.scopes.this'),
    ),
    describeMutation(
        editFollowing,
        createSummarizer('calendar.editEvent', 'calendar.scopes.following'),
    ),
    describeMutation(
        eventDeletion.remove,
        createSummarizer('calendar.deleteEvent'),
    ),
    describeMutation(
        deleteOccurrence,
        createSummarizer('calendar.deleteEvent', 'calendar.scopes.this'),
    ),
    describeMutation(
        deleteFollowing,
        createSummarizer('calendar.deleteEvent', 'calendar.scopes.following'),
    ),
    describeMutation(
        eventDeletion.restore,
        createSummarizer('calendar.restoreEvent'),
    ),
    describeMutation(
        restoreOccurrence,
        createSummarizer('calendar.restoreEvent'),
    ),
    describeMutation(takeEvent, createSummarizer('calendar.take')),
    describeMutation(releaseEvent, createSummarizer('calendar.release')),
    describeMutation(
        setHolidayTradition,
        ({ tradition }, { formatter: { t } }) => ({
            title: t('calendar.holidays'),
            lines: [t(`calendar.traditions.${tradition}`)],
        }),
    ),
];
