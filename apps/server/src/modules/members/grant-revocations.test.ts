import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { setUpTestServer } from '../../testing/server-suite';
import { createRequestSender, requireSuccess } from '../../testing/test-server';
import { createAppleGrants } from '../auth/apple-grants';

const server = setUpTestServer({ logLevel: 'silent' });

/** Signs in and deletes the account against a loopback stand-in for Apple, whose revocation endpoint answers with `status`. */
async function deleteAppleAccount(status) {
    const { privateKey, publicKey } = await generateKeyPair('ES256', {
        extractable: true,
    });
    const apple = { status, publicKey, revocations: [] };
    const listener = createServer(async (request, response) => {
        const fields = Object.fromEntries(
            new URLSearchParams(await readText(request)),
        );
        if (request.url !== '/auth/revoke')
            return response.end(
                JSON.stringify({ refresh_token: `refresh-${fields.code}` }),
            );
        apple.revocations.push(fields);
        response.writeHead(apple.status).end();
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => void listener.close());

    const { identityProviders } = server.context;
    identityProviders.apple = {
        ...identityProviders.google,
        grants: createAppleGrants(
            {
                teamId: 'TEAM',
                keyId: 'KEY',
                privateKey: await exportPKCS8(privateKey),
            },
            `http://127.0.0.1:${listener.address().port}`,
        ),
    };
    const { token } = requireSuccess(
        await server.sendRequest('POST', '/v1/auth/sessions', {
            provider: 'apple',
            idToken: await server.issueIdToken({ sub: randomUUID() }),
            authorizationCode: 'code',
        }),
    );
    requireSuccess(
        await createRequestSender(server.url, token)('DELETE', '/v1/me'),
    );
    await expect.poll(() => apple.revocations).toHaveLength(1);
    return apple;
}

function listStoredGrants() {
    return server.context.db
        .selectFrom('grant_revocations')
        .selectAll()
        .execute();
}

function runSweepsAfter(minuteCount) {
    server.clock.setNow(addMinutes(server.clock.getNow(), minuteCount));
    return server.runSweeps();
}

test("deleting an account revokes Apple's refresh token with a signed client secret", async () => {
    const {
        revocations: [fields],
        publicKey,
    } = await deleteAppleAccount(200);
    expect(fields).toMatchObject({
        token: 'refresh-code',
        token_type_hint: 'refresh_token',
    });
    expect(
        (await jwtVerify(fields.client_secret, publicKey)).payload,
    ).toMatchObject({ iss: 'TEAM', sub: fields.client_id });
    await expect.poll(listStoredGrants).toEqual([]);
});

test('an outage at Apple does not block the deletion, and the revocation is retried', async () => {
    const apple = await deleteAppleAccount(503);
    apple.status = 200;
    await runSweepsAfter(1);
    expect(apple.revocations).toHaveLength(1);
    await runSweepsAfter(15);
    expect(apple.revocations).toHaveLength(2);
    expect(await listStoredGrants()).toEqual([]);
});

test('a grant that Apple keeps refusing is erased after 7 days', async () => {
    await deleteAppleAccount(400);
    expect(await listStoredGrants()).toHaveLength(1);
    await runSweepsAfter(7 * MINUTES_PER_DAY);
    expect(await listStoredGrants()).toEqual([]);
});
