import { markDose } from '@marva/domain/medications/dose-mutations';
import { createMedication } from '@marva/server/testing/medications';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const NAMES = ['Aspirin', 'Bisoprolol', 'Metformin', 'Ramipril'];

function createGroup({ admin }, times = ['12:00']) {
    return Promise.all(
        NAMES.map((name) => createMedication(admin, { name, times })),
    );
}

async function listStates({ admin }) {
    return (await admin.listItems('/dose-events')).map(({ state }) => state);
}

function listRowPositions(page) {
    return page
        .getByTestId('dose-row')
        .evaluateAll((rows) =>
            rows.map((row) => Math.round(row.getBoundingClientRect().top)),
        );
}

test('one tap marks the doses of one time offline, with one notification and one Undo', async ({
    openApp,
    circle,
    server,
}) => {
    await createGroup(circle, ['12:00', '20:00']);
    const page = await openApp(circle.caregiver, '/today');
    await getButton(page, 'Mark all 4 as given').waitFor();
    server.pushMessages.length = 0;
    await page.context().setOffline(true);
    await getButton(page, 'Mark all 4 as given').dblclick();
    await expect(page.getByText('Pending sync')).toHaveCount(4);
    await expect(
        page.getByText(/Last dose: 4 medications, 12:0\d, by Maria/),
    ).toBeVisible();

    await page.context().setOffline(false);
    await expect(page.getByText('Pending sync')).toHaveCount(0);
    expect(
        (await circle.admin.listItems('/dose-events')).map(
            ({ marks }) => marks.length,
        ),
    ).toEqual([1, 1, 1, 1, 0, 0, 0, 0]);
    expect(server.pushMessages).toHaveLength(1);

    await getButton(page, 'Undo all').dblclick();
    await expect
        .poll(() => listStates(circle))
        .toEqual(Array(8).fill('pending'));
});

test('the action leaves out a dose with a warning, and its Undo leaves a separate mark', async ({
    openApp,
    circle,
}) => {
    await createGroup(circle);
    const slot = await createMedication(circle.admin, {
        name: 'Warfarin',
        times: ['08:00', '12:00'],
    });
    await circle.admin.submitMutation(markDose, { ...slot, state: 'given' });
    const page = await openApp(circle.caregiver, '/today');
    await getButton(page, 'Given').first().click();
    await expect(page.getByTestId('dose-group')).toContainText(
        '12:00Bisoprolol · Metformin · RamiprilCheck separately: Warfarin',
    );

    await getButton(page, 'Mark these 3 as given').click();
    await expect
        .poll(() => listStates(circle))
        .toEqual([...Array(5).fill('given'), 'pending']);
    await getButton(page, 'Undo all').click();
    await expect
        .poll(() => listStates(circle))
        .toEqual(['given', 'given', ...Array(4).fill('pending')]);
});

test('missed doses are marked together only after a question', async ({
    openApp,
    circle,
}) => {
    await createGroup(circle, ['08:00']);
    const page = await openApp(circle.caregiver, '/today');
    await getButton(page, 'Mark all 4 as given').click();
    await expect(page.getByRole('alertdialog')).toContainText(
        NAMES.join(' · '),
    );
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Mark all 4 as given').dblclick();
    expect(await listStates(circle)).toEqual(Array(4).fill('missed'));
    await getButton(page, 'Mark as given').click();
    await expect.poll(() => listStates(circle)).toEqual(Array(4).fill('given'));
});

test('a dose that the device could not store is named and stays due', async ({
    openApp,
    circle,
}) => {
    const slots = await createGroup(circle);
    const page = await openApp(circle.caregiver, '/today');
    await page.evaluate((medicationId) => {
        const { setItem } = Storage.prototype;
        Storage.prototype.setItem = function (key, value) {
            if (key.startsWith('marva/queue/') && value.includes(medicationId))
                throw new DOMException('quota exceeded', 'QuotaExceededError');
            setItem.call(this, key, value);
        };
    }, slots[2].medicationId);
    await getButton(page, 'Mark all 4 as given').click();
    await expect(
        page.getByText('Not saved, mark again: Metformin'),
    ).toBeVisible();
    await expect
        .poll(() => listStates(circle))
        .toEqual(['given', 'given', 'pending', 'given']);
    await expect(getButton(page, 'Given')).toHaveCount(1);
});

for (const time of ['12:00', '08:00']) {
    test(`marks move no row of ${time}, and a slow second tap changes nothing`, async ({
        openApp,
        circle,
    }) => {
        const slots = await createGroup(circle, [time]);
        const page = await openApp(circle.caregiver, '/today', {
            height: 1400,
        });
        const rows = page.getByTestId('dose-row');
        await getButton(rows.first(), 'Given').hover();
        await expect(page.getByText('Updating…')).toHaveCount(0);
        const expectedPositions = await listRowPositions(page);
        const { x, y, width } = await getButton(
            rows.first(),
            'Given',
        ).boundingBox();

        await page.mouse.click(x + width - 10, y + 20);
        await expect(getButton(rows.first(), 'Undo')).toBeVisible();
        await page.mouse.click(x + width - 10, y + 20);
        for (const slot of slots.slice(1, 3))
            await circle.admin.submitMutation(markDose, {
                ...slot,
                state: 'given',
            });
        await expect(rows).toContainText([
            'Maria at',
            'Dana at',
            'Dana at',
            'Skipped',
        ]);
        expect(await listRowPositions(page)).toEqual(expectedPositions);
        await expect(page.getByTestId('toast')).toHaveCount(0);
        await expect(getButton(page, 'Undo')).toHaveCount(1);

        await page.clock.fastForward('11:00');
        await expect(getButton(page, 'Undo')).toHaveCount(0);
        await page.getByRole('tab', { name: 'More' }).click();
        await page.getByRole('tab', { name: 'Today' }).click();
        await expect(page.getByTestId('dose-group')).toHaveCount(0);
    });
}

test('marks undone offline leave no warning about another member’s marks', async ({
    openApp,
    circle,
}) => {
    const slots = await createGroup(circle);
    const page = await openApp(circle.caregiver, '/today');
    await getButton(page, 'Mark all 4 as given').waitFor();
    await page.context().setOffline(true);
    await getButton(page, 'Mark all 4 as given').click();
    await expect(page.getByText('Pending sync')).toHaveCount(4);
    await getButton(page, 'Undo all').click();
    for (const slot of slots)
        await circle.admin.submitMutation(markDose, {
            ...slot,
            time: '12:00',
            state: 'given',
        });

    await page.context().setOffline(false);
    await expect
        .poll(async () =>
            (await circle.admin.listItems('/dose-events')).filter(
                ({ marks }) => marks[1]?.retractedAt,
            ),
        )
        .toHaveLength(4);
    await expect(page.getByText('Pending sync')).toHaveCount(0);
    await expect(getButton(page, 'Review')).toBeHidden();
});
