const NESTING_DEPTH = 20_000;

/** No field accepts these in a URL. */
export const INVALID_URL_VALUES = ['a\0b', '\0', 'x'.repeat(8000)];

/** No field accepts these in a body. */
export const ALWAYS_INVALID_VALUES = [
    'a\0b',
    'a\ud800',
    '\udc00b',
    'x'.repeat(60_000),
    1e308,
    -1e308,
    { rawJson: '1e999' },
    { rawJson: '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH) },
    [[{ toString: 1, valueOf: 1 }]],
    Array(10_000).fill(null),
];

/** Only a free-text field accepts these. */
export const IMPOSSIBLE_DATES = [
    '2027-02-30',
    '2027-13',
    '0000-01-01',
    '24:00',
    '2027-02-29T08:00:00Z',
    '2027-01-07T25:61:00Z',
    '+275760-09-13T00:00:00Z',
    '2199-12-31T23:59:00-23:00',
];

/** Extreme values, each well-formed for some kind of field. */
export const BOUNDARY_VALUES = [
    ...[null, true, false, [], {}],
    ...[
        0,
        1,
        -1,
        2,
        6,
        0.01,
        100,
        365,
        9999,
        1_000_000,
        -1_000_000,
        2 ** 31,
        Number.MAX_SAFE_INTEGER,
    ],
    ...[
        '1900-01-01',
        '1969-12-31',
        '2027-01-06',
        '2027-03-26',
        '2028-02-29',
        '2199-12-31',
        '1900-01',
        '2199-12',
        '00:00',
        '02:30',
        '23:59',
    ],
    ...[
        '1900-01-01T00:00:00Z',
        '1969-12-31T23:59:59.999Z',
        '2027-01-07T09:59:59.999999999Z',
        '2027-03-26T02:30:00+02:00',
        '2199-12-31T23:59:59.999Z',
    ],
    ...[
        '00000000-0000-0000-0000-000000000000',
        'Pacific/Kiritimati',
        'Etc/GMT+12',
        'USD',
        '1',
        '1000',
    ],
    ...[' ', '__proto__', `'"\\%_<b>\${path}`, '\u202e💊\u0001\n\uffff'],
];
