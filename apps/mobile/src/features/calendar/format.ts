import type { Holiday } from '@marva/domain/calendar/holidays';
import type { Occurrence } from '@marva/domain/calendar/occurrences';
import { getCoveredDates } from '@marva/domain/calendar/period';
import type { EventPeriod, Recurrence } from '@marva/domain/calendar/records';
import { getWeekdayOrdinal } from '@marva/domain/calendar/recurrence';
import {
    getMonthDay,
    getWeekday,
    MINUTES_PER_DAY,
    type LocalDate,
} from '@marva/domain/time/local-date';
import type { Formatter } from '../../i18n/formatter';

export type WeekdayKey = 0 | 1 | 2 | 3 | 4 | 5 | 6;

const ORDINAL_NAMES = ['first', 'second', 'third', 'fourth'] as const;

/** From Sunday. In Russian, an ordinal agrees with the gender of the weekday. */
const WEEKDAY_GENDERS = [
    'neuter',
    'masculine',
    'masculine',
    'feminine',
    'masculine',
    'feminine',
    'feminine',
] as const;

const REMINDER_UNITS = [
    ['days', MINUTES_PER_DAY],
    ['hours', 60],
] as const;

/** The part of `occurrence` that falls on `date`: `09:00–09:30`, `from 21:00`, `until 08:00` or `All day`. */
export function formatTimeOnDate(
    { t, formatTime, formatTimeRange }: Formatter,
    { start, end, isAllDay, firstDate, lastDate }: Occurrence,
    date: LocalDate,
): string {
    if (isAllDay) return t('calendar.allDay');
    if (firstDate === lastDate)
        return start === end ? formatTime(start) : formatTimeRange(start, end);
    if (date === firstDate)
        return t('calendar.fromTime', { time: formatTime(start) });
    return date === lastDate && formatTime(end) !== '00:00'
        ? t('calendar.untilTime', { time: formatTime(end) })
        : t('calendar.allDay');
}

/** `Tuesday, 12 January · 09:00–09:30`, or both ends of a period of several days. */
export function formatPeriod(
    formatter: Formatter,
    period: EventPeriod,
): string {
    const {
        t,
        joinParts,
        formatDate,
        formatDateTime,
        formatDateWithWeekday,
        formatTimeRange,
    } = formatter;
    const { start, end, isAllDay } = period;
    const { firstDate, lastDate } = getCoveredDates(period, formatter.timezone);
    if (firstDate === lastDate)
        return joinParts(
            formatDateWithWeekday(firstDate),
            isAllDay ? t('calendar.allDay') : formatTimeRange(start, end),
        );
    return t(
        'calendar.range',
        isAllDay
            ? { start: formatDate(firstDate), end: formatDate(lastDate) }
            : {
                  start: formatDateTime(start),
                  end: formatter.lowercaseInitial(formatDateTime(end)),
              },
    );
}

/** `on day 12` or `on the second Tuesday`. */
export function formatMonthlyDay(
    { t }: Formatter,
    monthlyMode: Recurrence['monthlyMode'],
    anchorDate: LocalDate,
): string {
    if (monthlyMode !== 'weekday') {
        const day = getMonthDay(anchorDate);
        return day === 31
            ? t('calendar.repeat.onLastDay')
            : t('calendar.repeat.onMonthDay', { day });
    }
    const weekday = getWeekday(anchorDate) as WeekdayKey;
    const ordinal = ORDINAL_NAMES[getWeekdayOrdinal(anchorDate) - 1] ?? 'last';
    return t(
        `calendar.repeat.onOrdinalWeekday.${ordinal}.${WEEKDAY_GENDERS[weekday]}`,
        { weekday: t(`calendar.repeat.ordinalWeekdayNames.${weekday}`) },
    );
}

function formatWeekdays({ t }: Formatter, weekdays: number[]): string {
    const names = weekdays.map((weekday) =>
        t(`calendar.repeat.weekdayNames.${weekday as WeekdayKey}`),
    );
    const last = names.pop();
    return t('calendar.repeat.onWeekdays', {
        weekdays:
            names.length > 0
                ? t('calendar.repeat.listEnd', {
                      list: names.join(t('common.listSeparator')),
                      last,
                  })
                : last,
    });
}

/** `Every 2 weeks on Monday and Thursday, until 25 March`. */
export function formatRecurrence(
    formatter: Formatter,
    {
        frequency,
        interval,
        weekdays,
        monthlyMode,
        untilDate,
        occurrenceCount,
    }: Recurrence,
    anchorDate: LocalDate,
): string {
    const { t, formatDate } = formatter;
    const pattern = [
        interval === 1
            ? t(`calendar.repeat.every.${frequency}`)
            : t(`calendar.repeat.everyInterval.${frequency}`, {
                  count: interval,
              }),
        frequency === 'weekly' &&
            formatWeekdays(formatter, weekdays ?? [getWeekday(anchorDate)]),
        frequency === 'monthly' &&
            formatMonthlyDay(formatter, monthlyMode, anchorDate),
    ];
    return [
        pattern.filter(Boolean).join(' '),
        untilDate &&
            t('calendar.repeat.until', { date: formatDate(untilDate) }),
        occurrenceCount &&
            t('calendar.repeat.times', { count: occurrenceCount }),
    ]
        .filter(Boolean)
        .join(t('common.listSeparator'));
}

/** `30 minutes before`. */
export function formatReminder(
    { t }: Formatter,
    reminderMin: number | null,
    isAllDay: boolean,
): string {
    if (reminderMin === null) return t('calendar.reminders.none');
    if (reminderMin === 0)
        return t(
            isAllDay
                ? 'calendar.reminders.sameDay'
                : 'calendar.reminders.atStart',
        );
    const [unit, minuteCount] =
        REMINDER_UNITS.find(([, size]) => reminderMin % size === 0) ??
        (['minutes', 1] as const);
    return t(`calendar.reminders.${unit}`, {
        count: reminderMin / minuteCount,
    });
}

export function formatHolidays(
    { t, joinParts }: Formatter,
    holidays: Holiday[],
): string {
    return joinParts(
        ...holidays.map(({ name }) => t(`calendar.holidayNames.${name}`)),
    );
}
