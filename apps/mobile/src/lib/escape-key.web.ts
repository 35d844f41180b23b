import { useEffect } from 'react';

export function useEscapeKey(onEscape: (() => void) | undefined): void {
    useEffect(() => {
        const handleKeyDown = (event: KeyboardEvent): void => {
            if (event.key === 'Escape') onEscape?.();
        };
        // The capture phase, because react-native-web's TextInput stops key events from bubbling.
        document.addEventListener('keydown', handleKeyDown, true);
        return () =>
            document.removeEventListener('keydown', handleKeyDown, true);
    }, [onEscape]);
}
