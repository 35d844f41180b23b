import { deriveId } from '@marva/domain/ids';
import { getSortKey, RECORD_TYPES } from '@marva/domain/sync/records';
import { addMinutes, toLocalDate } from '@marva/domain/time/zoned-time';
import { TEST_TIMEZONE } from '@marva/server/testing/test-server';
import { expect } from 'vitest';
import {
    listViewRecords,
    selectView,
} from '../../apps/mobile/src/sync/optimistic-view';
import { createSeededRandom } from '../../dev/random';
import { attachRandomReceipt } from './receipt-upload';
import { SimulatedDevice } from './simulated-device';

/**
 * Each file in `actions/` exports `actions`: `{mutation, buildInput(scene)}` objects, where `buildInput` returns
 * undefined if the device sees nothing to act on. It may also export `checkInvariants({listRecords, mutations})`.
 */
const AREAS = Object.values(
    import.meta.glob('./actions/*.ts', { eager: true }),
);
export const ACTIONS = AREAS.flatMap((area) => area.actions);

const DEVICE_SETUPS = [
    { role: 'admin', skewMinutes: 0 },
    { role: 'family', skewMinutes: -40 },
    { role: 'caregiver', skewMinutes: 3 },
];

async function checkDevice(server, device, commits) {
    const state = device.engine.store.getState();
    const { circleId } = device.member;
    expect(
        state.queue.filter(
            (entry) => !entry.error || entry.error.code === 'internal',
        ),
    ).toEqual([]);

    const refusedIds = new Set(state.queue.map((entry) => entry.id));
    for (const [id, { name }] of device.storedMutations) {
        const isApplied = commits.get(id)?.error === null;
        expect(
            isApplied,
            `"${name}" is either applied or listed as refused`,
        ).toBe(!refusedIds.has(id));
        expect(
            device.commitsByKey.get(id)?.size ?? 0,
            `commit count of "${name}"`,
        ).toBe(isApplied ? 1 : 0);
    }

    const member = server.bindToCircle(
        await server.signIn(device.member.name, {
            subject: device.member.subject,
        }),
        circleId,
    );
    const { changes } = await member.pullChanges();
    const { historyStart } = state.caches[circleId];
    for (const type of RECORD_TYPES) {
        const indexRecords = (records) =>
            Object.fromEntries(
                records
                    .filter(
                        (record) =>
                            record &&
                            (getSortKey(type, record) ?? historyStart) >=
                                historyStart,
                    )
                    .map((record) => [record.id, record]),
            );
        const expectedRecords = changes
            .filter((change) => change.type === type)
            .map((change) => change.record);
        expect(
            indexRecords(listViewRecords(selectView(state, circleId), type)),
            `records of type "${type}"`,
        ).toEqual(indexRecords(expectedRecords));
    }
}

/** Half of the time, picks among the `items` that satisfy `isPreferred`, if there are any. */
function pickWithPreference(random, items, isPreferred) {
    const preferredItems = random.pickBoolean(0.5)
        ? items.filter(isPreferred)
        : [];
    return random.pickItem(preferredItems.length > 0 ? preferredItems : items);
}

/** Runs three devices until `writeCount` writes were shown as saved, ends all faults, and checks the write guarantee and convergence. */
export async function runSimulation(server, { seed, writeCount, coverage }) {
    const random = createSeededRandom(seed);
    const circle = await server.createCircle();
    const devices = DEVICE_SETUPS.map(
        ({ role, skewMinutes }, index) =>
            new SimulatedDevice({
                server,
                member: circle[role],
                skewMinutes,
                seed: seed * 10 + index,
                onCommit: (entry) => coverage.recordCommit(entry, devices),
            }),
    );
    let savedCount = 0;
    let idCount = 0;

    try {
        for (const device of devices) await device.startProcess();
        while (savedCount < writeCount) {
            const device = random.pickItem(devices);
            if (random.pickBoolean(device.isOffline ? 0.1 : 0.04))
                device.isOffline = !device.isOffline;
            if (random.pickBoolean(0.06)) device.scheduleCrash();
            if (random.pickBoolean(0.02)) device.expireToken();
            // A socket event triggers this pull; the other half of the events is dropped.
            if (random.pickBoolean(0.5)) await device.recoverAndSync();
            if (random.pickBoolean(0.05)) {
                server.clock.setNow(
                    addMinutes(
                        server.clock.getNow(),
                        random.pickInteger(20, 240),
                    ),
                );
                await server.runSweeps();
                await attachRandomReceipt(server, circle.id, random);
            }

            const view = selectView(device.engine.store.getState(), circle.id);
            const listRecords = (type) => listViewRecords(view, type);
            const { mutation, buildInput } = pickWithPreference(
                random,
                ACTIONS,
                (action) => coverage.isNeeded(action.mutation),
            );
            // A record that an unsent mutation refers to is where conflicts arise.
            const unsentJson = JSON.stringify(
                devices.map((other) => other.listUnsentMutations()),
            );
            const input = buildInput({
                random,
                circleId: circle.id,
                userId: device.member.id,
                timezone: TEST_TIMEZONE,
                now: device.getNow(),
                today: toLocalDate(device.getNow(), TEST_TIMEZONE),
                deviceUserIds: devices.map(({ member }) => member.id),
                createId: () => deriveId(String(seed), String(idCount++)),
                listRecords,
                pickRecord: (type) =>
                    pickWithPreference(random, listRecords(type), ({ id }) =>
                        unsentJson.includes(id),
                    ),
                pickDeletedId: (type) =>
                    random.pickItem(
                        [...(view[type] ?? [])].filter(
                            ([, entry]) => entry.isDeleted && entry.record,
                        ),
                    )?.[0],
            });
            if (input && (await device.submitMutation(mutation, input)))
                savedCount++;
        }

        for (const device of devices)
            Object.assign(device, {
                hasFaults: false,
                isOffline: false,
                stepsUntilCrash: Infinity,
            });
        // The first round discovers expired tokens, the second sends, the third pulls what the others sent.
        for (let round = 0; round < 3; round++) {
            for (const device of devices) await device.recoverAndSync();
        }

        const rows = await server.context.db
            .selectFrom('commits')
            .selectAll()
            .where('circle_id', '=', circle.id)
            .execute();
        const commits = new Map(rows.map((row) => [row.idempotency_key, row]));
        for (const device of devices) {
            await checkDevice(server, device, commits);
            // The stored state alone, without a network, must be as complete.
            device.isOffline = true;
            await device.startProcess();
            await checkDevice(server, device, commits);
        }

        const records = await server.context.db
            .selectFrom('records')
            .selectAll()
            .where('circle_id', '=', circle.id)
            .where('is_deleted', '=', false)
            .execute();
        for (const area of AREAS) {
            area.checkInvariants?.({
                listRecords: (type) =>
                    records
                        .filter((row) => row.type === type)
                        .map((row) => row.data),
                mutations: devices.flatMap((device) =>
                    [...device.storedMutations.values()].map((entry) => ({
                        ...entry,
                        errorCode: device.engine.store
                            .getState()
                            .queue.find(({ id }) => id === entry.id)?.error
                            ?.code,
                        userId: device.member.id,
                    })),
                ),
            });
        }
        return {
            faultCounts: devices.map((device) => device.faultCounts),
        };
    } finally {
        for (const device of devices) await device.killProcess();
        // Otherwise the sweeps of every later seed would process this circle too.
        await server.context.db
            .deleteFrom('circles')
            .where('id', '=', circle.id)
            .execute();
    }
}
