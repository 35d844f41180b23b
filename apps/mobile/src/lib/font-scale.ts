import { useWindowDimensions } from 'react-native';

/** The user's text size setting; 1 is the default. */
export function useFontScale(): number {
    return useWindowDimensions().fontScale;
}

/** A font size or line height that follows the text size setting. On a phone, `Text` applies the setting and its `maxFontSizeMultiplier` itself. */
export function toScalableLength(length: number, _maxScale: number): number {
    return length;
}
