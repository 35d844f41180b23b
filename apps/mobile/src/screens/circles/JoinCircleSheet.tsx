import { joinSchema } from '@marva/domain/circles/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/use-entry-form';
import { joinCircle } from '../../features/circles/mutations';

export function JoinCircleSheet(): ReactNode {
    const { t } = useTranslation();
    const form = useEntryForm({
        defaultValues: { code: '' },
        schema: joinSchema,
        buildInput: (values) => values,
        onSubmit: joinCircle,
    });
    return (
        <FormSheet
            form={form}
            title={t('circles.joinWithCode')}
            submitLabel={t('circles.join')}
        >
            <TextField
                control={form.control}
                name='code'
                label={t('circles.inviteCode')}
                hint={t('circles.inviteCodeHint')}
                isLarge
                autoFocus
                autoCapitalize='characters'
                autoCorrect={false}
                autoComplete='off'
            />
        </FormSheet>
    );
}
