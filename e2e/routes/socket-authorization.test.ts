import {
    connectSocket,
    setUpTestServer,
} from '@marva/server/testing/server-suite';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { MEMBERS, USERS } from './callers';
import { ALWAYS_INVALID_VALUES } from './input-values';
import { createRouteFixture, PRIVATE_TEXT } from './route-fixture';
import { ROUTE_CASES } from './route-table';

/** Who may receive each event when `family` is the asker of every chat. */
const RECIPIENTS_BY_EVENT = {
    'dose.updated': MEMBERS,
    'task.updated': MEMBERS,
    'event.changed': MEMBERS,
    'vital.added': MEMBERS,
    'status.changed': MEMBERS,
    'circle.changed': MEMBERS,
    'notification.new': [...MEMBERS, 'expert'],
    'chat.changed': ['family', 'expert'],
    'message.new': ['family', 'expert'],
    'queue.changed': ['expert'],
};

const server = setUpTestServer();
let fixture;
let clients;
beforeEach(async () => {
    fixture = await createRouteFixture(server);
    clients = {};
    for (const caller of USERS)
        clients[caller] = await connectSocket(
            server.url,
            fixture.users[caller].token,
        );
});

async function openClaimedChat() {
    const { id } = await fixture.runCase(
        'POST /v1/chat-sessions',
        {},
        'family',
    );
    await fixture.sendAs('expert', 'POST /v1/chat-sessions/:id/claim', { id });
    return id;
}

function sendMessage(caller, sessionId, fields = {}) {
    return clients[caller].socket.emitWithAck('message.send', {
        id: randomUUID(),
        sessionId,
        text: 'Question',
        ...fields,
    });
}

test('a handshake needs a current session', async () => {
    for (const token of [undefined, fixture.users.signedOutAdmin.token])
        await expect(connectSocket(server.url, token)).rejects.toThrow(
            'unauthenticated',
        );
});

test('the events of all routes reach their recipients only, and carry no record text', async () => {
    await fixture.runCase('POST /notes');
    await sendMessage('family', await openClaimedChat());
    for (const [routeKey, { isUnrepeatable }] of Object.entries(ROUTE_CASES)) {
        if (!isUnrepeatable) await fixture.runCase(routeKey, {}, 'family');
    }

    const recipientsByEvent = {};
    for (const caller of USERS) {
        const { events } = clients[caller];
        expect(JSON.stringify(events)).not.toContain(PRIVATE_TEXT);
        for (const name of new Set(events.map((event) => event.name)))
            (recipientsByEvent[name] ??= []).push(caller);
    }
    expect(recipientsByEvent).toEqual(RECIPIENTS_BY_EVENT);
});

test('message.send is the only event that the server handles, and only for the two participants', async () => {
    for (const socket of server.context.io.sockets.sockets.values())
        expect(socket.eventNames()).toEqual(['error', 'message.send']);
    const sessionId = await openClaimedChat();
    for (const caller of USERS) {
        expect(await sendMessage(caller, sessionId), caller).toMatchObject(
            RECIPIENTS_BY_EVENT['message.new'].includes(caller)
                ? { message: { sessionId } }
                : { status: 403 },
        );
    }
});

test.each(['id', 'sessionId', 'text', 'summary'])(
    'message.send refuses a malformed %s by name',
    async (field) => {
        const sessionId = await openClaimedChat();
        for (const value of ALWAYS_INVALID_VALUES.filter(
            ({ rawJson }) => !rawJson,
        )) {
            const { status, error } = await sendMessage('family', sessionId, {
                [field]: value,
            });
            expect([status, error?.details.issues[0].path]).toEqual([
                422,
                field,
            ]);
        }
    },
);
