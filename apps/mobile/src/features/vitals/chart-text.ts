import { MEAL_CONTEXTS, type VitalType } from '@marva/domain/vitals/records';
import {
    calculateStatistics,
    type SeriesStatistics,
} from '@marva/domain/vitals/statistics';
import type { Formatter } from '../../i18n/formatter';
import type { ChartData, ChartPoint } from './chart-geometry';
import {
    formatFullPeriod,
    formatMealContext,
    formatPeriod,
    formatReading,
    formatReadingValue,
    formatSeriesName,
} from './format';

interface StatisticRow {
    label: string;
    /** Absent for a subset of a series. */
    seriesIndex?: number;
    statistics: SeriesStatistics;
}

/** One row for each series, then one for each meal context: fasting and after-meal glucose are not comparable. */
export function listStatisticRows(
    formatter: Formatter,
    { type, readings }: ChartData,
): StatisticRow[] {
    return [
        ...calculateStatistics(readings).map((statistics, seriesIndex) => ({
            label: formatSeriesName(formatter, type, seriesIndex),
            seriesIndex,
            statistics,
        })),
        ...MEAL_CONTEXTS.flatMap((context) =>
            calculateStatistics(
                readings.filter(({ mealContext }) => mealContext === context),
            ).map((statistics) => ({
                label: formatter.t(`vitals.mealContexts.${context}`),
                statistics,
            })),
        ),
    ];
}

function summarizeRow(
    formatter: Formatter,
    type: VitalType,
    { label, statistics: { min, mean, max } }: StatisticRow,
): string {
    const formatValue = (value1: number): string =>
        formatReading(formatter, { type, value1 });
    return formatter.t('vitals.chart.seriesSummary', {
        name: label,
        min: formatValue(min),
        mean: formatValue(mean),
        max: formatValue(max),
    });
}

/** The chart in words, for screen readers. */
export function summarizeChart(formatter: Formatter, data: ChartData): string {
    const { t } = formatter;
    const { type, period, readings } = data;
    return [
        t('vitals.chart.summary', {
            name: t(`vitals.types.${type}`),
            period: formatFullPeriod(formatter, period),
            readings: t('vitals.readingCount', { count: readings.length }),
        }),
        ...listStatisticRows(formatter, data).map((row) =>
            summarizeRow(formatter, type, row),
        ),
    ].join('. ');
}

/** A reading's value, time and author; for several readings, their mean, dates and range. */
export function describePoint(
    formatter: Formatter,
    type: VitalType,
    { period, readings, statistics }: ChartPoint,
    getMemberName: (userId: string) => string,
): { title: string; captions: string[] } {
    const { t, joinParts, isolateLtr } = formatter;
    const [reading] = readings;
    if (reading && readings.length === 1) {
        return {
            title: joinParts(
                formatReading(formatter, reading),
                formatMealContext(formatter, reading),
            ),
            captions: [
                formatter.formatDateTime(reading.takenAt),
                getMemberName(reading.byUser),
            ],
        };
    }
    const [value1 = 0, value2] = statistics.map(({ mean }) => mean);
    const ranges = statistics.map(({ min, max }) =>
        [min, max]
            .map((value) =>
                formatReadingValue(formatter, { type, value1: value }),
            )
            .join('–'),
    );
    return {
        title: t('vitals.chart.mean', {
            value: formatReading(formatter, { type, value1, value2 }),
        }),
        captions: [
            period.from === period.to
                ? formatter.formatDay(period.to)
                : formatPeriod(formatter, period, period.to),
            isolateLtr(ranges.join(' / ')),
        ],
    };
}

/** `describePoint` for screen readers, which names the count and each statistic of several readings. */
export function summarizePoint(
    formatter: Formatter,
    type: VitalType,
    point: ChartPoint,
    getMemberName: (userId: string) => string,
): string {
    const { t, joinParts } = formatter;
    const { period, readings, statistics } = point;
    if (readings.length === 1) {
        const { title, captions } = describePoint(
            formatter,
            type,
            point,
            getMemberName,
        );
        return joinParts(title, ...captions);
    }
    return [
        joinParts(
            formatPeriod(formatter, period),
            t('vitals.readingCount', { count: readings.length }),
        ),
        ...statistics.map((seriesStatistics, seriesIndex) =>
            summarizeRow(formatter, type, {
                label: formatSeriesName(formatter, type, seriesIndex),
                statistics: seriesStatistics,
            }),
        ),
    ].join('. ');
}
