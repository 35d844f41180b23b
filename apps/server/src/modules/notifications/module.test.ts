import { addNote } from '@marva/domain/notes/mutations';
import { deleteRecord, putRecord } from '@marva/domain/sync/mutation';
import { requireRecord } from '@marva/domain/sync/reads';
import { addTask } from '@marva/domain/tasks/mutations';
import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { writeCircle } from '../../sync/write-circle';
import { connectSocket, setUpTestServer } from '../../testing/server-suite';
import { requireSuccess, TEST_NOW } from '../../testing/test-server';
import { INBOX_PAGE_SIZE } from './inbox';

const server = setUpTestServer();

async function readInbox(user, cursor = '') {
    return requireSuccess(
        await user.sendRequest('GET', `/v1/notifications?cursor=${cursor}`),
    );
}

async function listCategories(user) {
    return [
        ...new Set((await readInbox(user)).items.map((item) => item.category)),
    ];
}

async function writeNote(member) {
    requireSuccess(
        await member.submitMutation(addNote, {
            id: randomUUID(),
            text: 'Slept well',
        }),
    );
}

function changeMember({ id, circleId }, buildWrite) {
    return writeCircle(server.context, circleId, function* () {
        return { writes: [buildWrite(yield* requireRecord('member', id))] };
    });
}

test('an assignment reaches only its assignee, once, in their language', async () => {
    const {
        id: circleId,
        admin,
        family,
        caregiver,
    } = await server.createCircle();
    await caregiver.sendRequest('PATCH', '/v1/me', { locale: 'ru' });
    const { events } = await connectSocket(server.url, caregiver.token);
    server.pushMessages.length = 0;
    const [input, key] = [
        { id: randomUUID(), title: 'Buy insulin', assigneeId: caregiver.id },
        randomUUID(),
    ];
    await Promise.all([
        admin.submitMutation(addTask, input, key),
        admin.submitMutation(addTask, input, key),
    ]);

    expect(server.pushMessages).toMatchObject([
        { userIds: [caregiver.id], title: 'Вам поручена задача' },
    ]);
    await expect
        .poll(() => events.filter(({ name }) => name === 'notification.new'))
        .toHaveLength(1);
    expect(await readInbox(caregiver)).toMatchObject({
        unreadCount: 1,
        items: [
            {
                circleId,
                category: 'assignment',
                title: 'Вам поручена задача',
                actorName: admin.name,
                path: `/tasks/day/2027-01-07/${input.id}`,
            },
        ],
    });
    expect(await listCategories(family)).toEqual([]);
});

test('a muted category is neither stored nor pushed', async () => {
    const { admin, family, caregiver, professional } =
        await server.createCircle();
    await family.sendRequest('PATCH', '/v1/me', {
        muteCategories: ['note'],
    });
    server.pushMessages.length = 0;
    await writeNote(caregiver);
    expect(
        server.pushMessages.flatMap(({ userIds }) => userIds).sort(),
    ).toEqual([admin.id, professional.id].sort());
    expect(await listCategories(family)).toEqual([]);
});

test('a removed member reads none of the circle, and a demoted admin none of those for admins', async () => {
    const { admin, family, caregiver } = await server.createCircle();
    await writeNote(caregiver);
    expect(await listCategories(admin)).toEqual(['note', 'memberJoined']);
    expect(await listCategories(family)).toEqual(['note']);

    await changeMember(family, (member) => deleteRecord('member', member));
    await changeMember(admin, (member) =>
        putRecord('member', { ...member, role: 'family' }),
    );
    expect(await readInbox(family)).toEqual({
        items: [],
        nextCursor: null,
        unreadCount: 0,
    });
    expect(await readInbox(admin)).toMatchObject({
        items: [{ category: 'note' }],
        unreadCount: 1,
    });
});

test("marking as read covers one notification, or those up to an instant, and never another user's", async () => {
    const { admin, family, caregiver } = await server.createCircle();
    for (const minuteCount of [1, 2, 3]) {
        server.clock.setNow(addMinutes(TEST_NOW, minuteCount));
        await writeNote(caregiver);
    }
    const [newest, middle] = (await readInbox(family)).items;
    const markRead = async (user, body) => {
        requireSuccess(
            await user.sendRequest('POST', '/v1/notifications/read', body),
        );
        return (await readInbox(family)).unreadCount;
    };
    expect(await markRead(admin, { id: newest.id })).toBe(3);
    expect(await markRead(family, { until: middle.createdAt })).toBe(1);
    expect(await markRead(family, { id: newest.id })).toBe(0);
});

test('the inbox is paged without gaps or repeats', async () => {
    const { family, caregiver } = await server.createCircle();
    for (let index = 0; index < INBOX_PAGE_SIZE + 2; index++)
        await writeNote(caregiver);
    const first = await readInbox(family);
    const second = await readInbox(family, first.nextCursor);
    expect(second).toMatchObject({ nextCursor: null, items: [{}, {}] });
    expect(
        new Set([...first.items, ...second.items].map(({ id }) => id)).size,
    ).toBe(INBOX_PAGE_SIZE + 2);
});

test('notifications are deleted after 90 days', async () => {
    const { family, caregiver } = await server.createCircle();
    await writeNote(caregiver);
    for (const [dayCount, expectedCategories] of [
        [89, ['note']],
        [91, []],
    ]) {
        server.clock.setNow(addMinutes(TEST_NOW, dayCount * MINUTES_PER_DAY));
        await server.runSweeps();
        expect(
            await listCategories(await server.signIn(family.name, family)),
        ).toEqual(expectedCategories);
    }
});

test('a device registers its token', async () => {
    const user = await server.signIn();
    requireSuccess(
        await user.sendRequest('PUT', '/v1/me/push-token', {
            token: 'device-1',
        }),
    );
    expect(
        await server.context.db
            .selectFrom('users')
            .select('push_id')
            .where('id', '=', user.id)
            .execute(),
    ).toEqual([{ push_id: 'device-1' }]);
});
