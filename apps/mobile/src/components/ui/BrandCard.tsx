import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GUTTER, RADIUS, useAppTheme } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';

const useStyles = createThemedStyles(({ palette, brandGradient }) => ({
    card: {
        borderRadius: RADIUS.card,
        padding: GUTTER,
        gap: 12,
        overflow: 'hidden',
        backgroundColor: brandGradient[0],
    },
    highlight: {
        position: 'absolute',
        top: 0,
        end: 0,
        width: 100,
        height: 72,
        borderBottomStartRadius: 100,
        backgroundColor: palette.gradientHighlight,
    },
}));

/** The teal gradient card. Its content uses the colour `onGradient`. */
export function BrandCard({ style, children, ...props }: ViewProps): ReactNode {
    const styles = useStyles();
    return (
        <LinearGradient
            {...props}
            colors={useAppTheme().brandGradient}
            start={[0, 0]}
            end={[1, 1]}
            style={[styles.card, style]}
        >
            <View style={styles.highlight} />
            {children}
        </LinearGradient>
    );
}
