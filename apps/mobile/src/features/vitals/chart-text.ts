import type { VitalType } from '@marva/domain/vitals/records';
import { calculateStatistics } from '@marva/domain/vitals/statistics';
import type { Formatter } from '../../i18n/formatter';
import type { ChartData, ChartPoint } from './chart-geometry';
import {
    formatFullPeriod,
    formatReading,
    formatReadingValue,
    formatSeriesName,
} from './format';

/** The chart in words, for screen readers. */
export function summarizeChart(
    formatter: Formatter,
    { type, period, readings }: ChartData,
): string {
    const { t } = formatter;
    const formatValue = (value1: number): string =>
        formatReading(formatter, { type, value1 });
    return [
        t('vitals.chart.summary', {
            name: t(`vitals.types.${type}`),
            period: formatFullPeriod(formatter, period),
            readings: t('vitals.readingCount', { count: readings.length }),
        }),
        ...calculateStatistics(readings).map(
            ({ min, mean, max }, seriesIndex) =>
                t('vitals.chart.seriesSummary', {
                    name: formatSeriesName(formatter, type, seriesIndex),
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
            title: formatReading(formatter, reading),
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
