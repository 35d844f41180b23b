import { sumAmounts, type Amount } from '@marva/domain/money';
import {
    countMonthDays,
    isAddition,
} from '@marva/domain/payroll/calculate-payslip';
import type {
    Adjustment,
    PayLine,
    PayslipCalculation,
} from '@marva/domain/payroll/records';
import type { Formatter } from '../../i18n/formatter';
import { formatDuration, formatPercent } from './format';

/** One row of a payslip, on the screen and in the PDF. */
export interface PayslipRow {
    /** Unique within a payslip. */
    name: string;
    label: string;
    /** The arithmetic behind `value`. */
    detail?: string;
    value: string;
    isTotal?: boolean;
    isOverdrawn?: boolean;
    adjustmentId?: string;
}

/** Users choose `unpaid` in place of typing a negative addition, since a phone's decimal keypad has no minus sign. */
export const ADJUSTMENT_TYPES = [
    'addition',
    'advance',
    'deduction',
    'unpaid',
] as const;
type AdjustmentType = (typeof ADJUSTMENT_TYPES)[number];

export function getAdjustmentType({
    kind,
    amount,
}: Adjustment): AdjustmentType {
    return amount < 0 ? 'unpaid' : kind;
}

/** An adjustment without a typed label is named by its type, in the reader's language. */
export function describeAdjustment(
    { t }: Formatter,
    adjustment: Adjustment,
): Pick<PayslipRow, 'label' | 'detail'> {
    const { label, isLeavePay } = adjustment;
    const typeName = t(
        isLeavePay
            ? 'payroll.adjustments.leavePay'
            : `payroll.adjustments.types.${getAdjustmentType(adjustment)}`,
    );
    return label ? { label, detail: typeName } : { label: typeName };
}

function buildLineRow(
    formatter: Formatter,
    { kind, unit, quantity, rate, amount }: PayLine,
    monthDayCount: number,
): PayslipRow {
    const { t, formatMoney } = formatter;
    const formatProduct = (factor: string): string =>
        t('payroll.rows.product', {
            quantity: factor,
            rate: formatMoney(rate),
        });
    const detailFormats: Record<PayLine['unit'], () => string> = {
        minute: () => formatProduct(formatDuration(formatter, quantity)),
        day: () => formatProduct(t('payroll.dayCount', { count: quantity })),
        calendarDay: () =>
            quantity === monthDayCount
                ? t('payroll.rows.fullMonth')
                : formatProduct(
                      t('payroll.rows.dayShare', {
                          days: quantity,
                          total: monthDayCount,
                      }),
                  ),
        fixed: () => t('payroll.rows.fixedBase', { rate: formatMoney(rate) }),
    };
    return {
        name: kind,
        label:
            unit === 'day'
                ? t(
                      kind === 'holiday'
                          ? 'payroll.rows.holidayDays'
                          : 'payroll.rows.restDays',
                  )
                : t(`payroll.rows.${kind}`),
        detail: detailFormats[unit](),
        value: formatMoney(amount),
    };
}

/** Compares a correction with `previous`, which may have been paid already. */
export function buildCorrectionRows(
    { t, formatMoney }: Formatter,
    payslip: PayslipCalculation,
    previous: PayslipCalculation,
): PayslipRow[] {
    return [
        {
            name: 'previousAmountDue',
            label: t('payroll.rows.previousAmountDue'),
            value: formatMoney(previous.amountDue),
        },
        {
            name: 'difference',
            label: t('payroll.rows.difference'),
            value: formatMoney(
                sumAmounts([payslip.amountDue, -previous.amountDue]),
            ),
            isTotal: true,
        },
    ];
}

/** Returns the caregiver's pay, the employer's contributions and the leave figures of `payslip`. */
export function buildPayslipRows(
    formatter: Formatter,
    payslip: PayslipCalculation,
): Record<'pay' | 'employer' | 'leave', PayslipRow[]> {
    const { t, formatMoney, formatNumber } = formatter;
    const { terms, adjustments, leaveBalance } = payslip;
    const buildTotalRow = (
        name: 'gross' | 'net' | 'amountDue' | 'totalCost',
    ): PayslipRow => ({
        name,
        label: t(`payroll.rows.${name}`),
        value: formatMoney(payslip[name]),
        isTotal: true,
    });
    const buildPercentRow = (
        name: 'employeeDeduct' | 'employerSs' | 'setAside',
        percent: number | null,
        amount: Amount,
    ): PayslipRow => ({
        name,
        label: t(`payroll.rows.${name}`),
        detail:
            percent === null
                ? undefined
                : t(
                      name === 'setAside'
                          ? 'payroll.rows.percentOfBase'
                          : 'payroll.rows.percentOfGross',
                      { percent: formatPercent(formatter, percent) },
                  ),
        value: percent === null ? t('common.notSet') : formatMoney(amount),
    });
    const listAdjustmentRows = (isInGross: boolean): PayslipRow[] =>
        adjustments.flatMap((adjustment) => {
            if (isAddition(adjustment) !== isInGross) return [];
            const { id, amount } = adjustment;
            return {
                name: `adjustment-${id}`,
                ...describeAdjustment(formatter, adjustment),
                value: formatMoney(isInGross ? amount : -amount),
                adjustmentId: id,
            };
        });

    const withheldRows = listAdjustmentRows(false);
    return {
        pay: [
            ...payslip.lines.map((line) =>
                buildLineRow(formatter, line, countMonthDays(payslip.month)),
            ),
            ...listAdjustmentRows(true),
            buildTotalRow('gross'),
            buildPercentRow(
                'employeeDeduct',
                terms.employeeDeductPct,
                -payslip.employeeDeduct,
            ),
            buildTotalRow('net'),
            ...withheldRows,
            ...(withheldRows.length > 0 ? [buildTotalRow('amountDue')] : []),
        ],
        employer: [
            buildPercentRow(
                'employerSs',
                terms.employerSsPct,
                payslip.employerSs,
            ),
            ...(terms.setAsidePct
                ? [
                      buildPercentRow(
                          'setAside',
                          terms.setAsidePct,
                          payslip.setAside,
                      ),
                  ]
                : []),
            {
                ...buildTotalRow('totalCost'),
                detail: t('payroll.rows.includesGross'),
            },
        ],
        leave: [
            {
                name: 'leaveDays',
                label: t('payroll.rows.leaveDays'),
                value: formatNumber(payslip.workTime.leaveDays),
            },
            ...(leaveBalance === null
                ? []
                : [
                      {
                          name: 'leaveBalance',
                          label: t('payroll.rows.leaveBalance'),
                          value: formatNumber(leaveBalance),
                          isOverdrawn: leaveBalance < 0,
                      },
                  ]),
        ],
    };
}
