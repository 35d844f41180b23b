import type { VitalType } from '@marva/domain/vitals/records';
import type { Formatter } from '../../i18n/formatter';

interface ReadingValues {
    value1: number;
    value2?: number | null;
}

/** `128/79` or `36.6`. */
export function formatReadingValue(
    { formatNumber, isolateLtr }: Formatter,
    { value1, value2 }: ReadingValues,
): string {
    return typeof value2 === 'number'
        ? isolateLtr(`${formatNumber(value1)}/${formatNumber(value2)}`)
        : formatNumber(value1);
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
