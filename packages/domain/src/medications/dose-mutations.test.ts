import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
    createMedicationCircle,
    getInstant,
    TODAY,
    TOMORROW,
} from '../testing/medication-circle';
import {
    countRecentGivenMarks,
    findLastGivenDose,
    selectLastNightDoses,
} from './daily-doses';
import { giveAsNeededDose, moveDose } from './dose-mutations';
import { correctDoseTime, undoDoseMark } from './mark-mutations';
import { getEffectiveState, listActiveMarks } from './marks';
import { medicationDeletion } from './mutations';

function createDueCircle(fields?) {
    const circle = createMedicationCircle(fields);
    circle.setClock('08:05');
    return circle;
}

function changeFirstMark(circle, role, input = {}, mutation = undoDoseMark) {
    const [{ medicationId, date, marks }] = circle.listRecords('doseEvent');
    return circle.applyMutation(role, mutation, {
        medicationId,
        date,
        markId: marks[0].id,
        ...input,
    });
}

describe('markDose', () => {
    test('a double tap and a replay of one’s own mark change nothing', () => {
        const circle = createDueCircle();
        const mutationId = randomUUID();
        circle.markDose('caregiver', {}, mutationId);
        expect(circle.markDose('caregiver')).toEqual({ writes: [] });
        changeFirstMark(circle, 'caregiver');
        expect(circle.markDose('caregiver', {}, mutationId)).toEqual({
            writes: [],
        });
    });

    test('a Given after another member’s Skipped is a conflict, and both marks stay', () => {
        const circle = createDueCircle();
        circle.markDose('admin', { state: 'skipped', note: 'Asleep' });
        expect(circle.markDose('caregiver').error).toMatchObject({
            status: 409,
            code: 'already_marked',
            details: { actorId: circle.userIds.admin },
        });
        const [dose] = circle.listDoses();
        expect(dose).toMatchObject({
            state: 'skipped',
            note: 'Asleep',
            marks: [{ state: 'skipped' }, { state: 'given' }],
        });
        expect(getEffectiveState(dose)).toBe('given');
    });

    test('a second Given alerts the family once; a losing Skipped is not stored', () => {
        const circle = createDueCircle();
        circle.markDose('caregiver');
        expect(circle.markDose('family').notifications).toMatchObject([
            {
                roles: ['admin', 'family'],
                text: { en: { title: 'A dose may have been given twice' } },
            },
        ]);
        expect(circle.markDose('family')).toMatchObject({
            writes: [],
            error: { details: { actorId: circle.userIds.caregiver } },
        });
        expect(circle.markDose('admin', { state: 'skipped' })).toMatchObject({
            writes: [],
            error: { code: 'already_marked' },
        });
    });

    test('one’s own Given replaces one’s Skipped, but not the reverse', () => {
        const circle = createDueCircle();
        circle.markDose('caregiver', { state: 'skipped' });
        expect(circle.markDose('caregiver').error).toBeUndefined();
        expect(
            circle.markDose('caregiver', { state: 'skipped' }).error.code,
        ).toBe('dose_already_given');
        expect(circle.describeDoses()).toEqual(['08:00 5 mg given']);
    });

    test.each([
        ['stopped', (circle) => circle.editMedication({ active: false })],
        [
            'changed to as needed',
            (circle) => circle.editMedication({ frequency: 'asNeeded' }),
        ],
        [
            'deleted',
            (circle) =>
                circle.applyMutation('admin', medicationDeletion.remove, {
                    id: circle.medicationId,
                }),
        ],
    ])(
        'a Given stays on its day although the medication was %s',
        (_, changeMedication) => {
            const circle = createMedicationCircle();
            changeMedication(circle);
            expect(circle.describeDoses()).toEqual([]);
            circle.setClock('10:00', TOMORROW);
            expect(
                circle.markDose('caregiver', {
                    recordedAt: getInstant('08:05'),
                }).error,
            ).toBeUndefined();
            expect(circle.describeDoses()).toEqual(['08:00 5 mg given']);
        },
    );

    test('a queued Given for a time that the server never scheduled is stored as a dose of its own', () => {
        const circle = createDueCircle();
        circle.markDose('family', {
            time: '07:00',
            recordedAt: getInstant('07:02'),
        });
        expect(circle.describeDoses()).toEqual([
            '07:00 5 mg given',
            '08:00 5 mg pending',
        ]);
    });

    test('a Given from a device whose clock is an hour fast is stored with the server’s time', () => {
        const circle = createDueCircle();
        circle.markDose('caregiver', {
            actedAt: getInstant('09:05'),
            recordedAt: getInstant('09:05'),
        });
        expect(circle.listDoses()[0].actedAt).toBe(circle.now);
    });

    test.each([
        [{ date: TOMORROW }, 'dose_not_due'],
        [{ time: '03:33' }, 'dose_not_scheduled'],
        [{ actedAt: getInstant('09:00') }, 'future_time'],
        [{ actedAt: getInstant('08:00', '2027-01-05') }, 'dose_time_too_early'],
    ])('%j is refused as %s', (input, code) => {
        expect(createDueCircle().markDose('caregiver', input)).toMatchObject({
            writes: [],
            error: { details: { issues: [{ code }] } },
        });
    });

    test('a 23:30 dose marked at 00:10 stays on Today until the next one is due', () => {
        const circle = createMedicationCircle({ times: ['08:00', '23:30'] });
        const listLastNight = () =>
            selectLastNightDoses(
                circle.listDoses(),
                circle.now,
                circle.timezone,
            );
        circle.setClock('00:10', TOMORROW);
        expect(listLastNight()).toMatchObject([
            { time: '23:30', state: 'pending' },
        ]);
        circle.markDose('caregiver', { time: '23:30' });
        expect(listLastNight()).toMatchObject([
            { time: '23:30', state: 'given' },
        ]);
        expect(circle.describeDoses(TOMORROW)).toContain('23:30 5 mg pending');
        circle.setClock('21:30', TOMORROW);
        expect(listLastNight()).toEqual([]);
    });
});

