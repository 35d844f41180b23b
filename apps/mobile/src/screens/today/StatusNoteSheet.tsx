import { setStatusNote } from '@marva/domain/circles/mutations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/use-entry-form';
import { saveStatusNote } from '../../features/circles/mutations';
import { getFirstName, useCircle } from '../../features/circles/queries';

export function StatusNoteSheet(): ReactNode {
    const { t } = useTranslation();
    const { patientName, statusNote, statusNoteAt } = useCircle();
    const form = useEntryForm({
        defaultValues: { statusNote },
        schema: setStatusNote.schema,
        buildInput: (values) => values,
        onSubmit: (input) => saveStatusNote(input.statusNote, statusNoteAt),
    });
    return (
        <FormSheet
            form={form}
            title={t('today.statusTitle', { name: getFirstName(patientName) })}
        >
            <TextField
                control={form.control}
                name='statusNote'
                label={t('today.statusNote')}
                hint={t('today.statusHint')}
                placeholder={t('today.statusExample')}
                multiline
                autoFocus
            />
        </FormSheet>
    );
}
