/** Maps Arabic-Indic, Persian and full-width forms to ASCII, removes invisible format characters and trims. */
export function normalizeTypedText(text: string): string {
    return text
        .replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'))
        .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) =>
            String(digit.charCodeAt(0) % 16),
        )
        .replace(
            /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g,
            '',
        )
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/\s+/g, ' ')
        .trim();
}
