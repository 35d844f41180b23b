import { groupBy } from '../collections';
import { deriveId } from '../ids';
import type { NotificationRequest } from '../notifications/notification';
import type { Role } from '../permissions';
import type { MutationContext } from '../sync/mutation';
import { listRecords, type RecordReader } from '../sync/reads';
import { MINUTE_MS, MINUTES_PER_DAY } from '../time/local-date';
import { addMinutes, toLocalDate, type Instant } from '../time/zoned-time';
import { getEffectiveState, listGivenMarks } from './marks';
import {
    buildAsNeededText,
    buildAsNeededUndoneText,
    buildCorrectionText,
    buildDuplicateCorrectionText,
    buildDuplicateText,
    buildMarkedText,
    buildMissedText,
    buildTimeLabel,
    buildUndoneText,
    EARLIER_MISSED_TEXT,
} from './notification-texts';
import type { DoseEvent, MarkState, Medication } from './records';

const RECIPIENT_ROLES: readonly Role[] = ['admin', 'family'];
const SEPARATE_ALERT_MAX_AGE_MINUTES = MINUTES_PER_DAY;

function getRequestFields(
    scheduledAt: Instant,
    timezone: string,
): Pick<NotificationRequest, 'category' | 'roles' | 'path'> {
    return {
        category: 'missedDose',
        roles: RECIPIENT_ROLES,
        path: `/today?date=${toLocalDate(scheduledAt, timezone)}`,
    };
}

function readDosesAt(
    scheduledAt: Instant,
    timezone: string,
): RecordReader<DoseEvent[]> {
    const date = toLocalDate(scheduledAt, timezone);
    return listRecords('doseEvent', {
        from: date,
        to: date,
        where: { scheduledAt },
    });
}

/** Part of a deduplication key, so that the mark after an undo is announced. */
function countRetractions(doses: readonly DoseEvent[]): number {
    return doses
        .flatMap(({ marks }) => marks)
        .filter(({ retractedAt }) => retractedAt).length;
}

function countMarks(doses: readonly DoseEvent[]): number {
    return doses.flatMap(({ marks }) => marks).length;
}

/** Builds one alert per scheduled time of `doses`, which are in time order. After downtime, those older than 24 hours share one. */
export function buildMissedNotifications(
    doses: readonly DoseEvent[],
    now: Instant,
    timezone: string,
): NotificationRequest[] {
    const cutoff = addMinutes(now, -SEPARATE_ALERT_MAX_AGE_MINUTES);
    const earliest = doses[0]?.scheduledAt ?? cutoff;
    const groups = groupBy(doses, ({ scheduledAt }) =>
        scheduledAt < cutoff ? earliest : scheduledAt,
    );
    return [...groups].map(([scheduledAt, group]) => {
        const time = buildTimeLabel(scheduledAt, now, timezone);
        return {
            ...getRequestFields(scheduledAt, timezone),
            // The mark count distinguishes a dose that is missed again after an undo.
            deduplicationKey: `dose.missed:${deriveId(scheduledAt, ...group.map(({ id, marks }) => `${id}:${marks.length}`))}`,
            text:
                scheduledAt < cutoff
                    ? EARLIER_MISSED_TEXT
                    : buildMissedText(time),
        };
    });
}

/** True for a dose that was marked after its missed-dose alert, until the next sweep. */
export function isAwaitingCorrection(dose: DoseEvent): boolean {
    return dose.isAlerted && dose.actedAt !== null;
}

/** Omits the doses of deleted medications, which can no longer be marked. */
function selectLiveDoses(
    doses: readonly DoseEvent[],
    medications: readonly Medication[],
): DoseEvent[] {
    const medicationIds = new Set(medications.map(({ id }) => id));
    return doses.filter(({ medicationId }) => medicationIds.has(medicationId));
}

/** Builds one correction per scheduled time at which some of the alerted `doseEvents` are marked and others are still missed. */
export function buildPartialCorrections(
    doseEvents: readonly DoseEvent[],
    medications: readonly Medication[],
    now: Instant,
    timezone: string,
): NotificationRequest[] {
    const groups = groupBy(doseEvents, ({ scheduledAt }) => scheduledAt);
    return [...groups].flatMap(([scheduledAt, doses]) => {
        const group = doses.filter(({ isAlerted }) => isAlerted);
        const skippedCount = doses.filter(
            ({ state }) => state === 'skipped',
        ).length;
        const [dose, ...others] = selectLiveDoses(
            group.filter(isAwaitingCorrection),
            medications,
        );
        const missedDoses = group.filter(({ state }) => state === 'missed');
        if (!dose?.actedBy || missedDoses.length === 0) return [];
        const hasOtherMissedDose =
            selectLiveDoses(missedDoses, medications).length > 0;
        return {
            ...getRequestFields(scheduledAt, timezone),
            category: 'doseCorrected',
            actorId: others.every(({ actedBy }) => actedBy === dose.actedBy)
                ? dose.actedBy
                : undefined,
            // If the other medications were deleted before the last mark, that mark has already used the second key.
            deduplicationKey: hasOtherMissedDose
                ? `dose.partlyCorrected:${scheduledAt}:${skippedCount}:${countRetractions(doses)}`
                : `dose.corrected:${scheduledAt}:${countMarks(doses)}`,
            text: buildCorrectionText({
                time: buildTimeLabel(scheduledAt, now, timezone),
                states: [dose, ...others].map(getEffectiveState),
                hasOtherMissedDose,
            }),
        };
    });
}

