import {
    editMedication,
    medicationDeletion,
    setMedicationStatus,
} from '@marva/domain/medications/mutations';
import { createMedication } from '@marva/server/testing/medications';
import { createPathResolver } from '../support/paths';

const createNoteResolver = (suffix = '') =>
    createPathResolver('/notes', Boolean, ({ id }) => `/notes/${id}${suffix}`);

export const screens = [
    { name: 'timeline', path: '/notes' },
    {
        name: 'unseen',
        path: '/more',
        async interact({ page, t, member }) {
            await page.evaluate(
                (key) => localStorage.setItem(key, '2027-01-04T18:30:00.000Z'),
                `marva/activity-seen/${member.id}/${member.circleId}`,
            );
            await page.getByRole('button', { name: t('notes.title') }).click();
            await page
                .getByRole('tab', { name: t('notes.filters.notes') })
                .click();
        },
    },
    {
        name: 'medication-changes',
        path: '/notes',
        role: 'family',
        isEmpty: true,
        async setUp({ circle: { admin } }) {
            const { medicationId: id } = await createMedication(admin);
            const other = await createMedication(admin, { name: 'Amlodipine' });
            for (const [time, mutation, input] of [
                ['07:00', editMedication, { doseText: '10 mg' }],
                ['08:00', setMedicationStatus, { status: 'paused' }],
                ['09:00', setMedicationStatus, { status: 'active' }],
                [
                    '10:00',
                    editMedication,
                    { times: ['08:00', '20:00'], endDate: '2027-01-21' },
                ],
                ['11:00', setMedicationStatus, { status: 'stopped' }],
            ])
                await admin.submitMutation(mutation, {
                    id,
                    changedAt: `2027-01-07T${time}+02:00`,
                    ...input,
                });
            await admin.submitMutation(medicationDeletion.remove, {
                id: other.medicationId,
            });
        },
    },
    { name: 'empty', path: '/notes', isEmpty: true },
    { name: 'note', path: createNoteResolver() },
    { name: 'new', path: '/notes/new', role: 'professional' },
    {
        name: 'edit',
        path: createNoteResolver('/edit'),
    },
];
