import { getPayslipStatus } from '@marva/domain/payroll/payslip-history';
import type { Caregiver } from '@marva/domain/payroll/records';
import type { LocalMonth } from '@marva/domain/time/local-date';
import { useState, type ReactNode } from 'react';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { ErrorCard, LoadingCard } from '../../components/ui/MessageCard';
import {
    useMonthToPay,
    usePayrollMonth,
    usePayslips,
    useShiftHistory,
} from '../../features/payroll/queries';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { parseMonthParameter } from '../../navigation/parameters';
import { DraftContent, DraftFooter } from './DraftPayslip';
import { FinalContent, FinalFooter } from './FinalPayslip';
import { PayslipFrame } from './PayslipFrame';

interface MonthPayslipProps {
    caregiver: Caregiver;
    /** Default: the month to pay when the screen opened. */
    month?: LocalMonth;
    /** Selects one of the month's payslips. Default: the draft, or else the effective one. */
    payslipId?: string;
}

function MonthPayslip({
    caregiver,
    month: chosenMonth,
    payslipId,
}: MonthPayslipProps): ReactNode {
    const payslips = usePayslips(caregiver.id);
    const [defaultMonth] = useState(useMonthToPay(caregiver));
    const month = chosenMonth ?? defaultMonth;
    const { draft, final, calculation } = usePayrollMonth(caregiver, month);
    const { isLoading, isComplete, error, retry } = useShiftHistory(
        caregiver.id,
        month,
    );
    const stored =
        payslips.find(({ id }) => id === payslipId) ?? draft ?? final;
    const status = stored ? getPayslipStatus(stored, payslips) : 'draft';
    const previous = payslips.find(({ id }) => id === stored?.supersedesId);

    if (stored?.state === 'final') {
        return (
            <PayslipFrame
                caregiver={caregiver}
                payslip={stored}
                status={status}
                previous={previous}
                isComplete
                footer={
                    status === 'final' && (
                        <FinalFooter
                            payslip={stored}
                            hasCorrection={draft !== undefined}
                        />
                    )
                }
            >
                <FinalContent
                    payslip={stored}
                    isSuperseded={status === 'superseded'}
                />
            </PayslipFrame>
        );
    }

    return (
        <PayslipFrame
            caregiver={caregiver}
            payslip={calculation}
            status={status}
            previous={previous}
            isComplete={isComplete}
            footer={
                isComplete && (
                    <DraftFooter
                        previous={previous}
                        calculation={calculation}
                        draft={draft}
                    />
                )
            }
        >
            {isLoading ? (
                <LoadingCard />
            ) : (
                error && <ErrorCard error={error} onRetry={retry} />
            )}
            {isComplete && (
                <DraftContent
                    caregiver={caregiver}
                    calculation={calculation}
                    draft={draft}
                />
            )}
        </PayslipFrame>
    );
}

export function PayrollScreen({ params }: ScreenProps<'Payroll'>): ReactNode {
    const { t } = useFormatter();
    const caregiver = useRecord('caregiver', params.id);
    return caregiver ? (
        <MonthPayslip
            caregiver={caregiver}
            month={parseMonthParameter(params.month)}
            payslipId={params.payslipId}
        />
    ) : (
        <MissingRecord title={t('payroll.payslip.title')} />
    );
}

/** Opens a payslip by its id alone, as an expense refers to it. */
export function PayslipScreen({ params }: ScreenProps<'Payslip'>): ReactNode {
    const payslip = useRecord('payslip', params.id);
    return (
        <PayrollScreen
            params={{
                id: payslip?.caregiverId ?? '',
                month: payslip?.month,
                payslipId: params.id,
            }}
        />
    );
}
