import {
    getPayslipStatus,
    listQuarterTotals,
    sumSetAside,
} from '@marva/domain/payroll/payslip-history';
import type { Caregiver } from '@marva/domain/payroll/records';
import { addMonths } from '@marva/domain/time/local-date';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { ListRow } from '../../components/ui/ListRow';
import { MessageCard } from '../../components/ui/MessageCard';
import { Pill } from '../../components/ui/Pill';
import { Section } from '../../components/ui/Section';
import { useMonthToPay, usePayslips } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { FigureList } from './FigureList';

const STATUS_PILLS = {
    draft: { icon: 'create-outline', tone: 'warning' },
    correction: { icon: 'create-outline', tone: 'warning' },
    final: { icon: 'lock-closed-outline', tone: 'success' },
    superseded: { icon: 'swap-horizontal', tone: 'neutral' },
} as const;

export function PayslipsTab({
    caregiver,
}: {
    caregiver: Caregiver;
}): ReactNode {
    const { t, joinParts, formatMoney, formatMonth, formatMonthName } =
        useFormatter();
    const payslips = usePayslips(caregiver.id);
    const monthToPay = useMonthToPay(caregiver);
    const [chosenYear, setChosenYear] = useState<string>();
    const calculateAction = {
        label: t('payroll.payslip.calculate'),
        onPress: () =>
            openScreen('Payroll', {
                id: caregiver.id,
                month: monthToPay,
            }),
    };
    const years = [...new Set(payslips.map(({ month }) => month.slice(0, 4)))];
    const year = years.find((value) => value === chosenYear) ?? years[0];
    if (!year) {
        return (
            <MessageCard
                icon='receipt-outline'
                title={t('payroll.payslip.emptyTitle')}
                message={t('payroll.payslip.emptyMessage')}
                actions={[calculateAction]}
            />
        );
    }

    const yearPayslips = payslips.filter(({ month }) => month.startsWith(year));
    const quarters = listQuarterTotals(yearPayslips);
    const setAside = sumSetAside(payslips);
    return (
        <>
            <Button icon='calculator-outline' {...calculateAction} />
            {years.length > 1 && (
                <ChoiceGroup
                    label={t('payroll.payslip.year')}
                    choices={years.map((value) => ({ value, label: value }))}
                    selectedValues={[year]}
                    onSelect={setChosenYear}
                />
            )}
            <ListCard>
                {yearPayslips.map((payslip) => {
                    const status = getPayslipStatus(payslip, payslips);
                    return (
                        <ListRow
                            key={payslip.id}
                            testID='payslip-row'
                            title={formatMonth(payslip.month)}
                            subtitle={formatMoney(payslip.amountDue)}
                            trailing={
                                <Pill
                                    {...STATUS_PILLS[status]}
                                    label={t(
                                        `payroll.payslip.statuses.${status}`,
                                    )}
                                />
                            }
                            onPress={() =>
                                openScreen('Payroll', {
                                    id: caregiver.id,
                                    month: payslip.month,
                                    payslipId: payslip.id,
                                })
                            }
                        />
                    );
                })}
            </ListCard>
            {quarters.length > 0 && (
                <Section title={t('payroll.payslip.quarters')}>
                    <FigureList
                        rows={quarters.map(
                            ({
                                firstMonth,
                                monthCount,
                                gross,
                                employerSs,
                                employeeDeduct,
                            }) => ({
                                name: `quarter-${firstMonth}`,
                                label: `${formatMonthName(firstMonth)} – ${formatMonth(addMonths(firstMonth, 2))}`,
                                detail: joinParts(
                                    t('payroll.monthCount', {
                                        count: monthCount,
                                    }),
                                    t('payroll.payslip.quarterDetail', {
                                        gross: formatMoney(gross),
                                        deducted: formatMoney(employeeDeduct),
                                    }),
                                ),
                                value: formatMoney(employerSs),
                                isTotal: true,
                            }),
                        )}
                    />
                </Section>
            )}
            {setAside > 0 && (
                <Section title={t('payroll.rows.setAside')}>
                    <FigureList
                        rows={[
                            {
                                name: 'setAsideTotal',
                                label: t('payroll.payslip.setAsideTotal'),
                                detail: t('payroll.payslip.setAsideDetail'),
                                value: formatMoney(setAside),
                                isTotal: true,
                            },
                        ]}
                    />
                </Section>
            )}
        </>
    );
}
