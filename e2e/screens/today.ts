import { markDose } from '@marva/domain/medications/dose-mutations';
import {
    editMedication,
    medicationDeletion,
} from '@marva/domain/medications/mutations';
import { createMedication } from '@marva/server/testing/medications';
import { getButton } from '../support/controls';
import {
    clickDoseButton,
    pauseClock,
    waitUntilDosesStable,
} from '../support/doses';

const MEDICATIONS = [
    ['Aspirin', '100 mg'],
    ['Bisoprolol', '2.5 mg'],
    ['Metformin', '500 mg, with food'],
    ['Furosemide', '20 mg', '13:00'],
    ['Potassium', '600 mg', '13:00'],
];

/** Taps the action of three doses at `time`; two more are due at 13:00. */
const buildGroupCase = (time) => ({
    path: '/today',
    role: 'caregiver',
    isEmpty: true,
    async setUp({ circle }) {
        for (const [name, doseText, ownTime = time] of MEDICATIONS)
            await createMedication(circle.admin, {
                name,
                doseText,
                times: [ownTime],
            });
    },
    interact: ({ page }) =>
        clickDoseButton(
            page.getByTestId('dose-group').getByRole('button').first(),
        ),
});

export const screens = [
    { name: 'admin', path: '/today' },
    { name: 'empty', path: '/today', isEmpty: true },
    { name: 'group-given', ...buildGroupCase('12:00') },
    { name: 'group-missed', ...buildGroupCase('08:00') },
    {
        name: 'shifted',
        ...buildGroupCase('12:00'),
        async interact({ page, circle }) {
            const group = page
                .getByTestId('dose-group')
                .filter({ hasText: 'Ramipril' });
            await waitUntilDosesStable(page);
            await pauseClock(page);
            await createMedication(circle.admin, { times: ['12:00'] });
            await group.getByRole('button').click();
            await page.getByRole('alertdialog').waitFor();
            await page.clock.resume();
        },
    },
    {
        name: 'changed',
        path: '/today',
        role: 'caregiver',
        isEmpty: true,
        async setUp({ circle: { admin, caregiver } }) {
            for (const [name, patch] of [
                ['Eliquis', { doseText: '10 mg' }],
                ['Ramipril', { active: false }],
            ]) {
                const slot = await createMedication(admin, {
                    name,
                    times: ['08:00', '13:00'],
                });
                await caregiver.submitMutation(markDose, {
                    ...slot,
                    state: 'given',
                    actedAt: '2027-01-07T08:05+02:00',
                });
                await admin.submitMutation(editMedication, {
                    id: slot.medicationId,
                    ...patch,
                });
            }
            const { medicationId: id } = await createMedication(admin, {
                name: 'Amlodipine',
            });
            await admin.submitMutation(medicationDeletion.remove, { id });
        },
    },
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
            await clickDoseButton(
                getButton(page, t('medications.states.given')).nth(1),
            );
            await page.getByText(t('sync.pending')).waitFor();
        },
    },
];
