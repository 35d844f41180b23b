import { buildShiftInput } from '@marva/domain/testing/payroll-fixtures';
import { vitalDeletion } from '@marva/domain/vitals/mutations';
import { expect, test } from 'vitest';
import { createCaregiver, postRecord } from '../testing/payroll-api';
import { storeReadings } from '../testing/readings';
import { setUpTestServer } from '../testing/server-suite';
import { requireSuccess } from '../testing/test-server';

const server = setUpTestServer();

async function listPageIds(member, requestPath) {
    const pages = [];
    let cursor = '';
    while (cursor !== null) {
        const { items, nextCursor } = requireSuccess(
            await member.sendCircleRequest(
                'GET',
                `${requestPath}&cursor=${cursor}`,
            ),
        );
        pages.push(items.map(({ id }) => id));
        cursor = nextCursor;
    }
    return pages;
}

test('pages run newest first through equal dates, and through records without a date', async () => {
    const { id, admin, family, caregiver, professional } =
        await server.createCircle();
    const [oldestId, ...equalIds] = await storeReadings(server, id, [
        { takenAt: '2020-01-01T00:00:00.000Z' },
        {},
        {},
        {},
    ]);
    equalIds.sort().reverse();
    expect(await listPageIds(admin, '/vitals?limit=2')).toEqual([
        equalIds.slice(0, 2),
        [equalIds[2], oldestId],
    ]);

    const memberIds = [admin.id, family.id, caregiver.id, professional.id]
        .sort()
        .reverse();
    expect(await listPageIds(admin, '/members?limit=3')).toEqual([
        memberIds.slice(0, 3),
        memberIds.slice(3),
    ]);
});

test("from and to are inclusive dates in the circle's timezone", async () => {
    const { id, admin } = await server.createCircle();
    const instants = [
        '2027-01-04T21:59:59.999Z',
        '2027-01-04T22:00:00.000Z',
        '2027-01-05T21:59:59.999Z',
        '2027-01-05T22:00:00.000Z',
    ];
    const ids = await storeReadings(
        server,
        id,
        instants.map((takenAt) => ({ takenAt })),
    );
    expect(
        await listPageIds(admin, '/vitals?from=2027-01-05&to=2027-01-05'),
    ).toEqual([[ids[2], ids[1]]]);
});

test('a filter matches live records only, and text passes through unchanged', async () => {
    const { id, admin } = await server.createCircle();
    const note = 'שורה "1"\nстрока \\n 2\u2028💊';
    const [, deletedId] = await storeReadings(server, id, [
        { type: 'weight', note },
        { type: 'weight' },
        {},
    ]);
    requireSuccess(
        await admin.submitMutation(vitalDeletion.remove, { id: deletedId }),
    );
    expect(await admin.listItems('/vitals?type=weight')).toMatchObject([
        { note },
    ]);
    expect(await admin.listItems("/vitals?type=' OR ''='")).toEqual([]);
});

test.each([
    ['from=2027-01-02&to=2027-01-01', 'to'],
    ['limit=1001', 'limit'],
    ['limit=0', 'limit'],
    ['cursor=e30', 'cursor'],
])('?%s is refused, naming "%s"', async (query, path) => {
    const { admin } = await server.createCircle();
    expect(
        await admin.sendCircleRequest('GET', `/vitals?${query}`),
    ).toMatchObject({
        status: 422,
        body: { error: { details: { issues: [{ path }] } } },
    });
});

test('dates select and order leave and a running shift, which have no sort key', async () => {
    const circle = await server.createCircle();
    const caregiverId = await createCaregiver(circle);
    const [running, leave, work, ...others] = [
        ['2027-01-07 08:00', '2027-01-07 09:00', 'regular'],
        ['2027-01-05 00:00', '2027-01-06 00:00', 'leave'],
        ['2027-01-04 08:00', '2027-01-04 16:00', 'regular'],
        ['2026-12-31 00:00', '2027-01-01 00:00', 'leave'],
        ['2027-02-01 00:00', '2027-02-02 00:00', 'leave'],
    ].map((values) => buildShiftInput(caregiverId, ...values));
    await postRecord(circle.admin, '/shifts/start', running);
    for (const shift of [leave, work, ...others])
        await postRecord(circle.admin, '/shifts', shift);

    const path = '/shifts?from=2027-01-01&to=2027-01-31&limit=2';
    const { body } = await circle.admin.sendCircleRequest('GET', path);
    const nextItems = await circle.admin.listItems(
        `${path}&cursor=${body.nextCursor ?? ''}`,
    );
    expect([...body.items, ...nextItems].map(({ id }) => id)).toEqual([
        running.id,
        leave.id,
        work.id,
    ]);
});

test('a cursor reveals no record that the member may not read', async () => {
    const circle = await server.createCircle();
    const caregiverId = await createCaregiver(circle, { userId: null });
    for (const date of ['2027-01-04', '2027-01-05'])
        await postRecord(
            circle.admin,
            '/shifts',
            buildShiftInput(caregiverId, `${date} 08:00`, `${date} 16:00`),
        );
    const { body } = await circle.caregiver.sendCircleRequest(
        'GET',
        '/shifts?limit=1',
    );
    expect(body).toEqual({ items: [], nextCursor: null });
});
