import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError, SubmitContext } from '../../components/form/FormSheet';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { signOut } from '../../features/auth/session';
import { DisplayNameField, useDisplayNameForm } from './DisplayNameField';

/** Shown when the sign-in provider supplied no name. */
export function NameScreen(): ReactNode {
    const { t } = useTranslation();
    const form = useDisplayNameForm();
    return (
        <Screen title={t('auth.nameTitle')} syncBanners='none'>
            <Card>
                <SubmitContext value={form.submitForm}>
                    <DisplayNameField form={form} />
                </SubmitContext>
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
