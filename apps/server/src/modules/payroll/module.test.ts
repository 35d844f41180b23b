import {
    buildDecemberShiftInputs,
    buildShiftInput,
} from '@marva/domain/testing/payroll-fixtures';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import {
    createApprovedShifts,
    createCaregiver,
    createFinalPayslip,
    postRecord,
} from '../../testing/payroll-api';
import { connectSocket, setUpTestServer } from '../../testing/server-suite';

const server = setUpTestServer();

test('the server calculates a payslip from approved shifts and lists it with decimals at top level', async () => {
    const circle = await server.createCircle();
    const caregiverId = await createCaregiver(circle);
    await createApprovedShifts(circle, [
        ...buildDecemberShiftInputs(caregiverId),
        buildShiftInput(
            caregiverId,
            '2026-03-01 00:00',
            '2026-03-04 00:00',
            'leave',
        ),
    ]);
    const shift = await postRecord(
        circle.caregiver,
        '/shifts',
        buildShiftInput(
            caregiverId,
            '2026-11-30 22:00',
            '2026-12-01 06:00',
            'regular',
        ),
    );
    const input = { id: randomUUID(), caregiverId, month: '2026-12' };
    await postRecord(circle.admin, '/payslips', input);
    expect(await circle.admin.listItems('/payslips')).toMatchObject([
        {
            gross: 6880,
            employeeDeduct: 688,
            net: 6192,
            employerSs: 481.6,
            state: 'draft',
            hours: { regular: 160, restDay: 8 },
            leaveBalance: 9,
        },
    ]);

    await postRecord(circle.admin, `/shifts/${shift.id}/approve`);
    expect((await postRecord(circle.admin, '/payslips', input)).gross).toBe(
        7120,
    );
});

