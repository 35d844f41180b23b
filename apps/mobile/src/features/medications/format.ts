import type { Medication, Schedule } from '@marva/domain/medications/records';
import {
    findOpenInterruption,
    getMedicationStatus,
} from '@marva/domain/medications/schedule';
import type { Formatter } from '../../i18n/formatter';

type Recurrence = Pick<
    Schedule,
    'frequency' | 'repeatDays' | 'intervalDays' | 'times'
>;

/** `Every day`, `Sun, Wed`, `Every 3 days` or `As needed`. */
export function formatFrequency(
    { t, formatWeekdays }: Formatter,
    { frequency, repeatDays, intervalDays }: Recurrence,
    weekStart?: number,
): string {
    if (frequency === 'weekdays') return formatWeekdays(repeatDays, weekStart);
    if (frequency === 'interval' && intervalDays !== null)
        return t('medications.everyDays', { count: intervalDays });
    return t(`medications.frequencies.${frequency}`);
}

/** `Every day · 08:00 · 20:00`. */
export function formatSchedule(
    formatter: Formatter,
    schedule: Recurrence,
    weekStart?: number,
): string {
    return formatter.joinParts(
        formatFrequency(formatter, schedule, weekStart),
        ...schedule.times,
    );
}

/** `Paused · Dana · 5 Jan, 10:30` or `Ended · 5 January`; undefined for an active medication. */
export function formatInactiveStatus(
    { t, today, joinParts, formatDate, formatDateTime }: Formatter,
    medication: Medication,
    getMemberName: (userId: string) => string,
): string | undefined {
    const status = getMedicationStatus(medication, today);
    if (status === 'active') return undefined;
    const interruption = findOpenInterruption(medication);
    const details =
        interruption?.status === status
            ? [
                  getMemberName(interruption.byUser),
                  formatDateTime(interruption.from),
              ]
            : [medication.endDate && formatDate(medication.endDate)];
    return joinParts(t(`medications.statuses.${status}`), ...details);
}
