import type { ComponentProps, ReactNode } from 'react';
import { MaxFontScaleContext } from '../../styles/typography';
import { Column } from '../ui/Stack';

const MAX_FONT_SCALE = 1.3;

/** A header or footer that does not scroll. Its text grows less, which leaves room for the content. */
export function FixedArea(props: ComponentProps<typeof Column>): ReactNode {
    return (
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
            <Column gap={8} {...props} />
        </MaxFontScaleContext>
    );
}