test('of two concurrent overlapping shifts, one is stored', async () => {
    const circle = await server.createCircle();
    const caregiverId = await createCaregiver(circle);
    const responses = await Promise.all(
        [circle.admin, circle.caregiver].map((member) =>
            member.sendCircleRequest(
                'POST',
                '/shifts',
                buildShiftInput(
                    caregiverId,
                    '2027-01-04 08:00',
                    '2027-01-04 16:00',
                ),
            ),
        ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a first pull has old leave and an old running shift, but no old finished shift', async () => {
    const circle = await server.createCircle();
    const caregiverId = await createCaregiver(circle);
    const leave = buildShiftInput(
        caregiverId,
        '2026-03-01 00:00',
        '2026-03-04 00:00',
        'leave',
    );
    await createApprovedShifts(circle, [
        leave,
        buildShiftInput(caregiverId, '2026-03-08 08:00', '2026-03-08 16:00'),
    ]);
    const running = await postRecord(circle.admin, '/shifts/start', {
        id: randomUUID(),
        caregiverId,
        start: '2026-04-01T08:00:00Z',
    });
    const { changes } = await circle.admin.pullChanges();
    expect(
        changes.filter(({ type }) => type === 'shift').map(({ id }) => id),
    ).toEqual([leave.id, running.id]);
});

test('the database refuses to change a final payslip, except by deleting its circle', async () => {
    const circle = await server.createCircle();
    const { id } = await createFinalPayslip(
        circle,
        await createCaregiver(circle),
        '2026-12',
    );
    const { db } = server.context;
    for (const statement of [
        sql`UPDATE records SET data = data || '{"state": "draft"}' WHERE id = ${id}`,
        sql`UPDATE payslips SET is_deleted = true WHERE id = ${id}`,
        sql`DELETE FROM payslips WHERE id = ${id}`,
    ])
        await expect(statement.execute(db)).rejects.toThrow('is final');

    await db.deleteFrom('circles').where('id', '=', circle.id).execute();
    expect(
        (await sql`SELECT FROM payslips WHERE id = ${id}`.execute(db)).rows,
    ).toEqual([]);
});

describe('confidentiality', () => {
    const PAY_PATTERN = /43\.21|Rate"|Pct"|gross|payslip|expiryDate/i;
    const listPayrollChanges = async (member) =>
        (await member.pullChanges()).changes.filter(({ type }) =>
            /caregiver|shift|payslip/.test(type),
        );

    test.each(['family', 'caregiver', 'professional'])(
        'no rate or payslip reaches a linked %s by route, feed, socket or notification',
        async (role) => {
            const circle = await server.createCircle();
            const member = circle[role];
            const { events } = await connectSocket(server.url, member.token);
            const caregiverId = await createCaregiver(circle, {
                userId: member.id,
                baseRate: 43.21,
                visaExpiryDate: '2027-01-15',
            });
            const shift = buildShiftInput(
                caregiverId,
                '2026-12-07 08:00',
                '2026-12-07 16:00',
            );
            const writeResponse = await member.sendCircleRequest(
                'POST',
                '/shifts',
                shift,
            );
            await circle.admin.sendCircleRequest('POST', '/shifts', shift);
            const payslip = await createFinalPayslip(
                circle,
                caregiverId,
                '2026-12',
            );
            await server.runSweeps();

            for (const [method, path] of [
                ['GET', '/caregivers'],
                ['GET', '/payslips'],
                ['PATCH', `/caregivers/${caregiverId}`],
                ['POST', '/payslips'],
                ['POST', `/payslips/${payslip.id}/finalize`],
                ['POST', `/payslips/${payslip.id}/expense`],
                ['POST', `/shifts/${shift.id}/approve`],
            ])
                expect(
                    (await member.sendCircleRequest(method, path)).status,
                    path,
                ).toBe(403);
            expect(writeResponse.status).toBe(role === 'caregiver' ? 200 : 403);
            expect(
                (await listPayrollChanges(member)).map(({ type }) => type),
            ).toEqual(
                role === 'caregiver' ? ['caregiverProfile', 'shift'] : [],
            );

            const adminFeed = await circle.admin.pullChanges();
            expect(JSON.stringify(adminFeed)).toMatch(PAY_PATTERN);
            await vi.waitFor(
                () =>
                    expect(
                        events.map(({ payload }) => payload.version),
                    ).toContain(adminFeed.changes.at(-1).version),
                { timeout: 15_000 },
            );
            const received = [
                events,
                writeResponse.body,
                (await member.sendCircleRequest('GET', '/shifts')).body,
                (await member.pullChanges()).changes,
            ];
            expect(JSON.stringify(received)).not.toMatch(PAY_PATTERN);

            const { rows } =
                await sql`SELECT DISTINCT user_id FROM notifications WHERE circle_id = ${circle.id}`.execute(
                    server.context.db,
                );
            expect(rows).toEqual([{ user_id: circle.admin.id }]);
            expect(
                server.pushMessages.flatMap(({ userIds }) => userIds),
            ).not.toContain(member.id);
        },
    );

    test('a caregiver reads their leave terms, and endDate only after it has passed', async () => {
        const circle = await server.createCircle();
        const endDate = '2027-01-09';
        const id = await createCaregiver(circle, {
            priorLeaveDays: 4,
            endDate,
        });
        const expectedProfile = {
            id,
            circleId: circle.id,
            name: 'Maria Santos',
            restWeekday: 6,
            active: true,
            startDate: '2026-01-01',
            leaveDaysPerYear: 12,
            priorLeaveDays: 4,
        };
        for (const [now, expectedEndDate] of [
            ['2027-01-09T21:00:00.000Z', null],
            ['2027-01-09T22:00:00.000Z', endDate],
        ]) {
            server.clock.setNow(now);
            await server.runSweeps();
            expect(
                (await listPayrollChanges(circle.caregiver)).map(
                    ({ record }) => record,
                ),
            ).toEqual([{ ...expectedProfile, endDate: expectedEndDate }]);
        }
    });

    test('a caregiver reads nothing of another caregiver, and nothing after being unlinked', async () => {
        const circle = await server.createCircle();
        const caregiverIds = [
            await createCaregiver(circle),
            await createCaregiver(circle, { userId: null }),
        ];
        const shifts = caregiverIds.map((id) =>
            buildShiftInput(id, '2027-01-04 08:00', '2027-01-04 16:00'),
        );
        await createApprovedShifts(circle, shifts);
        expect(
            (await listPayrollChanges(circle.caregiver)).map(({ id }) => id),
        ).toEqual([caregiverIds[0], shifts[0].id]);
        expect(await circle.caregiver.listItems('/shifts')).toMatchObject([
            { id: shifts[0].id },
        ]);

        const { cursor } = await circle.caregiver.pullChanges();
        await circle.admin.sendCircleRequest(
            'PATCH',
            `/caregivers/${caregiverIds[0]}`,
            { userId: null },
        );
        expect(
            (
                await circle.caregiver.sendCircleRequest(
                    'GET',
                    `/changes?cursor=${cursor}`,
                )
            ).status,
        ).toBe(410);
        expect(await listPayrollChanges(circle.caregiver)).toEqual([]);
    });
});

describe('document expiry', () => {
    const visaExpiryDate = '2027-06-01';
    async function countNotices({ admin }, date) {
        server.clock.setNow(`${date}T10:00:00.000Z`);
        await server.runSweeps();
        return server.pushMessages.filter(
            ({ userIds, title }) =>
                userIds.includes(admin.id) && title.includes('expires'),
        ).length;
    }

    test('the admin is notified once 60 days ahead and once 14 days ahead', async () => {
        const circle = await server.createCircle();
        await createCaregiver(circle, { visaExpiryDate });
        const counts = [];
        for (const date of [
            '04-01',
            '04-02',
            '04-02',
            '05-17',
            '05-18',
            '06-02',
        ])
            counts.push(await countNotices(circle, `2027-${date}`));
        expect(counts).toEqual([0, 1, 1, 1, 2, 2]);
    });

    test.each([
        ['downtime over both dates', {}, 1],
        ['an inactive caregiver', { active: false }, 0],
        ['employment that ends first', { endDate: '2027-05-31' }, 0],
    ])('the notice count after %s', async (_name, terms, expected) => {
        const circle = await server.createCircle();
        await createCaregiver(circle, { visaExpiryDate, ...terms });
        expect(await countNotices(circle, '2027-05-25')).toBe(expected);
    });

    test('an unrelated edit does not repeat a notice; a new expiry date gets its own', async () => {
        const circle = await server.createCircle();
        const path = `/caregivers/${await createCaregiver(circle, { visaExpiryDate: '2027-02-01' })}`;
        expect(await countNotices(circle, '2027-01-08')).toBe(1);
        await circle.admin.sendCircleRequest('PATCH', path, { baseRate: 41 });
        expect(await countNotices(circle, '2027-01-09')).toBe(1);
        await circle.admin.sendCircleRequest('PATCH', path, { visaExpiryDate });
        expect(await countNotices(circle, '2027-01-25')).toBe(1);
        expect(await countNotices(circle, '2027-04-02')).toBe(2);
    });
});
