import { requireSuccess, TEST_NOW } from '@marva/server/testing/test-server';
import { randomUUID } from 'node:crypto';
import { openPrintedDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { logReadings } from '../support/vitals';

test('the report has the profile, medications, doses and charts in the reader’s language, offline too', async ({
    openApp,
    circle,
    server,
}) => {
    const sendRequest = async (...parameters) =>
        requireSuccess(await circle.admin.sendCircleRequest(...parameters));
    const medicationId = randomUUID();
    server.clock.setNow('2027-01-04T05:00:00.000Z');
    await sendRequest('POST', '/medications', {
        id: medicationId,
        name: 'Ramipril',
        doseText: '<5 mg>',
        times: ['08:00'],
        startDate: '2027-01-04',
    });
    for (const [date, state, note] of [
        ['2027-01-04', 'given'],
        ['2027-01-05', 'skipped', 'Fasting'],
        ['2027-01-07', 'given'],
    ]) {
        server.clock.setNow(`${date}T06:05:00.000Z`);
        await sendRequest('POST', '/dose-events/mark', {
            medicationId,
            date,
            time: '08:00',
            state,
            note,
        });
    }
    server.clock.setNow(TEST_NOW);
    await sendRequest('PATCH', `/medications/${medicationId}`, {
        doseText: '<10 mg>',
    });
    await sendRequest('PATCH', '', { allergies: 'Penicillin' });
    await logReadings(circle.caregiver, [
        { value1: 120, value2: 80, pulse: 70 },
    ]);

    const page = await openApp(circle.professional, '/more');
    await page.getByRole('button', { name: 'Report for the doctor' }).click();
    await page.getByRole('radio', { name: 'Русский' }).click();
    await page.context().setOffline(true);
    await expect(page.getByText(/^Offline/).last()).toBeVisible();
    await page.getByRole('button', { name: 'Share as PDF' }).click();

    const report = await openPrintedDocument(page);
    const getCells = (tableIndex) =>
        report.locator('table').nth(tableIndex).locator('td');
    await expect(report.locator('h1')).toHaveText(
        'Отчёт для врача · Rivka Levi',
    );
    await expect(report.getByText('могут отсутствовать')).toBeVisible();
    await expect(report.locator('dl')).toContainText('Penicillin');
    await expect(getCells(0)).toHaveText([
        'Ramipril',
        '<10 mg>',
        /08:00/,
        /4\sянваря 2027.*эта дозировка с 7\sянваря 2027/,
    ]);
    await expect(getCells(1)).toHaveText([
        'Ramipril',
        '<5 mg>',
        /^4\s.*7\s/,
        '2',
        '1',
        '1',
    ]);
    await expect(getCells(2)).toContainText([
        '5 января',
        'Fasting',
        '6 января',
    ]);
    await expect(report.locator('figure:has(svg) h2')).toHaveText([
        'Давление (мм рт. ст.)',
        'Пульс (уд/мин)',
    ]);
});
