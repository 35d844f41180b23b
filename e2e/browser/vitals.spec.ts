import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { TEST_NOW } from '@marva/server/testing/test-server';
import { readFile } from 'node:fs/promises';
import { applyDisplay } from '../support/displays';
import { openPrintedDocument, readVisualOrder } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { logReadings } from '../support/vitals';

function buildPressure(dayOffset, value1, value2 = 80) {
    return {
        value1,
        value2,
        takenAt: addMinutes(TEST_NOW, dayOffset * MINUTES_PER_DAY),
    };
}

test("a blood pressure logged offline is marked pending, then appears on another member's 30-day chart", async ({
    openApp,
    circle,
}) => {
    const familyPage = await openApp(circle.family, '/vitals');
    const page = await openApp(circle.caregiver, '/vitals');
    await expect(page.getByText('No readings yet')).toBeVisible();

    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Add reading' }).click();
    await expect(page.getByRole('textbox', { name: 'Systolic' })).toBeFocused();
    await page.keyboard.type('12879');
    await page.getByRole('button', { name: 'Save reading' }).dblclick();
    await expect(page.getByTestId('reading-row')).toContainText([
        'Pending sync',
    ]);
    await expect(page.getByText(/^Offline/)).toBeVisible();

    await page.context().setOffline(false);
    await expect(familyPage.getByTestId('reading-row')).toHaveText([
        /128\/79.*Maria/,
    ]);
    await expect(
        familyPage.getByRole('tab', { name: '30 days', selected: true }),
    ).toBeVisible();
    await expect(familyPage.getByTestId('chart-markers-1')).toBeVisible();
    await familyPage.getByTestId('chart-markers-0').click();
    await expect(familyPage.getByTestId('chart-tooltip')).toHaveText(
        /^128\/79\smmHgToday, 12:0\d · Maria$/,
    );
    await expect(page.getByText('Pending sync')).toHaveCount(0);
});

test('SpO2 104 is refused with a range message, as is any value in the wrong unit or order', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/vitals/new');
    for (const [typeName, text, expectedMessage] of [
        ['Oxygen', '104', 'Enter a value between 50 and 100%.'],
        ['Temperature', '98.6', 'Enter a value between 33 and 43 °C.'],
        ['Oxygen', '١٠٤', 'Enter a value between 50 and 100%.'],
        ['Glucose', '5,6', 'Enter a value between 20 and 600 mg/dL.'],
        ['Blood pressure', '80/120', 'Diastolic must be lower than systolic.'],
    ]) {
        await page.getByRole('radio', { name: typeName }).click();
        await page.getByRole('textbox').first().fill(text);
        await page.getByRole('button', { name: 'Save reading' }).click();
        await expect(page.getByRole('alert')).toContainText(expectedMessage);
    }
    expect(await circle.admin.listItems('/vitals')).toEqual([]);
});

test('a pressure fills both fields however it is typed or pasted', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/vitals/new');
    const systolic = page.getByRole('textbox', { name: 'Systolic' });
    const diastolic = page.getByRole('textbox', { name: 'Diastolic' });
    const expectPressure = async () => {
        await expect(systolic).toHaveValue('120');
        await expect(diastolic).toHaveValue('80');
        await diastolic.clear();
        await systolic.clear();
    };
    await expect(systolic).toBeFocused();
    for (const keys of [
        '1 2 0 / 8 0',
        '1 2 0 Tab 8 0',
        '1 2 0 Enter 8 0',
        '1 2 9 Backspace 0 8 0',
    ]) {
        for (const key of keys.split(' ')) await page.keyboard.press(key);
        await expectPressure();
    }
    await page.keyboard.insertText('120/80');
    await expectPressure();
    await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a corrected reading says so, and a deletion can be undone', async ({
    openApp,
    circle,
}) => {
    await logReadings(circle.caregiver, [buildPressure(-1, 182)]);
    const page = await openApp(circle.admin, '/vitals');
    const rows = page.getByTestId('reading-row');
    await rows.click();
    await page.getByRole('textbox', { name: 'Systolic' }).fill('128');
    await page.getByRole('button', { name: 'Save reading' }).click();
    await expect(rows).toHaveText([/128\/80.*Maria.*Corrected · Dana/]);

    await rows.click();
    await page.getByRole('button', { name: 'Delete reading' }).click();
    await expect(rows).toHaveCount(0);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(rows).toHaveText([/128\/80/]);
});

