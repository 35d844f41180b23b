import type { CaregiverProfile } from '@marva/domain/payroll/records';
import { listMonthShifts } from '@marva/domain/payroll/work-time';
import type { LocalMonth } from '@marva/domain/time/local-date';
import { useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { getContentStyle } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card, CardSegment } from '../../components/ui/Card';
import {
    ErrorCard,
    LoadingCard,
    MessageCard,
} from '../../components/ui/MessageCard';
import { MonthStepper } from '../../components/ui/MonthStepper';
import { Column, StackableRow } from '../../components/ui/Stack';
import { useShiftHistory, useShifts } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useIsNarrowLayout } from '../../styles/use-layout';
import { MonthTotals } from './MonthTotals';
import { ChangedHoursBanner } from './PayslipBanners';
import { ShiftClock } from './ShiftClock';
import { ShiftRow } from './ShiftRow';

interface HoursListProps {
    profile: CaregiverProfile;
    header: ReactNode;
    month: LocalMonth;
    onMonthChange(month: LocalMonth): void;
}

/** One caregiver's shifts of a month, under the clock and the month's totals. */
export function HoursList({
    profile,
    header,
    month,
    onMonthChange,
}: HoursListProps): ReactNode {
    const { t, timezone } = useFormatter();
    const isNarrow = useIsNarrowLayout();
    const caregiverId = profile.id;
    const shifts = useShifts(caregiverId);
    const { isLoading, isComplete, error, retry } = useShiftHistory(
        caregiverId,
        month,
    );
    const monthShifts = useMemo(
        () => listMonthShifts(shifts, month, timezone),
        [shifts, month, timezone],
    );
    const runningShift = shifts.find((shift) => !shift.end);
    return (
        <FlatList
            data={monthShifts}
            initialNumToRender={6}
            contentContainerStyle={getContentStyle()}
            ListHeaderComponent={
                <Column style={{ paddingBottom: 12 }}>
                    {header}
                    {(profile.active || runningShift) && (
                        <ShiftClock
                            profile={profile}
                            runningShift={runningShift}
                        />
                    )}
                    <StackableRow style={{ alignItems: 'stretch' }}>
                        <Button
                            variant='outline'
                            isCompact
                            isFlexible
                            icon={isNarrow ? undefined : 'add'}
                            label={t('payroll.hours.logShift')}
                            onPress={() =>
                                openScreen('NewShift', { caregiverId, month })
                            }
                        />
                        <Button
                            variant='outline'
                            isCompact
                            isFlexible
                            icon={isNarrow ? undefined : 'sunny-outline'}
                            label={t('payroll.leave.add')}
                            onPress={() =>
                                openScreen('NewShift', {
                                    caregiverId,
                                    month,
                                    kind: 'leave',
                                })
                            }
                        />
                    </StackableRow>
                    <Card style={{ paddingTop: 4, gap: 8 }}>
                        <MonthStepper month={month} onChange={onMonthChange} />
                        {isComplete && (
                            <MonthTotals shifts={monthShifts} month={month} />
                        )}
                    </Card>
                    <ChangedHoursBanner
                        caregiverId={caregiverId}
                        month={month}
                        hasLink
                    />
                    {isLoading ? (
                        <LoadingCard />
                    ) : (
                        error && <ErrorCard error={error} onRetry={retry} />
                    )}
                </Column>
            }
            ListEmptyComponent={
                isComplete ? (
                    <MessageCard
                        icon='time-outline'
                        title={t('payroll.hours.emptyTitle')}
                        message={t('payroll.hours.emptyMessage')}
                    />
                ) : null
            }
            renderItem={({ item, index }) => (
                <CardSegment
                    isFirst={index === 0}
                    isLast={index === monthShifts.length - 1}
                >
                    <ShiftRow shift={item} />
                </CardSegment>
            )}
        />
    );
}
