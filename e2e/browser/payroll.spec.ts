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
import { clickButton } from '../support/controls';
import { openPrintedDocument, readVisualOrder } from '../support/documents';
import { expect, test } from '../support/fixtures';

const fillField = (page, name, text) =>
    page.getByRole('textbox', { name }).fill(text);
const getFigure = (page, name) => page.getByTestId(`figure-${name}`);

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

test('a live-in caregiver is added with daily rates, invited from the form and linked after joining', async ({
    openApp,
    server,
    circle,
}) => {
    await circle.admin.sendCircleRequest(
        'DELETE',
        `/members/${circle.caregiver.id}`,
    );
    const page = await openApp(circle.admin, '/caregivers');
    await clickButton(page, 'Add a caregiver');
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await page.getByRole('radio', { name: 'Per day' }).click();
    for (const [name, text] of Object.entries({
        'Full name': 'Anita',
        'Monthly salary': '6,250',
        'Rest-day and holiday rate': '420',
    }))
        await fillField(page, name, text);
    for (const name of ['Caregiver’s account', 'Invite the caregiver'])
        await clickButton(page, name);
    await page.getByRole('button', { name: /^Create .*code$/ }).click();
    const code = await page.getByTestId('invite-code').innerText();
    await clickButton(page, 'Close');
    await clickButton(page, 'Save');

    const user = await server.signIn('Anita Rai');
    await user.sendRequest('POST', '/v1/circles/join', { code });
    await clickButton(page, 'Link');
    await page.getByRole('radio', { name: 'Anita Rai' }).click();
    await clickButton(page, 'Save');
    await expect(page.getByText('can’t log hours')).toBeHidden();
    await expect
        .poll(() => circle.admin.listItems('/caregivers'))
        .toMatchObject([
            {
                userId: user.id,
                baseRate: 6250,
                premiumUnit: 'day',
                restDayRate: 420,
                holidayRate: 420,
                employeeDeductPct: 0,
                employerSsPct: null,
                leaveDaysPerYear: null,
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

test('a refused value expands its collapsed section, and a shared rate changes for holidays too', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(
        circle.admin,
        `/caregivers/${await createCaregiver(circle, { holidayRate: 60 })}/edit`,
    );
    await fillField(page, 'Rest-day and holiday rate', '65');
    await clickButton(page, 'Social security and deductions');
    await fillField(page, 'Deductions from pay', '120');
    for (const name of ['Social security and deductions', 'Save'])
        await clickButton(page, name);
    await expect(page.getByRole('alert')).toContainText('100');
    await fillField(page, 'Deductions from pay', '');
    await clickButton(page, 'Save');
    await expect
        .poll(() => circle.admin.listItems('/caregivers'))
        .toMatchObject([
            { restDayRate: 65, holidayRate: 65, employeeDeductPct: 0 },
        ]);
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

test('a professional has no Caregivers tab, and its routes show "No access"', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle);
    const page = await openApp(circle.professional, '/today');
    await expect(page.getByRole('tab', { name: 'Vitals' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Caregivers' })).toHaveCount(0);
    for (const path of ['/caregivers', `/caregivers/${id}/payroll`, '/hours']) {
        await page.goto(path);
        await expect(page.getByText('No access')).toBeVisible();
    }
});

test('a caregiver starts and ends a shift offline, sees no rate, and sees the approval', async ({
    openApp,
    circle,
}) => {
    await createCaregiver(circle);
    const page = await openApp(circle.caregiver, '/hours');
    const row = page.getByTestId('shift-row');
    await expect(page.getByText('No shifts this month')).toBeVisible();
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Start shift' }).dblclick();
    await expect(row).toContainText('On shift');
    await page.clock.fastForward('02:00:00');
    await clickButton(page, 'End shift');
    await expect(row).toContainText(/2\sh.*Pending sync.*Waiting/);

    await page.context().setOffline(false);
    const adminPage = await openApp(circle.admin, '/hours');
    await adminPage.getByRole('button', { name: 'Approve: ' }).click();
    await expect(row).toContainText('Approved');
    await expect(page.locator('#root')).not.toContainText('₪');
});

test('a shift logged offline over one that the admin logged is listed as not saved, with its input', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle);
    const page = await openApp(circle.caregiver, '/hours');
    await clickButton(page, 'Log a shift');
    await page.context().setOffline(true);
    await fillField(page, 'Note', 'Stayed for lunch');
    await clickButton(page, 'Save shift');
    await expect(page.getByTestId('shift-row')).toContainText('Pending sync');
    await postRecord(
        circle.admin,
        '/shifts',
        buildShiftInput(id, '2027-01-07 09:00', '2027-01-07 11:00'),
    );

    await page.context().setOffline(false);
    await expect(page.getByTestId('shift-row')).toHaveText([/09:00–11:00/]);
    await page.goto('/sync');
    for (const text of [
        '08:00–16:00',
        'Stayed for lunch',
        'overlaps another shift',
    ])
        await expect(page.getByText(text)).toBeVisible();
});

test('an offline edit of times that the admin has changed is listed as not saved, with its input and the editor', async ({
    openApp,
    circle,
}) => {
    const { id } = await postRecord(
        circle.caregiver,
        '/shifts',
        buildShiftInput(
            await createCaregiver(circle),
            '2027-01-04 08:00',
            '2027-01-04 16:00',
        ),
    );
    const page = await openApp(circle.caregiver, '/hours');
    const row = page.getByTestId('shift-row');
    await row.getByRole('button').click();
    await page.getByLabel('End: time').fill('18:00');
    await page.context().setOffline(true);
    await clickButton(page, 'Save shift');
    await expect(row).toContainText('Pending sync');
    await circle.admin.sendCircleRequest('PATCH', `/shifts/${id}`, {
        end: '2027-01-04T15:00:00+02:00',
    });

    await page.context().setOffline(false);
    await expect(row).toContainText('08:00–15:00');
    await clickButton(page, 'Review');
    await expect(page.getByText('08:00–18:00')).toBeVisible();
    await expect(
        page.getByRole('alert').getByText('Dana Levi changed this entry'),
    ).toBeVisible();
});

test('End shift offline retains the kind that the admin chose meanwhile', async ({
    openApp,
    circle,
}) => {
    const { id } = await postRecord(
        circle.caregiver,
        '/shifts/start',
        buildShiftInput(
            await createCaregiver(circle),
            '2027-01-07 06:00',
            '2027-01-07 07:00',
        ),
    );
    const page = await openApp(circle.caregiver, '/hours');
    const row = page.getByTestId('shift-row');
    await expect(row).toContainText('On shift');
    await page.context().setOffline(true);
    await clickButton(page, 'End shift');
    await expect(row).toContainText('Pending sync');
    await circle.admin.sendCircleRequest('PATCH', `/shifts/${id}`, {
        kind: 'holiday',
    });

    await page.context().setOffline(false);
    await expect
        .poll(() => circle.admin.listItems('/shifts'))
        .toMatchObject([{ kind: 'holiday', end: expect.any(String) }]);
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

test('the shift form suggests the rest day, refuses an overlap and an early end, and an edit voids approval', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle);
    await createApprovedShifts(circle, [
        buildShiftInput(id, '2027-01-02 08:00', '2027-01-02 12:00'),
    ]);
    const page = await openApp(circle.caregiver, '/hours');
    const rows = page.getByTestId('shift-row');
    await clickButton(page, 'Log a shift');
    await expect(page.getByRole('radio', { name: 'Regular' })).toBeChecked();
    await page.getByLabel('Start: date').fill('2027-01-02');
    await expect(page.getByRole('radio', { name: 'Rest day' })).toBeChecked();
    await clickButton(page, 'Save shift');
    await expect(page.getByRole('alert')).toContainText(
        'overlaps another shift',
    );

    await page.getByLabel('Start: time').fill('18:00');
    await page.getByLabel('End: time').fill('01:30');
    await clickButton(page, 'Save shift');
    await expect(page.getByRole('alert')).toContainText(
        'The end must be after the start.',
    );
    await page.getByLabel('End: date').fill('2027-01-03');
    await clickButton(page, 'Save shift');
    await expect(rows).toContainText([
        /18:00–01:30 · 7\sh 30\smin.*Rest day/,
        'Approved',
    ]);

    await rows.last().getByRole('button').click();
    await page.getByLabel('End: time').fill('13:00');
    await expect(
        page.getByText('This change will need approval.'),
    ).toBeVisible();
    await clickButton(page, 'Save shift');
    await expect(rows.last()).toContainText(/5\sh.*Waiting/);
});

test('a shift cannot be approved from its form while the form shows unsaved times', async ({
    openApp,
    circle,
}) => {
    const { id } = await postRecord(
        circle.caregiver,
        '/shifts',
        buildShiftInput(
            await createCaregiver(circle),
            '2027-01-04 08:00',
            '2027-01-04 16:00',
        ),
    );
    const page = await openApp(circle.admin, `/hours/${id}/edit`);
    await page.getByLabel('End: time').fill('12:00');
    await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
    await page.getByLabel('End: time').fill('16:00');
    await clickButton(page, 'Approve');
    await expect
        .poll(() => circle.admin.listItems('/shifts'))
        .toMatchObject([{ state: 'approved' }]);
});

test('ending an employment asks for its last day', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(
        circle.admin,
        `/caregivers/${await createCaregiver(circle)}/edit`,
    );
    await page.getByRole('switch', { name: 'Currently employed' }).click();
    await page.getByLabel('Last day of work').fill('2027-01-05');
    await clickButton(page, 'Save');
    await expect
        .poll(() => circle.admin.listItems('/caregivers'))
        .toMatchObject([{ active: false, endDate: '2027-01-05' }]);
});

test('leave skips the rest day, shows a negative balance in red, and prompts for leave pay', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle, {
        startDate: '2026-11-01',
        leaveDaysPerYear: 15,
    });
    const page = await openApp(circle.admin, `/caregivers/${id}?tab=leave`);
    const balance = page.getByTestId('leave-balance');
    await expect(balance).toHaveText('2.5');
    await clickButton(page, 'Add leave');
    await page.getByLabel('First day').fill('2027-01-04');
    await expect(page.getByLabel('Last day')).toHaveValue('2027-01-04');
    await page.getByLabel('Last day').fill('2027-01-12');
    await page.getByLabel('First day').fill('2027-01-07');
    await expect(page.getByText('5 days of leave.')).toBeVisible();
    await clickButton(page, 'Save leave');
    await expect(page.getByTestId('shift-row')).toContainText('7–12 Jan');
    await page.getByRole('button', { name: 'Approve: ' }).click();
    await expect(balance).toHaveText('-2.5');
    await expect(balance).toHaveCSS('color', 'rgb(185, 28, 28)');

    await page.goto(`/caregivers/${id}/payroll?month=2027-01`);
    await clickButton(page, 'Add leave pay');
    await fillField(page, 'Amount', '1,600');
    await clickButton(page, 'Save');
    await expect(getFigure(page, 'gross')).toContainText('₪1,600.00');
    await expect(page.getByText('Add leave pay')).toHaveCount(0);
});

test('a caregiver sees their own leave balance once prior leave is entered, offline too, and stores no pay terms', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle, { visaExpiryDate: '2028-02-01' });
    await createCaregiver(circle, { name: 'Anita Rai', userId: null });
    await createApprovedShifts(circle, [
        buildShiftInput(id, '2026-03-01 00:00', '2026-03-04 00:00', 'leave'),
    ]);
    const page = await openApp(circle.caregiver, '/hours');
    const balance = page.getByTestId('leave-balance');
    await page.getByRole('tab', { name: 'Leave' }).click();
    await expect(page.getByText('balance isn’t set up yet')).toBeVisible();
    await circle.admin.sendCircleRequest('PATCH', `/caregivers/${id}`, {
        priorLeaveDays: 4,
    });
    await expect(balance).toHaveText('5');

    await page.context().setOffline(true);
    for (const name of ['Add leave', 'Save leave'])
        await clickButton(page, name);
    await expect(page.getByTestId('shift-row')).toContainText([
        'Waiting',
        'Approved',
    ]);
    await expect(balance).toHaveText('5');

    const readStorage = () =>
        page.evaluate(() => Object.values(localStorage).join());
    await expect.poll(readStorage).toContain('"priorLeaveDays":4');
    expect(await readStorage()).not.toMatch(/Rate"|Pct"|ExpiryDate|Anita/);
});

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

