import {
    findMonthPayslips,
    hasWorkTimeChanged,
} from '@marva/domain/payroll/payslip-history';
import { listMonthShifts } from '@marva/domain/payroll/work-time';
import type { LocalMonth } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import {
    usePayslips,
    useShiftHistory,
    useShifts,
} from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';

interface MonthProps {
    caregiverId: string;
    month: LocalMonth;
}

/** Reports that the month's approved time differs from its final payslip. */
export function ChangedHoursBanner({
    caregiverId,
    month,
    hasLink,
}: MonthProps & { hasLink?: boolean }): ReactNode {
    const { t, timezone } = useFormatter();
    const shifts = useShifts(caregiverId);
    const { isLoading, error } = useShiftHistory(caregiverId, month);
    const { final } = findMonthPayslips(usePayslips(caregiverId), month);
    if (
        !final ||
        isLoading ||
        error ||
        !hasWorkTimeChanged(final, shifts, timezone)
    )
        return null;
    return (
        <Banner
            tone='warning'
            icon='alert-circle-outline'
            text={t('payroll.payslip.hoursChanged')}
            action={
                hasLink
                    ? {
                          label: t('payroll.payslip.open'),
                          onPress: () =>
                              openScreen('Payroll', { id: caregiverId, month }),
                      }
                    : undefined
            }
        />
    );
}

export function AwaitingShiftsBanner({
    caregiverId,
    month,
}: MonthProps): ReactNode {
    const { t, timezone } = useFormatter();
    const count = listMonthShifts(
        useShifts(caregiverId),
        month,
        timezone,
    ).filter((shift) => shift.state === 'logged').length;
    if (count === 0) return null;
    return (
        <Banner
            tone='warning'
            icon='time-outline'
            text={t('payroll.payslip.awaiting', { count })}
            action={{
                label: t('payroll.hours.review'),
                onPress: () => openScreen('Hours', { caregiverId, month }),
            }}
        />
    );
}
