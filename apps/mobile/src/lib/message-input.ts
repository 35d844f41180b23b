import type { TextInputProps } from 'react-native';

/** Returns the props of a message's text input. On a phone, Return inserts a line break. */
export function getMessageInputProps(_onSubmit: () => void): TextInputProps {
    return { multiline: true };
}
