import { listDoses } from '@marva/domain/medications/doses';
import { listGivenMarks } from '@marva/domain/medications/marks';
import type { DoseEvent } from '@marva/domain/medications/records';
import { findOpenInterruption } from '@marva/domain/medications/schedule';
import {
    COUNTED_STATES,
    isGivenRepeatedly,
    listIrregularDoses,
    summarizeDoses,
} from '@marva/domain/report/dose-summary';
import { toLocalDate, toLocalDateTime } from '@marva/domain/time/zoned-time';
import type { Formatter } from '../../i18n/formatter';
import {
    renderCaption,
    renderHtml,
    renderTable,
    type HtmlValue,
} from '../../lib/documents/html';
import { formatCourse, formatSchedule } from '../medications/format';
import { formatContact } from '../profile/format';
import { renderChartFigure } from '../vitals/chart-html';
import { renderPatientDocument, renderReadingTable } from '../vitals/documents';
import { formatPeriod } from '../vitals/format';
import type { ReportSource } from './queries';

const MAX_IRREGULAR_DOSE_COUNT = 20;

function renderSection(title: string, ...content: HtmlValue[]): HtmlValue {
    return renderHtml`<h2>${title}</h2>${content}`;
}

function renderProfile({ formatter, circle }: ReportSource): HtmlValue {
    const { t } = formatter;
    const entries = [
        [t('circles.birthYear'), circle.birthYear],
        [
            t('profile.allergies'),
            circle.allergies && renderHtml`<b>${circle.allergies}</b>`,
        ],
        [t('circles.conditions'), circle.conditions],
        [
            t('profile.contacts'),
            circle.contacts
                .map((contact) => formatContact(formatter, contact))
                .join('\n'),
        ],
    ];
    return renderSection(
        t('profile.title'),
        renderHtml`<dl>${entries.map(([term, value]) => renderHtml`<dt>${term}</dt><dd><bdi>${value || t('profile.notEntered')}</bdi></dd>`)}</dl>`,
    );
}

function renderMedications({
    formatter,
    currentMedications,
}: ReportSource): HtmlValue {
    const { t, timezone, formatDate } = formatter;
    const formatStart = (date: string): string =>
        t('medications.from', { date: formatDate(date, 'full') });
    const rows = currentMedications.map((medication) => {
        const { name, doseText } = medication;
        const pause = findOpenInterruption(medication);
        return [
            renderHtml`<b>${name}</b>`,
            doseText,
            [
                formatSchedule(formatter, medication),
                pause &&
                    renderHtml`<br><b>${t('medications.statuses.paused')} ${formatStart(toLocalDate(pause.from, timezone))}</b>`,
            ],
            formatCourse(formatter, medication, 'full'),
        ];
    });
    return renderSection(
        t('report.medications'),
        rows.length > 0
            ? renderTable(
                  [
                      t('report.columns.medication'),
                      t('medications.form.doseText'),
                      t('report.columns.schedule'),
                      t('vitals.share.period'),
                  ],
                  rows,
              )
            : renderCaption(t('report.noMedications')),
    );
}

function renderDoseTotals(formatter: Formatter, doses: DoseEvent[]): HtmlValue {
    const { t, joinParts, formatNumber } = formatter;
    const rows = summarizeDoses(doses).map((totals) => [
        renderHtml`<b>${totals.name}</b>`,
        joinParts(
            totals.doseText,
            totals.isAsNeeded && t('medications.frequencies.asNeeded'),
        ),
        formatPeriod(formatter, totals, totals.to),
        ...COUNTED_STATES.map((state) =>
            totals.isAsNeeded && state !== 'given'
                ? '–'
                : formatNumber(totals.counts[state]),
        ),
    ]);
    const headings = [
        t('report.columns.medication'),
        t('medications.form.doseText'),
        t('vitals.share.period'),
        ...COUNTED_STATES.map((state) => t(`medications.states.${state}`)),
    ];
    return renderSection(
        t('report.doses'),
        renderCaption(
            t(rows.length > 0 ? 'report.missedMeaning' : 'report.noDoses'),
        ),
        rows.length > 0 && renderTable(headings, rows),
    );
}

function renderIrregularDoses(
    { t, timezone, formatDate }: Formatter,
    doses: DoseEvent[],
): HtmlValue {
    const irregularDoses = listIrregularDoses(doses);
    if (irregularDoses.length === 0) return null;
    const rows = irregularDoses.slice(-MAX_IRREGULAR_DOSE_COUNT).map((dose) => {
        const { date, time } = toLocalDateTime(dose.scheduledAt, timezone);
        const outcome = isGivenRepeatedly(dose)
            ? t('medications.dose.givenRepeatedly', {
                  givenCount: listGivenMarks(dose).length,
              })
            : t(`medications.states.${dose.state}`);
        return [formatDate(date, 'full'), time, dose.name, outcome, dose.note];
    });
    return renderSection(
        t('report.irregularDoses'),
        rows.length < irregularDoses.length &&
            renderCaption(
                t('report.latestOnly', {
                    shownCount: rows.length,
                    totalCount: irregularDoses.length,
                }),
            ),
        renderTable(
            [
                t('vitals.columns.date'),
                t('vitals.columns.time'),
                t('report.columns.medication'),
                t('report.columns.outcome'),
                t('common.note'),
            ],
            rows,
        ),
    );
}

export function renderReport(
    source: ReportSource,
    { hasReadingTables }: { hasReadingTables: boolean },
): string {
    const { formatter, medications, doseEvents, period, charts, now } = source;
    const { t, timezone } = formatter;
    const doses = listDoses(medications, doseEvents, {
        ...period,
        timezone,
        now,
    });
    return renderPatientDocument(source, 'report.title', [
        renderProfile(source),
        renderMedications(source),
        renderDoseTotals(formatter, doses),
        renderIrregularDoses(formatter, doses),
        charts.length === 0 &&
            renderSection(
                t('vitals.title'),
                renderCaption(t('vitals.emptyPeriod')),
            ),
        charts.map((chart) => renderChartFigure(formatter, chart)),
        hasReadingTables &&
            charts.map((chart) => renderReadingTable(source, chart)),
    ]);
}
