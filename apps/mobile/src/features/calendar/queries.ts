import { findAssigneeConflict } from '@marva/domain/calendar/conflicts';
import type { Holiday } from '@marva/domain/calendar/holidays';
import type { OccurrenceAddress } from '@marva/domain/calendar/mutations';
import {
    expandOccurrences,
    listNextOccurrences,
    type Occurrence,
} from '@marva/domain/calendar/occurrences';
import type { EventInput } from '@marva/domain/calendar/schemas';
import { findOccurrence } from '@marva/domain/calendar/series';
import {
    createFilterPredicate,
    EMPTY_FILTER,
    groupByCoveredDate,
    type EventFilter,
} from '@marva/domain/calendar/views';
import { readTables } from '@marva/domain/sync/record-tables';
import {
    addDays,
    listDates,
    type LocalDate,
} from '@marva/domain/time/local-date';
import type { Period } from '@marva/domain/time/period';
import type { Instant } from '@marva/domain/time/zoned-time';
import { useMemo } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { parseDateParameter } from '../../navigation/parameters';
import { useNow } from '../../stores/clock-store';
import { selectView } from '../../sync/optimistic-view';
import { useCircle, useCurrentMember } from '../circles/queries';
import {
    useRecordHistory,
    useRecords,
    useSyncState,
    type HistoryStatus,
} from '../sync/queries';
import { useHolidays } from './holidays';

export interface CalendarDay {
    date: LocalDate;
    occurrences: Occurrence[];
    holidays: Holiday[];
}

/** Every day of a range. Events older than the cache are fetched, and `history` reports on that. */
export function useCalendarDays(
    { from, to }: Period,
    filter: EventFilter,
): { days: CalendarDay[]; history: HistoryStatus } {
    const { timezone } = useFormatter();
    const events = useRecords('event');
    const holidays = useHolidays();
    const days = useMemo(() => {
        const range = { from, to };
        const groups = groupByCoveredDate(
            expandOccurrences(
                events,
                range,
                timezone,
                createFilterPredicate(filter),
            ),
            range,
        );
        return listDates(from, to).map((date) => ({
            date,
            occurrences: groups.get(date) ?? [],
            holidays: holidays.get(date) ?? [],
        }));
    }, [events, holidays, from, to, timezone, filter]);
    return { days, history: useRecordHistory('event', { from, to }) };
}

export function useHasEvents(): boolean {
    return useRecords('event').length > 0;
}

export function useNextOccurrences(
    instant: Instant,
    count: number,
    filter: EventFilter = EMPTY_FILTER,
): Occurrence[] {
    const { timezone } = useFormatter();
    const events = useRecords('event');
    return useMemo(
        () =>
            listNextOccurrences(
                events,
                { instant, count },
                timezone,
                createFilterPredicate(filter),
            ),
        [events, instant, count, timezone, filter],
    );
}

/** Counts the occurrences in the next `dayCount` days that have no assignee and have not ended. */
export function useUnassignedCount(dayCount: number): number {
    const { timezone, today } = useFormatter();
    const events = useRecords('event');
    const now = useNow();
    const occurrences = useMemo(
        () =>
            expandOccurrences(
                events,
                { from: today, to: addDays(today, dayCount - 1) },
                timezone,
                ({ assigneeId }) => !assigneeId,
            ),
        [events, today, dayCount, timezone],
    );
    return occurrences.filter(({ end }) => end > now).length;
}

/** Resolves the `id` and `date` parameters of a URL. */
export function useOccurrence(params: {
    id: string;
    date?: string;
}): Occurrence | undefined {
    const { id: circleId, timezone } = useCircle();
    const { today } = useFormatter();
    const now = useNow();
    const date = parseDateParameter(params.date);
    const table = useSyncState((state) => selectView(state, circleId).event);
    useRecordHistory('event', { from: date ?? today, to: date ?? today });
    return useMemo(
        () =>
            readTables(
                { event: table },
                timezone,
                findOccurrence(params.id, date, { now, timezone }),
            ),
        [table, params.id, date, now, timezone],
    );
}

/** A series is one record, so a queued write that addresses another occurrence does not count. */
export function useIsOccurrencePending({ event, date }: Occurrence): boolean {
    return useSyncState((state) => {
        if (!selectView(state, event.circleId).event?.get(event.id)?.isPending)
            return false;
        const addresses = state.queue
            .filter((entry) => !entry.error)
            .map((entry) => entry.input as Partial<OccurrenceAddress>)
            .filter(({ id }) => id === event.id);
        return (
            !event.recurrence ||
            addresses.length === 0 ||
            addresses.some((address) => (address.date ?? date) === date)
        );
    });
}

export function useAssigneeConflict(draft: EventInput): Occurrence | undefined {
    const { id: circleId, timezone } = useCircle();
    const actor = useCurrentMember();
    const now = useNow();
    return findAssigneeConflict(useRecords('event'), draft, {
        circleId,
        actor,
        now,
        timezone,
    });
}
