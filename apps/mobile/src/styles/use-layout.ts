import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../lib/font-scale';
import { WIDE_LAYOUT_MIN_WIDTH } from './theme';
import { MaxFontScaleContext } from './typography';

const NARROW_LAYOUT_MAX_TEXT_WIDTH = 360;
const STACKED_LAYOUT_MAX_TEXT_WIDTH = 300;

export function useIsWideLayout(): boolean {
    return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** The width of a window that would hold as much text at the default text size. */
export function useTextWidth(): number {
    return (
        useWindowDimensions().width /
        Math.min(useFontScale(), use(MaxFontScaleContext))
    );
}

/** True on a small phone, and on a larger one with enlarged text. */
export function useIsNarrowLayout(): boolean {
    return useTextWidth() < NARROW_LAYOUT_MAX_TEXT_WIDTH;
}

/** True when enlarged text leaves no room for two texts side by side. */
export function useIsStackedLayout(): boolean {
    return useTextWidth() < STACKED_LAYOUT_MAX_TEXT_WIDTH;
}
