import { randomUUID } from 'node:crypto';

export const screens = [
    { name: 'picker-empty', role: 'newUser', path: '/circles' },
    { name: 'picker', path: '/circles' },
    { name: 'create', role: 'newUser', path: '/circles/new' },
    {
        name: 'timezone-search',
        role: 'newUser',
        path: '/circles/new',
        async interact({ page, t }) {
            await page
                .getByRole('button', { name: /Israel|Израиль|ישראל|إسرائيل/ })
                .click();
            await page.getByLabel(t('circles.searchTimezone')).fill('new');
            await page
                .getByText(/New York|ניו יורק|نيويورك|Нью-Йорк/)
                .waitFor();
        },
    },
    {
        name: 'join',
        role: 'newUser',
        path: '/circles/join',
        interact: ({ page }) => page.getByRole('textbox').fill('K7MW 4QXD'),
    },
    {
        name: 'not-on-device',
        role: 'newUser',
        path: '/circles/new',
        async interact({ page, t }) {
            await page.route('**/changes*', (route) => route.abort());
            await page.getByLabel(t('circles.patientName')).fill('Rivka Levi');
            await page
                .getByRole('button', { name: t('circles.create') })
                .click();
            await page.getByText(t('circles.notOnDevice')).waitFor();
        },
    },
    { name: 'more-admin', path: '/more' },
    { name: 'more-professional', role: 'professional', path: '/more' },
    { name: 'no-access', role: 'professional', path: '/members/invite' },
    {
        name: 'not-found',
        isMissing: true,
        path: `/members/${randomUUID()}/edit`,
    },
];
