import {
    WORK_KINDS,
    type CaregiverProfile,
    type Shift,
} from '@marva/domain/payroll/records';
import { approveShifts } from '@marva/domain/payroll/review-mutations';
import {
    isAwaitingApproval,
    listMonthShifts,
    sumMonthMinutes,
} from '@marva/domain/payroll/work-time';
import type { LocalMonth } from '@marva/domain/time/local-date';
import { useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { getContentStyle } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, CardSegment } from '../../components/ui/Card';
import {
    ErrorCard,
    LoadingCard,
    MessageCard,
} from '../../components/ui/MessageCard';
import { Column, Row } from '../../components/ui/Stack';
import { usePermission } from '../../features/circles/queries';
import { formatDuration } from '../../features/payroll/format';
import { useShiftHistory, useShifts } from '../../features/payroll/queries';
import { submitMutation } from '../../features/sync/mutations';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { MonthStepper } from './MonthStepper';
import { ChangedHoursBanner } from './PayslipBanners';
import { ShiftClock } from './ShiftClock';
import { ShiftRow } from './ShiftRow';

interface HoursListProps {
    profile: CaregiverProfile;
    header: ReactNode;
    month: LocalMonth;
    onMonthChange(month: LocalMonth): void;
}

/** The month's time that is approved or awaits approval. */
function MonthTotals({
    shifts,
    month,
}: {
    shifts: Shift[];
    month: LocalMonth;
}): ReactNode {
    const formatter = useFormatter();
    const { t, timezone } = formatter;
    const minutes = sumMonthMinutes(
        shifts.filter((shift) => shift.state !== 'rejected'),
        month,
        timezone,
    );
    const awaitingShifts = shifts.filter(isAwaitingApproval);
    const count = awaitingShifts.length;
    const canReview = usePermission('payroll.manage');
    return (
        <>
            <Row testID='month-totals' style={{ alignItems: 'flex-start' }}>
                {WORK_KINDS.map((kind) => (
                    <Column key={kind} gap={0} isFlexible>
                        <AppText variant='caption' isCentered>
                            {t(`payroll.kinds.${kind}`)}
                        </AppText>
                        <AppText
                            variant='section'
                            color={minutes[kind] > 0 ? 'text' : 'caption'}
                            isCentered
                        >
                            {formatDuration(formatter, minutes[kind])}
                        </AppText>
                    </Column>
                ))}
            </Row>
            {count > 0 &&
                (canReview ? (
                    <Button
                        isCompact
                        icon='checkmark-done'
                        label={t('payroll.hours.approveAll', { total: count })}
                        onPress={() =>
                            submitMutation(approveShifts, {
                                shifts: awaitingShifts,
                            })
                        }
                    />
                ) : (
                    <AppText variant='caption' color='warning' isCentered>
                        {t('payroll.hours.awaiting', { count })}
                    </AppText>
                ))}
        </>
    );
}

/** One caregiver's shifts of a month, under the clock and the month's totals. */
export function HoursList({
    profile,
    header,
    month,
    onMonthChange,
}: HoursListProps): ReactNode {
    const { t, timezone } = useFormatter();
    const caregiverId = profile.id;
    const shifts = useShifts(caregiverId);
    const { isLoading, error, retry } = useShiftHistory(caregiverId, month);
    const isComplete = !isLoading && !error;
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
                    <Row style={{ alignItems: 'stretch' }}>
                        <Button
                            variant='outline'
                            isCompact
                            isFlexible
                            icon='add'
                            label={t('payroll.hours.logShift')}
                            onPress={() =>
                                openScreen('NewShift', { caregiverId, month })
                            }
                        />
                        <Button
                            variant='outline'
                            isCompact
                            isFlexible
                            icon='sunny-outline'
                            label={t('payroll.leave.add')}
                            onPress={() =>
                                openScreen('NewShift', {
                                    caregiverId,
                                    month,
                                    kind: 'leave',
                                })
                            }
                        />
                    </Row>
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
