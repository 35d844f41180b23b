import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
    createMedicationCircle,
    getInstant,
    TODAY,
    TOMORROW,
} from '../testing/medication-circle';
import { moveDose } from './dose-mutations';
import { findDoseWarnings, selectBatchDoses } from './dose-warnings';
import { addMedication } from './mutations';

test.each([
    ['unchanged', () => undefined, ['Aspirin', 'Ramipril']],
    [
        'already skipped',
        (circle) => circle.markDose('family', { state: 'skipped' }),
        ['Aspirin'],
    ],
    [
        'given for an earlier time just now',
        (circle) => circle.markDose('family', { time: '07:00' }),
        ['Aspirin'],
    ],
    [
        'due twice after a move',
        (circle) =>
            circle.applyMutation('family', moveDose, {
                medicationId: circle.medicationId,
                date: TODAY,
                time: '07:00',
                toTime: '08:00',
            }),
        ['Aspirin'],
    ],
    [
        'changed after it was missed',
        (circle) => {
            circle.setClock('09:05');
            circle.editMedication({ doseText: '10 mg' });
        },
        ['Aspirin'],
    ],
    [
        'stopped after it was missed',
        (circle) => {
            circle.setClock('09:05');
            circle.editMedication({ active: false });
        },
        ['Aspirin'],
    ],
])(
    'the 08:00 batch when Ramipril is %s',
    (_, changeRamipril, expectedNames) => {
        const circle = createMedicationCircle({ times: ['07:00', '08:00'] });
        circle.applyMutation('admin', addMedication, {
            id: randomUUID(),
            name: 'Aspirin',
            doseText: '100 mg',
            times: ['08:00'],
        });
        circle.setClock('07:30');
        changeRamipril(circle);
        circle.setClock('09:10');
        const doses = circle
            .listDoses()
            .filter(({ scheduledAt }) => scheduledAt === getInstant('08:00'));
        expect(doses.map(({ name }) => name)).toContain('Ramipril');
        expect(
            selectBatchDoses(doses, {
                medications: circle.listRecords('medication'),
                doseEvents: circle.listRecords('doseEvent'),
                now: circle.now,
            }).map(({ name }) => name),
        ).toEqual(expectedNames);
    },
);

test('a new dose text warns from the first Given with the old text until the first with the new one', () => {
    const circle = createMedicationCircle({
        doseText: '25 mg',
        times: ['08:00', '10:00', '20:00'],
    });
    const findWarning = () =>
        findDoseWarnings(circle.listDoses(TOMORROW)[0], {
            medications: circle.listRecords('medication'),
            doseEvents: circle.listRecords('doseEvent'),
            now: circle.now,
        }).previousDoseText;
    circle.editMedication({ doseText: '2.5 mg' });
    expect(findWarning()).toBeUndefined();

    circle.setClock('08:00');
    circle.markDose('caregiver');
    circle.setClock('13:00');
    circle.editMedication({ doseText: '50 mg' });
    circle.editMedication({ doseText: '5 mg' });
    expect(findWarning()).toBe('2.5 mg');

    circle.setClock('20:00');
    circle.markDose('caregiver', { time: '20:00', state: 'skipped' });
    expect(findWarning()).toBe('2.5 mg');
    circle.markDose('caregiver', { time: '20:00' });
    circle.setClock('20:05');
    circle.markDose('caregiver', { time: '10:00' });
    expect(findWarning()).toBeUndefined();
});
