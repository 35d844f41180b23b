import {
    buildBaseLine,
    countMonthDays,
} from '@marva/domain/payroll/calculate-payslip';
import { basePaySchema } from '@marva/domain/payroll/payslip-mutations';
import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField, toNumberText } from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { saveDraft } from '../../features/payroll/mutations';
import { usePayrollMonth } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { DraftSheet, type DraftFormProps } from './DraftSheet';

function BasePayForm({
    caregiver,
    month,
    subtitle,
}: DraftFormProps): ReactNode {
    const { t, formatMoney } = useFormatter();
    const { draft, calculation } = usePayrollMonth(caregiver, month);
    const suggestion = buildBaseLine(
        { ...caregiver, ...calculation.terms },
        month,
    );
    const expectedValues = useEditedRecord({ basePay: calculation.basePay });
    const form = useEntryForm({
        defaultValues: {
            basePay: toNumberText(calculation.basePay ?? suggestion.amount),
        },
        schema: basePaySchema,
        buildInput(_values, { readOptionalNumber }) {
            const basePay = readOptionalNumber('basePay');
            return {
                basePay: basePay === suggestion.amount ? null : basePay,
            };
        },
        onSubmit: (changes) =>
            saveDraft(draft ?? calculation, { ...changes, expectedValues }),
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