test('an expiring document is renewed from its banner, and deleting the caregiver returns to the list', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle, {
        visaExpiryDate: '2027-02-01',
    });
    const page = await openApp(circle.admin, `/caregivers/${id}`);
    await expect(page.getByText('Visa expires on 1 February')).toBeVisible();
    await clickButton(page, 'Update');
    await page
        .getByLabel('Visa valid until', { exact: true })
        .fill('2028-02-01');
    await clickButton(page, 'Save');
    await expect(page.getByText('Visa expires')).toHaveCount(0);

    for (const name of ['Edit caregiver', 'Delete caregiver', 'Delete'])
        await clickButton(page, name);
    await expect(page.getByText('No caregivers yet')).toBeVisible();
});

test('a document renewed offline and another renewed on a second device both stay renewed', async ({
    openApp,
    circle,
}) => {
    const id = await createCaregiver(circle, {
        permitExpiryDate: '2027-01-20',
        visaExpiryDate: '2027-02-01',
    });
    const path = `/caregivers/${id}/edit?section=documents`;
    const offlinePage = await openApp(circle.admin, path);
    await offlinePage
        .getByLabel('Visa valid until', { exact: true })
        .fill('2028-02-01');
    await offlinePage.context().setOffline(true);
    await clickButton(offlinePage, 'Save');

    const page = await openApp(circle.admin, path);
    await page
        .getByLabel('Work permit valid until', { exact: true })
        .fill('2029-01-20');
    await clickButton(page, 'Save');
    const listCaregivers = () => circle.admin.listItems('/caregivers');
    await expect
        .poll(listCaregivers)
        .toMatchObject([
            { permitExpiryDate: '2029-01-20', visaExpiryDate: '2027-02-01' },
        ]);

    await offlinePage.context().setOffline(false);
    await expect
        .poll(listCaregivers)
        .toMatchObject([
            { permitExpiryDate: '2029-01-20', visaExpiryDate: '2028-02-01' },
        ]);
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
