import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import {
    MIN_TOUCH_SIZE,
    RADIUS,
    useAppTheme,
    type Tone,
} from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PillProps {
    label: string;
    icon?: IconName;
    tone?: Tone;
    /** Makes the pill a button with a full-size touch target. */
    onPress?(): unknown;
    accessibilityLabel?: string;
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: RADIUS.button,
    },
    touchTarget: {
        minHeight: MIN_TOUCH_SIZE,
        maxWidth: '100%',
        justifyContent: 'center',
    },
});

export function Pill({
    label,
    icon,
    tone = 'neutral',
    onPress,
    accessibilityLabel,
}: PillProps): ReactNode {
    const pill = (
        <View
            style={[
                styles.pill,
                { backgroundColor: useAppTheme().tones[tone].container },
            ]}
        >
            {icon && <Icon name={icon} size={14} color={tone} />}
            <AppText variant='pill' color={tone}>
                {label}
            </AppText>
        </View>
    );
    return onPress ? (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={styles.touchTarget}
        >
            {pill}
        </Touchable>
    ) : (
        pill
    );
}

/** Marks a record whose `isPending` is set. */
export function PendingPill(): ReactNode {
    return (
        <Pill
            icon='cloud-upload-outline'
            label={useFormatter().t('sync.pending')}
        />
    );
}
