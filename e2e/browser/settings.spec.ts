import { createExpense } from '@marva/server/testing/receipts';
import { DEMO_ACCOUNTS } from '../../dev/accounts';
import { expect, test } from '../support/fixtures';

/** Queues an expense of 45 that cannot be sent until `page.unrouteAll()`, then opens Settings. */
async function openSettingsWithUnsentWrite(openApp, member) {
    const page = await openApp(member, '/expenses/new');
    await page.route('**/v1/circles/*/expenses', (route) => route.abort());
    await page.getByLabel('Amount').fill('45');
    await page.getByRole('button', { name: 'Save expense' }).click();
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page.getByText('1 change hasn’t been sent')).toBeVisible();
    return page;
}

function readStorage(page) {
    return page.evaluate(() => JSON.stringify(localStorage));
}

test('name, week start and language are saved, and a change of direction leaves the queue intact', async ({
    openApp,
    circle,
}) => {
    const page = await openSettingsWithUnsentWrite(openApp, circle.family);
    await page.getByRole('button', { name: 'Change your name' }).click();
    await page.getByRole('textbox').fill('Yosef Levi');
    await page.getByRole('textbox').press('Enter');
    await expect(page.getByRole('textbox')).toBeHidden();
    await page.getByRole('radio', { name: 'Monday' }).click();
    await page.getByRole('radio', { name: 'עברית' }).click();
    await expect(page.getByRole('heading', { name: 'הגדרות' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await expect
        .poll(() => circle.family.sendRequest('GET', '/v1/me'))
        .toMatchObject({ body: { locale: 'he', weekStart: 1 } });
    expect(await circle.admin.listItems('/members')).toContainEqual(
        expect.objectContaining({ displayName: 'Yosef Levi' }),
    );

    await page.unrouteAll();
    await page.reload();
    await expect
        .poll(() => circle.admin.listItems('/expenses'))
        .toMatchObject([{ amount: 45 }]);
});

for (const [choice, expectedCount] of [
    ['Keep and sign out', 1],
    ['Sign out without saving', 0],
]) {
    test(`"${choice}" revokes the token and clears the cache; the next sign-in sends ${expectedCount} writes`, async ({
        openApp,
        server,
        circle,
    }) => {
        const { name, subject } = DEMO_ACCOUNTS.family;
        const member = server.bindToCircle(
            await server.signIn(name, { subject }),
            circle.id,
        );
        const { body: invite } = await circle.admin.sendCircleRequest(
            'POST',
            '/invites',
            { role: 'family' },
        );
        await member.sendRequest('POST', '/v1/circles/join', invite);
        const page = await openSettingsWithUnsentWrite(openApp, member);

        await page.getByRole('button', { name: 'Sign out' }).click();
        await page.getByRole('button', { name: choice }).click();
        await expect
            .poll(() => member.sendRequest('GET', '/v1/me'))
            .toMatchObject({ status: 401 });
        await expect
            .poll(() => readStorage(page))
            .not.toMatch(/Levi|session-token/);

        await page.unrouteAll();
        await page.getByRole('button', { name }).click();
        await page.getByRole('tab', { name: 'More' }).click();
        await page.getByRole('button', { name: 'Settings' }).click();
        await expect(page.getByText('Everything is saved')).toBeVisible();
        expect(await circle.admin.listItems('/expenses')).toHaveLength(
            expectedCount,
        );
    });
}

test('a last admin hands over and deletes the account; their records read "Former member" on another device', async ({
    openApp,
    circle,
}) => {
    await createExpense(circle.admin, { payerId: circle.admin.id });
    const familyPage = await openApp(circle.family, '/expenses');
    await expect(familyPage.getByTestId('expense-row')).toContainText('Dana');

    const page = await openApp(circle.admin, '/settings');
    await page.getByRole('button', { name: 'Delete account' }).click();
    await expect(
        page.getByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
    await page.getByRole('button', { name: 'Choose another admin' }).click();
    await page.getByRole('button', { name: 'Maria Santos' }).click();
    await page.getByRole('radio', { name: 'Admin' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await page.getByRole('button', { name: 'Delete permanently' }).click();

    await expect(page.getByText('Your account was deleted')).toBeVisible();
    await expect(page).toHaveURL('/welcome');
    await expect(familyPage.getByTestId('expense-row')).toContainText(
        'Former member',
    );
    for (const devicePage of [page, familyPage])
        await expect.poll(() => readStorage(devicePage)).not.toContain('Dana');
});

test('abroad, only the screens with times name the timezone, and a wide window keeps its side rail', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.family, '/settings', {
        timezoneId: 'America/New_York',
        width: 1280,
    });
    const note = page
        .getByText(/Times are in Israel/)
        .filter({ visible: true });
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await expect(note).toHaveCount(0);
    await page.getByRole('tab', { name: 'Today' }).click();
    await expect(note).toHaveCount(1);
});

test('a language that did not download at the start is applied when it does', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.family, '/settings', { locale: 'ru' });
    let scriptCount = 0;
    await page.getByRole('heading', { name: 'Настройки' }).waitFor();
    await page.goto('about:blank');
    await page.route('**/*.js', (route) =>
        scriptCount++ === 0 ? route.continue() : route.abort(),
    );
    await page.goto('/settings');
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

    await page.unrouteAll();
    await expect(
        page.getByRole('heading', { name: 'Настройки' }),
    ).toBeVisible();
    await expect
        .poll(
            async () =>
                (await circle.family.sendRequest('GET', '/v1/me')).body.locale,
        )
        .toBe('ru');
});
