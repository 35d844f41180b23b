import { buildExpectedValues } from '@marva/domain/calendar/concurrent-edits';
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
import {
    isFirstOccurrence,
    truncateSeries,
} from '@marva/domain/calendar/series';
import type { TFunction } from 'i18next';
import { playLightHaptic } from '../../lib/haptics';
import { showToast } from '../../stores/feedback-store';
import { deleteWithUndo, submitMutation } from '../sync/mutations';
import type { EventDraft } from './form-values';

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

/** `patch` holds the fields that were changed in `draft`. */
export function saveEventChanges(
    { event, date }: Occurrence,
    scope: SeriesScope,
    draft: EventDraft,
    patch: EventPatch,
): Promise<void> {
    const input = {
        ...patch,
        id: event.id,
        expectedValues: buildExpectedValues(event, draft, patch),
    };
    if (scope === 'all')
        return submitMutation(editEvent, input, event.circleId);
    return submitMutation(scope === 'this' ? editOccurrence : editFollowing, {
        ...input,
        date,
    });
}

export async function deleteEvent(
    occurrence: Occurrence,
    scope: SeriesScope,
    t: TFunction,
): Promise<void> {
    const { event, date } = occurrence;
    const { id, circleId, recurrence } = event;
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
                : saveEventChanges(
                      occurrence,
                      'all',
                      truncateSeries(event, date),
                      { recurrence },
                  ),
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
