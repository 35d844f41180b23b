import { expect, test } from '../support/fixtures';

test('an admin edits the profile offline, and a caregiver reads it without a connection', async ({
    openApp,
    circle,
}) => {
    const caregiverPage = await openApp(circle.caregiver, '/more');
    await caregiverPage
        .getByRole('button', { name: 'Profile, allergies and contacts' })
        .click();
    const page = await openApp(circle.admin, '/profile');
    await page.getByRole('button', { name: 'Edit profile' }).click();
    await page.context().setOffline(true);
    await circle.admin.sendCircleRequest('PATCH', '', { conditions: 'Asthma' });
    await page.getByRole('textbox', { name: 'Allergies' }).fill('Penicillin');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByText('Pending sync').last()).toBeVisible();

    await page.context().setOffline(false);
    await expect(caregiverPage.getByText('Penicillin')).toBeVisible();
    await expect
        .poll(() => caregiverPage.evaluate(() => JSON.stringify(localStorage)))
        .toContain('Penicillin');
    await caregiverPage.route('**/v1/**', (route) => route.abort());
    await caregiverPage.reload();
    await expect(caregiverPage.getByText('Penicillin')).toBeVisible();
    await expect(caregiverPage.getByText('Asthma')).toBeVisible();
    await expect(
        caregiverPage.getByRole('button', { name: /Edit profile|Add contact/ }),
    ).toHaveCount(0);
});

test('a contact is added, corrected and deleted', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/profile');
    const savePhone = async (phone) => {
        await page.getByRole('textbox', { name: 'Phone' }).fill(phone);
        await page.keyboard.press('Enter');
    };
    await page.getByRole('button', { name: 'Add contact' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Clinic');
    await savePhone('ask Dana');
    await expect(page.getByRole('alert')).toContainText(
        'Enter one phone number',
    );
    await savePhone('04-000-0117');
    await expect(page.getByTestId('contact-row')).toHaveText([
        /Clinic04-000-0117/,
    ]);

    await page.getByRole('button', { name: 'Edit: Clinic' }).click();
    await savePhone('04-000-0118');
    await expect(page.getByTestId('contact-row')).toHaveText([
        /Clinic04-000-0118/,
    ]);

    await page.getByRole('button', { name: 'Edit: Clinic' }).click();
    await page.getByRole('button', { name: 'Delete contact' }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByText('No contacts yet')).toBeVisible();
});

test('a new time zone says that dose times follow from tomorrow', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/profile/edit');
    await page.getByRole('button', { name: 'Israel' }).click();
    await page.getByRole('textbox', { name: 'Search by city' }).fill('Lisbon');
    await page.getByRole('button', { name: 'Portugal' }).click();
    await expect(
        page.getByText('Dose times follow the new time zone from tomorrow.'),
    ).toBeInViewport();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect
        .poll(
            async () =>
                (await circle.family.sendRequest('GET', '/v1/circles')).body
                    .items[0].timezone,
        )
        .toBe('Europe/Lisbon');
});
