import { deriveId } from '@marva/domain/ids';

export const screens = [
    { name: 'full', path: '/profile' },
    { name: 'empty', path: '/profile', isEmpty: true, role: 'caregiver' },
    { name: 'edit', path: '/profile/edit' },
    {
        name: 'contact',
        path: `/profile/contacts/${deriveId('demo-contact', 'Daughter')}/edit`,
    },
];
