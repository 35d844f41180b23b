import { addMember, buildNewCircle } from '@marva/domain/circles/membership';
import { issueToken } from '@marva/server/http/sessions';
import { USER_COLUMNS } from '@marva/server/modules/auth/users';
import { grantExpertRole } from '@marva/server/modules/chat/experts';
import {
    storeOutcome,
    withCircleLock,
    writeCircle,
} from '@marva/server/sync/write-circle';
import {
    requireSuccess,
    TEST_NOW,
    TEST_TIMEZONE,
} from '@marva/server/testing/test-server';
import { randomUUID } from 'node:crypto';
import { MEMBERS, USERS } from './callers';
import { ROUTE_CASES, ROUTES } from './route-table';

/** The text of the circle's stored records. */
export const PRIVATE_TEXT = 'Private text';

const ROLES_BY_CALLER = {
    owner: 'admin',
    signedOutAdmin: 'admin',
    removedMember: 'admin',
    ...Object.fromEntries(MEMBERS.map((role) => [role, role])),
};

async function createUsers(context, names) {
    const users = await context.db
        .insertInto('users')
        .values(
            names.map((name) => ({
                auth_subject: randomUUID(),
                display_name: name,
                locale: 'en',
                created_at: TEST_NOW,
            })),
        )
        .returning(USER_COLUMNS)
        .execute();
    return Object.fromEntries(
        await Promise.all(
            users.map(async (user) => [
                user.displayName,
                { ...user, token: await issueToken(context, user.id) },
            ]),
        ),
    );
}

async function createCircle(context, user, patientName) {
    const id = randomUUID();
    const outcome = buildNewCircle(
        { id, patientName, timezone: TEST_TIMEZONE },
        user,
        TEST_NOW,
    );
    await withCircleLock(
        context,
        id,
        (transaction) => storeOutcome(context, transaction, outcome),
        { shouldCreate: true },
    );
    return id;
}

/** As `JSON.stringify`, except that `{rawJson}` becomes that text, which must hold no quotation mark. */
function stringifyBody(body) {
    return JSON.stringify(body).replace(/\{"rawJson":"([^"]*)"\}/g, '$1');
}

async function sendRouteRequest(
    url,
    token,
    { method, path },
    { formData, ...fields },
) {
    const urlPath = path.replace(/:(\w+)/g, (_, name) => {
        const value = fields[name];
        delete fields[name];
        return encodeURIComponent(value);
    });
    const isRead = method === 'GET';
    const response = await fetch(
        url + urlPath + (isRead ? `?${new URLSearchParams(fields)}` : ''),
        {
            method,
            headers: {
                'Idempotency-Key': randomUUID(),
                ...(!formData && { 'Content-Type': 'application/json' }),
                ...(token && { Authorization: `Bearer ${token}` }),
            },
            body: isRead ? undefined : (formData ?? stringifyBody(fields)),
        },
    );
    const text = await response.text();
    return {
        status: response.status,
        text,
        body: text.startsWith('{') ? JSON.parse(text) : {},
    };
}

/** Creates one user for each caller around a circle, or around `existingCircleId`. A further admin, `owner`, is the default author of records. */
export async function createRouteFixture(server, existingCircleId?) {
    const { context } = server;
    const users = await createUsers(context, [
        ...USERS,
        'owner',
        'signedOutAdmin',
    ]);
    const userIds = Object.fromEntries(
        Object.entries(users).map(([name, { id }]) => [name, id]),
    );
    const circleId =
        existingCircleId ??
        (await createCircle(context, users.owner, PRIVATE_TEXT));
    const otherCircleId = await createCircle(
        context,
        users.otherCircleAdmin,
        'Other patient',
    );
    await writeCircle(context, circleId, function* () {
        const writes = [];
        for (const [name, role] of Object.entries(ROLES_BY_CALLER))
            writes.push(
                ...(yield* addMember(circleId, users[name], role, TEST_NOW))
                    .writes,
            );
        return { writes };
    });
    // A circle's last admin cannot delete their account.
    await writeCircle(context, otherCircleId, () =>
        addMember(otherCircleId, users.signedOutAdmin, 'admin', TEST_NOW),
    );
    await grantExpertRole(context.db, userIds.expert, ['medical']);

    const sendAs = (caller, routeKey, input = {}) =>
        sendRouteRequest(server.url, users[caller]?.token, ROUTES[routeKey], {
            circleId,
            ...input,
        });

    /** Builds the valid input of `routeKey`, over records that `author` creates. */
    async function buildInput(
        routeKey,
        author = 'owner',
        text = 'Request text',
    ) {
        const setup = {
            server,
            circleId,
            userIds,
            text,
            authorId: userIds[author],
            runCase: (key, overrides) => runCase(key, overrides, author),
        };
        return (await ROUTE_CASES[routeKey].buildInput?.(setup)) ?? {};
    }

    /** Sends the valid request of `routeKey` as `author`, or as a caller who may if `author` may not. Returns the input merged with the response. */
    async function runCase(routeKey, overrides = {}, author = 'owner') {
        const { allowed } = ROUTE_CASES[routeKey];
        const defaultCaller = allowed.includes('admin') ? 'owner' : allowed[0];
        const caller = allowed.includes(author) ? author : defaultCaller;
        const input = {
            ...(await buildInput(routeKey, caller, PRIVATE_TEXT)),
            ...overrides,
        };
        return {
            ...input,
            ...requireSuccess(await sendAs(caller, routeKey, input)),
        };
    }

    await runCase('DELETE /members/:userId', { userId: userIds.removedMember });
    requireSuccess(
        await sendAs('signedOutAdmin', 'DELETE /v1/auth/sessions/current'),
    );
    return { circleId, otherCircleId, users, sendAs, buildInput, runCase };
}
