import type { Schedule } from '@marva/domain/medications/records';
import { findNextSlotTime } from '@marva/domain/medications/schedule';
import { planRevisions } from '@marva/domain/medications/schedule-change';
import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { useDoses, type Medication } from '../../features/medications/queries';
import { useRecords } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useNow } from '../../stores/clock-store';

/** Says when `schedule` would take effect if it were saved now. */
export function SchedulePreview({
    medication,
    schedule,
    doseText,
}: {
    medication?: Medication;
    doseText: string;
    schedule: Schedule;
}): ReactNode {
    const {
        t,
        today,
        timezone,
        formatTime,
        formatDateTime,
        joinParts,
        lowercaseInitial,
    } = useFormatter();
    const now = useNow();
    const remainingTimes = useDoses(today, today, medication?.id)
        .filter(({ state }) => state === 'pending')
        .map(({ scheduledAt }) => formatTime(scheduledAt));
    const doseEvents = useRecords('doseEvent').filter(
        ({ medicationId }) => medicationId === medication?.id,
    );
    const newRevisions = medication
        ? planRevisions({
              medication,
              schedule,
              doseEvents,
              changedAt: now,
              now,
              timezone,
          })
        : [{ ...schedule, timezone, effectiveFrom: today }];
    if (!newRevisions[0]) return null;

    const nextSlotTime =
        medication?.active !== false &&
        findNextSlotTime(
            [...(medication?.revisions ?? []), ...newRevisions],
            today,
            now,
        );
    const isDeferred = newRevisions[0].effectiveFrom > today;
    const text = [
        medication &&
            t(
                isDeferred
                    ? 'medications.startsTomorrow'
                    : 'medications.form.startsNow',
            ),
        // A new dose text applies to today's times, which matters when several doses are merged into one.
        isDeferred && remainingTimes.length > 0
            ? t('medications.form.remainingToday', {
                  doses: joinParts(
                      ...remainingTimes.map((time) =>
                          t('medications.form.doseAtTime', { time, doseText }),
                      ),
                  ),
              })
            : nextSlotTime &&
              t('medications.form.nextDose', {
                  time: lowercaseInitial(formatDateTime(nextSlotTime)),
              }),
    ]
        .filter(Boolean)
        .join(' ');
    return text ? (
        <Banner tone={isDeferred ? 'warning' : 'info'} text={text} />
    ) : null;
}
