import type { Ref } from 'react';
import type { View } from 'react-native';

/** On a phone, the navigator and Paper manage the focus of sheets and dialogs. */
export function useOverlayFocus(): Ref<View> {
    return null;
}
