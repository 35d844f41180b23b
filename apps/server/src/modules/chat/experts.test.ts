import { sortBy } from '@marva/domain/collections';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../../../../dev/server/dev-server';
import {
    addMessage,
    createChat,
    createClaimedChat,
    createExpert,
    listQueuedIds,
    postChatAction,
} from '../../testing/chat-fixtures';
import { connectSocket, setUpTestServer } from '../../testing/server-suite';
import { requireSuccess } from '../../testing/test-server';
import { revokeExpertRole } from './experts';

const server = setUpTestServer();

async function setUpClaimedChat() {
    return createClaimedChat(server, (await server.createCircle()).admin);
}

test('the queue holds the expert’s topics, oldest first, without names or text', async () => {
    const { admin } = await server.createCircle();
    const expert = await createExpert(server, ['medical', 'nursing']);
    const { events } = await connectSocket(server.url, expert.token);
    const nursingId = await createChat(admin, 'nursing');
    const legalId = await createChat(admin, 'legal');
    const medicalId = await createChat(admin, 'medical');
    const closedId = await createChat(admin, 'medical');
    await postChatAction(admin, closedId, 'close');
    await addMessage(server, admin, nursingId, 'Question');

    const openedAt = expect.stringMatching(/^2027-01-07T/);
    expect(
        (await expert.sendRequest('GET', '/v1/expert/queue')).body.items,
    ).toEqual([
        {
            id: nursingId,
            topic: 'nursing',
            locale: 'en',
            messageCount: 1,
            openedAt,
        },
        {
            id: medicalId,
            topic: 'medical',
            locale: 'en',
            messageCount: 0,
            openedAt,
        },
    ]);
    await expect
        .poll(() => sortBy(events, ({ name }) => name))
        .toEqual([
            {
                name: 'notification.new',
                payload: {
                    title: 'New message',
                    body: 'Open the console to answer.',
                },
            },
            ...Array(5).fill({ name: 'queue.changed' }),
        ]);
    expect((await postChatAction(expert, legalId, 'claim')).status).toBe(403);
    expect(
        (await postChatAction(expert, closedId, 'claim')).body.error.code,
    ).toBe('chat_closed');
    expect((await postChatAction(admin, medicalId, 'claim')).status).toBe(403);
    expect((await admin.sendRequest('GET', '/v1/expert/queue')).status).toBe(
        403,
    );
});

test('simultaneous claims have one winner, whose repeated claim succeeds', async () => {
    const sessionId = await createChat((await server.createCircle()).admin);
    const experts = await Promise.all(
        [1, 2, 3].map(() => createExpert(server)),
    );
    const statuses = await Promise.all(
        experts.map(
            async (expert) =>
                (await postChatAction(expert, sessionId, 'claim')).status,
        ),
    );
    expect(statuses.toSorted()).toEqual([200, 409, 409]);
    expect(
        (
            await postChatAction(
                experts[statuses.indexOf(200)],
                sessionId,
                'claim',
            )
        ).status,
    ).toBe(200);
    expect(await listQueuedIds(experts[0])).not.toContain(sessionId);
});

test('a closed session moves to its expert’s history and cannot be released', async () => {
    const { expert, sessionId } = await setUpClaimedChat();
    const listIds = async (state) =>
        (
            await expert.sendRequest(
                'GET',
                `/v1/expert/chat-sessions?state=${state}`,
            )
        ).body.items.map(({ id }) => id);
    expect([await listIds('open'), await listIds('closed')]).toEqual([
        [sessionId],
        [],
    ]);
    await postChatAction(expert, sessionId, 'close');
    expect((await postChatAction(expert, sessionId, 'release')).status).toBe(
        409,
    );
    expect([await listIds('open'), await listIds('closed')]).toEqual([
        [],
        [sessionId],
    ]);
});

