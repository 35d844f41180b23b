import type { Shift } from '@marva/domain/payroll/records';
import {
    approveShift,
    rejectShift,
} from '@marva/domain/payroll/review-mutations';
import { countElapsedMinutes } from '@marva/domain/payroll/shift-time';
import { isAwaitingApproval } from '@marva/domain/payroll/work-time';
import { memo, type ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { Column, Row } from '../../components/ui/Stack';
import { useMemberNames, usePermission } from '../../features/circles/queries';
import {
    formatDuration,
    formatShiftDates,
    formatShiftTimes,
} from '../../features/payroll/format';
import type { ShiftView } from '../../features/payroll/queries';
import { submitMutation } from '../../features/sync/mutations';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';

const STATE_PILLS = {
    running: { icon: 'play', tone: 'brand' },
    logged: { icon: 'time-outline', tone: 'warning' },
    approved: { icon: 'checkmark', tone: 'success' },
    rejected: { icon: 'close', tone: 'danger' },
} as const;

const KIND_PILLS = {
    restDay: { icon: 'moon-outline', tone: 'violet' },
    holiday: { icon: 'star-outline', tone: 'warning' },
    leave: { icon: 'sunny-outline', tone: 'info' },
} as const;

function StatePill({ shift }: { shift: Shift }): ReactNode {
    const state = shift.end ? shift.state : 'running';
    return (
        <Pill
            {...STATE_PILLS[state]}
            label={useFormatter().t(`payroll.states.${state}`)}
        />
    );
}

const REVIEW_ACTIONS = [
    {
        name: 'reject',
        mutation: rejectShift,
        state: 'rejected',
        icon: 'close',
        color: 'danger',
    },
    {
        name: 'approve',
        mutation: approveShift,
        state: 'approved',
        icon: 'checkmark',
        color: 'success',
    },
] as const;

function ReviewButtons({
    shift,
    hasText,
}: {
    shift: Shift;
    hasText?: boolean;
}): ReactNode {
    const formatter = useFormatter();
    const Stack = hasText ? Column : Row;
    return (
        <Stack gap={8}>
            {REVIEW_ACTIONS.filter(({ state }) => state !== shift.state).map(
                ({ name, mutation, icon, color }) => {
                    const label = formatter.t(`payroll.hours.${name}`);
                    const onPress = (): Promise<void> =>
                        submitMutation(mutation, shift);
                    return hasText ? (
                        <Button
                            key={name}
                            variant='outline'
                            isCompact
                            tone={color}
                            label={label}
                            onPress={onPress}
                        />
                    ) : (
                        <IconButton
                            key={name}
                            icon={icon}
                            color={color}
                            label={`${label}: ${formatShiftDates(formatter, shift)}`}
                            onPress={onPress}
                        />
                    );
                },
            )}
        </Stack>
    );
}

export const ShiftRow = memo(function ShiftRow({
    shift,
}: {
    shift: ShiftView;
}): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const { id, start, end, kind, note } = shift;
    const isReviewable =
        usePermission('payroll.manage') && isAwaitingApproval(shift);
    return (
        <ListRow
            testID='shift-row'
            title={formatShiftDates(formatter, shift)}
            subtitle={formatter.joinParts(
                formatShiftTimes(formatter, shift),
                kind === 'leave'
                    ? t('payroll.dayCount', { count: shift.leaveDates.length })
                    : end &&
                          formatDuration(
                              formatter,
                              countElapsedMinutes({ start, end }),
                          ),
            )}
            trailing={
                isReviewable ? (
                    <ReviewButtons shift={shift} />
                ) : (
                    <StatePill shift={shift} />
                )
            }
            onPress={() => openScreen('EditShift', { id })}
        >
            {note ? (
                <AppText
                    variant='caption'
                    color='secondary'
                    numberOfLines={2}
                    isUserText
                >
                    {note}
                </AppText>
            ) : null}
            <Row gap={4} isWrapping>
                {isReviewable && <StatePill shift={shift} />}
                {kind !== 'regular' && (
                    <Pill
                        {...KIND_PILLS[kind]}
                        label={t(`payroll.kinds.${kind}`)}
                    />
                )}
                {shift.isPending && <PendingPill />}
            </Row>
        </ListRow>
    );
});

/** The current state of the shift with `id`, who logged and reviewed it, and the admin's review buttons. */
export function ShiftStatus({ id }: { id: string }): ReactNode {
    const { t, joinParts, formatDateTime } = useFormatter();
    const getMemberName = useMemberNames();
    const canReview = usePermission('payroll.manage');
    const shift = useRecord('shift', id);
    if (!shift) return null;
    return (
        <Row>
            <Column gap={2} isFlexible style={{ alignItems: 'flex-start' }}>
                <StatePill shift={shift} />
                <AppText variant='caption'>
                    {joinParts(
                        t('payroll.shift.loggedBy', {
                            name: getMemberName(shift.loggedBy),
                        }),
                        formatDateTime(shift.loggedAt),
                    )}
                </AppText>
                {shift.reviewedAt && (
                    <>
                        <AppText variant='caption'>
                            {joinParts(
                                t('payroll.shift.reviewedBy', {
                                    name: getMemberName(shift.reviewedBy),
                                }),
                                formatDateTime(shift.reviewedAt),
                            )}
                        </AppText>
                        <AppText variant='caption' color='warning'>
                            {t('payroll.shift.reviewAgain')}
                        </AppText>
                    </>
                )}
            </Column>
            {canReview && shift.end && <ReviewButtons shift={shift} hasText />}
        </Row>
    );
}
