import { applyPatch } from '@marva/domain/collections';
import {
    addCaregiver,
    deleteCaregiver,
    editCaregiver,
    type CaregiverInput,
} from '@marva/domain/payroll/caregiver-mutations';
import type { Shift } from '@marva/domain/payroll/records';
import {
    approveShift,
    approveShifts,
    rejectShift,
} from '@marva/domain/payroll/review-mutations';
import {
    editShift,
    logShift,
    shiftDeletion,
    startShift,
} from '@marva/domain/payroll/shift-mutations';
import type { ParseKeys } from 'i18next';
import { LANGUAGE_NAMES } from '../../i18n/translator';
import {
    describeMutation,
    type DescriptionContext,
    type MutationSummary,
    type Summarizer,
} from '../sync/mutation-description';
import { formatShiftDates, formatShiftTimes } from './format';

const NUMBER_FIELDS = [
    'baseRate',
    'restDayRate',
    'holidayRate',
    'leaveDaysPerYear',
    'employeeDeductPct',
    'employerSsPct',
    'priorLeaveDays',
    'setAsidePct',
    'holidaysPerYear',
] as const;
const DATE_FIELDS = [
    'startDate',
    'endDate',
    'permitExpiryDate',
    'visaExpiryDate',
    'insuranceExpiryDate',
] as const;

function createCaregiverSummarizer(
    titleKey: ParseKeys,
): Summarizer<CaregiverInput> {
    return (input, { formatter, findRecord }) => {
        const { t, joinParts, formatDate, formatNumber, formatWeekday } =
            formatter;
        function describeField<
            Name extends Exclude<keyof CaregiverInput, 'id'>,
        >(
            name: Name,
            formatValue: (
                value: NonNullable<CaregiverInput[Name]>,
            ) => string | undefined,
        ): string | undefined {
            const value = input[name];
            if (value === undefined) return undefined;
            const labelKey: ParseKeys = `payroll.fields.${name}`;
            return joinParts(
                t(labelKey),
                value === null ? t('common.notSet') : formatValue(value),
            );
        }
        return {
            title: joinParts(
                t(titleKey),
                input.name ?? findRecord('caregiver', input.id)?.name,
            ),
            lines: [
                describeField('origin', (origin) =>
                    t(`payroll.origins.${origin}`),
                ),
                describeField('payType', (payType) =>
                    t(`payroll.payTypes.${payType}`),
                ),
                describeField('premiumUnit', (unit) =>
                    t(`payroll.premiumUnits.${unit}`),
                ),
                ...NUMBER_FIELDS.map((name) =>
                    describeField(name, formatNumber),
                ),
                describeField('restWeekday', formatWeekday),
                ...DATE_FIELDS.map((name) => describeField(name, formatDate)),
                describeField(
                    'userId',
                    (userId) => findRecord('member', userId)?.displayName,
                ),
                describeField(
                    'payslipLocale',
                    (locale) => LANGUAGE_NAMES[locale],
                ),
                input.active !== undefined &&
                    t(
                        input.active
                            ? 'payroll.fields.active'
                            : 'payroll.caregivers.inactive',
                    ),
            ],
        };
    };
}

function listShiftLines(
    input: Partial<Shift>,
    { formatter, findRecord }: DescriptionContext,
): MutationSummary['lines'] {
    const {
        caregiverId,
        start,
        end = null,
        kind,
        note,
    } = applyPatch<Partial<Shift>>(findRecord('shift', input.id) ?? {}, input);
    return [
        formatter.joinParts(
            findRecord('caregiverProfile', caregiverId)?.name,
            start && formatShiftDates(formatter, { start, end }),
            start
                ? formatShiftTimes(formatter, { start, end, kind })
                : end && formatter.formatDateTime(end),
            kind && formatter.t(`payroll.kinds.${kind}`),
        ),
        note,
    ];
}

function createShiftSummarizer(titleKey: ParseKeys): Summarizer<Shift> {
    return (input, context) => ({
        title: context.formatter.t(titleKey),
        lines: listShiftLines(input, context),
    });
}

export const payrollDescriptions = [
    describeMutation(
        addCaregiver,
        createCaregiverSummarizer('payroll.caregivers.new'),
    ),
    describeMutation(
        editCaregiver,
        createCaregiverSummarizer('payroll.caregivers.edit'),
    ),
    describeMutation(
        deleteCaregiver,
        createCaregiverSummarizer('payroll.caregivers.delete'),
    ),
    describeMutation(logShift, createShiftSummarizer('payroll.changes.log')),
    describeMutation(
        startShift,
        createShiftSummarizer('payroll.changes.start'),
    ),
    describeMutation(editShift, createShiftSummarizer('payroll.changes.edit')),
    describeMutation(
        shiftDeletion.remove,
        createShiftSummarizer('payroll.changes.delete'),
    ),
    describeMutation(
        shiftDeletion.restore,
        createShiftSummarizer('payroll.changes.restore'),
    ),
    describeMutation(
        approveShift,
        createShiftSummarizer('payroll.changes.approve'),
    ),
    describeMutation(
        rejectShift,
        createShiftSummarizer('payroll.changes.reject'),
    ),
    describeMutation(approveShifts, ({ shifts }, context) => ({
        title: context.formatter.t('payroll.changes.approve'),
        lines: shifts.flatMap((shift) => listShiftLines(shift, context)),
    })),
];
