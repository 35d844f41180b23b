import { markDose } from '@marva/domain/medications/dose-mutations';
import { createMedication } from '@marva/server/testing/medications';
import { randomUUID } from 'node:crypto';

export const screens = [
    { name: 'picker-empty', role: 'newUser', path: '/circles' },
    { name: 'picker', path: '/circles' },
    { name: 'create', role: 'newUser', path: '/circles/new' },
    {
        name: 'join',
        role: 'newUser',
        path: '/circles/join',
        interact: ({ page }) => page.getByRole('textbox').fill('K7MW 4QXD'),
    },
    {
        name: 'not-on-device',
        role: 'newUser',
        path: '/circles/new',
        async interact({ page, t }) {
            await page.route('**/changes*', (route) => route.abort());
            await page.getByLabel(t('circles.patientName')).fill('Rivka Levi');
            await page
                .getByRole('button', { name: t('circles.create') })
                .click();
            await page.getByText(t('circles.notOnDevice')).waitFor();
        },
    },
    { name: 'more-admin', path: '/more' },
    { name: 'more-professional', role: 'professional', path: '/more' },
    { name: 'no-access', role: 'professional', path: '/members/invite' },
    { name: 'not-found', path: `/members/${randomUUID()}/edit` },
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
