import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

let previousTap = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Records `event` and returns true if it closely follows a tap at the same point. */
export function isRepeatedTap({
    nativeEvent: { timestamp, pageX, pageY },
}: GestureResponderEvent): boolean {
    const isRepeated =
        timestamp - previousTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) <
            DOUBLE_TAP_RADIUS;
    previousTap = { timestamp, pageX, pageY };
    return isRepeated;
}
