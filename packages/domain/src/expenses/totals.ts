import { groupBy, sortBy } from '../collections';
import { DEFAULT_CURRENCY, sumAmounts, type Amount } from '../money';
import type { Expense, ExpenseCategory } from './records';

interface Subtotal<Key> {
    key: Key;
    amount: Amount;
    expenseCount: number;
}

/** The totals of one currency. Each list has the largest amount first. */
export interface CurrencyTotals {
    currency: string;
    amount: Amount;
    byCategory: Subtotal<ExpenseCategory>[];
    byPayer: Subtotal<string | null>[];
}

function sumExpenses(expenses: readonly Expense[]): Amount {
    return sumAmounts(expenses.map((expense) => expense.amount));
}

function listSubtotals<Key>(
    expenses: readonly Expense[],
    getKey: (expense: Expense) => Key,
): Subtotal<Key>[] {
    const subtotals = [...groupBy(expenses, getKey)].map(([key, group]) => ({
        key,
        amount: sumExpenses(group),
        expenseCount: group.length,
    }));
    return sortBy(subtotals, (subtotal) => subtotal.amount, 'desc');
}

/** Totals `expenses` per currency, the default currency first. */
export function calculateTotals(
    expenses: readonly Expense[],
): CurrencyTotals[] {
    return sortBy(
        groupBy(expenses, (expense) => expense.currency),
        ([currency]) => (currency === DEFAULT_CURRENCY ? '' : currency),
    ).map(([currency, group]) => ({
        currency,
        amount: sumExpenses(group),
        byCategory: listSubtotals(group, (expense) => expense.category),
        byPayer: listSubtotals(group, (expense) => expense.payerId),
    }));
}
