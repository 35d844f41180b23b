import { buildReading } from '@marva/server/testing/readings';
import { connectSocket } from '@marva/server/testing/server-suite';
import { requireSuccess } from '@marva/server/testing/test-server';
import { expect, test } from 'vitest';
import { createDatabase, startInstance } from './fixtures';

const PATIENT_NAME = 'Zipporah Katz';
const NOTE = 'Chest pain\n    at night (again)';

test('the most detailed log holds no token, name, health data or password, also for failed requests', async () => {
    const database = await createDatabase();
    const instance = await startInstance(database.url, { LOG_LEVEL: 'debug' });
    const { admin } = await instance.createCircle({
        patientName: PATIENT_NAME,
    });
    const postReading = (fields = {}) =>
        admin.sendCircleRequest('POST', '/vitals', {
            ...buildReading(),
            note: NOTE,
            ...fields,
        });

    await connectSocket(instance.url, admin.token);
    await expect(
        connectSocket(instance.url, `${admin.token}x`),
    ).rejects.toThrow('unauthenticated');
    requireSuccess(await postReading());
    expect(await postReading({ type: NOTE })).toMatchObject({ status: 422 });
    expect(
        await instance.sendRequest('POST', '/v1/auth/sessions', {
            provider: 'google',
            idToken: admin.token,
        }),
    ).toMatchObject({ status: 401 });
    expect(
        await instance.sendRequest('GET', `/v1/${admin.token}`),
    ).toMatchObject({ status: 404 });
    // PostgreSQL quotes the row in the detail of the first error, and the note in the message of the second.
    for (const condition of ['false', `(data->>'note')::integer > 0`]) {
        await database.queryRows(
            `ALTER TABLE vital_readings DROP CONSTRAINT IF EXISTS injected, ADD CONSTRAINT injected CHECK (${condition}) NOT VALID`,
        );
        const response = await postReading();
        expect(response.body).toEqual({
            error: {
                code: 'internal',
                message: 'internal server error',
                details: {},
            },
        });
    }
    await instance.sendSignal('SIGTERM');

    const entries = instance.output
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    expect(
        entries.filter(({ msg }) => msg === 'unexpected error'),
    ).toMatchObject([
        {
            route: '/v1/circles/:circleId/vitals',
            error: { code: '23514', constraint: 'injected' },
        },
        { error: { code: '22P02' } },
    ]);
    for (const secret of [
        admin.token,
        admin.name,
        PATIENT_NAME,
        'Chest pain',
        'at night',
        database.url,
    ])
        expect(instance.output).not.toContain(secret);
});
