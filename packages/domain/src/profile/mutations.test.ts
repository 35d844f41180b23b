import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readDoses } from '../medications/doses';
import { addMedication } from '../medications/mutations';
import { createTestCircle } from '../testing/test-circle';
import { putContact, removeContact, updateProfile } from './mutations';

test('edits to different fields both survive, and a repeated edit writes nothing', () => {
    const circle = createTestCircle();
    const input = { conditions: ' Asthma ' };
    circle.applyMutation('admin', updateProfile, { allergies: 'Penicillin' });
    circle.applyMutation('admin', updateProfile, input);
    expect(circle.getRecord('circle', circle.id)).toMatchObject({
        patientName: 'Test patient',
        allergies: 'Penicillin',
        conditions: 'Asthma',
    });
    expect(circle.applyMutation('admin', updateProfile, input).writes).toEqual(
        [],
    );
});

test('optional fields can be cleared and the name cannot', () => {
    const circle = createTestCircle();
    circle.applyMutation('admin', updateProfile, {
        allergies: 'Latex',
        conditions: 'Asthma',
        birthYear: 1941,
    });
    circle.applyMutation('admin', updateProfile, {
        allergies: ' ',
        conditions: null,
        birthYear: null,
    });
    expect(circle.getRecord('circle', circle.id)).toMatchObject({
        allergies: '',
        conditions: '',
        birthYear: null,
    });
    expect(() =>
        circle.applyMutation('admin', updateProfile, { patientName: ' ' }),
    ).toThrow(/^patientName /);
});

test('a new timezone moves dose times from tomorrow', () => {
    const circle = createTestCircle();
    circle.applyMutation('admin', addMedication, {
        id: randomUUID(),
        name: 'Ramipril',
        doseText: '5 mg',
        times: ['20:00'],
        startDate: '2027-01-07',
    });
    circle.applyMutation('admin', updateProfile, { timezone: 'Europe/London' });
    const doses = circle.runReader(
        readDoses({
            from: '2027-01-07',
            to: '2027-01-08',
            timezone: 'Europe/London',
            now: circle.now,
        }),
    );
    expect(doses.map((dose) => dose.scheduledAt)).toEqual([
        '2027-01-07T18:00:00.000Z',
        '2027-01-08T20:00:00.000Z',
    ]);
});

test('a write to one contact leaves the others as they are', () => {
    const circle = createTestCircle();
    const contacts = ['Clinic', 'Doctor', 'Neighbour'].map((name) => ({
        id: randomUUID(),
        name,
        relation: null,
        phone: '101',
    }));
    for (const contact of contacts)
        circle.applyMutation('admin', putContact, contact);
    const editedContact = { ...contacts[0], phone: '*2700' };
    circle.applyMutation('admin', removeContact, contacts[1]);
    circle.applyMutation('admin', putContact, editedContact);
    expect(circle.getRecord('circle', circle.id).contacts).toEqual([
        editedContact,
        contacts[2],
    ]);
    expect(
        circle.applyMutation('admin', putContact, editedContact).writes,
    ).toEqual([]);
});

test('the 21st contact is refused', () => {
    const circle = createTestCircle();
    const outcomes = Array.from({ length: 21 }, () =>
        circle.applyMutation('admin', putContact, {
            id: randomUUID(),
            name: 'Clinic',
            phone: '101',
        }),
    );
    expect(outcomes.findIndex(({ error }) => error?.status === 422)).toBe(20);
});
