import { WORK_KINDS, type Shift } from '@marva/domain/payroll/records';
import {
    isAwaitingApproval,
    sumMonthMinutes,
} from '@marva/domain/payroll/work-time';
import type { LocalMonth } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Stack';
import { usePermission } from '../../features/circles/queries';
import { formatDuration } from '../../features/payroll/format';
import { saveShiftApprovals } from '../../features/payroll/mutations';
import { useFormatter } from '../../i18n/use-formatter';
import { useIsNarrowLayout } from '../../styles/use-layout';

const styles = StyleSheet.create({
    total: { flexGrow: 1, flexShrink: 1 },
    narrowTotal: {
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
    const isNarrow = useIsNarrowLayout();
    const Stack = isNarrow ? Column : Row;
    return (
        <>
            <Stack testID='month-totals' gap={4}>
                {WORK_KINDS.map((kind) => (
                    <View
                        key={kind}
                        style={isNarrow ? styles.narrowTotal : styles.total}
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
            </Stack>
            {count > 0 &&
                (canReview ? (
                    <Button
                        isCompact
                        icon='checkmark-done'
                        label={t('payroll.hours.approveAll', { total: count })}
                        onPress={() => saveShiftApprovals(awaitingShifts)}
                    />
                ) : (
                    <AppText variant='caption' color='warning' isCentered>
                        {t('payroll.hours.awaiting', { count })}
                    </AppText>
                ))}
        </>
    );
}
