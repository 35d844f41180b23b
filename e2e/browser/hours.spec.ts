import { buildShiftInput } from '@marva/domain/testing/payroll-fixtures';
import {
    createApprovedShifts,
    createCaregiver,
    postRecord,
} from '@marva/server/testing/payroll-api';
import { clickButton, fillField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getFigure } from '../support/payroll';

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
