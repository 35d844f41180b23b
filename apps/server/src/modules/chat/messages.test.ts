import { sortBy } from '@marva/domain/collections';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { consumeRateLimit } from '../../http/rate-limit';
import {
    addMessage,
    createChat,
    createClaimedChat,
    createExpert,
    postChatAction,
} from '../../testing/chat-fixtures';
import { connectSocket, setUpTestServer } from '../../testing/server-suite';
import { MESSAGE_LIMIT } from './socket-handlers';

const server = setUpTestServer();

async function connectClient(user, sessionId) {
    const { socket, events } = await connectSocket(server.url, user.token);
    return {
        socket,
        events,
        sendMessage: (values) =>
            socket.emitWithAck('message.send', {
                id: randomUUID(),
                sessionId,
                text: 'Hello',
                ...values,
            }),
        // The PostgreSQL adapter can reorder events.
        listReceivedTexts: () =>
            sortBy(
                events.filter(({ name }) => name === 'message.new'),
                ({ payload }) => payload.sequence,
            ).map(({ payload }) => payload.text),
    };
}

async function setUpConversation() {
    const circle = await server.createCircle({ conditions: 'Dementia' });
    const chat = await createClaimedChat(server, circle.family);
    const askerClient = await connectClient(chat.asker, chat.sessionId);
    await expect
        .poll(() => askerClient.events)
        .toContainEqual({
            name: 'chat.changed',
            payload: { sessionId: chat.sessionId },
        });
    return {
        ...chat,
        circle,
        askerClient,
        expertClient: await connectClient(chat.expert, chat.sessionId),
        getChatResource: (user, suffix = '') =>
            user.sendRequest(
                'GET',
                `/v1/chat-sessions/${chat.sessionId}${suffix}`,
            ),
    };
}

test('messages reach both participants, and a repeated id is stored, delivered and pushed once', async () => {
    const { asker, askerClient, expertClient, getChatResource } =
        await setUpConversation();
    await askerClient.sendMessage({ text: ' <b>שאלה</b>\r\n2 ' });
    const reply = { id: randomUUID(), text: 'Stop the warfarin' };
    const acknowledgement = await expertClient.sendMessage(reply);
    expect(await expertClient.sendMessage(reply)).toEqual(acknowledgement);
    await askerClient.sendMessage({ text: 'Thanks' });

    for (const client of [askerClient, expertClient]) {
        await expect
            .poll(client.listReceivedTexts)
            .toEqual(['<b>שאלה</b>\n2', reply.text, 'Thanks']);
    }
    expect(
        (await getChatResource(asker, '/messages')).body.items,
    ).toMatchObject([
        { sequence: 3, authorRole: 'asker' },
        { sequence: 2, authorRole: 'expert', authorName: 'Yael Mor' },
        { sequence: 1, authorRole: 'asker', authorName: null },
    ]);
    expect(
        server.pushMessages.filter(
            ({ title }) => title === 'The expert replied',
        ),
    ).toEqual([
        {
            userIds: [asker.id],
            title: 'The expert replied',
            body: 'Open the conversation to read the answer.',
        },
    ]);
});

test('a question notifies the experts of its topic once, and after a claim only the assigned expert', async () => {
    const { family } = await server.createCircle();
    const experts = await Promise.all(
        ['legal', 'legal', 'medical'].map((topic) =>
            createExpert(server, [topic]),
        ),
    );
    const sessionId = await createChat(family, 'legal');
    await addMessage(server, family, sessionId, 'First');
    await addMessage(server, family, sessionId, 'Second');
    await postChatAction(experts[0], sessionId, 'claim');
    await addMessage(server, family, sessionId, 'Third');
    expect(
        experts.map(
            ({ id }) =>
                server.pushMessages.filter(({ userIds }) =>
                    userIds.includes(id),
                ).length,
        ),
    ).toEqual([2, 1, 0]);
});

test('simultaneous messages are numbered without gaps, keep each sender’s order and are paged', async () => {
    const { asker, askerClient, expertClient, getChatResource } =
        await setUpConversation();
    const texts = Array.from({ length: 30 }, (_, index) => String(index));
    await Promise.all(
        texts.flatMap((text) => [
            askerClient.sendMessage({ text }),
            expertClient.sendMessage({ text }),
        ]),
    );

    const { body: firstPage } = await getChatResource(asker, '/messages');
    const { body: secondPage } = await getChatResource(
        asker,
        `/messages?cursor=${firstPage.nextCursor}`,
    );
    expect([firstPage.items.length, secondPage.nextCursor]).toEqual([50, null]);
    const messages = [...firstPage.items, ...secondPage.items].reverse();
    expect(messages.map(({ sequence }) => sequence)).toEqual(
        Array.from({ length: 60 }, (_, index) => index + 1),
    );
    expect(
        messages
            .filter(({ authorRole }) => authorRole === 'asker')
            .map(({ text }) => text),
    ).toEqual(texts);
    expect((await getChatResource(asker, '/messages?cursor=1e9')).status).toBe(
        422,
    );
});

