import { expect, test } from 'vitest';
import { setUpTestServer } from '../../testing/server-suite';

const server = setUpTestServer();

test('only an admin edits the profile, and every member receives it', async () => {
    const { admin, family, caregiver, professional } =
        await server.createCircle();
    const patch = {
        patientName: 'רבקה לוי',
        allergies: 'Penicillin',
        timezone: 'Europe/London',
    };
    expect(
        (
            await admin.sendCircleRequest('PATCH', '', {
                ...patch,
                createdBy: family.id,
            })
        ).status,
    ).toBe(200);
    for (const member of [family, caregiver, professional]) {
        expect(
            (await member.sendCircleRequest('PATCH', '', { allergies: null }))
                .status,
        ).toBe(403);
        const { changes } = await member.pullChanges();
        expect(
            changes.find(({ type }) => type === 'circle').record,
        ).toMatchObject({ ...patch, createdBy: admin.id });
    }
    expect(
        (await family.sendRequest('GET', '/v1/circles')).body.items,
    ).toMatchObject([patch]);
});

test('an invalid field is refused by name', async () => {
    const { admin } = await server.createCircle();
    for (const [expectedPath, patch] of [
        ['birthYear', { birthYear: 2028 }],
        ['timezone', { timezone: '+02:00' }],
    ]) {
        const { status, body } = await admin.sendCircleRequest(
            'PATCH',
            '',
            patch,
        );
        expect([status, body.error.details.issues[0].path]).toEqual([
            422,
            expectedPath,
        ]);
    }
});
