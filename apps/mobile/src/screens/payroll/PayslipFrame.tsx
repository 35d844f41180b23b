import type { PayslipStatus } from '@marva/domain/payroll/payslip-history';
import type {
    Caregiver,
    Payslip,
    PayslipCalculation,
} from '@marva/domain/payroll/records';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { BrandCard } from '../../components/ui/BrandCard';
import { IconButton } from '../../components/ui/IconButton';
import { MonthStepper } from '../../components/ui/MonthStepper';
import { buildCorrectionRows } from '../../features/payroll/payslip-rows';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useIsNarrowLayout } from '../../styles/use-layout';
import { FigureList } from './FigureList';
import { SharePayslipDialog } from './SharePayslipDialog';

interface PayslipFrameProps {
    caregiver: Caregiver;
    payslip: PayslipCalculation;
    status: PayslipStatus;
    /** The payslip that `payslip` corrects. */
    previous?: Payslip;
    /** All of the month's shifts are on the device; otherwise the amount is withheld. */
    isComplete: boolean;
    footer: ReactNode;
    children: ReactNode;
}

/** The header, month and amount due of a payslip, around `children`. */
export function PayslipFrame({
    isComplete,
    footer,
    children,
    ...subject
}: PayslipFrameProps): ReactNode {
    const formatter = useFormatter();
    const { t, joinParts, formatMoney } = formatter;
    const [isSharing, setIsSharing] = useState(false);
    const { caregiver, payslip, status, previous } = subject;
    const statusName = t(`payroll.payslip.statuses.${status}`);
    const isStatusInTitle = !useIsNarrowLayout() && status !== 'correction';
    return (
        <Screen
            title={t('payroll.payslip.title')}
            subtitle={payslip.caregiverName}
            actions={
                isComplete && (
                    <IconButton
                        icon='share-outline'
                        label={t('payroll.payslip.share')}
                        onPress={() => setIsSharing(true)}
                    />
                )
            }
            footer={footer}
        >
            <BrandCard style={{ gap: 0, paddingTop: 4, paddingHorizontal: 4 }}>
                <MonthStepper
                    month={payslip.month}
                    suffix={isStatusInTitle ? statusName : undefined}
                    color='onGradient'
                    onChange={(month) =>
                        openScreen('Payroll', { id: caregiver.id, month })
                    }
                />
                <AppText
                    testID='amount-due'
                    variant='display'
                    color='onGradient'
                    isCentered
                >
                    {isComplete ? formatMoney(payslip.amountDue) : '…'}
                </AppText>
                <AppText variant='caption' color='onGradient' isCentered>
                    {joinParts(
                        t('payroll.rows.amountDue'),
                        !isStatusInTitle && statusName,
                    )}
                </AppText>
            </BrandCard>
            {previous && isComplete && (
                <FigureList
                    rows={buildCorrectionRows(formatter, payslip, previous)}
                />
            )}
            {children}
            {isSharing && (
                <SharePayslipDialog
                    {...subject}
                    onDismiss={() => setIsSharing(false)}
                />
            )}
        </Screen>
    );
}
