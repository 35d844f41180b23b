import { DOCUMENT_KINDS } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PickerField } from '../../components/form/PickerFields';
import { NumberField } from '../../components/form/TextField';
import { useFormatter } from '../../i18n/use-formatter';
import type { CaregiverFieldsProps } from './caregiver-form-values';

export const CONTRIBUTION_FIELDS = [
    'employerSsPct',
    'employeeDeductPct',
    'setAsidePct',
] as const;
export const LEAVE_FIELDS = [
    'leaveDaysPerYear',
    'priorLeaveDays',
    'holidaysPerYear',
] as const;
export const EXPIRY_FIELDS = DOCUMENT_KINDS.map(
    (kind) => `${kind}ExpiryDate` as const,
);

export function ContributionFields({ form }: CaregiverFieldsProps): ReactNode {
    const { t } = useFormatter();
    return CONTRIBUTION_FIELDS.map((name) => (
        <NumberField
            key={name}
            control={form.control}
            name={name}
            label={t(`payroll.fields.${name}`)}
            hint={t(`payroll.form.${name}Hint`)}
            suffix='%'
        />
    ));
}

export function LeaveFields({ form }: CaregiverFieldsProps): ReactNode {
    const { t } = useFormatter();
    return LEAVE_FIELDS.map((name) => (
        <NumberField
            key={name}
            control={form.control}
            name={name}
            label={t(`payroll.fields.${name}`)}
            hint={
                name === 'holidaysPerYear'
                    ? undefined
                    : t(`payroll.form.${name}Hint`)
            }
        />
    ));
}

export function OptionalDateField({
    form,
    name,
    hint,
}: CaregiverFieldsProps & {
    name: (typeof EXPIRY_FIELDS)[number] | 'endDate';
    hint?: string;
}): ReactNode {
    const { t } = useFormatter();
    return (
        <PickerField
            control={form.control}
            name={name}
            mode='date'
            label={t(`payroll.fields.${name}`)}
            hint={hint}
            placeholder={t('common.notSet')}
            isClearable
        />
    );
}

export function DocumentFields({ form }: CaregiverFieldsProps): ReactNode {
    const { t } = useFormatter();
    const isActive = useWatch({ control: form.control, name: 'active' });
    return (
        <>
            {EXPIRY_FIELDS.map((name) => (
                <OptionalDateField
                    key={name}
                    form={form}
                    name={name}
                    hint={
                        name === EXPIRY_FIELDS.at(-1)
                            ? t('payroll.documents.noticeHint')
                            : undefined
                    }
                />
            ))}
            {isActive && <OptionalDateField form={form} name='endDate' />}
        </>
    );
}
