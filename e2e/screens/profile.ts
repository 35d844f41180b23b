import { deriveId } from '@marva/domain/ids';

export const screens = [
    { name: 'full', path: '/profile' },
    { name: 'empty', path: '/profile', isEmpty: true, role: 'caregiver' },
    { name: 'edit', path: '/profile/edit' },
    {
        name: 'invalid-contact',
        path: '/profile/contacts/new',
        async interact({ page, t }) {
            await page
                .getByRole('textbox', { name: t('profile.phone') })
                .fill('04-000 ext. 5');
            await page.getByRole('button', { name: t('common.save') }).click();
            await page.getByRole('alert').first().waitFor();
        },
    },
    {
        name: 'contact',
        path: `/profile/contacts/${deriveId('demo-contact', 'Daughter')}/edit`,
    },
];
