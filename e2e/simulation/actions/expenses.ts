import {
    addExpense,
    editExpense,
    expenseDeletion,
    removeReceipt,
} from '@marva/domain/expenses/mutations';
import { EXPENSE_CATEGORIES } from '@marva/domain/expenses/records';
import { buildDeletionActions } from '../deletion-actions';

export const actions = [
    {
        mutation: addExpense,
        buildInput: ({ random, createId, today, deviceUserIds }) => ({
            id: createId(),
            amount: random.pickInteger(1, 500_000) / 100,
            category: random.pickItem(EXPENSE_CATEGORIES),
            date: today,
            payerId: random.pickItem([null, ...deviceUserIds]),
        }),
    },
    {
        mutation: editExpense,
        buildInput({ random, pickRecord }) {
            const id = pickRecord('expense')?.id;
            const patch = random.pickItem([
                { amount: random.pickInteger(1, 999) },
                { currency: random.pickItem(['ILS', 'USD']) },
            ]);
            return id && { id, ...patch };
        },
    },
    {
        mutation: removeReceipt,
        buildInput: ({ pickRecord }) => pickRecord('expense'),
    },
    ...buildDeletionActions('expense', expenseDeletion),
];
