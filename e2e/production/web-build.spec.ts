import { LOCALES } from '@marva/domain/locales';
import path from 'node:path';
import { getI18n } from '../../apps/mobile/src/i18n/translator';
import { applyDisplay, DISPLAYS, findLayoutFaults } from '../support/displays';
import { expect, test } from '../support/fixtures';

test.use({
    webDirectory: path.resolve(__dirname, '../../apps/mobile/dist/web'),
});

function waitForServiceWorker(page) {
    return expect
        .poll(() =>
            page.evaluate(
                async () => (await navigator.serviceWorker.ready).active.state,
            ),
        )
        .toBe('activated');
}

/** Stands in for Google's script: https://developers.google.com/identity/gsi/web/reference/js-reference */
const GOOGLE_SCRIPT = `window.google = { accounts: { id: {
    initialize() {},
    renderButton: (parent) => parent.replaceChildren('Google button'),
} } };`;

test('the production web app offers the providers and no test login, and recovers from a script that did not load', async ({
    page,
    server,
}) => {
    await page.context().route(
        (url) => url.origin !== server.url,
        (route) => route.abort(),
    );
    await page.goto(server.url);
    await expect(
        page.getByRole('button', { name: 'Continue with Apple' }),
    ).toBeVisible();
    await expect(page.getByText('Google sign-in didn’t load')).toBeVisible();
    await expect(page.getByText(/Dana Levi|didn’t succeed/)).toHaveCount(0);

    await page
        .context()
        .route('https://accounts.google.com/gsi/client*', (route) =>
            route.fulfill({
                contentType: 'text/javascript',
                body: GOOGLE_SCRIPT,
            }),
        );
    await page
        .getByRole('button', { name: getI18n('en').t('common.retry') })
        .click();
    await expect(page.getByText('Google button')).toBeVisible();
    await expect(page.getByText('Google sign-in didn’t load')).toHaveCount(0);
});

test('the production web app reloads without a connection, and sends what was written meanwhile', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.caregiver);
    await page.getByTestId('status-card').waitFor();
    await waitForServiceWorker(page);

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

test('without a connection, the production web app changes its language and starts in it', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.caregiver, '/settings');
    await waitForServiceWorker(page);
    await page.context().setOffline(true);
    await page.reload();

    await page.getByRole('radio', { name: 'Русский' }).click();
    const heading = page.getByRole('heading', {
        name: getI18n('ru').t('common.settings'),
        exact: true,
    });
    await expect(heading).toBeVisible();
    await page.reload();
    await expect(heading).toBeVisible();
});

for (const locale of LOCALES) {
    test(`without a store, the purchase sheet says so in ${locale} and fits every display`, async ({
        openApp,
        circle,
    }) => {
        const page = await openApp(circle.admin, '/chat', { locale });
        await expect(page.getByRole('dialog')).toContainText(
            getI18n(locale).t('chat.purchase.unavailableTitle'),
        );
        for (const display of DISPLAYS) {
            await applyDisplay(page, display);
            expect(await findLayoutFaults(page, display, locale)).toEqual([]);
        }
    });
}
