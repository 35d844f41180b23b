import { create } from 'zustand';

const DEFAULT_ROOT_FONT_SIZE = 16;

function readFontScale(): number {
    return (
        parseFloat(getComputedStyle(document.documentElement).fontSize) /
        DEFAULT_ROOT_FONT_SIZE
    );
}

/** The browser's font size setting; 1 is the default. */
export const useFontScale = create(readFontScale);

// A change of the setting fires no event, but resizes an element that is sized in rem.
const remElement = document.body.appendChild(document.createElement('div'));
remElement.style.cssText = 'position: fixed; width: 1rem';
new ResizeObserver(() => useFontScale.setState(readFontScale())).observe(
    remElement,
);

/** react-native-web passes a string to CSS, although the style types name only numbers. */
export function toScalableLength(length: number, maxScale: number): string {
    return `min(${length / DEFAULT_ROOT_FONT_SIZE}rem, ${length * maxScale}px)`;
}
