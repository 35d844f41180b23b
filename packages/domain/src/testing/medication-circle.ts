import { randomUUID } from 'node:crypto';
import { markDose } from '../medications/dose-mutations';
import { readDoses } from '../medications/doses';
import { markMissedDoses } from '../medications/missed-doses';
import { addMedication, editMedication } from '../medications/mutations';
import { listDoseReminders } from '../medications/reminders';
import { addDays } from '../time/local-date';
import { toInstant, toLocalDateTime } from '../time/zoned-time';
import { createTestCircle } from './test-circle';

export const TODAY = '2027-01-07';
export const TOMORROW = addDays(TODAY, 1);

export function getInstant(time, date = TODAY) {
    return toInstant(date, time, 'Asia/Jerusalem');
}

/** A test circle with one medication, added at `createdTime` on `TODAY`. */
export function createMedicationCircle(fields = {}, createdTime = '06:00') {
    const circle = createTestCircle({ now: getInstant(createdTime) });
    const medicationId = randomUUID();
    const { error } = circle.applyMutation('admin', addMedication, {
        id: medicationId,
        name: 'Ramipril',
        doseText: '5 mg',
        times: ['08:00'],
        ...fields,
    });
    if (error) throw error;

    const listDoses = (from = TODAY, to = from) =>
        circle.runReader(
            readDoses({ from, to, timezone: circle.timezone, now: circle.now }),
        );
    return Object.assign(circle, {
        medicationId,
        listDoses,
        setClock(time, date = TODAY) {
            circle.now = getInstant(time, date);
        },
        /** Returns lines such as `08:00 5 mg pending`. */
        describeDoses: (date = TODAY) =>
            listDoses(date).map(
                ({ scheduledAt, doseText, state }) =>
                    `${toLocalDateTime(scheduledAt, circle.timezone).time} ${doseText} ${state}`,
            ),
        editMedication: (patch) =>
            circle.applyMutation('family', editMedication, {
                id: medicationId,
                ...patch,
            }),
        markDose: (role, input = {}, mutationId?) =>
            circle.applyMutation(
                role,
                markDose,
                {
                    medicationId,
                    date: TODAY,
                    time: '08:00',
                    state: 'given',
                    ...input,
                },
                mutationId,
            ),
        runSweep: () =>
            circle.storeOutcome(
                circle.runReader(markMissedDoses(getInstant('00:00'), circle)),
            ),
        listReminders: (until = getInstant('23:59')) =>
            circle.runReader(
                listDoseReminders({
                    member: circle.getRecord(
                        'member',
                        circle.userIds.caregiver,
                    ),
                    timezone: circle.timezone,
                    now: circle.now,
                    until,
                }),
            ),
    });
}
