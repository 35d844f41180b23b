import { unparse } from 'papaparse';
import { stripIsolates } from '../../i18n/bidi';
import type { TextFile } from './text-file';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Builds `name`.csv. A text cell that a spreadsheet would evaluate gets a leading apostrophe; numbers stay numbers. */
export function buildCsvFile(
    name: string,
    rows: (string | number | null)[][],
): TextFile {
    const plainRows = rows.map((row) =>
        row.map((cell) =>
            typeof cell === 'string' ? stripIsolates(cell) : cell,
        ),
    );
    const content = unparse(plainRows, {
        escapeFormulae: FORMULA_PATTERN,
        quotes: (cell: unknown) => typeof cell === 'string',
    });
    return {
        name: `${name}.csv`,
        mimeType: 'text/csv',
        content: BYTE_ORDER_MARK + content,
    };
}
