import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { clampValue } from '../../features/vitals/chart-axes';
import { useFormatter } from '../../i18n/use-formatter';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';

const useStyles = createThemedStyles(({ palette }) => ({
    tooltip: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: 12,
        paddingVertical: 3,
        borderRadius: RADIUS.control - 2,
        backgroundColor: palette.text,
    },
}));

interface ChartTooltipProps {
    title: string;
    captions: string[];
    /** Gives each of `captions` a line of its own. */
    isStacked: boolean;
    x: number;
    chartWidth: number;
}

/** Centred on `x`, as far as it stays inside the chart. */
export function ChartTooltip({
    title,
    captions,
    isStacked,
    x,
    chartWidth,
}: ChartTooltipProps): ReactNode {
    const { joinParts } = useFormatter();
    const lines = isStacked
        ? captions.map((caption) => joinParts(caption))
        : [joinParts(...captions)];
    const [width, setWidth] = useState(0);
    const translateX =
        width && clampValue(x - width / 2, 0, chartWidth - width);
    return (
        <View
            testID='chart-tooltip'
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={[
                useStyles().tooltip,
                { opacity: width ? 1 : 0, transform: [{ translateX }] },
            ]}
        >
            <AppText variant='label' color='page' isCentered>
                {title}
            </AppText>
            {lines.map((line, index) => (
                <AppText key={index} variant='caption' color='page' isCentered>
                    {line}
                </AppText>
            ))}
        </View>
    );
}
