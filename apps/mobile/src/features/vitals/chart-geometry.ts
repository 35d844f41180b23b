import type { LocalDate } from '@marva/domain/time/local-date';
import {
    countPeriodDays,
    toInstantRange,
    type Period,
} from '@marva/domain/time/period';
import { toInstant } from '@marva/domain/time/zoned-time';
import type { VitalReading, VitalType } from '@marva/domain/vitals/records';
import {
    calculateStatistics,
    type SeriesStatistics,
} from '@marva/domain/vitals/statistics';
import { scaleLinear } from 'd3-scale';
import type { Formatter } from '../../i18n/formatter';
import {
    aggregateReadings,
    type Granularity,
    type ReadingBucket,
} from './chart-aggregation';
import {
    AXIS_LABEL_HEIGHT,
    buildTimeTicks,
    buildValueTicks,
    getValueAxisWidth,
    getValueDomain,
    VALUE_TICK_COUNT,
    type ChartSize,
    type TimeTick,
    type ValueTick,
} from './chart-axes';

export interface ChartData {
    type: VitalType;
    period: Period;
    /** Of `type`, within `period`, oldest first. */
    readings: readonly VitalReading[];
}

export interface ChartPoint extends ReadingBucket {
    x: number;
    /** One entry per series. */
    statistics: SeriesStatistics[];
}

export interface ChartGeometry extends ChartSize {
    plot: { left: number; right: number; top: number; bottom: number };
    dayWidth: number;
    /** The usual horizontal distance between points. */
    pointSpacing: number;
    /** Oldest first. */
    points: ChartPoint[];
    /** The runs of `points` that a line connects. */
    segments: ChartPoint[][];
    granularity: Granularity;
    valueTicks: ValueTick[];
    timeTicks: TimeTick[];
    getY(value: number): number;
}

const TIME_LABEL_GAP = 8;
/** Keeps a marker at either end of the period inside the plot. */
const TIME_AXIS_INSET = 6;

/** Lays out at least one reading in a box of `size`, left to right in every language. */
export function buildChartGeometry(
    formatter: Formatter,
    { type, period, readings }: ChartData,
    size: ChartSize,
): ChartGeometry {
    const { timezone } = formatter;
    const labelHeight = AXIS_LABEL_HEIGHT * size.fontScale;
    const top = labelHeight / 2;
    const bottom = size.height - labelHeight - TIME_LABEL_GAP * size.fontScale;
    const valueScale = scaleLinear(
        getValueDomain(type, calculateStatistics(readings)),
        [bottom, top],
    ).nice(VALUE_TICK_COUNT);
    const valueTicks = buildValueTicks(
        formatter,
        valueScale,
        (bottom - top) / labelHeight,
    );
    const plot = {
        left: getValueAxisWidth(valueTicks, size.fontScale),
        right: size.width,
        top,
        bottom,
    };

    const { start, end } = toInstantRange(period, timezone);
    const timeScale = scaleLinear(
        [Date.parse(start), Date.parse(end)],
        [plot.left + TIME_AXIS_INSET, plot.right - TIME_AXIS_INSET],
    );
    const getDayX = (date: LocalDate): number =>
        timeScale(Date.parse(toInstant(date, '12:00', timezone)));
    const dayWidth = (plot.right - plot.left) / countPeriodDays(period);
    const aggregation = aggregateReadings(readings, period, timezone, dayWidth);
    const getBucketX = ({
        period: { from, to },
        readings: [reading],
    }: ReadingBucket): number =>
        reading && aggregation.granularity === 'reading'
            ? timeScale(Date.parse(reading.takenAt))
            : (getDayX(from) + getDayX(to)) / 2;
    const segments = aggregation.segments.map((segment) =>
        segment.map((bucket) => ({
            ...bucket,
            x: getBucketX(bucket),
            statistics: calculateStatistics(bucket.readings),
        })),
    );

    return {
        ...size,
        ...aggregation,
        plot,
        dayWidth,
        points: segments.flat(),
        segments,
        valueTicks,
        timeTicks: buildTimeTicks(formatter, period, size, getDayX),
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
