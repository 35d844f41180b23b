function createPathBuilder(suffix) {
    return async (member) => {
        const expenses = await member.listItems('/expenses');
        return `/expenses/${expenses.find((expense) => expense.receiptPath).id}/${suffix}`;
    };
}

export const screens = [
    { name: 'month', role: 'family', path: '/expenses' },
    { name: 'empty', role: 'family', path: '/expenses', isEmpty: true },
    {
        name: 'payers',
        path: '/expenses',
        interact: ({ page, t }) =>
            page.getByRole('tab', { name: t('expenses.views.payers') }).click(),
    },
    { name: 'new', path: '/expenses/new' },
    {
        name: 'currency',
        path: '/expenses/new',
        interact: ({ page, t }) =>
            page.getByRole('button', { name: t('expenses.currency') }).click(),
    },
    { name: 'edit', path: createPathBuilder('edit') },
    {
        name: 'edit-payslip',
        async path(member) {
            const expenses = await member.listItems('/expenses');
            return `/expenses/${expenses.find((expense) => expense.payslipId).id}/edit`;
        },
    },
    { name: 'receipt', path: createPathBuilder('receipt') },
    { name: 'export', path: '/expenses/export' },
];
