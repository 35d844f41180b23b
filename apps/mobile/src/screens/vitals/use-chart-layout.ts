import { use } from 'react';
import { clampValue } from '../../features/vitals/chart-axes';
import { useFontScale } from '../../lib/font-scale';
import { MaxFontScaleContext } from '../../styles/typography';
import { useIsWideLayout } from '../../styles/use-layout';

interface ChartLayout {
    fontScale: number;
    /** Includes the axis labels. */
    plotHeight: number;
    /** Holds the legend or a tooltip of two lines. */
    headerHeight: number;
}

const HEADER_HEIGHT = 46;
const PLOT_HEIGHT = 180;
const WIDE_PLOT_HEIGHT = 260;
/** Added at a `fontScale` of 2. */
const PLOT_HEIGHT_GROWTH = 80;

export function useChartLayout(): ChartLayout {
    const fontScale = clampValue(useFontScale(), 1, use(MaxFontScaleContext));
    return {
        fontScale,
        plotHeight:
            (useIsWideLayout() ? WIDE_PLOT_HEIGHT : PLOT_HEIGHT) +
            PLOT_HEIGHT_GROWTH * (fontScale - 1),
        headerHeight: HEADER_HEIGHT * fontScale,
    };
}
