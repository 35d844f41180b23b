import { useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useTextWidth } from '../styles/use-layout';
import type { MessageInputProps } from './message-input';

/** A textarea does not grow by itself. With a mouse, Enter submits and Shift+Enter inserts a line break. */
export function useMessageInputProps(
    text: string,
    onSubmit: () => void,
): MessageInputProps {
    const ref = useRef<TextInput>(null);
    const textWidth = useTextWidth();
    useLayoutEffect(() => {
        const textarea = ref.current as unknown as HTMLTextAreaElement;
        textarea.style.height = '0';
        textarea.style.height = `${textarea.scrollHeight}px`;
    }, [text, textWidth]);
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
