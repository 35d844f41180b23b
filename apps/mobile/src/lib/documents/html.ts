import { isRtlLocale, type Locale } from '@marva/domain/locales';

/** Markup whose interpolated text is already escaped. */
export class SafeHtml {
    constructor(readonly source: string) {}
}

export type HtmlValue =
    | string
    | number
    | SafeHtml
    | null
    | undefined
    | false
    | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
    if (value instanceof SafeHtml) return value.source;
    if (Array.isArray(value)) return value.map(renderValue).join('');
    if (value === null || value === undefined || value === false) return '';
    return String(value).replace(
        /[&<>"']/g,
        (character) => `&#${character.charCodeAt(0)};`,
    );
}

/** Template tag that escapes every interpolated value other than `SafeHtml`. */
export function renderHtml(
    strings: TemplateStringsArray,
    ...values: HtmlValue[]
): SafeHtml {
    return new SafeHtml(
        strings
            .map((text, index) => text + renderValue(values[index]))
            .join(''),
    );
}

export function renderCaption(text: string): SafeHtml {
    return renderHtml`<p class="caption">${text}</p>`;
}

/** Each cell is isolated, so typed text keeps its own direction. */
export function renderTable(
    headings: readonly string[],
    rows: readonly (readonly HtmlValue[])[],
): SafeHtml {
    return renderHtml`<table>
        <thead><tr>${headings.map((heading) => renderHtml`<th>${heading}</th>`)}</tr></thead>
        <tbody>${rows.map((row) => renderHtml`<tr>${row.map((cell) => renderHtml`<td><bdi>${cell}</bdi></td>`)}</tr>`)}</tbody>
    </table>`;
}

/** Documents are printed on white in either colour scheme. */
export const PRINT_COLORS = {
    brand: '#0f6e56',
    blue: '#2563eb',
    outline: '#e5e7eb',
    caption: '#4b5563',
    page: '#ffffff',
};

const PRINT_STYLES = new SafeHtml(`
    @page { size: A4; margin: 14mm; color: ${PRINT_COLORS.caption}; font: 11px system-ui, sans-serif; @bottom-right { content: counter(page) "/" counter(pages); } }
    body { margin: 0; color: #111827; font: 13px/1.45 system-ui, sans-serif; overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
    header { margin-bottom: 16px; padding-bottom: 10px; border-bottom: 2px solid ${PRINT_COLORS.brand}; }
    h1 { margin: 0; color: ${PRINT_COLORS.brand}; font-size: 24px; }
    h2 { margin: 20px 0 6px; font-size: 16px; break-after: avoid; }
    p { margin: 2px 0; }
    table { width: 100%; border-collapse: collapse; }
    tr, figure { margin: 0; break-inside: avoid; }
    th, td { max-width: 300px; padding: 5px 8px; border-bottom: 1px solid ${PRINT_COLORS.outline}; text-align: start; vertical-align: top; }
    th { background: #f3f4f6; color: ${PRINT_COLORS.caption}; }
    bdi { white-space: pre-line; }
    dl { display: grid; grid-template-columns: max-content minmax(0, 1fr); gap: 4px 20px; margin: 0; }
    dt { color: ${PRINT_COLORS.caption}; }
    dd { margin: 0; }
    h2 + .caption { margin-bottom: 6px; break-after: avoid; }
    figure svg { display: block; width: 100%; }
    figure table { table-layout: fixed; }
    .caption { color: ${PRINT_COLORS.caption}; }
`);

/** Every character is written as a CSS escape, so `text` can end neither the string nor the style element. */
function renderCssString(text: string): SafeHtml {
    const escapes = Array.from(
        text,
        (character) => `\\${character.codePointAt(0)?.toString(16)} `,
    );
    return new SafeHtml(`"${escapes.join('')}"`);
}

/** Returns a printable page in the language and direction of `locale`. */
export function renderDocument({
    locale,
    title,
    subtitle,
    body,
}: {
    locale: Locale;
    title: string;
    subtitle: string;
    body: SafeHtml;
}): string {
    return renderHtml`<!doctype html>
        <html lang="${locale}" dir="${isRtlLocale(locale) ? 'rtl' : 'ltr'}">
            <head><meta charset="utf-8"><title>${title}</title><style>${PRINT_STYLES} @page { @bottom-left { content: ${renderCssString(title)}; } }</style></head>
            <body><header><h1>${title}</h1>${renderCaption(subtitle)}</header>${body}</body>
        </html>`.source;
}
