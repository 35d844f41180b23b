import { expect, test } from 'vitest';
import {
    createMedicationCircle,
    TODAY,
    TOMORROW,
} from '../testing/medication-circle';
import { medicationDeletion } from './mutations';
import { listRecentRemovals } from './recent-removals';

function listKinds(circle, otherMedications = []) {
    return listRecentRemovals(
        [...circle.listRecords('medication'), ...otherMedications],
        circle.listRecords('deletedMedication'),
        circle.now,
        circle.timezone,
    ).map(({ kind }) => kind);
}

function applyDeletion(circle, mutation = medicationDeletion.remove) {
    circle.applyMutation('admin', mutation, { id: circle.medicationId });
}

test.each([
    [{ active: false }, '2027-01-09', '05:59', ['stopped']],
    [{ active: false }, '2027-01-09', '06:00', []],
    [{ endDate: '2027-01-06' }, TODAY, '07:00', ['stopped']],
    [{ endDate: TODAY }, TOMORROW, '07:00', []],
])(
    'after %o, on %s at %s, the removals are %j, also after a deletion',
    (patch, date, time, expectedKinds) => {
        const circle = createMedicationCircle({ startDate: '2027-01-01' });
        circle.editMedication(patch);
        circle.setClock(time, date);
        expect(listKinds(circle)).toEqual(expectedKinds);
        applyDeletion(circle);
        expect(listKinds(circle)).toEqual(expectedKinds);
    },
);

test('the deletion of a current medication is listed for 48 hours or until it is undone', () => {
    const circle = createMedicationCircle();
    circle.setClock('09:00');
    applyDeletion(circle);
    applyDeletion(circle, medicationDeletion.restore);
    expect(listKinds(circle)).toEqual([]);

    applyDeletion(circle);
    circle.setClock('08:59', '2027-01-09');
    expect(listKinds(circle)).toEqual(['deleted']);
    circle.setClock('09:00', '2027-01-09');
    expect(listKinds(circle)).toEqual([]);
});

test.each([
    ['stopped', (circle) => circle.editMedication({ active: false })],
    ['deleted', applyDeletion],
])(
    'a %s medication is hidden only by a current one with the same label and times',
    (kind, removeMedication) => {
        const circle = createMedicationCircle();
        const [current] = circle.listRecords('medication');
        removeMedication(circle);
        expect(
            [{}, { name: 'ramipril' }, { times: ['23:00'] }].map((patch) =>
                listKinds(circle, [{ ...current, ...patch }]),
            ),
        ).toEqual([[], [], [kind]]);
    },
);
