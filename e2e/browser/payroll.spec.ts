import {
    buildDecemberShiftInputs,
    buildShiftInput,
} from '@marva/domain/testing/payroll-fixtures';
import {
    createApprovedShifts,
    createCaregiver,
    createFinalPayslip,
    postRecord,
} from '@marva/server/testing/payroll-api';
import { randomUUID } from 'node:crypto';
import { clickButton, fillField } from '../support/controls';
import { openPrintedDocument, readVisualOrder } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { getFigure } from '../support/payroll';

test('160 regular and 8 rest-day hours give gross 6,880, deduction 688, net 6,192 and employer 481.60', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/caregivers');
    await clickButton(page, 'Add a caregiver');
    await page.getByRole('radio', { name: 'Maria Santos' }).click();
    await page.getByLabel('Start date').fill('2026-01-01');
    await clickButton(page, 'Save');
    await expect(page.getByText('Fill in this field.')).toHaveCount(2);
    await page
        .getByRole('switch', { name: 'A different rate for holidays' })
        .click();
    for (const name of ['Social security and deductions', 'Leave and holidays'])
        await clickButton(page, name);
    for (const [name, text] of Object.entries({
        'Base rate': '₪40',
        'Rest-day rate': '٦٠',
        'Holiday rate': '80,0',
        'Leave days per year': '14',
        'Deductions from pay': '10%',
        'Employer’s social security': '7',
    }))
        await fillField(page, name, text);
    await clickButton(page, 'Save');
    await expect
        .poll(() => circle.admin.listItems('/caregivers'))
        .toMatchObject([
            {
                name: 'Maria Santos',
                userId: circle.caregiver.id,
                holidayRate: 80,
                leaveDaysPerYear: 14,
            },
        ]);
    const [{ id }] = await circle.admin.listItems('/caregivers');
    await createApprovedShifts(circle, buildDecemberShiftInputs(id));

    await clickButton(page, 'Payslip · December');
    await expect(getFigure(page, 'regular')).toContainText('160 h × ₪40.00');
    await expect(getFigure(page, 'gross')).toContainText('₪6,880.00');
    await expect(getFigure(page, 'employeeDeduct')).toContainText('−₪688.00');
    await expect(getFigure(page, 'net')).toContainText('₪6,192.00');
    await expect(getFigure(page, 'employerSs')).toContainText('₪481.60');
    await clickButton(page, 'Save payslip');
    await expect(page.getByText('Saved as a draft')).toBeVisible();
    expect(await circle.admin.listItems('/payslips')).toMatchObject([
        {
            gross: 6880,
            employeeDeduct: 688,
            net: 6192,
            employerSs: 481.6,
            state: 'draft',
        },
    ]);
});

test('omitted social security is requested before a payslip is final, and omitted leave accrues from the start date', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle, {
        payType: 'monthly',
        baseRate: 6000,
        employerSsPct: null,
        leaveDaysPerYear: null,
    });
    const page = await openApp(circle.admin, `/caregivers/${id}/payroll`);
    await expect(getFigure(page, 'employerSs')).toContainText('Not set');
    await expect(getFigure(page, 'leaveBalance')).toHaveCount(0);
    await expect(page.getByText('needs the leave days per year')).toBeVisible();
    await clickButton(page, 'Enter the percentage');
    await fillField(page, 'Employer’s social security', '3,6');
    await clickButton(page, 'Save');
    await expect(getFigure(page, 'employerSs')).toContainText('₪216.00');
    for (const name of ['Save payslip', 'Finalize payslip', 'Finalize'])
        await clickButton(page, name);
    await expect(page.getByText('January 2027 · Final')).toBeVisible();

    await page.goto(`/caregivers/${id}?tab=leave`);
    await clickButton(page, 'Enter days');
    await fillField(page, 'Leave days per year', '14');
    await clickButton(page, 'Save');
    await expect(page.getByTestId('leave-balance')).toHaveText('14');
});

test('a logged shift is excluded from the calculator until it is approved', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle);
    await postRecord(
        circle.caregiver,
        '/shifts',
        buildShiftInput(id, '2026-12-07 08:00', '2026-12-07 16:00'),
    );
    const page = await openApp(circle.admin, `/caregivers/${id}/payroll`);
    await expect(
        page.getByText('1 shift is not counted until approved.'),
    ).toBeVisible();
    await expect(page.getByTestId('amount-due')).toHaveText('₪0.00');

    await clickButton(page, 'Review');
    await clickButton(page, 'Approve all (1)');
    await expect(page.getByTestId('shift-row')).toContainText('Approved');
    await clickButton(page, 'Back');
    await expect(page.getByTestId('amount-due')).toHaveText('₪288.00');
    await expect(page.getByText('not counted')).toHaveCount(0);

    await clickButton(page, 'Ask an expert');
    await expect(page).toHaveURL('/chat/purchase');
    await clickButton(page, 'Close');
    await expect(page).toHaveURL(/\/chat.*topic=labor/);
});

