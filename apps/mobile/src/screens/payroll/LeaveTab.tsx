import { sortBy } from '@marva/domain/collections';
import type { Caregiver } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { useHolidayCount, useShifts } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { FigureList } from './FigureList';
import { LeaveBalanceCards, type LeaveProps } from './LeaveBalanceCards';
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

export function LeaveTab({ profile, caregiver }: LeaveProps): ReactNode {
    const { t } = useFormatter();
    const { id } = profile;
    const leaveShifts = sortBy(
        useShifts(id).filter((shift) => shift.kind === 'leave'),
        (shift) => shift.start,
        'desc',
    );
    return (
        <>
            <LeaveBalanceCards profile={profile} caregiver={caregiver} />
            {caregiver && <HolidayCount caregiver={caregiver} />}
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
