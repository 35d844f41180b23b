import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../testing/server-suite';

const server = setUpTestServer();
const PROFILE = { patientName: 'Test patient', timezone: 'Asia/Jerusalem' };

describe('creating a circle', () => {
    test('a repeated request creates one circle, and its id gives another user nothing', async () => {
        const [user, otherUser] = [
            await server.signIn(),
            await server.signIn(),
        ];
        const input = { id: randomUUID(), ...PROFILE };
        await Promise.all(
            [1, 2, 3].map(() => user.sendRequest('POST', '/v1/circles', input)),
        );
        expect(
            (
                await otherUser.sendRequest('POST', '/v1/circles', {
                    ...input,
                    patientName: 'Other',
                })
            ).status,
        ).toBe(403);
        expect(
            (await user.sendRequest('GET', '/v1/circles')).body.items,
        ).toMatchObject([{ ...input, role: 'admin' }]);
        expect(
            (await otherUser.sendRequest('GET', '/v1/circles')).body.items,
        ).toEqual([]);
    });

    test('the 61st circle of an hour is refused', async () => {
        const user = await server.signIn();
        const statuses = [];
        for (let index = 0; index < 61; index++)
            statuses.push(
                (
                    await user.sendRequest('POST', '/v1/circles', {
                        id: randomUUID(),
                        ...PROFILE,
                    })
                ).status,
            );
        expect(statuses.indexOf(429)).toBe(60);
    });

    test.each([
        ['patientName', ' '],
        ['birthYear', 2028],
        ['birthYear', 41],
        ['timezone', 'Israel/Haifa'],
    ])('refuses %s %j', async (path, value) => {
        const user = await server.signIn();
        const { status, body } = await user.sendRequest('POST', '/v1/circles', {
            id: randomUUID(),
            ...PROFILE,
            [path]: value,
        });
        expect([status, body.error.details.issues[0].path]).toEqual([
            422,
            path,
        ]);
    });
});

describe('invites', () => {
    async function createInvite(admin, role, headers?) {
        return (
            await admin.sendCircleRequest('POST', '/invites', { role }, headers)
        ).body;
    }

    async function joinCircle(code, user?) {
        return (user ?? (await server.signIn())).sendRequest(
            'POST',
            '/v1/circles/join',
            { code },
        );
    }

    test('a code carries its role and is read in any case, with spaces or hyphens', async () => {
        const { id, admin } = await server.createCircle();
        const { code } = await createInvite(admin, 'professional');
        expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
        for (const typedCode of [
            code.toLowerCase(),
            ` ${code.slice(0, 4)} ${code.slice(4)}\n`,
            `\u2066${code.slice(0, 4)}–${code.slice(4)}\u2069`,
        ]) {
            expect((await joinCircle(typedCode)).body).toMatchObject({
                id,
                role: 'professional',
            });
        }
    });

    test('no code makes an admin or changes the role of a member', async () => {
        const { admin, professional } = await server.createCircle();
        expect((await createInvite(admin, 'admin')).error.code).toBe(
            'validation_failed',
        );
        expect(
            (
                await joinCircle(
                    (await createInvite(admin, 'family')).code,
                    professional,
                )
            ).body.role,
        ).toBe('professional');
    });

    test('a code works for 7 days', async () => {
        const { admin } = await server.createCircle();
        const { code } = await createInvite(admin, 'family');
        server.clock.setNow(
            addMinutes(server.clock.getNow(), 7 * MINUTES_PER_DAY - 5),
        );
        expect((await joinCircle(code)).status).toBe(200);
        server.clock.setNow(addMinutes(server.clock.getNow(), 5));
        expect(await joinCircle(code)).toMatchObject({
            status: 410,
            body: { error: { code: 'invite_expired' } },
        });
    });

    test('regenerating retires the previous code, and a repeated request does not regenerate', async () => {
        const { admin } = await server.createCircle();
        const headers = { 'Idempotency-Key': randomUUID() };
        const invite = await createInvite(admin, 'family', headers);
        expect(await createInvite(admin, 'family', headers)).toEqual(invite);
        await createInvite(admin, 'family');
        expect((await joinCircle(invite.code)).body.error.code).toBe(
            'invite_not_found',
        );
    });

    test('after 10 wrong codes even the right one is refused for a while', async () => {
        const { admin } = await server.createCircle();
        const user = await server.signIn();
        for (let attemptCount = 0; attemptCount < 10; attemptCount++)
            expect((await joinCircle('22222222', user)).status).toBe(404);
        const response = await joinCircle(
            (await createInvite(admin, 'family')).code,
            user,
        );
        expect(response).toMatchObject({
            status: 429,
            body: { error: { code: 'rate_limited' } },
        });
        expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
    });
});
