import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type MessageInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Returns the props of a text input that grows with `text`. On a phone, Return inserts a line break. */
export function useMessageInputProps(
    _text: string,
    _onSubmit: () => void,
): MessageInputProps {
    return { multiline: true };
}
