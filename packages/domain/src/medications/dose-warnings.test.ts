import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
    createMedicationCircle,
    getInstant,
    TODAY,
} from '../testing/medication-circle';
import { moveDose } from './dose-mutations';
import { selectBatchDoses } from './dose-warnings';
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
