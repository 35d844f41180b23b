import { ALL_DAY_REMINDER_TIME } from '@marva/domain/calendar/reminders';
import { sortBy } from '@marva/domain/collections';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import type { EventFormValues } from '../../features/calendar/form-values';
import { formatReminder } from '../../features/calendar/format';
import { useFormatter } from '../../i18n/use-formatter';
import { DisclosureField } from './DisclosureField';

const TIMED_REMINDER_MINUTES = [null, 15, 30, 60, 120, 1440];
const ALL_DAY_REMINDER_MINUTES = [null, 0, 1440, 2880];

export function ReminderField({
    control,
}: {
    control: Control<EventFormValues>;
}): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const { value: reminderMin, onChange } = useController({
        control,
        name: 'reminderMin',
    }).field;
    const [isAllDay, assigneeId] = useWatch({
        control,
        name: ['isAllDay', 'assigneeId'],
    });
    const values = new Set([
        ...(isAllDay ? ALL_DAY_REMINDER_MINUTES : TIMED_REMINDER_MINUTES),
        reminderMin,
    ]);
    const recipientHint = t(
        assigneeId
            ? 'calendar.reminders.assigneeHint'
            : 'calendar.reminders.familyHint',
    );
    const hint = isAllDay
        ? `${recipientHint} ${t('calendar.reminders.allDayHint', { time: ALL_DAY_REMINDER_TIME })}`
        : recipientHint;
    return (
        <DisclosureField
            label={t('calendar.reminder')}
            icon='notifications-outline'
            summary={formatReminder(formatter, reminderMin, isAllDay)}
            hint={reminderMin === null ? undefined : hint}
        >
            <ChoiceGroup
                label={t('calendar.reminder')}
                selectedValues={[reminderMin]}
                onSelect={(value) => void onChange(value)}
                columnCount={isAllDay ? 2 : 3}
                choices={sortBy(values, (value) => value ?? -1).map(
                    (value) => ({
                        value,
                        label: formatReminder(formatter, value, isAllDay),
                    }),
                )}
            />
        </DisclosureField>
    );
}
