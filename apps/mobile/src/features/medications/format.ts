import type {
    DoseEvent,
    DoseMark,
    Medication,
    MedicationVersion,
    Schedule,
} from '@marva/domain/medications/records';
import {
    findDoseChangeTime,
    findOpenInterruption,
    getMedicationStatus,
} from '@marva/domain/medications/schedule';
import { toLocalDate } from '@marva/domain/time/zoned-time';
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

/** `from 26 January · until 9 February · this dose since 28 January`. */
export function formatCourse(
    { t, timezone, joinParts, formatDate }: Formatter,
    medication: Medication,
    style?: 'full',
): string {
    const { startDate, endDate } = medication;
    const changedAt = findDoseChangeTime(medication);
    const changeDate = changedAt ? toLocalDate(changedAt, timezone) : startDate;
    return joinParts(
        t('medications.from', { date: formatDate(startDate, style) }),
        endDate && t('medications.until', { date: formatDate(endDate, style) }),
        changeDate > startDate &&
            t('medications.doseSince', { date: formatDate(changeDate, style) }),
    );
}

/** `Was: 5 mg` and `Changed to: 10 mg` on two lines, with only the fields that differ. */
export function formatVersionChange(
    formatter: Formatter,
    previous: MedicationVersion,
    next: MedicationVersion,
    weekStart?: number,
): string {
    const { t, joinParts, formatDate } = formatter;
    const listFields = (version: MedicationVersion): string[] => [
        version.name,
        version.doseText,
        formatSchedule(formatter, version, weekStart),
        t('medications.from', { date: formatDate(version.startDate) }),
        version.endDate
            ? t('medications.until', { date: formatDate(version.endDate) })
            : formatter.lowercaseInitial(t('medications.form.noEndDate')),
    ];
    const joinDifferences = (
        version: MedicationVersion,
        other: MedicationVersion,
    ): string => {
        const otherFields = listFields(other);
        return joinParts(
            ...listFields(version).filter(
                (text, index) => text !== otherFields[index],
            ),
        );
    };
    return [
        t('medications.beforeEdit', {
            values: joinDifferences(previous, next),
        }),
        t('medications.afterEdit', { values: joinDifferences(next, previous) }),
    ].join('\n');
}

/** `Maria at 08:05`, with the day if `mark` is not of the day of `dose`. */
export function formatMarkAuthor(
    { t, timezone, joinParts, formatTime, formatDateTime }: Formatter,
    dose: DoseEvent,
    { actedAt }: DoseMark,
    name: string,
): string {
    return toLocalDate(actedAt, timezone) ===
        toLocalDate(dose.scheduledAt, timezone)
        ? t('medications.dose.markedBy', { name, time: formatTime(actedAt) })
        : joinParts(name, formatDateTime(actedAt));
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
