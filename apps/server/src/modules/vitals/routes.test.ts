import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../testing/server-suite';

const server = setUpTestServer();

test('the server refuses what the form refuses, naming the range', async () => {
    const { caregiver } = await server.createCircle();
    for (const [reading, expectedMessage] of [
        [{ type: 'spo2', value1: 104 }, 'value1 must be between 50 and 100'],
        [{ type: 'temp', value1: 98.6 }, 'value1 must be between 33 and 43'],
        [{ type: 'glucose', value1: 5.6 }, 'value1 must be between 20 and 600'],
        [
            { type: 'bp', value1: 80, value2: 120 },
            'value2 must be below value1',
        ],
        [
            { type: 'pulse', value1: 70, takenAt: '2027-01-08T10:00:00Z' },
            'takenAt must not be after',
        ],
    ]) {
        const { status, body } = await caregiver.sendCircleRequest(
            'POST',
            '/vitals',
            { id: randomUUID(), ...reading },
        );
        expect(status).toBe(422);
        expect(body.error.message).toContain(expectedMessage);
    }
    expect(await caregiver.listItems('/vitals')).toEqual([]);
});
