import type { ReactNode } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { usePressAction } from './use-press-action';

export interface TouchableProps extends Omit<
    PressableProps,
    'onPress' | 'style'
> {
    /** May return a promise: see `usePressAction`. */
    onPress?(): unknown;
    style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.45 },
});

/** The base of every control. Its default role is `button`. */
export function Touchable({
    onPress,
    style,
    role = 'button',
    ...props
}: TouchableProps): ReactNode {
    const { handlePress } = usePressAction(onPress);
    // In a browser, Pressable reacts to the space bar only with the role `button`.
    const keyboardProps = role !== 'button' && {
        onKeyDown(event: { key: string; preventDefault(): void }) {
            if (event.key !== ' ' || props.disabled) return;
            event.preventDefault();
            handlePress();
        },
    };
    return (
        <Pressable
            {...props}
            {...keyboardProps}
            role={role}
            onPress={handlePress}
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                props.disabled && styles.disabled,
            ]}
        />
    );
}
