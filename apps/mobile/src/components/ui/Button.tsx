import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
    MIN_TOUCH_SIZE,
    RADIUS,
    resolveColor,
    useAppTheme,
    type ColorName,
} from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { usePressAction } from './use-press-action';

export const BUTTON_HEIGHT = 52;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    icon?: IconName;
    variant?: 'filled' | 'outline' | 'text';
    tone?: ColorName;
    /** 44 high, for buttons inside cards and dialogs. */
    isCompact?: boolean;
    /** Shares a row's width equally with its siblings. */
    isFlexible?: boolean;
}

const useStyles = createThemedStyles(({ palette }) => ({
    base: {
        minHeight: BUTTON_HEIGHT,
        borderRadius: RADIUS.button,
        paddingHorizontal: 16,
        paddingVertical: 8,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        maxWidth: '100%',
    },
    compact: {
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        borderRadius: RADIUS.control,
        paddingHorizontal: 12,
    },
    outline: {
        borderWidth: 1,
        borderColor: palette.inputOutline,
        backgroundColor: palette.card,
    },
    flexible: { flex: 1 },
}));

export function Button({
    label,
    icon,
    variant = 'filled',
    tone = variant === 'outline' ? 'text' : 'brand',
    isCompact,
    isFlexible,
    onPress,
    style,
    ...props
}: ButtonProps): ReactNode {
    const theme = useAppTheme();
    const styles = useStyles();
    const { isRunning, handlePress } = usePressAction(onPress);
    const contentColor = variant === 'filled' ? 'onFill' : tone;
    return (
        <Touchable
            {...props}
            aria-busy={isRunning}
            onPress={handlePress}
            style={[
                styles.base,
                (isCompact || variant === 'text') && styles.compact,
                variant === 'outline' && styles.outline,
                variant === 'filled' && {
                    backgroundColor: resolveColor(theme, tone),
                },
                isFlexible && styles.flexible,
                style,
            ]}
        >
            {isRunning ? (
                <ActivityIndicator
                    aria-hidden
                    size={18}
                    color={resolveColor(theme, contentColor)}
                />
            ) : (
                icon && <Icon name={icon} size={18} color={contentColor} />
            )}
            <AppText variant='section' color={contentColor} isCentered>
                {label}
            </AppText>
        </Touchable>
    );
}
