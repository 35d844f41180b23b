import { newCircleSchema } from '@marva/domain/circles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField, TextField } from '../../components/form/TextField';
import { TimezoneField } from '../../components/form/TimezoneField';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { createCircle } from '../../features/circles/mutations';
import { getDeviceTimezone } from '../../lib/clock';

export function CircleFormSheet(): ReactNode {
    const { t } = useTranslation();
    const id = useNewId();
    const form = useEntryForm({
        defaultValues: {
            patientName: '',
            birthYear: '',
            conditions: '',
            timezone: getDeviceTimezone(),
        },
        schema: newCircleSchema,
        buildInput: (values, { readOptionalNumber }) => ({
            ...values,
            id,
            birthYear: readOptionalNumber('birthYear'),
        }),
        onSubmit: createCircle,
    });
    const { control } = form;
    return (
        <FormSheet
            form={form}
            title={t('circles.newTitle')}
            submitLabel={t('circles.create')}
        >
            <TextField
                control={control}
                name='patientName'
                label={t('circles.patientName')}
                hint={t('circles.patientNameHint')}
                autoFocus
                autoCapitalize='words'
            />
            <NumberField
                control={control}
                name='birthYear'
                label={t('common.optionalField', {
                    label: t('circles.birthYear'),
                })}
                inputMode='numeric'
            />
            <TextField
                control={control}
                name='conditions'
                label={t('common.optionalField', {
                    label: t('circles.conditions'),
                })}
                multiline
            />
            <TimezoneField
                control={control}
                name='timezone'
                label={t('circles.timezone')}
                hint={t('circles.timezoneHint')}
            />
        </FormSheet>
    );
}
