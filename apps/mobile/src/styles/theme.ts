import { useTheme, type MD3Theme } from 'react-native-paper';

export type Tone =
    | 'brand'
    | 'blue'
    | 'success'
    | 'warning'
    | 'danger'
    | 'info'
    | 'violet'
    | 'rose'
    | 'neutral';

interface Palette {
    page: string;
    card: string;
    text: string;
    secondary: string;
    caption: string;
    outline: string;
    divider: string;
    inputOutline: string;
    /** Text and icons on a tone's `color`. */
    onFill: string;
    /** Text and icons on `brandGradient`. */
    onGradient: string;
    gradientInset: string;
    gradientHighlight: string;
    backdrop: string;
}

export interface AppTheme {
    dark: boolean;
    /** Read by Paper's components. */
    colors: Partial<MD3Theme['colors']>;
    palette: Palette;
    tones: Record<Tone, { color: string; container: string }>;
    brandGradient: readonly [string, string];
}

export type ColorName = Tone | keyof Palette;

export const GUTTER = 16;
export const RADIUS = {
    control: 12,
    button: 16,
    card: 20,
    sheet: 24,
    pill: 999,
} as const;
export const OUTLINE_WIDTH = 1.5;
export const MIN_TOUCH_SIZE = 44;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const CONTENT_MAX_WIDTH = 720;
export const CARD_SHADOW = '0 2px 8px rgba(30, 41, 59, 0.06)';
export const MOTION_DURATION_MS = 200;

const gradientPalette = {
    onGradient: '#FFFFFF',
    gradientInset: 'rgba(0, 0, 0, 0.16)',
    gradientHighlight: 'rgba(45, 212, 191, 0.13)',
};

// Paper's base themes are not imported: its Babel plugin cannot rewrite those imports, so they would bundle every component.
function buildTheme(
    isDark: boolean,
    palette: Palette,
    tones: AppTheme['tones'],
): AppTheme {
    return {
        dark: isDark,
        palette,
        tones,
        brandGradient: ['#0F6E56', '#157A6E'],
        colors: {
            primary: tones.brand.color,
            onPrimary: palette.onFill,
            primaryContainer: tones.brand.container,
            error: tones.danger.color,
            background: palette.page,
            surface: palette.card,
            surfaceVariant: palette.outline,
            onSurface: palette.text,
            onSurfaceVariant: palette.secondary,
            outline: palette.inputOutline,
            inverseSurface: palette.text,
            inverseOnSurface: palette.page,
            backdrop: palette.backdrop,
        },
    };
}

export const lightTheme = buildTheme(
    false,
    {
        ...gradientPalette,
        page: '#F8FAFC',
        card: '#FFFFFF',
        text: '#111827',
        secondary: '#4B5563',
        caption: '#636B78',
        outline: '#E5E7EB',
        divider: '#F3F4F6',
        inputOutline: '#868E9C',
        onFill: '#FFFFFF',
        backdrop: 'rgba(15, 23, 42, 0.4)',
    },
    {
        brand: { color: '#0F6E56', container: '#E9F7F2' },
        blue: { color: '#2563EB', container: '#EFF6FF' },
        success: { color: '#15803D', container: '#F0FDF4' },
        warning: { color: '#B45309', container: '#FFFBEB' },
        danger: { color: '#B91C1C', container: '#FFF1F1' },
        info: { color: '#0369A1', container: '#F0F9FF' },
        violet: { color: '#7C3AED', container: '#F5F3FF' },
        rose: { color: '#9D174D', container: '#FDF2F8' },
        neutral: { color: '#4B5563', container: '#F3F4F6' },
    },
);

export const darkTheme = buildTheme(
    true,
    {
        ...gradientPalette,
        page: '#0B1215',
        card: '#151E23',
        text: '#F1F5F9',
        secondary: '#C3CCD6',
        caption: '#9AA6B2',
        outline: '#2A363D',
        divider: '#202B31',
        inputOutline: '#71808C',
        onFill: '#0B1215',
        backdrop: 'rgba(0, 0, 0, 0.65)',
    },
    {
        brand: { color: '#5FD4B1', container: '#12332B' },
        blue: { color: '#8AB4FF', container: '#172642' },
        success: { color: '#6EDB93', container: '#14301F' },
        warning: { color: '#F5B759', container: '#352712' },
        danger: { color: '#FF9B9B', container: '#3C1A1C' },
        info: { color: '#74C7F5', container: '#112C3C' },
        violet: { color: '#C0A5FF', container: '#292045' },
        rose: { color: '#F99CC4', container: '#3A1929' },
        neutral: { color: '#C3CCD6', container: '#202B31' },
    },
);

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}

export function resolveColor(
    { tones, palette }: AppTheme,
    name: ColorName,
): string {
    return name in tones
        ? tones[name as Tone].color
        : palette[name as keyof Palette];
}
