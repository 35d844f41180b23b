import { STATISTIC_NAMES } from '@marva/domain/vitals/statistics';
import { isolateText } from '../../i18n/bidi';
import type { Formatter } from '../../i18n/formatter';
import {
    PRINT_COLORS,
    renderCaption,
    renderHtml,
    renderTable,
    type SafeHtml,
} from '../../lib/documents/html';
import {
    buildChartGeometry,
    type ChartData,
    type ChartGeometry,
} from './chart-geometry';
import { buildChartPaths, type ChartColors } from './chart-paths';
import { listStatisticRows } from './chart-text';
import { formatReadingValue } from './format';

const CHART_SIZE = { width: 690, height: 170, fontScale: 1 };
const CHART_COLORS: ChartColors = {
    series: [PRINT_COLORS.brand, PRINT_COLORS.blue],
    grid: PRINT_COLORS.outline,
    background: PRINT_COLORS.page,
};

function renderSvg({ locale }: Formatter, geometry: ChartGeometry): SafeHtml {
    const { width, height, plot, valueTicks, timeTicks } = geometry;
    const paths = buildChartPaths(geometry, CHART_COLORS).map(
        ({ d, stroke, strokeWidth, fill, opacity }) =>
            renderHtml`<path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}" fill="${fill}" opacity="${opacity}"/>`,
    );
    const valueLabels = valueTicks.map(
        ({ y, label }) =>
            renderHtml`<text x="${plot.left - 6}" y="${y + 4}" text-anchor="end">${label}</text>`,
    );
    const timeLabels = timeTicks.map(
        ({ label, labelStart, labelWidth }) =>
            renderHtml`<text x="${labelStart + labelWidth / 2}" y="${height - 9}" text-anchor="middle">${isolateText(label, locale)}</text>`,
    );
    return renderHtml`<svg viewBox="0 0 ${width} ${height}" direction="ltr" font-size="11" fill="${PRINT_COLORS.caption}" stroke-linecap="round" stroke-linejoin="round">${paths}${valueLabels}${timeLabels}</svg>`;
}

/** A titled chart and its statistics, kept on one page. */
export function renderChartFigure(
    formatter: Formatter,
    data: ChartData,
): SafeHtml {
    const { t, joinParts } = formatter;
    const { type, readings } = data;
    const geometry = buildChartGeometry(formatter, data, CHART_SIZE);
    const caption = joinParts(
        t('vitals.readingCount', { count: readings.length }),
        geometry.granularity !== 'reading' &&
            t(`vitals.chart.legends.${geometry.granularity}`),
    );
    const table = renderTable(
        ['', ...STATISTIC_NAMES.map((name) => t(`vitals.statistics.${name}`))],
        listStatisticRows(formatter, data).map(
            ({ label, seriesIndex, statistics }) => [
                [
                    seriesIndex !== undefined &&
                        renderHtml`<span style="color: ${CHART_COLORS.series[seriesIndex]}">${seriesIndex === 0 ? '●' : '○'}</span> `,
                    label,
                ],
                ...STATISTIC_NAMES.map((name) =>
                    formatReadingValue(formatter, {
                        type,
                        value1: statistics[name],
                    }),
                ),
            ],
        ),
    );
    return renderHtml`<figure><h2>${t(`vitals.types.${type}`)} (<bdi>${t(`vitals.units.${type}`)}</bdi>)</h2>${renderCaption(caption)}${renderSvg(formatter, geometry)}${table}</figure>`;
}
