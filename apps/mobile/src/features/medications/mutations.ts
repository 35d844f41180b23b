import { pickChangedFields } from '@marva/domain/collections';
import {
    giveAsNeededDose,
    markDose,
    moveDose,
} from '@marva/domain/medications/dose-mutations';
import {
    correctDoseTime,
    undoDoseMark,
} from '@marva/domain/medications/mark-mutations';
import {
    addMedication,
    editMedication,
    medicationDeletion,
    setMedicationStatus,
} from '@marva/domain/medications/mutations';
import type {
    DoseMark,
    MedicationStatus,
} from '@marva/domain/medications/records';
import { findOpenInterruption } from '@marva/domain/medications/schedule';
import { pickExpectedValues } from '@marva/domain/sync/edit-conflict';
import type { InputOf } from '@marva/domain/sync/mutation';
import { getNow } from '../../lib/clock';
import { playLightHaptic } from '../../lib/haptics';
import { deleteWithUndo, submitMutation } from '../sync/mutations';
import type { Dose, Medication } from './queries';

export type MedicationInput = InputOf<typeof addMedication>;
type MarkDetails = Pick<InputOf<typeof markDose>, 'state' | 'actedAt' | 'note'>;

/** Adds a medication, or edits the fields of `original` that `input` changes. */
export function saveMedication(
    input: MedicationInput,
    original?: Medication,
): Promise<void> {
    const changedAt = getNow();
    if (!original)
        return submitMutation(addMedication, { ...input, changedAt });
    const patch = pickChangedFields(original, input, [
        ['frequency', 'times', 'repeatDays', 'intervalDays'],
    ]);
    return submitMutation(editMedication, {
        ...patch,
        expectedValues: pickExpectedValues(original, patch),
        id: original.id,
        changedAt,
    });
}

export function saveMedicationStatus(
    medication: Medication,
    status: MedicationStatus,
): Promise<void> {
    return submitMutation(setMedicationStatus, {
        id: medication.id,
        status,
        interruptionId: findOpenInterruption(medication)?.id ?? null,
        changedAt: getNow(),
    });
}

export function deleteMedication(id: string, message: string): Promise<void> {
    return deleteWithUndo(medicationDeletion, id, message);
}

export function getDoseSlot({
    medicationId,
    date,
    time,
}: Dose): Pick<InputOf<typeof markDose>, 'medicationId' | 'date' | 'time'> {
    return { medicationId, date, time: time ?? '' };
}

export function getMarkReference(
    { medicationId, date }: Dose,
    mark: DoseMark,
): InputOf<typeof undoDoseMark> {
    return { medicationId, date, markId: mark.id, retractedAt: getNow() };
}

export async function saveDoseMark(
    dose: Dose,
    details: MarkDetails,
): Promise<void> {
    await submitMutation(markDose, {
        ...details,
        ...getDoseSlot(dose),
        doseText: dose.doseText,
        recordedAt: getNow(),
    });
    playLightHaptic();
}

export async function saveAsNeededDose(
    input: InputOf<typeof giveAsNeededDose>,
): Promise<void> {
    await submitMutation(giveAsNeededDose, { ...input, recordedAt: getNow() });
    playLightHaptic();
}

export function saveDoseMove(input: InputOf<typeof moveDose>): Promise<void> {
    return submitMutation(moveDose, { ...input, movedAt: getNow() });
}

export function saveDoseTime(
    input: InputOf<typeof correctDoseTime>,
): Promise<void> {
    return submitMutation(correctDoseTime, input);
}

export function undoMark(dose: Dose, mark: DoseMark): Promise<void> {
    return submitMutation(undoDoseMark, getMarkReference(dose, mark));
}
