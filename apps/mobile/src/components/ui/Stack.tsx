import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
    ref?: Ref<View>;
    gap?: number;
    /** Takes the free space of its parent. */
    isFlexible?: boolean;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    flexible: { flex: 1 },
    wrapping: { flexWrap: 'wrap' },
});

export function Column({
    gap = 12,
    isFlexible,
    style,
    ...props
}: StackProps): ReactNode {
    return (
        <View
            {...props}
            style={[{ gap }, isFlexible && styles.flexible, style]}
        />
    );
}

export function Row({
    gap = 8,
    isFlexible,
    isWrapping,
    style,
    ...props
}: StackProps & { isWrapping?: boolean }): ReactNode {
    return (
        <View
            {...props}
            style={[
                styles.row,
                { gap },
                isFlexible && styles.flexible,
                isWrapping && styles.wrapping,
                style,
            ]}
        />
    );
}
