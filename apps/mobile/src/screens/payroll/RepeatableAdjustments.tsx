import { listRepeatableAdjustments } from '@marva/domain/payroll/payslip-history';
import type {
    Adjustment,
    PayslipCalculation,
} from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CARD_PADDING, ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { saveDraft } from '../../features/payroll/mutations';
import { describeAdjustment } from '../../features/payroll/payslip-rows';
import { usePayslips } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** Offers last month's adjustments for `payslip`: the stored draft, or the calculation before there is one. */
export function RepeatableAdjustments({
    payslip,
}: {
    payslip: PayslipCalculation;
}): ReactNode {
    const formatter = useFormatter();
    const { t, joinParts, formatMoney } = formatter;
    const adjustments = listRepeatableAdjustments(
        usePayslips(payslip.caregiverId),
        payslip,
    );
    if (adjustments.length === 0) return null;

    const addAdjustments = (changedAdjustments: Adjustment[]): Promise<void> =>
        saveDraft(payslip, {
            changedAdjustments,
            expectedValues: { adjustments: [] },
        });
    return (
        <ListCard>
            <AppText
                variant='section'
                color='secondary'
                style={{ padding: CARD_PADDING }}
            >
                {t('payroll.adjustments.lastMonth')}
            </AppText>
            {adjustments.map((adjustment) => {
                const { label, detail } = describeAdjustment(
                    formatter,
                    adjustment,
                );
                return (
                    <ListRow
                        key={adjustment.id}
                        title={label}
                        subtitle={joinParts(
                            detail,
                            formatMoney(adjustment.amount),
                        )}
                        trailing={
                            <IconButton
                                icon='add'
                                color='brand'
                                label={t('payroll.adjustments.addAgain', {
                                    label,
                                })}
                                onPress={() => addAdjustments([adjustment])}
                            />
                        }
                    />
                );
            })}
            {adjustments.length > 1 && (
                <Button
                    variant='text'
                    label={t('payroll.adjustments.addAll')}
                    onPress={() => addAdjustments(adjustments)}
                />
            )}
        </ListCard>
    );
}
