import { WORK_KINDS, type Shift } from '@marva/domain/payroll/records';
import { approveShifts } from '@marva/domain/payroll/review-mutations';
import {
    isAwaitingApproval,
    sumMonthMinutes,
} from '@marva/domain/payroll/work-time';
import type { LocalMonth } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { StackableRow } from '../../components/ui/Stack';
import { usePermission } from '../../features/circles/queries';
import { formatDuration } from '../../features/payroll/format';
import { submitMutation } from '../../features/sync/mutations';
import { useFormatter } from '../../i18n/use-formatter';
import { useIsStackedLayout } from '../../styles/use-layout';

const styles = StyleSheet.create({
    totals: { alignItems: 'flex-start' },
    total: { flexGrow: 1, flexShrink: 1 },
    stackedTotal: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
    },
});

/** The month's time that is approved or awaits approval. */
export function MonthTotals({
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
    const isStacked = useIsStackedLayout();
    return (
        <>
            <StackableRow testID='month-totals' style={styles.totals}>
                {WORK_KINDS.map((kind) => (
                    <View
                        key={kind}
                        style={[styles.total, isStacked && styles.stackedTotal]}
                    >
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
                    </View>
                ))}
            </StackableRow>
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