/**
 * Builds the notification for a new mark with `state`; `dose` does not include that mark. Doses of one time share a
 * notification of each kind. Returns null while another alerted dose of that time is unmarked: the last mark or
 * `buildPartialCorrections` then covers this one.
 */
export function* buildMarkNotification(
    dose: DoseEvent,
    state: MarkState,
    { actor, now, timezone }: MutationContext,
): RecordReader<NotificationRequest | null> {
    const { id, scheduledAt } = dose;
    const time = buildTimeLabel(scheduledAt, now, timezone);
    const request = getRequestFields(scheduledAt, timezone);
    const doses = yield* readDosesAt(scheduledAt, timezone);

    if (listGivenMarks(dose).length > 0) {
        // Only the marks of one synchronization share an alert: the family may already have read an earlier one.
        const arrivalMinute = Math.floor(Date.parse(now) / MINUTE_MS);
        return {
            ...request,
            category: 'duplicateDose',
            path: `/doses/${dose.date}/${id}`,
            deduplicationKey: `dose.duplicate:${scheduledAt}:${actor.id}:${arrivalMinute}:${countRetractions(doses)}`,
            text: buildDuplicateText(time),
        };
    }
    if (!dose.isAlerted) {
        // A mark that reverses an announced state is announced too.
        const reversalCount = dose.marks.filter(
            (mark) => mark.state !== state,
        ).length;
        return {
            ...request,
            category: state === 'given' ? 'doseMarked' : 'doseSkipped',
            actorId: actor.id,
            deduplicationKey: `dose.marked:${scheduledAt}:${state}:${reversalCount}:${countRetractions(doses)}`,
            text: buildMarkedText(state, time),
        };
    }

    const otherDoses = selectLiveDoses(
        doses.filter((other) => other.isAlerted && other.id !== id),
        yield* listRecords('medication'),
    );
    if (otherDoses.some(({ actedAt }) => !actedAt)) return null;
    return {
        ...request,
        category: 'doseCorrected',
        actorId: actor.id,
        deduplicationKey: `dose.corrected:${scheduledAt}:${countMarks(doses) + 1}`,
        text: buildCorrectionText({
            time,
            states: [state, ...otherDoses.map(getEffectiveState)],
        }),
    };
}

/**
 * Builds the notification for the retraction of a mark with `state`, which turned `dose` into `updatedDose`.
 * A duplicate alert is corrected once no dose of that time has two Givens.
 */
export function* buildRetractionNotifications(
    dose: DoseEvent,
    updatedDose: DoseEvent,
    state: MarkState,
    { actor, now, timezone, mutationId }: MutationContext,
): RecordReader<NotificationRequest[]> {
    const { id, scheduledAt } = dose;
    const time = buildTimeLabel(scheduledAt, now, timezone);
    const request = {
        ...getRequestFields(scheduledAt, timezone),
        deduplicationKey: `dose.retracted:${mutationId}`,
    };
    if (getEffectiveState(dose) !== getEffectiveState(updatedDose)) {
        return [
            {
                ...request,
                category: 'doseUndone',
                actorId: actor.id,
                coalescingMinutes: 1,
                text:
                    dose.time === null
                        ? buildAsNeededUndoneText(time)
                        : buildUndoneText(state, time),
            },
        ];
    }
    if (
        listGivenMarks(dose).length !== 2 ||
        listGivenMarks(updatedDose).length !== 1
    )
        return [];
    const doses = yield* readDosesAt(scheduledAt, timezone);
    return doses.some(
        (other) => other.id !== id && listGivenMarks(other).length > 1,
    )
        ? []
        : [
              {
                  ...request,
                  category: 'doseCorrected',
                  text: buildDuplicateCorrectionText(time),
              },
          ];
}

export function buildAsNeededNotification(
    { id, scheduledAt }: DoseEvent,
    { actor, now, timezone }: MutationContext,
): NotificationRequest {
    return {
        ...getRequestFields(scheduledAt, timezone),
        category: 'doseMarked',
        actorId: actor.id,
        deduplicationKey: `dose.marked:${id}`,
        text: buildAsNeededText(buildTimeLabel(scheduledAt, now, timezone)),
    };
}
