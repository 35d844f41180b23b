import { markDose } from '@marva/domain/medications/dose-mutations';
import { createMedication } from '@marva/server/testing/medications';
import { clickDoseButton } from '../support/doses';
import { expect, test } from '../support/fixtures';

async function logPulse(page, value) {
    await page.getByRole('tab', { name: 'Vitals' }).click();
    await page.getByRole('button', { name: 'Add reading' }).click();
    await page
        .getByRole('dialog')
        .getByRole('radio', { name: 'Pulse' })
        .click();
    await page.getByRole('textbox', { name: 'Pulse' }).fill(String(value));
    await page.getByRole('button', { name: 'Save reading' }).click();
}

async function listPulses(member) {
    return (await member.listItems('/vitals'))
        .map((reading) => reading.value1)
        .sort();
}

/** Unlike `setOffline`, this still lets the page reload. */
function blockApi(page) {
    return page.context().route('**/v1/**', (route) => route.abort());
}

test('the app starts without the server, signed in, with its pending write', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.caregiver);
    await page.getByTestId('status-card').waitFor();
    await blockApi(page);
    await logPulse(page, 71);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.reload();
    await expect(page.getByTestId('reading-row')).toContainText('Pending sync');
    await expect(page.getByText(/^Offline, last updated/)).toBeVisible();

    await page.context().unrouteAll();
    await expect(page.getByText('Pending sync')).toHaveCount(0, {
        timeout: 40_000,
    });
    expect(await listPulses(circle.admin)).toEqual([71]);
});

test('writes queued offline in two tabs both arrive', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.caregiver);
    const otherPage = await page.context().newPage();
    await otherPage.goto('/');
    for (const tab of [page, otherPage])
        await tab.getByTestId('status-card').waitFor();
    await page.context().setOffline(true);
    await logPulse(page, 71);
    await logPulse(otherPage, 72);
    await page.context().setOffline(false);
    await expect.poll(() => listPulses(circle.admin)).toEqual([71, 72]);
});

test('a refused write is listed under "Not saved" with its value and reason, and Retry saves it', async ({
    openApp,
    circle,
    server,
}) => {
    const page = await openApp(circle.caregiver);
    server.clock.setNow('2027-01-07T08:00:00.000Z');
    await logPulse(page, 71);
    await page.getByRole('button', { name: 'Review' }).click();
    await expect(page.getByRole('main')).toContainText(
        /Not saved.*71 bpm.*This time is in the future/,
    );

    server.clock.setNow('2027-01-07T11:00:00.000Z');
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('Everything is saved')).toBeVisible();
    expect(await listPulses(circle.admin)).toEqual([71]);
});

test('of three queued writes, a 422 is listed under "Not saved", a 409 names the winner and the third is saved', async ({
    openApp,
    circle,
    server,
}) => {
    const slot = await createMedication(circle.admin, { times: ['11:30'] });
    const page = await openApp(circle.caregiver);
    await page.getByTestId('dose-row').waitFor();
    await page.context().setOffline(true);
    await logPulse(page, 71);
    await page.getByRole('tab', { name: 'Today' }).click();
    await clickDoseButton(
        page.getByRole('button', { name: 'Given', exact: true }),
    );
    await page.getByRole('button', { name: 'Add a status note' }).click();
    await page.getByRole('textbox').fill('Slept well');
    await page.getByRole('button', { name: 'Save' }).click();

    server.clock.setNow('2027-01-07T09:30:00.000Z');
    await circle.admin.submitMutation(markDose, { ...slot, state: 'given' });
    const statuses = [];
    page.on('response', (response) => {
        const isCircleWrite =
            response.request().method() !== 'GET' &&
            response.url().includes(circle.id);
        if (isCircleWrite) statuses.push(response.status());
    });
    await page.context().setOffline(false);
    await expect.poll(() => statuses).toEqual([422, 409, 200]);
    await expect(page.getByRole('main')).toContainText(
        /1 change was not saved.*Already marked by Dana Levi/,
    );
    await page.getByRole('button', { name: 'Review' }).first().click();
    await expect(page.getByRole('main')).toContainText(
        /Not saved.*71 bpm.*This time is in the future/,
    );
    const adminPage = await openApp(circle.admin);
    await expect(adminPage.getByTestId('status-card')).toContainText(
        'Slept well',
    );
});

test('a Given whose response is lost is sent again, stored once and never "Already marked" by its own author', async ({
    openApp,
    circle,
}) => {
    await createMedication(circle.admin, { times: ['12:00'] });
    const page = await openApp(circle.caregiver);
    const statuses = [];
    await page.route(`**/v1/circles/${circle.id}/**`, async (route) => {
        if (route.request().method() === 'GET') return route.continue();
        const response = await route.fetch();
        statuses.push(response.status());
        return statuses.length === 1
            ? route.abort()
            : route.fulfill({ response });
    });
    await clickDoseButton(
        page.getByRole('button', { name: 'Given', exact: true }),
    );

    await expect.poll(() => statuses).toEqual([200, 200]);
    await expect(page.getByText('Pending sync')).toHaveCount(0);
    expect(await page.getByText(/Already marked|not saved/).count()).toBe(0);
    expect(
        await circle.admin.listItems(
            '/dose-events?from=2027-01-07&to=2027-01-07',
        ),
    ).toMatchObject([{ state: 'given', marks: [{ state: 'given' }] }]);
});

test('a revoked session returns to Welcome, and its queue is sent after the same user signs in', async ({
    openApp,
    server,
    circle,
}) => {
    const [{ code }] = await circle.admin.listItems('/invites');
    const member = server.bindToCircle(
        await server.signIn('Maria Santos', { subject: 'demo-caregiver' }),
        circle.id,
    );
    await member.sendRequest('POST', '/v1/circles/join', { code });
    const page = await openApp(member);
    await page.getByTestId('status-card').waitFor();
    await blockApi(page);
    await logPulse(page, 71);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await member.sendRequest('DELETE', '/v1/auth/sessions/current');
    await page.context().unrouteAll();

    await expect(page.getByText('Sign in again to continue')).toBeVisible({
        timeout: 40_000,
    });
    await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .not.toContain('Rivka');
    await page.getByRole('button', { name: 'Maria Santos' }).click();
    await expect.poll(() => listPulses(circle.admin)).toEqual([71]);
});

test('full device storage shows an error and keeps the typed value', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.caregiver);
    await page.getByTestId('status-card').waitFor();
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new DOMException('full', 'QuotaExceededError');
        };
    });
    await logPulse(page, 71);
    await expect(page.getByRole('alert')).toContainText('storage is full');
    await expect(page.getByRole('textbox', { name: 'Pulse' })).toHaveValue(
        '71',
    );
});
