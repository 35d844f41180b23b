import {
    isSystolicComplete,
    splitPressureInput,
    stripPressureSeparator,
} from '@marva/domain/vitals/pressure-input';
import type { MealContext, VitalType } from '@marva/domain/vitals/records';
import { use, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { FieldPair } from '../../components/form/Field';
import { SubmitContext } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/TextField';
import type { EntryForm } from '../../components/form/use-entry-form';

interface ReadingFormValues {
    type: VitalType;
    value1: string;
    value2: string;
    pulse: string;
    mealContext: MealContext | null;
    note: string;
    date: string;
    time: string;
}

/** Systolic and diastolic, typed in one run: `12080`, `120/80` and `120`, Tab, `80` give the same result. */
export function PressureFields({
    form,
}: {
    form: EntryForm<ReadingFormValues>;
}): ReactNode {
    const { t } = useTranslation();
    const submitForm = use(SubmitContext);
    const systolicRef = useRef<TextInput>(null);
    const diastolicRef = useRef<TextInput>(null);
    /** True from an automatic advance until the next key. */
    const hasJustAdvancedRef = useRef(false);

    const focusDiastolic = (): void => diastolicRef.current?.focus();
    const handleSystolicChange = (text: string): void => {
        const pair = splitPressureInput(text);
        if (pair) {
            const options = {
                shouldDirty: true,
                shouldValidate: form.formState.isSubmitted,
            };
            form.setValue('value2', pair.diastolic, options);
            form.setValue('value1', pair.systolic, options);
        }
        if (pair || (isSystolicComplete(text) && !form.getValues('value2'))) {
            hasJustAdvancedRef.current = true;
            focusDiastolic();
        }
    };
    const handleDiastolicKey = (event: TextInputKeyPressEvent): void => {
        const { key } = event.nativeEvent;
        if (!form.getValues('value2')) {
            if (key === 'Backspace') systolicRef.current?.focus();
            if (key === 'Tab' && hasJustAdvancedRef.current)
                event.preventDefault();
        }
        hasJustAdvancedRef.current = false;
    };

    const fieldProps = {
        control: form.control,
        inputMode: 'numeric',
        blurOnSubmit: false,
        isFlexible: true,
        isLarge: true,
    } as const;
    return (
        <FieldPair>
            <NumberField
                {...fieldProps}
                name='value1'
                inputRef={systolicRef}
                label={t('vitals.systolic')}
                hint={t('vitals.systolicHint')}
                autoFocus
                onChangeText={handleSystolicChange}
                onSubmitEditing={focusDiastolic}
            />
            <NumberField
                {...fieldProps}
                name='value2'
                inputRef={diastolicRef}
                label={t('vitals.diastolic')}
                hint={t('vitals.diastolicHint')}
                onChangeText={(text) =>
                    form.setValue('value2', stripPressureSeparator(text))
                }
                onKeyPress={handleDiastolicKey}
                onSubmitEditing={() =>
                    form.getValues('value2') && submitForm?.()
                }
            />
        </FieldPair>
    );
}
