import { CAREGIVER_ORIGINS } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, SwitchField } from '../../components/form/ChoiceFields';
import { Field } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerFields';
import { TextField } from '../../components/form/TextField';
import { Button } from '../../components/ui/Button';
import { useLinkableMembers } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type {
    CaregiverFieldsProps,
    CaregiverValues,
} from './caregiver-form-values';
import { OptionalDateField } from './OptionalFields';

/** Links a member's account, or offers an invite while there is none to link. */
export function AccountField({
    form,
    caregiver,
}: CaregiverFieldsProps): ReactNode {
    const { t } = useFormatter();
    const accounts = useLinkableMembers(caregiver);
    const label = t('payroll.fields.userId');
    if (accounts.length === 0) {
        return (
            <Field label={label} hint={t('payroll.form.noAccountHint')}>
                <Button
                    isCompact
                    variant='outline'
                    icon='person-add-outline'
                    label={t('payroll.form.invite')}
                    onPress={() => openScreen('Invite', { role: 'caregiver' })}
                />
            </Field>
        );
    }

    function fillName(userId: string | null): void {
        const account = accounts.find(({ id }) => id === userId);
        if (account && !form.getValues('name'))
            form.setValue('name', account.displayName, {
                shouldValidate: true,
            });
    }
    return (
        <ChoiceField<CaregiverValues, string | null>
            control={form.control}
            name='userId'
            label={label}
            hint={t('payroll.form.userIdHint')}
            choices={[
                { value: null, label: t('payroll.form.noAccount') },
                ...accounts.map(({ id, displayName }) => ({
                    value: id,
                    label: displayName,
                })),
            ]}
            onSelect={fillName}
        />
    );
}

export function IdentityFields({
    form,
    caregiver,
}: CaregiverFieldsProps): ReactNode {
    const { t } = useFormatter();
    const { control } = form;
    const hasLinkableMember = useLinkableMembers(caregiver).length > 0;
    const isActive = useWatch({ control, name: 'active' });
    return (
        <>
            <TextField
                control={control}
                name='name'
                label={t('payroll.fields.name')}
                autoCapitalize='words'
            />
            {hasLinkableMember && (
                <AccountField form={form} caregiver={caregiver} />
            )}
            <ChoiceField
                control={control}
                name='origin'
                label={t('payroll.fields.origin')}
                columnCount={2}
                choices={CAREGIVER_ORIGINS.map((value) => ({
                    value,
                    label: t(`payroll.origins.${value}`),
                }))}
            />
            <PickerField
                control={control}
                name='startDate'
                mode='date'
                label={t('payroll.fields.startDate')}
            />
            {caregiver && (
                <SwitchField
                    control={control}
                    name='active'
                    label={t('payroll.fields.active')}
                    hint={t('payroll.form.activeHint')}
                />
            )}
            {!isActive && <OptionalDateField form={form} name='endDate' />}
        </>
    );
}
