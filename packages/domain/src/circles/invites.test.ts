import { expect, test } from 'vitest';
import { joinSchema } from './invites';

test.each([
    ['lower case and spaces', ' 7sd6 eqht '],
    ['Arabic digits and a hyphen', '٧SD٦-EQHT'],
    ['Cyrillic homoglyphs', '7SD6 \u0415Q\u041D\u0422'],
    [
        'a whole invitation',
        'Join us.\nhttps://marva.invalid\nקוד הזמנה:\n7SD6EQHT',
    ],
])('a code is read from %s', (_description, code) => {
    expect(joinSchema.validateSync({ code })).toEqual({ code: '7SD6EQHT' });
});
