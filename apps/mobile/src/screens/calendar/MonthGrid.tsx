import {
    getMonth,
    getMonthDay,
    getWeekday,
    type LocalDate,
} from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import {
    formatHolidays,
    type WeekdayKey,
} from '../../features/calendar/format';
import type { CalendarDay } from '../../features/calendar/queries';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/use-formatter';
import {
    MIN_TOUCH_SIZE,
    RADIUS,
    useAppTheme,
    type ColorName,
    type Tone,
} from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { EVENT_APPEARANCES } from './event-types';
import { useGridKeyboard, type CellFocusProps } from './use-grid-keyboard';

interface GridProps {
    selectedDate: LocalDate;
    /** Shows titles instead of dots. */
    hasTitles: boolean;
    onSelect(date: LocalDate): void;
    /** Follows `onSelect` for a tap, but not for an arrow key. */
    onDayPress(): void;
}

export const WEEK_HEIGHT = MIN_TOUCH_SIZE;
export const WIDE_WEEK_HEIGHT = 96;
const MAX_DOT_COUNT = 4;
const MAX_TITLE_COUNT = 3;
/** Seven columns leave no room for larger text; the list under the grid scales fully. */
const MAX_FONT_SCALE = 1.3;

const useStyles = createThemedStyles(({ palette, tones }) => ({
    week: { flexDirection: 'row' },
    weekday: { flex: 1, paddingBottom: 2 },
    cell: {
        flex: 1,
        minWidth: 0,
        minHeight: WEEK_HEIGHT,
        alignItems: 'center',
        gap: 1,
        paddingTop: 4,
        borderRadius: RADIUS.control,
    },
    wideCell: {
        minHeight: WIDE_WEEK_HEIGHT,
        gap: 2,
        paddingHorizontal: 2,
        paddingBottom: 2,
        borderRadius: 0,
        borderTopWidth: 1,
        borderTopColor: palette.divider,
    },
    number: {
        minWidth: 32,
        minHeight: 28,
        borderRadius: RADIUS.control - 2,
        justifyContent: 'center',
    },
    holiday: { backgroundColor: tones.warning.container },
    today: { backgroundColor: tones.brand.container },
    selected: { backgroundColor: tones.brand.color },
    dots: { flexDirection: 'row', gap: 3 },
    dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
    title: {
        alignSelf: 'stretch',
        paddingHorizontal: 4,
        paddingVertical: 1,
        borderRadius: 6,
    },
}));

function formatDayLabel(
    formatter: Formatter,
    { date, occurrences, holidays }: CalendarDay,
): string {
    const { t, today, joinParts, formatDateWithWeekday } = formatter;
    return joinParts(
        formatDateWithWeekday(date),
        date === today && t('common.today'),
        formatHolidays(formatter, holidays),
        occurrences.length > 0
            ? t('calendar.eventCount', { count: occurrences.length })
            : t('calendar.nothingPlanned'),
        date >= today &&
            occurrences.some(({ assigneeId }) => !assigneeId) &&
            t('calendar.needsSomeone'),
    );
}

/** One dot for each event; on a full day, one for each type. */
function DayDots({ day: { occurrences } }: { day: CalendarDay }): ReactNode {
    const styles = useStyles();
    const { tones } = useAppTheme();
    const types = occurrences.map(({ type }) => type);
    return (
        <View style={styles.dots}>
            {(types.length > MAX_DOT_COUNT
                ? [...new Set(types)].slice(0, MAX_DOT_COUNT)
                : types
            ).map((type, index) => (
                <View
                    key={index}
                    style={[
                        styles.dot,
                        {
                            backgroundColor:
                                tones[EVENT_APPEARANCES[type].tone].color,
                        },
                    ]}
                />
            ))}
        </View>
    );
}

