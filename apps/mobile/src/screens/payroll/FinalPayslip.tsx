import type { Payslip } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { StackableRow } from '../../components/ui/Stack';
import { useMemberNames } from '../../features/circles/queries';
import {
    saveDraft,
    savePayslipExpense,
} from '../../features/payroll/mutations';
import { buildPayslipRows } from '../../features/payroll/payslip-rows';
import { useHasExpense } from '../../features/payroll/queries';
import { stripIsolates } from '../../i18n/bidi';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { confirmAction } from '../../stores/feedback-store';
import { RatesBanner } from './CaregiverBanners';
import { FigureList } from './FigureList';
import { AwaitingShiftsBanner, ChangedHoursBanner } from './PayslipBanners';

export function FinalContent({
    payslip,
    isSuperseded,
}: {
    payslip: Payslip;
    isSuperseded: boolean;
}): ReactNode {
    const formatter = useFormatter();
    const { t, joinParts, formatDateTime } = formatter;
    const getMemberName = useMemberNames();
    const hasExpense = useHasExpense(payslip);
    const { caregiverId, month, finalizedAt } = payslip;
    const rows = buildPayslipRows(formatter, payslip);
    return (
        <>
            <Banner
                tone='neutral'
                icon='lock-closed-outline'
                text={joinParts(
                    t('payroll.payslip.finalizedBy', {
                        name: getMemberName(payslip.finalizedBy),
                    }),
                    finalizedAt && formatDateTime(finalizedAt),
                )}
            />
            {isSuperseded ? (
                <Banner
                    tone='warning'
                    icon='swap-horizontal'
                    text={t('payroll.payslip.supersededNote')}
                    action={{
                        label: t('payroll.payslip.open'),
                        onPress: () =>
                            openScreen('Payroll', { id: caregiverId, month }),
                    }}
                />
            ) : (
                <>
                    {hasExpense && (
                        <Banner
                            tone='success'
                            icon='wallet-outline'
                            text={t('payroll.payslip.inExpenses')}
                        />
                    )}
                    <ChangedHoursBanner
                        caregiverId={caregiverId}
                        month={month}
                    />
                    <AwaitingShiftsBanner
                        caregiverId={caregiverId}
                        month={month}
                    />
                </>
            )}
            <FigureList rows={rows.pay} />
            <FigureList rows={rows.employer} />
            <FigureList rows={rows.leave} />
            <RatesBanner />
        </>
    );
}

/** The actions on a month's effective payslip. */
export function FinalFooter({
    payslip,
    hasCorrection,
}: {
    payslip: Payslip;
    hasCorrection: boolean;
}): ReactNode {
    const { t, formatMoney, formatMonth } = useFormatter();
    const canAddExpense = !useHasExpense(payslip) && payslip.totalCost > 0;
    const { id, caregiverId, caregiverName, month } = payslip;

    async function openCorrection(): Promise<void> {
        if (!hasCorrection) await saveDraft({ caregiverId, month });
        openScreen('Payroll', { id: caregiverId, month });
    }
    async function addExpense(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('payroll.payslip.expenseTitle'),
            message: t('payroll.payslip.expenseMessage', {
                amount: formatMoney(payslip.totalCost),
            }),
            confirmLabel: t('payroll.payslip.expenseConfirm'),
        });
        const note = stripIsolates(
            t('payroll.payslip.expenseNote', {
                name: caregiverName,
                month: formatMonth(month),
            }),
        );
        if (isConfirmed) await savePayslipExpense(id, note);
    }

    return (
        <StackableRow style={{ alignItems: 'stretch' }}>
            <Button
                variant='outline'
                isFlexible
                label={t('payroll.payslip.correct')}
                onPress={openCorrection}
            />
            {canAddExpense && (
                <Button
                    isFlexible
                    label={t('payroll.payslip.addExpense')}
                    onPress={addExpense}
                />
            )}
        </StackableRow>
    );
}
