import {
    getMonthGridRange,
    isFilterActive,
    type EventFilter,
} from '@marva/domain/calendar/views';
import {
    addMonths,
    getMonth,
    getMonthStart,
    type LocalDate,
    type LocalMonth,
} from '@marva/domain/time/local-date';
import { isSupportedDate } from '@marva/domain/validation/fields';
import { useState, type ReactNode } from 'react';
import {
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getContentStyle } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { Column } from '../../components/ui/Stack';
import { useSession } from '../../features/auth/queries';
import { useCalendarPreferences } from '../../features/calendar/preferences';
import {
    useCalendarDays,
    useHasEvents,
    useUnassignedCount,
} from '../../features/calendar/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useFontScale } from '../../lib/font-scale';
import { useIsRtl } from '../../stores/locale-store';
import { GUTTER, MIN_TOUCH_SIZE, OUTLINE_WIDTH } from '../../styles/theme';
import { useIsWideLayout } from '../../styles/use-layout';
import { DayHeading } from './DayHeading';
import { EmptyDay } from './EmptyDay';
import { EventRow } from './EventRow';
import { HistoryNotice } from './HistoryNotice';
import { MonthGrid, WEEK_HEIGHT, WIDE_WEEK_HEIGHT } from './MonthGrid';
import { MonthPickerDialog } from './MonthPickerDialog';
import { useDayListScroll } from './use-day-list-scroll';

interface MonthViewProps {
    selectedDate: LocalDate;
    filter: EventFilter;
    onSelect(date: LocalDate): void;
}

export const WIDE_MAX_WIDTH = 1320;
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_MIN_DISTANCE = 48;
const UNASSIGNED_DAY_COUNT = 14;
/** At the default text size. The column moves under the grid where both do not fit. */
const DAY_COLUMN_WIDTH = 330;
const GRID_INSET = 4;
const GRID_BOTTOM_PADDING = 6;
/** In a narrower window the card extends into the gutters, so that a day keeps a full touch target. */
const INSET_CARD_MIN_WINDOW_WIDTH =
    7 * MIN_TOUCH_SIZE + 2 * (GUTTER + OUTLINE_WIDTH + GRID_INSET);

const styles = StyleSheet.create({
    wideLayout: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        columnGap: 16,
    },
    // On a small phone the first action would be below the fold.
    emptyLayout: { flexDirection: 'column-reverse', gap: 12 },
    card: {
        paddingHorizontal: GRID_INSET,
        paddingTop: 0,
        paddingBottom: GRID_BOTTOM_PADDING,
        gap: 0,
    },
    narrowCard: { paddingHorizontal: 0, marginHorizontal: GRID_INSET - GUTTER },
    wideCard: { flexGrow: 8, flexBasis: 620 },
    // As tall as two events, so that selecting an empty day keeps the scroll offset.
    dayList: { minHeight: 200 },
});

function UnassignedBanner(): ReactNode {
    const { t } = useFormatter();
    const [, updatePreferences] = useCalendarPreferences();
    const count = useUnassignedCount(UNASSIGNED_DAY_COUNT);
    if (count === 0) return null;
    return (
        <Banner
            tone='warning'
            icon='hand-right-outline'
            text={t('calendar.unassignedCount', { count })}
            action={{
                label: t('calendar.show'),
                onPress: () =>
                    updatePreferences({
                        view: 'agenda',
                        filter: { types: [], assigneeIds: [null] },
                    }),
            }}
        />
    );
}

export function MonthView({
    selectedDate,
    filter,
    onSelect,
}: MonthViewProps): ReactNode {
    const { t, today, formatMonth } = useFormatter();
    const { weekStart } = useSession().user;
    const isWide = useIsWideLayout();
    const isNarrow = useWindowDimensions().width < INSET_CARD_MIN_WINDOW_WIDTH;
    const hasEvents = useHasEvents();
    const fontScale = useFontScale();
    const isRtl = useIsRtl();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const month = getMonth(selectedDate);
    const { days, history } = useCalendarDays(
        getMonthGridRange(month, weekStart),
        filter,
    );
    const selectedDay = days.find(({ date }) => date === selectedDate);
    const { scrollRef, contentRef, listRef, onViewportLayout, requestScroll } =
        useDayListScroll(
            isWide ? WIDE_WEEK_HEIGHT : WEEK_HEIGHT,
            Math.ceil(
                days.filter(({ date }) => date >= selectedDate).length / 7,
            ),
            GRID_BOTTOM_PADDING + OUTLINE_WIDTH,
        );

    const selectMonth = (nextMonth: LocalMonth): void => {
        const date =
            nextMonth === getMonth(today) ? today : getMonthStart(nextMonth);
        if (isSupportedDate(date)) onSelect(date);
    };
    const swipeGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .onEnd(({ translationX }) => {
            if (Math.abs(translationX) >= SWIPE_MIN_DISTANCE)
                selectMonth(
                    addMonths(
                        month,
                        Math.sign(isRtl ? translationX : -translationX),
                    ),
                );
        });

    return (
        <ScrollView
            ref={scrollRef}
            tabIndex={0}
            contentContainerStyle={getContentStyle(
                isWide ? WIDE_MAX_WIDTH : undefined,
            )}
            onLayout={onViewportLayout}
        >
            <View
                ref={contentRef}
                collapsable={false}
                style={
                    isWide
                        ? styles.wideLayout
                        : !hasEvents && styles.emptyLayout
                }
            >
                <Card
                    style={[
                        styles.card,
                        isNarrow && styles.narrowCard,
                        isWide && styles.wideCard,
                    ]}
                >
                    <PeriodStepper
                        title={formatMonth(month)}
                        previousLabel={t('common.previousMonth')}
                        nextLabel={t('common.nextMonth')}
                        onPrevious={() => selectMonth(addMonths(month, -1))}
                        onNext={() => selectMonth(addMonths(month, 1))}
                        onTitlePress={() => setIsPickerOpen(true)}
                    />
                    <GestureDetector gesture={swipeGesture} touchAction='pan-y'>
                        <View collapsable={false} testID='month-grid'>
                            <MonthGrid
                                days={days}
                                weekStart={weekStart}
                                selectedDate={selectedDate}
                                hasTitles={isWide}
                                onSelect={onSelect}
                                onDayPress={requestScroll}
                            />
                        </View>
                    </GestureDetector>
                </Card>
                {selectedDay && (
                    <View
                        ref={listRef}
                        style={[
                            styles.dayList,
                            isWide && {
                                flexGrow: 1,
                                flexShrink: 1,
                                flexBasis: DAY_COLUMN_WIDTH * fontScale,
                            },
                        ]}
                        testID='selected-day'
                    >
                        <DayHeading day={selectedDay} />
                        <Column gap={8}>
                            <HistoryNotice history={history} />
                            {/* Keyed by position, so a change of day updates the rows without remounting. */}
                            {selectedDay.occurrences.map(
                                (occurrence, index) => (
                                    <EventRow
                                        key={index}
                                        occurrence={occurrence}
                                        date={selectedDate}
                                    />
                                ),
                            )}
                            {selectedDay.occurrences.length === 0 &&
                                history.isComplete && (
                                    <EmptyDay
                                        date={selectedDate}
                                        filter={filter}
                                    />
                                )}
                            {!isFilterActive(filter) && <UnassignedBanner />}
                        </Column>
                    </View>
                )}
                {isPickerOpen && (
                    <MonthPickerDialog
                        month={month}
                        onSelect={selectMonth}
                        onDismiss={() => setIsPickerOpen(false)}
                    />
                )}
            </View>
        </ScrollView>
    );
}
