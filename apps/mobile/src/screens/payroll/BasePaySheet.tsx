import {
    buildBaseLine,
    countMonthDays,
} from '@marva/domain/payroll/calculate-payslip';
import { savePayslip } from '@marva/domain/payroll/payslip-mutations';
import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField, toNumberText } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { usePayrollMonth } from '../../features/payroll/queries';
import { submitMutation } from '../../features/sync/mutations';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { DraftSheet, type DraftFormProps } from './DraftSheet';

function BasePayForm({
    caregiver,
    month,
    subtitle,
}: DraftFormProps): ReactNode {
    const { t, formatMoney } = useFormatter();
    const newId = useNewId();
    const { draft, calculation } = usePayrollMonth(caregiver, month);
    const suggestion = buildBaseLine(caregiver, month);
    const form = useEntryForm({
        defaultValues: {
            basePay: toNumberText(calculation.basePay ?? suggestion.amount),
        },
        schema: savePayslip.schema,
        buildInput(_values, { readOptionalNumber }) {
            const basePay = readOptionalNumber('basePay');
            return {
                ...calculation,
                id: draft?.id ?? newId,
                basePay: basePay === suggestion.amount ? null : basePay,
            };
        },
        onSubmit: (input) => submitMutation(savePayslip, input),
    });
    return (
        <FormSheet
            form={form}
            title={t('payroll.rows.base')}
            subtitle={subtitle}
        >
            <NumberField
                control={form.control}
                name='basePay'
                label={t('payroll.payslip.basePay')}
                hint={t('payroll.payslip.basePayHint', {
                    share: t('payroll.rows.dayShare', {
                        days: suggestion.quantity,
                        total: countMonthDays(month),
                    }),
                    amount: formatMoney(suggestion.amount),
                })}
                suffix='₪'
                isLarge
                autoFocus
            />
        </FormSheet>
    );
}

export function BasePaySheet({
    params,
}: ScreenProps<'PayslipBasePay'>): ReactNode {
    return (
        <DraftSheet
            params={params}
            renderForm={(props) => <BasePayForm {...props} />}
        />
    );
}
