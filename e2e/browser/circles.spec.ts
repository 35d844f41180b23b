import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';

async function joinWithCode(page, code) {
    await page.getByRole('button', { name: 'Join with code' }).click();
    await page.getByLabel('Invite code').fill(code);
    await page.getByRole('button', { name: 'Join', exact: true }).click();
}

test('a new user creates a circle, sees an empty Today and is its admin', async ({
    openApp,
}) => {
    const page = await openApp(null);
    await page.getByRole('button', { name: 'New user' }).click();
    await page.getByRole('button', { name: 'Create circle' }).click();
    await expect(page.getByText('Israel Standard Time')).toBeVisible();
    await page.getByLabel('Patient name').fill('Test patient');
    await page.getByRole('button', { name: 'Create circle' }).click();

    await expect(page.getByTestId('status-card')).toContainText('Test patient');
    await expect(page).toHaveURL('/today');
    await expect(
        page.getByText('Add a first medication or task'),
    ).toBeVisible();
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Members' }).click();
    await expect(page.getByText('Admin · You')).toBeVisible();
});

test('Today offers the first invitation until someone joins by pasting it whole', async ({
    openApp,
    server,
}) => {
    const admin = server.bindToCircle(await server.signIn(), randomUUID());
    await admin.sendRequest('POST', '/v1/circles', {
        id: admin.circleId,
        patientName: 'Rivka Levi',
        timezone: 'Asia/Jerusalem',
    });
    const page = await openApp(admin);
    await page.getByRole('button', { name: 'Invite someone' }).click();
    await page.getByRole('button', { name: 'Create invite code' }).click();
    const code = await page.getByTestId('invite-code').innerText();
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Only you are here so far.')).toBeVisible();

    await joinWithCode(
        await openApp(await server.signIn()),
        `Join Rivka Levi’s care circle on Marva.\n${server.url}\nInvite code:\n${code}`,
    );
    await expect(page.getByText('Only you are here so far.')).toBeHidden();
});

test('a code typed in lower case with spaces joins with the role that the admin chose', async ({
    openApp,
    server,
    circle,
}) => {
    const adminPage = await openApp(circle.admin, '/members');
    await adminPage.getByRole('button', { name: 'Invite someone' }).click();
    await adminPage.getByRole('radio', { name: 'Professional' }).click();
    const previousCode = await adminPage.getByTestId('invite-code').innerText();
    await adminPage.getByRole('button', { name: 'Create a new code' }).click();
    await adminPage
        .getByRole('alertdialog')
        .getByRole('button', { name: 'Create a new code' })
        .click();
    await expect(adminPage.getByTestId('invite-code')).not.toHaveText(
        previousCode,
    );

    const page = await openApp(await server.signIn('Noa Cohen'));
    await joinWithCode(
        page,
        ` ${(await adminPage.getByTestId('invite-code').innerText()).toLowerCase()} `,
    );
    await page.getByRole('tab', { name: 'More' }).click();
    await expect(page.getByText('Noa Cohen · Professional')).toBeVisible();
    await adminPage.keyboard.press('Escape');
    await expect(
        adminPage.getByRole('main').getByText('Noa Cohen'),
    ).toBeVisible();
});

test('an 8-day-old code shows "Code expired"', async ({
    openApp,
    server,
    circle,
}) => {
    const [{ code }] = await circle.admin.listItems('/invites');
    server.clock.setNow(addMinutes(server.clock.getNow(), 8 * MINUTES_PER_DAY));
    const page = await openApp(await server.signIn());
    await joinWithCode(page, code);
    await expect(page.getByRole('alert')).toContainText('Code expired');
});

test('the app switches circles and reopens on the last one', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/circles/new');
    await page.getByLabel('Patient name').fill('Lola Reyes');
    await page.getByRole('button', { name: 'Israel Standard Time' }).click();
    await page.getByLabel('Search by city or country').fill('manila');
    await page
        .getByRole('button', { name: 'Philippine Standard Time' })
        .click();
    await page.getByRole('button', { name: 'Create circle' }).click();
    await expect(page.getByTestId('status-card')).toContainText('Lola Reyes');

    await page.reload();
    await expect(
        page.getByText(/Times are in Philippine Standard Time, now 18:0/),
    ).toBeVisible();
    await page.getByRole('button', { name: 'Switch circle' }).click();
    await page.getByRole('button', { name: 'Rivka Levi' }).click();
    await expect(page.getByTestId('status-card')).toContainText('Rivka Levi');
    await expect(page).toHaveURL('/today');
});

test('a sheet asks before discarding typed text, and a saved status note reaches the others', async ({
    openApp,
    circle,
}) => {
    const familyPage = await openApp(circle.family);
    const page = await openApp(circle.professional);
    await page.getByRole('button', { name: 'Add a status note' }).click();
    await page.getByRole('textbox').fill('<b>Resting</b>');
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(familyPage.getByTestId('status-card')).toContainText(
        '<b>Resting</b>Samira',
    );
    await expect(page.getByRole('dialog')).toHaveCount(0);
});
