import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme, type Tone } from '../../styles/theme';
import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['rose', 'blue', 'brand', 'warning', 'violet'];

/** The initial of `name` on a colour derived from its first word, so a first name and a full name match. */
export function Avatar({
    name,
    size = 28,
    tone,
}: {
    name: string;
    size?: number;
    tone?: Tone;
}): ReactNode {
    const characters = [...(name.split(' ')[0] ?? '')];
    const checksum = characters.reduce(
        (sum, character) => (sum * 7 + character.charCodeAt(0)) % 1009,
        0,
    );
    const { color } =
        useAppTheme().tones[
            tone ?? (AVATAR_TONES[checksum % AVATAR_TONES.length] as Tone)
        ];
    return (
        <View
            accessible
            role='img'
            aria-label={name}
            style={{
                width: size,
                height: size,
                borderRadius: size / 2,
                backgroundColor: color,
                alignItems: 'center',
                justifyContent: 'center',
            }}
        >
            <AppText
                variant={size > 32 ? 'section' : 'pill'}
                color='onFill'
                maxFontScale={1}
                isCentered
            >
                {characters[0]?.toUpperCase()}
            </AppText>
        </View>
    );
}
