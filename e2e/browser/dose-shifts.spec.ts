import { setStatusNote } from '@marva/domain/circles/mutations';
import { medicationDeletion } from '@marva/domain/medications/mutations';
import { createMedication } from '@marva/server/testing/medications';
import { requireSuccess } from '@marva/server/testing/test-server';
import { confirmDialog, getButton } from '../support/controls';
import {
    clickDoseButton,
    pauseClock,
    waitUntilDosesStable,
} from '../support/doses';
import { expect, test } from '../support/fixtures';

const DOSES = [
    ['Aspirin', '12:00'],
    ['Metformin', '12:30'],
    ['Ramipril', '13:00'],
];

/** Opens Today with a stable layout and a paused clock, so a later shift stays recent. */
async function openToday({ openApp, circle }, doses = DOSES, height = 1400) {
    const slots = await Promise.all(
        doses.map(([name, time]) =>
            createMedication(circle.admin, { name, times: [time] }),
        ),
    );
    const page = await openApp(circle.caregiver, '/today', { height });
    await waitUntilDosesStable(page);
    await pauseClock(page);
    const getRowButton = (name, label = 'Given') =>
        getButton(
            page.getByTestId('dose-row').filter({ hasText: name }),
            label,
        );
    return { page, slots, getRowButton, dialog: page.getByRole('alertdialog') };
}

async function listGivenNames({ admin }) {
    return (await admin.listItems('/dose-events'))
        .filter(({ state }) => state === 'given')
        .map(({ name }) => name);
}

test('a tap on the Given of a new medication that displaced another asks first', async ({
    openApp,
    circle,
}) => {
    const { page, dialog, getRowButton } = await openToday({ openApp, circle });
    const { x, y, height } = await getRowButton('Metformin').boundingBox();
    await createMedication(circle.admin, {
        name: 'Warfarin',
        times: ['12:15'],
    });
    await getRowButton('Warfarin').waitFor();
    await page.mouse.click(x + 20, y + height / 2);
    await expect(dialog).toContainText('12:15 Warfarin · 5 mg');
    await confirmDialog(page, 'Cancel');

    await getRowButton('Aspirin').click();
    await expect(getRowButton('Aspirin', 'Undo mark')).toBeVisible();
    await getRowButton('Metformin').click();
    await expect(dialog).toContainText('12:30 Metformin · 5 mg');
    await confirmDialog(page, 'Mark as given');
    await clickDoseButton(getRowButton('Ramipril'));
    await expect
        .poll(() => listGivenNames(circle))
        .toEqual(['Aspirin', 'Metformin', 'Ramipril']);
});

test('a status note, a deleted medication and the offline banner each make the next tap ask', async ({
    openApp,
    circle,
}) => {
    const { page, dialog, slots, getRowButton } = await openToday({
        openApp,
        circle,
    });
    const causesByText = {
        'Slept well': async () =>
            requireSuccess(
                await circle.admin.submitMutation(setStatusNote, {
                    statusNote: 'Slept well and ate a full breakfast. '.repeat(
                        4,
                    ),
                }),
            ),
        'Recently deleted': () =>
            circle.admin.submitMutation(medicationDeletion.remove, {
                id: slots[2].medicationId,
            }),
        'Offline.': () => page.context().setOffline(true),
    };
    await getRowButton('Aspirin').click();
    await expect.poll(() => listGivenNames(circle)).toEqual(['Aspirin']);
    for (const [text, causeShift] of Object.entries(causesByText)) {
        await waitUntilDosesStable(page);
        await causeShift();
        await page.getByText(text).waitFor();
        await getRowButton('Metformin').click();
        await confirmDialog(page, 'Cancel');
        await getRowButton('Aspirin', 'Undo mark').click();
        await expect(dialog).toContainText('12:00 Aspirin · 5 mg');
        await confirmDialog(page, 'Keep it');
    }
    await expect(page.getByText('Doses · 1 of 2 given')).toBeVisible();
});

test('"Mark all" asks first when it has just gained a dose', async ({
    openApp,
    circle,
}) => {
    const { page, dialog } = await openToday({ openApp, circle }, [
        ['Aspirin', '12:00'],
        ['Metformin', '12:00'],
    ]);
    await createMedication(circle.admin, { times: ['12:00'] });
    await getButton(page, 'Mark all 3 as given').click();
    await expect(dialog).toContainText(
        /12:00.Aspirin.*Metformin.*Ramipril · 5 mg/s,
    );
    await confirmDialog(page, 'Mark as given');
    await expect.poll(() => listGivenNames(circle)).toHaveLength(3);
});

for (const isOffline of [false, true]) {
    test(`consecutive Givens with scrolling between them take one tap each ${isOffline ? 'offline' : 'online'}`, async ({
        openApp,
        circle,
    }) => {
        const doses = [...DOSES, ['Senna', '13:00'], ['Warfarin', '13:00']];
        const { page, getRowButton } = await openToday(
            { openApp, circle },
            doses,
            600,
        );
        await page.context().setOffline(isOffline);
        await waitUntilDosesStable(page);
        for (const [name] of doses) await getRowButton(name).click();
        await expect(page.getByText('Doses · 5 of 5 given')).toBeVisible();
    });
}

test('a start warns at once until the pull completes, and a tap as the warning leaves asks first', async ({
    openApp,
    circle,
}) => {
    const { page, dialog, getRowButton } = await openToday({ openApp, circle });
    const warning = page.getByText('Someone may have given these doses since');
    let releasePull;
    const release = new Promise((resolve) => (releasePull = resolve));
    await page.route('**/changes*', async (route) => {
        await release;
        await route.continue();
    });
    await page.reload();
    await expect(warning).toBeVisible();

    await page.clock.runFor(2000);
    releasePull();
    await expect(warning).toBeHidden();
    await getRowButton('Aspirin').click();
    await expect(dialog).toContainText('12:00 Aspirin · 5 mg');

    // A tap that was meant for the next dose must not cancel the question.
    await page.mouse.click(40, 1200);
    await confirmDialog(page, 'Mark as given');
    await expect.poll(() => listGivenNames(circle)).toEqual(['Aspirin']);
});
