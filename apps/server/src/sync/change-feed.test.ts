import {
    addVital,
    correctVital,
    vitalDeletion,
} from '@marva/domain/vitals/mutations';
import { beforeEach, expect, test } from 'vitest';
import { buildReading, storeReadings } from '../testing/readings';
import { setUpTestServer } from '../testing/server-suite';
import { requireSuccess } from '../testing/test-server';

const OLD_INSTANT = '2026-01-01T10:00:00.000Z';
const CURSOR_EXPIRED = {
    status: 410,
    body: { error: { code: 'cursor_expired' } },
};

const server = setUpTestServer();
let circle;
beforeEach(async () => {
    circle = await server.createCircle();
});

const requestPage = (query = '') =>
    circle.family.sendCircleRequest('GET', `/changes?${query}`);
const listReadingIds = (changes) =>
    changes.filter(({ type }) => type === 'vital').map(({ id }) => id);

test('a cursor yields each later change once, with a tombstone for a deletion', async () => {
    const [editedId, deletedId] = await storeReadings(server, circle.id, [
        {},
        {},
        {},
    ]);
    const { cursor } = await circle.family.pullChanges();
    await circle.admin.submitMutation(correctVital, {
        id: editedId,
        value1: 80,
    });
    await circle.admin.submitMutation(vitalDeletion.remove, { id: deletedId });

    const page = await circle.family.pullChanges(cursor);
    expect(page.changes).toMatchObject([
        { id: editedId, version: 6, record: { value1: 80 } },
        { id: deletedId, version: 7, record: null },
    ]);
    expect((await circle.family.pullChanges(page.cursor)).changes).toEqual([]);
});

test('pages split a large commit without a gap or a repeat', async () => {
    const ids = await storeReadings(server, circle.id, Array(2100).fill({}));
    const firstPage = requireSuccess(await requestPage());
    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([1000, true]);
    expect(listReadingIds((await circle.family.pullChanges()).changes)).toEqual(
        ids.sort(),
    );
});

test('a first pull covers 90 local days and the latest reading of each type', async () => {
    const [firstInstantId, latestWeightId] = await storeReadings(
        server,
        circle.id,
        [
            { takenAt: '2026-10-08T21:00:00.000Z' },
            { type: 'weight', takenAt: '2026-02-01T10:00:00.000Z' },
            { type: 'weight', takenAt: OLD_INSTANT },
            { takenAt: '2026-10-07T10:00:00.000Z' },
        ],
    );
    const [todayId] = await storeReadings(server, circle.id, [{}]);
    const { changes, historyStart } = requireSuccess(await requestPage());
    expect(historyStart).toBe('2026-10-09');
    expect(listReadingIds(changes).sort()).toEqual(
        [firstInstantId, latestWeightId, todayId].sort(),
    );
});

test('later pages keep the window, and include the edits made between pages', async () => {
    await storeReadings(server, circle.id, Array(1100).fill({}));
    const [editedOldId, untouchedOldId] = await storeReadings(
        server,
        circle.id,
        Array(2).fill({ takenAt: OLD_INSTANT }),
    );
    const firstPage = requireSuccess(await requestPage());
    const [deliveredId] = listReadingIds(firstPage.changes);
    for (const id of [deliveredId, editedOldId])
        requireSuccess(
            await circle.admin.submitMutation(vitalDeletion.remove, { id }),
        );

    const laterIds = listReadingIds(
        (await circle.family.pullChanges(firstPage.cursor)).changes,
    );
    expect(laterIds.slice(-2)).toEqual([deliveredId, editedOldId]);
    expect(laterIds).not.toContain(untouchedOldId);
});

test("a change of role voids that member's cursor only", async () => {
    const [familyPull, adminPull] = [
        await circle.family.pullChanges(),
        await circle.admin.pullChanges(),
    ];
    requireSuccess(
        await circle.admin.sendCircleRequest(
            'PATCH',
            `/members/${circle.family.id}`,
            { role: 'professional' },
        ),
    );
    expect(await requestPage(`cursor=${familyPull.cursor}`)).toMatchObject(
        CURSOR_EXPIRED,
    );
    expect(
        (await circle.admin.pullChanges(adminPull.cursor)).changes,
    ).toMatchObject([{ type: 'member', record: { role: 'professional' } }]);
});

test('a cursor or a commit from another history is void', async () => {
    const otherCircle = await server.createCircle();
    const { cursor } = await circle.family.pullChanges();
    const writeReading = async ({ admin }) =>
        requireSuccess(await admin.submitMutation(addVital, buildReading()))
            .commit;

    expect(
        await requestPage(
            `cursor=${cursor}&commits=${await writeReading(circle)}`,
        ),
    ).toMatchObject({ status: 200 });
    expect(
        await requestPage(
            `cursor=${cursor}&commits=${await writeReading(otherCircle)}`,
        ),
    ).toMatchObject(CURSOR_EXPIRED);
    expect(
        await requestPage(`cursor=${cursor}&commits=999999999.9999999999`),
    ).toMatchObject(CURSOR_EXPIRED);
    expect(
        await requestPage(
            `cursor=${(await otherCircle.family.pullChanges()).cursor}`,
        ),
    ).toMatchObject(CURSOR_EXPIRED);
});
