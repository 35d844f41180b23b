import type { HolidayTradition } from '@marva/domain/calendar/holidays';
import {
    addEvent,
    deleteFollowing,
    deleteOccurrence,
    editEvent,
    editFollowing,
    editOccurrence,
    eventDeletion,
    releaseEvent,
    restoreOccurrence,
    setHolidayTradition,
    takeEvent,
} from '@marva/domain/calendar/mutations';
import type { Occurrence } from '@marva/domain/calendar/occurrences';
import type { EventInput, EventPatch } from '@marva/domain/calendar/schemas';
import { isFirstOccurrence } from '@marva/domain/calendar/series';
import type { TFunction } from 'i18next';
import { playLightHaptic } from '../../lib/haptics';
import { showToast } from '../../stores/feedback-store';
import { deleteWithUndo, submitMutation } from '../sync/mutations';

export type SeriesScope = 'this' | 'following' | 'all';

/** Lists the scopes that give different results for `occurrence`. */
export function listScopes({ event, date }: Occurrence): SeriesScope[] {
    if (!event.recurrence) return ['all'];
    return isFirstOccurrence(event, date)
        ? ['this', 'all']
        : ['this', 'following', 'all'];
}

export function saveNewEvent(input: EventInput): Promise<void> {
    return submitMutation(addEvent, input);
}

export function saveEventChanges(
    { event: { id }, date }: Occurrence,
    scope: SeriesScope,
    patch: EventPatch,
): Promise<void> {
    if (scope === 'all') return submitMutation(editEvent, { ...patch, id });
    return submitMutation(scope === 'this' ? editOccurrence : editFollowing, {
        ...patch,
        id,
        date,
    });
}

export async function deleteEvent(
    { event: { id, circleId, recurrence }, date }: Occurrence,
    scope: SeriesScope,
    t: TFunction,
): Promise<void> {
    const message = t(
        recurrence && scope !== 'this'
            ? 'calendar.deletedSeries'
            : 'calendar.deleted',
    );
    if (scope === 'all') return deleteWithUndo(eventDeletion, id, message);

    await submitMutation(
        scope === 'this' ? deleteOccurrence : deleteFollowing,
        { id, date },
    );
    showToast(message, {
        label: t('common.undo'),
        onPress: () =>
            scope === 'this'
                ? submitMutation(restoreOccurrence, { id, date }, circleId)
                : submitMutation(editEvent, { id, recurrence }, circleId),
    });
}

export async function takeOccurrence({
    event,
    date,
}: Occurrence): Promise<void> {
    await submitMutation(takeEvent, { id: event.id, date });
    playLightHaptic();
}

export function releaseOccurrence({ event, date }: Occurrence): Promise<void> {
    return submitMutation(releaseEvent, { id: event.id, date });
}

export function saveHolidayTradition(
    tradition: HolidayTradition,
    isShown: boolean,
): Promise<void> {
    return submitMutation(setHolidayTradition, { tradition, isShown });
}
