export const screens = [
    { name: 'inbox', path: '/notifications', role: 'family' },
    { name: 'empty', path: '/notifications', role: 'caregiver', isEmpty: true },
    { name: 'settings', path: '/settings/notifications' },
    {
        name: 'reminders-off',
        path: '/today',
        role: 'caregiver',
        async interact({ page, t }) {
            await page.context().clearPermissions();
            await page.reload();
            await page.getByText(t('notifications.remindersOff')).waitFor();
        },
    },
];
