import { adjustmentSchema } from '@marva/domain/payroll/payslip-mutations';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import {
    NumberField,
    TextField,
    toNumberText,
} from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { saveDraft } from '../../features/payroll/mutations';
import {
    ADJUSTMENT_TYPES,
    getAdjustmentType,
} from '../../features/payroll/payslip-rows';
import { usePayrollMonth } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { confirmAction } from '../../stores/feedback-store';
import { DraftSheet, type DraftFormProps } from './DraftSheet';

function AdjustmentForm({
    caregiver,
    month,
    subtitle,
    params,
}: DraftFormProps & ScreenProps<'PayslipAdjustment'>): ReactNode {
    const { t } = useFormatter();
    const { draft, calculation } = usePayrollMonth(caregiver, month);
    const original = useEditedRecord(
        draft?.adjustments.find(({ id }) => id === params.adjustmentId),
    );
    const newId = useNewId();
    const id = original?.id ?? newId;
    const isLeavePay = original?.isLeavePay ?? params.preset === 'leavePay';
    const expectedValues = { adjustments: original ? [original] : [] };

    async function deleteAdjustment(): Promise<boolean> {
        const isConfirmed = await confirmAction({
            title: t('payroll.adjustments.deleteTitle'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed)
            await saveDraft(draft ?? calculation, {
                removedAdjustmentId: id,
                expectedValues,
            });
        return isConfirmed;
    }

    const form = useEntryForm({
        defaultValues: {
            type: original ? getAdjustmentType(original) : 'addition',
            amount: toNumberText(original && Math.abs(original.amount)),
            label: original?.label ?? '',
        },
        schema: adjustmentSchema,
        buildInput: ({ type, label }, { readNumber }) => ({
            id,
            kind: type === 'unpaid' ? 'addition' : type,
            amount:
                type === 'unpaid'
                    ? -Math.abs(readNumber('amount'))
                    : readNumber('amount'),
            label,
            ...(isLeavePay && type === 'addition' && { isLeavePay }),
        }),
        fieldsByPath: { adjustments: 'amount', month: 'amount' },
        onSubmit: (adjustment) =>
            saveDraft(draft ?? calculation, {
                changedAdjustments: [adjustment],
                expectedValues,
            }),
    });
    const { control } = form;
    const type = useWatch({ control, name: 'type' });
    return (
        <FormSheet
            form={form}
            title={t(
                isLeavePay
                    ? 'payroll.adjustments.leavePay'
                    : 'payroll.adjustments.title',
            )}
            subtitle={subtitle}
            deleteAction={
                original && {
                    label: t('payroll.adjustments.delete'),
                    onPress: deleteAdjustment,
                }
            }
        >
            <ChoiceField
                control={control}
                name='type'
                label={t('payroll.shift.kind')}
                hint={t(`payroll.adjustments.hints.${type}`)}
                columnCount={2}
                choices={ADJUSTMENT_TYPES.map((value) => ({
                    value,
                    label: t(`payroll.adjustments.types.${value}`),
                }))}
            />
            <NumberField
                control={control}
                name='amount'
                label={t('payroll.adjustments.amount')}
                suffix='₪'
                isLarge
            />
            <TextField
                control={control}
                name='label'
                label={t('common.optionalField', {
                    label: t('payroll.adjustments.label'),
                })}
                hint={t('payroll.adjustments.labelHint')}
            />
        </FormSheet>
    );
}

export function AdjustmentSheet({
    params,
}: ScreenProps<'PayslipAdjustment'>): ReactNode {
    return (
        <DraftSheet
            params={params}
            renderForm={(props) => (
                <AdjustmentForm {...props} params={params} />
            )}
        />
    );
}
