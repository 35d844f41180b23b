import { userPatchSchema } from '@marva/domain/users/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/use-entry-form';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { updateUser } from '../../features/auth/account';
import { signOut } from '../../features/auth/session';

/** Shown when the sign-in provider supplied no name. */
export function NameScreen(): ReactNode {
    const { t } = useTranslation();
    const form = useEntryForm({
        defaultValues: { displayName: '' },
        schema: userPatchSchema,
        buildInput: (values) => values,
        onSubmit: updateUser,
    });
    return (
        <Screen title={t('auth.nameTitle')} syncBanners='none'>
            <Card>
                <TextField
                    control={form.control}
                    name='displayName'
                    label={t('auth.name')}
                    hint={t('auth.nameHint')}
                    autoFocus
                    autoComplete='name'
                    autoCapitalize='words'
                    onSubmitEditing={form.submitForm}
                />
                <FormError form={form} />
                <Button
                    label={t('common.continue')}
                    onPress={form.submitForm}
                />
            </Card>
            <Button
                variant='text'
                label={t('auth.useAnotherAccount')}
                onPress={() => signOut()}
            />
        </Screen>
    );
}
