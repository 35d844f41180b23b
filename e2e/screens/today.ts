import { createMedication } from '@marva/server/testing/medications';

export const screens = [
    { name: 'admin', path: '/today' },
    { name: 'empty', path: '/today', isEmpty: true },
    { name: 'status-note', path: '/today/status' },
    { name: 'yesterday', path: '/today?date=2027-01-06', role: 'professional' },
    {
        name: 'offline',
        path: '/today',
        role: 'caregiver',
        isEmpty: true,
        async setUp({ circle }) {
            await createMedication(circle.admin, {
                times: ['08:00', '22:00'],
                changedAt: '2027-01-06T21:00+02:00',
            });
            await createMedication(circle.admin, {
                name: 'Levodopa/Carbidopa/Entacapone',
                doseText:
                    '100/25/200 mg, half an hour before food, with a full glass of water',
                times: ['12:00'],
            });
        },
        async interact({ page, t }) {
            await page.context().setOffline(true);
            await page
                .getByRole('button', {
                    name: t('medications.states.given'),
                    exact: true,
                })
                .nth(1)
                .click();
            await page.getByText(t('sync.pending')).waitFor();
        },
    },
];
