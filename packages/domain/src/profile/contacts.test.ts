import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { parseInput } from '../validation/parse-input';
import { contactSchema, toDialUrl } from './contacts';

const parsePhone = (phone) =>
    parseInput(contactSchema, { id: randomUUID(), name: 'Clinic', phone })
        .phone;

test.each([
    ['04-000-0117', 'tel:040000117'],
    [' (04) 000.0117 ', 'tel:040000117'],
    ['٠٤٠٠٠٠١١٧', 'tel:040000117'],
    ['\u202A+972 4\u2011000\u20110117\u202C', 'tel:+97240000117'],
    ['+972 (0)4 000 0117', 'tel:+97240000117'],
    ['97240000117+', 'tel:+97240000117'],
    ['*2700', 'tel:*2700'],
    ['2700*', 'tel:*2700'],
    ['101', 'tel:101'],
])('%j dials %s', (phone, expectedUrl) => {
    expect(toDialUrl(parsePhone(phone))).toBe(expectedUrl);
});

test.each([
    '',
    '12',
    'ask Dana',
    '04-000-0117 ext. 2',
    '040000117, 040000118',
    '040000117 040000118',
    '*21*040000117#',
    40000117,
])('%j is refused', (phone) => {
    expect(() => parsePhone(phone)).toThrow(/^phone /);
});
