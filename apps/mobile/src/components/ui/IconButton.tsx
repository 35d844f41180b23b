import type { ReactNode } from 'react';
import {
    MIN_TOUCH_SIZE,
    OUTLINE_WIDTH,
    RADIUS,
    type ColorName,
} from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
    icon: IconName;
    /** Read by screen readers. */
    label: string;
    color?: ColorName;
    /** Without the outlined card around the icon. */
    isPlain?: boolean;
    /** Drawn over the icon, such as a badge. */
    children?: ReactNode;
}

const useStyles = createThemedStyles(({ palette }) => ({
    base: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        borderRadius: RADIUS.control,
        alignItems: 'center',
        justifyContent: 'center',
    },
    outlined: {
        borderWidth: OUTLINE_WIDTH,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
}));

export function IconButton({
    icon,
    label,
    color,
    isPlain,
    style,
    children,
    ...props
}: IconButtonProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            {...props}
            aria-label={label}
            style={[styles.base, !isPlain && styles.outlined, style]}
        >
            <Icon name={icon} size={22} color={color} />
            {children}
        </Touchable>
    );
}
