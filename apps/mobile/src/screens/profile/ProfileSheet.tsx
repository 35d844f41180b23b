import { updateProfile } from '@marva/domain/profile/mutations';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form/FormSheet';
import {
    NumberField,
    TextField,
    toNumberText,
} from '../../components/form/TextField';
import { TimezoneField } from '../../components/form/TimezoneField';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useCircle } from '../../features/circles/queries';
import { saveProfile } from '../../features/profile/mutations';

export function ProfileSheet(): ReactNode {
    const { t } = useTranslation();
    const [original] = useState(useCircle());
    const { patientName, birthYear, allergies, conditions, timezone } =
        original;
    const form = useEntryForm({
        defaultValues: {
            patientName,
            birthYear: toNumberText(birthYear),
            allergies,
            conditions,
            timezone,
        },
        schema: updateProfile.schema,
        buildInput: (values, { readOptionalNumber }) => ({
            ...values,
            birthYear: readOptionalNumber('birthYear'),
        }),
        onSubmit: (input) => saveProfile(input, original),
    });
    const { control } = form;
    const hasNewTimezone = useWatch({ control, name: 'timezone' }) !== timezone;
    const markOptional = (label: string): string =>
        t('common.optionalField', { label });
    return (
        <FormSheet form={form} title={t('profile.edit')} subtitle={patientName}>
            <TextField
                control={control}
                name='patientName'
                label={t('circles.patientName')}
                autoCapitalize='words'
            />
            <NumberField
                control={control}
                name='birthYear'
                label={markOptional(t('circles.birthYear'))}
                inputMode='numeric'
            />
            <TextField
                control={control}
                name='allergies'
                label={markOptional(t('profile.allergies'))}
                placeholder={t('profile.allergiesExample')}
                multiline
            />
            <TextField
                control={control}
                name='conditions'
                label={markOptional(t('circles.conditions'))}
                multiline
            />
            <TimezoneField
                control={control}
                name='timezone'
                label={t('circles.timezone')}
                hint={t(
                    hasNewTimezone
                        ? 'profile.timezoneChange'
                        : 'circles.timezoneHint',
                )}
            />
        </FormSheet>
    );
}