for (const [lineName, fieldName, expectedGross] of [
    ['Bus pass', 'Amount', 6300],
    ['Monthly salary', 'Salary for this month', 500],
]) {
    test(`the second edit of the payslip line "${lineName}" is refused in its form, with its input and the editor`, async ({
        openApp,
        circle,
    }) => {
        const { id } = await postRecord(circle.admin, '/payslips', {
            id: randomUUID(),
            caregiverId: await createCaregiver(circle, {
                payType: 'monthly',
                baseRate: 6000,
            }),
            month: '2026-12',
            adjustments: [{ label: 'Bus pass', amount: 200, kind: 'addition' }],
        });
        async function openLine(amountText) {
            const page = await openApp(circle.admin, `/payslips/${id}`);
            await page.getByRole('button', { name: lineName }).click();
            await fillField(page, fieldName, amountText);
            return page;
        }
        const firstPage = await openLine('300');
        const secondPage = await openLine('250');
        await clickButton(firstPage, 'Save');
        await expect(
            firstPage.getByRole('button', { name: lineName }),
        ).toContainText('₪300.00');

        await clickButton(secondPage, 'Save');
        await expect(secondPage.getByRole('alert')).toContainText(
            'Dana Levi changed this line',
        );
        await expect(
            secondPage.getByRole('textbox', { name: fieldName }),
        ).toHaveValue('250');
        expect(await circle.admin.listItems('/payslips')).toMatchObject([
            { gross: expectedGross },
        ]);
    });
}

test('a partial month takes last month’s payment, an advance and an edited base; offline, the input is kept', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle, {
        payType: 'monthly',
        baseRate: 6200,
        endDate: '2026-12-10',
    });
    await createFinalPayslip(circle, id, '2026-11', [
        { label: 'Bus pass', amount: 200, kind: 'addition' },
        { label: 'Cash', amount: 100, kind: 'advance' },
    ]);
    const page = await openApp(circle.admin, `/caregivers/${id}/payroll`);
    await expect(getFigure(page, 'base')).toContainText(
        /10 of 31 days × ₪6,200.00.*₪2,000.00/,
    );
    await page.getByRole('button', { name: 'Add again' }).click();
    await expect(getFigure(page, 'gross')).toContainText('₪2,200.00');
    await getFigure(page, 'base').click();
    await fillField(page, 'Salary for this month', '2300');
    await clickButton(page, 'Save');
    await expect(getFigure(page, 'gross')).toContainText('₪2,500.00');

    await clickButton(page, 'Add a payment or an advance');
    await page.getByRole('radio', { name: 'Advance' }).click();
    await fillField(page, 'Amount', '250');
    await page.context().setOffline(true);
    await clickButton(page, 'Save');
    await expect(page.getByRole('alert')).toContainText(
        'This needs a connection.',
    );
    await page.context().setOffline(false);
    await clickButton(page, 'Save');
    await expect(page.getByTestId('amount-due')).toHaveText('₪2,000.00');

    await clickButton(page, 'Share as PDF');
    await page.getByRole('radio', { name: 'Русский' }).click();
    await clickButton(page, 'Share');
    const body = (await openPrintedDocument(page)).locator('body');
    await expect(body).toContainText(/Аванс\s*−250,00/);
    await expect(body).not.toContainText('Advance');

    await page.getByRole('button', { name: /^Advance/ }).click();
    await fillField(page, 'Amount', '50');
    await clickButton(page, 'Save');
    await expect(page.getByTestId('amount-due')).toHaveText('₪2,200.00');
    await page.getByRole('button', { name: /^Advance/ }).click();
    for (const name of ['Delete line', 'Delete']) await clickButton(page, name);
    await expect(page.getByTestId('amount-due')).toHaveText('₪2,250.00');
});

