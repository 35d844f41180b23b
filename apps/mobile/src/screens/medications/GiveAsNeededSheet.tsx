import { giveAsNeededDose } from '@marva/domain/medications/dose-mutations';
import { toInstantNear, toLocalDateTime } from '@marva/domain/time/zoned-time';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { DateTimeField } from '../../components/form/PickerFields';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { ListCard } from '../../components/ui/Card';
import { useCircle } from '../../features/circles/queries';
import { saveAsNeededDose } from '../../features/medications/mutations';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { getNow } from '../../lib/clock';
import type { ScreenProps } from '../../navigation/area';
import { AsNeededRow } from './AsNeededRow';
import { OutdatedDosesBanner } from './OutdatedDosesBanner';

export function GiveAsNeededSheet({
    params,
}: ScreenProps<'GiveAsNeeded'>): ReactNode {
    const { t, timezone } = useFormatter();
    const { patientName } = useCircle();
    const medication = useRecord('medication', params.id);
    const id = useNewId();
    const [openedAt] = useState(getNow);
    const form = useEntryForm({
        defaultValues: { note: '', ...toLocalDateTime(openedAt, timezone) },
        schema: giveAsNeededDose.schema,
        buildInput: ({ date, time, note }) => ({
            id,
            medicationId: params.id,
            doseText: medication?.doseText,
            actedAt: toInstantNear(date, time, timezone, openedAt),
            note,
        }),
        fieldsByPath: { actedAt: 'time' },
        onSubmit: saveAsNeededDose,
    });
    if (!medication)
        return <MissingRecord title={t('medications.giveNow')} isSheet />;
    return (
        <FormSheet
            form={form}
            title={t('medications.giveNow')}
            subtitle={patientName}
            submitLabel={t('medications.mark.given.submit')}
        >
            <OutdatedDosesBanner />
            <ListCard>
                <AsNeededRow medication={medication} isInSheet />
            </ListCard>
            <DateTimeField
                control={form.control}
                dateName='date'
                timeName='time'
                label={t('medications.dose.timeGiven')}
            />
            <TextField
                control={form.control}
                name='note'
                label={t('common.optionalField', {
                    label: t('medications.dose.reason'),
                })}
                placeholder={t('medications.asNeededExample')}
            />
        </FormSheet>
    );
}
