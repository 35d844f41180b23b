import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getCircleRoom } from '../../sync/rooms';
import { connectSocket, setUpTestServer } from '../../testing/server-suite';
import { requireSuccess } from '../../testing/test-server';

const server = setUpTestServer();

const changeRole = (actor, member, role = 'family') =>
    actor.sendCircleRequest('PATCH', `/members/${member.id}`, { role });
const removeMember = (actor, member) =>
    actor.sendCircleRequest('DELETE', `/members/${member.id}`);

test.each([
    [
        'leave',
        (first, second) => [
            removeMember(first, first),
            removeMember(second, second),
        ],
    ],
    [
        'remove each other',
        (first, second) => [
            removeMember(first, second),
            removeMember(second, first),
        ],
    ],
    [
        'demote themselves',
        (first, second) => [
            changeRole(first, first),
            changeRole(second, second),
        ],
    ],
    [
        'demote each other',
        (first, second) => [
            changeRole(first, second),
            changeRole(second, first),
        ],
    ],
    [
        'delete their accounts',
        (...admins) =>
            admins.map((admin) => admin.sendRequest('DELETE', '/v1/me')),
    ],
])(
    'when two admins %s at once, exactly one remains',
    async (_name, sendRequests) => {
        const { admin, family, caregiver } = await server.createCircle();
        requireSuccess(await changeRole(admin, family, 'admin'));
        const responses = await Promise.all(sendRequests(admin, family));
        expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(
            [expect.stringMatching(/^(last_admin|no_access)$/)],
        );
        expect(
            (await caregiver.listItems('/members')).filter(
                ({ role }) => role === 'admin',
            ),
        ).toHaveLength(1);
    },
);

describe('removing a member', () => {
    test('ends their routes, socket events and calendar link, and a new membership does not revive the link', async () => {
        const { id, admin, caregiver } = await server.createCircle();
        const { url } = requireSuccess(
            await caregiver.sendCircleRequest('POST', '/calendar-feed'),
        );
        expect((await fetch(url)).status).toBe(200);
        const { events } = await connectSocket(server.url, caregiver.token);

        requireSuccess(await removeMember(admin, caregiver));

        for (const path of ['/changes', '/vitals', '/members'])
            expect(
                (await caregiver.sendCircleRequest('GET', path)).status,
            ).toBe(403);
        expect(
            (
                await caregiver.sendCircleRequest('POST', '/vitals', {
                    id: randomUUID(),
                    type: 'pulse',
                    value1: 70,
                })
            ).status,
        ).toBe(403);
        await expect
            .poll(() => events)
            .toMatchObject([{ name: 'circle.changed' }]);
        expect(
            await server.context.io.local.in(`circle:${id}`).fetchSockets(),
        ).toEqual([]);
        expect((await fetch(url)).ok).toBe(false);

        const invite = requireSuccess(
            await admin.sendCircleRequest('POST', '/invites', {
                role: 'caregiver',
            }),
        );
        requireSuccess(
            await caregiver.sendRequest('POST', '/v1/circles/join', invite),
        );
        expect((await fetch(url)).ok).toBe(false);
    });

    test.each([
        ['caregiver', ['family', 'professional']],
        ['family', ['professional']],
        ['admin', []],
    ])(
        'who joined as a caregiver and is now %s leaves only the codes %j valid',
        async (role, expectedRoles) => {
            const { admin, caregiver } = await server.createCircle();
            const invites = await admin.listItems('/invites');
            await changeRole(admin, caregiver, role);
            await removeMember(admin, caregiver);
            expect(
                (await admin.listItems('/invites')).map(
                    (invite) => invite.role,
                ),
            ).toEqual(expectedRoles);
            const { body } = await caregiver.sendRequest(
                'POST',
                '/v1/circles/join',
                invites.find((invite) => invite.role === 'caregiver'),
            );
            expect(body.error.code).toBe('invite_not_found');
        },
    );
});

test('only an admin who gives its name deletes a circle', async () => {
    const { admin, family } = await server.createCircle();
    const deleteCircle = async (member, patientName?) =>
        (await member.sendCircleRequest('DELETE', '', { patientName })).status;
    expect(await deleteCircle(family, 'Rivka Levi')).toBe(403);
    expect(await deleteCircle(admin)).toBe(422);
    expect(await deleteCircle(admin, 'Dana Levi')).toBe(422);
    expect(await deleteCircle(admin, 'Rivka Levi')).toBe(204);
    expect((await family.sendRequest('GET', '/v1/circles')).body.items).toEqual(
        [],
    );
});

test('a deletion reaches a member whose socket has already left the room of the circle', async () => {
    const { id, admin, family } = await server.createCircle();
    const { events } = await connectSocket(server.url, family.token);
    server.context.io.local.socketsLeave(getCircleRoom(id));
    await admin.sendCircleRequest('DELETE', '', { patientName: 'Rivka Levi' });
    await expect
        .poll(() => events)
        .toMatchObject([{ name: 'circle.changed', payload: { circleId: id } }]);
});

test("a last admin's account deletion names the circle and leaves none of their circles", async () => {
    const { admin, family } = await server.createCircle();
    const id = randomUUID();
    await family.sendRequest('POST', '/v1/circles', {
        id,
        patientName: 'Second patient',
        timezone: 'Asia/Jerusalem',
    });
    expect(await family.sendRequest('DELETE', '/v1/me')).toMatchObject({
        status: 409,
        body: { error: { code: 'last_admin', details: { circleIds: [id] } } },
    });
    expect(await admin.listItems('/members')).toHaveLength(4);
});
