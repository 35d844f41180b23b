import { isRtlLocale, type Locale } from '@marva/domain/locales';
import type { TextStyle, ViewProps } from 'react-native';

export async function applyLayoutDirection(locale: Locale): Promise<void> {
    document.documentElement.dir = isRtlLocale(locale) ? 'rtl' : 'ltr';
    document.documentElement.lang = locale;
}

/** react-native-web resolves the logical styles of descendants from the `dir` prop. */
export function getDirectionProps(
    isRtl: boolean,
    style?: ViewProps['style'],
): ViewProps & { dir: string } {
    return { style, dir: isRtl ? 'rtl' : 'ltr' };
}

export function getStartAlignment(isRtl: boolean): TextStyle['textAlign'] {
    return isRtl ? 'right' : 'left';
}
