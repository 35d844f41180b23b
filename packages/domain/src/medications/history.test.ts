import { expect, test } from 'vitest';
import { sortBy } from '../collections';
import {
    createMedicationCircle,
    getInstant,
    TODAY,
    TOMORROW,
} from '../testing/medication-circle';
import { listHistoryItems } from './history';
import { medicationDeletion, setMedicationStatus } from './mutations';

function listItems(circle) {
    return sortBy(
        ['medication', 'deletedMedication']
            .flatMap((type) => circle.listRecords(type))
            .flatMap(listHistoryItems),
        ({ occurredAt }) => occurredAt,
    );
}

test('each change keeps its author, time and label after the medication is deleted', () => {
    const circle = createMedicationCircle();
    const { admin, family } = circle.userIds;
    const id = circle.medicationId;
    const setStatus = (time, role, status) => {
        circle.setClock(time);
        circle.applyMutation(role, setMedicationStatus, { id, status });
    };
    setStatus('07:00', 'admin', 'paused');
    setStatus('08:00', 'family', 'active');
    circle.setClock('10:00');
    circle.editMedication({
        doseText: '10 mg',
        changedAt: getInstant('09:00'),
    });
    circle.editMedication({ name: 'Tritace', times: ['20:00'] });
    setStatus('11:00', 'family', 'paused');
    setStatus('12:00', 'admin', 'stopped');
    circle.setClock('13:00');
    circle.applyMutation('family', medicationDeletion.remove, { id });

    const items = listItems(circle);
    expect(
        items.map(({ change, occurredAt, byUser, version }) => [
            change,
            occurredAt,
            byUser,
            `${version.name} ${version.doseText} ${version.times}`,
        ]),
    ).toEqual([
        ['added', getInstant('06:00'), admin, 'Ramipril 5 mg 08:00'],
        ['paused', getInstant('07:00'), admin, 'Ramipril 5 mg 08:00'],
        ['resumed', getInstant('08:00'), family, 'Ramipril 5 mg 08:00'],
        ['changed', getInstant('09:00'), family, 'Ramipril 10 mg 08:00'],
        ['changed', getInstant('10:00'), family, 'Tritace 10 mg 20:00'],
        ['paused', getInstant('11:00'), family, 'Tritace 10 mg 20:00'],
        ['stopped', getInstant('12:00'), admin, 'Tritace 10 mg 20:00'],
        ['deleted', getInstant('13:00'), family, 'Tritace 10 mg 20:00'],
    ]);
    expect(items.flatMap((item) => item.previousVersion ?? [])).toMatchObject([
        { doseText: '5 mg' },
        { name: 'Ramipril', doseText: '10 mg', times: ['08:00'] },
    ]);
    expect(items.filter(({ isLatest }) => isLatest)).toEqual(items.slice(-1));
});

test('an undone deletion and a change of notifyOnMiss leave no item', () => {
    const circle = createMedicationCircle();
    circle.editMedication({ notifyOnMiss: false });
    for (const mutation of Object.values(medicationDeletion))
        circle.applyMutation('admin', mutation, { id: circle.medicationId });
    expect(listItems(circle)).toMatchObject([{ change: 'added' }]);
});

test.each([
    [{ endDate: '2027-02-01' }, { doseText: '2.5 mg' }, '2.5 mg'],
    [{ name: 'Tritace' }, { doseText: '2.5 mg' }, '2.5 mg'],
    [{ doseText: '2.5 mg' }, { endDate: '2027-02-01' }, '5 mg'],
    [{ doseText: '2.5 mg' }, { name: 'Tritace' }, '5 mg'],
])(
    'when %j of 21:30 arrives before %j of 08:00, the dose of 20:00 is %s',
    (eveningPatch, morningPatch, expectedDoseText) => {
        const circle = createMedicationCircle({ times: ['20:00'] });
        circle.setClock('21:30');
        circle.editMedication(eveningPatch);
        circle.setClock('21:40');
        circle.editMedication({
            ...morningPatch,
            changedAt: getInstant('08:00'),
        });
        expect(
            circle.listDoses(TODAY, TOMORROW).map(({ doseText }) => doseText),
        ).toEqual([expectedDoseText, '2.5 mg']);
    },
);
