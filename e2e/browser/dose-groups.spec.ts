import { markDose } from '@marva/domain/medications/dose-mutations';
import { editMedication } from '@marva/domain/medications/mutations';
import { createMedication } from '@marva/server/testing/medications';
import { getButton } from '../support/controls';
import { clickDoseButton, waitUntilDosesStable } from '../support/doses';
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
    await clickDoseButton(getButton(page, 'Mark all 4 as given'), {
        clickCount: 2,
    });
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

    await clickDoseButton(getButton(page, 'Undo all'), { clickCount: 2 });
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
    await clickDoseButton(getButton(page, 'Given').first());
    await expect(page.getByTestId('dose-group')).toContainText(
        '12:00Bisoprolol · Metformin · RamiprilCheck separately: Warfarin',
    );

    await clickDoseButton(getButton(page, 'Mark these 3 as given'));
    await expect
        .poll(() => listStates(circle))
        .toEqual([...Array(5).fill('given'), 'pending']);
    await clickDoseButton(getButton(page, 'Undo all'));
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
    await clickDoseButton(getButton(page, 'Mark all 4 as given'));
    await expect(page.getByRole('alertdialog')).toContainText(
        NAMES.join(' · '),
    );
    await getButton(page, 'Cancel').click();
    await clickDoseButton(getButton(page, 'Mark all 4 as given'), {
        clickCount: 2,
    });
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
    await clickDoseButton(getButton(page, 'Mark all 4 as given'));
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
        await waitUntilDosesStable(page);
        const expectedPositions = await listRowPositions(page);
        const { x, y, width } = await getButton(
            rows.first(),
            'Given',
        ).boundingBox();

        await page.mouse.click(x + width - 10, y + 20);
        await expect(getButton(rows.first(), 'Undo mark')).toBeVisible();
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
        await expect(getButton(page, 'Undo mark')).toHaveCount(1);

        await page.clock.fastForward('11:00');
        await expect(getButton(page, 'Undo mark')).toHaveCount(0);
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
    await clickDoseButton(getButton(page, 'Mark all 4 as given'));
    await expect(page.getByText('Pending sync')).toHaveCount(4);
    await clickDoseButton(getButton(page, 'Undo all'));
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

test('a changed dose leaves the action and is dated, and a stopped medication is named', async ({
    openApp,
    circle,
}) => {
    const { admin, caregiver } = circle;
    const [aspirin] = await createGroup(circle);
    const slot = await createMedication(admin, {
        name: 'Eliquis',
        doseText: '2.5 mg',
        times: ['08:00', '12:00'],
        startDate: '2027-01-05',
    });
    await admin.submitMutation(markDose, {
        ...slot,
        state: 'given',
        actedAt: '2027-01-07T08:05+02:00',
    });
    await admin.submitMutation(editMedication, {
        id: slot.medicationId,
        doseText: '5 mg',
    });
    await admin.submitMutation(editMedication, {
        id: aspirin.medicationId,
        active: false,
    });
    const page = await openApp(caregiver, '/today');
    await expect(page.getByText('Dose changed, was 2.5 mg')).toBeVisible();
    await expect(page.getByText('Check separately: Eliquis')).toBeVisible();
    await expect(page.getByText('Recently stopped')).toContainText(
        'Aspirin · 5 mg',
    );
    await page.goto(`/medications/${slot.medicationId}`);
    await expect(
        page.getByText('from 5 January · this dose since 7 January'),
    ).toBeVisible();
});

test('a time whose doses are all given collapses when Today is next opened, unlike one with a skip or a duplicate', async ({
    openApp,
    circle,
}) => {
    const slots = await createGroup(circle, ['07:00', '08:00', '12:00']);
    const submitMark = (member, slot, time, state = 'given') =>
        member.submitMutation(markDose, {
            ...slot,
            time,
            state,
            actedAt: `2027-01-07T${time}+02:00`,
        });
    for (const slot of slots) {
        await submitMark(
            circle.admin,
            slot,
            '07:00',
            slot === slots[0] ? 'skipped' : 'given',
        );
        await submitMark(circle.admin, slot, '08:00');
    }
    await submitMark(circle.family, slots[0], '08:00');
    const page = await openApp(circle.caregiver, '/today');
    const rows = page.getByTestId('dose-row');
    const reopenToday = async () => {
        await page.getByRole('tab', { name: 'More' }).click();
        await page.getByRole('tab', { name: 'Today' }).click();
    };
    await getButton(page, 'Mark all 4 as given').waitFor();
    await page.context().setOffline(true);
    await clickDoseButton(getButton(page, 'Mark all 4 as given'));
    await reopenToday();
    await expect(rows.getByText('Pending sync')).toHaveCount(4);
    await page.context().setOffline(false);
    await expect(rows.getByText('Pending sync')).toHaveCount(0);
    await expect(rows).toHaveCount(12);

    await reopenToday();
    await expect(rows).toHaveCount(8);
    await page
        .getByRole('button', {
            name: /12:00 · 4 of 4 given Maria at 12:0\d/,
            expanded: false,
        })
        .click();
    await expect(rows).toHaveCount(12);
});

test('the conflict banner names the day of an earlier dose', async ({
    openApp,
    circle,
}) => {
    const slot = await createMedication(circle.admin, {
        times: ['22:00'],
        changedAt: '2027-01-06T21:00+02:00',
    });
    const page = await openApp(circle.caregiver, '/today');
    await page.route('**/dose-events/mark', async (route) => {
        await circle.admin.submitMutation(markDose, {
            ...slot,
            date: '2027-01-06',
            state: 'given',
        });
        await route.continue();
    });
    await clickDoseButton(getButton(page, 'Given'));
    await expect(
        page.getByText('Already marked by Dana Levi: Ramipril (6 Jan).'),
    ).toBeVisible();
    await getButton(page, 'Review').click();
    await expect(page.getByText('Don’t give this dose again')).toBeVisible();
});

test('the longest Undo label neither covers Given nor moves a row on a small phone', async ({
    openApp,
    circle,
}) => {
    await createGroup(circle);
    const page = await openApp(circle.caregiver, '/today', {
        locale: 'ru',
        width: 320,
        height: 1400,
    });
    const row = page.getByTestId('dose-row').first();
    const givenBox = await getButton(row, 'Дано').boundingBox();
    const { height: expectedHeight } = await row.boundingBox();
    await page.route('**/dose-events/mark', () => undefined);
    await clickDoseButton(getButton(row, 'Дано'));
    await expect(row).toContainText('Ждёт отправки');
    expect(
        (await getButton(row, 'Снять отметку').boundingBox()).x,
    ).toBeGreaterThan(givenBox.x + givenBox.width);
    expect((await row.boundingBox()).height).toBe(expectedHeight);
});
