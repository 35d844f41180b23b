import type { TextInputProps } from 'react-native';

/** With a mouse, Enter submits and Shift+Enter inserts a line break. */
export function getMessageInputProps(onSubmit: () => void): TextInputProps {
    return {
        multiline: true,
        onKeyPress(event) {
            const { key, shiftKey, isComposing } =
                event.nativeEvent as KeyboardEvent;
            if (
                key !== 'Enter' ||
                shiftKey ||
                isComposing ||
                matchMedia('(pointer: coarse)').matches
            )
                return;
            event.preventDefault();
            onSubmit();
        },
    };
}
