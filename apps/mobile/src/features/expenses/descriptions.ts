import { applyPatch } from '@marva/domain/collections';
import {
    addExpense,
    editExpense,
    expenseDeletion,
    removeReceipt,
    type NewExpenseInput,
} from '@marva/domain/expenses/mutations';
import type { Mutation } from '@marva/domain/sync/mutation';
import type { ParseKeys } from 'i18next';
import {
    describeMutation,
    type MutationDescription,
} from '../sync/mutation-description';

function describeExpenseMutation<Input extends Partial<NewExpenseInput>>(
    mutation: Mutation<Input>,
    titleKey: ParseKeys,
): MutationDescription {
    return describeMutation(mutation, (input, { formatter, findRecord }) => {
        const { t, joinParts, formatMoney, formatDate } = formatter;
        const { amount, currency, category, date, payerId, note } = applyPatch<
            Partial<NewExpenseInput>
        >(findRecord('expense', input.id) ?? {}, input);
        return {
            title: t(titleKey),
            lines: [
                joinParts(
                    amount !== undefined && formatMoney(amount, currency),
                    category && t(`expenses.categories.${category}`),
                ),
                joinParts(
                    date && formatDate(date),
                    findRecord('member', payerId)?.displayName,
                ),
                note,
            ],
        };
    });
}

export const expenseDescriptions = [
    describeExpenseMutation(addExpense, 'expenses.newTitle'),
    describeExpenseMutation(editExpense, 'expenses.changes.edit'),
    describeExpenseMutation(removeReceipt, 'expenses.changes.removeReceipt'),
    describeExpenseMutation(expenseDeletion.remove, 'expenses.changes.delete'),
    describeExpenseMutation(
        expenseDeletion.restore,
        'expenses.changes.restore',
    ),
];
