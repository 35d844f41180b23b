import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
    addMessage,
    createChat,
    createClaimedChat,
    getSessionsLeft,
    postChat,
    postChatAction,
    postPurchase,
} from '../../testing/chat-fixtures';
import { setUpTestServer } from '../../testing/server-suite';
import { unavailablePurchaseVerifier } from './purchase-verifier';

const server = setUpTestServer();

async function listChats(user) {
    return (await user.sendRequest('GET', '/v1/chat-sessions')).body.items;
}

describe('purchases', () => {
    test('P1, P2, P1 from one user give two credits, and P1 from another gives none', async () => {
        const buyer = await server.signIn();
        const otherUser = await server.signIn();
        for (const purchaseId of ['P1', 'P2', 'P1'])
            expect((await postPurchase(buyer, purchaseId)).status).toBe(200);
        expect(await postPurchase(otherUser, 'P1')).toMatchObject({
            status: 409,
            body: { error: { code: 'purchase_already_used' } },
        });
        expect(
            (await buyer.sendRequest('GET', '/v1/chat-credit')).body,
        ).toEqual({ userId: buyer.id, sessionsLeft: 2, lastPurchaseId: 'P2' });
        expect(
            (await otherUser.sendRequest('GET', '/v1/chat-credit')).body,
        ).toEqual({
            userId: otherUser.id,
            sessionsLeft: 0,
            lastPurchaseId: null,
        });
    });

    test('simultaneous reports of one purchase give one credit', async () => {
        const users = [await server.signIn(), await server.signIn()];
        await Promise.all(
            [...users, ...users, ...users].map((user) =>
                postPurchase(user, 'simultaneous'),
            ),
        );
        expect((await Promise.all(users.map(getSessionsLeft))).sort()).toEqual([
            0, 1,
        ]);
    });

    test('a purchase id stays used after its buyer deletes their account', async () => {
        const buyer = await server.signIn();
        await postPurchase(buyer, 'before-deletion');
        expect((await buyer.sendRequest('DELETE', '/v1/me')).status).toBe(204);
        const newAccount = await server.signIn(buyer.name, {
            subject: buyer.subject,
        });
        expect((await postPurchase(newAccount, 'before-deletion')).status).toBe(
            409,
        );
        expect(await getSessionsLeft(newAccount)).toBe(0);
    });

    test('a purchase that the store does not confirm gives no credit', async () => {
        const user = await server.signIn();
        expect(await postPurchase(user, 'failed-1')).toMatchObject({
            status: 402,
            body: { error: { code: 'purchase_not_confirmed' } },
        });
        expect(await getSessionsLeft(user)).toBe(0);
    });

    test('the production verifier credits nothing and leaves the id unused', async () => {
        const user = await server.signIn();
        const spy = vi
            .spyOn(server.context.purchaseVerifier, 'verifyPurchase')
            .mockImplementationOnce(unavailablePurchaseVerifier.verifyPurchase);
        onTestFinished(() => spy.mockRestore());
        expect((await postPurchase(user, 'unverified')).status).toBe(402);
        expect((await postPurchase(user, 'unverified')).body.sessionsLeft).toBe(
            1,
        );
    });
});

describe('opening a session', () => {
    test('takes one credit, also when the request is repeated', async () => {
        const { admin } = await server.createCircle();
        await postPurchase(admin);
        await postPurchase(admin);
        const id = randomUUID();
        for (const { body } of await Promise.all(
            [1, 2, 3].map(() => postChat(admin, { id })),
        )) {
            expect(body).toMatchObject({
                id,
                userId: admin.id,
                circleId: admin.circleId,
                topic: 'labor',
                channelId: `chat:${id}`,
                state: 'open',
            });
        }
        expect(await getSessionsLeft(admin)).toBe(1);
    });

    test('is refused without credit', async () => {
        const { admin } = await server.createCircle();
        expect(await postChat(admin)).toMatchObject({
            status: 402,
            body: { error: { code: 'no_credit' } },
        });
        expect(await listChats(admin)).toEqual([]);
    });

    test('simultaneously with one credit gives one session', async () => {
        const { admin } = await server.createCircle();
        await postPurchase(admin);
        const responses = await Promise.all(
            [1, 2, 3, 4].map(() => postChat(admin)),
        );
        expect(responses.map(({ status }) => status).sort()).toEqual([
            200, 402, 402, 402,
        ]);
        expect(await listChats(admin)).toHaveLength(1);
        expect(await getSessionsLeft(admin)).toBe(0);
    });

    test('takes no credit for another circle or another user’s session id', async () => {
        const { admin } = await server.createCircle();
        const otherCircle = await server.createCircle();
        await postPurchase(admin);
        for (const values of [
            { circleId: otherCircle.id },
            { circleId: randomUUID() },
            { id: await createChat(otherCircle.admin) },
        ]) {
            expect((await postChat(admin, values)).status).toBe(403);
        }
        expect(await getSessionsLeft(admin)).toBe(1);
    });
});

describe('closing a session', () => {
    test('before a reply returns its credit once', async () => {
        const { asker, expert, sessionId } = await createClaimedChat(
            server,
            (await server.createCircle()).admin,
        );
        await addMessage(server, asker, sessionId, 'Question');
        const responses = await Promise.all(
            [asker, expert, asker, expert].map((user) =>
                postChatAction(user, sessionId, 'close'),
            ),
        );
        for (const { body } of responses)
            expect(body).toMatchObject({ state: 'closed', hasReply: false });
        expect(await getSessionsLeft(asker)).toBe(1);
    });

    test('after a reply returns nothing, also if the expert released it', async () => {
        const { asker, expert, sessionId } = await createClaimedChat(
            server,
            (await server.createCircle()).admin,
        );
        await addMessage(server, expert, sessionId, 'Answer');
        await postChatAction(expert, sessionId, 'release');
        expect(
            (await postChatAction(asker, sessionId, 'close')).body.state,
        ).toBe('closed');
        expect(await getSessionsLeft(asker)).toBe(0);
    });

    test('during the first reply gives either the reply or the credit', async () => {
        const { admin } = await server.createCircle();
        let refundCount = 0;
        for (let delayMs = 0; delayMs < 8; delayMs++) {
            const { expert, sessionId } = await createClaimedChat(
                server,
                admin,
            );
            const [, reply] = await Promise.allSettled([
                postChatAction(admin, sessionId, 'close'),
                new Promise((resolve) => setTimeout(resolve, delayMs)).then(
                    () => addMessage(server, expert, sessionId, 'Answer'),
                ),
            ]);
            if (reply.status === 'rejected') refundCount++;
            expect(await getSessionsLeft(admin)).toBe(refundCount);
        }
    });
});

test('a user’s sessions are paged without loss, newest first', async () => {
    const { admin } = await server.createCircle();
    const expectedIds = [];
    for (let index = 0; index < 52; index++)
        expectedIds.unshift(await createChat(admin));
    const { body: firstPage } = await admin.sendRequest(
        'GET',
        '/v1/chat-sessions',
    );
    const { body: secondPage } = await admin.sendRequest(
        'GET',
        `/v1/chat-sessions?cursor=${firstPage.nextCursor}`,
    );
    expect(
        [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    ).toEqual(expectedIds);
    expect(secondPage.nextCursor).toBeNull();
});
