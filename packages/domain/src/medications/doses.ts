import { sortBy } from '../collections';
import { deriveId } from '../ids';
import { listRecords, type RecordReader } from '../sync/reads';
import {
    addDays,
    listDates,
    type LocalDate,
    type LocalTime,
} from '../time/local-date';
import {
    addMinutes,
    getDayStart,
    toInstant,
    type Instant,
} from '../time/zoned-time';
import type { DoseEvent, Medication } from './records';
import {
    getLabel,
    getRevision,
    isInterrupted,
    listScheduleTimes,
} from './schedule';

export const MISSED_AFTER_MINUTES = 60;

/** Inclusive local dates in `timezone`. */
interface DoseRange {
    from: LocalDate;
    to: LocalDate;
    timezone: string;
    /** An unmarked dose whose deadline is not after `now` is listed as missed. */
    now: Instant;
}

export function getDoseId(
    medicationId: string,
    date: LocalDate,
    time: LocalTime,
): string {
    return deriveId(medicationId, date, time);
}

/** The instant at which an unmarked dose becomes missed. */
export function getDeadline(scheduledAt: Instant): Instant {
    return addMinutes(scheduledAt, MISSED_AFTER_MINUTES);
}

export function buildDose(
    medication: Medication,
    slot: Pick<DoseEvent, 'id' | 'date' | 'time' | 'scheduledAt'>,
): DoseEvent {
    return {
        ...slot,
        ...getLabel(medication, slot.scheduledAt),
        medicationId: medication.id,
        state: 'pending',
        actedBy: null,
        actedAt: null,
        note: null,
        marks: [],
        movedBy: null,
        isAlerted: false,
    };
}

function getSlotKey(
    medicationId: string,
    date: LocalDate,
    time: LocalTime | null,
): string {
    return `${medicationId}|${date}|${time}`;
}

/** A pause or a stop also cancels a dose that is due but not yet missed. */
export function isCancelled(
    medication: Medication,
    scheduledAt: Instant,
): boolean {
    return (
        addMinutes(scheduledAt, 1) <= medication.createdAt ||
        isInterrupted(medication, scheduledAt) ||
        isInterrupted(medication, getDeadline(scheduledAt))
    );
}

/**
 * Lists the doses whose `scheduledAt` is within `range`, in time order: every marked dose, whatever became of its
 * medication, and every scheduled one, with or without a record.
 */
export function listDoses<Stored extends DoseEvent>(
    medications: readonly Medication[],
    doseEvents: readonly Stored[],
    { from, to, timezone, now }: DoseRange,
): (Stored | DoseEvent)[] {
    const start = getDayStart(from, timezone);
    const end = getDayStart(addDays(to, 1), timezone);
    const isInRange = (instant: Instant): boolean =>
        instant >= start && instant < end;
    // A slot of a revision in another timezone can fall on another date: UTC offsets differ by up to 26 hours.
    const [paddedFrom, paddedTo] = [addDays(from, -2), addDays(to, 2)];
    const paddedDates = listDates(paddedFrom, paddedTo);

    const doses: (Stored | DoseEvent)[] = doseEvents.filter(
        (dose) => dose.actedAt !== null && isInRange(dose.scheduledAt),
    );
    const storedBySlot = new Map(
        doseEvents
            .filter(({ date }) => date >= paddedFrom && date <= paddedTo)
            .map((dose) => [
                getSlotKey(dose.medicationId, dose.date, dose.time),
                dose,
            ]),
    );
    for (const medication of medications) {
        for (const date of paddedDates) {
            const revision = getRevision(medication, date);
            if (revision.timezone === timezone && (date < from || date > to))
                continue;
            for (const time of listScheduleTimes(revision, date)) {
                const stored = storedBySlot.get(
                    getSlotKey(medication.id, date, time),
                );
                if (stored?.actedAt) continue;
                const scheduledAt =
                    stored?.scheduledAt ??
                    toInstant(date, time, revision.timezone);
                if (
                    !isInRange(scheduledAt) ||
                    isCancelled(medication, scheduledAt)
                )
                    continue;
                const deadline = getDeadline(scheduledAt);
                doses.push({
                    ...(stored ??
                        buildDose(medication, {
                            id: getDoseId(medication.id, date, time),
                            date,
                            time,
                            scheduledAt,
                        })),
                    ...getLabel(medication, deadline),
                    state:
                        stored?.state === 'missed' || deadline <= now
                            ? 'missed'
                            : 'pending',
                });
            }
        }
    }
    return sortBy(doses, (dose) => dose.scheduledAt + dose.name + dose.id);
}

/** `listDoses` over a circle's stored records. */
export function* readDoses(range: DoseRange): RecordReader<DoseEvent[]> {
    const medications = yield* listRecords('medication');
    const doseEvents = yield* listRecords('doseEvent', {
        from: addDays(range.from, -1),
        to: addDays(range.to, 1),
    });
    return listDoses(medications, doseEvents, range);
}
