import { deriveId } from '@marva/domain/ids';
import {
    giveAsNeededDose,
    markDose,
} from '@marva/domain/medications/dose-mutations';
import { readDoses } from '@marva/domain/medications/doses';
import {
    addMedication,
    setMedicationStatus,
} from '@marva/domain/medications/mutations';
import type { InputOf } from '@marva/domain/sync/mutation';
import {
    addDays,
    countDaysBetween,
    getWeekday,
} from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { sweepMissedDoses } from '@marva/server/modules/medications/missed-dose-sweep';
import { runReader } from '@marva/server/sync/record-store';
import type { Demo } from './demo';

const HISTORY_DAYS = 30;
const SATURDAY = 6;

const MEDICATIONS: Omit<InputOf<typeof addMedication>, 'id'>[] = [
    { name: 'Ramipril', doseText: '5 mg', times: ['08:00'] },
    {
        name: 'Metformin',
        doseText: '500 mg, with food',
        times: ['13:00', '19:00'],
    },
    { name: 'Atorvastatin', doseText: '20 mg', times: ['21:00'] },
    {
        name: 'Vitamin D',
        doseText: '5 drops',
        frequency: 'weekdays',
        repeatDays: [0, 3],
        times: ['08:00'],
        notifyOnMiss: false,
    },
    {
        name: 'Paracetamol',
        doseText: '500 mg, for pain',
        frequency: 'asNeeded',
    },
    { name: 'Enoxaparin', doseText: '40 mg injection', times: ['18:00'] },
];

function getMedicationId(name: string): string {
    return deriveId('demo-medication', name);
}

async function seedDoseMarks(demo: Demo): Promise<void> {
    const { context, today, timezone, now } = demo;
    const doses = await runReader(
        context.db,
        demo,
        readDoses({
            from: addDays(today, -HISTORY_DAYS),
            to: today,
            timezone,
            now,
        }),
    );
    for (const { medicationId, date, time, scheduledAt } of doses) {
        const actedAt = addMinutes(scheduledAt, demo.pickInteger(-4, 14));
        const ageDays = countDaysBetween(date, today);
        if (!time || actedAt > now || (ageDays === 9 && time === '19:00'))
            continue;
        const isSkipped = ageDays === 2 && time === '19:00';
        await demo.submitMutation(
            getWeekday(date) === SATURDAY ? 'admin' : 'caregiver',
            markDose,
            {
                medicationId,
                date,
                time,
                state: isSkipped ? 'skipped' : 'given',
                note: isSkipped ? 'Fasting for a blood test' : null,
            },
            actedAt,
        );
    }
}

export async function seedMedications(demo: Demo): Promise<void> {
    for (const medication of MEDICATIONS)
        await demo.submitMutation(
            'admin',
            addMedication,
            { ...medication, id: getMedicationId(medication.name) },
            demo.getInstant(-HISTORY_DAYS, '07:00'),
        );
    await demo.submitMutation(
        'admin',
        setMedicationStatus,
        { id: getMedicationId('Enoxaparin'), status: 'stopped' },
        demo.getInstant(-24, '10:30'),
    );
    await seedDoseMarks(demo);
    for (const dayOffset of [-6, -3, -1]) {
        await demo.submitMutation(
            'caregiver',
            giveAsNeededDose,
            {
                id: deriveId('demo-as-needed-dose', String(dayOffset)),
                medicationId: getMedicationId('Paracetamol'),
                note: 'Hip pain after the walk',
            },
            demo.getInstant(dayOffset, '17:20'),
        );
    }
    const missedAt = demo.getInstant(-9, '20:00');
    await sweepMissedDoses({
        ...demo.context,
        clock: { getNow: () => missedAt },
    });
}
