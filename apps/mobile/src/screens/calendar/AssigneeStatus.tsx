import type { Occurrence } from '@marva/domain/calendar/occurrences';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Pill } from '../../components/ui/Pill';
import { takeOccurrence } from '../../features/calendar/mutations';
import { useMemberNames, usePermission } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useClockStore } from '../../stores/clock-store';
import { useIsStackedLayout } from '../../styles/use-layout';

const styles = StyleSheet.create({
    assignee: { alignItems: 'center', minWidth: 48, maxWidth: 84, gap: 1 },
    stackedAssignee: {
        flexDirection: 'row',
        alignItems: 'center',
        maxWidth: '100%',
        gap: 8,
    },
});

/** The end of an occurrence's row: who takes it, or the offer to take it. */
export function AssigneeStatus({
    occurrence,
}: {
    occurrence: Occurrence;
}): ReactNode {
    const { t, joinParts } = useFormatter();
    const getMemberName = useMemberNames();
    const canTake = usePermission('care.mark');
    const isStacked = useIsStackedLayout();
    const hasEnded = useClockStore(({ now }) => occurrence.end < now);

    if (occurrence.assigneeId) {
        const name = getMemberName(occurrence.assigneeId);
        return (
            <View style={isStacked ? styles.stackedAssignee : styles.assignee}>
                <View aria-hidden>
                    <Avatar name={name} />
                </View>
                <AppText
                    variant='small'
                    color='secondary'
                    isCentered={!isStacked}
                    isUserText
                >
                    {name}
                </AppText>
            </View>
        );
    }
    if (hasEnded) return null;
    return canTake ? (
        <Pill
            tone='brand'
            icon='hand-right-outline'
            label={t('calendar.take')}
            accessibilityLabel={joinParts(t('calendar.take'), occurrence.title)}
            onPress={() => takeOccurrence(occurrence)}
        />
    ) : (
        <Pill tone='warning' label={t('calendar.needsSomeone')} />
    );
}
