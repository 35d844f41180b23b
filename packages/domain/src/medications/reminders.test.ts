import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
    createMedicationCircle,
    getInstant,
} from '../testing/medication-circle';
import { addMedication } from './mutations';

function createSharedTimeCircle(medicationCount, times) {
    const circle = createMedicationCircle({ times });
    for (let count = 1; count < medicationCount; count++)
        circle.applyMutation('admin', addMedication, {
            id: randomUUID(),
            name: 'Metformin',
            doseText: '500 mg',
            times,
        });
    return circle;
}

test('8 medications at 3 times have one reminder and one follow-up per time, naming none', () => {
    const reminders = createSharedTimeCircle(8, [
        '08:00',
        '14:00',
        '20:00',
    ]).listReminders();
    expect(reminders.map(({ fireAt }) => fireAt)).toEqual(
        ['08:00', '08:30', '14:00', '14:30', '20:00', '20:30'].map((time) =>
            getInstant(time),
        ),
    );
    expect(new Set(reminders.map(({ key }) => key)).size).toBe(6);
    expect(JSON.stringify(reminders)).not.toMatch(/Ramipril|Metformin/);
});

test('a dose given at 07:55 is left out of the 08:00 reminder', () => {
    const circle = createSharedTimeCircle(2, ['08:00']);
    circle.setClock('07:55');
    circle.markDose('family');
    expect(circle.listReminders()[0].text.en.body).toContain(
        '1 dose is due at 08:00',
    );
    circle.markDose('family', {
        medicationId: circle.listRecords('medication')[1].id,
    });
    expect(circle.listReminders()).toEqual([]);
});

test('the follow-up of a 23:45 dose survives a replan after midnight', () => {
    const circle = createMedicationCircle({ times: ['23:45'] });
    circle.setClock('00:05', '2027-01-08');
    expect(
        circle.listReminders(getInstant('12:00', '2027-01-08')),
    ).toMatchObject([{ fireAt: getInstant('00:15', '2027-01-08') }]);
});
