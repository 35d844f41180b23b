import type { Circle, Member } from '@marva/domain/circles/records';
import { sortBy } from '@marva/domain/collections';
import type { Period } from '@marva/domain/time/period';
import {
    toInstant,
    toLocalDate,
    toLocalDateTime,
    type Instant,
} from '@marva/domain/time/zoned-time';
import type { VitalReading } from '@marva/domain/vitals/records';
import type { ParseKeys } from 'i18next';
import type { Formatter } from '../../i18n/formatter';
import { buildCsvFile } from '../../lib/documents/csv';
import {
    renderCaption,
    renderDocument,
    renderHtml,
    renderTable,
    type HtmlValue,
    type SafeHtml,
} from '../../lib/documents/html';
import type { TextFile } from '../../lib/documents/text-file';
import type { HistoryStatus } from '../sync/queries';
import type { ChartData } from './chart-geometry';
import { renderChartFigure } from './chart-html';
import { formatFullPeriod, formatMealContext, formatReading } from './format';

export interface VitalsSource {
    /** In the reader's language. */
    formatter: Formatter;
    circle: Circle;
    members: readonly Member[];
    period: Period;
    /** One for each type that has readings in `period`. */
    charts: readonly ChartData[];
    /** The time of the last pull, if the device may be behind the server. */
    outdatedSince: Instant | null;
}

/** Undefined if a part of the period failed to load. */
export function describeReadingCount(
    { t }: Formatter,
    { charts }: VitalsSource,
    { isLoading, error }: HistoryStatus,
): string | undefined {
    if (isLoading) return t('common.loading');
    if (error) return undefined;
    const count = charts.reduce((sum, chart) => sum + chart.readings.length, 0);
    return count > 0
        ? t('vitals.readingCount', { count })
        : t('vitals.emptyPeriod');
}

/** `Vitals Rivka Levi 2027-01-07`. */
export function buildFileName(
    { formatter, circle, period }: VitalsSource,
    titleKey: ParseKeys,
): string {
    return `${formatter.t(titleKey)} ${circle.patientName} ${period.to}`;
}

function describeReading(
    { formatter, members }: VitalsSource,
    reading: VitalReading,
): Record<'date' | 'time' | 'author', string> &
    Record<'mealContext' | 'correction', string | null> {
    const { t, timezone } = formatter;
    return {
        ...toLocalDateTime(reading.takenAt, timezone),
        author:
            members.find(({ id }) => id === reading.byUser)?.displayName ??
            t('common.formerMember'),
        mealContext: formatMealContext(formatter, reading),
        correction: reading.correctedAt && t('vitals.corrected'),
    };
}

export function renderReadingTable(
    source: VitalsSource,
    { type, readings }: ChartData,
): SafeHtml {
    const { formatter } = source;
    const { t, joinParts, formatDate } = formatter;
    const table = renderTable(
        [
            t('vitals.columns.date'),
            t('vitals.columns.time'),
            t('vitals.columns.value'),
            t('vitals.columns.author'),
            t('common.note'),
        ],
        readings.map((reading) => {
            const { date, time, author, mealContext, correction } =
                describeReading(source, reading);
            return [
                formatDate(date, 'full'),
                time,
                renderHtml`<b>${formatReading(formatter, reading)}</b>`,
                author,
                joinParts(mealContext, reading.note, correction),
            ];
        }),
    );
    return renderHtml`<h2>${joinParts(t(`vitals.types.${type}`), t('vitals.readingCount', { count: readings.length }))}</h2>${table}`;
}

/** Puts `sections` under a header that names the patient and the period. */
export function renderPatientDocument(
    { formatter, circle, period, outdatedSince }: VitalsSource,
    titleKey: ParseKeys,
    sections: HtmlValue,
): string {
    const {
        t,
        locale,
        today,
        timezone,
        joinParts,
        formatDate,
        formatTimezone,
    } = formatter;
    const origin = t('vitals.share.origin', {
        date: formatDate(today, 'full'),
        zone: formatTimezone(timezone, toInstant(period.to, '12:00', timezone)),
    });
    const syncWarning =
        outdatedSince &&
        renderCaption(
            t('vitals.share.outdated', {
                date: formatDate(toLocalDate(outdatedSince, timezone), 'full'),
                time: formatter.formatTime(outdatedSince),
            }),
        );
    return renderDocument({
        locale,
        title: joinParts(t(titleKey), circle.patientName),
        subtitle: formatFullPeriod(formatter, period),
        body: renderHtml`${renderCaption(origin)}${syncWarning}${sections}`,
    });
}

export function renderVitalsDocument(source: VitalsSource): string {
    return renderPatientDocument(source, 'vitals.title', [
        source.charts.map((chart) =>
            renderChartFigure(source.formatter, chart),
        ),
        source.charts.map((chart) => renderReadingTable(source, chart)),
    ]);
}

/** One row per reading, oldest first. Dates are ISO and values are numbers, so a spreadsheet can sort and plot them. */
export function buildVitalsCsv(source: VitalsSource): TextFile {
    const { t } = source.formatter;
    const readings = sortBy(
        source.charts.flatMap((chart) => chart.readings),
        (reading) => reading.takenAt,
    );
    return buildCsvFile(buildFileName(source, 'vitals.title'), [
        [
            t('vitals.columns.date'),
            t('vitals.columns.time'),
            t('vitals.type'),
            t('vitals.columns.value'),
            t('vitals.diastolic'),
            t('vitals.columns.unit'),
            t('vitals.mealContext'),
            t('vitals.columns.author'),
            t('common.note'),
            t('vitals.corrected'),
        ],
        ...readings.map((reading) => {
            const { type, value1, value2, note } = reading;
            const { date, time, author, mealContext, correction } =
                describeReading(source, reading);
            return [
                date,
                time,
                t(`vitals.types.${type}`),
                value1,
                value2,
                t(`vitals.units.${type}`),
                mealContext,
                author,
                note,
                correction,
            ];
        }),
    ]);
}
