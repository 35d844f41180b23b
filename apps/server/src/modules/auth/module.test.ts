import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createDevServices } from '../../../../../dev/server/services';
import { connectSocket, setUpTestServer } from '../../testing/server-suite';
import { createRequestSender, TEST_NOW } from '../../testing/test-server';
import { verifyIdToken } from './identity-providers';

const server = setUpTestServer();

async function postSession(claims, body = {}) {
    const idToken = await server.issueIdToken({ sub: randomUUID(), ...claims });
    return server.sendRequest('POST', '/v1/auth/sessions', {
        provider: 'google',
        idToken,
        ...body,
    });
}

function setClockToDay(dayCount) {
    server.clock.setNow(addMinutes(TEST_NOW, dayCount * MINUTES_PER_DAY));
}

describe('sign-in', () => {
    test('a null locale or displayName retains the stored one', async () => {
        const claims = { sub: randomUUID() };
        const profile = { locale: 'he', displayName: 'Noa' };
        await postSession(claims, profile);
        const { body } = await postSession(claims, {
            locale: null,
            displayName: null,
        });
        expect(body.user).toMatchObject(profile);
    });

    test.each([
        ['another issuer', { iss: 'other' }, {}],
        ['another audience', { aud: 'other' }, {}],
        ['an expired token', { exp: Date.parse(TEST_NOW) / 1000 - 120 }, {}],
        ['a token without a subject', { sub: undefined }, {}],
        ['a wrong nonce', { nonce: 'a' }, { nonce: 'b' }],
        ['an omitted nonce', { nonce: 'a' }, {}],
        ['a provider that is not configured', {}, { provider: 'apple' }],
        ['a malformed token', {}, { idToken: 'a.b.c' }],
    ])('refuses %s', async (_name, claims, body) => {
        expect(await postSession(claims, body)).toMatchObject({
            status: 401,
            body: { error: { code: 'unauthenticated' } },
        });
    });

    test('refuses a token signed with another key', async () => {
        const otherIssuer = await createDevServices();
        otherIssuer.clock.setNow(TEST_NOW);
        expect(
            (
                await postSession(
                    {},
                    { idToken: await otherIssuer.issueIdToken({ sub: 'a' }) },
                )
            ).status,
        ).toBe(401);
    });

    test('reports unreachable provider keys as a temporary failure', async () => {
        const provider = {
            issuers: [],
            audiences: ['app'],
            getKey: () => Promise.reject(new TypeError('fetch failed')),
        };
        const input = {
            provider: 'google',
            idToken: await server.issueIdToken({ sub: 'a' }),
        };
        await expect(
            verifyIdToken(provider, input, TEST_NOW),
        ).rejects.toMatchObject({ status: 503 });
    });

    test('the same subject is the same user, whose first known name is retained', async () => {
        const claims = { sub: randomUUID(), nonce: 'a' };
        const signInAs = async (displayName) =>
            (await postSession(claims, { nonce: 'a', displayName })).body.user;
        const user = await signInAs(undefined);
        expect(user.displayName).toBe('');
        for (const displayName of ['Dana', undefined, 'Other']) {
            expect(await signInAs(displayName)).toMatchObject({
                id: user.id,
                displayName: 'Dana',
            });
        }
    });
});

describe('sessions', () => {
    test('a token lasts 30 days, and a renewal starts another 30', async () => {
        const user = await server.signIn();
        setClockToDay(29);
        const { token } = (
            await user.sendRequest('POST', '/v1/auth/sessions/current/renew')
        ).body;
        setClockToDay(31);
        await server.runSweeps();
        expect((await user.sendRequest('GET', '/v1/me')).status).toBe(401);
        expect(
            (await createRequestSender(server.url, token)('GET', '/v1/me')).body
                .id,
        ).toBe(user.id);
    });

    test('signing out revokes that token and closes its socket, and no other', async () => {
        const phone = await server.signIn();
        const tablet = await server.signIn(phone.name, {
            subject: phone.subject,
        });
        const { socket } = await connectSocket(server.url, phone.token);
        await phone.sendRequest('DELETE', '/v1/auth/sessions/current');
        await expect.poll(() => socket.connected).toBe(false);
        await expect(connectSocket(server.url, phone.token)).rejects.toThrow(
            'unauthenticated',
        );
        expect((await phone.sendRequest('GET', '/v1/me')).status).toBe(401);
        expect((await tablet.sendRequest('GET', '/v1/me')).status).toBe(200);
    });
});

test('a new display name reaches the other members through the feed', async () => {
    const { admin, caregiver } = await server.createCircle();
    const { cursor } = await admin.pullChanges();
    await caregiver.sendRequest('PATCH', '/v1/me', {
        displayName: ' Maria S. ',
        weekStart: 1,
    });
    expect((await admin.pullChanges(cursor)).changes).toMatchObject([
        {
            type: 'member',
            id: caregiver.id,
            record: { displayName: 'Maria S.' },
        },
    ]);
});

test('concurrent changes of different notification categories all survive', async () => {
    const user = await server.signIn();
    await user.sendRequest('PATCH', '/v1/me', {
        muteCategories: ['note', 'note'],
    });
    await Promise.all(
        [
            { muteCategories: ['memberJoined'] },
            { muteCategories: ['assignment'] },
            { unmuteCategories: ['note'] },
            { locale: 'he' },
        ].map((patch) => user.sendRequest('PATCH', '/v1/me', patch)),
    );
    expect(
        (await user.sendRequest('GET', '/v1/me')).body.mutedNotifications,
    ).toEqual(['assignment', 'memberJoined']);
});
