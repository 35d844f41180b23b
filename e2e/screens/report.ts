export const screens = [
    { name: 'options', path: '/report' },
    {
        name: 'empty-offline',
        path: '/report',
        isEmpty: true,
        async interact({ page, t }) {
            await page.getByRole('radio', { checked: false }).first().click();
            await page.context().setOffline(true);
            await page
                .getByRole('tab', {
                    name: t('vitals.periods.365'),
                    exact: true,
                })
                .click();
            await page.getByText(t('vitals.incompletePeriod')).waitFor();
        },
    },
];
