import { FREQUENCIES, MONTHLY_MODES } from '@marva/domain/calendar/records';
import {
    eventFields,
    MAX_OCCURRENCE_COUNT,
    MAX_REPEAT_INTERVAL,
} from '@marva/domain/calendar/schemas';
import type { LocalDate } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { ChoiceField, WeekdayField } from '../../components/form/ChoiceFields';
import { PickerField } from '../../components/form/PickerFields';
import { NumberField } from '../../components/form/TextField';
import {
    toRecurrenceInput,
    type EventFormValues,
} from '../../features/calendar/form-values';
import {
    formatMonthlyDay,
    formatRecurrence,
} from '../../features/calendar/format';
import { useFormatter } from '../../i18n/use-formatter';
import { DisclosureField } from './DisclosureField';

interface RepeatFieldsProps {
    control: Control<EventFormValues>;
    defaultValues: EventFormValues;
    /** Of the edited series; it applies while `ANCHOR_FIELDS` have their default values. */
    anchorDate?: LocalDate;
}

const ANCHOR_FIELDS = ['startDate', 'frequency', 'monthlyMode'] as const;
const REPEAT_ENDS = ['never', 'date', 'count'] as const;
const VALIDATED_FIELDS = [
    'interval',
    'weekdays',
    'repeatEnd',
    'untilDate',
    'occurrenceCount',
] as const;

/** The rule of an existing series is collapsed to its summary. A new rule collapses only its interval and end. */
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

    const { errors } = useFormState({ control, name: VALIDATED_FIELDS });

    const patternFields = (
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
            {recurrence?.frequency === 'weekly' && (
                <WeekdayField
                    control={control}
                    name='weekdays'
                    label={t('calendar.repeat.weekdays')}
                />
            )}
            {recurrence?.frequency === 'monthly' && (
                <ChoiceField
                    control={control}
                    name='monthlyMode'
                    label={t('calendar.repeat.monthlyMode')}
                    choices={MONTHLY_MODES.map((value) => ({
                        value,
                        label: formatMonthlyDay(formatter, value, anchorDate),
                    }))}
                />
            )}
        </>
    );
    const intervalAndEndFields = recurrence && (
        <>
            <NumberField
                control={control}
                name='interval'
                inputMode='numeric'
                label={t(`calendar.repeat.interval.${recurrence.frequency}`)}
                suffix={t('calendar.repeat.limit', {
                    max: MAX_REPEAT_INTERVAL,
                })}
            />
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
        </>
    );
    const frequency = recurrence?.frequency ?? 'none';
    const disclosureProps = {
        icon: 'repeat',
        summary:
            recurrence && eventFields.recurrence.isValidSync(recurrence)
                ? formatRecurrence(formatter, recurrence, anchorDate)
                : t(`calendar.repeat.frequencies.${frequency}`),
        hasError: VALIDATED_FIELDS.some((name) => errors[name]),
    } as const;

    return defaultValues.frequency ? (
        <DisclosureField
            {...disclosureProps}
            label={t('calendar.repeat.title')}
            hint={t('calendar.overridesHint')}
        >
            {patternFields}
            {intervalAndEndFields}
        </DisclosureField>
    ) : (
        <>
            {patternFields}
            {recurrence && (
                <DisclosureField
                    {...disclosureProps}
                    label={t('calendar.repeat.intervalAndEnd')}
                >
                    {intervalAndEndFields}
                </DisclosureField>
            )}
        </>
    );
}
