import { userPatchSchema } from '@marva/domain/users/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import {
    useEntryForm,
    type EntryForm,
} from '../../components/form/use-entry-form';
import { updateUser } from '../../features/auth/account';
import { useSession } from '../../features/auth/queries';

type DisplayNameForm = EntryForm<{ displayName: string }>;

export function useDisplayNameForm(): DisplayNameForm {
    return useEntryForm({
        defaultValues: { displayName: useSession().user.displayName },
        schema: userPatchSchema,
        buildInput: (values) => values,
        onSubmit: updateUser,
    });
}

export function DisplayNameField({
    form,
}: {
    form: DisplayNameForm;
}): ReactNode {
    const { t } = useTranslation();
    return (
        <TextField
            control={form.control}
            name='displayName'
            label={t('auth.name')}
            hint={t('auth.nameHint')}
            autoFocus
            autoComplete='name'
            autoCapitalize='words'
        />
    );
}
