import type { PayslipStatus } from '@marva/domain/payroll/payslip-history';
import type { PayslipCalculation } from '@marva/domain/payroll/records';
import type { Formatter } from '../../i18n/formatter';
import { renderDocument, renderHtml, SafeHtml } from '../../lib/documents/html';
import { formatBaseRate } from './format';
import {
    buildCorrectionRows,
    buildPayslipRows,
    type PayslipRow,
} from './payslip-rows';

const PAYSLIP_STYLES = new SafeHtml(`<style>
    .summary { display: flex; justify-content: space-between; gap: 24px; padding: 14px 16px; border-radius: 12px; background: #e9f7f2; }
    .summary > div { min-width: 0; }
    .summary strong { display: block; font-size: 20px; }
    .summary > .amount { flex: none; }
    .amount { text-align: end; white-space: nowrap; font-variant-numeric: tabular-nums; }
    table { table-layout: fixed; }
    td.amount { width: 20%; }
    .total { background: #f3f4f6; font-weight: 700; }
    .overdrawn .amount { color: #b91c1c; }
    .signatures { display: flex; gap: 32px; margin-top: 72px; break-inside: avoid; }
    .signatures p { flex: 1; padding-top: 4px; border-top: 1px solid #4b5563; }
</style>`);

function renderSection(title: string, rows: PayslipRow[]): SafeHtml {
    return renderHtml`<h2>${title}</h2><table>${rows.map(
        (
            row,
        ) => renderHtml`<tr class="${row.isTotal && 'total'} ${row.isOverdrawn && 'overdrawn'}">
            <td><bdi>${row.label}</bdi></td><td class="caption">${row.detail}</td><td class="amount">${row.value}</td>
        </tr>`,
    )}</table>`;
}

/** Returns the caregiver's copy of `payslip` as HTML, in the language of `formatter`. `previous` is the payslip that it corrects. */
export function renderPayslipDocument(
    formatter: Formatter,
    payslip: PayslipCalculation,
    status: PayslipStatus,
    previous?: PayslipCalculation,
): string {
    const { t, locale, joinParts, formatMoney, formatMonth } = formatter;
    const rows = buildPayslipRows(formatter, payslip);
    return renderDocument({
        locale,
        title: joinParts(
            t('payroll.payslip.title'),
            formatMonth(payslip.month),
            t(`payroll.payslip.statuses.${status}`),
        ),
        subtitle: t('payroll.document.careOf', { name: payslip.patientName }),
        body: renderHtml`${PAYSLIP_STYLES}
            <div class="summary">
                <div><strong><bdi>${payslip.caregiverName}</bdi></strong>${formatBaseRate(formatter, payslip.terms)}</div>
                <div class="amount"><strong>${formatMoney(payslip.amountDue)}</strong>${t('payroll.rows.amountDue')}</div>
            </div>
            ${renderSection(t('payroll.document.pay'), rows.pay)}
            ${previous && renderSection(t('payroll.document.correction'), buildCorrectionRows(formatter, payslip, previous))}
            ${renderSection(
                t('payroll.document.employer'),
                rows.employer.filter((row) => !row.isTotal),
            )}
            ${renderSection(t('payroll.tabs.leave'), rows.leave)}
            <div class="signatures caption">
                <p>${t('payroll.document.paidOn')}</p><p>${t('payroll.document.employerSignature')}</p><p>${t('payroll.document.caregiverSignature')}</p>
            </div>`,
    });
}
