import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { SwitchField } from '../../components/form/ChoiceFields';
import { FieldPair } from '../../components/form/Field';
import { DateTimeField, PickerField } from '../../components/form/PickerFields';
import type { EventFormValues } from '../../features/calendar/form-values';
import { formatHolidays } from '../../features/calendar/format';
import { useHolidays } from '../../features/calendar/holidays';
import { useFormatter } from '../../i18n/use-formatter';

export function PeriodFields({
    control,
}: {
    control: Control<EventFormValues>;
}): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const [isAllDay, startDate] = useWatch({
        control,
        name: ['isAllDay', 'startDate'],
    });
    const holidays = useHolidays().get(startDate);
    const startField = {
        control,
        label: t('calendar.start'),
        hint: holidays && formatHolidays(formatter, holidays),
    };
    return (
        <>
            <SwitchField
                control={control}
                name='isAllDay'
                label={t('calendar.allDay')}
            />
            {isAllDay ? (
                <FieldPair>
                    <PickerField
                        {...startField}
                        name='startDate'
                        mode='date'
                        isFlexible
                    />
                    <PickerField
                        control={control}
                        name='endDate'
                        mode='date'
                        label={t('calendar.end')}
                        isFlexible
                    />
                </FieldPair>
            ) : (
                <>
                    <DateTimeField
                        {...startField}
                        dateName='startDate'
                        timeName='startTime'
                    />
                    <DateTimeField
                        control={control}
                        dateName='endDate'
                        timeName='endTime'
                        label={t('calendar.end')}
                    />
                </>
            )}
        </>
    );
}
