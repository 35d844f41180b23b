import { addMinutes, toLocalDate, type Instant } from '../time/zoned-time';
import type { DeletedMedication, Medication } from './records';
import {
    findOpenInterruption,
    isCurrentMedication,
    isSameText,
} from './schedule';

const RECENT_REMOVAL_MINUTES = 48 * 60;

export const REMOVAL_KINDS = ['stopped', 'deleted'] as const;

interface Removal {
    medication: Medication;
    kind: (typeof REMOVAL_KINDS)[number];
    removedAt: Instant;
}

/** A past end date counts as a stop. A deletion counts only if `medication` was current at the time. */
function findRemoval(
    medication: Medication | DeletedMedication,
    timezone: string,
): Removal | undefined {
    const isCurrentAt = (instant: Instant): boolean =>
        isCurrentMedication(medication, toLocalDate(instant, timezone));
    const interruption = findOpenInterruption(medication);
    const stoppedAt =
        interruption?.status === 'stopped'
            ? interruption.from
            : medication.changedAt;
    if (!isCurrentAt(stoppedAt))
        return { medication, kind: 'stopped', removedAt: stoppedAt };
    return 'deletedAt' in medication && isCurrentAt(medication.deletedAt)
        ? { medication, kind: 'deleted', removedAt: medication.deletedAt }
        : undefined;
}

/** Lists the medications that were stopped or deleted in the last 48 hours, unless a current one has the same label, times and days. */
export function listRecentRemovals(
    medications: readonly Medication[],
    deletedMedications: readonly DeletedMedication[],
    now: Instant,
    timezone: string,
): Removal[] {
    const today = toLocalDate(now, timezone);
    const cutoff = addMinutes(now, -RECENT_REMOVAL_MINUTES);
    return [...medications, ...deletedMedications]
        .flatMap((medication) => findRemoval(medication, timezone) ?? [])
        .filter(
            ({ medication, removedAt }) =>
                removedAt > cutoff &&
                !medications.some(
                    (other) =>
                        isSameText(other.name, medication.name) &&
                        isSameText(other.doseText, medication.doseText) &&
                        other.times.join() === medication.times.join() &&
                        other.repeatDays.join() ===
                            medication.repeatDays.join() &&
                        isCurrentMedication(other, today),
                ),
        );
}
