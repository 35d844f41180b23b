import { useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { MessageInputProps } from './message-input';

/** A textarea does not grow by itself. With a mouse, Enter submits and Shift+Enter inserts a line break. */
export function useMessageInputProps(
    text: string,
    onSubmit: () => void,
): MessageInputProps {
    const ref = useRef<TextInput>(null);
    useLayoutEffect(() => {
        const textarea = ref.current as unknown as HTMLTextAreaElement;
        textarea.style.height = '0';
        if (text) textarea.style.height = `${textarea.scrollHeight}px`;
    }, [text]);
    return {
        ref,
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
