import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Ends the whole app above the keyboard, so screens, sheets, dialogs and toasts need no handling of their own. */
export function KeyboardFrame({
    children,
}: {
    children: ReactNode;
}): ReactNode {
    // Every screen ends in padding for the home bar, which the keyboard may cover.
    return (
        <KeyboardAvoidingView
            behavior='padding'
            keyboardVerticalOffset={-useSafeAreaInsets().bottom}
            style={{ flex: 1 }}
        >
            {/* Absolutely positioned children ignore their parent's padding. */}
            <View style={{ flex: 1 }}>{children}</View>
        </KeyboardAvoidingView>
    );
}
