import { TEST_NOW } from '@marva/server/testing/test-server';

export const screens = [
    { name: 'list', path: '/members' },
    {
        name: 'invite',
        path: '/members',
        isEmpty: true,
        async interact({ page, t }) {
            // Phones have a share sheet; desktop Chromium has none.
            await page.evaluate(() => {
                navigator.share = async () => undefined;
            });
            await page
                .getByRole('button', { name: t('members.invite') })
                .click();
            await page
                .getByRole('button', { name: t('common.share') })
                .waitFor();
        },
    },
    {
        name: 'invite-expired',
        path: '/members/invite?role=caregiver',
        isEmpty: true,
        setUp: ({ circle, server }) =>
            server.context.db
                .updateTable('invites')
                .set({ expires_at: TEST_NOW })
                .where('circle_id', '=', circle.id)
                .execute(),
    },
    {
        name: 'role',
        path: '/members',
        async interact({ page, t }) {
            await page.getByRole('button', { name: 'Yossi Levi' }).click();
            await page
                .getByRole('radio', { name: t('circles.roles.professional') })
                .click();
        },
    },
    {
        name: 'remove',
        path: '/members',
        async interact({ page, t }) {
            await page.getByRole('button', { name: 'Yossi Levi' }).click();
            await page
                .getByRole('button', { name: t('members.remove') })
                .click();
        },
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
