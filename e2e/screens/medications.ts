import { markDose } from '@marva/domain/medications/dose-mutations';
import { setMedicationStatus } from '@marva/domain/medications/mutations';
import { createMedication } from '@marva/server/testing/medications';
import { clickButton } from '../support/controls';
import { createPathResolver } from '../support/paths';

const LONG_NAME = 'Levodopa with Carbidopa and Entacapone';

const createMedicationResolver = (name, suffix = '') =>
    createPathResolver(
        '/medications',
        (medication) => medication.name === name,
        ({ id }) => `/medications/${id}${suffix}`,
    );

const createDoseResolver = (name, buildSuffix = (_dose) => '') =>
    createPathResolver(
        '/dose-events',
        (dose) => dose.name === name,
        (dose) => `/doses/${dose.date}/${dose.id}${buildSuffix(dose)}`,
    );

const buildButtonClick =
    (labelKey) =>
    ({ page, t }) =>
        clickButton(page, t(labelKey));

async function createInactiveMedications({ circle: { admin } }) {
    for (const [status, fields] of Object.entries({
        paused: {
            name: LONG_NAME,
            doseText:
                '100/25/200 mg, half an hour before food, with a full glass of water',
            times: ['07:00', '11:00', '15:00', '19:00', '23:00'],
            endDate: '2027-03-31',
        },
        stopped: {},
    })) {
        const { medicationId } = await createMedication(admin, {
            ...fields,
            changedAt: undefined,
        });
        await admin.submitMutation(setMedicationStatus, {
            id: medicationId,
            status,
        });
    }
}

export const screens = [
    { name: 'list', path: '/medications' },
    {
        name: 'empty',
        path: '/medications',
        isEmpty: true,
        role: 'professional',
    },
    {
        name: 'list-inactive',
        path: '/medications',
        isEmpty: true,
        setUp: createInactiveMedications,
    },
    {
        name: 'pause-all',
        path: '/medications',
        interact: buildButtonClick('medications.pauseAll'),
    },
    {
        name: 'detail-paused',
        path: createMedicationResolver(LONG_NAME),
        isEmpty: true,
        setUp: createInactiveMedications,
    },
    { name: 'detail', path: createMedicationResolver('Metformin') },
    { name: 'new', path: '/medications/new' },
    {
        name: 'new-invalid',
        path: '/medications/new',
        async interact(context) {
            await context.page
                .getByRole('radio', {
                    name: context.t('medications.frequencies.interval'),
                })
                .click();
            await buildButtonClick('medications.form.save')(context);
        },
    },
    {
        name: 'edit',
        path: createMedicationResolver('Vitamin D', '/edit'),
        interact: buildButtonClick('medications.form.addTime'),
    },
    {
        name: 'give-now',
        path: createMedicationResolver('Paracetamol', '/give'),
        role: 'caregiver',
    },
    {
        name: 'dose-due',
        path: createDoseResolver('Metformin'),
        role: 'caregiver',
    },
    {
        name: 'dose-early',
        path: createDoseResolver('Atorvastatin'),
        interact: buildButtonClick('medications.states.given'),
    },
    { name: 'dose-give', path: createDoseResolver('Metformin', () => '/give') },
    {
        name: 'dose-skip',
        path: createDoseResolver('Metformin', () => '/skip'),
        role: 'caregiver',
    },
    {
        name: 'dose-move',
        path: createDoseResolver('Metformin', () => '/move'),
        role: 'caregiver',
    },
    {
        name: 'dose-undo',
        path: createDoseResolver('Ramipril'),
        interact: buildButtonClick('medications.dose.undoMark'),
    },
    {
        name: 'dose-time',
        path: createDoseResolver(
            'Ramipril',
            ({ marks }) => `/marks/${marks[0].id}`,
        ),
    },
    {
        name: 'dose-given-twice',
        isEmpty: true,
        path: createDoseResolver('Ramipril'),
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
