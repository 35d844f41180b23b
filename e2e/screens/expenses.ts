import { createExpense, createImage } from '@marva/server/testing/receipts';
import { createPathResolver } from '../support/paths';

const createExpenseResolver = (suffix) =>
    createPathResolver(
        '/expenses',
        (expense) => expense.receiptPath,
        ({ id }) => `/expenses/${id}/${suffix}`,
    );

export const screens = [
    { name: 'month', role: 'family', path: '/expenses' },
    { name: 'empty', role: 'family', path: '/expenses', isEmpty: true },
    {
        name: 'payers',
        path: '/expenses',
        interact: ({ page, t }) =>
            page.getByRole('tab', { name: t('expenses.views.payers') }).click(),
    },
    {
        name: 'long',
        role: 'family',
        path: '/expenses/new',
        isEmpty: true,
        setUp: ({ member }) =>
            createExpense(member, {
                amount: 1_000_000,
                currency: 'RUB',
                category: 'equipment',
                note: 'Stair lift, with installation and a five-year service contract',
            }),
        async interact({ page, t }) {
            // The upload never gets a response, so its row keeps the progress pill.
            await page.route('**/receipt', () => undefined);
            const chooser = page.waitForEvent('filechooser');
            await page
                .getByRole('button', { name: t('expenses.library') })
                .click();
            await (
                await chooser
            ).setFiles({
                name: 'receipt.png',
                mimeType: 'image/png',
                buffer: await createImage(300, 500).png().toBuffer(),
            });
            await page
                .getByRole('button', { name: t('expenses.removeReceipt') })
                .waitFor();
            await page.getByLabel(t('expenses.amount')).fill('45');
            await page
                .getByRole('button', { name: t('expenses.save') })
                .click();
            await page
                .getByTestId('expense-row')
                .filter({ hasText: '%' })
                .waitFor();
        },
    },
    { name: 'new', path: '/expenses/new' },
    {
        name: 'currency',
        path: '/expenses/new',
        interact: ({ page, t }) =>
            page.getByRole('button', { name: t('expenses.currency') }).click(),
    },
    { name: 'edit', path: createExpenseResolver('edit') },
    {
        name: 'edit-payslip',
        async path(member) {
            const expenses = await member.listItems('/expenses');
            return `/expenses/${expenses.find((expense) => expense.payslipId).id}/edit`;
        },
    },
    { name: 'receipt', path: createExpenseResolver('receipt') },
    { name: 'export', path: '/expenses/export' },
];
