import { addVital } from '@marva/domain/vitals/mutations';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { ConnectionError, createHttpClient } from '../../api/http-client';
import { listViewRecords, selectView } from '../optimistic-view';
import { SyncEngine } from '../sync-engine';
import { createMemoryStorage } from './memory-storage';

export function rejectAsOffline() {
    return Promise.reject(new ConnectionError('offline'));
}

/** Starts the real engine for `member`. `intercept(request, forwardRequest)`, which may be reassigned, stands between it and the server. */
export async function startTestDevice(
    server,
    member,
    { storage = createMemoryStorage(), intercept = undefined } = {},
) {
    const device = { storage, intercept, token: member.token, refusals: [] };
    const sendRequest = createHttpClient(server.url, () => device.token);
    const engine = new SyncEngine({
        userId: member.id,
        storage,
        getNow: server.clock.getNow,
        sendRequest: async (request) =>
            device.intercept
                ? device.intercept(request, () => sendRequest(request))
                : sendRequest(request),
        freeStorage: async () => void storage.items.delete('copy'),
        onRefusal: (error) => device.refusals.push(error),
    });
    onTestFinished(() => engine.stopSync());
    await engine.setCircles([member.circleId]);
    await engine.flushQueue();

    const listRecords = (type) =>
        listViewRecords(
            selectView(engine.store.getState(), member.circleId),
            type,
        );
    return Object.assign(device, {
        engine,
        listRecords,
        getQueue: () => engine.store.getState().queue,
        listPulses: () =>
            listRecords('vital')
                .map((reading) => reading.value1)
                .sort(),
        submitMutation: (mutation, input) =>
            engine.submitMutation(member.circleId, mutation, input),
        logPulse: (value1, id = randomUUID()) =>
            engine.submitMutation(member.circleId, addVital, {
                id,
                type: 'pulse',
                value1,
            }),
        goOnline() {
            device.intercept = undefined;
            return engine.resumeSync();
        },
    });
}
