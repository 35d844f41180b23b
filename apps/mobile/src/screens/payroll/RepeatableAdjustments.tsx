import { listRepeatableAdjustments } from '@marva/domain/payroll/payslip-history';
import type {
    Adjustment,
    PayslipCalculation,
} from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { saveDraft } from '../../features/payroll/mutations';
import { getAdjustmentType } from '../../features/payroll/payslip-rows';
import { usePayslips } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** Offers last month's adjustments for `payslip`: the stored draft, or the calculation before there is one. */
export function RepeatableAdjustments({
    payslip,
}: {
    payslip: PayslipCalculation;
}): ReactNode {
    const { t, joinParts, formatMoney } = useFormatter();
    const adjustments = listRepeatableAdjustments(
        usePayslips(payslip.caregiverId),
        payslip,
    );
    if (adjustments.length === 0) return null;

    const addAdjustments = (changedAdjustments: Adjustment[]): Promise<void> =>
        saveDraft(payslip, { changedAdjustments });
    return (
        <Section
            title={t('payroll.adjustments.lastMonth')}
            action={
                adjustments.length > 1
                    ? {
                          label: t('payroll.adjustments.addAll'),
                          onPress: () => addAdjustments(adjustments),
                      }
                    : undefined
            }
        >
            <ListCard>
                {adjustments.map((adjustment, index) => (
                    <ListRow
                        key={index}
                        title={adjustment.label}
                        subtitle={joinParts(
                            t(
                                `payroll.adjustments.types.${getAdjustmentType(adjustment)}`,
                            ),
                            formatMoney(adjustment.amount),
                        )}
                        trailing={
                            <IconButton
                                icon='add'
                                color='brand'
                                label={t('payroll.adjustments.addAgain', {
                                    label: adjustment.label,
                                })}
                                onPress={() => addAdjustments([adjustment])}
                            />
                        }
                    />
                ))}
            </ListCard>
        </Section>
    );
}
