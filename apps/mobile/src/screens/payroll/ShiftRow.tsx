import { countElapsedMinutes } from '@marva/domain/payroll/shift-time';
import { isAwaitingApproval } from '@marva/domain/payroll/work-time';
import { memo, type ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Stack';
import { usePermission } from '../../features/circles/queries';
import {
    formatDuration,
    formatShiftDates,
    formatShiftTimes,
} from '../../features/payroll/format';
import type { ShiftView } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { ReviewIconButtons, StatePill } from './ShiftReview';

const KIND_PILLS = {
    restDay: { icon: 'moon-outline', tone: 'violet' },
    holiday: { icon: 'star-outline', tone: 'warning' },
    leave: { icon: 'sunny-outline', tone: 'info' },
} as const;

export const ShiftRow = memo(function ShiftRow({
    shift,
    hasKindPill = true,
}: {
    shift: ShiftView;
    hasKindPill?: boolean;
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
                    <ReviewIconButtons shift={shift} />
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
                {hasKindPill && kind !== 'regular' && (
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
