import type { Occurrence } from '@marva/domain/calendar/occurrences';
import { isFilterActive, type EventFilter } from '@marva/domain/calendar/views';
import { addDays, countDaysBetween } from '@marva/domain/time/local-date';
import { getDayStart } from '@marva/domain/time/zoned-time';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getContentStyle } from '../../components/layout/Screen';
import { StickySectionList } from '../../components/layout/StickySectionList';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import {
    useCalendarDays,
    useHasEvents,
    useNextOccurrences,
    type CalendarDay,
} from '../../features/calendar/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { DayHeading } from './DayHeading';
import { EmptyDay } from './EmptyDay';
import { EventRow } from './EventRow';
import { HistoryNotice } from './HistoryNotice';

const PAGE_DAY_COUNT = 42;
const FIRST_PAST_DAY_COUNT = 7;

const styles = StyleSheet.create({
    row: { paddingBottom: 8 },
    footer: { paddingVertical: 16 },
});

export function AgendaView({ filter }: { filter: EventFilter }): ReactNode {
    const { t, today, timezone, formatDate } = useFormatter();
    const hasEvents = useHasEvents();
    const [pastDayCount, setPastDayCount] = useState(0);
    const [futureDayCount, setFutureDayCount] = useState(PAGE_DAY_COUNT);
    const range = {
        from: addDays(today, -pastDayCount),
        to: addDays(today, futureDayCount),
    };
    const { days, history } = useCalendarDays(range, filter);
    const [nextOccurrence] = useNextOccurrences(
        getDayStart(addDays(range.to, 1), timezone),
        1,
        filter,
    );
    const sections = useMemo(
        () =>
            days
                .filter(
                    ({ date, occurrences, holidays }) =>
                        date === today ||
                        occurrences.length > 0 ||
                        (holidays.length > 0 && !isFilterActive(filter)),
                )
                // A null item stands for the empty state of today.
                .map((day) => ({
                    key: day.date,
                    day,
                    data:
                        day.date === today && day.occurrences.length === 0
                            ? [null]
                            : day.occurrences,
                })),
        [days, today, filter],
    );

    return (
        <StickySectionList<Occurrence | null, { day: CalendarDay }>
            testID='agenda'
            sections={sections}

            initialNumToRender={12}
            windowSize={5}
            contentContainerStyle={getContentStyle()}
            keyExtractor={(occurrence) => occurrence?.key ?? 'empty'}
            renderSectionHeader={({ section }) => (
                <DayHeading day={section.day} />
            )}
            renderItem={({ item, section: { day } }) => (
                <View style={styles.row}>
                    {item ? (
                        <EventRow occurrence={item} date={day.date} />
                    ) : (
                        <EmptyDay date={day.date} filter={filter} />
                    )}
                </View>
            )}
            onEndReachedThreshold={2}
            onEndReached={() => {
                if (nextOccurrence)
                    setFutureDayCount(
                        Math.max(
                            futureDayCount,
                            countDaysBetween(today, nextOccurrence.firstDate),
                        ) + PAGE_DAY_COUNT,
                    );
            }}
            ListHeaderComponent={
                <>
                    <Button
                        variant='text'
                        icon='chevron-up'
                        label={t('calendar.showEarlier')}
                        onPress={() =>
                            setPastDayCount(
                                pastDayCount * 2 + FIRST_PAST_DAY_COUNT,
                            )
                        }
                    />
                    <HistoryNotice history={history} />
                    {pastDayCount > 0 && (
                        <AppText
                            variant='caption'
                            aria-live='polite'
                            isCentered
                        >
                            {t('calendar.shownFrom', {
                                date: formatDate(range.from),
                            })}
                        </AppText>
                    )}
                </>
            }
            ListFooterComponent={
                hasEvents && !nextOccurrence ? (
                    <AppText variant='caption' isCentered style={styles.footer}>
                        {t('calendar.noLaterEvents')}
                    </AppText>
                ) : null
            }
        />
    );
}
