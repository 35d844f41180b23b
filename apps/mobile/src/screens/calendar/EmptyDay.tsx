import { isFilterActive, type EventFilter } from '@marva/domain/calendar/views';
import type { LocalDate } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { MessageCard } from '../../components/ui/MessageCard';
import { useHasEvents } from '../../features/calendar/queries';
import { usePermission } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { OUTLINE_WIDTH, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';

const useStyles = createThemedStyles(({ palette }) => ({
    emptyDay: {
        padding: 16,
        borderRadius: RADIUS.button,
        borderWidth: OUTLINE_WIDTH,
        borderStyle: 'dashed',
        borderColor: palette.outline,
    },
}));

export function EmptyDay({
    date,
    filter,
}: {
    date: LocalDate;
    filter: EventFilter;
}): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const canAdd = usePermission('events.edit');
    return useHasEvents() ? (
        <AppText color='caption' isCentered style={styles.emptyDay}>
            {t(
                isFilterActive(filter)
                    ? 'calendar.nothingMatches'
                    : 'calendar.nothingPlanned',
            )}
        </AppText>
    ) : (
        <MessageCard
            icon='calendar-outline'
            title={t('calendar.emptyTitle')}
            message={t('calendar.emptyMessage')}
            actions={[
                canAdd && {
                    label: t('calendar.addFirstEvent'),
                    onPress: () => openScreen('NewEvent', { date }),
                },
            ]}
        />
    );
}
