import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
    createMedicationCircle,
    getInstant,
    TODAY,
    TOMORROW,
} from '../testing/medication-circle';
import { addDays } from '../time/local-date';
import { listGivenMarks } from './marks';
import { applyTimezoneChange } from './timezone-change';

function createEstablishedCircle(fields = {}) {
    return createMedicationCircle({
        changedAt: getInstant('23:59', '2027-01-06'),
        ...fields,
    });
}

describe('editMedication', () => {
    test('a given dose keeps its text, and a new time adds no second dose today', () => {
        const circle = createMedicationCircle();
        circle.setClock('08:00');
        circle.markDose('caregiver');
        circle.setClock('08:30');
        circle.editMedication({ doseText: '10 mg', times: ['09:00'] });
        expect(circle.describeDoses()).toEqual(['08:00 5 mg given']);
        expect(circle.describeDoses(TOMORROW)).toEqual(['09:00 10 mg pending']);
    });

    test('a new dose text applies tonight and a new time from tomorrow', () => {
        const circle = createEstablishedCircle({
            doseText: '10 mg',
            times: ['20:00'],
        });
        circle.setClock('12:00');
        circle.editMedication({ doseText: '5 mg', times: ['08:00'] });
        expect(circle.describeDoses()).toEqual(['20:00 5 mg pending']);
        expect(circle.describeDoses(TOMORROW)).toEqual(['08:00 5 mg pending']);
        expect(
            circle.editMedication({ doseText: '5 mg', times: ['08:00'] })
                .writes,
        ).toEqual([]);
    });

    test('a missed dose keeps its label, and one that is due takes the new label', () => {
        const circle = createMedicationCircle({ times: ['08:00', '12:00'] });
        circle.setClock('12:30');
        circle.editMedication({ name: 'Tritace', doseText: '10 mg' });
        expect(circle.listDoses()).toMatchObject([
            { name: 'Ramipril', doseText: '5 mg' },
            { name: 'Tritace', doseText: '10 mg' },
        ]);
    });

    test('a medication added today and never marked changes at once, without a missed dose', () => {
        const circle = createMedicationCircle({ times: ['20:00'] });
        circle.setClock('12:00');
        circle.editMedication({ times: ['09:00', '21:00'] });
        expect(circle.describeDoses()).toEqual(['21:00 5 mg pending']);
        expect(circle.listDoses(TOMORROW)).toHaveLength(2);
    });

    test('extending an ended course restores the remaining doses and none of the gap', () => {
        const circle = createMedicationCircle({
            times: ['08:00', '20:00'],
            endDate: TODAY,
        });
        circle.setClock('12:00', '2027-01-10');
        circle.editMedication({ endDate: null });
        expect(circle.listDoses(TOMORROW, '2027-01-10')).toMatchObject([
            { date: '2027-01-10', time: '20:00' },
        ]);
    });

    test('ending a course and restarting it at another time adds no second dose today', () => {
        const circle = createEstablishedCircle();
        circle.setClock('08:00');
        circle.markDose('caregiver');
        circle.editMedication({ endDate: '2027-01-06' });
        circle.editMedication({ endDate: null, times: ['09:00'] });
        expect(circle.describeDoses()).toEqual(['08:00 5 mg given']);
    });
});

describe('devices with different schedules', () => {
    const queuedEdit = { times: ['09:00'], changedAt: getInstant('22:00') };

    test('an edit queued last night applies today if it arrives before the replaced dose', () => {
        const circle = createEstablishedCircle();
        circle.setClock('06:00', TOMORROW);
        circle.editMedication(queuedEdit);
        expect(circle.describeDoses(TOMORROW)).toEqual(['09:00 5 mg pending']);
    });

    test('it waits a day if the replaced dose was given meanwhile', () => {
        const circle = createEstablishedCircle();
        circle.setClock('07:50', TOMORROW);
        circle.markDose('caregiver', { date: TOMORROW });
        circle.editMedication(queuedEdit);
        expect(circle.describeDoses(TOMORROW)).toEqual(['08:00 5 mg given']);
        expect(circle.describeDoses(addDays(TOMORROW, 1))).toEqual([
            '09:00 5 mg pending',
        ]);
    });

    test('a Given for the new time then resolves the replaced dose', () => {
        const circle = createEstablishedCircle();
        circle.setClock('10:00', TOMORROW);
        circle.runSweep();
        circle.editMedication(queuedEdit);
        circle.markDose('family', { date: TOMORROW, time: '09:00' });
        expect(circle.describeDoses(TOMORROW)).toEqual(['08:00 5 mg given']);
    });

    test('a Given for the previous time resolves its replacement, with the text that the actor saw', () => {
        const circle = createMedicationCircle();
        circle.editMedication({ doseText: '10 mg', times: ['09:00'] });
        circle.setClock('08:05');
        circle.markDose('caregiver', { doseText: '5 mg' });
        expect(circle.describeDoses()).toEqual(['09:00 5 mg given']);
    });

    test('every Given of an outdated schedule is stored in a dose of its own', () => {
        const timeLists = fc.subarray(
            ['06:00', '08:00', '09:00', '14:00', '20:00', '22:00'],
            { minLength: 1 },
        );
        fc.assert(
            fc.property(timeLists, timeLists, (previousTimes, times) => {
                const circle = createEstablishedCircle({
                    times: previousTimes,
                });
                circle.editMedication({ times });
                circle.setClock('23:00', TOMORROW);
                for (const time of previousTimes)
                    expect(
                        circle.markDose('caregiver', { date: TOMORROW, time })
                            .error,
                    ).toBeUndefined();
                const doses = circle.listDoses(TOMORROW);
                expect(doses.flatMap(listGivenMarks)).toHaveLength(
                    previousTimes.length,
                );
                if (times.length === previousTimes.length)
                    expect(doses.map(({ time }) => time)).toEqual(times);
            }),
            { seed: 1 },
        );
    });
});

test.each(['America/Los_Angeles', 'Asia/Manila', 'Pacific/Kiritimati'])(
    'a change of timezone to %s neither drops nor repeats a dose',
    (timezone) => {
        for (const time of ['00:30', '12:00', '23:30']) {
            const circle = createEstablishedCircle({
                times: ['02:00', '08:00', '22:00'],
                endDate: '2027-01-10',
            });
            circle.setClock(time);
            const previousDoses = circle.listDoses('2027-01-05', '2027-01-12');
            circle.storeOutcome({
                writes: circle.runReader(
                    applyTimezoneChange(timezone, { now: circle.now }),
                ),
            });
            circle.timezone = timezone;

            const doses = [6, 7, 8, 9, 10, 11].flatMap((day) =>
                circle.listDoses(addDays('2027-01-01', day - 1)),
            );
            expect(doses.map(({ id }) => id).sort()).toEqual(
                previousDoses.map(({ id }) => id).sort(),
            );
            const isToday = ({ date }) => date === TODAY;
            expect(doses.filter(isToday)).toEqual(
                previousDoses.filter(isToday),
            );
            expect(
                doses.filter(
                    (dose) => !isToday(dose) && dose.scheduledAt <= circle.now,
                ),
            ).toEqual([]);
            expect(circle.describeDoses('2027-01-10')).toContain(
                '08:00 5 mg pending',
            );
        }
    },
);