test('a month older than the cache is finalized, added to expenses, and corrected after a shift changes', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle);
    await createApprovedShifts(circle, [
        buildShiftInput(id, '2026-03-02 08:00', '2026-03-02 18:00'),
    ]);
    const page = await openApp(
        circle.admin,
        `/caregivers/${id}/payroll?month=2026-03`,
    );
    await expect(getFigure(page, 'gross')).toContainText('₪400.00');
    for (const name of [
        'Save payslip',
        'Finalize payslip',
        'Finalize',
        'Add to expenses',
    ])
        await clickButton(page, name);
    await expect(page.getByRole('alertdialog')).toContainText(
        'Family members will see the total cost, ₪428.00.',
    );
    await clickButton(page, 'Add');
    await expect(
        page.getByText('The total cost is in the family’s expenses.'),
    ).toBeVisible();

    await createApprovedShifts(circle, [
        buildShiftInput(id, '2026-03-03 08:00', '2026-03-03 18:00'),
    ]);
    await expect(
        page.getByText('Shifts changed after this month was finalized.'),
    ).toBeVisible();
    await expect(getFigure(page, 'gross')).toContainText('₪400.00');
    for (const name of ['Make a correction', 'Finalize payslip', 'Finalize'])
        await clickButton(page, name);
    await expect(page.getByText('March 2026 · Final')).toBeVisible();
    await expect(getFigure(page, 'difference')).toContainText('₪360.00');
    await clickButton(page, 'Share as PDF');
    await clickButton(page, 'Share');
    await expect(
        (await openPrintedDocument(page)).locator('body'),
    ).toContainText(/₪720\.00.*Difference\s*₪360\.00/s);
    expect(await circle.family.listItems('/expenses')).toMatchObject([
        { amount: 856 },
    ]);

    await page.goto(`/caregivers/${id}?tab=payslips`);
    await expect(page.getByTestId('payslip-row')).toContainText([
        /₪720.00.*Final/,
        /₪360.00.*Replaced/,
    ]);
    await expect(getFigure(page, 'quarter-2026-01')).toContainText('₪56.00');
});

test('the PDF is in the language chosen for the caregiver, and typed text stays text', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle, {
        name: '<b>Maria</b>',
        payType: 'monthly',
        baseRate: 6000,
    });
    await createFinalPayslip(circle, id, '2026-12', [
        { label: '<i>Cash</i>', amount: 100, kind: 'advance' },
    ]);
    const page = await openApp(
        circle.admin,
        `/caregivers/${id}/payroll?month=2026-12`,
    );
    await clickButton(page, 'Share as PDF');
    await page.getByRole('radio', { name: 'עברית' }).click();
    await clickButton(page, 'Share');
    const root = (await openPrintedDocument(page)).locator('html');
    expect(
        await readVisualOrder(root.locator('td', { hasText: '600.00' })),
    ).toBe('−₪600.00');
    await expect(root).toHaveAttribute('dir', 'rtl');
    await expect(root).toContainText(
        /תלוש שכר.*<b>Maria<\/b>.*₪5,300\.00.*<i>Cash<\/i>/s,
    );
    await expect
        .poll(() => circle.admin.listItems('/caregivers'))
        .toMatchObject([{ payslipLocale: 'he' }]);
});

test('a long-serving caregiver added today is offered this month, which asks for the leave taken so far', async ({
    openApp,
    circle,
}) => {
    await createCaregiver(circle, { startDate: '2024-02-01' });
    const page = await openApp(circle.admin, '/caregivers');
    await clickButton(page, 'Payslip · January');
    await expect(getFigure(page, 'leaveBalance')).toHaveText(/end36$/);
    await clickButton(page, 'Enter days');
    await fillField(page, 'Leave days taken before Marva', '30');
    await clickButton(page, 'Save');
    await expect(getFigure(page, 'leaveBalance')).toHaveText(/end6$/);
    await expect(page.getByText('Was any leave taken')).toBeHidden();
});

test('a correction after a raise keeps the rates of its month unless the admin switches them', async ({
    openApp,
    circle,
}) => {
    const { admin } = circle;
    const caregiverId = await createCaregiver(circle, {
        payType: 'monthly',
        baseRate: 6000,
    });
    await createFinalPayslip(circle, caregiverId, '2026-11');
    await admin.sendCircleRequest('PATCH', `/caregivers/${caregiverId}`, {
        baseRate: 6500,
    });
    const getDraftGross = async () =>
        (await admin.listItems('/payslips')).find(
            ({ state }) => state === 'draft',
        )?.gross;

    const page = await openApp(
        admin,
        `/caregivers/${caregiverId}/payroll?month=2026-11`,
    );
    await page.getByRole('button', { name: 'Make a correction' }).click();
    await expect.poll(getDraftGross).toBe(6000);
    await page.getByRole('button', { name: 'Monthly salary' }).click();
    await expect(page.getByLabel('Salary for this month')).toHaveValue('6000');
    await clickButton(page, 'Save');
    await expect(page.getByLabel('Salary for this month')).toBeHidden();
    expect(await getDraftGross()).toBe(6000);
    await expect(
        page.getByRole('button', { name: 'Finalize payslip' }),
    ).toBeVisible();
    await page.getByRole('switch', { name: 'Use today’s rates' }).click();
    await expect.poll(getDraftGross).toBe(6500);
    await clickButton(page, 'Finalize payslip');
    await expect(page.getByRole('alertdialog')).toContainText(
        'Difference: ₪450.00',
    );
});
