import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/ui/AppText';
import { LtrView } from '../../components/ui/LtrView';
import { Row } from '../../components/ui/Stack';
import { useMemberNames } from '../../features/circles/queries';
import { clampValue } from '../../features/vitals/chart-axes';
import {
    buildChartGeometry,
    findNearestPoint,
    type ChartData,
    type ChartPoint,
} from '../../features/vitals/chart-geometry';
import {
    describePoint,
    summarizeChart,
} from '../../features/vitals/chart-text';
import { useFormatter } from '../../i18n/use-formatter';
import { useFontScale } from '../../lib/font-scale';
import { MaxFontScaleContext } from '../../styles/typography';
import { ChartCursor, ChartPlot } from './ChartPlot';
import { ChartTooltip } from './ChartTooltip';

export const TOOLTIP_AREA_HEIGHT = 46;
/** The tooltip keeps two lines, so the plot does not move under the touch point during a drag. The table scales fully. */
const MAX_FONT_SCALE = 1.3;
const PAGE_POINT_COUNT = 7;
/** A slow press still selects. */
const MAX_TAP_DURATION_MS = 10_000;

const styles = StyleSheet.create({
    tooltipArea: { justifyContent: 'flex-end' },
    legend: {
        justifyContent: 'space-between',
        alignItems: 'flex-end',
        paddingBottom: 6,
    },
    unit: { flexShrink: 0 },
});

interface VitalChartProps {
    /** With at least one reading. */
    data: ChartData;
    width: number;
    plotHeight: number;
}

/** A point is selected by a tap, a horizontal drag, the arrow keys or a screen reader's adjust gesture. */
export function VitalChart({
    data,
    width,
    plotHeight,
}: VitalChartProps): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const getMemberName = useMemberNames();
    const fontScale = clampValue(useFontScale(), 1, MAX_FONT_SCALE);
    const geometry = useMemo(
        () => buildChartGeometry(formatter, data, width, plotHeight),
        [formatter, data, width, plotHeight],
    );
    const summary = useMemo(
        () => summarizeChart(formatter, data),
        [formatter, data],
    );
    const [selectedId, setSelectedId] = useState<string>();

    const { points } = geometry;
    const lastIndex = points.length - 1;
    const selectedIndex = points.findIndex((point) => point.id === selectedId);
    const hasSelection = selectedIndex >= 0;
    const currentIndex = hasSelection ? selectedIndex : lastIndex;
    const point = points[currentIndex] as ChartPoint;
    const description = describePoint(
        formatter,
        data.type,
        point,
        getMemberName,
    );

    const gesture = useMemo(() => {
        const selectNearestPoint = ({ x, y }: { x: number; y: number }): void =>
            setSelectedId(findNearestPoint(geometry, x, y)?.id);
        return Gesture.Race(
            // A vertical drag is left to the list.
            Gesture.Pan()
                .runOnJS(true)
                .activeOffsetX([-6, 6])
                .failOffsetY([-12, 12])
                .onStart(selectNearestPoint)
                .onUpdate(selectNearestPoint),
            Gesture.Tap()
                .runOnJS(true)
                .maxDistance(12)
                .maxDuration(MAX_TAP_DURATION_MS)
                .onStart(selectNearestPoint),
        );
    }, [geometry]);

    const selectIndex = (index: number): void =>
        setSelectedId(points[clampValue(index, 0, lastIndex)]?.id);
    const keyboardProps = {
        onKeyDown(event: KeyboardEvent) {
            if (event.altKey || event.ctrlKey || event.metaKey) return;
            const step = hasSelection ? 1 : 0;
            const index = {
                ArrowLeft: currentIndex - step,
                ArrowDown: currentIndex - step,
                ArrowRight: currentIndex + step,
                ArrowUp: currentIndex + step,
                PageDown: currentIndex - PAGE_POINT_COUNT,
                PageUp: currentIndex + PAGE_POINT_COUNT,
                Home: 0,
                End: lastIndex,
            }[event.key];
            if (event.key === 'Escape') setSelectedId(undefined);
            if (index === undefined) return;
            event.preventDefault();
            selectIndex(index);
        },
    };

    return (
        <LtrView>
            <View
                aria-hidden
                style={[
                    styles.tooltipArea,
                    { minHeight: TOOLTIP_AREA_HEIGHT * fontScale },
                ]}
            >
                <MaxFontScaleContext value={MAX_FONT_SCALE}>
                    {hasSelection ? (
                        <ChartTooltip
                            {...description}
                            x={point.x}
                            chartWidth={width}
                        />
                    ) : (
                        <Row style={styles.legend}>
                            <AppText
                                variant='small'
                                color='secondary'
                                style={styles.unit}
                                isUserText
                            >
                                {t(`vitals.units.${data.type}`)}
                            </AppText>
                            <AppText variant='caption'>
                                {t(
                                    geometry.hasDailyRanges
                                        ? 'vitals.chart.dailyRanges'
                                        : 'vitals.chart.hint',
                                )}
                            </AppText>
                        </Row>
                    )}
                </MaxFontScaleContext>
            </View>
            <GestureDetector gesture={gesture} touchAction='pan-y'>
                <View
                    {...keyboardProps}
                    accessible
                    tabIndex={0}
                    role='slider'
                    aria-label={summary}
                    aria-valuemin={0}
                    aria-valuemax={lastIndex}
                    aria-valuenow={currentIndex}
                    aria-valuetext={formatter.joinParts(
                        description.title,
                        description.caption,
                    )}
                    accessibilityActions={[
                        { name: 'increment' },
                        { name: 'decrement' },
                    ]}
                    onAccessibilityAction={({ nativeEvent }) =>
                        selectIndex(
                            currentIndex +
                                (nativeEvent.actionName === 'increment'
                                    ? 1
                                    : -1),
                        )
                    }
                >
                    <ChartPlot geometry={geometry} />
                    {hasSelection && (
                        <ChartCursor geometry={geometry} point={point} />
                    )}
                </View>
            </GestureDetector>
        </LtrView>
    );
}