test('a point is selected by drag and by touch, and the chart has a text summary', async ({
    openApp,
    circle,
}) => {
    await logReadings(circle.caregiver, [
        buildPressure(-28, 140, 90),
        buildPressure(-14, 130),
        buildPressure(0, 120, 70),
    ]);
    const page = await openApp(circle.family, '/vitals', { hasTouch: true });
    const chart = page.getByRole('slider');
    const tooltip = page.getByTestId('chart-tooltip');
    await expect(chart).toHaveAccessibleName(
        /3 readings\. Systolic: lowest 120\smmHg, average 130\smmHg, highest 140\smmHg\. Diastolic: lowest 70/,
    );

    const { x, y, width } = await chart.boundingBox();
    await page.mouse.move(x + 50, y + 80);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 80, { steps: 5 });
    await expect(tooltip).toContainText('130/80');
    await page.mouse.up();
    await chart.tap({ position: { x: width - 20, y: 40 } });
    await expect(tooltip).toContainText('120/70');
});

test('dense readings are stepped by week, and the axis labels follow the text size', async ({
    openApp,
    circle,
}) => {
    await logReadings(
        circle.caregiver,
        Array.from({ length: 28 }, (_, index) =>
            buildPressure(-index, index === 9 ? 190 : 120),
        ),
    );
    const page = await openApp(circle.family, '/vitals');
    await page.getByRole('tab', { name: '90 days' }).click();
    await expect(page.getByText('Weekly range and average')).toBeVisible();
    await expect(page.getByTestId('chart-band-0')).toBeVisible();
    const chart = page.getByRole('slider');
    await chart.press('End');
    await chart.press('ArrowLeft');
    await expect(page.getByTestId('chart-tooltip')).toHaveText(
        /^Average 130\/80\smmHg25\sDec – 31\sDec.*120–190 \/ 80–80$/,
    );
    await expect(chart).toHaveAttribute(
        'aria-valuetext',
        /^25\sDec – 31\sDec\s2026 · 7 readings\. Systolic: lowest 120\smmHg, average 130\smmHg, highest 190/,
    );

    await applyDisplay(page, { width: 390, height: 844, fontScale: 2 });
    await expect(chart.getByText('7 Jan')).toHaveCSS('font-size', '24px');
});

for (const [locale, arrowName, lastTabName] of [
    ['ru', 'Другие показатели', 'Вес'],
    ['ar', 'قياسات أخرى', 'الوزن'],
]) {
    test(`an arrow reveals the types that do not fit (${locale})`, async ({
        openApp,
        circle,
    }) => {
        const page = await openApp(circle.family, '/vitals', { locale });
        const arrow = page.getByRole('button', { name: arrowName });
        const lastTab = page.getByRole('tab', { name: lastTabName });
        await expect(arrow).toBeVisible();
        await expect(lastTab).not.toBeInViewport({ ratio: 0.5 });
        await arrow.click();
        await expect(lastTab).toBeInViewport({ ratio: 0.9 });
        // A click fails while an arrow covers its target.
        await lastTab.click();
        await page.setViewportSize({ width: 320, height: 640 });
        await expect(lastTab).toBeInViewport({ ratio: 0.9 });
        await expect(arrow).toHaveCount(1);
        await arrow.first().click();
        await expect(lastTab).not.toBeInViewport();
    });
}

