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

/** The chart in words, for screen readers. */
export function summarizeChart(formatter: Formatter, data: ChartData): string {
    const { t } = formatter;
    const { type, period, readings } = data;
    const formatValue = (value1: number): string =>
        formatReading(formatter, { type, value1 });
    return [
        t('vitals.chart.summary', {
            name: t(`vitals.types.${type}`),
            period: formatFullPeriod(formatter, period),
            readings: t('vitals.readingCount', { count: readings.length }),
        }),
        ...listStatisticRows(formatter, data).map(
            ({ label, statistics: { min, mean, max } }) =>
                t('vitals.chart.seriesSummary', {
                    name: label,
                    min: formatValue(min),
                    mean: formatValue(mean),
                    max: formatValue(max),
                }),
        ),
    ].join('. ');
}

/** A reading's value, time and author; for a merged day, its mean, date and range. */
export function describePoint(
    formatter: Formatter,
    type: VitalType,
    { date, readings, statistics }: ChartPoint,
    getMemberName: (userId: string) => string,
): { title: string; caption: string } {
    const { t, joinParts, isolateLtr } = formatter;
    const [reading] = readings;
    if (reading && readings.length === 1) {
        return {
            title: joinParts(
                formatReading(formatter, reading),
                formatMealContext(formatter, reading),
            ),
            caption: joinParts(
                formatter.formatDateTime(reading.takenAt),
                getMemberName(reading.byUser),
            ),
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
        title: t('vitals.chart.dailyMean', {
            value: formatReading(formatter, { type, value1, value2 }),
        }),
        caption: joinParts(
            formatter.formatDay(date),
            isolateLtr(ranges.join(' / ')),
        ),
    };
}
