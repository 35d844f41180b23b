import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { AppText } from '../../components/ui/AppText';
import {
    AXIS_FONT_SIZE,
    AXIS_LABEL_HEIGHT,
    VALUE_LABEL_GAP,
} from '../../features/vitals/chart-axes';
import type {
    ChartGeometry,
    ChartPoint,
} from '../../features/vitals/chart-geometry';
import {
    buildChartPaths,
    buildCursorPaths,
    type ChartColors,
    type ChartPath,
} from '../../features/vitals/chart-paths';
import { useAppTheme } from '../../styles/theme';

const styles = StyleSheet.create({
    labelBox: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
    },
    label: { flexShrink: 0 },
    overlay: { position: 'absolute', pointerEvents: 'none' },
});

function useChartColors(): ChartColors {
    const { tones, palette } = useAppTheme();
    return {
        series: [tones.brand.color, tones.blue.color],
        grid: palette.outline,
        background: palette.card,
    };
}

function renderPaths(layerName: string, paths: ChartPath[]): ReactNode {
    return paths.map(({ name, ...attributes }) => (
        <Path
            key={name}
            testID={`${layerName}-${name}`}
            strokeLinecap='round'
            strokeLinejoin='round'
            {...attributes}
        />
    ));
}

/** Text stays outside the SVG, where Arabic is shaped and anchors do not flip. The geometry applies `fontScale`, so `AppText` must not. */
function AxisLabel({
    text,
    fontScale,
    style,
}: {
    text: string;
    fontScale: number;
    style: ViewStyle;
}): ReactNode {
    return (
        <View style={[styles.labelBox, style]}>
            <AppText
                variant='caption'
                maxFontScale={1}
                numberOfLines={1}
                style={[
                    styles.label,
                    {
                        fontSize: AXIS_FONT_SIZE * fontScale,
                        lineHeight: AXIS_LABEL_HEIGHT * fontScale,
                    },
                ]}
            >
                {text}
            </AppText>
        </View>
    );
}

/** The axes and the series. The parent lays it out left to right. */
export const ChartPlot = memo(function ChartPlot({
    geometry,
}: {
    geometry: ChartGeometry;
}): ReactNode {
    const { width, height, fontScale, plot, valueTicks, timeTicks } = geometry;
    return (
        <>
            <Svg width={width} height={height}>
                {renderPaths(
                    'chart',
                    buildChartPaths(geometry, useChartColors()),
                )}
            </Svg>
            {valueTicks.map(({ y, label }, index) => (
                <AxisLabel
                    key={index}
                    text={label}
                    fontScale={fontScale}
                    style={{
                        top: y - (AXIS_LABEL_HEIGHT * fontScale) / 2,
                        width: plot.left - VALUE_LABEL_GAP,
                        justifyContent: 'flex-end',
                    }}
                />
            ))}
            {timeTicks.map(({ label, labelStart, labelWidth }, index) => (
                <AxisLabel
                    key={index}
                    text={label}
                    fontScale={fontScale}
                    style={{
                        bottom: 0,
                        start: labelStart,
                        width: labelWidth,
                        justifyContent: 'center',
                    }}
                />
            ))}
        </>
    );
});

/** A dashed rule and enlarged markers over `ChartPlot`. */
export function ChartCursor({
    geometry,
    point,
}: {
    geometry: ChartGeometry;
    point: ChartPoint;
}): ReactNode {
    return (
        <View style={styles.overlay}>
            <Svg width={geometry.width} height={geometry.height}>
                <Line
                    x1={point.x}
                    x2={point.x}
                    y1={0}
                    y2={geometry.plot.bottom}
                    stroke={useAppTheme().palette.text}
                    strokeDasharray='3 3'
                />
                {renderPaths(
                    'cursor',
                    buildCursorPaths(geometry, useChartColors(), point),
                )}
            </Svg>
        </View>
    );
}
