import type {
    CaregiverDocument,
    PayTerms,
    ShiftKind,
} from '@marva/domain/payroll/records';
import { toPeriod, type Interval } from '@marva/domain/payroll/shift-time';
import { getMonth, getMonthDay } from '@marva/domain/time/local-date';
import type { Formatter } from '../../i18n/formatter';

/** `8 h`, `7 h 30 min` or `45 min`. */
export function formatDuration({ t }: Formatter, minuteCount: number): string {
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (minutes === 0) return t('payroll.duration.hours', { hours });
    return t(
        hours === 0 ? 'payroll.duration.minutes' : 'payroll.duration.both',
        { hours, minutes },
    );
}

export function formatPercent(
    { formatNumber, isolateLtr }: Formatter,
    percent: number,
): string {
    return isolateLtr(`${formatNumber(percent)}%`);
}

/** `₪40.00 per hour`. */
export function formatBaseRate(
    { t, formatMoney }: Formatter,
    { payType, baseRate }: Pick<PayTerms, 'payType' | 'baseRate'>,
): string {
    return t(`payroll.ratePer.${payType === 'hourly' ? 'hour' : 'month'}`, {
        rate: formatMoney(baseRate),
    });
}

/** `Mon, 4 Jan`, `4–5 Jan` or `31 Jan – 1 Feb`. */
export function formatShiftDates(
    { timezone, formatDate, formatDateWithWeekday, isolateLtr }: Formatter,
    interval: Interval,
): string {
    const { from, to } = toPeriod(interval, timezone);
    if (from === to) return formatDateWithWeekday(from, 'short');
    return getMonth(from) === getMonth(to)
        ? formatDate(to, 'short').replace(/\d+/, (lastDay) =>
              isolateLtr(`${getMonthDay(from)}–${lastDay}`),
          )
        : `${formatDate(from, 'short')} – ${formatDate(to, 'short')}`;
}

/** `08:00–16:00` or `Since 08:00`; undefined for leave. */
export function formatShiftTimes(
    { t, formatTime, formatTimeRange }: Formatter,
    { start, end, kind }: Interval & { kind?: ShiftKind },
): string | undefined {
    if (kind === 'leave') return undefined;
    return end
        ? formatTimeRange(start, end)
        : t('payroll.hours.since', { time: formatTime(start) });
}

export function formatDocumentExpiry(
    { t, today, formatDate }: Formatter,
    { kind, expiryDate }: CaregiverDocument,
): string {
    return t(
        expiryDate < today
            ? 'payroll.documents.expired'
            : 'payroll.documents.expires',
        {
            document: t(`payroll.documents.${kind}`),
            date: formatDate(expiryDate),
        },
    );
}
