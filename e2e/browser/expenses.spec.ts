import {
    createExpense,
    createImage,
    fetchReceipt,
    uploadReceipt,
} from '@marva/server/testing/receipts';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from '../support/fixtures';

const RECEIPT_URL = '**/v1/circles/*/expenses/*/receipt';

async function choosePhoto(page, buffer?) {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Photos' }).click();
    await (
        await chooser
    ).setFiles({
        name: 'receipt.png',
        mimeType: 'image/png',
        buffer: buffer ?? (await createImage(300, 500).png().toBuffer()),
    });
    if (!buffer)
        await page.getByRole('button', { name: 'Remove receipt' }).waitFor();
}

async function saveExpense(page, amount?) {
    if (amount) await page.getByLabel('Amount').fill(amount);
    await page.getByRole('button', { name: 'Save expense' }).click();
}

test('expenses are totalled by category, payer and currency, and can be edited, deleted and restored', async ({
    openApp,
    circle,
}) => {
    await createExpense(circle.family, {
        amount: 20,
        currency: 'EUR',
        payerId: circle.family.id,
    });
    const page = await openApp(circle.admin, '/more');
    await page.getByRole('button', { name: 'Expenses' }).click();
    await page.getByRole('button', { name: 'Add expense' }).click();
    await saveExpense(page, '1000000.01');
    await expect(page.getByRole('alert')).toContainText(
        'between 0.01 and 1,000,000',
    );
    await page.getByRole('radio', { name: 'Equipment' }).click();
    await saveExpense(page, '₪1 250,50');
    await expect(page.getByTestId('expense-total')).toHaveText([
        '₪1,250.50',
        '€20.00',
    ]);
    await expect(page.getByTestId('category-total')).toHaveText([
        'Equipment₪1,250.50',
        'Medical€20.00',
    ]);

    await page.getByRole('button', { name: '€20.00' }).click();
    await page.getByRole('button', { name: 'Currency' }).click();
    await page.getByRole('radio', { name: 'Shekel' }).click();
    await saveExpense(page);
    await expect(page.getByTestId('expense-total')).toHaveText(['₪1,270.50']);

    await page.getByRole('button', { name: '₪20.00' }).click();
    await page.getByRole('button', { name: 'Delete expense' }).click();
    await expect(page.getByTestId('expense-total')).toHaveText(['₪1,250.50']);
    await page.getByRole('button', { name: 'Undo' }).click();
    await page.getByRole('tab', { name: 'Who paid' }).click();
    await expect(page.getByTestId('payer-total')).toHaveText([
        /Dana.*₪1,250.50/,
        /Yossi.*₪20.00/,
    ]);
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page).toHaveURL('/more');
    await expect(page.getByText('₪1,270.50 this month')).toBeVisible();
});

test('an expense entered at 22:30 UTC on 31 January is dated 1 February, also in New York', async ({
    openApp,
    server,
    circle,
}) => {
    server.clock.setNow('2027-01-31T22:30:00.000Z');
    const page = await openApp(circle.family, '/expenses/new', {
        timezoneId: 'America/New_York',
    });
    await saveExpense(page, '80');
    await expect(page.getByText('February 2027')).toBeVisible();
    await expect(page.getByTestId('expense-row')).toContainText('1 Feb');
    await expect(page.getByTestId('expense-total')).toHaveText('₪80.00');
    await expect
        .poll(() => circle.admin.listItems('/expenses?from=2027-02-01'))
        .toMatchObject([{ date: '2027-02-01' }]);
    await page.getByRole('button', { name: 'Previous month' }).click();
    await expect(page.getByText('No expenses this month')).toBeVisible();
});

test('a photo saved offline uploads after the app is closed and its cache emptied', async ({
    openApp,
    server,
    circle,
}) => {
    const page = await openApp(circle.family, '/expenses/new');
    const context = page.context();
    await page.getByLabel('Amount').waitFor();
    await context.setOffline(true);
    await choosePhoto(page);
    await saveExpense(page, '45');
    await expect(page.getByTestId('expense-row')).toContainText('Pending sync');
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await page.close();

    await context.setOffline(false);
    await (await context.newPage()).goto('/today');
    await expect
        .poll(() => circle.admin.listItems('/expenses'))
        .toMatchObject([{ amount: 45, receiptPath: expect.any(String) }]);
    const [{ id }] = await circle.admin.listItems('/expenses');
    const image = await (
        await fetchReceipt(server, circle.admin, id)
    ).arrayBuffer();
    expect(await sharp(image).metadata()).toMatchObject({
        width: 300,
        height: 500,
    });
});

