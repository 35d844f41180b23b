import path from 'node:path';
import { expect, test } from '../support/fixtures';

test.use({
    webDirectory: path.resolve(__dirname, '../../apps/mobile/dist/web'),
});

test('the production web app offers no test login', async ({ openApp }) => {
    const page = await openApp(null);
    await expect(
        page.getByRole('heading', { name: 'Care at home' }),
    ).toBeVisible();
    await expect(page.getByText('Dana Levi')).toHaveCount(0);
});

test('the production web app reloads without a connection, and sends what was written meanwhile', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.caregiver);
    await page.getByTestId('status-card').waitFor();
    await expect
        .poll(() =>
            page.evaluate(
                async () => (await navigator.serviceWorker.ready).active.state,
            ),
        )
        .toBe('activated');

    await page.context().setOffline(true);
    await page.goto('/today/status');
    await page.getByRole('textbox').fill('Resting');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page).toHaveURL('/today');
    await page.reload();
    await expect(page.getByTestId('status-card')).toContainText(
        /Resting.*Pending sync/,
    );

    await page.context().setOffline(false);
    await expect
        .poll(
            async () =>
                (await circle.admin.sendRequest('GET', '/v1/circles')).body
                    .items[0].statusNote,
        )
        .toBe('Resting');
});
