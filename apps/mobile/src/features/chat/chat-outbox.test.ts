import { DomainError } from '@marva/domain/errors';
import { expect, test, vi } from 'vitest';
import { ConnectionError } from '../../api/http-client';
import { DeviceStorageError } from '../../sync/storage';
import { createMemoryStorage } from '../../sync/testing/memory-storage';
import { ChatOutbox } from './chat-outbox';

function createOutbox(storage = createMemoryStorage(), userId = 'user') {
    const deliverRequest = vi.fn(async (_request) => undefined);
    const freeStorage = vi.fn(async () => undefined);
    const outbox = new ChatOutbox({
        userId,
        storage,
        deliverRequest,
        freeStorage,
        getNow: () => '2027-01-07T10:00:00.000Z',
    });
    return {
        outbox,
        storage,
        deliverRequest,
        freeStorage,
        addMessage: (id, sessionId = 'chat') =>
            outbox.addEntry(id, { message: { id, sessionId, text: id } }),
        listAttempts: () =>
            deliverRequest.mock.calls.map(
                ([{ message, purchase }]) => message?.id ?? purchase.purchaseId,
            ),
    };
}

test('entries survive a restart and are delivered once, in order, for their own user', async () => {
    const { outbox, storage, addMessage } = createOutbox();
    await addMessage('b');
    await outbox.addEntry('p', {
        purchase: { productId: 'product', purchaseId: 'P1' },
    });
    await addMessage('a');

    const otherUser = createOutbox(storage, 'other');
    await otherUser.outbox.flushEntries();
    expect(otherUser.listAttempts()).toEqual([]);

    const restarted = createOutbox(storage);
    await Promise.all([
        restarted.outbox.flushEntries(),
        restarted.outbox.flushEntries(),
    ]);
    expect(restarted.listAttempts()).toEqual(['b', 'P1', 'a']);
    expect(storage.items.size).toBe(0);
});

test.each([
    new ConnectionError('offline'),
    ...[401, 429, 500, 503].map(
        (status) => new DomainError(status, 'code', `status ${status}`),
    ),
])(
    'a failure ($message) keeps the entry pending and blocks only its conversation',
    async (error) => {
        const { outbox, deliverRequest, addMessage, listAttempts } =
            createOutbox();
        await addMessage('a');
        await addMessage('b');
        await addMessage('c', 'other-chat');
        deliverRequest.mockRejectedValueOnce(error);
        expect(await outbox.flushEntries()).toHaveLength(2);
        expect(await outbox.flushEntries()).toEqual([]);
        expect(listAttempts()).toEqual(['a', 'c', 'a', 'b']);
    },
);

test('a refused entry is stored with its reason and sent again only on request', async () => {
    const { outbox, storage, deliverRequest, addMessage, listAttempts } =
        createOutbox();
    await addMessage('a');
    await addMessage('b');
    deliverRequest.mockRejectedValueOnce(
        new DomainError(409, 'chat_closed', 'closed'),
    );
    await outbox.flushEntries();
    const entries = await createOutbox(storage).outbox.flushEntries();
    expect(entries).toMatchObject([
        { id: 'a', error: { code: 'chat_closed' } },
    ]);
    await outbox.retryEntry(entries[0]);
    expect(listAttempts()).toEqual(['a', 'b', 'a']);
});

test('an entry that cannot be stored is rejected and never shown', async () => {
    const { outbox, storage, freeStorage, addMessage } = createOutbox();
    storage.beforeOperation = () => {
        throw new Error('quota exceeded');
    };
    await expect(addMessage('a')).rejects.toBeInstanceOf(DeviceStorageError);
    expect(freeStorage).toHaveBeenCalledOnce();
    expect(outbox.store.getState().entries).toEqual([]);
});
