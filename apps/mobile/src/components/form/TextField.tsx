import { use, type ReactNode, type RefObject } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useLocaleStore } from '../../stores/locale-store';
import { Field, type BoundFieldProps } from './Field';
import { SubmitContext } from './FormSheet';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
    Omit<TextBoxProps, 'value' | 'ref'> & {
        /** For moving the focus at once; `form.setFocus` is deferred. */
        inputRef?: RefObject<TextInput | null>;
    };

export function TextField<Values extends FieldValues>({
    control,
    name,
    hint,
    isFlexible,
    onChangeText,
    inputRef,
    ...props
}: TextFieldProps<Values>): ReactNode {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    const submitForm = use(SubmitContext);
    return (
        <Field
            label={props.label}
            hint={hint}
            isFlexible={isFlexible}
            error={fieldState.error?.message}
        >
            <TextBox
                onSubmitEditing={props.multiline ? undefined : submitForm}
                {...props}
                ref={(input) => {
                    ref(input);
                    if (inputRef) inputRef.current = input;
                }}
                value={value}
                isInvalid={fieldState.invalid}
                onBlur={onBlur}
                onChangeText={(text) => {
                    onChange(text);
                    onChangeText?.(text);
                }}
            />
        </Field>
    );
}

/** Holds the typed text; `buildInput` reads it with `readNumber`. */
export function NumberField<Values extends FieldValues>(
    props: TextFieldProps<Values>,
): ReactNode {
    return <TextField inputMode='decimal' autoComplete='off' {...props} />;
}

/** The initial text of a `NumberField`, with the language's decimal separator and no grouping. */
export function toNumberText(
    value: number | null | undefined,
    fractionDigitCount?: number,
): string {
    const text =
        (fractionDigitCount === undefined
            ? value?.toString()
            : value?.toFixed(fractionDigitCount)) ?? '';
    return useLocaleStore.getState().locale === 'ru'
        ? text.replace('.', ',')
        : text;
}
