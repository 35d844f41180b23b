import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isRepeatedTap } from '../../lib/repeated-tap';
import { showErrorToast } from '../../stores/feedback-store';

let hasStartedAction = false;

/** Runs `onPress`, unless `event` is the second tap on a control that started an action: the layout may have put another control under the touch point. */
function dispatchPress(
    onPress: (() => unknown) | undefined,
    event?: GestureResponderEvent,
): unknown {
    if (event && isRepeatedTap(event) && hasStartedAction) return undefined;
    hasStartedAction = false;
    const result = onPress?.();
    hasStartedAction ||= result instanceof Promise;
    return result;
}

/** Wraps a press handler: while the promise that it returns is pending, further presses are ignored; a rejection is shown as a toast. */
export function usePressAction(onPress: (() => unknown) | undefined): {
    isRunning: boolean;
    handlePress(event?: GestureResponderEvent): void;
} {
    const isRunningRef = useRef(false);
    const [isRunning, setIsRunning] = useState(false);
    const updateRunning = (value: boolean): void => {
        isRunningRef.current = value;
        setIsRunning(value);
    };
    return {
        isRunning,
        handlePress(event) {
            if (isRunningRef.current) return;
            const result = dispatchPress(onPress, event);
            if (!(result instanceof Promise)) return;
            updateRunning(true);
            void result
                .catch(showErrorToast)
                .finally(() => updateRunning(false));
        },
    };
}
