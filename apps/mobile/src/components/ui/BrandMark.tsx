import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { useAppTheme } from '../../styles/theme';

/** The sage leaf, as in `assets/mark.svg`. */
export function BrandMark({ size }: { size: number }): ReactNode {
    const { brandGradient, palette } = useAppTheme();
    return (
        <Svg width={size} height={size} viewBox='0 0 100 100' aria-hidden>
            <Rect width={100} height={100} rx={30} fill={brandGradient[0]} />
            <Path
                d='M27 27C48 27 70 31 70 54C70 64 64 70 54 70C31 70 27 48 27 27Z'
                fill={palette.onGradient}
            />
            <Path
                d='M41 42C48 52 56 59 66 66'
                stroke={brandGradient[0]}
                strokeWidth={3}
                strokeLinecap='round'
                fill='none'
            />
            <Path
                d='M66 66L75 73'
                stroke={palette.onGradient}
                strokeWidth={4}
                strokeLinecap='round'
            />
        </Svg>
    );
}
