import type { SeriesStatistics } from '@marva/domain/vitals/statistics';
import { area, curveLinear, curveMonotoneX, line } from 'd3-shape';
import { MIN_POINT_SPACING } from './chart-aggregation';
import { clampValue } from './chart-axes';
import type { ChartGeometry, ChartPoint } from './chart-geometry';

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

/** Closer markers would obscure the weekly line and its band. */
const MIN_WEEKLY_MARKER_SPACING = 14;

function tracePolylines(
    polylines: [number, number][][],
    curve = curveLinear,
): string {
    const generatePath = line().curve(curve).digits(1);
    return polylines.map((polyline) => generatePath(polyline)).join('');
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

/** A vertical bar from the minimum to the maximum of each point that has several readings. */
function traceRanges(
    geometry: ChartGeometry,
    points: ChartPoint[],
    seriesIndex: number,
): string {
    return tracePolylines(
        points
            .filter((point) => point.readings.length > 1)
            .map((point) => [
                getPosition(geometry, point, seriesIndex, 'min'),
                getPosition(geometry, point, seriesIndex, 'max'),
            ]),
    );
}

/** The area between the minima and the maxima. A monotone curve passes through each extreme and never exceeds it. */
function traceBand(
    geometry: ChartGeometry,
    segments: ChartPoint[][],
    seriesIndex: number,
): string {
    const generatePath = area<ChartPoint>(
        (point) => point.x,
        (point) => getPosition(geometry, point, seriesIndex, 'min')[1],
        (point) => getPosition(geometry, point, seriesIndex, 'max')[1],
    )
        .curve(curveMonotoneX)
        .digits(1);
    return segments.map((segment) => generatePath(segment)).join('');
}

/** The second series has hollow markers, so the two differ without colour. */
function buildMarkerPaths(
    geometry: ChartGeometry,
    colors: ChartColors,
    points: ChartPoint[],
    radius: number,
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

/** The range and the enlarged markers of the selected `point`. */
export function buildCursorPaths(
    geometry: ChartGeometry,
    colors: ChartColors,
    point: ChartPoint,
): ChartPath[] {
    return [
        ...listSeriesColors(geometry, colors).map((stroke, seriesIndex) => ({
            ...STROKE_DEFAULTS,
            name: `ranges-${seriesIndex}`,
            stroke,
            strokeWidth: 3,
            d: traceRanges(geometry, [point], seriesIndex),
        })),
        ...buildMarkerPaths(geometry, colors, [point], SELECTED_MARKER_RADIUS),
    ].filter((path) => path.d !== '');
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
    const isWeekly = geometry.granularity === 'week';
    const lineSegments = segments.filter((segment) => segment.length > 1);
    const isolatedPoints = segments
        .filter((segment) => segment.length === 1)
        .flat();
    // Crowded points are left to the line, unless it is too short to see.
    const hasMarkers = (segment: ChartPoint[]): boolean =>
        pointSpacing >=
            (isWeekly ? MIN_WEEKLY_MARKER_SPACING : MIN_POINT_SPACING) ||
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
                name: `band-${seriesIndex}`,
                stroke,
                strokeWidth: 2,
                fill: stroke,
                opacity: 0.22,
                d: traceBand(
                    geometry,
                    isWeekly ? lineSegments : [],
                    seriesIndex,
                ),
            },
            {
                ...STROKE_DEFAULTS,
                name: `ranges-${seriesIndex}`,
                stroke,
                strokeWidth: clampValue(dayWidth * 0.7, 3, 12),
                opacity: 0.25,
                d: traceRanges(
                    geometry,
                    isWeekly ? isolatedPoints : points,
                    seriesIndex,
                ),
            },
            {
                ...STROKE_DEFAULTS,
                name: `line-${seriesIndex}`,
                stroke,
                strokeWidth: 2,
                d: tracePolylines(
                    lineSegments.map((segment) =>
                        segment.map((point) =>
                            getPosition(geometry, point, seriesIndex),
                        ),
                    ),
                    isWeekly ? curveMonotoneX : curveLinear,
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
