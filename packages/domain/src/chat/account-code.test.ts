import { expect, test } from 'vitest';
import { formatAccountCode, parseAccountCode } from './account-code';

const USER_ID = '3f2a9c01-77be-4d10-8a55-0123456789ab';

test('an account code is the start of the user id, in three groups', () => {
    expect(formatAccountCode(USER_ID)).toBe('3F2A-9C01-77BE');
});

test.each([
    ['3F2A-9C01-77BE', '3f2a9c01-77be'],
    [' 3f2a 9c01 77be ', '3f2a9c01-77be'],
    ['\u2066٣F2A–9C01–77BE\u2069', '3f2a9c01-77be'],
    [USER_ID.toUpperCase(), USER_ID],
    ['3F2A-9C01', null],
    ['Dana Levi', null],
    ['', null],
])('%j is parsed as %j', (text, expectedPrefix) => {
    expect(parseAccountCode(text)).toBe(expectedPrefix);
});
