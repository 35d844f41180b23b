import { markDose } from '@marva/domain/medications/dose-mutations';
import { createMedication } from '@marva/server/testing/medications';

export const screens = [
    { name: 'welcome', role: 'signedOut', path: '/' },
    { name: 'picker-empty', role: 'newUser', path: '/circles' },
    { name: 'picker', path: '/circles' },
    { name: 'create', role: 'newUser', path: '/circles/new' },
    { name: 'join', role: 'newUser', path: '/circles/join' },
    { name: 'more-admin', path: '/more' },
    { name: 'more-professional', role: 'professional', path: '/more' },
    { name: 'no-access', role: 'professional', path: '/members/invite' },
    { name: 'sync-empty', path: '/sync' },
    {
        name: 'sync-conflict',
        role: 'caregiver',
        path: '/today',
        isEmpty: true,
        async interact({ page, t, circle }) {
            const slot = await createMedication(circle.admin, {
                times: ['12:00'],
            });
            await page.getByTestId('dose-row').waitFor();
            await page.context().setOffline(true);
            await page
                .getByRole('button', {
                    name: t('medications.states.given'),
                    exact: true,
                })
                .click();
            await circle.admin.submitMutation(markDose, {
                ...slot,
                state: 'skipped',
            });
            await page.context().setOffline(false);
            await page
                .getByRole('button', { name: t('sync.review'), exact: true })
                .click();
            await page.getByText(t('sync.markRetained')).waitFor();
        },
    },
];
