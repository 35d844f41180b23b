import { calculateLeaveBalance } from '@marva/domain/payroll/leave-balance';
import type {
    Caregiver,
    CaregiverProfile,
} from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { MessageCard } from '../../components/ui/MessageCard';
import { useShifts } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { LeaveTermsBanner } from './CaregiverBanners';
import { FigureList } from './FigureList';

export interface LeaveProps {
    profile: CaregiverProfile;
    /** The whole record, which only an admin has. */
    caregiver?: Caregiver;
}

/** Today's leave balance, approved future leave included, and its arithmetic. */
export function LeaveBalanceCards({
    profile,
    caregiver,
}: LeaveProps): ReactNode {
    const { t, today, formatNumber } = useFormatter();
    const { id, priorLeaveDays } = profile;
    const balance = calculateLeaveBalance(profile, useShifts(id), today, {
        includesFutureLeave: true,
    });
    const banner = caregiver && <LeaveTermsBanner caregiver={caregiver} />;
    if (!balance) {
        return (
            banner ?? (
                <MessageCard
                    icon='sunny-outline'
                    title={t('payroll.leave.noBalance')}
                    message={t('payroll.leave.askAdmin')}
                />
            )
        );
    }

    const isOverdrawn = balance.balanceDays < 0;
    return (
        <>
            <Card style={{ gap: 0 }}>
                <AppText
                    testID='leave-balance'
                    variant='display'
                    color={isOverdrawn ? 'danger' : 'text'}
                    isCentered
                >
                    {formatNumber(balance.balanceDays)}
                </AppText>
                <AppText
                    variant='label'
                    color={isOverdrawn ? 'danger' : 'secondary'}
                    isCentered
                >
                    {t(
                        isOverdrawn
                            ? 'payroll.leave.overdrawn'
                            : 'payroll.leave.balance',
                    )}
                </AppText>
            </Card>
            {banner}
            <FigureList
                rows={[
                    {
                        name: 'earned',
                        label: t('payroll.leave.earned'),
                        detail: t('payroll.leave.earnedDetail', {
                            days: formatNumber(balance.leaveDaysPerYear),
                            months: t('payroll.monthCount', {
                                count: balance.completedMonthCount,
                            }),
                        }),
                        value: formatNumber(balance.earnedDays),
                    },
                    {
                        name: 'taken',
                        label: t('payroll.leave.taken'),
                        detail: priorLeaveDays
                            ? t('payroll.leave.takenDetail', {
                                  days: formatNumber(priorLeaveDays),
                              })
                            : undefined,
                        value: formatNumber(balance.takenDays),
                    },
                ]}
            />
        </>
    );
}
