import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_600SemiBold } from '@expo-google-fonts/heebo/600SemiBold';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { Heebo_900Black } from '@expo-google-fonts/heebo/900Black';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import type { Locale } from '@marva/domain/locales';
import { createContext } from 'react';
import { Platform } from 'react-native';
import { toScalableLength } from '../lib/font-scale';

const FONT_WEIGHTS = [400, 600, 700, 900] as const;
type FontWeight = (typeof FONT_WEIGHTS)[number];

const INTER_FONTS = {
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_900Black,
};

/** Font files by family name, in the order of `FONT_WEIGHTS`. The Arabic family ends at 700. */
export const FONTS_BY_LOCALE: Record<Locale, Record<string, number>> = {
    en: INTER_FONTS,
    ru: INTER_FONTS,
    he: { Heebo_400Regular, Heebo_600SemiBold, Heebo_700Bold, Heebo_900Black },
    ar: {
        IBMPlexSansArabic_400Regular,
        IBMPlexSansArabic_600SemiBold,
        IBMPlexSansArabic_700Bold,
    },
};

export const TEXT_VARIANTS = {
    display: { fontSize: 36, lineHeight: 46, weight: 900 },
    numeral: { fontSize: 28, lineHeight: 36, weight: 900 },
    tabTitle: { fontSize: 26, lineHeight: 34, weight: 900 },
    headline: { fontSize: 20, lineHeight: 28, weight: 900 },
    title: { fontSize: 17, lineHeight: 24, weight: 700 },
    input: { fontSize: 16, lineHeight: 22, weight: 400 },
    section: { fontSize: 15, lineHeight: 22, weight: 700 },
    row: { fontSize: 15, lineHeight: 21, weight: 600 },
    body: { fontSize: 15, lineHeight: 22, weight: 400 },
    label: { fontSize: 14, lineHeight: 20, weight: 600 },
    pill: { fontSize: 13, lineHeight: 18, weight: 700 },
    caption: { fontSize: 13, lineHeight: 19, weight: 400 },
    small: { fontSize: 12, lineHeight: 16, weight: 600 },
} as const satisfies Record<
    string,
    { fontSize: number; lineHeight: number; weight: FontWeight }
>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Limits the user's text size setting for the components below. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** The size of `variant` under the user's text size setting. Text that is already large grows less, as in both systems' own apps. */
export function getTextMetrics(
    variant: TextVariant,
    maxScale: number = MAX_FONT_SCALE,
): { fontSize: number; lineHeight: number; maxFontSizeMultiplier: number } {
    const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
    const limit = Math.min(maxScale, MAX_SCALED_FONT_SIZE / fontSize);
    return {
        fontSize: toScalableLength(fontSize, limit),
        lineHeight: toScalableLength(lineHeight, limit),
        maxFontSizeMultiplier: limit,
    };
}

function getFamilyName(locale: Locale, weight: FontWeight): string {
    const names = Object.keys(FONTS_BY_LOCALE[locale]);
    return names[
        Math.min(FONT_WEIGHTS.indexOf(weight), names.length - 1)
    ] as string;
}

/** In a browser the result lists the other scripts' families too, for text typed in another language. */
export function getFontFamily(locale: Locale, weight: FontWeight): string {
    if (Platform.OS !== 'web') return getFamilyName(locale, weight);
    const names = ([locale, 'en', 'he', 'ar'] as const).map((candidate) =>
        getFamilyName(candidate, weight),
    );
    return [...new Set(names), 'sans-serif'].join(', ');
}
