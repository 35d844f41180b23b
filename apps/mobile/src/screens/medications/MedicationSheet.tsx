import { addMedication } from '@marva/domain/medications/mutations';
import { FREQUENCIES } from '@marva/domain/medications/records';
import {
    isCurrentMedication,
    isSameText,
    normalizeSchedule,
} from '@marva/domain/medications/schedule';
import { parseDecimalInput } from '@marva/domain/validation/decimal-input';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
    ChoiceField,
    SwitchField,
    WeekdayField,
} from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerFields';
import {
    NumberField,
    TextField,
    toNumberText,
} from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Banner } from '../../components/ui/Banner';
import { useCircle } from '../../features/circles/queries';
import {
    deleteMedication,
    saveMedication,
} from '../../features/medications/mutations';
import {
    useGivenSummary,
    useMedications,
    type Medication,
} from '../../features/medications/queries';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { SchedulePreview } from './SchedulePreview';
import { TimesField } from './TimesField';

/** Two entries of one medication would schedule each dose twice. */
function DuplicateNameBanner({
    id,
    name,
}: {
    id: string;
    name: string;
}): ReactNode {
    const { t, today } = useFormatter();
    const duplicate = useMedications().find(
        (other) =>
            other.id !== id &&
            isCurrentMedication(other, today) &&
            isSameText(other.name, name),
    );
    return duplicate ? (
        <Banner
            tone='warning'
            text={t('medications.form.duplicateName', {
                name: duplicate.name,
                doseText: duplicate.doseText,
            })}
        />
    ) : null;
}

function MedicationForm({
    medication,
}: {
    medication?: Medication;
}): ReactNode {
    const { t, today, locale } = useFormatter();
    const newId = useNewId();
    const id = medication?.id ?? newId;
    const hasGivenDose = useGivenSummary(id).last !== undefined;
    const form = useEntryForm({
        defaultValues: {
            name: medication?.name ?? '',
            doseText: medication?.doseText ?? '',
            frequency: medication?.frequency ?? 'daily',
            times: medication?.times.length ? medication.times : ['08:00'],
            repeatDays: medication?.repeatDays ?? [],
            intervalDays: toNumberText(medication?.intervalDays ?? 2),
            startDate: medication?.startDate ?? today,
            endDate: medication?.endDate ?? null,
            notifyOnMiss: medication?.notifyOnMiss ?? true,
        },
        schema: addMedication.schema,
        buildInput: (values, { readNumber }) => ({
            ...values,
            ...normalizeSchedule({
                ...values,
                intervalDays:
                    values.frequency === 'interval'
                        ? readNumber('intervalDays')
                        : null,
            }),
            id,
        }),
        onSubmit: (input) => saveMedication(input, medication),
    });
    const { control } = form;
    const values = useWatch({ control, compute: (current) => current });
    const interval = parseDecimalInput(values.intervalDays, locale);
    const schedule = normalizeSchedule({
        ...values,
        intervalDays: 'value' in interval ? interval.value : 0,
    });
    const isScheduled = schedule.frequency !== 'asNeeded';
    const preview = (
        <SchedulePreview
            medication={medication}
            schedule={schedule}
            doseText={values.doseText}
        />
    );

    return (
        <FormSheet
            form={form}
            title={t(
                medication
                    ? 'medications.form.editTitle'
                    : 'medications.form.addTitle',
            )}
            subtitle={useCircle().patientName}
            submitLabel={t('medications.form.save')}
            notice={medication && preview}
            deleteAction={
                medication &&
                !hasGivenDose && {
                    label: t('medications.delete'),
                    onPress: () =>
                        deleteMedication(id, t('medications.deleted')),
                }
            }
        >
            <TextField
                control={control}
                name='name'
                label={t('medications.form.name')}
                autoCorrect={false}
                autoFocus={!medication}
            />
            <DuplicateNameBanner id={id} name={values.name} />
            <TextField
                control={control}
                name='doseText'
                label={t('medications.form.doseText')}
                placeholder={t('medications.form.doseExample')}
                hint={medication && t('medications.form.doseHint')}
                autoCorrect={false}
            />
            <ChoiceField
                control={control}
                name='frequency'
                label={t('medications.form.frequency')}
                columnCount={2}
                choices={FREQUENCIES.map((value) => ({
                    value,
                    label: t(`medications.frequencies.${value}`),
                }))}
            />
            {schedule.frequency === 'weekdays' && (
                <WeekdayField
                    control={control}
                    name='repeatDays'
                    label={t('medications.form.repeatDays')}
                />
            )}
            {schedule.frequency === 'interval' && (
                <NumberField
                    control={control}
                    name='intervalDays'
                    inputMode='numeric'
                    label={t('medications.form.intervalDays')}
                    hint={t('medications.form.intervalHint')}
                />
            )}
            {isScheduled && (
                <TimesField
                    control={control}
                    name='times'
                    label={t('medications.form.times')}
                />
            )}
            {!medication && preview}
            <PickerField
                control={control}
                name='startDate'
                mode='date'
                label={t('medications.form.startDate')}
            />
            <PickerField
                control={control}
                name='endDate'
                mode='date'
                label={t('medications.form.endDate')}
                placeholder={t('medications.form.noEndDate')}
                isClearable
            />
            {isScheduled && (
                <SwitchField
                    control={control}
                    name='notifyOnMiss'
                    label={t('medications.form.notifyOnMiss')}
                    hint={t('medications.form.notifyHint')}
                />
            )}
        </FormSheet>
    );
}

export function NewMedicationSheet(): ReactNode {
    return <MedicationForm />;
}

export function EditMedicationSheet({
    params,
}: ScreenProps<'EditMedication'>): ReactNode {
    const { t } = useFormatter();
    const medication = useEditedRecord(useRecord('medication', params.id));
    return medication ? (
        <MedicationForm medication={medication} />
    ) : (
        <MissingRecord title={t('medications.form.editTitle')} isSheet />
    );
}
