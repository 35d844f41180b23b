import { groupBy, sortBy } from '@marva/domain/collections';
import {
    countDaysBetween,
    type LocalDate,
} from '@marva/domain/time/local-date';
import {
    countPeriodDays,
    toInstantRange,
    type Period,
} from '@marva/domain/time/period';
import { toInstant, toLocalDate } from '@marva/domain/time/zoned-time';
import type { VitalReading, VitalType } from '@marva/domain/vitals/records';
import {
    calculateStatistics,
    type SeriesStatistics,
} from '@marva/domain/vitals/statistics';
import { scaleLinear } from 'd3-scale';
import type { Formatter } from '../../i18n/formatter';
import { buildTimeTicks, getValueDomain, type TimeTick } from './chart-axes';

export interface ChartData {
    type: VitalType;
    period: Period;
    /** Of `type`, within `period`, oldest first. */
    readings: readonly VitalReading[];
}

/** One reading, or the readings of one day in a dense period. */
export interface ChartPoint {
    /** Stable while other readings are added. */
    id: string;
    date: LocalDate;
    x: number;
    readings: readonly VitalReading[];
    /** One entry per series. */
    statistics: SeriesStatistics[];
}

export interface ChartGeometry {
    width: number;
    height: number;
    plot: { left: number; right: number; top: number; bottom: number };
    dayWidth: number;
    /** The usual horizontal distance between points. */
    pointSpacing: number;
    /** Oldest first. */
    points: ChartPoint[];
    /** The runs of `points` that a line connects. */
    segments: ChartPoint[][];
    /** Some point stands for several readings. */
    hasDailyRanges: boolean;
    valueTicks: { y: number; label: string }[];
    timeTicks: TimeTick[];
    getY(value: number): number;
}

const MARGINS = { left: 36, top: 10, bottom: 28 };
/** Keeps a marker at either end of the period inside the plot. */
const TIME_AXIS_INSET = 6;
const VALUE_TICK_COUNT = 4;
/** Closer markers would overlap. */
export const MIN_POINT_SPACING = 4.5;
const MIN_DENSE_READING_COUNT = 20;
/** The line breaks over this many usual intervals, or over half the period. */
const GAP_FACTOR = 3;

/** Returns the median number of days from one of `dates` to the next. */
function getUsualInterval(dates: LocalDate[]): number {
    const intervals = dates
        .slice(1)
        .map((date, index) =>
            countDaysBetween(dates[index] as LocalDate, date),
        );
    return (
        sortBy(intervals, (interval) => interval)[
            Math.floor((intervals.length - 1) / 2)
        ] ?? 1
    );
}

function splitAtGaps(
    points: ChartPoint[],
    maxDayCount: number,
): ChartPoint[][] {
    const startIndexes = points.flatMap((point, index) => {
        const previous = points[index - 1];
        return previous &&
            countDaysBetween(previous.date, point.date) <= maxDayCount
            ? []
            : [index];
    });
    return startIndexes.map((startIndex, index) =>
        points.slice(startIndex, startIndexes[index + 1]),
    );
}

/** Lays out at least one reading in a `width` by `height` box, left to right in every language. */
export function buildChartGeometry(
    formatter: Formatter,
    { type, period, readings }: ChartData,
    width: number,
    height: number,
): ChartGeometry {
    const { timezone } = formatter;
    const plot = {
        left: MARGINS.left,
        right: width,
        top: MARGINS.top,
        bottom: height - MARGINS.bottom,
    };
    const { start, end } = toInstantRange(period, timezone);
    const timeScale = scaleLinear(
        [Date.parse(start), Date.parse(end)],
        [plot.left + TIME_AXIS_INSET, plot.right - TIME_AXIS_INSET],
    );
    const valueScale = scaleLinear(
        getValueDomain(type, calculateStatistics(readings)),
        [plot.bottom, plot.top],
    ).nice(VALUE_TICK_COUNT);
    const getDayX = (date: LocalDate): number =>
        timeScale(Date.parse(toInstant(date, '12:00', timezone)));

    const dayCount = countPeriodDays(period);
    const dayWidth = (plot.right - plot.left) / dayCount;
    const readingsByDate = groupBy(readings, (reading) =>
        toLocalDate(reading.takenAt, timezone),
    );
    const usualInterval = getUsualInterval([...readingsByDate.keys()]);
    // Two months of daily readings are as crowded in a year's chart as twelve.
    const occupiedWidth = readingsByDate.size * usualInterval * dayWidth;
    const isDense =
        readings.length >= MIN_DENSE_READING_COUNT &&
        occupiedWidth / readings.length < MIN_POINT_SPACING;
    const points = [...readingsByDate]
        .flatMap(([date, dayReadings]) =>
            isDense
                ? [{ id: date, date, x: getDayX(date), readings: dayReadings }]
                : dayReadings.map((reading) => ({
                      id: reading.id,
                      date,
                      x: timeScale(Date.parse(reading.takenAt)),
                      readings: [reading],
                  })),
        )
        .map((point) => ({
            ...point,
            statistics: calculateStatistics(point.readings),
        }));

    const tickValues = valueScale.ticks(VALUE_TICK_COUNT);
    const decimalCount = tickValues.every(Number.isInteger) ? 0 : 1;
    return {
        width,
        height,
        plot,
        dayWidth,
        pointSpacing: occupiedWidth / points.length,
        points,
        segments: splitAtGaps(
            points,
            Math.min(GAP_FACTOR * usualInterval, dayCount / 2),
        ),
        hasDailyRanges: points.length < readings.length,
        valueTicks: tickValues.map((value) => ({
            y: valueScale(value),
            label: formatter.formatNumber(value, decimalCount, decimalCount),
        })),
        timeTicks: buildTimeTicks(formatter, period, width, getDayX),
        getY: valueScale,
    };
}

/** Vertical distance only decides between points at nearly the same time. */
const VERTICAL_DISTANCE_WEIGHT = 0.05;

export function findNearestPoint(
    { points, getY }: ChartGeometry,
    x: number,
    y: number,
): ChartPoint | undefined {
    const distances = points.map(
        (point) =>
            Math.abs(point.x - x) +
            VERTICAL_DISTANCE_WEIGHT *
                Math.min(
                    ...point.statistics.map(({ mean }) =>
                        Math.abs(getY(mean) - y),
                    ),
                ),
    );
    return points[distances.indexOf(Math.min(...distances))];
}
