import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

export function IconTile({
    icon,
    tone = 'brand',
    size = 40,
}: {
    icon: IconName;
    tone?: Tone;
    size?: number;
}): ReactNode {
    const { container } = useAppTheme().tones[tone];
    return (
        <View
            style={{
                width: size,
                height: size,
                borderRadius: size * 0.3,
                backgroundColor: container,
                alignItems: 'center',
                justifyContent: 'center',
            }}
        >
            <Icon name={icon} size={size / 2} color={tone} />
        </View>
    );
}
