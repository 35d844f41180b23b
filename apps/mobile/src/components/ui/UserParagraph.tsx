import type { ReactNode } from 'react';
import { detectDirection } from '../../i18n/bidi';
import { getStartAlignment } from '../../lib/layout-direction';
import { useIsRtl } from '../../stores/locale-store';
import { AppText, type AppTextProps } from './AppText';

/** A paragraph written against the layout's direction is aligned to its own start. */
export function UserParagraph(
    props: AppTextProps & { children: string },
): ReactNode {
    const isRtl = useIsRtl();
    const isOpposite =
        detectDirection(props.children) === (isRtl ? 'ltr' : 'rtl');
    const endAlignment = getStartAlignment(isRtl) === 'left' ? 'right' : 'left';
    return (
        <AppText
            {...props}
            isUserText
            style={isOpposite && { textAlign: endAlignment }}
        />
    );
}
