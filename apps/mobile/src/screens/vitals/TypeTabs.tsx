import { VITAL_TYPES, type VitalType } from '@marva/domain/vitals/records';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { HEADER_BOTTOM_PADDING } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { Touchable } from '../../components/ui/Touchable';
import { clampValue } from '../../features/vitals/chart-axes';
import { useIsRtl } from '../../stores/locale-store';
import { useMotionStore } from '../../stores/motion-store';
import { GUTTER, MIN_TOUCH_SIZE } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';

const useStyles = createThemedStyles(({ palette, tones }) => ({
    frame: {
        marginHorizontal: -GUTTER,
        marginBottom: -HEADER_BOTTOM_PADDING,
        borderBottomWidth: 1,
        borderColor: palette.outline,
    },
    arrow: {
        position: 'absolute',
        borderRadius: 0,
        outlineOffset: -2,
        backgroundColor: palette.page,
    },
    startArrow: { start: 0 },
    endArrow: { end: 0 },
    list: { flexDirection: 'row' },
    tab: { paddingHorizontal: GUTTER, outlineOffset: -2 },
    tabContent: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    underline: {
        position: 'absolute',
        bottom: 0,
        width: '100%',
        height: 2.5,
        borderRadius: 2,
        backgroundColor: tones.brand.color,
    },
}));

/** A scrolling row of tabs that keeps the selected one in view, with an arrow on each side that hides some. */
export function TypeTabs({
    value,
    onChange,
}: {
    value: VitalType;
    onChange(type: VitalType): void;
}): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const isRtl = useIsRtl();
    const isAnimated = !useMotionStore().isReduced;
    const scrollRef = useRef<ScrollView>(null);
    const [viewportWidth, setViewportWidth] = useState(0);
    const [contentWidth, setContentWidth] = useState(0);
    const [centers, setCenters] = useState<Partial<Record<VitalType, number>>>(
        {},
    );
    const [scrollOffset, setScrollOffset] = useState<number>();
    const selectedCenter = centers[value];
    const maxOffset = contentWidth - viewportWidth;
    // A right-to-left browser counts the scroll offset from the right edge, in negative numbers.
    const origin = isRtl && Platform.OS === 'web' ? maxOffset : 0;
    const [startOffset, endOffset] = isRtl
        ? [maxOffset - origin, -origin]
        : [0, maxOffset];
    const arrows = [
        { icon: 'chevron-back', offset: startOffset, style: styles.startArrow },
        { icon: 'chevron-forward', offset: endOffset, style: styles.endArrow },
    ] as const;
    const hasOverflow = viewportWidth > 0 && maxOffset > 0;

    useEffect(() => {
        if (selectedCenter === undefined || viewportWidth === 0) return;
        const offset = clampValue(
            selectedCenter - viewportWidth / 2,
            0,
            maxOffset,
        );
        scrollRef.current?.scrollTo({
            x: offset - origin,
            animated: isAnimated,
        });
    }, [selectedCenter, viewportWidth, maxOffset, origin, isAnimated]);

    return (
        <View style={styles.frame}>
            <ScrollView
                ref={scrollRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) =>
                    setScrollOffset(nativeEvent.contentOffset.x)
                }
                onLayout={({ nativeEvent }) =>
                    setViewportWidth(nativeEvent.layout.width)
                }
                onContentSizeChange={(width) => setContentWidth(width)}
            >
                <View
                    role='tablist'
                    aria-label={t('vitals.type')}
                    style={styles.list}
                >
                    {VITAL_TYPES.map((type) => (
                        <Touchable
                            key={type}
                            role='tab'
                            aria-selected={type === value}
                            onPress={() => onChange(type)}
                            onLayout={({ nativeEvent: { layout } }) =>
                                setCenters((previous) => ({
                                    ...previous,
                                    [type]: layout.x + layout.width / 2,
                                }))
                            }
                            style={styles.tab}
                        >
                            <View style={styles.tabContent}>
                                <AppText
                                    variant='row'
                                    color={type === value ? 'brand' : 'caption'}
                                >
                                    {t(`vitals.types.${type}`)}
                                </AppText>
                                {type === value && (
                                    <View style={styles.underline} />
                                )}
                            </View>
                        </Touchable>
                    ))}
                </View>
            </ScrollView>
            {arrows
                .filter(
                    ({ offset }) =>
                        hasOverflow &&
                        Math.abs((scrollOffset ?? startOffset) - offset) >
                            GUTTER,
                )
                .map(({ icon, offset, style }) => (
                    <IconButton
                        key={icon}
                        isPlain
                        icon={icon}
                        label={t('vitals.otherTypes')}
                        onPress={() =>
                            scrollRef.current?.scrollTo({
                                x: offset,
                                animated: isAnimated,
                            })
                        }
                        style={[styles.arrow, style]}
                    />
                ))}
        </View>
    );
}
