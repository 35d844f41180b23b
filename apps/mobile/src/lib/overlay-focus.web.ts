import { useCallback, useEffect, useRef, useState, type Ref } from 'react';
import type { View } from 'react-native';

/** Returns a ref that focuses its view, unless a descendant has `autoFocus`. On unmount, the previously focused element is focused again. */
export function useOverlayFocus(): Ref<View> {
    // Read during the first render: the commit makes the element inert, which blurs it.
    const [previousElement] = useState(() => document.activeElement);
    useEffect(
        () => () => {
            // The element stays inert until the render that follows this cleanup.
            requestAnimationFrame(() => {
                if (
                    document.activeElement === document.body &&
                    previousElement instanceof HTMLElement
                )
                    previousElement.focus({ preventScroll: true });
            });
        },
        [previousElement],
    );

    // Animated.View calls its ref again on every render.
    const isAttachedRef = useRef(false);
    return useCallback((overlay: unknown) => {
        if (isAttachedRef.current || !(overlay instanceof HTMLElement)) return;
        isAttachedRef.current = true;
        if (overlay.contains(document.activeElement)) return;
        overlay.tabIndex = -1;
        overlay.style.outline = 'none';
        overlay.focus({ preventScroll: true });
    }, []);
}
