import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addEvent } from '../calendar/mutations';
import { addMember } from '../circles/membership';
import { markDose, moveDose } from '../medications/dose-mutations';
import { addMedication } from '../medications/mutations';
import { createTestCircle } from '../testing/test-circle';
import { MINUTES_PER_DAY } from '../time/local-date';
import { addMinutes, toLocalDateTime } from '../time/zoned-time';
import { planReminders } from './planner';

const TODAY = '2027-01-07';
/** 07:00 in Jerusalem. */
const NOW = '2027-01-07T05:00:00.000Z';

function addMedicationAt(circle, times) {
    const id = randomUUID();
    circle.applyMutation('admin', addMedication, {
        id,
        name: 'Ramipril',
        doseText: '5 mg',
        times,
        startDate: TODAY,
    });
    return id;
}

function planCircles(circles, { role = 'caregiver', choices = {} } = {}) {
    return planReminders({
        userId: circles[0].userIds[role],
        circles: circles.map(({ id, tables }) => ({ circleId: id, tables })),
        choices,
        now: circles[0].now,
    });
}

function listTimesToday(circle) {
    return planCircles([circle])
        .map(({ fireAt }) => toLocalDateTime(fireAt, circle.timezone))
        .filter(({ date }) => date === TODAY)
        .map(({ time }) => time);
}

test('8 medications at 3 times and 30 events give one reminder per time, at most 64, soonest first', () => {
    const circle = createTestCircle({ now: NOW });
    for (let index = 0; index < 8; index++)
        addMedicationAt(circle, ['08:00', '14:00', '20:00']);
    for (let index = 0; index < 30; index++) {
        const start = addMinutes(NOW, index * MINUTES_PER_DAY + 180);
        circle.applyMutation('admin', addEvent, {
            id: randomUUID(),
            title: 'Dialysis',
            type: 'treatment',
            start,
            end: addMinutes(start, 60),
            assigneeId: circle.userIds.caregiver,
            reminderMin: 15,
        });
    }
    expect(listTimesToday(circle)).toEqual([
        '08:00',
        '08:30',
        '09:45',
        '14:00',
        '14:30',
        '20:00',
        '20:30',
    ]);
    const plan = planCircles([circle]);
    const instants = plan.map(({ fireAt }) => fireAt);
    expect(instants).toEqual([...new Set(instants)].sort());
    expect([instants.length, instants.at(-1)]).toEqual([
        64,
        '2027-01-16T06:00:00.000Z',
    ]);
    expect(JSON.stringify(plan)).not.toMatch(/Ramipril|Dialysis/);
});

test('a dose that someone else gave early is left out', () => {
    const circle = createTestCircle({ now: NOW });
    const medicationIds = [
        addMedicationAt(circle, ['08:00']),
        addMedicationAt(circle, ['08:00']),
    ];
    circle.now = addMinutes(NOW, 55);
    const giveDose = (medicationId) =>
        circle.applyMutation('family', markDose, {
            medicationId,
            date: TODAY,
            time: '08:00',
            state: 'given',
        });
    expect(planCircles([circle])[0].text.en.body).toContain(
        '2 doses are due at 08:00',
    );
    giveDose(medicationIds[0]);
    expect(planCircles([circle])[0].text.en.body).toContain(
        '1 dose is due at 08:00',
    );
    giveDose(medicationIds[1]);
    expect(listTimesToday(circle)).toEqual([]);
});

test('a dose moved from 16:00 to 18:00 is announced only for 18:00', () => {
    const circle = createTestCircle();
    const medicationId = addMedicationAt(circle, ['16:00']);
    circle.applyMutation('admin', moveDose, {
        medicationId,
        date: TODAY,
        time: '16:00',
        toTime: '18:00',
    });
    expect(listTimesToday(circle)).toEqual(['18:00', '18:30']);
});

test.each([
    ['admin', true],
    ['caregiver', true],
    ['family', false],
    ['professional', false],
])(
    'dose reminders for %s default to %s, and a choice overrides that',
    (role, isOnByDefault) => {
        const circle = createTestCircle({ now: NOW });
        addMedicationAt(circle, ['08:00']);
        expect(planCircles([circle], { role }).length > 0).toBe(isOnByDefault);
        expect(
            planCircles([circle], {
                role,
                choices: { [circle.id]: !isOnByDefault },
            }).length > 0,
        ).toBe(!isOnByDefault);
    },
);

test('circles in different timezones are merged by instant', () => {
    const circles = [
        createTestCircle({ now: NOW, timezone: 'Europe/London' }),
        createTestCircle({ now: NOW }),
    ];
    const [london, jerusalem] = circles;
    const user = { id: london.userIds.caregiver, displayName: 'Maria' };
    jerusalem.storeOutcome(
        jerusalem.runReader(addMember(jerusalem.id, user, 'caregiver', NOW)),
    );
    for (const circle of circles) addMedicationAt(circle, ['08:00']);
    expect(
        planCircles(circles)
            .slice(0, 4)
            .map(({ circleId }) => circleId),
    ).toEqual([jerusalem.id, jerusalem.id, london.id, london.id]);
});
