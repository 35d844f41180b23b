import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** While `isInert`, a browser's keyboard focus and screen readers skip the content. By default it fills its parent. */
export function InertView({
    isInert,
    style = { flex: 1 },
    ...props
}: ViewProps & { isInert: boolean }): ReactNode {
    return (
        <View
            {...props}
            style={style}
            aria-hidden={isInert}
            {...(Platform.OS === 'web' && { inert: isInert })}
        />
    );
}
