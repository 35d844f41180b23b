import {
    addDays,
    getMonthEnd,
    getMonthStart,
    getWeekStartDate,
    listDates,
    type LocalDate,
    type LocalMonth,
} from '../time/local-date';
import type { Period } from '../time/period';
import type { DetailsPredicate } from './occurrences';
import type { CoveredDates } from './period';
import type { EventType } from './records';

/** An empty list does not restrict. */
export interface EventFilter {
    types: EventType[];
    /** Null selects the occurrences without an assignee. */
    assigneeIds: (string | null)[];
}

export const EMPTY_FILTER: EventFilter = { types: [], assigneeIds: [] };

export function isFilterActive({ types, assigneeIds }: EventFilter): boolean {
    return types.length + assigneeIds.length > 0;
}

export function createFilterPredicate({
    types,
    assigneeIds,
}: EventFilter): DetailsPredicate {
    return ({ type, assigneeId }) =>
        (types.length === 0 || types.includes(type)) &&
        (assigneeIds.length === 0 || assigneeIds.includes(assigneeId));
}

/** Returns the whole weeks that contain `month`. */
export function getMonthGridRange(
    month: LocalMonth,
    weekStart: number,
): Period {
    return {
        from: getWeekStartDate(getMonthStart(month), weekStart),
        to: addDays(getWeekStartDate(getMonthEnd(month), weekStart), 6),
    };
}

/** Lists each of `items` under every date of `range` that it covers, preserving order. */
export function groupByCoveredDate<Item extends CoveredDates>(
    items: readonly Item[],
    { from, to }: Period,
): Map<LocalDate, Item[]> {
    const groups = new Map<LocalDate, Item[]>();
    for (const item of items) {
        for (const date of listDates(
            item.firstDate > from ? item.firstDate : from,
            item.lastDate < to ? item.lastDate : to,
        ))
            groups.set(date, [...(groups.get(date) ?? []), item]);
    }
    return groups;
}
