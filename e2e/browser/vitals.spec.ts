import { expect, test } from '../support/fixtures';

test('a blood pressure logged offline is marked pending, then reaches another member', async ({
    openApp,
    circle,
}) => {
    const familyPage = await openApp(circle.family, '/vitals');
    const page = await openApp(circle.caregiver, '/vitals');
    await expect(page.getByText('No readings yet')).toBeVisible();

    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Add reading' }).click();
    await expect(page.getByRole('textbox', { name: 'Systolic' })).toBeFocused();
    await page.keyboard.type('128\n79');
    await page.getByRole('button', { name: 'Save reading' }).dblclick();
    await expect(page.getByTestId('reading-row')).toContainText([
        'Pending sync',
    ]);
    await expect(page.getByText(/^Offline/)).toBeVisible();

    await page.context().setOffline(false);
    await expect(familyPage.getByTestId('reading-row')).toHaveText([
        /128\/79.*Maria/,
    ]);
    await expect(page.getByText('Pending sync')).toHaveCount(0);
});

test('SpO2 104 is refused with a range message', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/vitals/new');
    await page.getByRole('radio', { name: 'Oxygen' }).click();
    await page.getByRole('textbox', { name: 'Oxygen' }).fill('104');
    await page.getByRole('button', { name: 'Save reading' }).click();
    await expect(page.getByRole('alert')).toContainText(
        'Enter a value between 50 and 100%.',
    );
    expect(await circle.admin.listItems('/vitals')).toEqual([]);
});
