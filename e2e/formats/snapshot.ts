import { requireSuccess } from '@marva/server/testing/test-server';
import path from 'node:path';
import { ChatOutbox } from '../../apps/mobile/src/features/chat/chat-outbox';

/**
 * Has one directory per release, which never changes:
 * - `database.sql` and `receipts/`: the server's state.
 * - `device.json`: the key-value storage of the admin's device.
 * - `expected.json`: what that release returned for this state, before and after the device's queue arrived.
 */
export const SNAPSHOTS_DIRECTORY = path.join(__dirname, 'snapshots');

/** Records are stamped with the server's clock, so equal results need one that does not run. */
export function freezeClock(server, now) {
    server.clock.getNow = () => now;
}

export async function fetchResponses(user, paths) {
    const responses = {};
    for (const requestPath of paths)
        responses[requestPath] = requireSuccess(
            await user.sendRequest('GET', requestPath),
        );
    return responses;
}

/** Returns the live records that `member` may read, by `type/id`. */
export async function fetchRecords(member) {
    const { changes } = await member.pullChanges();
    return Object.fromEntries(
        changes
            .filter(({ record }) => record)
            .map(({ type, id, record }) => [`${type}/${id}`, record]),
    );
}

export function openOutbox(server, user, storage, deliverRequest) {
    return new ChatOutbox({
        userId: user.id,
        storage,
        getNow: server.clock.getNow,
        freeStorage: () => Promise.resolve(),
        deliverRequest,
    });
}
