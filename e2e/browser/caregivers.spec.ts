import { createCaregiver } from '@marva/server/testing/payroll-api';
import { clickButton, fillField } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a live-in caregiver is added with daily rates, invited from the form and linked after joining', async ({
    openApp,
    server,
    circle,
}) => {
    await circle.admin.sendCircleRequest(
        'DELETE',
        `/members/${circle.caregiver.id}`,
    );
    const page = await openApp(circle.admin, '/caregivers');
    await clickButton(page, 'Add a caregiver');
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await page.getByRole('radio', { name: 'Per day' }).click();
    for (const [name, text] of Object.entries({
        'Full name': 'Anita',
        'Monthly salary': '6,250',
        'Rest-day and holiday rate': '420',
    }))
        await fillField(page, name, text);
    for (const name of ['Caregiver’s account', 'Invite the caregiver'])
        await clickButton(page, name);
    await page.getByRole('button', { name: /^Create .*code$/ }).click();
    const code = await page.getByTestId('invite-code').innerText();
    await clickButton(page, 'Close');
    await clickButton(page, 'Save');

    const user = await server.signIn('Anita Rai');
    await user.sendRequest('POST', '/v1/circles/join', { code });
    await clickButton(page, 'Link');
    await page.getByRole('radio', { name: 'Anita Rai' }).click();
    await clickButton(page, 'Save');
    await expect(page.getByText('can’t log hours')).toBeHidden();
    await expect
        .poll(() => circle.admin.listItems('/caregivers'))
        .toMatchObject([
            {
                userId: user.id,
                baseRate: 6250,
                premiumUnit: 'day',
                restDayRate: 420,
                holidayRate: 420,
                employeeDeductPct: 0,
                employerSsPct: null,
                leaveDaysPerYear: null,
            },
        ]);
});

test('a refused value expands its collapsed section, and a shared rate changes for holidays too', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(
        circle.admin,
        `/caregivers/${await createCaregiver(circle, { holidayRate: 60 })}/edit`,
    );
    await fillField(page, 'Rest-day and holiday rate', '65');
    await clickButton(page, 'Social security and deductions');
    await fillField(page, 'Deductions from pay', '120');
    for (const name of ['Social security and deductions', 'Save'])
        await clickButton(page, name);
    await expect(page.getByRole('alert')).toContainText('100');
    await fillField(page, 'Deductions from pay', '');
    await clickButton(page, 'Save');
    await expect
        .poll(() => circle.admin.listItems('/caregivers'))
        .toMatchObject([
            { restDayRate: 65, holidayRate: 65, employeeDeductPct: 0 },
        ]);
});

test('a professional has no Caregivers tab, and its routes show "No access"', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle);
    const page = await openApp(circle.professional, '/today');
    await expect(page.getByRole('tab', { name: 'Vitals' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Caregivers' })).toHaveCount(0);
    for (const path of ['/caregivers', `/caregivers/${id}/payroll`, '/hours']) {
        await page.goto(path);
        await expect(page.getByText('No access')).toBeVisible();
    }
});

test('ending an employment asks for its last day', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(
        circle.admin,
        `/caregivers/${await createCaregiver(circle)}/edit`,
    );
    await page.getByRole('switch', { name: 'Currently employed' }).click();
    await page.getByLabel('Last day of work').fill('2027-01-05');
    await clickButton(page, 'Save');
    await expect
        .poll(() => circle.admin.listItems('/caregivers'))
        .toMatchObject([{ active: false, endDate: '2027-01-05' }]);
});

test('an expiring document is renewed from its banner, and deleting the caregiver returns to the list', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle, {
        visaExpiryDate: '2027-02-01',
    });
    const page = await openApp(circle.admin, `/caregivers/${id}`);
    await expect(page.getByText('Visa expires on 1 February')).toBeVisible();
    await clickButton(page, 'Update');
    await page
        .getByLabel('Visa valid until', { exact: true })
        .fill('2028-02-01');
    await clickButton(page, 'Save');
    await expect(page.getByText('Visa expires')).toHaveCount(0);

    for (const name of ['Edit caregiver', 'Delete caregiver', 'Delete'])
        await clickButton(page, name);
    await expect(page.getByText('No caregivers yet')).toBeVisible();
});

test('a document renewed offline and another renewed on a second device both stay renewed', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle, {
        permitExpiryDate: '2027-01-20',
        visaExpiryDate: '2027-02-01',
    });
    const path = `/caregivers/${id}/edit?section=documents`;
    const offlinePage = await openApp(circle.admin, path);
    await offlinePage
        .getByLabel('Visa valid until', { exact: true })
        .fill('2028-02-01');
    await offlinePage.context().setOffline(true);
    await clickButton(offlinePage, 'Save');

    const page = await openApp(circle.admin, path);
    await page
        .getByLabel('Work permit valid until', { exact: true })
        .fill('2029-01-20');
    await clickButton(page, 'Save');
    const listCaregivers = () => circle.admin.listItems('/caregivers');
    await expect
        .poll(listCaregivers)
        .toMatchObject([
            { permitExpiryDate: '2029-01-20', visaExpiryDate: '2027-02-01' },
        ]);

    await offlinePage.context().setOffline(false);
    await expect
        .poll(listCaregivers)
        .toMatchObject([
            { permitExpiryDate: '2029-01-20', visaExpiryDate: '2028-02-01' },
        ]);
});