test('the unread count follows a read position that moves neither back nor past the last message', async () => {
    const { asker, expert, sessionId, getChatResource } =
        await setUpConversation();
    const getUnreadCount = async (user) =>
        (await getChatResource(user)).body.unreadCount;
    for (const author of [asker, expert, expert])
        await addMessage(server, author, sessionId, 'Text');
    expect([await getUnreadCount(asker), await getUnreadCount(expert)]).toEqual(
        [2, 1],
    );

    for (const [sequence, expectedCount] of [
        [2, 1],
        [0, 1],
        [2 ** 40, 0],
    ]) {
        await postChatAction(asker, sessionId, 'read', { sequence });
        expect(await getUnreadCount(asker)).toBe(expectedCount);
    }
    await addMessage(server, expert, sessionId, 'Text');
    expect(await getUnreadCount(asker)).toBe(1);
    const { body: inbox } = await asker.sendRequest('GET', '/v1/notifications');
    expect(
        inbox.items.filter(
            ({ category, readAt }) => category === 'chatReply' && !readAt,
        ),
    ).toHaveLength(1);
});

test('no one but the asker and the assigned expert reads, writes or receives anything', async () => {
    const { circle, sessionId, askerClient, getChatResource } =
        await setUpConversation();
    for (const user of [
        circle.admin,
        await createExpert(server),
        await server.signIn(),
    ]) {
        const client = await connectClient(user, sessionId);
        await askerClient.sendMessage({});
        expect(await client.sendMessage({})).toMatchObject({
            status: 403,
            error: { code: 'no_access' },
        });
        const responses = [
            await getChatResource(user),
            await getChatResource(user, '/messages'),
            await postChatAction(user, sessionId, 'read', { sequence: 1 }),
            await postChatAction(user, sessionId, 'close'),
            await postChatAction(user, sessionId, 'release'),
        ];
        expect(responses.map(({ status }) => status)).toEqual([
            403, 403, 403, 403, 403,
        ]);
        expect(
            (await user.sendRequest('GET', '/v1/chat-sessions')).body.items,
        ).toEqual([]);
        expect(client.listReceivedTexts()).toEqual([]);
    }
});

test('the expert learns nothing about the patient until the asker attaches a summary', async () => {
    const {
        circle,
        asker,
        expert,
        askerClient,
        expertClient,
        getChatResource,
    } = await setUpConversation();
    const readExpertView = async () =>
        JSON.stringify([
            await getChatResource(expert),
            await getChatResource(expert, '/messages'),
            await expert.sendRequest('GET', '/v1/expert/chat-sessions'),
            expertClient.events,
        ]);
    await askerClient.sendMessage({});
    expect(await readExpertView()).not.toMatch(
        new RegExp(`Dementia|Rivka|Levi|${circle.id}|${asker.id}`),
    );
    expect(
        (await expert.sendRequest('GET', `/v1/circles/${circle.id}/changes`))
            .status,
    ).toBe(403);

    const summary = {
        profile: { conditions: 'Dementia', patientName: 'Rivka' },
    };
    expect((await expertClient.sendMessage({ summary })).status).toBe(403);
    await askerClient.sendMessage({ text: null, summary });
    expect(await readExpertView()).toContain('Dementia');
    expect(await readExpertView()).not.toContain('Rivka');
});

test('a closed session refuses a new message and acknowledges a stored one', async () => {
    const { expert, sessionId, askerClient } = await setUpConversation();
    const { message } = await askerClient.sendMessage({});
    await postChatAction(expert, sessionId, 'close');
    expect(await askerClient.sendMessage({})).toMatchObject({
        status: 409,
        error: { code: 'chat_closed' },
    });
    expect(await askerClient.sendMessage({ id: message.id })).toEqual({
        message,
    });
});

test('a malformed payload is refused with the name of its field', async () => {
    const { askerClient } = await setUpConversation();
    for (const [values, expectedPath] of [
        [{ text: ' \u200F ' }, 'text'],
        [{ text: 'x'.repeat(4001) }, 'text'],
        [{ text: 'a\0' }, 'text'],
        [{ text: '\uD800' }, 'text'],
        [{ text: Buffer.from('a') }, 'text'],
        [{ id: 7 }, 'id'],
        [{ sessionId: 'none' }, 'sessionId'],
        [{ summary: [] }, 'summary'],
        [
            { summary: { profile: { birthYear: 1e300 } } },
            'summary.profile.birthYear',
        ],
    ]) {
        expect(await askerClient.sendMessage(values)).toMatchObject({
            status: 422,
            error: { details: { issues: [{ path: expectedPath }] } },
        });
    }
    askerClient.socket.emit('message.send', null, 'not a callback');
    for (const parameters of [[], [null], ['text'], [[]]]) {
        expect(
            (
                await askerClient.socket.emitWithAck(
                    'message.send',
                    ...parameters,
                )
            ).status,
        ).toBe(422);
    }
    expect(
        (await askerClient.sendMessage({ text: 'א'.repeat(4000) })).message
            .sequence,
    ).toBe(1);
});

test('sending is refused past the rate limit and after the token is revoked', async () => {
    const { asker, expert, askerClient, expertClient } =
        await setUpConversation();
    for (let index = 0; index < MESSAGE_LIMIT.maxCount; index++)
        await consumeRateLimit(server.context, MESSAGE_LIMIT, asker.id);
    expect((await askerClient.sendMessage({})).status).toBe(429);

    await server.context.db
        .deleteFrom('sessions')
        .where('user_id', '=', expert.id)
        .execute();
    expect((await expertClient.sendMessage({})).status).toBe(401);
    await expect.poll(() => expertClient.socket.connected).toBe(false);
});
