import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { AppText } from './AppText';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface SwitchRowProps {
    label: string;
    hint?: string;
    value: boolean;
    onChange(value: boolean): unknown;
    style?: StyleProp<ViewStyle>;
}

const useStyles = createThemedStyles(({ palette, tones }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: MIN_TOUCH_SIZE,
    },
    track: {
        width: 48,
        padding: 3,
        borderRadius: RADIUS.pill,
        alignItems: 'flex-start',
        backgroundColor: palette.inputOutline,
    },
    activeTrack: { alignItems: 'flex-end', backgroundColor: tones.brand.color },
    thumb: {
        width: 22,
        height: 22,
        borderRadius: RADIUS.pill,
        backgroundColor: palette.card,
    },
}));

/** A switch whose whole row is the touch target. */
export function SwitchRow({
    label,
    hint,
    value,
    onChange,
    style,
}: SwitchRowProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role='switch'
            aria-checked={value}
            onPress={() => onChange(!value)}
            style={[styles.row, style]}
        >
            <Column gap={0} isFlexible>
                <AppText variant='row'>{label}</AppText>
                {hint ? <AppText variant='caption'>{hint}</AppText> : null}
            </Column>
            <View style={[styles.track, value && styles.activeTrack]}>
                <View style={styles.thumb} />
            </View>
        </Touchable>
    );
}
