import { isRtlLocale, type Locale } from '@marva/domain/locales';
import { use, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { detectDirection } from '../../i18n/bidi';
import { getStartAlignment } from '../../lib/layout-direction';
import { useLocaleStore } from '../../stores/locale-store';
import { resolveColor, useAppTheme, type ColorName } from '../../styles/theme';
import {
    getFontFamily,
    getTextMetrics,
    MaxFontScaleContext,
    TEXT_VARIANTS,
    type TextVariant,
} from '../../styles/typography';

export interface AppTextProps extends Omit<
    TextProps,
    'allowFontScaling' | 'maxFontSizeMultiplier'
> {
    variant?: TextVariant;
    /** Default: `caption` for the caption variant, otherwise `text`. */
    color?: ColorName;
    isCentered?: boolean;
    /** Text that a user typed: it reads in its own direction, and is aligned with the layout. */
    isUserText?: boolean;
    /** Limits the user's text size setting; 1 ignores it. Default: `MaxFontScaleContext`. */
    maxFontScale?: number;
}

interface TextAppearance {
    style: TextStyle;
    maxFontSizeMultiplier: number;
}

const styles = StyleSheet.create({
    // Truncation clips at the last line's box, above the dots of a final Arabic yeh.
    truncatable: { paddingBottom: 3, marginBottom: -3 },
});

const appearanceCache = new Map<string, TextAppearance>();

function getAppearance(
    locale: Locale,
    variant: TextVariant,
    color: string,
    isCentered: boolean,
    maxFontScale: number,
    direction?: 'rtl' | 'ltr',
): TextAppearance {
    const key = [
        locale,
        variant,
        color,
        isCentered,
        maxFontScale,
        direction,
    ].join();
    let appearance = appearanceCache.get(key);
    if (!appearance) {
        const { maxFontSizeMultiplier, ...metrics } = getTextMetrics(
            variant,
            maxFontScale,
        );
        const isRtl = isRtlLocale(locale);
        const { style } = StyleSheet.create<{ style: TextStyle }>({
            style: {
                ...metrics,
                color,
                flexShrink: 1,
                minWidth: 0,
                maxWidth: '100%',
                fontFamily: getFontFamily(
                    locale,
                    TEXT_VARIANTS[variant].weight,
                ),
                textAlign: isCentered ? 'center' : getStartAlignment(isRtl),
                writingDirection: direction ?? (isRtl ? 'rtl' : 'ltr'),
            },
        });
        appearance = { style, maxFontSizeMultiplier };
        appearanceCache.set(key, appearance);
    }
    return appearance;
}

export function AppText({
    variant = 'body',
    color = variant === 'caption' ? 'caption' : 'text',
    isCentered = false,
    isUserText,
    maxFontScale,
    style,
    ...props
}: AppTextProps): ReactNode {
    const appearance = getAppearance(
        useLocaleStore((state) => state.locale),
        variant,
        resolveColor(useAppTheme(), color),
        isCentered,
        maxFontScale ?? use(MaxFontScaleContext),
        isUserText && typeof props.children === 'string'
            ? detectDirection(props.children)
            : undefined,
    );
    return (
        <Text
            {...props}
            maxFontSizeMultiplier={appearance.maxFontSizeMultiplier}
            style={[
                appearance.style,
                props.numberOfLines !== undefined && styles.truncatable,
                style,
            ]}
        />
    );
}
