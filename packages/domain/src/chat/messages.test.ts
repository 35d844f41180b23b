import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { joinMessagePages, parseNewMessage } from './messages';

test.each([
    { newer: [4, 3], older: [2, 1], expected: [4, 3, 2, 1] },
    { newer: [4, 3], older: [3, 2], expected: [4, 3, 2] },
    { newer: [9, 8], older: [3, 2], expected: [9, 8] },
    { newer: [2, 1], older: [5, 4, 3, 2, 1], expected: [2, 1] },
    { newer: [], older: [2, 1], expected: [] },
])(
    'joining $newer and $older gives $expected',
    ({ newer, older, expected }) => {
        const toMessages = (sequences) =>
            sequences.map((sequence) => ({ sequence }));
        expect(joinMessagePages(toMessages(newer), toMessages(older))).toEqual(
            toMessages(expected),
        );
    },
);

test('100 ordinary medications fit in a message, and a payload above the socket’s limit is refused', () => {
    const buildPayload = (name, doseText) => ({
        id: randomUUID(),
        sessionId: randomUUID(),
        summary: {
            medications: Array(100).fill({
                name,
                doseText,
                frequency: 'daily',
                times: ['08:00', '20:00'],
                repeatDays: [],
                intervalDays: null,
            }),
        },
    });
    expect(
        parseNewMessage(buildPayload('Аторвастатин', '20 мг, после еды'))
            .summary.medications,
    ).toHaveLength(100);
    expect(() =>
        parseNewMessage(buildPayload('薬'.repeat(100), '薬'.repeat(200))),
    ).toThrow('at most 33000 characters');
});
