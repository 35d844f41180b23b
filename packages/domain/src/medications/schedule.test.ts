import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
    createMedicationCircle,
    getInstant,
    TODAY,
    TOMORROW,
} from '../testing/medication-circle';
import {
    addMedication,
    MAX_CURRENT_MEDICATION_COUNT,
    setMedicationStatus,
} from './mutations';
import { findNextSlotTime } from './schedule';

describe('scheduled doses', () => {
    test.each([
        ['02:30', '2027-03-26', '2027-03-26T00:30:00.000Z'],
        ['01:30', '2027-10-31', '2027-10-30T22:30:00.000Z'],
    ])(
        '%s on the clock change of %s is one dose at %s',
        (time, date, expected) => {
            const circle = createMedicationCircle({ times: [time] });
            expect(
                circle.listDoses(date).map((dose) => dose.scheduledAt),
            ).toEqual([expected]);
        },
    );

    test('a medication added at 14:00 has no 08:00 dose that day', () => {
        const circle = createMedicationCircle(
            { times: ['20:00', '08:00', '20:00'], startDate: '2027-01-01' },
            '14:00',
        );
        expect(
            circle.listDoses('2027-01-01', TODAY).map(({ time }) => time),
        ).toEqual(['20:00']);
        expect(circle.describeDoses(TOMORROW)).toEqual([
            '08:00 5 mg pending',
            '20:00 5 mg pending',
        ]);
        expect(circle.runSweep().writes).toEqual([]);
    });

    test('a creation queued at 07:00 that arrives at 14:00 keeps its 08:00 dose', () => {
        const circle = createMedicationCircle(
            { changedAt: getInstant('07:00') },
            '14:00',
        );
        expect(circle.describeDoses()).toEqual(['08:00 5 mg missed']);
    });

    test.each([
        [{ frequency: 'weekdays', repeatDays: [1, 4] }, [7, 11, 14]],
        [
            { frequency: 'interval', intervalDays: 3, startDate: '2027-01-05' },
            [8, 11, 14],
        ],
        [{ startDate: '2027-01-09', endDate: '2027-01-10' }, [9, 10]],
    ])('%j has doses on January %j', (fields, expectedDays) => {
        const circle = createMedicationCircle(fields);
        const doses = circle.listDoses('2027-01-01', '2027-01-15');
        expect(doses.map(({ date }) => Number(date.slice(8)))).toEqual(
            expectedDays,
        );
        expect(
            findNextSlotTime(
                circle.listRecords('medication')[0].revisions,
                TODAY,
                circle.now,
            ),
        ).toBe(doses[0].scheduledAt);
    });

    test.each([
        [{ times: [] }, 'times'],
        [{ times: ['8:00'] }, 'times[0]'],
        [{ frequency: 'weekdays' }, 'repeatDays'],
        [{ frequency: 'interval' }, 'intervalDays'],
        [{ endDate: '2027-01-06' }, 'endDate'],
        [{ doseText: ' ' }, 'doseText'],
    ])('%j is refused under %s', (fields, path) => {
        expect(() => createMedicationCircle(fields)).toThrow(
            expect.objectContaining({
                details: { issues: [expect.objectContaining({ path })] },
            }),
        );
    });

    test('the limit counts current medications only', () => {
        const circle = createMedicationCircle();
        const addAnother = () =>
            circle.applyMutation('admin', addMedication, {
                id: randomUUID(),
                name: 'Other',
                doseText: '1 mg',
                times: ['09:00'],
            });
        for (let count = 1; count < MAX_CURRENT_MEDICATION_COUNT; count++)
            addAnother();
        expect(addAnother().error.details.issues[0].code).toBe(
            'too_many_medications',
        );
        circle.editMedication({ active: false });
        expect(addAnother().error).toBeUndefined();
    });
});

describe('pausing and stopping', () => {
    const setStatus = (circle, status, input = {}) =>
        circle.applyMutation('admin', setMedicationStatus, {
            id: circle.medicationId,
            status,
            ...input,
        });

    test('a stop removes due and later doses at once and keeps earlier ones', () => {
        const circle = createMedicationCircle({
            times: ['07:00', '08:00', '12:00', '20:00'],
        });
        circle.setClock('12:30');
        circle.markDose('caregiver');
        setStatus(circle, 'stopped');
        expect(circle.describeDoses()).toEqual([
            '07:00 5 mg missed',
            '08:00 5 mg given',
        ]);
        expect(circle.listRecords('medication')[0].active).toBe(false);
        expect(circle.listReminders()).toEqual([]);
    });

    test('no dose of a pause is missed, and a resume starts from the next time', () => {
        const circle = createMedicationCircle({ times: ['08:00', '20:00'] });
        setStatus(circle, 'paused');
        circle.setClock('08:30', TOMORROW);
        setStatus(circle, 'active');
        expect(circle.listDoses(TODAY, TOMORROW)).toMatchObject([
            { date: TOMORROW, time: '20:00' },
        ]);
        expect(circle.runSweep().writes).toEqual([]);
    });

    test('a stop that is reverted within the hour keeps the due dose', () => {
        const circle = createMedicationCircle();
        circle.setClock('08:10');
        setStatus(circle, 'stopped');
        circle.setClock('08:11');
        setStatus(circle, 'active');
        expect(circle.describeDoses()).toEqual(['08:00 5 mg pending']);
    });

    test('a queued pause removes a dose that the server stored as missed meanwhile', () => {
        const circle = createMedicationCircle();
        circle.setClock('12:00');
        circle.runSweep();
        setStatus(circle, 'paused', { changedAt: getInstant('07:00') });
        expect(circle.describeDoses()).toEqual([]);
    });

    test('a queued resume does not override a stop that its device did not see', () => {
        const circle = createMedicationCircle();
        const [pause] = setStatus(circle, 'paused').writes[0].record
            .interruptions;
        setStatus(circle, 'stopped');
        expect(
            setStatus(circle, 'active', { interruptionId: pause.id }).error
                .code,
        ).toBe('medication_interrupted');
        expect(circle.describeDoses()).toEqual([]);
    });
});
