import { userPatchSchema } from '@marva/domain/users/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/use-entry-form';
import { updateUser } from '../../features/auth/account';
import { useSession } from '../../features/auth/queries';

export function DisplayNameSheet(): ReactNode {
    const { t } = useTranslation();
    const form = useEntryForm({
        defaultValues: { displayName: useSession().user.displayName },
        schema: userPatchSchema,
        buildInput: (values) => values,
        onSubmit: updateUser,
    });
    return (
        <FormSheet form={form} title={t('settings.changeName')}>
            <TextField
                control={form.control}
                name='displayName'
                label={t('auth.name')}
                hint={t('auth.nameHint')}
                autoFocus
                autoComplete='name'
                autoCapitalize='words'
            />
        </FormSheet>
    );
}
