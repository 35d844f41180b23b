import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createPayrollCircle } from '../testing/payroll-circle';
import {
    buildCaregiverInput,
    buildShiftInput,
} from '../testing/payroll-fixtures';
import { addMinutes } from '../time/zoned-time';
import { addCaregiver, editCaregiver } from './caregiver-mutations';
import { approveShift, approveShifts, rejectShift } from './review-mutations';
import {
    editShift,
    logShift,
    shiftDeletion,
    startShift,
} from './shift-mutations';

const getErrorCode = ({ error }) =>
    error?.details.issues?.[0].code ?? error?.code;

test.each([
    ['2027-01-02 08:00', '2027-01-02 16:00', 'restDay'],
    ['2027-01-01 17:00', '2027-01-02 18:00', 'restDay'],
    ['2027-01-02 22:00', '2027-01-03 06:00', 'regular'],
    ['2027-01-01 08:00', '2027-01-07 08:00', 'regular'],
])(
    'the kind of a shift from %s to %s defaults to %s',
    (start, end, expected) => {
        expect(createPayrollCircle().addShift(start, end).kind).toBe(expected);
    },
);

test.each([
    ['2027-01-04 15:59', '2027-01-04 20:00', 'regular', 'shift_overlap'],
    ['2026-12-20 08:00', '2027-01-10 08:00', 'regular', 'shift_overlap'],
    ['2027-01-04 00:00', '2027-01-05 00:00', 'leave', 'shift_overlap'],
    ['2026-09-01 08:00', '2026-09-01 16:00', 'regular', 'leave_overlap'],
    ['2027-01-05 16:00', '2027-01-05 08:00', 'regular', 'end_before_start'],
    ['2027-01-05 08:00', '2027-01-05 08:00', 'regular', 'end_before_start'],
    ['2027-01-05 08:00', '2027-02-05 08:00', 'regular', 'shift_too_long'],
    ['2027-01-05 00:00', '2199-01-01 00:00', 'leave', 'shift_too_long'],
    ['2027-01-09 00:00', '2027-01-10 00:00', 'leave', 'leave_on_rest_day'],
    ['2027-01-04 16:00', '2027-01-04 20:00', 'regular', undefined],
])('logging %s to %s as %s gives error %s', (start, end, kind, expected) => {
    const circle = createPayrollCircle();
    circle.addShift('2027-01-04 08:00', '2027-01-04 16:00');
    circle.addShift('2026-06-01 00:00', '2026-09-10 00:00', 'leave');
    expect(
        getErrorCode(
            circle.applyMutation(
                'caregiver',
                logShift,
                buildShiftInput(circle.caregiverId, start, end, kind),
            ),
        ),
    ).toBe(expected);
});

test('one shift runs at a time, is not blocked by future leave, and is approved only after its end', () => {
    const circle = createPayrollCircle();
    circle.addShift('2027-02-01 00:00', '2027-02-03 00:00', 'leave');
    const input = {
        id: randomUUID(),
        caregiverId: circle.caregiverId,
        start: addMinutes(circle.now, -90),
    };
    expect(
        circle.applyMutation('caregiver', startShift, input).writes[0].record,
    ).toMatchObject({ end: null, kind: 'regular' });
    expect(circle.applyMutation('caregiver', startShift, input)).toEqual({
        writes: [],
    });
    expect(
        getErrorCode(
            circle.applyMutation('admin', startShift, {
                ...input,
                id: randomUUID(),
                start: circle.now,
            }),
        ),
    ).toBe('shift_overlap');
    expect(
        getErrorCode(circle.applyMutation('admin', approveShift, input)),
    ).toBe('shift_running');

    circle.applyMutation('caregiver', editShift, {
        id: input.id,
        end: circle.now,
    });
    expect(circle.requireMutation(approveShift, input).state).toBe('approved');
});

test('an edit returns an approved shift to logged; an edit without a change does not', () => {
    const circle = createPayrollCircle();
    const { id, end } = circle.addApprovedShift(
        '2027-01-04 08:00',
        '2027-01-04 16:00',
    );
    expect(
        circle.applyMutation('caregiver', editShift, { id, end }).writes,
    ).toEqual([]);
    circle.applyMutation('caregiver', editShift, {
        id,
        end: addMinutes(end, 60),
    });
    expect(circle.getRecord('shift', id)).toMatchObject({
        state: 'logged',
        reviewedBy: null,
    });
});

test('a queued approval does not cover an edit that the admin has not seen', () => {
    const circle = createPayrollCircle();
    const shifts = [
        circle.addShift('2027-01-04 08:00', '2027-01-04 16:00'),
        circle.addShift('2027-01-05 08:00', '2027-01-05 16:00'),
    ];
    circle.applyMutation('caregiver', editShift, {
        id: shifts[0].id,
        end: addMinutes(shifts[0].end, 240),
    });
    expect(
        getErrorCode(circle.applyMutation('admin', approveShift, shifts[0])),
    ).toBe('shift_changed');
    expect(
        getErrorCode(circle.applyMutation('admin', approveShifts, { shifts })),
    ).toBe('shift_changed');
    expect(shifts.map(({ id }) => circle.getRecord('shift', id).state)).toEqual(
        ['logged', 'approved'],
    );
});

test.each([
    ['rejected', rejectShift, approveShift],
    ['deleted', shiftDeletion.remove, shiftDeletion.restore],
])(
    'a %s shift frees its time and cannot return over its replacement',
    (_name, mutation, inverse) => {
        const circle = createPayrollCircle();
        const shift = circle.addShift('2027-01-04 08:00', '2027-01-04 16:00');
        circle.requireMutation(mutation, shift);
        circle.addShift('2027-01-04 09:00', '2027-01-04 16:00');
        expect(
            getErrorCode(circle.applyMutation('admin', inverse, shift)),
        ).toBe('shift_overlap');
    },
);

test('a caregiver cannot approve, delete an approved shift, or write the shifts of another', () => {
    const circle = createPayrollCircle();
    const ownShift = circle.addApprovedShift(
        '2027-01-04 08:00',
        '2027-01-04 16:00',
    );
    const other = circle.requireMutation(addCaregiver, buildCaregiverInput());
    const otherShift = circle.requireMutation(
        logShift,
        buildShiftInput(other.id, '2027-01-04 08:00', '2027-01-04 16:00'),
    );
    const outcomes = [
        [approveShift, ownShift],
        [shiftDeletion.remove, ownShift],
        [logShift, { ...otherShift, id: randomUUID() }],
        [startShift, { ...otherShift, id: randomUUID() }],
        [editShift, otherShift],
        [shiftDeletion.remove, otherShift],
    ].map(([mutation, input]) =>
        circle.applyMutation('caregiver', mutation, input),
    );
    expect(outcomes.map(getErrorCode)).toEqual(Array(6).fill('no_access'));
});

test('a new note on leave retains its dates after a change of the rest day', () => {
    const circle = createPayrollCircle();
    const { id } = circle.addShift(
        '2027-01-03 00:00',
        '2027-01-05 00:00',
        'leave',
    );
    circle.requireMutation(editCaregiver, {
        id: circle.caregiverId,
        restWeekday: 0,
    });
    expect(
        circle.requireMutation(editShift, { id, note: 'Flight home' })
            .leaveDates,
    ).toEqual(['2027-01-03', '2027-01-04']);
});
