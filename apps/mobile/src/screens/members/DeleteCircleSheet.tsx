import { circleDeletionSchema } from '@marva/domain/members/circle-deletion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { MessageCard } from '../../components/ui/MessageCard';
import { deleteCircle } from '../../features/members/mutations';
import { useManagedCircleName } from '../../features/members/queries';
import type { ScreenProps } from '../../navigation/area';

export function DeleteCircleSheet({
    params: { circleId },
}: ScreenProps<'DeleteCircle'>): ReactNode {
    const { t } = useTranslation();
    const name = useEditedRecord(useManagedCircleName(circleId));
    const form = useEntryForm({
        defaultValues: { patientName: '' },
        schema: circleDeletionSchema,
        buildInput: (values) => values,
        onSubmit: (input) => deleteCircle(circleId, input),
    });
    const title = t('members.deleteCircle');
    if (!name)
        return (
            <Sheet title={title}>
                <MessageCard
                    icon='lock-closed-outline'
                    tone='neutral'
                    title={t('common.noAccess')}
                />
            </Sheet>
        );
    return (
        <FormSheet
            form={form}
            title={title}
            subtitle={name}
            submitLabel={t('members.deleteForEveryone')}
            isDestructive
        >
            <AppText color='secondary'>
                {t('members.deleteCircleMessage')}
            </AppText>
            <TextField
                control={form.control}
                name='patientName'
                label={t('members.typeName', { name })}
                autoCorrect={false}
                autoComplete='off'
            />
        </FormSheet>
    );
}
