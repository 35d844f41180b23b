import { createConflictError } from '@marva/domain/errors';
import { deleteRecord } from '@marva/domain/sync/mutation';
import { addVital, correctVital } from '@marva/domain/vitals/mutations';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { buildReading } from '../testing/readings';
import { setUpTestServer } from '../testing/server-suite';
import { requireSuccess } from '../testing/test-server';
import { executeMutation } from './execute-mutation';
import { storeOutcome, withCircleLock } from './write-circle';

const server = setUpTestServer();
let circle;
beforeEach(async () => {
    circle = await server.createCircle();
});

const buildCall = (mutation) => ({
    mutation,
    input: buildReading(),
    circleId: circle.id,
    userId: circle.admin.id,
    idempotencyKey: randomUUID(),
});

test('concurrent requests with one key make one commit; with their own keys, consecutive versions', async () => {
    const listVersions = async (getKey) => {
        const responses = await Promise.all(
            Array.from({ length: 8 }, () =>
                circle.admin.submitMutation(addVital, buildReading(), getKey()),
            ),
        );
        return responses
            .map((response) => requireSuccess(response).changes[0].version)
            .sort((left, right) => left - right);
    };
    const key = randomUUID();
    expect(await listVersions(() => key)).toEqual(Array(8).fill(5));
    expect(await listVersions(randomUUID)).toEqual([
        6, 7, 8, 9, 10, 11, 12, 13,
    ]);
    expect(await circle.admin.listItems('/vitals')).toHaveLength(9);
});

test('a replay does not undo a later edit, and returns the current record', async () => {
    const { id } = requireSuccess(
        await circle.admin.submitMutation(addVital, buildReading()),
    ).changes[0];
    const key = randomUUID();
    const { commit } = requireSuccess(
        await circle.admin.submitMutation(
            correctVital,
            { id, value1: 80 },
            key,
        ),
    );
    await circle.admin.submitMutation(correctVital, { id, value1: 90 });
    expect(
        requireSuccess(
            await circle.admin.submitMutation(
                correctVital,
                { id, value1: 80 },
                key,
            ),
        ),
    ).toMatchObject({ commit, changes: [{ record: { value1: 90 } }] });
});

test('a key belongs to one user', async () => {
    const key = randomUUID();
    for (const member of [circle.admin, circle.family])
        await member.submitMutation(addVital, buildReading(), key);
    expect(await circle.admin.listItems('/vitals')).toHaveLength(2);
});

test('a refusal does not use up its key', async () => {
    const [key, reading] = [randomUUID(), buildReading()];
    const correctReading = () =>
        circle.admin.submitMutation(
            correctVital,
            { id: reading.id, value1: 80 },
            key,
        );
    expect(await correctReading()).toMatchObject({ status: 404 });
    await circle.admin.submitMutation(addVital, reading);
    expect(requireSuccess(await correctReading()).changes).toMatchObject([
        { record: { value1: 80 } },
    ]);
});

test('a replay is filtered by the current access', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };
    const expense = {
        id: randomUUID(),
        amount: 10,
        category: 'home',
        date: '2027-01-07',
    };
    const postExpense = () =>
        circle.family.sendCircleRequest('POST', '/expenses', expense, headers);
    expect(requireSuccess(await postExpense()).changes).toHaveLength(1);

    requireSuccess(
        await circle.admin.sendCircleRequest(
            'PATCH',
            `/members/${circle.family.id}`,
            { role: 'professional' },
        ),
    );
    expect(requireSuccess(await postExpense()).changes).toEqual([]);
    await circle.admin.sendCircleRequest(
        'DELETE',
        `/members/${circle.family.id}`,
    );
    expect(await postExpense()).toMatchObject({ status: 403 });
});

test('a write that waited for the lock is refused if the member was removed meanwhile', async () => {
    const member = (await circle.admin.listItems('/members')).find(
        ({ id }) => id === circle.family.id,
    );
    const countWaitingQueries = async () =>
        (
            await server.context.pool.query(
                `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
            )
        ).rowCount;
    let pendingWrite;
    await withCircleLock(server.context, circle.id, async (transaction) => {
        pendingWrite = circle.family.submitMutation(addVital, buildReading());
        await expect.poll(countWaitingQueries).toBe(1);
        await storeOutcome(server.context, transaction, {
            writes: [deleteRecord('member', member)],
        });
    });
    expect(await pendingWrite).toMatchObject({ status: 403 });
    expect(await circle.admin.listItems('/vitals')).toEqual([]);
});

test('a conflict with writes is stored once, and each replay names the actor as currently named', async () => {
    const call = buildCall({
        ...addVital,
        *apply(_input, context) {
            const { writes } = yield* addVital.apply(buildReading(), context);
            return {
                writes,
                error: createConflictError('already_marked', 'injected', {
                    actorId: circle.family.id,
                }),
            };
        },
    });
    for (const displayName of ['Yossi', 'Yosef']) {
        await circle.family.sendRequest('PATCH', '/v1/me', { displayName });
        await expect(
            executeMutation(server.context, call),
        ).rejects.toMatchObject({
            status: 409,
            details: { actorName: displayName },
        });
    }
    expect(await circle.admin.listItems('/vitals')).toHaveLength(1);
});

test('a failure after the records are written rolls back the records and the key', async () => {
    const call = buildCall(addVital);
    const modules = [
        { onCircleWrite: () => Promise.reject(new Error('injected')) },
    ];
    await expect(
        executeMutation({ ...server.context, modules }, call),
    ).rejects.toThrow('injected');
    expect(await circle.admin.listItems('/vitals')).toEqual([]);
    expect((await executeMutation(server.context, call)).changes).toMatchObject(
        [{ id: call.input.id, version: 5 }],
    );
});
