import type { Occurrence } from '@marva/domain/calendar/occurrences';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { takeOccurrence } from '../../features/calendar/mutations';
import { useIsOccurrencePending } from '../../features/calendar/queries';
import { useMemberNames, usePermission } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useClockStore } from '../../stores/clock-store';

const styles = StyleSheet.create({
    status: { alignItems: 'center', minWidth: 40, gap: 1 },
    name: { maxWidth: 84 },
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
    const isPending = useIsOccurrencePending(occurrence);
    const hasEnded = useClockStore(({ now }) => occurrence.end < now);

    if (occurrence.assigneeId) {
        const name = getMemberName(occurrence.assigneeId);
        return (
            <View style={styles.status}>
                {isPending ? (
                    <PendingPill />
                ) : (
                    <View aria-hidden>
                        <Avatar name={name} />
                    </View>
                )}
                <AppText
                    variant='small'
                    color='secondary'
                    numberOfLines={1}
                    isUserText
                    style={styles.name}
                >
                    {name}
                </AppText>
            </View>
        );
    }
    if (isPending) return <PendingPill />;
    if (hasEnded) return null;
    return canTake ? (
        <Pill
            tone='brand'
            icon='hand-left-outline'
            label={t('calendar.take')}
            accessibilityLabel={joinParts(t('calendar.take'), occurrence.title)}
            onPress={() => takeOccurrence(occurrence)}
        />
    ) : (
        <Pill tone='warning' label={t('calendar.needsSomeone')} />
    );
}
