import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** Fills its parent. While `isInert`, a browser's keyboard focus and screen readers skip its content. */
export function InertView({
    isInert,
    children,
}: {
    isInert: boolean;
    children: ReactNode;
}): ReactNode {
    return (
        <View
            style={{ flex: 1 }}
            aria-hidden={isInert}
            {...(Platform.OS === 'web' && { inert: isInert })}
        >
            {children}
        </View>
    );
}
