import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { markDose } from '../medications/dose-mutations';
import { addMedication } from '../medications/mutations';
import { addTask } from '../tasks/mutations';
import { createTestCircle } from '../testing/test-circle';
import { addMinutes } from '../time/zoned-time';
import { addVital } from '../vitals/mutations';
import { buildActivity, isUnseen } from './activity';
import { addNote } from './mutations';

test('notes, marked tasks, readings, medication changes and every dose mark form one timeline, newest first', () => {
    const circle = createTestCircle();
    const start = circle.now;
    const applyLater = (minuteCount, role, mutation, input) => {
        circle.now = addMinutes(circle.now, minuteCount);
        const id = randomUUID();
        circle.applyMutation(role, mutation, { id, ...input });
        return id;
    };
    const marks = ['Ramipril', 'Metformin'].map((name) => ({
        medicationId: applyLater(0, 'admin', addMedication, {
            name,
            doseText: '5 mg',
            times: ['12:30'],
        }),
        date: '2027-01-07',
        time: '12:30',
        state: 'given',
    }));
    applyLater(10, 'professional', addVital, { type: 'pulse', value1: 70 });
    applyLater(10, 'caregiver', markDose, marks[0]);
    applyLater(1, 'caregiver', markDose, marks[1]);
    applyLater(1, 'family', markDose, marks[0]);
    const seenAt = circle.now;
    applyLater(10, 'family', addTask, { title: 'Open task' });
    applyLater(10, 'family', addTask, { title: 'Done task', state: 'done' });
    applyLater(10, 'admin', addNote, { text: 'Resting' });

    const sources = {
        notes: circle.listRecords('note'),
        tasks: circle.listRecords('taskInstance'),
        readings: circle.listRecords('vital'),
        doses: circle.listRecords('doseEvent'),
        medications: circle.listRecords('medication'),
    };
    const entries = buildActivity(sources, start);
    expect(entries).toMatchObject([
        { kind: 'note' },
        { kind: 'task', task: { title: 'Done task' } },
        { kind: 'doses', byUser: circle.userIds.family, doses: [{}] },
        { kind: 'doses', byUser: circle.userIds.caregiver, doses: [{}, {}] },
        { kind: 'vital' },
        {
            kind: 'medications',
            change: 'added',
            byUser: circle.userIds.admin,
            items: [{}, {}],
        },
    ]);
    expect(buildActivity(sources, circle.now)).toHaveLength(1);
    expect(
        entries.filter((entry) =>
            isUnseen(entry, circle.userIds.admin, seenAt),
        ),
    ).toMatchObject([{ kind: 'task' }]);
});
