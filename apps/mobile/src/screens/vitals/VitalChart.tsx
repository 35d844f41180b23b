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
    summarizePoint,
} from '../../features/vitals/chart-text';
import { useFormatter } from '../../i18n/use-formatter';
import { TEXT_VARIANTS } from '../../styles/typography';
import { useIsStackedLayout } from '../../styles/use-layout';
import { ChartCursor, ChartPlot } from './ChartPlot';
import { ChartTooltip } from './ChartTooltip';
import { useChartLayout } from './use-chart-layout';

/** In a narrower chart, the dates and ranges of a week take two lines. */
const MIN_WEEK_CAPTION_WIDTH = 320;
const PAGE_POINT_COUNT = 7;
/** A slow press still selects. */
const MAX_TAP_DURATION_MS = 10_000;

const styles = StyleSheet.create({
    header: { justifyContent: 'flex-end' },
    footer: { paddingTop: 8 },
    legend: {
        justifyContent: 'space-between',
        alignItems: 'flex-end',
        paddingBottom: 6,
    },
    stackedLegend: {
        flexDirection: 'column-reverse',
        alignItems: 'flex-start',
    },
    unit: { flexShrink: 0 },
});

interface VitalChartProps {
    /** With at least one reading. */
    data: ChartData;
    width: number;
}

/** A point is selected by a tap, a horizontal drag, the arrow keys or a screen reader's adjust gesture. */
export function VitalChart({ data, width }: VitalChartProps): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const getMemberName = useMemberNames();
    const { fontScale, plotHeight, headerHeight } = useChartLayout();
    const isStacked = useIsStackedLayout();
    const geometry = useMemo(
        () =>
            buildChartGeometry(formatter, data, {
                width,
                height: plotHeight,
                fontScale,
            }),
        [formatter, data, width, plotHeight, fontScale],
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
    // The plot must not move during a drag: the header reserves the tooltip's height, and a tooltip in enlarged text goes below.
    const hasExtraLine =
        !isStacked &&
        geometry.granularity === 'week' &&
        width < MIN_WEEK_CAPTION_WIDTH * fontScale;
    const minHeight =
        headerHeight +
        (hasExtraLine ? TEXT_VARIANTS.caption.lineHeight * fontScale : 0);
    const tooltip = hasSelection && (
        <ChartTooltip
            {...describePoint(formatter, data.type, point, getMemberName)}
            isStacked={isStacked || hasExtraLine}
            x={point.x}
            chartWidth={width}
        />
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
            <View aria-hidden style={[styles.header, { minHeight }]}>
                {(!isStacked && tooltip) || (
                    <Row
                        gap={isStacked ? 0 : 8}
                        style={[
                            styles.legend,
                            isStacked && styles.stackedLegend,
                        ]}
                    >
                        <AppText
                            variant='small'
                            color='secondary'
                            style={styles.unit}
                            isUserText
                        >
                            {t(`vitals.units.${data.type}`)}
                        </AppText>
                        <AppText variant='caption'>
                            {t(`vitals.chart.legends.${geometry.granularity}`)}
                        </AppText>
                    </Row>
                )}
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
                    aria-valuetext={summarizePoint(
                        formatter,
                        data.type,
                        point,
                        getMemberName,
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
            {isStacked && tooltip && (
                <View aria-hidden style={styles.footer}>
                    {tooltip}
                </View>
            )}
        </LtrView>
    );
}
