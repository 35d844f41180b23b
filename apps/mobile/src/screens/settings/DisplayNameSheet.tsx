import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form/FormSheet';
import { DisplayNameField, useDisplayNameForm } from '../auth/DisplayNameField';

export function DisplayNameSheet(): ReactNode {
    const { t } = useTranslation();
    const form = useDisplayNameForm();
    return (
        <FormSheet form={form} title={t('settings.changeName')}>
            <DisplayNameField form={form} />
        </FormSheet>
    );
}
