import { isRtlLocale, type Locale } from '@marva/domain/locales';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { detectDirection } from '../../i18n/bidi';
import { getStartAlignment } from '../../lib/layout-direction';
import { useLocaleStore } from '../../stores/locale-store';
import { resolveColor, useAppTheme, type ColorName } from '../../styles/theme';
import {
    getFontFamily,
    TEXT_VARIANTS,
    type TextVariant,
} from '../../styles/typography';

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    /** Default: `caption` for the caption variant, otherwise `text`. */
    color?: ColorName;
    isCentered?: boolean;
    /** Text that a user typed: it reads in its own direction, and is aligned with the layout. */
    isUserText?: boolean;
}

const textStyles = new Map<string, TextStyle>();

function getTextStyle(
    locale: Locale,
    variant: TextVariant,
    color: string,
    isCentered: boolean,
    direction?: 'rtl' | 'ltr',
): TextStyle {
    const key = [locale, variant, color, isCentered, direction].join();
    let style = textStyles.get(key);
    if (!style) {
        const { weight, ...metrics } = TEXT_VARIANTS[variant];
        const isRtl = isRtlLocale(locale);
        style = StyleSheet.create({
            text: {
                ...metrics,
                color,
                flexShrink: 1,
                minWidth: 0,
                maxWidth: '100%',
                fontFamily: getFontFamily(locale, weight),
                textAlign: isCentered ? 'center' : getStartAlignment(isRtl),
                writingDirection: direction ?? (isRtl ? 'rtl' : 'ltr'),
            },
        }).text;
        textStyles.set(key, style);
    }
    return style;
}

export function AppText({
    variant = 'body',
    color = variant === 'caption' ? 'caption' : 'text',
    isCentered = false,
    isUserText,
    style,
    ...props
}: AppTextProps): ReactNode {
    const locale = useLocaleStore((state) => state.locale);
    const theme = useAppTheme();
    const direction =
        isUserText && typeof props.children === 'string'
            ? detectDirection(props.children)
            : undefined;
    return (
        <Text
            {...props}
            style={[
                getTextStyle(
                    locale,
                    variant,
                    resolveColor(theme, color),
                    isCentered,
                    direction,
                ),
                style,
            ]}
        />
    );
}
