import { expect, test } from 'vitest';
import { toSafeFileName } from './text-file';

test.each([
    ['מדדים \u2068רבקה\u2069.pdf', 'מדדים רבקה.pdf'],
    ['../a/b: "c"?.csv', '-a-b- -c-.csv'],
    [`${'😀'.repeat(100)}.pdf`, `${'😀'.repeat(56)}.pdf`],
])(
    'file name %# is made safe and keeps its extension',
    (name, expectedName) => {
        expect(toSafeFileName(name)).toBe(expectedName);
    },
);
