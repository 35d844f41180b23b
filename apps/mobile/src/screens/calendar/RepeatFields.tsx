import { FREQUENCIES, MONTHLY_MODES } from '@marva/domain/calendar/records';
import {
    eventFields,
    MAX_OCCURRENCE_COUNT,
    MAX_REPEAT_INTERVAL,
} from '@marva/domain/calendar/schemas';
import type { LocalDate } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField, WeekdayField } from '../../components/form/ChoiceFields';
import { PickerField } from '../../components/form/PickerFields';
import { NumberField } from '../../components/form/TextField';
import { Banner } from '../../components/ui/Banner';
import {
    toRecurrenceInput,
    type EventFormValues,
} from '../../features/calendar/form-values';
import {
    formatMonthlyDay,
    formatRecurrence,
} from '../../features/calendar/format';
import { useFormatter } from '../../i18n/use-formatter';

interface RepeatFieldsProps {
    control: Control<EventFormValues>;
    defaultValues: EventFormValues;
    /** Of the edited series; it applies while `ANCHOR_FIELDS` have their default values. */
    anchorDate?: LocalDate;
}

const ANCHOR_FIELDS = ['startDate', 'frequency', 'monthlyMode'] as const;
const REPEAT_ENDS = ['never', 'date', 'count'] as const;

export function RepeatFields({
    control,
    defaultValues,
    anchorDate: initialAnchorDate = defaultValues.startDate,
}: RepeatFieldsProps): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const { recurrence, repeatEnd, anchorDate } = useWatch({
        control,
        compute: (values: EventFormValues) => ({
            recurrence: toRecurrenceInput(values),
            repeatEnd: values.repeatEnd,
            anchorDate: ANCHOR_FIELDS.every(
                (name) => values[name] === defaultValues[name],
            )
                ? initialAnchorDate
                : values.startDate,
        }),
    });

    return (
        <>
            <ChoiceField
                control={control}
                name='frequency'
                label={t('calendar.repeat.title')}
                columnCount={3}
                choices={[null, ...FREQUENCIES].map((value) => ({
                    value,
                    label: t(`calendar.repeat.frequencies.${value ?? 'none'}`),
                }))}
            />
            {recurrence && (
                <>
                    <NumberField
                        control={control}
                        name='interval'
                        inputMode='numeric'
                        label={t(
                            `calendar.repeat.interval.${recurrence.frequency}`,
                        )}
                        suffix={t('calendar.repeat.limit', {
                            max: MAX_REPEAT_INTERVAL,
                        })}
                    />
                    {recurrence.frequency === 'weekly' && (
                        <WeekdayField
                            control={control}
                            name='weekdays'
                            label={t('calendar.repeat.weekdays')}
                        />
                    )}
                    {recurrence.frequency === 'monthly' && (
                        <ChoiceField
                            control={control}
                            name='monthlyMode'
                            label={t('calendar.repeat.monthlyMode')}
                            choices={MONTHLY_MODES.map((value) => ({
                                value,
                                label: formatMonthlyDay(
                                    formatter,
                                    value,
                                    anchorDate,
                                ),
                            }))}
                        />
                    )}
                    <ChoiceField
                        control={control}
                        name='repeatEnd'
                        label={t('calendar.repeat.end')}
                        columnCount={3}
                        choices={REPEAT_ENDS.map((value) => ({
                            value,
                            label: t(`calendar.repeat.ends.${value}`),
                        }))}
                    />
                    {repeatEnd === 'date' && (
                        <PickerField
                            control={control}
                            name='untilDate'
                            mode='date'
                            label={t('calendar.repeat.untilDate')}
                        />
                    )}
                    {repeatEnd === 'count' && (
                        <NumberField
                            control={control}
                            name='occurrenceCount'
                            inputMode='numeric'
                            label={t('calendar.repeat.occurrenceCount')}
                            suffix={t('calendar.repeat.limit', {
                                max: MAX_OCCURRENCE_COUNT,
                            })}
                        />
                    )}
                    {eventFields.recurrence.isValidSync(recurrence) && (
                        <Banner
                            tone='brand'
                            icon='repeat'
                            text={formatRecurrence(
                                formatter,
                                recurrence,
                                anchorDate,
                            )}
                        />
                    )}
                </>
            )}
        </>
    );
}
