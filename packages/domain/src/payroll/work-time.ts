import { groupBy, sortBy } from '../collections';
import {
    addDays,
    getMonth,
    getMonthEnd,
    getMonthStart,
    getWeekday,
    MINUTES_PER_DAY,
    type LocalDate,
    type LocalMonth,
} from '../time/local-date';
import { type InstantRange, type Period } from '../time/period';
import { toLocalDate } from '../time/zoned-time';
import type {
    PayTerms,
    PremiumKind,
    Shift,
    WorkKind,
    WorkTime,
} from './records';
import {
    countElapsedMinutes,
    countOverlapMinutes,
    getMonthInterval,
    MAX_SHIFT_DAYS,
} from './shift-time';

/** The start dates of all work shifts that can affect `month`: a long earlier one, and the rest of a rest day that begins on its last date. */
export function getShiftWindow(month: LocalMonth): Period {
    return {
        from: addDays(getMonthStart(month), -MAX_SHIFT_DAYS),
        to: addDays(getMonthEnd(month), 2),
    };
}

/** Lists the shifts with any part in `month`, newest first. */
export function listMonthShifts<Item extends Shift>(
    shifts: readonly Item[],
    month: LocalMonth,
    timezone: string,
): Item[] {
    const { start, end } = getMonthInterval(month, timezone);
    return sortBy(
        shifts.filter(
            (shift) =>
                shift.start < end &&
                (shift.end ? shift.end > start : shift.start >= start),
        ),
        (shift) => shift.start + shift.id,
        'desc',
    );
}

export function isApproved(shift: Shift): boolean {
    return shift.state === 'approved';
}

export function isAwaitingApproval(shift: Shift): boolean {
    return shift.state === 'logged' && shift.end !== null;
}

/** Sums the elapsed time of finished `shifts` within `month`, whatever their state. */
export function sumMonthMinutes(
    shifts: readonly Shift[],
    month: LocalMonth,
    timezone: string,
): Record<WorkKind, number> {
    const interval = getMonthInterval(month, timezone);
    const minutes = { regular: 0, restDay: 0, holiday: 0 };
    for (const shift of shifts) {
        if (shift.kind !== 'leave' && shift.end)
            minutes[shift.kind] += countOverlapMinutes(shift, interval);
    }
    return minutes;
}

/** A weekly rest runs from its eve into the next morning, so a date next to `restWeekday` belongs to it. */
function toRestDate(date: LocalDate, restWeekday: number): LocalDate {
    return (
        [addDays(date, 1), addDays(date, -1)].find(
            (adjacentDate) => getWeekday(adjacentDate) === restWeekday,
        ) ?? date
    );
}

/** Joins each shift that is shorter than a day with the one that starts at its end, so a split at midnight adds no paid day. */
function joinConsecutiveShifts(shifts: readonly Shift[]): InstantRange[] {
    const intervals: InstantRange[] = [];
    for (const { start, end } of sortBy(shifts, (shift) => shift.start)) {
        const previous = intervals.at(-1);
        if (!end) continue;
        if (
            previous?.end === start &&
            countElapsedMinutes(previous) < MINUTES_PER_DAY
        )
            previous.end = end;
        else intervals.push({ start, end });
    }
    return intervals;
}

/**
 * Counts the approved rest days or holidays that start in `period`, a `YYYY` or `YYYY-MM` prefix.
 * The shifts of one such day are summed and rounded to whole days, at least one.
 */
export function countPremiumDays(
    shifts: readonly Shift[],
    {
        kind,
        period,
        restWeekday,
        timezone,
    }: {
        kind: PremiumKind;
        period: string;
        restWeekday: number;
        timezone: string;
    },
): number {
    const entries = joinConsecutiveShifts(
        shifts.filter((shift) => shift.kind === kind && isApproved(shift)),
    ).map((interval) => ({
        date: toLocalDate(interval.start, timezone),
        minutes: countElapsedMinutes(interval),
    }));
    const groups = groupBy(entries, ({ date }) =>
        kind === 'restDay' ? toRestDate(date, restWeekday) : date,
    );
    let dayCount = 0;
    for (const group of groups.values()) {
        if (!group[0]?.date.startsWith(period)) continue;
        const minutes = group.reduce(
            (total, entry) => total + entry.minutes,
            0,
        );
        dayCount += Math.max(1, Math.round(minutes / MINUTES_PER_DAY));
    }
    return dayCount;
}

/** Totals the approved `shifts` of one caregiver for `month`. */
export function calculateWorkTime(
    shifts: readonly Shift[],
    month: LocalMonth,
    { premiumUnit, restWeekday }: Pick<PayTerms, 'premiumUnit' | 'restWeekday'>,
    timezone: string,
): WorkTime {
    const approvedShifts = shifts.filter(isApproved);
    const countDays = (kind: PremiumKind): number =>
        countPremiumDays(approvedShifts, {
            kind,
            period: month,
            restWeekday,
            timezone,
        });
    return {
        minutes: sumMonthMinutes(approvedShifts, month, timezone),
        premiumDays:
            premiumUnit === 'day'
                ? {
                      restDay: countDays('restDay'),
                      holiday: countDays('holiday'),
                  }
                : null,
        leaveDays: approvedShifts
            .flatMap((shift) => shift.leaveDates)
            .filter((date) => getMonth(date) === month).length,
    };
}
