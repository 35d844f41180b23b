export const screens = [
    { name: 'pressure', path: '/vitals' },
    { name: 'new-pressure', path: '/vitals/new' },
    {
        name: 'out-of-range',
        path: '/vitals/new?type=spo2',
        async interact({ page, t }) {
            await page
                .getByRole('textbox', { name: t('vitals.types.spo2') })
                .fill('104');
            await page.getByRole('button', { name: t('vitals.save') }).click();
            await page.getByRole('alert').waitFor();
        },
    },
];
