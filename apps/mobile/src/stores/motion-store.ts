import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useMotionStore = create(() => ({ isReduced: false }));

/** Follows the system's "reduce motion" setting. Returns the function that stops it. */
export function startMotionTracking(): () => void {
    const setIsReduced = (isReduced: boolean): void =>
        useMotionStore.setState({ isReduced });
    AccessibilityInfo.isReduceMotionEnabled().then(
        setIsReduced,
        () => undefined,
    );
    const subscription = AccessibilityInfo.addEventListener(
        'reduceMotionChanged',
        setIsReduced,
    );
    return () => subscription.remove();
}
