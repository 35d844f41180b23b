import { markDose } from '@marva/domain/medications/dose-mutations';
import { createMedication } from '@marva/server/testing/medications';

const buildMedicationPath =
    (name, suffix = '') =>
    async (member) => {
        const medications = await member.listItems('/medications');
        return `/medications/${medications.find((medication) => medication.name === name).id}${suffix}`;
    };

const buildDosePath =
    (name, buildSuffix = (_dose) => '') =>
    async (member) => {
        const dose = (await member.listItems('/dose-events')).find(
            (item) => item.name === name,
        );
        return `/doses/${dose.date}/${dose.id}${buildSuffix(dose)}`;
    };

export const screens = [
    { name: 'list', path: '/medications' },
    {
        name: 'empty',
        path: '/medications',
        isEmpty: true,
        role: 'professional',
    },
    { name: 'detail', path: buildMedicationPath('Metformin') },
    { name: 'new', path: '/medications/new' },
    {
        name: 'edit',
        path: buildMedicationPath('Vitamin D', '/edit'),
        interact: ({ page, t }) =>
            page
                .getByRole('button', { name: t('medications.form.addTime') })
                .click(),
    },
    {
        name: 'give-now',
        path: buildMedicationPath('Paracetamol', '/give'),
        role: 'caregiver',
    },
    { name: 'dose-due', path: buildDosePath('Metformin'), role: 'caregiver' },
    {
        name: 'dose-skip',
        path: buildDosePath('Metformin', () => '/skip'),
        role: 'caregiver',
    },
    {
        name: 'dose-move',
        path: buildDosePath('Metformin', () => '/move'),
        role: 'caregiver',
    },
    {
        name: 'dose-time',
        path: buildDosePath('Ramipril', ({ marks }) => `/marks/${marks[0].id}`),
    },
    {
        name: 'dose-given-twice',
        isEmpty: true,
        path: buildDosePath('Ramipril'),
        async setUp({ circle }) {
            const slot = await createMedication(circle.admin);
            await circle.caregiver.submitMutation(markDose, {
                ...slot,
                state: 'given',
                actedAt: '2027-01-07T08:05+02:00',
            });
            await circle.family.submitMutation(markDose, {
                ...slot,
                state: 'given',
            });
        },
    },
];
