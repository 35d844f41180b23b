import type { GestureResponderEvent } from 'react-native';

/** A browser counts consecutive clicks and taps in `detail`. */
export function isRepeatedTap({ nativeEvent }: GestureResponderEvent): boolean {
    return nativeEvent instanceof MouseEvent && nativeEvent.detail > 1;
}
