import { scaleAmount, sumAmounts } from '../money';
import {
    addDays,
    getMonthDay,
    getMonthIndex,
    type LocalDate,
} from '../time/local-date';
import { toLocalDate } from '../time/zoned-time';
import type { Caregiver, LeaveTerms, Shift } from './records';
import { isApproved } from './work-time';

interface LeaveBalance {
    leaveDaysPerYear: number;
    completedMonthCount: number;
    earnedDays: number;
    /** Approved leave and `priorLeaveDays`. */
    takenDays: number;
    balanceDays: number;
}

/** Counts the whole months from `startDate` to the start of `date`. */
function countCompletedMonths(startDate: LocalDate, date: LocalDate): number {
    const isLastMonthPartial = getMonthDay(date) < getMonthDay(startDate);
    return Math.max(
        0,
        getMonthIndex(date) -
            getMonthIndex(startDate) -
            Number(isLastMonthPartial),
    );
}

/** True when leave had accrued before the caregiver was added, and the days taken until then have not been entered. */
export function isPriorLeaveUnknown(
    { startDate, createdAt, leaveDaysPerYear, priorLeaveDays }: Caregiver,
    timezone: string,
): boolean {
    return (
        priorLeaveDays === null &&
        (leaveDaysPerYear ?? 0) > 0 &&
        countCompletedMonths(startDate, toLocalDate(createdAt, timezone)) > 0
    );
}

/** Returns the balance at the start of `date`, or null without `leaveDaysPerYear`. Approved leave from `date` on counts only with `includesFutureLeave`. */
export function calculateLeaveBalance(
    { startDate, endDate, leaveDaysPerYear, priorLeaveDays }: LeaveTerms,
    shifts: readonly Shift[],
    date: LocalDate,
    { includesFutureLeave = false }: { includesFutureLeave?: boolean } = {},
): LeaveBalance | null {
    if (leaveDaysPerYear === null) return null;
    const completedMonthCount = countCompletedMonths(
        startDate,
        endDate && endDate < date ? addDays(endDate, 1) : date,
    );
    const leaveDates = shifts
        .filter(isApproved)
        .flatMap((shift) => shift.leaveDates)
        .filter((leaveDate) => includesFutureLeave || leaveDate < date);
    // Days have two decimals, as amounts do, and share their exact arithmetic.
    const earnedDays = scaleAmount(leaveDaysPerYear, completedMonthCount, 12);
    const takenDays = sumAmounts([priorLeaveDays ?? 0, leaveDates.length]);
    return {
        leaveDaysPerYear,
        completedMonthCount,
        earnedDays,
        takenDays,
        balanceDays: sumAmounts([earnedDays, -takenDays]),
    };
}
