import { INVITE_ROLES } from '@marva/domain/circles/invites';
import { buildMutationRequest } from '@marva/domain/sync/mutation-request';
import { config as loadDotenv } from 'dotenv';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_ACCOUNTS } from '../../../../dev/accounts';
import {
    executeAdminStatement,
    getDatabaseUrl,
} from '../../../../dev/server/database';
import { startDevServer } from '../../../../dev/server/dev-server';
import { runSweeps } from '../jobs/sweeps';

loadDotenv({ quiet: true });

/** Thursday 7 January 2027, 12:00 in Jerusalem. */
export const TEST_NOW = '2027-01-07T10:00:00.000Z';
export const TEST_TIMEZONE = 'Asia/Jerusalem';

/** Returns a function that sends a request with `token` and resolves to `{status, headers, body}`. */
export function createRequestSender(url, token?) {
    return async (method, requestPath, body?, headers = {}) => {
        const response = await fetch(url + requestPath, {
            method,
            headers: {
                'Content-Type': 'application/json',
                'Idempotency-Key': randomUUID(),
                ...(token && { Authorization: `Bearer ${token}` }),
                ...headers,
            },
            body: body === undefined ? undefined : JSON.stringify(body),
        });
        const isJson = response.headers.get('Content-Type')?.includes('json');
        return {
            status: response.status,
            headers: response.headers,
            body: isJson ? await response.json() : await response.text(),
        };
    };
}

/** Returns the body of `response`, or throws if its status is not 2xx. */
export function requireSuccess(response) {
    if (response.status >= 300)
        throw new Error(
            `expected status 2xx, received ${response.status}: ${JSON.stringify(response.body)}`,
        );
    return response.body;
}

/** Builds users and circles through the HTTP API of the dev server at `url`. */
export function createApiFixtures(url) {
    const sendRequest = createRequestSender(url);

    async function signIn(
        name = 'Test user',
        { subject = randomUUID(), locale = 'en' } = {},
    ) {
        const { idToken } = requireSuccess(
            await sendRequest('POST', '/dev/id-tokens', { subject, name }),
        );
        const { token, user } = requireSuccess(
            await sendRequest('POST', '/v1/auth/sessions', {
                provider: 'google',
                idToken,
                locale,
            }),
        );
        return {
            id: user.id,
            name,
            subject,
            token,
            user,
            sendRequest: createRequestSender(url, token),
        };
    }

    /** Adds the calls that address `circleId` to a signed-in `user`. */
    function bindToCircle(user, circleId) {
        const sendCircleRequest = (method, requestPath, body?, headers?) =>
            user.sendRequest(
                method,
                `/v1/circles/${circleId}${requestPath}`,
                body,
                headers,
            );
        return {
            ...user,
            circleId,
            sendCircleRequest,
            submitMutation(mutation, input, idempotencyKey = randomUUID()) {
                const request = buildMutationRequest(mutation, circleId, input);
                return user.sendRequest(
                    request.method,
                    request.path,
                    request.body,
                    { 'Idempotency-Key': idempotencyKey },
                );
            },
            listItems: async (requestPath) =>
                requireSuccess(await sendCircleRequest('GET', requestPath))
                    .items,
            /** Reads the feed from `startCursor` to its end. */
            async pullChanges(startCursor = '') {
                const changes = [];
                let page = { changes: [], cursor: startCursor, hasMore: true };
                while (page.hasMore) {
                    page = requireSuccess(
                        await sendCircleRequest(
                            'GET',
                            `/changes?cursor=${page.cursor}`,
                        ),
                    );
                    changes.push(...page.changes);
                }
                return { changes, cursor: page.cursor };
            },
        };
    }

    async function addMember(admin, role, name = DEMO_ACCOUNTS[role].name) {
        const { code } = requireSuccess(
            await admin.sendCircleRequest('POST', '/invites', { role }),
        );
        const user = await signIn(name);
        requireSuccess(
            await user.sendRequest('POST', '/v1/circles/join', { code }),
        );
        return bindToCircle(user, admin.circleId);
    }

    /** Creates an empty circle with one new member per role: `{id, admin, family, caregiver, professional}`. */
    async function createCircle(profile = {}) {
        const id = randomUUID();
        const admin = bindToCircle(await signIn(DEMO_ACCOUNTS.admin.name), id);
        requireSuccess(
            await admin.sendRequest('POST', '/v1/circles', {
                id,
                patientName: 'Rivka Levi',
                timezone: TEST_TIMEZONE,
                ...profile,
            }),
        );
        const circle = { id, admin };
        for (const role of INVITE_ROLES)
            circle[role] = await addMember(admin, role);
        return circle;
    }

    return { url, sendRequest, signIn, bindToCircle, addMember, createCircle };
}

export async function createTestDatabase(templateName = 'template0') {
    const name = `marva_test_${randomUUID().replaceAll('-', '')}`;
    await executeAdminStatement(
        `CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`,
    );
    return {
        name,
        url: getDatabaseUrl(name),
        drop: () => executeAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
    };
}

/** Starts the real server on a free port and a new database, empty or copied from `templateName`, with its clock running from `TEST_NOW`. */
export async function startTestServer({ templateName, ...overrides } = {}) {
    const database = await createTestDatabase(templateName);
    const receiptDirectory = await mkdtemp(
        path.join(tmpdir(), 'marva-receipts-'),
    );
    const server = await startDevServer({
        databaseUrl: database.url,
        databasePoolSize: 10,
        host: '127.0.0.1',
        port: 0,
        receiptDirectory,
        logLevel: 'error',
        ...overrides,
    });
    const url = `http://127.0.0.1:${server.port}`;
    server.context.config.publicUrl = url;
    server.clock.setNow(TEST_NOW);
    return {
        ...server,
        ...createApiFixtures(url),
        database,
        runSweeps: () => runSweeps(server.context),
        async close() {
            await server.close();
            await database.drop();
            await rm(receiptDirectory, { recursive: true, force: true });
        },
    };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
