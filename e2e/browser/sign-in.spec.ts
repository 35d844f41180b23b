import { expect, test } from '../support/fixtures';

test('a refused sign-in shows an error and stays on Welcome', async ({
    openApp,
    server,
}) => {
    server.context.identityProviders.google.audiences = ['another-app'];
    const page = await openApp(null);
    await page.getByRole('button', { name: 'New user' }).click();
    await expect(page.getByRole('alert')).toContainText(
        'Sign-in didn’t succeed',
    );
    await expect(page).toHaveURL('/welcome');
});

test('an unreachable server is reported, and Retry signs in', async ({
    openApp,
}) => {
    const page = await openApp(null);
    await page.route('**/v1/**', (route) => route.abort());
    await page.getByRole('button', { name: 'New user' }).click();
    await expect(page.getByRole('alert')).toContainText(
        'Can’t reach the server',
    );
    await page.unrouteAll();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(
        page.getByRole('heading', { name: 'Your circles' }),
    ).toBeVisible();
});

test('a user without a name is asked for one', async ({ openApp, server }) => {
    const user = await server.signIn('');
    const page = await openApp(user);
    await page.getByLabel('Your name').fill('Noa Cohen');
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(
        page.getByRole('heading', { name: 'Your circles' }),
    ).toBeVisible();
    expect((await user.sendRequest('GET', '/v1/me')).body.displayName).toBe(
        'Noa Cohen',
    );
});

test('the language picker switches text and direction at once, and the choice is remembered', async ({
    openApp,
}) => {
    const page = await openApp(null);
    await page.getByRole('radio', { name: 'עברית' }).click();
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await page.reload();
    await expect(
        page.getByRole('heading', { name: 'מטפלים בבית' }),
    ).toBeVisible();
});

test('a link opened while signed out is shown after signing in', async ({
    openApp,
    server,
    circle,
}) => {
    const [{ code }] = await circle.admin.listItems('/invites');
    await (
        await server.signIn('Maria Santos', { subject: 'demo-caregiver' })
    ).sendRequest('POST', '/v1/circles/join', { code });
    const page = await openApp(null, '/members');
    await page.getByRole('button', { name: 'Maria Santos' }).click();
    await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
    await expect(page).toHaveURL('/members');
});
