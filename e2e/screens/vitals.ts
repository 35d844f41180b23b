import { addMinutes } from '@marva/domain/time/zoned-time';
import { logReadings } from '../support/vitals';

export const screens = [
    {
        name: 'pressure',
        path: '/vitals',
        interact: ({ page }) =>
            page.getByRole('slider').click({ position: { x: 220, y: 60 } }),
    },
    {
        name: 'table',
        path: '/vitals',
        interact: ({ page }) =>
            page
                .getByTestId('reading-list')
                .evaluate((list) => (list.scrollTop = 500)),
    },
    {
        name: 'year',
        path: '/vitals',
        role: 'professional',
        interact: ({ page, t }) =>
            page
                .getByRole('tab', {
                    name: t('vitals.periods.365'),
                    exact: true,
                })
                .click(),
    },
    {
        name: 'dense-glucose',
        path: '/vitals?type=glucose',
        isEmpty: true,
        setUp: ({ member, server }) =>
            logReadings(
                member,
                Array.from({ length: 84 }, (_, index) => ({
                    type: 'glucose',
                    value1: 100 + (index % 3) * 25 + ((index * 37) % 29),
                    takenAt: addMinutes(server.clock.getNow(), -index * 480),
                })),
            ),
    },
    { name: 'empty', path: '/vitals', isEmpty: true },
    { name: 'share', path: '/vitals/share' },
    { name: 'new-pressure', path: '/vitals/new' },
    {
        name: 'correct-glucose',
        path: async (member) =>
            `/vitals/${(await member.listItems('/vitals?type=glucose'))[0].id}/edit`,
    },
    {
        name: 'out-of-range',
        path: '/vitals/new?type=spo2',
        async interact({ page, t }) {
            await page
                .getByRole('textbox', { name: t('vitals.oxygenLabel') })
                .fill('104');
            await page.getByRole('button', { name: t('vitals.save') }).click();
            await page.getByRole('alert').waitFor();
        },
    },
];
