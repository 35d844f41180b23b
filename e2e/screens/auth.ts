export const screens = [
    { name: 'welcome', role: 'signedOut', path: '/' },
    {
        name: 'unreachable',
        role: 'signedOut',
        path: '/',
        async interact({ page }) {
            await page.route('**/v1/auth/sessions', (route) => route.abort());
            await page.getByTestId('sign-in-admin').click();
            await page.getByRole('alert').waitFor();
        },
    },
    {
        name: 'name',
        role: 'newUser',
        path: '/',
        setUp: ({ member, server }) =>
            server.context.db
                .updateTable('users')
                .set({ display_name: '' })
                .where('id', '=', member.id)
                .execute(),
    },
];
