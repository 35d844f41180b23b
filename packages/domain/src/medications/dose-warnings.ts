import type { Instant } from '../time/zoned-time';
import { findLastGivenDose, findRecentGivenMark, isEarly } from './daily-doses';
import { listGivenMarks } from './marks';
import type { DoseEvent, DoseMark, Interruption, Medication } from './records';
import { findDoseChangeTime, findOpenInterruption } from './schedule';

export interface DoseContext {
    medications: readonly Medication[];
    doseEvents: readonly DoseEvent[];
    now: Instant;
}

/** What to know before giving an unmarked dose, besides its state. */
interface DoseWarnings {
    interruption?: Interruption;
    /** The medication's current dose text, if it differs from that of the dose. */
    changedDoseText?: string;
    previousDoseText?: string;
    recentMark?: DoseMark;
}

/** Returns the dose text of the last Given, until `medication` has been given with the text that replaced it. */
export function findPreviousDoseText(
    medication: Medication,
    doseEvents: readonly DoseEvent[],
): string | undefined {
    const changedAt = findDoseChangeTime(medication);
    if (!changedAt) return undefined;
    const { id, doseText } = medication;
    const doses = doseEvents.filter(({ medicationId }) => medicationId === id);
    const lastText = findLastGivenDose(doses)?.mark.doseText;
    const isGivenSince = doses
        .flatMap(listGivenMarks)
        .some(
            (mark) =>
                mark.doseText === doseText && mark.recordedAt >= changedAt,
        );
    return isGivenSince || lastText === doseText ? undefined : lastText;
}

export function findDoseWarnings(
    dose: DoseEvent,
    { medications, doseEvents, now }: DoseContext,
): DoseWarnings {
    const medication = medications.find(({ id }) => id === dose.medicationId);
    if (!medication) return {};
    const isCurrent = medication.doseText === dose.doseText;
    const previousDoseText = isCurrent
        ? findPreviousDoseText(medication, doseEvents)
        : undefined;
    if (isEarly(dose, now)) return { previousDoseText };
    return {
        interruption: findOpenInterruption(medication),
        changedDoseText: isCurrent ? undefined : medication.doseText,
        previousDoseText,
        recentMark: findRecentGivenMark(doseEvents, medication.id, now),
    };
}

/** True for an unmarked dose of an active medication, from two hours before its time. */
export function isDue(
    dose: DoseEvent,
    { medications, now }: DoseContext,
): boolean {
    return (
        !dose.actedAt &&
        !isEarly(dose, now) &&
        medications.some(({ id, active }) => active && id === dose.medicationId)
    );
}

/** Selects the `doses` that one action may mark: each is due, has no warning and is the only due dose of its medication. */
export function selectBatchDoses<Dose extends DoseEvent>(
    doses: readonly Dose[],
    context: DoseContext,
): Dose[] {
    const dueDoses = doses.filter((dose) => isDue(dose, context));
    return dueDoses.filter(
        (dose) =>
            !Object.values(findDoseWarnings(dose, context)).some(Boolean) &&
            !dueDoses.some(
                (other) =>
                    other !== dose && other.medicationId === dose.medicationId,
            ),
    );
}
