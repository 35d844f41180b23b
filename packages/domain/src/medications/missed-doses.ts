import { putRecord, type MutationOutcome } from '../sync/mutation';
import { listRecords, type RecordReader } from '../sync/reads';
import { resolveActionTime } from '../time/action-time';
import { addDays } from '../time/local-date';
import {
    addMinutes,
    getDayStart,
    toLocalDate,
    type Instant,
} from '../time/zoned-time';
import { getDeadline, listDoses, MISSED_AFTER_MINUTES } from './doses';
import {
    buildMissedNotifications,
    buildPartialCorrections,
    isAwaitingCorrection,
} from './notifications';
import { getMedicationStatus } from './schedule';

interface MissedDoseOutcome extends MutationOutcome {
    /** No dose becomes missed before this instant; null if none is scheduled. */
    nextCheckAt: Instant | null;
}

/** Stores as missed the unmarked doses whose deadline passed between `since` (at most 90 days ago) and `now`, and completes the corrections of earlier alerts. */
export function* markMissedDoses(
    since: Instant,
    { now, timezone }: { now: Instant; timezone: string },
): RecordReader<MissedDoseOutcome> {
    const from = toLocalDate(
        addMinutes(resolveActionTime(since, now), -MISSED_AFTER_MINUTES),
        timezone,
    );
    const today = toLocalDate(now, timezone);
    const medications = yield* listRecords('medication');
    const doseEvents = yield* listRecords('doseEvent', {
        from: addDays(from, -1),
    });
    const doses = listDoses(medications, doseEvents, {
        from,
        to: today,
        timezone,
        now,
    });

    const storedMissedIds = new Set(
        doseEvents
            .filter(({ state }) => state === 'missed')
            .map(({ id }) => id),
    );
    const notifyingIds = new Set(
        medications
            .filter(({ notifyOnMiss }) => notifyOnMiss)
            .map(({ id }) => id),
    );
    const missedDoses = doses
        .filter(
            ({ id, state }) => state === 'missed' && !storedMissedIds.has(id),
        )
        .map((dose) => ({
            ...dose,
            isAlerted: notifyingIds.has(dose.medicationId),
        }));

    const hasSchedule = medications.some(
        (medication) =>
            medication.times.length > 0 &&
            getMedicationStatus(medication, today) === 'active',
    );
    const nextDoseAt =
        doses.find(({ state }) => state === 'pending')?.scheduledAt ??
        (hasSchedule ? getDayStart(addDays(today, 1), timezone) : null);
    const correctedDoses = doseEvents
        .filter(isAwaitingCorrection)
        .map((dose) => ({ ...dose, isAlerted: false }));
    return {
        writes: [...missedDoses, ...correctedDoses].map((dose) =>
            putRecord('doseEvent', dose),
        ),
        notifications: [
            ...buildPartialCorrections(doseEvents, medications, now, timezone),
            ...buildMissedNotifications(
                missedDoses.filter(({ isAlerted }) => isAlerted),
                now,
                timezone,
            ),
        ],
        nextCheckAt: nextDoseAt && getDeadline(nextDoseAt),
    };
}
