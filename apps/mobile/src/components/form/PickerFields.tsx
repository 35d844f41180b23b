import type { ReactNode } from 'react';
import {
    useController,
    type FieldPath,
    type FieldValues,
} from 'react-hook-form';
import { useFormatter } from '../../i18n/use-formatter';
import { TimezoneNote } from '../layout/TimezoneNote';
import { IconButton } from '../ui/IconButton';
import { Row, StackableRow } from '../ui/Stack';
import { Field, type BoundFieldProps } from './Field';
import { PickerInput } from './PickerInput';
import type { PickerInputProps } from './PickerValue';

interface PickerFieldProps<Values extends FieldValues>
    extends
        BoundFieldProps<Values>,
        Pick<PickerInputProps, 'mode' | 'placeholder'> {
    /** Adds a button that sets the value to null. */
    isClearable?: boolean;
}

interface DateTimeFieldProps<Values extends FieldValues> extends Omit<
    BoundFieldProps<Values>,
    'name'
> {
    dateName: FieldPath<Values>;
    timeName: FieldPath<Values>;
}

/** Holds a local date (`YYYY-MM-DD`) or time (`HH:mm`). */
export function PickerField<Values extends FieldValues>({
    control,
    name,
    hint,
    isFlexible,
    isClearable,
    ...picker
}: PickerFieldProps<Values>): ReactNode {
    const { t } = useFormatter();
    const { field, fieldState } = useController({ control, name });
    return (
        <Field
            label={picker.label}
            hint={hint}
            isFlexible={isFlexible}
            error={fieldState.error?.message}
        >
            <Row gap={0}>
                <PickerInput
                    {...picker}
                    value={field.value}
                    onChange={field.onChange}
                    isInvalid={fieldState.invalid}
                />
                {isClearable && field.value ? (
                    <IconButton
                        isPlain
                        icon='close-circle-outline'
                        label={t('common.clearField', { label: picker.label })}
                        onPress={() => field.onChange(null)}
                    />
                ) : null}
            </Row>
        </Field>
    );
}

/** A local date and time under one label, in the circle's timezone. */
export function DateTimeField<Values extends FieldValues>({
    control,
    dateName,
    timeName,
    ...field
}: DateTimeFieldProps<Values>): ReactNode {
    const { t } = useFormatter();
    const date = useController({ control, name: dateName });
    const time = useController({ control, name: timeName });
    const error = (date.fieldState.error ?? time.fieldState.error)?.message;
    // Both values are reported, so that an error under either is validated again.
    const changeValues = (nextDate: string, nextTime: string): void => {
        date.field.onChange(nextDate);
        time.field.onChange(nextTime);
    };
    return (
        <Field {...field} error={error}>
            <StackableRow style={{ alignItems: 'stretch' }}>
                <PickerInput
                    mode='date'
                    label={t('common.dateOf', { label: field.label })}
                    value={date.field.value}
                    onChange={(value) => changeValues(value, time.field.value)}
                    isInvalid={Boolean(error)}
                />
                <PickerInput
                    mode='time'
                    label={t('common.timeOf', { label: field.label })}
                    value={time.field.value}
                    onChange={(value) => changeValues(date.field.value, value)}
                    isInvalid={Boolean(error)}
                />
            </StackableRow>
            <TimezoneNote />
        </Field>
    );
}