test.each([
    [
        'a release',
        ({ expert, sessionId }) => postChatAction(expert, sessionId, 'release'),
    ],
    [
        'a revocation',
        ({ expert }) => revokeExpertRole(server.context.db, expert.id),
    ],
])(
    'after %s the session is queued, and the expert receives nothing on another instance',
    async (_name, removeExpert) => {
        const instance = await startDevServer({
            ...server.context.config,
            port: 0,
            databasePoolSize: 4,
        });
        onTestFinished(() => instance.close());
        instance.clock.setNow(server.clock.getNow());
        const connectToInstance = async ({ token }) => {
            const { socket, events } = await connectSocket(
                `http://127.0.0.1:${instance.port}`,
                token,
            );
            return async () => {
                // The round trip flushes the events that the instance has already emitted.
                await socket.emitWithAck('message.send');
                return events.flatMap(({ name, payload }) =>
                    name === 'message.new' ? payload.text : [],
                );
            };
        };
        const chat = await setUpClaimedChat();
        const { asker, expert, sessionId } = chat;
        const nextExpert = await createExpert(server);
        const listFirstExpertTexts = await connectToInstance(expert);
        const listNextExpertTexts = await connectToInstance(nextExpert);
        const longText = 'ш'.repeat(4000);
        await addMessage(server, asker, sessionId, longText);
        await expect.poll(listFirstExpertTexts).toEqual([longText]);

        await removeExpert(chat);
        expect(await listQueuedIds(nextExpert)).toContain(sessionId);
        await addMessage(server, asker, sessionId, 'While queued');
        expect(
            (await postChatAction(nextExpert, sessionId, 'claim')).body
                .unreadCount,
        ).toBe(2);
        await addMessage(server, asker, sessionId, 'After the claim');
        await expect.poll(listNextExpertTexts).toEqual(['After the claim']);
        expect(await listFirstExpertTexts()).toEqual([longText]);
        expect(
            (
                await expert.sendRequest(
                    'GET',
                    `/v1/chat-sessions/${sessionId}/messages`,
                )
            ).status,
        ).toBe(403);
        await expect(
            addMessage(server, expert, sessionId, 'Late'),
        ).rejects.toMatchObject({ code: 'no_access' });
    },
);

test('an expert can neither create nor join a circle', async () => {
    const { admin } = await server.createCircle();
    const expert = await createExpert(server);
    const { code } = (
        await admin.sendCircleRequest('POST', '/invites', {
            role: 'professional',
        })
    ).body;
    for (const [path, body] of [
        ['/v1/circles/join', { code }],
        [
            '/v1/circles',
            { id: randomUUID(), patientName: 'Patient', timezone: 'UTC' },
        ],
    ]) {
        expect(
            (await expert.sendRequest('POST', path, body)).body.error.code,
        ).toBe('expert_account');
    }
    expect((await expert.sendRequest('GET', '/v1/circles')).body.items).toEqual(
        [],
    );
});

test('deleting an expert’s account requeues the session and keeps the replies without the name', async () => {
    const { asker, expert, sessionId } = await setUpClaimedChat();
    await addMessage(server, expert, sessionId, 'Answer');
    requireSuccess(await expert.sendRequest('DELETE', '/v1/me'));
    expect(await listQueuedIds(await createExpert(server))).toContain(
        sessionId,
    );
    expect(
        (
            await asker.sendRequest(
                'GET',
                `/v1/chat-sessions/${sessionId}/messages`,
            )
        ).body.items,
    ).toMatchObject([{ text: 'Answer', authorName: null }]);
});

test('deleting the asker’s account deletes their credit, sessions and messages', async () => {
    const { asker, sessionId } = await createClaimedChat(
        server,
        (await server.createCircle()).family,
    );
    await addMessage(server, asker, sessionId, 'Question');
    requireSuccess(await asker.sendRequest('DELETE', '/v1/me'));
    for (const [table, column, value] of [
        ['chat_credits', 'user_id', asker.id],
        ['purchases', 'user_id', asker.id],
        ['chat_sessions', 'id', sessionId],
        ['chat_messages', 'session_id', sessionId],
    ]) {
        expect(
            await server.context.db
                .selectFrom(table)
                .selectAll()
                .where(column, '=', value)
                .execute(),
        ).toEqual([]);
    }
});

test('a conversation continues after its circle is deleted', async () => {
    const { asker, expert, sessionId } = await setUpClaimedChat();
    requireSuccess(
        await asker.sendCircleRequest('DELETE', '', {
            patientName: 'Rivka Levi',
        }),
    );
    await addMessage(server, expert, sessionId, 'Answer');
    expect(
        (await asker.sendRequest('GET', '/v1/chat-sessions')).body.items,
    ).toMatchObject([
        {
            id: sessionId,
            circleId: null,
            state: 'open',
            lastMessageText: 'Answer',
        },
    ]);
});
