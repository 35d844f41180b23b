import type { Amount } from '../money';
import type { EditedRecord } from '../sync/edit-conflict';
import { defineRecord } from '../sync/record-definition';
import type { LocalDate } from '../time/local-date';
import type { Instant } from '../time/zoned-time';

export const EXPENSE_CATEGORIES = [
    'medical',
    'caregiver',
    'equipment',
    'transport',
    'home',
    'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const MAX_RECEIPT_MEGABYTES = 15;
export const MAX_RECEIPT_MEGAPIXELS = 50;

export interface Expense extends EditedRecord {
    id: string;
    circleId: string;
    amount: Amount;
    /** An ISO 4217 code. */
    currency: string;
    category: ExpenseCategory;
    date: LocalDate;
    /** Null when no member paid, as from the patient's own account. */
    payerId: string | null;
    note: string | null;
    /** The generated name of the receipt's file on the server. Only an upload sets it. */
    receiptPath: string | null;
    /** The payslip that this expense was created from. No public input sets it. */
    payslipId: string | null;
    createdBy: string;
    createdAt: Instant;
}

export const expenseRecords = {
    expense: defineRecord<Expense>({
        readPermission: 'expenses.manage',
        listPath: '/expenses',
        listFilters: ['category'],
        history: { keyType: 'date', getSortKey: (expense) => expense.date },
    }),
};
