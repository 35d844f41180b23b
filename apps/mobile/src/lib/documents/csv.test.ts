import { parse } from 'papaparse';
import { expect, test } from 'vitest';
import { buildCsvFile } from './csv';

const readCells = (row) =>
    parse(buildCsvFile('name', [row]).content, { delimiter: ',' }).data[0];

test('the file has a byte order mark, CRLF line ends and unquoted numbers', () => {
    expect(
        buildCsvFile('Vitals', [
            ['a', -2.5],
            [null, 36.6],
        ]),
    ).toEqual({
        name: 'Vitals.csv',
        mimeType: 'text/csv',
        content: '\uFEFF"a",-2.5\r\n,36.6',
    });
});

test('text in any script survives with its commas, quotes and line breaks', () => {
    const row = [
        'מ"מ כספית',
        'بعد المشي، مساءً',
        'a,b;c',
        'first\nsecond',
        '1+1=2',
    ];
    expect(readCells(row)).toEqual(row);
});

test.each([
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    ' =1+1',
    '\t1',
    '\r1',
    '=1+1\nsecond',
    '＝1+1',
])('%j stays text', (text) => {
    expect(readCells([text])).toEqual([`'${text}`]);
});

test('direction isolates are removed before the formula check', () => {
    expect(readCells(['\u2068=1+1\u2069'])).toEqual(["'=1+1"]);
});
