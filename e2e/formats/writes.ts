import { getInstanceId } from '@marva/domain/tasks/schedule';
import { buildCaregiverInput } from '@marva/domain/testing/payroll-fixtures';
import { addDays } from '@marva/domain/time/local-date';
import { toInstant } from '@marva/domain/time/zoned-time';
import { TEST_TIMEZONE } from '@marva/server/testing/test-server';
import { randomUUID } from 'node:crypto';

// Each function takes `{date, now, submitWrite}`. `submitWrite(name, input)` resolves to the mutation's id.

const MULTILINGUAL_TEXT = 'שלום مرحبا Привет 🌿 it\'s "quoted"';

async function addRecord({ submitWrite }, name, input) {
    const id = randomUUID();
    await submitWrite(name, { ...input, id });
    return id;
}

async function deleteAndRestore({ submitWrite }, type, id) {
    await submitWrite(`${type}.delete`, { id });
    await submitWrite(`${type}.restore`, { id });
}

async function writeObservations(session) {
    const { date, now, submitWrite } = session;
    await submitWrite('circle.setStatusNote', {
        statusNote: MULTILINGUAL_TEXT,
        writtenAt: now,
    });
    await submitWrite('circle.updateProfile', {
        allergies: `Penicillin, noted on ${date}`,
    });
    const contact = { name: 'Clinic', phone: '04-000-0117' };
    await addRecord(session, 'contact.put', contact);
    await submitWrite('contact.remove', {
        id: await addRecord(session, 'contact.put', contact),
    });

    const readingId = await addRecord(session, 'vital.add', {
        type: 'bp',
        value1: 128,
        value2: 82,
        pulse: 71,
        takenAt: now,
    });
    await submitWrite('vital.correct', {
        id: readingId,
        value1: 131,
        value2: 84,
    });
    await deleteAndRestore(session, 'vital', readingId);

    const noteId = await addRecord(session, 'note.add', {
        text: 'Draft',
        writtenAt: now,
    });
    await submitWrite('note.edit', { id: noteId, text: MULTILINGUAL_TEXT });
    await deleteAndRestore(session, 'note', noteId);
}

async function writeEvents(session) {
    const { date, submitWrite } = session;
    const id = await addRecord(session, 'event.add', {
        title: 'Physiotherapy',
        type: 'treatment',
        start: toInstant(date, '15:00', TEST_TIMEZONE),
        end: toInstant(date, '16:00', TEST_TIMEZONE),
        recurrence: { frequency: 'daily' },
    });
    for (const [name, dayCount, patch] of [
        ['take', 1],
        ['release', 1],
        ['editOccurrence', 2, { location: 'Room 4' }],
        ['deleteOccurrence', 3],
        ['restoreOccurrence', 3],
        ['deleteFollowing', 9],
        ['editFollowing', 5, { reminderMin: 30 }],
    ])
        await submitWrite(`event.${name}`, {
            id,
            date: addDays(date, dayCount),
            ...patch,
        });
    await submitWrite('event.edit', { id, notes: 'Bring the walker' });
    await deleteAndRestore(session, 'event', id);
    for (const isShown of [true, false])
        await submitWrite('calendarSettings.setHolidayTradition', {
            tradition: 'muslim',
            isShown,
        });
}

async function writeDoses(session) {
    const { date, now, submitWrite } = session;
    const id = await addRecord(session, 'medication.add', {
        name: 'Ramipril',
        doseText: '5 mg',
        times: ['12:30', '20:00'],
        changedAt: now,
    });
    const slot = { medicationId: id, date, time: '12:30' };
    const mark = { ...slot, state: 'given', recordedAt: now };
    await submitWrite('dose.undo', {
        ...slot,
        markId: await submitWrite('dose.mark', mark),
        retractedAt: now,
    });
    await submitWrite('dose.correctTime', {
        ...slot,
        markId: await submitWrite('dose.mark', mark),
        actedAt: toInstant(date, '11:50', TEST_TIMEZONE),
        retractedAt: now,
    });
    await submitWrite('dose.move', {
        ...slot,
        time: '20:00',
        toTime: '21:00',
        movedAt: now,
    });
    await submitWrite('medication.edit', {
        id,
        doseText: '10 mg',
        expectedValues: { doseText: '5 mg' },
        changedAt: now,
    });

    const asNeededId = await addRecord(session, 'medication.add', {
        name: 'Paracetamol',
        doseText: '500 mg',
        frequency: 'asNeeded',
        changedAt: now,
    });
    await addRecord(session, 'dose.giveAsNeeded', {
        medicationId: asNeededId,
        recordedAt: now,
    });
    await submitWrite('medication.setStatus', {
        id: asNeededId,
        status: 'paused',
        changedAt: now,
    });
    await deleteAndRestore(session, 'medication', asNeededId);
    await submitWrite('medication.delete', {
        id: await addRecord(session, 'medication.add', {
            name: 'Amlodipine',
            doseText: '5 mg',
            times: ['20:00'],
            changedAt: now,
        }),
    });
}

async function writeTasks(session) {
    const { date, now, submitWrite } = session;
    const templateId = await addRecord(session, 'taskTemplate.add', {
        title: 'Walk',
        repeatDays: [0, 1, 2, 3, 4, 5, 6],
        createdAt: now,
    });
    await submitWrite('taskInstance.update', {
        id: getInstanceId(templateId, date),
        templateId,
        date,
        state: 'done',
        doneAt: now,
    });
    await submitWrite('taskTemplate.edit', { id: templateId, time: '17:00' });
    await deleteAndRestore(session, 'taskTemplate', templateId);

    const id = await addRecord(session, 'taskInstance.add', {
        title: 'Buy gloves',
        date,
    });
    await submitWrite('taskInstance.take', { id });
    await deleteAndRestore(session, 'taskInstance', id);
}

async function writeMoney(session) {
    const { date, now, submitWrite } = session;
    const getInstant = (time) => toInstant(date, time, TEST_TIMEZONE);
    const caregiverId = await addRecord(
        session,
        'caregiver.add',
        buildCaregiverInput(),
    );
    await submitWrite('caregiver.edit', {
        id: caregiverId,
        baseRate: 35.01,
        visaExpiryDate: addDays(date, 30),
    });
    await submitWrite('caregiver.delete', {
        id: await addRecord(session, 'caregiver.add', buildCaregiverInput()),
    });

    const loggedId = await addRecord(session, 'shift.log', {
        caregiverId,
        start: getInstant('01:00'),
        end: getInstant('08:30'),
    });
    await deleteAndRestore(session, 'shift', loggedId);
    await submitWrite('shift.reject', { id: loggedId, revision: 1 });
    await submitWrite('shift.approve', { id: loggedId, revision: 1 });
    const startedId = await addRecord(session, 'shift.start', {
        caregiverId,
        start: getInstant('09:00'),
    });
    await submitWrite('shift.edit', { id: startedId, end: now });
    await submitWrite('shift.approveMany', {
        shifts: [{ id: startedId, revision: 2 }],
    });

    const expenseId = await addRecord(session, 'expense.add', {
        amount: 604.9,
        category: 'medical',
        date,
    });
    await submitWrite('expense.edit', { id: expenseId, note: 'Pharmacy' });
    await deleteAndRestore(session, 'expense', expenseId);
}

/** Submits every queued kind of mutation that needs no upload. Each write changes a record. `session.now` is 12:00 on `session.date`. */
export async function submitEveryWrite(session) {
    for (const writeArea of [
        writeObservations,
        writeEvents,
        writeDoses,
        writeTasks,
        writeMoney,
    ])
        await writeArea(session);
}
