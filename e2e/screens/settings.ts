export const screens = [
    { name: 'main', path: '/settings' },
    { name: 'name', role: 'newUser', path: '/settings/name' },
    { name: 'about', role: 'newUser', path: '/settings/about' },
    { name: 'delete-account', path: '/settings/delete-account' },
    {
        name: 'sign-out-unsent',
        role: 'family',
        path: '/expenses/new',
        isEmpty: true,
        async interact({ page, t }) {
            await page.route('**/v1/circles/*/expenses', (route) =>
                route.abort(),
            );
            await page.getByLabel(t('expenses.amount')).fill('10');
            await page
                .getByRole('button', { name: t('expenses.save') })
                .click();
            await page.getByRole('tab', { name: t('common.more') }).click();
            await page
                .getByRole('button', { name: t('common.settings') })
                .click();
            await page
                .getByRole('button', { name: t('settings.signOut') })
                .click();
        },
    },
];
