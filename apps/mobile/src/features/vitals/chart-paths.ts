import type { SeriesStatistics } from '@marva/domain/vitals/statistics';
import { line } from 'd3-shape';
import { clampValue } from './chart-axes';
import {
    MIN_POINT_SPACING,
    type ChartGeometry,
    type ChartPoint,
} from './chart-geometry';

export interface ChartColors {
    series: readonly [string, string];
    grid: string;
    background: string;
}

/** The attributes of an SVG path with round caps and joins. */
export interface ChartPath {
    name: string;
    d: string;
    stroke: string;
    strokeWidth: number;
    fill: string;
    opacity: number;
}

const STROKE_DEFAULTS = { fill: 'none', opacity: 1, strokeWidth: 1 };
const SELECTED_MARKER_RADIUS = 5;
/** So few points get large markers in any period. */
const MAX_SPARSE_POINT_COUNT = 7;

const lineGenerator = line().digits(1);

function tracePolylines(polylines: [number, number][][]): string {
    return polylines.map((polyline) => lineGenerator(polyline)).join('');
}

function getPosition(
    { getY }: ChartGeometry,
    point: ChartPoint,
    seriesIndex: number,
    statistic: keyof SeriesStatistics = 'mean',
): [number, number] {
    return [
        point.x,
        getY((point.statistics[seriesIndex] as SeriesStatistics)[statistic]),
    ];
}

function listSeriesColors(
    { points }: ChartGeometry,
    colors: ChartColors,
): string[] {
    return colors.series.slice(0, points[0]?.statistics.length);
}

/** The second series has hollow markers, so the two differ without colour. */
export function buildMarkerPaths(
    geometry: ChartGeometry,
    colors: ChartColors,
    points: ChartPoint[],
    radius = SELECTED_MARKER_RADIUS,
): ChartPath[] {
    const arc = `a${radius},${radius} 0 1,0`;
    return listSeriesColors(geometry, colors).map((color, seriesIndex) => ({
        name: `markers-${seriesIndex}`,
        d: points
            .map((point) => getPosition(geometry, point, seriesIndex))
            .map(
                ([x, y]) =>
                    `M${(x - radius).toFixed(1)},${y.toFixed(1)}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`,
            )
            .join(''),
        stroke: color,
        strokeWidth: 1.5,
        fill: seriesIndex === 0 ? color : colors.background,
        opacity: 1,
    }));
}

/** Returns everything that the chart draws apart from text, back to front, for the screen and for print. */
export function buildChartPaths(
    geometry: ChartGeometry,
    colors: ChartColors,
): ChartPath[] {
    const {
        plot,
        points,
        segments,
        valueTicks,
        timeTicks,
        dayWidth,
        pointSpacing,
    } = geometry;
    // Crowded points are left to the line, unless it is too short to see.
    const hasMarkers = (segment: ChartPoint[]): boolean =>
        pointSpacing >= MIN_POINT_SPACING ||
        (segment.length - 1) * pointSpacing < MIN_POINT_SPACING;
    const gridPath = {
        ...STROKE_DEFAULTS,
        name: 'grid',
        stroke: colors.grid,
        d:
            tracePolylines(
                valueTicks.map(({ y }) => [
                    [plot.left, y],
                    [plot.right, y],
                ]),
            ) +
            timeTicks
                .map(({ x }) => `M${x.toFixed(1)},${plot.bottom}v5`)
                .join(''),
    };
    const seriesPaths = listSeriesColors(geometry, colors).flatMap(
        (stroke, seriesIndex) => [
            {
                ...STROKE_DEFAULTS,
                name: `ranges-${seriesIndex}`,
                stroke,
                strokeWidth: clampValue(dayWidth * 0.7, 1.5, 12),
                opacity: 0.25,
                d: tracePolylines(
                    points
                        .filter((point) => point.readings.length > 1)
                        .map((point) => [
                            getPosition(geometry, point, seriesIndex, 'min'),
                            getPosition(geometry, point, seriesIndex, 'max'),
                        ]),
                ),
            },
            {
                ...STROKE_DEFAULTS,
                name: `line-${seriesIndex}`,
                stroke,
                strokeWidth: clampValue(pointSpacing / 2, 1, 2),
                d: tracePolylines(
                    segments
                        .filter((segment) => segment.length > 1)
                        .map((segment) =>
                            segment.map((point) =>
                                getPosition(geometry, point, seriesIndex),
                            ),
                        ),
                ),
            },
        ],
    );
    const markerPaths = buildMarkerPaths(
        geometry,
        colors,
        segments.filter(hasMarkers).flat(),
        clampValue(
            Math.round(pointSpacing / 2.4) / 2,
            points.length > MAX_SPARSE_POINT_COUNT ? 1.5 : 3,
            3.5,
        ),
    );
    return [gridPath, ...seriesPaths, ...markerPaths].filter(
        (path) => path.d !== '',
    );
}
