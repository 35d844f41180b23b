import { markDose } from '@marva/domain/medications/dose-mutations';
import { createMedication } from '@marva/server/testing/medications';
import { getButton } from '../support/controls';
import { clickDoseButton } from '../support/doses';

/** Leaves a Given that lost to the admin's, and a status note that the server refused. */
async function createConflicts({ page, t, circle }) {
    const slot = await createMedication(circle.admin, { times: ['12:00'] });
    const clickButton = (key) =>
        page
            .getByRole('button', { name: t(key) })
            .last()
            .click();
    await page.route('**/dose-events/mark', async (route) => {
        await circle.admin.submitMutation(markDose, {
            ...slot,
            state: 'given',
        });
        await route.continue();
    });
    await page.route('**/status-note', (route) =>
        route.fulfill({
            status: 403,
            json: {
                error: {
                    code: 'no_access',
                    message: 'refused by the test',
                    details: {},
                },
            },
        }),
    );
    await clickButton('today.addStatus');
    await page
        .getByRole('textbox')
        .fill('Slept well and ate a full breakfast.');
    await clickButton('common.save');
    await getButton(page, t('sync.review')).waitFor();
    await clickDoseButton(getButton(page, t('medications.states.given')));
    await page
        .getByRole('button', { name: t('sync.review') })
        .nth(1)
        .waitFor();
}

const caregiverCase = { path: '/today', role: 'caregiver', isEmpty: true };

export const screens = [
    { name: 'empty', path: '/sync' },
    {
        name: 'banners',
        ...caregiverCase,
        async interact(context) {
            await createConflicts(context);
            await context.page.reload();
        },
    },
    {
        name: 'conflicts',
        ...caregiverCase,
        async interact(context) {
            await createConflicts(context);
            await context.page.goto('/sync');
        },
    },
    {
        name: 'discard',
        ...caregiverCase,
        async interact({ page, t, circle }) {
            await createConflicts({ page, t, circle });
            await page.goto('/sync');
            await page
                .getByRole('button', { name: t('common.discard') })
                .click();
        },
    },
    {
        name: 'pending',
        ...caregiverCase,
        setUp: ({ circle }) => createMedication(circle.admin),
        async interact({ page, t }) {
            await page.route('**/dose-events/mark', (route) => route.abort());
            await clickDoseButton(
                getButton(page, t('medications.states.given')),
            );
            await page.getByText(t('sync.pending')).waitFor();
            await page.route('**/v1/**', (route) => route.abort());
            await page.goto('/sync');
            await page.getByText(t('sync.offline')).waitFor();
        },
    },
];
