import { sortBy } from '@marva/domain/collections';
import type { Expense } from '@marva/domain/expenses/records';
import type { TFunction } from 'i18next';
import { buildCsvFile } from '../../lib/documents/csv';
import type { TextFile } from '../../lib/documents/text-file';

/** Builds `name`.csv with one row per expense, oldest first. */
export function buildExpenseCsv(
    name: string,
    expenses: readonly Expense[],
    t: TFunction,
    getMemberName: (userId: string) => string,
): TextFile {
    return buildCsvFile(name, [
        [
            t('expenses.date'),
            t('expenses.amount'),
            t('expenses.currency'),
            t('expenses.category'),
            t('expenses.payer'),
            t('common.note'),
            t('expenses.receipt'),
        ],
        ...sortBy(expenses, ({ date, createdAt }) => date + createdAt).map(
            (expense) => [
                expense.date,
                expense.amount,
                expense.currency,
                t(`expenses.categories.${expense.category}`),
                expense.payerId && getMemberName(expense.payerId),
                expense.note,
                expense.receiptPath && t('expenses.receiptAttached'),
            ],
        ),
    ]);
}
