import { assignRole, endMembership } from '@marva/domain/members/rules';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createCaregiver } from '../testing/payroll-api';
import { setUpTestServer } from '../testing/server-suite';
import { applyReader, withCircleLock } from './write-circle';

const server = setUpTestServer();

/** Runs `writeChange` under the circle's lock, and commits it once `startOperation` has finished or waits for a lock. */
async function runConcurrently(circleId, writeChange, startOperation) {
    let operation;
    await withCircleLock(server.context, circleId, async (transaction) => {
        await writeChange(transaction);
        let isSettled = false;
        operation = startOperation();
        void Promise.allSettled([operation]).then(() => (isSettled = true));
        const waitingQuery = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
        await expect
            .poll(
                async () =>
                    isSettled ||
                    (await waitingQuery.execute(server.context.db)).rows
                        .length > 0,
            )
            .toBe(true);
    });
    return operation;
}

function deleteCircle({ db, circleId }) {
    return db.deleteFrom('circles').where('id', '=', circleId).execute();
}

test.each([
    [
        'a new invite',
        403,
        ({ admin }) =>
            admin.sendCircleRequest('POST', '/invites', { role: 'family' }),
    ],
    [
        'a new calendar link',
        403,
        ({ family }) => family.sendCircleRequest('POST', '/calendar-feed'),
    ],
    [
        'a rename',
        200,
        ({ family }) =>
            family.sendRequest('PATCH', '/v1/me', { displayName: 'Dana' }),
    ],
    [
        'an account deletion',
        204,
        ({ family }) => family.sendRequest('DELETE', '/v1/me'),
    ],
])(
    '%s during the deletion of the circle returns %i',
    async (_name, expectedStatus, sendRequest) => {
        const circle = await server.createCircle();
        const response = await runConcurrently(circle.id, deleteCircle, () =>
            sendRequest(circle),
        );
        expect(response.status).toBe(expectedStatus);
    },
);

test('the deletion of a due circle does not fail a sweep', async () => {
    const circle = await server.createCircle();
    await createCaregiver(circle, {
        visaExpiryDate: '2027-01-15',
    });
    await expect(
        runConcurrently(circle.id, deleteCircle, server.runSweeps),
    ).resolves.toBeUndefined();
});

test('an admin who is being demoted gets no new invite code', async () => {
    const { id, admin, family } = await server.createCircle();
    await admin.sendCircleRequest('PATCH', `/members/${family.id}`, {
        role: 'admin',
    });
    const response = await runConcurrently(
        id,
        (transaction) =>
            applyReader(server.context, transaction, (circle) =>
                assignRole(admin.id, 'professional', circle),
            ),
        () => admin.sendCircleRequest('POST', '/invites', { role: 'family' }),
    );
    expect(response.status).toBe(403);
    expect(await family.listItems('/invites')).toEqual([]);
});

test('a member who is being removed gets no calendar link', async () => {
    const { id, family } = await server.createCircle();
    const response = await runConcurrently(
        id,
        (transaction) =>
            applyReader(server.context, transaction, (circle) =>
                endMembership(family.id, circle),
            ),
        () => family.sendCircleRequest('POST', '/calendar-feed'),
    );
    expect(response.status).toBe(403);
});
