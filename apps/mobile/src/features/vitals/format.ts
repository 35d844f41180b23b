import type { LocalDate } from '@marva/domain/time/local-date';
import { countPeriodDays, type Period } from '@marva/domain/time/period';
import { YEAR_DAY_COUNT } from '@marva/domain/vitals/periods';
import type { VitalReading, VitalType } from '@marva/domain/vitals/records';
import { VITAL_DECIMAL_COUNTS } from '@marva/domain/vitals/statistics';
import { Formatter } from '../../i18n/formatter';

interface ReadingValues {
    type?: VitalType;
    value1: number;
    value2?: number | null;
}

/** `128/79` or `36.6`. */
export function formatReadingValue(
    { formatNumber, isolateLtr }: Formatter,
    { type, value1, value2 }: ReadingValues,
): string {
    return typeof value2 === 'number'
        ? isolateLtr(`${formatNumber(value1)}/${formatNumber(value2)}`)
        : formatNumber(value1, 2, type && VITAL_DECIMAL_COUNTS[type]);
}

/** `128/79 mmHg`. */
export function formatReading(
    formatter: Formatter,
    reading: ReadingValues & { type: VitalType },
): string {
    return formatter.t(`vitals.valueWithUnit.${reading.type}`, {
        value: formatReadingValue(formatter, reading),
    });
}

export function formatMealContext(
    { t }: Formatter,
    { mealContext }: Pick<VitalReading, 'mealContext'>,
): string | null {
    return mealContext && t(`vitals.mealContexts.${mealContext}`);
}

/** `Systolic`, `Diastolic`, or the name of a type with one series. */
export function formatSeriesName(
    { t }: Formatter,
    type: VitalType,
    seriesIndex: number,
): string {
    if (type !== 'bp') return t(`vitals.types.${type}`);
    return t(seriesIndex === 0 ? 'vitals.systolic' : 'vitals.diastolic');
}

/** `10 Dec`, with the year only if it is not that of `referenceDate`. */
export function formatDayAndMonth(
    { locale, timezone }: Formatter,
    date: LocalDate,
    referenceDate: LocalDate = date,
): string {
    return new Formatter(locale, timezone, referenceDate).formatDate(
        date,
        'short',
    );
}

/** No-break spaces keep each day and year on the line of its month. */
function joinDates(dates: string[]): string {
    return dates
        .map((date) =>
            date.replace(/(\d) /g, '$1\u00A0').replace(/ (\d)/g, '\u00A0$1'),
        )
        .join(' – ');
}

/** `9 Dec – 7 Jan`, `9 Nov – 8 Dec 2026` or `8 Jan 2026 – 7 Jan 2027`. */
export function formatPeriod(
    formatter: Formatter,
    period: Period,
    referenceDate: LocalDate = formatter.today,
): string {
    const { from, to } = period;
    if (from === to) return formatDayAndMonth(formatter, to, referenceDate);
    const hasBothYears =
        countPeriodDays(period) > YEAR_DAY_COUNT / 2 &&
        from.slice(0, 4) !== to.slice(0, 4);
    return joinDates([
        formatDayAndMonth(formatter, from, hasBothYears ? to : from),
        formatDayAndMonth(formatter, to, hasBothYears ? from : referenceDate),
    ]);
}

/** `9 December 2026 – 7 January 2027`. */
export function formatFullPeriod(
    { formatDate }: Formatter,
    { from, to }: Period,
): string {
    return joinDates([from, to].map((date) => formatDate(date, 'full')));
}
