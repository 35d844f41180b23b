import { RECORD_TYPES } from '@marva/domain/sync/records';
import { CIRCLE_PATH } from '@marva/server/http/route';
import { setUpTestServer } from '@marva/server/testing/server-suite';
import { beforeEach, expect, test } from 'vitest';
import { ADMIN, ANYONE, FAMILY, MEMBERS, USERS } from './callers';
import { createRouteFixture, PRIVATE_TEXT } from './route-fixture';
import { ROUTE_CASES, ROUTES } from './route-table';

/** By record type: the case that writes one, and the roles whose feed holds it. */
const FEED_CASES = {
    circle: ['POST /status-note', MEMBERS],
    member: ['PATCH /members/:userId', MEMBERS],
    vital: ['POST /vitals', MEMBERS],
    note: ['POST /notes', MEMBERS],
    event: ['POST /events', MEMBERS],
    calendarSettings: ['PATCH /holiday-traditions/:tradition', MEMBERS],
    medication: ['POST /medications', MEMBERS],
    deletedMedication: ['DELETE /medications/:id', MEMBERS],
    doseEvent: ['POST /dose-events/mark', MEMBERS],
    taskTemplate: ['POST /task-templates', MEMBERS],
    taskInstance: ['POST /task-instances', MEMBERS],
    expense: ['POST /expenses', FAMILY],
    caregiver: ['POST /caregivers', ADMIN],
    payslip: ['POST /payslips', ADMIN],
    caregiverProfile: ['POST /caregivers', ['admin', 'caregiver']],
    shift: ['POST /shifts', ['admin', 'caregiver']],
};

const server = setUpTestServer();
let fixture;
beforeEach(async () => {
    await queryRows('DELETE FROM circles; DELETE FROM users');
    fixture = await createRouteFixture(server);
});

async function queryRows(text, values?) {
    return (await server.context.pool.query(text, values)).rows;
}

function hashTables() {
    return queryRows(`
        SELECT tablename, md5(query_to_xml(format('SELECT item::text FROM %I AS item ORDER BY 1', tablename), true, false, '')::text)
        FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('rate_limits', 'socket_io_attachments') ORDER BY 1`);
}

async function expectRefusals(routeKey, input, callers) {
    const initialHashes = await hashTables();
    for (const caller of callers) {
        const { status, text } = await fixture.sendAs(caller, routeKey, input);
        expect(status, `${caller}: ${text}`).toBe(
            USERS.includes(caller) ? 403 : 401,
        );
        expect(text).not.toContain(PRIVATE_TEXT);
    }
    expect(await hashTables()).toEqual(initialHashes);
}

/** Another circle's admin sends `input`, with its record ids, to their own circle. */
async function expectIsolation(routeKey, input) {
    const readRecords = () =>
        queryRows(
            'SELECT * FROM records WHERE circle_id = $1 ORDER BY type, id',
            [fixture.circleId],
        );
    const initialRecords = await readRecords();
    const { status, text } = await fixture.sendAs(
        'otherCircleAdmin',
        routeKey,
        { ...input, circleId: fixture.otherCircleId },
    );
    expect(text).not.toContain(PRIVATE_TEXT);
    expect(await readRecords()).toEqual(initialRecords);

    const hasForeignId = initialRecords.some(({ id }) =>
        JSON.stringify(input).includes(id),
    );
    if (hasForeignId && !ROUTE_CASES[routeKey].ignoresUnknownIds)
        expect([404, 422], text).toContain(status);
}

test('every route and record type has a case', () => {
    expect(Object.keys(ROUTE_CASES).sort()).toEqual(Object.keys(ROUTES).sort());
    expect(Object.keys(FEED_CASES).sort()).toEqual(RECORD_TYPES.toSorted());
});

test.each(Object.keys(ROUTE_CASES))(
    '%s serves its callers only',
    async (routeKey) => {
        const {
            allowed,
            allowedForOthers = allowed,
            sharesCircleData,
        } = ROUTE_CASES[routeKey];
        const input = await fixture.buildInput(routeKey);
        await expectRefusals(
            routeKey,
            input,
            ANYONE.filter((caller) => !allowedForOthers.includes(caller)),
        );
        if (ROUTES[routeKey].path.startsWith(CIRCLE_PATH))
            await expectIsolation(routeKey, input);
        for (const caller of MEMBERS.filter(
            (role) => !allowed.includes(role),
        )) {
            const { status } = await fixture.sendAs(
                caller,
                routeKey,
                await fixture.buildInput(routeKey, caller),
            );
            expect(status, `${caller}, on their own record`).toBe(403);
        }

        const calls = [
            ...(allowedForOthers === allowed ? [] : allowedForOthers).map(
                (caller) => [caller, 'owner'],
            ),
            ...allowed.map((caller) => [caller, caller]),
        ];
        for (const [caller, author] of calls) {
            const { status, text } = await fixture.sendAs(
                caller,
                routeKey,
                await fixture.buildInput(routeKey, author),
            );
            expect(
                status,
                `${caller}, on a record of ${author}: ${text}`,
            ).toBeLessThan(300);
            if (!MEMBERS.includes(caller) && !sharesCircleData)
                expect(text).not.toMatch(
                    new RegExp(`${PRIVATE_TEXT}|${fixture.circleId}`),
                );
        }
    },
);

test('the feed holds each record type for its roles only', async () => {
    for (const [routeKey] of Object.values(FEED_CASES))
        await fixture.runCase(routeKey, {}, 'caregiver');
    for (const role of MEMBERS) {
        const { changes } = (await fixture.sendAs(role, 'GET /changes')).body;
        expect(new Set(changes.map(({ type }) => type)), role).toEqual(
            new Set(
                RECORD_TYPES.filter((type) =>
                    FEED_CASES[type][1].includes(role),
                ),
            ),
        );
    }
});

test("a caregiver reads their own shifts, but no other caregiver's and no pay terms", async () => {
    const otherShift = await fixture.runCase('POST /shifts');
    const ownShift = await fixture.runCase('POST /shifts', {}, 'caregiver');
    for (const routeKey of ['GET /changes', 'GET /shifts']) {
        const { text } = await fixture.sendAs('caregiver', routeKey);
        expect(text).toContain(ownShift.id);
        expect(text).not.toMatch(new RegExp(`${otherShift.id}|baseRate`));
    }
});
