import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { useIsRtl } from '../../stores/locale-store';
import {
    resolveColor,
    useAppTheme,
    type ColorName,
    type Tone,
} from '../../styles/theme';

type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or a MaterialCommunityIcons name where Ionicons has none. */
export type IconName = IoniconName | MaterialIconName;

export interface Appearance {
    icon: IconName;
    tone: Tone;
}

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

const DIRECTIONAL_NAME_PATTERN =
    /-(back|forward|undo|redo)\b|^(list|send|log-out|log-in|enter|exit)\b/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** A decorative icon. Those that point along the reading direction are mirrored in Hebrew and Arabic. */
export const Icon = memo(function Icon({
    name,
    size = 20,
    color = 'secondary',
}: IconProps): ReactNode {
    const isMirrored = useIsRtl() && DIRECTIONAL_NAME_PATTERN.test(name);
    const props = {
        size,
        color: resolveColor(useAppTheme(), color),
        style: isMirrored && MIRRORED_STYLE,
        'aria-hidden': true,
    };
    return name in Ionicons.glyphMap ? (
        <Ionicons name={name as IoniconName} {...props} />
    ) : (
        <MaterialCommunityIcons name={name as MaterialIconName} {...props} />
    );
});
