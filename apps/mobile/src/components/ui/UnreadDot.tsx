import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';

const useStyles = createThemedStyles(({ tones }) => ({
    dot: {
        width: 10,
        height: 10,
        borderRadius: RADIUS.pill,
        backgroundColor: tones.brand.color,
    },
}));

/** Marks a row that the user has not seen before; `label` is read by screen readers. */
export function UnreadDot({ label }: { label: string }): ReactNode {
    return (
        <View
            accessible
            role='img'
            aria-label={label}
            style={useStyles().dot}
        />
    );
}