describe('changing a mark', () => {
    test('a queued undo retracts only its own mark', () => {
        const circle = createDueCircle();
        circle.markDose('caregiver');
        circle.markDose('family');
        circle.setClock('09:00', TOMORROW);
        changeFirstMark(circle, 'caregiver', {
            retractedAt: getInstant('08:06'),
        });
        expect(circle.listDoses()).toMatchObject([
            { state: 'given', actedBy: circle.userIds.family },
        ]);
    });

    test.each([
        ['caregiver', '20:05', undefined],
        ['admin', '20:05', undefined],
        ['family', '08:10', 'no_access'],
        ['admin', '20:06', 'dose_undo_expired'],
    ])('an undo by %s at %s has error %s', (role, time, code) => {
        const circle = createDueCircle();
        circle.markDose('caregiver');
        circle.setClock(time);
        expect(changeFirstMark(circle, role).error?.code).toBe(code);
        expect(circle.listDoses()[0].state).toBe(code ? 'given' : 'missed');
    });

    test('a corrected time keeps the mark’s precedence and time of recording', () => {
        const circle = createDueCircle();
        circle.markDose('caregiver');
        circle.markDose('family');
        changeFirstMark(
            circle,
            'caregiver',
            { actedAt: getInstant('07:30') },
            correctDoseTime,
        );
        expect(listActiveMarks(circle.listDoses()[0])).toMatchObject([
            {
                actedBy: circle.userIds.caregiver,
                actedAt: getInstant('07:30'),
                recordedAt: circle.now,
            },
            { actedBy: circle.userIds.family },
        ]);
    });
});

describe('moveDose', () => {
    const applyMove = (circle, input) =>
        circle.applyMutation('family', moveDose, {
            medicationId: circle.medicationId,
            date: TODAY,
            time: '16:00',
            ...input,
        });

    test('a moved dose keeps its id and takes its reminder and deadline along', () => {
        const circle = createMedicationCircle({ times: ['16:00'] }, '12:00');
        const [{ id }] = circle.listDoses();
        applyMove(circle, { toTime: '18:00' });
        expect(circle.listDoses()).toMatchObject([
            { id, scheduledAt: getInstant('18:00') },
        ]);
        expect(circle.listReminders().map(({ fireAt }) => fireAt)).toEqual([
            getInstant('18:00'),
            getInstant('18:30'),
        ]);
        circle.setClock('17:00');
        expect(circle.runSweep()).toEqual({
            writes: [],
            notifications: [],
            nextCheckAt: getInstant('19:00'),
        });
        circle.markDose('caregiver', { time: '16:00' });
        expect(circle.listDoses()).toMatchObject([{ id, state: 'given' }]);
        expect(applyMove(circle, { toTime: '19:00' }).error.code).toBe(
            'already_marked',
        );
    });

    test.each([
        [{ toTime: '11:00' }, 'dose_time_unavailable'],
        [{ toTime: '18:00', date: TOMORROW }, 'dose_not_today'],
    ])('%j is refused as %s', (input, code) => {
        const circle = createMedicationCircle({ times: ['16:00'] }, '12:00');
        expect(applyMove(circle, input).error.details.issues[0].code).toBe(
            code,
        );
    });
});

test('as-needed doses are counted over 24 hours, without undone ones', () => {
    const circle = createMedicationCircle({ frequency: 'asNeeded' });
    const giveDose = (role, time, id = randomUUID()) =>
        circle.applyMutation(role, giveAsNeededDose, {
            id,
            medicationId: circle.medicationId,
            actedAt: getInstant(time),
        });
    circle.setClock('09:00', TOMORROW);
    giveDose('admin', '23:00');
    giveDose('caregiver', '08:00');
    giveDose(
        'family',
        '20:00',
        giveDose('family', '20:00').writes[0].record.id,
    );
    changeFirstMark(circle, 'admin');

    const doseEvents = circle.listRecords('doseEvent');
    expect(circle.describeDoses()).toEqual([
        '08:00 5 mg given',
        '20:00 5 mg given',
    ]);
    expect(countRecentGivenMarks(doseEvents, circle.now)).toBe(1);
    expect(findLastGivenDose(doseEvents).mark.actedBy).toBe(
        circle.userIds.family,
    );
    expect(circle.runSweep()).toMatchObject({ writes: [], nextCheckAt: null });
});
