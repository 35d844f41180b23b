import type { Locale } from '@marva/domain/locales';
import {
    getMonth,
    listDates,
    type LocalDate,
} from '@marva/domain/time/local-date';
import { countPeriodDays, type Period } from '@marva/domain/time/period';
import { YEAR_DAY_COUNT } from '@marva/domain/vitals/periods';
import type { VitalType } from '@marva/domain/vitals/records';
import { VITAL_RANGES } from '@marva/domain/vitals/rules';
import type { SeriesStatistics } from '@marva/domain/vitals/statistics';
import type { ScaleLinear } from 'd3-scale';
import type { Formatter } from '../../i18n/formatter';
import { formatDayAndMonth } from './format';

export interface ChartSize {
    width: number;
    height: number;
    /** Multiplies the size of the axis labels. */
    fontScale: number;
}

export interface ValueTick {
    y: number;
    label: string;
}

export interface TimeTick {
    x: number;
    label: string;
    /** The label's box, which stays inside the chart. */
    labelStart: number;
    labelWidth: number;
}

/** The least extent of the value axis, so that a small variation is not drawn as a large one. */
const MIN_VALUE_SPANS: Record<VitalType, number> = {
    bp: 40,
    pulse: 20,
    temp: 1.5,
    glucose: 30,
    spo2: 6,
    weight: 3,
};

export const AXIS_FONT_SIZE = 12;
export const AXIS_LABEL_HEIGHT = 20;
export const VALUE_LABEL_GAP = 6;
export const VALUE_TICK_COUNT = 4;
const MIN_VALUE_AXIS_WIDTH = 36;
const DIGIT_WIDTH = 7.5;
/** Upper estimates at `AXIS_FONT_SIZE`. */
const CHARACTER_WIDTHS: Record<Locale, number> = {
    en: 7,
    ru: 7,
    he: 6.5,
    ar: 6.5,
};
/** These languages have no month name that is short enough for an axis. */
const NUMERIC_DATE_SEPARATORS: Partial<Record<Locale, string>> = {
    he: '.',
    ar: '/',
};
/** Arabic has no abbreviated month names; in a narrower chart only one would fit. */
const MIN_ARABIC_MONTH_NAMES_WIDTH = 240;
const LABEL_PADDING = 6;
const MAX_TICK_COUNT = 12;
const DAY_STEPS = [1, 2, 3, 7, 10, 14, 21, 28, 42];
const MONTH_STEPS = [1, 2, 3, 4, 6];

export function clampValue(value: number, min: number, max: number): number {
    return Math.max(min, Math.min(value, max));
}

/** Returns the extent of the value axis, which never exceeds the input range of `type`: oxygen ends at 100. */
export function getValueDomain(
    type: VitalType,
    statistics: readonly SeriesStatistics[],
): [number, number] {
    const min = Math.min(...statistics.map((series) => series.min));
    const max = Math.max(...statistics.map((series) => series.max));
    const span = MIN_VALUE_SPANS[type];
    if (max - min >= span) return [min, max];
    const top = Math.min((min + max + span) / 2, VITAL_RANGES[type].max);
    return [Math.max(top - span, 0), top];
}

/** Returns the ticks of `valueScale`; every second one if they span more than `maxIntervalCount` intervals. */
export function buildValueTicks(
    { formatNumber }: Formatter,
    valueScale: ScaleLinear<number, number>,
    maxIntervalCount: number,
): ValueTick[] {
    const candidates = valueScale.ticks(VALUE_TICK_COUNT);
    const step = Math.ceil((candidates.length - 1) / maxIntervalCount);
    const values = candidates.filter((_, index) => index % step === 0);
    const decimalCount = values.every(Number.isInteger) ? 0 : 1;
    return values.map((value) => ({
        y: valueScale(value),
        label: formatNumber(value, decimalCount, decimalCount),
    }));
}

export function getValueAxisWidth(
    ticks: ValueTick[],
    fontScale: number,
): number {
    return Math.max(
        MIN_VALUE_AXIS_WIDTH,
        ...ticks.map(
            ({ label }) =>
                label.length * DIGIT_WIDTH * fontScale + VALUE_LABEL_GAP,
        ),
    );
}

function formatDayLabel(formatter: Formatter, date: LocalDate): string {
    const separator = NUMERIC_DATE_SEPARATORS[formatter.locale];
    return separator
        ? [date.slice(8), date.slice(5, 7)].map(Number).join(separator)
        : formatDayAndMonth(formatter, date);
}

function formatMonthLabel(
    { locale, formatMonthName }: Formatter,
    date: LocalDate,
    textWidth: number,
): string {
    return locale === 'ar' && textWidth < MIN_ARABIC_MONTH_NAMES_WIDTH
        ? `${Number(date.slice(5, 7))}/${date.slice(0, 4)}`
        : formatMonthName(getMonth(date), 'short');
}

/** Returns the densest evenly spaced ticks whose labels do not overlap: days, or months for a year. */
export function buildTimeTicks(
    formatter: Formatter,
    period: Period,
    { width, fontScale }: ChartSize,
    getDayX: (date: LocalDate) => number,
): TimeTick[] {
    const isMonthly = countPeriodDays(period) >= YEAR_DAY_COUNT;
    const dates = listDates(period.from, period.to).filter(
        (date) => !isMonthly || date.endsWith('-15'),
    );
    const buildTick = (date: LocalDate): TimeTick => {
        const label = isMonthly
            ? formatMonthLabel(formatter, date, width / fontScale)
            : formatDayLabel(formatter, date);
        const labelWidth =
            (label.length * CHARACTER_WIDTHS[formatter.locale] +
                LABEL_PADDING) *
            fontScale;
        const x = getDayX(date);
        return {
            x,
            label,
            labelWidth,
            labelStart: clampValue(x - labelWidth / 2, 0, width - labelWidth),
        };
    };
    const lastIndex = dates.length - 1;
    const steps = (isMonthly ? MONTH_STEPS : DAY_STEPS).filter(
        (step) => step < lastIndex,
    );
    for (const step of [...steps, Math.max(lastIndex, 1)]) {
        const ticks = dates
            .filter((_, index) => (lastIndex - index) % step === 0)
            .map(buildTick);
        const hasOverlap = ticks.some(
            (tick, index) =>
                tick.labelStart + tick.labelWidth >
                (ticks[index + 1]?.labelStart ?? Infinity),
        );
        if (!hasOverlap && ticks.length <= MAX_TICK_COUNT) return ticks;
    }
    return dates.slice(-1).map(buildTick);
}