test('a period before the cache is fetched; offline it says so and cannot be shared incomplete', async ({
    openApp,
    circle,
}) => {
    await logReadings(circle.caregiver, [
        buildPressure(-120, 150),
        buildPressure(0, 120),
    ]);
    const page = await openApp(circle.family, '/vitals');
    await page.getByRole('tab', { name: '90 days' }).click();
    await page.getByRole('button', { name: 'Earlier period' }).click();
    await expect(page.getByTestId('reading-row')).toHaveText([/150\/80/]);
    await page.getByRole('button', { name: 'Later period' }).click();

    await page.context().setOffline(true);
    await page.getByRole('tab', { name: 'Year' }).click();
    await expect(
        page.getByText('Entries older than 90 days didn’t load.'),
    ).toBeVisible();
    await page.getByRole('button', { name: 'Share readings' }).click();
    await expect(
        page.getByRole('dialog').getByText('Entries older than'),
    ).toBeVisible();
    await expect(
        page.getByRole('button', { name: 'Share as PDF' }),
    ).toBeDisabled();
    await page.context().setOffline(false);
    await expect(
        page.getByRole('button', { name: 'Share as PDF' }),
    ).toBeEnabled();
});

test('the table renders a window of rows and loads older pages on demand', async ({
    openApp,
    circle,
}) => {
    const oldReadings = Array.from({ length: 105 }, (_, index) =>
        buildPressure(-400 - index, 140),
    );
    await logReadings(circle.caregiver, [
        buildPressure(0, 120),
        buildPressure(-50, 130),
        ...oldReadings,
    ]);
    const page = await openApp(circle.family, '/vitals');
    for (const expectedCount of [2, 102, 107]) {
        await page
            .getByRole('button', { name: 'Show earlier readings' })
            .dispatchEvent('click');
        await expect(
            page.getByRole('heading', {
                name: `${expectedCount} readings`,
                exact: true,
            }),
        ).toBeAttached();
    }
    await expect(
        page.getByText('There are no earlier readings.'),
    ).toBeAttached();
    expect(await page.getByTestId('reading-row').count()).toBeLessThan(60);
});

test('the PDF is in the reader’s language and direction, with 120/80 in order', async ({
    openApp,
    circle,
}) => {
    await logReadings(circle.caregiver, [
        { ...buildPressure(0, 120), note: '<i>left arm</i>' },
    ]);
    for (const [languageName, expectedHeading] of [
        ['עברית', 'לחץ דם'],
        ['العربية', 'ضغط الدم'],
    ]) {
        const page = await openApp(circle.family, '/vitals/share');
        await page.getByRole('radio', { name: languageName }).click();
        await page.getByRole('button', { name: 'Share as PDF' }).click();
        const documentPage = await openPrintedDocument(page);
        await expect(documentPage.locator('body')).toHaveCSS(
            'direction',
            'rtl',
        );
        await expect(documentPage.locator('svg')).toHaveCSS('direction', 'ltr');
        await expect(documentPage.locator('figure h2')).toContainText(
            expectedHeading,
        );
        await expect(documentPage.getByText('<i>left arm</i>')).toBeVisible();
        expect(await readVisualOrder(documentPage.locator('td b'))).toContain(
            '120/80',
        );
    }
});

test('the CSV keeps Hebrew and Arabic, and a note like =1+1 stays text', async ({
    openApp,
    circle,
}) => {
    await logReadings(circle.caregiver, [
        { ...buildPressure(-1, 120), note: '=1+1' },
        {
            type: 'temp',
            value1: 36.6,
            note: 'אחרי הליכה، بعد المشي',
            takenAt: TEST_NOW,
        },
    ]);
    const page = await openApp(circle.professional, '/vitals/share');
    await page.getByRole('radio', { name: 'All vitals' }).click();
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByRole('button', { name: 'Spreadsheet (CSV)' }).click(),
    ]);
    expect(download.suggestedFilename()).toBe(
        'Vitals Rivka Levi 2027-01-07.csv',
    );
    expect(
        (await readFile(await download.path(), 'utf8')).split('\r\n'),
    ).toEqual([
        expect.stringMatching(/^\uFEFF"Date","Time",/),
        `"2027-01-06","12:00","Blood pressure",120,80,"mmHg",,"Maria Santos","'=1+1",`,
        '"2027-01-07","12:00","Temperature",36.6,,"°C",,"Maria Santos","אחרי הליכה، بعد المشي",',
    ]);
});
