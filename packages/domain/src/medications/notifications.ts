import { groupBy } from '../collections';
import { deriveId } from '../ids';
import type { NotificationRequest } from '../notifications/notification';
import type { Role } from '../permissions';
import type { MutationContext } from '../sync/mutation';
import { listRecords, type RecordReader } from '../sync/reads';
import { addMinutes, toLocalDateTime, type Instant } from '../time/zoned-time';
import { listGivenMarks } from './marks';
import {
    buildCorrectionText,
    buildDuplicateText,
    buildMarkedText,
    buildMissedText,
    EARLIER_MISSED_TEXT,
} from './notification-texts';
import type { DoseEvent, MarkState } from './records';

const RECIPIENT_ROLES: readonly Role[] = ['admin', 'family'];
const SEPARATE_ALERT_MAX_AGE_MINUTES = 24 * 60;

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
        const { date, time } = toLocalDateTime(scheduledAt, timezone);
        return {
            category: 'missedDose',
            // The mark count distinguishes a dose that is missed again after an undo.
            deduplicationKey: `dose.missed:${deriveId(scheduledAt, ...group.map(({ id, marks }) => `${id}:${marks.length}`))}`,
            roles: RECIPIENT_ROLES,
            path: `/today?date=${date}`,
            text:
                scheduledAt < cutoff
                    ? EARLIER_MISSED_TEXT
                    : buildMissedText(time),
        };
    });
}

/** Builds the notification for a new mark with `state`; `dose` does not include that mark. Doses of one time share a notification. */
export function* buildMarkNotification(
    dose: DoseEvent,
    state: MarkState,
    { actor, timezone, mutationId }: MutationContext,
): RecordReader<NotificationRequest> {
    const { id, scheduledAt } = dose;
    const { date, time } = toLocalDateTime(scheduledAt, timezone);
    const request = {
        roles: RECIPIENT_ROLES,
        actorId: actor.id,
        path: `/today?date=${date}`,
    };
    const groupKey = `${scheduledAt}:${state}:${dose.marks.length}`;

    if (listGivenMarks(dose).length > 0) {
        return {
            category: 'missedDose',
            deduplicationKey: `dose.duplicate:${mutationId}`,
            roles: RECIPIENT_ROLES,
            path: `/doses/${date}/${id}`,
            text: buildDuplicateText(time),
        };
    }
    if (!dose.isAlerted) {
        return {
            ...request,
            category: 'doseMarked',
            deduplicationKey: `dose.marked:${groupKey}`,
            text: buildMarkedText(state, time),
        };
    }
    const alertedDoses = yield* listRecords('doseEvent', {
        from: date,
        to: date,
        where: { scheduledAt, isAlerted: true },
    });
    const hasOtherMissedDose = alertedDoses.some((other) => other.id !== id);
    return {
        ...request,
        category: 'missedDose',
        deduplicationKey: `dose.corrected:${groupKey}:${hasOtherMissedDose}`,
        text: buildCorrectionText(state, time, hasOtherMissedDose),
    };
}
