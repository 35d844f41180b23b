import { expenseDescriptions } from '../../features/expenses/descriptions';
import { ReceiptUploader } from '../../features/expenses/ReceiptUploader';
import type { Area } from '../../navigation/area';
import { EditExpenseSheet, NewExpenseSheet } from './ExpenseSheet';
import { ExpensesMoreEntry, ExpensesScreen } from './ExpensesScreen';
import { ExportExpensesSheet } from './ExportExpensesSheet';
import { ReceiptScreen } from './ReceiptScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Expenses: { month?: string } | undefined;
        NewExpense: undefined;
        EditExpense: { id: string };
        ExportExpenses: { month?: string } | undefined;
        Receipt: { id: string };
    }
}

const access = 'expenses.manage';

export const expensesArea: Area = {
    routes: {
        Expenses: {
            path: 'expenses',
            component: ExpensesScreen,
            access,
            tab: {
                roles: ['family'],
                position: 3,
                icon: 'wallet',
                labelKey: 'expenses.title',
            },
        },
        NewExpense: {
            path: 'expenses/new',
            component: NewExpenseSheet,
            access,
            isSheet: true,
        },
        EditExpense: {
            path: 'expenses/:id/edit',
            component: EditExpenseSheet,
            access,
            isSheet: true,
        },
        ExportExpenses: {
            path: 'expenses/export',
            component: ExportExpensesSheet,
            access,
            isSheet: true,
        },
        Receipt: {
            path: 'expenses/:id/receipt',
            component: ReceiptScreen,
            access,
        },
    },
    moreEntries: [
        { group: 'money', permission: access, component: ExpensesMoreEntry },
    ],
    mutationDescriptions: expenseDescriptions,
    sessionEffect: ReceiptUploader,
};
