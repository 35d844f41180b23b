import { addMinutes } from '@marva/domain/time/zoned-time';
import { logReadings } from '../support/vitals';

const selectYear = ({ page, t }) =>
    page
        .getByRole('tab', { name: t('vitals.periods.365'), exact: true })
        .click();

export const screens = [
    {
        name: 'pressure',
        path: '/vitals',
        interact: ({ page }) =>
            page.getByRole('slider').click({ position: { x: 220, y: 60 } }),
    },
    {
        name: 'corrected-offline',
        path: '/vitals?type=temp',
        isEmpty: true,
        setUp: ({ circle }) =>
            logReadings(circle.caregiver, [
                {
                    type: 'temp',
                    value1: 37.8,
                    note: 'Shivering since the morning. Measured under the arm, an hour after paracetamol.',
                },
            ]),
        async interact({ page, t }) {
            await page.getByTestId('reading-row').click();
            await page.context().setOffline(true);
            await page.getByRole('textbox').first().fill('38.7');
            await page.getByRole('button', { name: t('vitals.save') }).click();
            await selectYear({ page, t });
            await page.getByText(t('vitals.incompletePeriod')).waitFor();
        },
    },
    {
        name: 'empty-period',
        path: '/vitals?type=weight',
        isEmpty: true,
        setUp: ({ member }) =>
            logReadings(member, [
                {
                    type: 'weight',
                    value1: 64.2,
                    takenAt: '2026-11-20T06:00:00Z',
                },
            ]),
    },
    {
        name: 'year',
        path: '/vitals',
        role: 'professional',
        isEmpty: true,
        setUp: ({ member, server }) =>
            logReadings(
                member,
                Array.from({ length: 180 }, (_, index) => ({
                    value1:
                        index === 70
                            ? 182
                            : 118 + Math.round(index / 9) + ((index * 37) % 17),
                    value2: 72 + Math.round(index / 20) + ((index * 29) % 11),
                    takenAt: addMinutes(server.clock.getNow(), -index * 2880),
                })),
            ),
        async interact({ page, t }) {
            await selectYear({ page, t });
            await page
                .getByText(t('vitals.readingCount', { count: 180 }))
                .waitFor();
            await page
                .getByRole('slider')
                .click({ position: { x: 270, y: 60 } });
        },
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
                    mealContext: ['fasting', 'bedtime', 'afterMeal'][index % 3],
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
