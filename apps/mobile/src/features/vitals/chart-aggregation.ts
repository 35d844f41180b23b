import { groupBy, sortBy } from '@marva/domain/collections';
import {
    countDaysBetween,
    type LocalDate,
} from '@marva/domain/time/local-date';
import { countPeriodDays, type Period } from '@marva/domain/time/period';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import type { VitalReading } from '@marva/domain/vitals/records';

/** What one point of a chart stands for. */
export type Granularity = 'reading' | 'day' | 'week';

export interface ReadingBucket {
    /** Stable while other readings are added. */
    id: string;
    /** The dates of the first and the last of `readings`. */
    period: Period;
    readings: readonly VitalReading[];
}

interface Aggregation {
    granularity: Granularity;
    /** The runs of buckets that a line connects, oldest first. */
    segments: ReadingBucket[][];
    /** The usual horizontal distance between buckets. */
    pointSpacing: number;
}

/** Closer markers would overlap. */
export const MIN_POINT_SPACING = 4.5;
/** Several readings a day oscillate, and a denser line through them obscures the trend. */
const MIN_INTRADAY_SPACING = 10;
const INTRADAY_READINGS_PER_DAY = 1.5;
const MIN_DENSE_POINT_COUNT = 20;
/** The line breaks over this many usual intervals, or over half the period. */
const GAP_FACTOR = 3;
const DAYS_PER_WEEK = 7;

/** Returns the median number of days from one of `dates` to the next. */
function getUsualInterval(dates: LocalDate[]): number {
    const intervals = dates
        .slice(1)
        .map((date, index) =>
            countDaysBetween(dates[index] as LocalDate, date),
        );
    return (
        sortBy(intervals, (interval) => interval)[
            Math.floor((intervals.length - 1) / 2)
        ] ?? 1
    );
}

function splitAtGaps(
    buckets: ReadingBucket[],
    maxDayCount: number,
): ReadingBucket[][] {
    const startIndexes = buckets.flatMap(({ period }, index) => {
        const previous = buckets[index - 1];
        return previous &&
            countDaysBetween(previous.period.to, period.from) <= maxDayCount
            ? []
            : [index];
    });
    return startIndexes.map((startIndex, index) =>
        buckets.slice(startIndex, startIndexes[index + 1]),
    );
}

/** Weeks count back from the end of `period`, so the newest is complete. The 365th day joins the oldest. */
function mergeIntoWeeks(
    days: ReadingBucket[],
    period: Period,
): ReadingBucket[] {
    const maxWeekIndex =
        Math.round(countPeriodDays(period) / DAYS_PER_WEEK) - 1;
    const daysByWeek = groupBy(days, (day) =>
        Math.min(
            Math.floor(
                countDaysBetween(day.period.to, period.to) / DAYS_PER_WEEK,
            ),
            maxWeekIndex,
        ),
    );
    return Array.from(daysByWeek, ([weekIndex, weekDays]) => ({
        id: `${period.to}/${weekIndex}`,
        period: weekDays
            .map((day) => day.period)
            .reduce(({ from }, { to }) => ({ from, to })),
        readings: weekDays.flatMap((day) => day.readings),
    }));
}

/** Groups `readings`, oldest first, at the finest granularity whose points fit when a day is `dayWidth` wide. */
export function aggregateReadings(
    readings: readonly VitalReading[],
    period: Period,
    timezone: string,
    dayWidth: number,
): Aggregation {
    const readingsByDate = groupBy(readings, (reading) =>
        toLocalDate(reading.takenAt, timezone),
    );
    const days = Array.from(readingsByDate, ([date, dayReadings]) => ({
        id: date,
        period: { from: date, to: date },
        readings: dayReadings,
    }));
    const usualInterval = getUsualInterval([...readingsByDate.keys()]);
    // Two months of daily readings are as dense in a year's chart as twelve.
    const occupiedWidth = days.length * usualInterval * dayWidth;
    const isDense = (pointCount: number): boolean =>
        pointCount >= MIN_DENSE_POINT_COUNT &&
        occupiedWidth / pointCount <
            (pointCount >= INTRADAY_READINGS_PER_DAY * days.length
                ? MIN_INTRADAY_SPACING
                : MIN_POINT_SPACING);

    let granularity: Granularity = 'reading';
    let buckets: ReadingBucket[] = days.flatMap((day) =>
        day.readings.map((reading) => ({
            id: reading.id,
            period: day.period,
            readings: [reading],
        })),
    );
    for (const [coarserGranularity, coarserBuckets] of [
        ['day', days],
        ['week', mergeIntoWeeks(days, period)],
    ] as const) {
        if (isDense(buckets.length) && coarserBuckets.length < buckets.length) {
            granularity = coarserGranularity;
            buckets = coarserBuckets;
        }
    }
    const maxGapDayCount = Math.max(
        Math.min(GAP_FACTOR * usualInterval, countPeriodDays(period) / 2),
        granularity === 'week' ? DAYS_PER_WEEK : 0,
    );
    return {
        granularity,
        segments: splitAtGaps(buckets, maxGapDayCount),
        pointSpacing: occupiedWidth / buckets.length,
    };
}