function DayTitles({
    day: { occurrences, holidays },
}: {
    day: CalendarDay;
}): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const { tones } = useAppTheme();
    const lines: { title: string; tone?: Tone }[] = [
        ...holidays.map(({ name }) => ({
            title: t(`calendar.holidayNames.${name}`),
            tone: 'warning' as const,
        })),
        ...occurrences.map(({ title, type }) => ({
            title,
            tone: EVENT_APPEARANCES[type].tone,
        })),
    ];
    if (lines.length > MAX_TITLE_COUNT) {
        const hiddenCount = lines.splice(MAX_TITLE_COUNT - 1).length;
        lines.push({ title: t('calendar.moreEvents', { hiddenCount }) });
    }
    return lines.map(({ title, tone }, index) => (
        <AppText
            key={index}
            variant='small'
            color={tone ?? 'caption'}
            numberOfLines={1}
            maxFontScale={MAX_FONT_SCALE}
            isUserText
            style={[
                styles.title,
                tone && { backgroundColor: tones[tone].container },
            ]}
        >
            {title}
        </AppText>
    ));
}

function DayCell({
    day,
    selectedDate,
    hasTitles,
    onSelect,
    onDayPress,
    ...focusProps
}: GridProps & CellFocusProps & { day: CalendarDay }): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const isSelected = day.date === selectedDate;
    const isToday = day.date === formatter.today;
    const isHoliday = day.holidays.length > 0;
    let color: ColorName =
        getMonth(day.date) === getMonth(selectedDate) ? 'text' : 'caption';
    if (isSelected) color = 'onFill';
    else if (isToday) color = 'brand';
    else if (isHoliday) color = 'warning';

    return (
        <Touchable
            {...focusProps}
            role='radio'
            aria-checked={isSelected}
            aria-label={formatDayLabel(formatter, day)}
            onPress={() => {
                onSelect(day.date);
                onDayPress();
            }}
            style={[styles.cell, hasTitles && styles.wideCell]}
        >
            <View
                style={[
                    styles.number,
                    isHoliday && styles.holiday,
                    isToday && styles.today,
                    isSelected && styles.selected,
                ]}
            >
                <AppText
                    variant={
                        color === 'caption'
                            ? 'caption'
                            : color === 'text'
                              ? 'label'
                              : 'section'
                    }
                    color={color}
                    maxFontScale={MAX_FONT_SCALE}
                    isCentered
                >
                    {getMonthDay(day.date)}
                </AppText>
            </View>
            {hasTitles ? <DayTitles day={day} /> : <DayDots day={day} />}
        </Touchable>
    );
}

/** `days` is a whole number of weeks. Cells are keyed by position, so a change of month updates them without remounting. */
export function MonthGrid({
    days,
    weekStart,
    ...props
}: GridProps & { days: CalendarDay[]; weekStart: number }): ReactNode {
    const { t, formatMonth } = useFormatter();
    const styles = useStyles();
    const { gridProps, getCellProps } = useGridKeyboard(
        props.selectedDate,
        weekStart,
        props.onSelect,
    );
    const weeks = Array.from({ length: days.length / 7 }, (_, index) =>
        days.slice(index * 7, index * 7 + 7),
    );
    return (
        <View
            {...gridProps}
            role='radiogroup'
            aria-label={formatMonth(getMonth(props.selectedDate))}
        >
            <View style={styles.week} aria-hidden>
                {weeks[0]?.map(({ date }, index) => (
                    <AppText
                        key={index}
                        variant='caption'
                        numberOfLines={1}
                        maxFontScale={MAX_FONT_SCALE}
                        isCentered
                        style={styles.weekday}
                    >
                        {t(
                            `calendar.weekdayHeadings.${getWeekday(date) as WeekdayKey}`,
                        )}
                    </AppText>
                ))}
            </View>
            {weeks.map((week, weekIndex) => (
                <View key={weekIndex} style={styles.week}>
                    {week.map((day, index) => (
                        <DayCell
                            key={index}
                            day={day}
                            {...props}
                            {...getCellProps(day.date)}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
}
