import { sortBy } from '@marva/domain/collections';
import { calculateLeaveBalance } from '@marva/domain/payroll/leave-balance';
import type { Caregiver } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, ListCard } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { useHolidayCount, useShifts } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { PriorLeaveBanner } from './CaregiverBanners';
import { FigureList } from './FigureList';
import { ShiftRow } from './ShiftRow';

function HolidayCount({ caregiver }: { caregiver: Caregiver }): ReactNode {
    const { t, today, formatNumber } = useFormatter();
    const used = useHolidayCount(caregiver);
    const total = caregiver.holidaysPerYear;
    const usedText = typeof used === 'number' ? formatNumber(used) : '…';
    return (
        <FigureList
            rows={[
                {
                    name: 'holidays',
                    label: t('payroll.leave.holidays', {
                        year: today.slice(0, 4),
                    }),
                    detail: t(
                        used === null
                            ? 'payroll.leave.holidaysUnavailable'
                            : 'payroll.leave.holidaysDetail',
                    ),
                    value:
                        total === null
                            ? usedText
                            : t('payroll.leave.usedOf', {
                                  used: usedText,
                                  total,
                              }),
                    isOverdrawn: total !== null && (used ?? 0) > total,
                },
            ]}
        />
    );
}

export function LeaveTab({ caregiver }: { caregiver: Caregiver }): ReactNode {
    const { t, today, formatNumber } = useFormatter();
    const { id, leaveDaysPerYear, priorLeaveDays } = caregiver;
    const leaveShifts = sortBy(
        useShifts(id).filter((shift) => shift.kind === 'leave'),
        (shift) => shift.start,
        'desc',
    );
    const balance = calculateLeaveBalance(caregiver, leaveShifts, today, {
        includesFutureLeave: true,
    });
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
            <PriorLeaveBanner caregiver={caregiver} />
            <FigureList
                rows={[
                    {
                        name: 'earned',
                        label: t('payroll.leave.earned'),
                        detail: t('payroll.leave.earnedDetail', {
                            days: formatNumber(leaveDaysPerYear),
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
            <HolidayCount caregiver={caregiver} />
            <Button
                icon='add'
                label={t('payroll.leave.add')}
                onPress={() =>
                    openScreen('NewShift', { caregiverId: id, kind: 'leave' })
                }
            />
            {leaveShifts.length > 0 && (
                <Section title={t('payroll.leave.history')}>
                    <ListCard>
                        {leaveShifts.map((shift) => (
                            <ShiftRow
                                key={shift.id}
                                shift={shift}
                                hasKindPill={false}
                            />
                        ))}
                    </ListCard>
                </Section>
            )}
        </>
    );
}
