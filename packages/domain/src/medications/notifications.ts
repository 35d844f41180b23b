import { groupBy } from '../collections';
import { deriveId } from '../ids';
import type { NotificationRequest } from '../notifications/notification';
import type { Role } from '../permissions';
import type { MutationContext } from '../sync/mutation';
import { listRecords, type RecordReader } from '../sync/reads';
import { MINUTE_MS, MINUTES_PER_DAY } from '../time/local-date';
import {
    addMinutes,
    toLocalDate,
    toLocalDateTime,
    type Instant,
} from '../time/zoned-time';
import { listGivenMarks } from './marks';
import {
    buildCorrectionText,
    buildDuplicateCorrectionText,
    buildDuplicateText,
    buildMarkedText,
    buildMissedText,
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
        const { time } = toLocalDateTime(scheduledAt, timezone);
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
export function selectLiveDoses(
    doses: readonly DoseEvent[],
    medications: readonly Medication[],
): DoseEvent[] {
    const medicationIds = new Set(medications.map(({ id }) => id));
    return doses.filter(({ medicationId }) => medicationIds.has(medicationId));
}

/** Builds one correction per scheduled time at which some of the alerted `doseEvents` are marked and others are still missed. */
export function buildPartialCorrections(
    doseEvents: readonly DoseEvent[],
    timezone: string,
): NotificationRequest[] {
    const groups = groupBy(
        doseEvents.filter(({ isAlerted }) => isAlerted),
        ({ scheduledAt }) => scheduledAt,
    );
    return [...groups].flatMap(([scheduledAt, group]) => {
        const [dose, ...others] = group.filter(isAwaitingCorrection);
        if (!dose?.actedBy || !group.some(({ state }) => state === 'missed'))
            return [];
        return {
            ...getRequestFields(scheduledAt, timezone),
            category: 'doseCorrected',
            actorId: others.every(({ actedBy }) => actedBy === dose.actedBy)
                ? dose.actedBy
                : undefined,
            deduplicationKey: `dose.partlyCorrected:${scheduledAt}`,
            text: buildCorrectionText({
                time: toLocalDateTime(scheduledAt, timezone).time,
                state: listGivenMarks(dose).length > 0 ? 'given' : 'skipped',
                doseCount: others.length + 1,
                hasOtherMissedDose: true,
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
    { actor, now, timezone, mutationId }: MutationContext,
): RecordReader<NotificationRequest | null> {
    const { id, scheduledAt } = dose;
    const { date, time } = toLocalDateTime(scheduledAt, timezone);
    const request = getRequestFields(scheduledAt, timezone);

    if (listGivenMarks(dose).length > 0) {
        // Only the marks of one synchronization share an alert: the family may already have read an earlier one.
        const arrivalMinute = Math.floor(Date.parse(now) / MINUTE_MS);
        return {
            ...request,
            category: 'duplicateDose',
            deduplicationKey: `dose.duplicate:${scheduledAt}:${actor.id}:${arrivalMinute}`,
            text: buildDuplicateText(time),
        };
    }
    if (!dose.isAlerted)
        return buildMarkedNotification(dose, state, { actor, timezone });

    const alertedDoses = selectLiveDoses(
        yield* listRecords('doseEvent', {
            from: date,
            to: date,
            where: { scheduledAt, isAlerted: true },
        }),
        yield* listRecords('medication'),
    );
    if (alertedDoses.some((other) => other.id !== id && !other.actedAt))
        return null;
    return {
        ...request,
        category: 'doseCorrected',
        actorId: actor.id,
        deduplicationKey: `dose.corrected:${mutationId}`,
        text: buildCorrectionText({
            time,
            state,
            doseCount: alertedDoses.length,
        }),
    };
}

/** Builds the correction of a duplicate alert; `dose` has just lost its second Given. Returns none while another dose of that time has two. */
export function* buildDuplicateCorrections(
    { id, scheduledAt }: DoseEvent,
    { timezone, mutationId }: MutationContext,
): RecordReader<NotificationRequest[]> {
    const { date, time } = toLocalDateTime(scheduledAt, timezone);
    const doses = yield* listRecords('doseEvent', {
        from: date,
        to: date,
        where: { scheduledAt },
    });
    if (doses.some((dose) => dose.id !== id && listGivenMarks(dose).length > 1))
        return [];
    return [
        {
            ...getRequestFields(scheduledAt, timezone),
            category: 'doseCorrected',
            deduplicationKey: `dose.duplicateCorrected:${mutationId}`,
            text: buildDuplicateCorrectionText(time),
        },
    ];
}

export function buildMarkedNotification(
    { scheduledAt, marks }: DoseEvent,
    state: MarkState,
    { actor, timezone }: Pick<MutationContext, 'actor' | 'timezone'>,
): NotificationRequest {
    // A mark that reverses an announced state is announced too.
    const reversalCount = marks.filter((mark) => mark.state !== state).length;
    return {
        ...getRequestFields(scheduledAt, timezone),
        category: 'doseMarked',
        actorId: actor.id,
        deduplicationKey: `dose.marked:${scheduledAt}:${state}:${reversalCount}`,
        text: buildMarkedText(
            state,
            toLocalDateTime(scheduledAt, timezone).time,
        ),
    };
}
