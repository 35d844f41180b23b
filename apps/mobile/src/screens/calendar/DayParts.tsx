import { isFilterActive, type EventFilter } from '@marva/domain/calendar/views';
import type { LocalDate } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { MessageCard } from '../../components/ui/MessageCard';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Stack';
import {
    useHasEvents,
    type CalendarDay,
} from '../../features/calendar/queries';
import { usePermission } from '../../features/circles/queries';
import type { HistoryStatus } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { OUTLINE_WIDTH, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';

const useStyles = createThemedStyles(({ palette }) => ({
    heading: {
        paddingTop: 12,
        paddingBottom: 8,
        paddingHorizontal: 2,
        rowGap: 4,
        backgroundColor: palette.page,
    },
    emptyDay: {
        padding: 16,
        borderRadius: RADIUS.button,
        borderWidth: OUTLINE_WIDTH,
        borderStyle: 'dashed',
        borderColor: palette.outline,
    },
}));

export function DayHeading({
    day: { date, holidays },
}: {
    day: CalendarDay;
}): ReactNode {
    const { t, joinParts, getRelativeDayName, formatDateWithWeekday } =
        useFormatter();
    return (
        <Row isWrapping style={useStyles().heading}>
            <AppText variant='section' role='heading' aria-level={2}>
                {joinParts(
                    getRelativeDayName(date),
                    formatDateWithWeekday(date),
                )}
            </AppText>
            {holidays.map(({ name }) => (
                <Pill
                    key={name}
                    tone='warning'
                    icon='sparkles-outline'
                    label={t(`calendar.holidayNames.${name}`)}
                />
            ))}
        </Row>
    );
}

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

/** Reports on the fetch of events that are older than the device's cache. */
export function HistoryNotice({
    history: { isLoading, error, retry },
}: {
    history: HistoryStatus;
}): ReactNode {
    const { t } = useFormatter();
    if (isLoading)
        return (
            <Banner
                tone='neutral'
                icon='cloud-download-outline'
                text={t('common.loading')}
            />
        );
    return (
        error && (
            <Banner
                tone='warning'
                icon='cloud-offline-outline'
                text={t('calendar.historyFailed')}
                action={{ label: t('common.retry'), onPress: retry }}
            />
        )
    );
}
