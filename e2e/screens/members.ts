export const screens = [
    { name: 'list', path: '/members' },
    { name: 'invite', path: '/members/invite', isEmpty: true },
    {
        name: 'role',
        path: '/members',
        interact: ({ page }) =>
            page.getByRole('button', { name: 'Yossi Levi' }).click(),
    },
    {
        name: 'leave',
        role: 'caregiver',
        path: '/members',
        interact: ({ page, t }) =>
            page.getByRole('button', { name: t('members.leave') }).click(),
    },
    {
        name: 'delete-circle',
        path: async (member) => `/circles/${member.circleId}/delete`,
    },
];
