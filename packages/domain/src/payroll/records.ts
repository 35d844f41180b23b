import type { Member } from '../circles/records';
import type { Locale } from '../locales';
import type { Amount } from '../money';
import { hasPermission } from '../permissions';
import type { EditedRecord } from '../sync/edit-conflict';
import { defineRecord } from '../sync/record-definition';
import type { LocalDate, LocalMonth } from '../time/local-date';
import type { Instant } from '../time/zoned-time';

export const CAREGIVER_ORIGINS = ['foreign', 'local'] as const;
export const PAY_TYPES = ['hourly', 'monthly'] as const;
export const PREMIUM_UNITS = ['hour', 'day'] as const;
export const DOCUMENT_KINDS = ['permit', 'visa', 'insurance'] as const;
export const WORK_KINDS = ['regular', 'restDay', 'holiday'] as const;
export const SHIFT_KINDS = [...WORK_KINDS, 'leave'] as const;
export const ADJUSTMENT_KINDS = ['addition', 'deduction', 'advance'] as const;

export type CaregiverOrigin = (typeof CAREGIVER_ORIGINS)[number];
type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type WorkKind = (typeof WORK_KINDS)[number];
export type PremiumKind = Exclude<WorkKind, 'regular'>;
export type ShiftKind = (typeof SHIFT_KINDS)[number];
type ShiftState = 'logged' | 'approved' | 'rejected';
type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

export interface CaregiverDocument {
    kind: DocumentKind;
    expiryDate: LocalDate;
}

/** One field per document, so that edits to different documents both apply. */
export type ExpiryDates = Record<`${DocumentKind}ExpiryDate`, LocalDate | null>;

export interface PayTerms {
    payType: (typeof PAY_TYPES)[number];
    /** Per hour or per month, by `payType`. */
    baseRate: Amount;
    /** Per hour or per day, by `premiumUnit`; so is `holidayRate`. */
    restDayRate: Amount;
    holidayRate: Amount;
    premiumUnit: (typeof PREMIUM_UNITS)[number];
    restWeekday: number;
    employeeDeductPct: number;
    /** A payslip cannot be finalized while it is null. */
    employerSsPct: number | null;
    /** Pension and severance, as a percentage of base pay. */
    setAsidePct: number | null;
}

export interface LeaveTerms {
    startDate: LocalDate;
    endDate: LocalDate | null;
    /** Without it there is no balance. */
    leaveDaysPerYear: number | null;
    /** Leave taken before the first leave record. */
    priorLeaveDays: number | null;
}

/** The part of a `Caregiver` that hours and the leave balance need, under the same id. It has no pay terms, so the linked account may read it. */
export interface CaregiverProfile extends LeaveTerms {
    id: string;
    circleId: string;
    name: string;
    restWeekday: number;
    active: boolean;
}

export interface Caregiver
    extends CaregiverProfile, PayTerms, ExpiryDates, EditedRecord {
    origin: CaregiverOrigin;
    userId: string | null;
    holidaysPerYear: number | null;
    payslipLocale: Locale | null;
    /** When the expiry sweep next examines the expiry dates and `endDate`. */
    documentCheckAt: Instant | null;
    createdAt: Instant;
}

export interface Shift extends EditedRecord {
    id: string;
    circleId: string;
    caregiverId: string;
    start: Instant;
    /** Exclusive; null while the shift is running. */
    end: Instant | null;
    kind: ShiftKind;
    state: ShiftState;
    /** The dates that count as leave, fixed at entry so that a later change of rest day does not alter them. Empty for work. */
    leaveDates: LocalDate[];
    note: string | null;
    /** Increases with each edit, so that a review applies only to the values that the admin saw. */
    revision: number;
    loggedBy: string;
    loggedAt: Instant;
    reviewedBy: string | null;
    reviewedAt: Instant | null;
}

export interface Adjustment {
    /** Unique within a payslip. */
    id: string;
    label: string | null;
    amount: Amount;
    kind: AdjustmentKind;
    /** Marks the addition that pays the month's leave days. */
    isLeavePay?: boolean;
}

/** The approved time of one month. */
export interface WorkTime {
    minutes: Record<WorkKind, number>;
    /** Null unless premiums are paid per day. */
    premiumDays: Record<PremiumKind, number> | null;
    leaveDays: number;
}

export interface PayLine {
    kind: WorkKind | 'base';
    /** `calendarDay` is a share of the month; `fixed` is an amount that the admin entered. */
    unit: 'minute' | 'day' | 'calendarDay' | 'fixed';
    quantity: number;
    rate: Amount;
    amount: Amount;
}

/** The result of `calculatePayslip`: everything that a payslip freezes. */
export interface PayslipCalculation {
    caregiverId: string;
    month: LocalMonth;
    caregiverName: string;
    patientName: string;
    terms: PayTerms;
    workTime: WorkTime;
    /** `workTime.minutes` as hours with two decimals. */
    hours: Record<WorkKind, number>;
    lines: PayLine[];
    adjustments: Adjustment[];
    /** Replaces the calendar-day share of a monthly base. */
    basePay: Amount | null;
    gross: Amount;
    employeeDeduct: Amount;
    net: Amount;
    amountDue: Amount;
    employerSs: Amount;
    setAside: Amount;
    totalCost: Amount;
    /** In days, at the end of the month; null without `leaveDaysPerYear`. */
    leaveBalance: number | null;
}

/** The keys of its `editorIds` are `basePay` and the ids of adjustments, removed ones included. */
export interface Payslip extends PayslipCalculation, EditedRecord {
    id: string;
    circleId: string;
    state: 'draft' | 'final';
    /** The final payslip that this one corrects. */
    supersedesId: string | null;
    createdAt: Instant;
    finalizedBy: string | null;
    finalizedAt: Instant | null;
}

export function canAccessHours(member: Member, caregiverId: string): boolean {
    return (
        hasPermission(member.role, 'payroll.manage') ||
        member.caregiverId === caregiverId
    );
}

export const payrollRecords = {
    caregiver: defineRecord<Caregiver>({
        readPermission: 'payroll.manage',
        listPath: '/caregivers',
    }),
    caregiverProfile: defineRecord<CaregiverProfile>({
        readPermission: 'shifts.log',
        canRead: (member, profile) => canAccessHours(member, profile.id),
    }),
    shift: defineRecord<Shift>({
        readPermission: 'shifts.log',
        canRead: (member, shift) => canAccessHours(member, shift.caregiverId),
        listPath: '/shifts',
        listFilters: ['caregiverId', 'kind', 'state'],
        history: {
            keyType: 'instant',
            listField: 'start',
            // The leave balance needs every leave record, and a running shift must stay reachable.
            getSortKey: (shift) =>
                shift.kind === 'leave' || shift.end === null
                    ? null
                    : shift.start,
        },
    }),
    payslip: defineRecord<Payslip>({
        readPermission: 'payroll.manage',
        listPath: '/payslips',
        listFilters: ['caregiverId', 'month'],
    }),
};
