import { Children, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsStackedLayout } from '../../styles/use-layout';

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
    stacked: { alignItems: 'stretch' },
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

/** A row whose children each get a line of their own when the text is enlarged. */
export function StackableRow({
    gap = 8,
    style,
    children,
    ...props
}: StackProps): ReactNode {
    return useIsStackedLayout() ? (
        <Column {...props} gap={gap} style={[style, styles.stacked]}>
            {Children.map(children, (child) => child && <Row>{child}</Row>)}
        </Column>
    ) : (
        <Row {...props} gap={gap} style={style}>
            {children}
        </Row>
    );
}
