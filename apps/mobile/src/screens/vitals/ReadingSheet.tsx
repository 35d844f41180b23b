import { toInstantNear, toLocalDateTime } from '@marva/domain/time/zoned-time';
import { addVital } from '@marva/domain/vitals/mutations';
import {
    MEAL_CONTEXTS,
    VITAL_TYPES,
    type VitalType,
} from '@marva/domain/vitals/records';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { DateTimeField } from '../../components/form/PickerFields';
import {
    NumberField,
    TextField,
    toNumberText,
} from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { getFirstName, useCircle } from '../../features/circles/queries';
import { useRecord } from '../../features/sync/queries';
import { deleteReading, saveReading } from '../../features/vitals/mutations';
import type { Reading } from '../../features/vitals/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { getNow } from '../../lib/clock';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { PressureFields } from './PressureFields';
import { parseVitalType, VITAL_ICONS } from './vital-types';

function ReadingForm({
    initialType,
    reading,
}: {
    initialType: VitalType;
    reading?: Reading;
}): ReactNode {
    const { t, timezone } = useFormatter();
    const name = getFirstName(useCircle().patientName);
    const newId = useNewId();
    const [initialInstant] = useState(() => reading?.takenAt ?? getNow());
    const form = useEntryForm({
        defaultValues: {
            type: initialType,
            value1: toNumberText(reading?.value1),
            value2: toNumberText(reading?.value2),
            pulse: '',
            mealContext: reading?.mealContext ?? null,
            note: reading?.note ?? '',
            ...toLocalDateTime(initialInstant, timezone),
        },
        schema: addVital.schema,
        buildInput: (
            { type, date, time, mealContext, note },
            { readNumber, readOptionalNumber },
        ) => ({
            id: reading?.id ?? newId,
            type,
            value1: readNumber('value1'),
            ...(type === 'bp' && {
                value2: readNumber('value2'),
                pulse: readOptionalNumber('pulse'),
            }),
            mealContext: type === 'glucose' ? mealContext : null,
            takenAt: toInstantNear(date, time, timezone, initialInstant),
            note,
        }),
        fieldsByPath: { takenAt: 'time' },
        onSubmit: (input) => saveReading(input, reading),
    });
    const { control } = form;
    const type = useWatch({ control, name: 'type' });

    return (
        <FormSheet
            form={form}
            title={t(reading ? 'vitals.correctTitle' : 'vitals.addTitle', {
                name,
            })}
            submitLabel={t('vitals.save')}
            deleteAction={
                reading && {
                    label: t('vitals.delete'),
                    onPress: () =>
                        deleteReading(reading.id, t('vitals.deleted')),
                }
            }
            onSaved={reading ? undefined : () => openScreen('Vitals', { type })}
        >
            {!reading && (
                <ChoiceField
                    control={control}
                    name='type'
                    label={t('vitals.type')}
                    columnCount={3}
                    choices={VITAL_TYPES.map((value) => ({
                        value,
                        label: t(`vitals.types.${value}`),
                        icon: VITAL_ICONS[value],
                    }))}
                    onSelect={() => form.clearErrors()}
                />
            )}
            {type === 'bp' ? (
                <PressureFields form={form} />
            ) : (
                <NumberField
                    key={type}
                    control={control}
                    name='value1'
                    label={t(
                        type === 'spo2'
                            ? 'vitals.oxygenLabel'
                            : `vitals.types.${type}`,
                    )}
                    suffix={t(`vitals.units.${type}`)}
                    isLarge
                    autoFocus
                />
            )}
            {type === 'bp' && !reading && (
                <NumberField
                    control={control}
                    name='pulse'
                    label={t('common.optionalField', {
                        label: t('vitals.types.pulse'),
                    })}
                    suffix={t('vitals.units.pulse')}
                />
            )}
            {type === 'glucose' && (
                <ChoiceField
                    control={control}
                    name='mealContext'
                    label={t('vitals.mealContext')}
                    choices={[
                        { value: null, label: t('common.notSet') },
                        ...MEAL_CONTEXTS.map((value) => ({
                            value,
                            label: t(`vitals.mealContexts.${value}`),
                        })),
                    ]}
                />
            )}
            <DateTimeField
                control={control}
                dateName='date'
                timeName='time'
                label={t('vitals.measured')}
            />
            <TextField
                control={control}
                name='note'
                label={t('common.optionalField', { label: t('common.note') })}
                placeholder={t('vitals.noteExample')}
            />
        </FormSheet>
    );
}

export function NewReadingSheet({
    params,
}: ScreenProps<'NewReading'>): ReactNode {
    return <ReadingForm initialType={parseVitalType(params?.type)} />;
}

export function CorrectReadingSheet({
    params,
}: ScreenProps<'CorrectReading'>): ReactNode {
    const { t } = useFormatter();
    const reading = useEditedRecord(useRecord('vital', params.id));
    return reading ? (
        <ReadingForm initialType={reading.type} reading={reading} />
    ) : (
        <MissingRecord title={t('vitals.title')} isSheet />
    );
}
