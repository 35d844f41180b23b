import { CHAT_TOPICS } from '@marva/domain/chat/chat-session';
import { CHAT_PRODUCT_ID } from '@marva/domain/chat/credit';
import { randomUUID } from 'node:crypto';
import { grantExpertRole } from '../modules/chat/experts';
import { sendMessage } from '../modules/chat/messages';
import { requireSuccess } from './test-server';

export function postPurchase(user, purchaseId: string = randomUUID()) {
    return user.sendRequest('POST', '/v1/purchases', {
        productId: CHAT_PRODUCT_ID,
        purchaseId,
    });
}

export async function getSessionsLeft(user) {
    return requireSuccess(await user.sendRequest('GET', '/v1/chat-credit'))
        .sessionsLeft;
}

export function postChat(member, values = {}) {
    return member.sendRequest('POST', '/v1/chat-sessions', {
        id: randomUUID(),
        circleId: member.circleId,
        topic: 'labor',
        ...values,
    });
}

/** Buys one conversation for `member`, opens it and returns its id. */
export async function createChat(member, topic = 'labor') {
    requireSuccess(await postPurchase(member));
    return requireSuccess(await postChat(member, { topic })).id;
}

export function postChatAction(user, sessionId, action, body?) {
    return user.sendRequest(
        'POST',
        `/v1/chat-sessions/${sessionId}/${action}`,
        body,
    );
}

export async function createExpert(
    server,
    topics = [...CHAT_TOPICS],
    name = 'Yael Mor',
) {
    const expert = await server.signIn(name);
    await grantExpertRole(server.context.db, expert.id, topics);
    return expert;
}

/** Opens a conversation of `asker` and assigns it to a new expert. */
export async function createClaimedChat(server, asker, topic?) {
    const sessionId = await createChat(asker, topic);
    const expert = await createExpert(server);
    requireSuccess(await postChatAction(expert, sessionId, 'claim'));
    return { asker, expert, sessionId };
}

export async function listQueuedIds(expert) {
    return requireSuccess(
        await expert.sendRequest('GET', '/v1/expert/queue'),
    ).items.map(({ id }) => id);
}

/** Stores and delivers a message without a socket. */
export function addMessage(server, author, sessionId, text) {
    return sendMessage(server.context, author.id, {
        id: randomUUID(),
        sessionId,
        text,
    });
}