test('Sync status lists an unsent receipt and opens its expense', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.family, '/expenses/new');
    await page.route('**/receipt', (route) => route.abort());
    await choosePhoto(page);
    await saveExpense(page, '45');
    await expect
        .poll(() => circle.admin.listItems('/expenses'))
        .toHaveLength(1);

    await page.goto('/sync');
    const row = page.getByRole('button', { name: /Receipt.*Pending sync/ });
    await expect(row).toBeVisible();
    await expect(page.getByText('Everything is saved')).toBeHidden();
    await row.click();
    await expect(page.getByLabel('Amount')).toHaveValue(/^45/);
});

test('a stalled upload shows its progress and does not hold up later writes; a failed one can be retried', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.family, '/expenses/new');
    const stalledUpload = new Promise((resolve) =>
        page.route(RECEIPT_URL, resolve, { times: 1 }),
    );
    await choosePhoto(page);
    await saveExpense(page, '45');
    await expect(page.getByText(/Sending receipt \d+%/)).toBeVisible();
    await page.getByRole('button', { name: 'Add expense' }).click();
    await saveExpense(page, '55');
    await expect
        .poll(() => circle.admin.listItems('/expenses'))
        .toHaveLength(2);

    await (
        await stalledUpload
    ).fulfill({
        status: 500,
        json: {
            error: {
                code: 'internal',
                message: 'internal server error',
                details: {},
            },
        },
    });
    await page.getByRole('button', { name: 'Receipt not saved' }).click();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect
        .poll(() => circle.admin.listItems('/expenses'))
        .toContainEqual(
            expect.objectContaining({
                amount: 45,
                receiptPath: expect.any(String),
            }),
        );
});

test('a receipt opens full screen; an unreadable replacement is reported and the expense still saves', async ({
    openApp,
    server,
    circle,
}) => {
    await uploadReceipt(
        server,
        circle.family,
        await createExpense(circle.family),
    );
    const page = await openApp(circle.admin, '/expenses');
    await page.getByTestId('expense-row').click();
    await page.getByRole('button', { name: 'View receipt' }).click();
    await page.getByRole('button', { name: 'Zoom in' }).click();
    await expect(
        page.getByRole('img', { name: 'Receipt', exact: true }),
    ).toHaveJSProperty('width', 390 * 2.5);
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('button', { name: 'Remove receipt' }).click();
    await choosePhoto(page, Buffer.from('not an image'));
    await expect(page.getByText('This photo couldn’t be opened')).toBeVisible();
    await saveExpense(page, '99');
    await expect
        .poll(() => circle.admin.listItems('/expenses'))
        .toMatchObject([{ amount: 99, receiptPath: null }]);
});

test('the CSV export includes expenses from before the cache, and text stays text', async ({
    openApp,
    circle,
}) => {
    await createExpense(circle.admin, {
        date: '2025-03-02',
        amount: 1250.5,
        note: '=1+1\n"מונית", 2',
        payerId: circle.admin.id,
    });
    await createExpense(circle.admin, { currency: 'USD' });
    const page = await openApp(circle.family, '/expenses/export');
    await page.getByRole('radio', { name: 'All time' }).click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export spreadsheet' }).click();
    expect(
        (await readFile(await (await download).path(), 'utf8')).split('\r\n'),
    ).toEqual([
        '\uFEFF"Date","Amount","Currency","Category","Paid by","Note","Receipt"',
        '"2025-03-02",1250.5,"ILS","Medical","Dana","\'=1+1\n""מונית"", 2",',
        '"2027-01-07",100,"USD","Medical",,,',
    ]);
});

test('a family member who becomes a caregiver loses the expenses on their device', async ({
    openApp,
    circle,
}) => {
    await createExpense(circle.admin, { note: 'Private note' });
    const page = await openApp(circle.family, '/expenses');
    await expect(page.getByText('Private note')).toBeVisible();
    await circle.admin.sendCircleRequest(
        'PATCH',
        `/members/${circle.family.id}`,
        { role: 'caregiver' },
    );
    await expect(
        page.getByRole('tab', { name: 'Expenses', exact: true }),
    ).toHaveCount(0);
    await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .not.toContain('Private note');
    await page.goto('/expenses');
    await expect(page.getByText('No access')).toBeVisible();
});
