import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../stores/feedback-store';
import {
    MIN_TOUCH_SIZE,
    RADIUS,
    useAppTheme,
    type Tone,
} from '../../styles/theme';
import { useIsStackedLayout } from '../../styles/use-layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
    text: string;
    icon?: IconName;
    tone?: Tone;
    action?: Action;
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 12,
        borderRadius: RADIUS.control,
        borderWidth: 1,
    },
    text: { flex: 1, paddingVertical: 10 },
    action: {
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        maxWidth: '40%',
        alignItems: 'flex-end',
        justifyContent: 'center',
    },
    stackedBanner: { flexWrap: 'wrap', rowGap: 0 },
    stackedAction: { width: '100%', maxWidth: '100%' },
});

export function Banner({
    text,
    tone = 'info',
    icon = tone === 'danger'
        ? 'alert-circle-outline'
        : 'information-circle-outline',
    action,
}: BannerProps): ReactNode {
    const { color, container } = useAppTheme().tones[tone];
    const isStacked = useIsStackedLayout();
    return (
        <View
            role={tone === 'danger' ? 'alert' : 'status'}
            style={[
                styles.banner,
                isStacked && styles.stackedBanner,
                { backgroundColor: container, borderColor: `${color}40` },
            ]}
        >
            <Icon name={icon} size={18} color={tone} />
            <AppText variant='caption' color={tone} style={styles.text}>
                {text}
            </AppText>
            {action && (
                <Touchable
                    onPress={action.onPress}
                    style={[styles.action, isStacked && styles.stackedAction]}
                >
                    <AppText variant='pill' color={tone}>
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}
