import { isRtlLocale, type Locale } from '@marva/domain/locales';

const RTL_CHARACTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Keeps `120/80`, `08:00–16:00` or `-2.5` in left-to-right order inside right-to-left text. */
export function isolateLtr(text: string, locale: Locale): string {
    return isRtlLocale(locale) ? `\u2066${text}\u2069` : text;
}

/** Lets embedded `text` keep its own direction without reordering its surroundings. */
export function isolateText(text: string, locale: Locale): string {
    // A text made of isolates has no first letter, so it would resolve to left-to-right.
    if (
        isRtlLocale(locale) &&
        text.includes('\u2069') &&
        !detectDirection(text)
    )
        return `\u2067${text}\u2069`;
    return isRtlLocale(locale) || RTL_CHARACTER_PATTERN.test(text)
        ? `\u2068${text}\u2069`
        : text;
}

export function stripIsolates(text: string): string {
    return text.replace(/[\u2066-\u2069]/g, '');
}

/** Returns the direction of the first letter of `text` outside isolates, or undefined if it has none. */
export function detectDirection(text: string): 'rtl' | 'ltr' | undefined {
    const letter = /\p{L}/u.exec(
        text.replace(/[\u2066-\u2068][^\u2069]*/g, ''),
    )?.[0];
    return letter === undefined
        ? undefined
        : RTL_CHARACTER_PATTERN.test(letter)
          ? 'rtl'
          : 'ltr';
}
