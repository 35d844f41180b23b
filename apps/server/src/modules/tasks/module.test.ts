import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { connectSocket, setUpTestServer } from '../../testing/server-suite';
import { requireSuccess } from '../../testing/test-server';

const server = setUpTestServer();

async function addRoutine(member, fields = {}) {
    const id = randomUUID();
    requireSuccess(
        await member.sendCircleRequest('POST', '/task-templates', {
            id,
            title: 'Walk',
            time: null,
            repeatDays: [0, 1, 2, 3, 4, 5, 6],
            assigneeId: null,
            active: true,
            ...fields,
        }),
    );
    return id;
}

test('an untouched instance is listed, and is completed by its id alone', async () => {
    const {
        id: circleId,
        admin,
        family,
        caregiver,
        professional,
    } = await server.createCircle();
    const templateId = await addRoutine(admin);
    server.clock.setNow('2027-01-08T22:00:01.000Z');
    const tasks = await professional.listItems('/task-instances');
    expect(tasks.map((task) => task.date)).toEqual([
        '2027-01-09',
        '2027-01-08',
        '2027-01-07',
    ]);
    expect(tasks[1]).toMatchObject({
        circleId,
        templateId,
        title: 'Walk',
        assigneeId: null,
        state: 'open',
        doneBy: null,
        doneAt: null,
        note: null,
    });

    const { events } = await connectSocket(server.url, family.token);
    const markTask = (member) =>
        member.sendCircleRequest('PATCH', `/task-instances/${tasks[1].id}`, {
            state: 'done',
            note: 'Slowly',
        });
    expect((await markTask(professional)).status).toBe(403);
    requireSuccess(await markTask(caregiver));
    expect(
        await family.listItems('/task-instances?from=2027-01-08&to=2027-01-08'),
    ).toMatchObject([
        {
            id: tasks[1].id,
            state: 'done',
            doneBy: caregiver.id,
            note: 'Slowly',
        },
    ]);
    await expect
        .poll(() => events.map((event) => event.name))
        .toContain('task.updated');
});

test('simultaneous marks leave one winner, whom the losers are told', async () => {
    const { admin, family, caregiver } = await server.createCircle();
    await addRoutine(admin);
    const [{ id }] = await admin.listItems('/task-instances');
    const members = [admin, family, caregiver];
    const responses = await Promise.all(
        members.map((member) =>
            member.sendCircleRequest('PATCH', `/task-instances/${id}`, {
                state: 'done',
            }),
        ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
        200, 409, 409,
    ]);
    const winner = members[responses.findIndex(({ status }) => status === 200)];
    expect(
        responses.find(({ status }) => status === 409).body.error,
    ).toMatchObject({
        code: 'already_marked',
        details: { actorId: winner.id, actorName: winner.name },
    });
});

test('pages of a long range hold each task once', async () => {
    const { admin } = await server.createCircle();
    for (const title of ['Walk', 'Shower', 'Lunch'])
        await addRoutine(admin, { title });
    const [{ id }] = await admin.listItems('/task-instances');
    requireSuccess(
        await admin.sendCircleRequest('PATCH', `/task-instances/${id}`, {
            state: 'done',
        }),
    );

    const path = '/task-instances?from=1900-01-01&to=2199-12-31';
    const first = requireSuccess(await admin.sendCircleRequest('GET', path));
    const second = requireSuccess(
        await admin.sendCircleRequest(
            'GET',
            `${path}&cursor=${first.nextCursor}`,
        ),
    );
    const tasks = [...first.items, ...second.items];
    expect(second.nextCursor).toBeNull();
    expect([tasks.length, new Set(tasks.map((task) => task.id)).size]).toEqual([
        3 * 367,
        3 * 367,
    ]);
    expect(tasks.filter((task) => task.state === 'done')).toMatchObject([
        { id },
    ]);
});

test('an instance of another circle is not found', async () => {
    const [circle, otherCircle] = [
        await server.createCircle(),
        await server.createCircle(),
    ];
    const templateId = await addRoutine(otherCircle.admin);
    const [{ id, date }] = await otherCircle.admin.listItems('/task-instances');
    for (const reference of [{}, { templateId, date }]) {
        const { status } = await circle.admin.sendCircleRequest(
            'PATCH',
            `/task-instances/${id}`,
            { ...reference, state: 'done' },
        );
        expect(status).toBe(404);
    }
});
