import {
    giveAsNeededDose,
    markDose,
    moveDose,
} from '@marva/domain/medications/dose-mutations';
import { listDoses } from '@marva/domain/medications/doses';
import {
    correctDoseTime,
    undoDoseMark,
} from '@marva/domain/medications/mark-mutations';
import { listActiveMarks } from '@marva/domain/medications/marks';
import {
    addMedication,
    editMedication,
    medicationDeletion,
    setMedicationStatus,
} from '@marva/domain/medications/mutations';
import { expect } from 'vitest';
import { buildDeletionActions } from '../deletion-actions';

const TIMES = ['00:30', '08:00', '13:00', '16:00', '20:00', '23:30'];

const pickTimes = (random) => [random.pickItem(TIMES), random.pickItem(TIMES)];

function pickSlot({ random, listRecords, today, timezone, now }) {
    const doses = listDoses(
        listRecords('medication'),
        listRecords('doseEvent'),
        { from: today, to: today, timezone, now },
    );
    const dose = random.pickItem(doses.filter(({ time }) => time !== null));
    return (
        dose && {
            medicationId: dose.medicationId,
            date: dose.date,
            time: dose.time,
        }
    );
}

function pickMark({ random, pickRecord, now }) {
    const dose = pickRecord('doseEvent');
    const mark = dose && random.pickItem(listActiveMarks(dose));
    return (
        mark && {
            medicationId: dose.medicationId,
            date: dose.date,
            markId: mark.id,
            retractedAt: now,
        }
    );
}

const buildMarkAction = (state) => ({
    mutation: markDose,
    buildInput(scene) {
        const slot = pickSlot(scene);
        return slot && { ...slot, state, recordedAt: scene.now };
    },
});

export const actions = [
    {
        mutation: addMedication,
        buildInput: ({ random, createId, now }) => ({
            id: createId(),
            name: `Medication ${random.pickInteger(1, 999)}`,
            doseText: '5 mg',
            frequency: random.pickBoolean(0.25) ? 'asNeeded' : 'daily',
            times: pickTimes(random),
            changedAt: now,
        }),
    },
    {
        mutation: editMedication,
        buildInput({ random, pickRecord, now }) {
            const medication = pickRecord('medication');
            const patch = random.pickItem([
                { times: pickTimes(random) },
                { doseText: `${random.pickInteger(1, 99)} mg` },
            ]);
            return (
                medication && { id: medication.id, changedAt: now, ...patch }
            );
        },
    },
    {
        mutation: setMedicationStatus,
        buildInput({ random, pickRecord, now }) {
            const medication = pickRecord('medication');
            return (
                medication && {
                    id: medication.id,
                    status: medication.active
                        ? random.pickItem(['paused', 'stopped'])
                        : 'active',
                    changedAt: now,
                }
            );
        },
    },
    ...buildDeletionActions('medication', medicationDeletion),
    ...['given', 'given', 'given', 'skipped'].map(buildMarkAction),
    {
        mutation: giveAsNeededDose,
        buildInput({ random, listRecords, createId, now }) {
            const medication = random.pickItem(
                listRecords('medication').filter(
                    ({ frequency }) => frequency === 'asNeeded',
                ),
            );
            return (
                medication && {
                    id: createId(),
                    medicationId: medication.id,
                    recordedAt: now,
                }
            );
        },
    },
    {
        mutation: moveDose,
        buildInput(scene) {
            const slot = pickSlot(scene);
            return (
                slot && {
                    ...slot,
                    toTime: scene.random.pickItem(['18:15', '23:55']),
                    movedAt: scene.now,
                }
            );
        },
    },
    { mutation: undoDoseMark, buildInput: pickMark },
    {
        mutation: correctDoseTime,
        buildInput(scene) {
            const reference = pickMark(scene);
            return reference && { ...reference, actedAt: scene.now };
        },
    },
];

export function checkInvariants({ listRecords, mutations }) {
    const doses = listRecords('doseEvent');
    for (const dose of doses) {
        const actorIds = listActiveMarks(dose).map((mark) => mark.actedBy);
        expect(dose.actedBy, 'the first active mark wins').toBe(
            actorIds[0] ?? null,
        );
        expect(new Set(actorIds).size, 'one active mark per member').toBe(
            actorIds.length,
        );
    }
    const medicationIds = new Set(
        listRecords('medication').map(({ id }) => id),
    );
    for (const { name, input, userId, errorCode } of mutations) {
        if (
            name !== markDose.name ||
            input.state !== 'given' ||
            errorCode === 'no_access' ||
            !medicationIds.has(input.medicationId)
        )
            continue;
        const marks = doses
            .filter(
                (dose) =>
                    dose.medicationId === input.medicationId &&
                    dose.date === input.date,
            )
            .flatMap((dose) => dose.marks);
        expect(marks, 'every Given is stored on its date').toContainEqual(
            expect.objectContaining({ state: 'given', actedBy: userId }),
        );
    }
}
