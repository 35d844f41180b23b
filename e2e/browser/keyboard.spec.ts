import { createMedication } from '@marva/server/testing/medications';
import { getButton } from '../support/controls';
import { waitUntilDosesStable } from '../support/doses';
import { expect, test } from '../support/fixtures';
import { logReadings } from '../support/vitals';

const MAX_TAB_COUNT = 80;

/** Presses Tab until `locator` has the focus, and asserts that it is in view with a focus ring. */
async function tabToControl(locator) {
    await expect(locator).toBeVisible();
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
        if (await locator.evaluate((element) => element.matches(':focus')))
            break;
        await locator.page().keyboard.press('Tab');
    }
    await expectVisibleFocus(locator);
}

async function expectVisibleFocus(locator) {
    await expect(locator).toBeFocused();
    await expect(locator).toBeInViewport();
    await expect(locator).toHaveCSS('outline-style', 'auto');
}

async function activateControl(locator, key = 'Enter') {
    await tabToControl(locator);
    await locator.page().keyboard.press(key);
}

async function expectFocusWithin(locator) {
    await expect(
        locator.and(locator.page().locator(':focus-within')),
    ).toBeVisible();
}

test('the keyboard marks a dose, and dismisses and answers the dialog about an early one', async ({
    openApp,
    circle,
}) => {
    await createMedication(circle.admin, { times: ['12:00', '20:00'] });
    const page = await openApp(circle.caregiver, '/today');
    const rows = page.getByTestId('dose-row');
    await waitUntilDosesStable(page);
    await activateControl(getButton(rows.first(), 'Given'), 'Space');
    await expect(page.getByText('Doses · 1 of 2 given')).toBeVisible();

    const eveningRow = rows.last().getByRole('button').first();
    await activateControl(eveningRow);
    const sheet = page.getByRole('dialog');
    await expectFocusWithin(sheet);
    await activateControl(getButton(sheet, 'Given'));
    const dialog = page.getByRole('alertdialog');
    await expectFocusWithin(dialog);
    await page.keyboard.press('Escape');
    await expectVisibleFocus(getButton(sheet, 'Given'));

    await page.keyboard.press('Enter');
    await activateControl(getButton(dialog, 'Mark early'));
    await expect(page.getByText('Doses · 2 of 2 given')).toBeVisible();
    await page.keyboard.press('Escape');
    await expectVisibleFocus(eveningRow);
});

test('the keyboard adds a reading, and the discard dialog returns the focus to the field', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.professional, '/today');
    await activateControl(page.getByRole('tab', { name: 'Vitals' }));
    await activateControl(getButton(page, 'Add reading'));
    await expect(page.getByRole('textbox', { name: 'Systolic' })).toBeFocused();
    await page.keyboard.type('128/82');

    await page.keyboard.press('Escape');
    await expectFocusWithin(page.getByRole('alertdialog'));
    await activateControl(getButton(page, 'Keep editing'));
    await expect(
        page.getByRole('textbox', { name: 'Diastolic' }),
    ).toBeFocused();
    await page.keyboard.press('Enter');

    await expectVisibleFocus(getButton(page, 'Add reading'));
    await expect
        .poll(() => circle.admin.listItems('/vitals'))
        .toMatchObject([{ value1: 128, value2: 82 }]);
});

test('the keyboard picks a day and adds an event on it', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.family, '/today');
    await activateControl(page.getByRole('tab', { name: 'Calendar' }));
    await tabToControl(
        page.getByRole('radio', { name: 'Thursday, 7 January' }),
    );
    const day = page.getByRole('radio', { name: 'Friday, 15 January' });
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('ArrowRight');
    await expect(day).toBeChecked();

    await activateControl(getButton(page, 'Add a first event'));
    const sheet = page.getByRole('dialog');
    await expect(sheet.getByRole('textbox', { name: 'Title' })).toBeFocused();
    await page.keyboard.type('Friday dinner');
    await activateControl(
        sheet.getByRole('radio', { name: 'Family' }),
        'Space',
    );
    await activateControl(getButton(sheet, 'Save event'));

    await activateControl(getButton(page, 'Add event'));
    await expectFocusWithin(sheet);
    await page.keyboard.press('Escape');
    await expectVisibleFocus(getButton(page, 'Add event'));
    await expect
        .poll(() =>
            circle.admin.listItems('/events?from=2027-01-15&to=2027-01-15'),
        )
        .toMatchObject([{ title: 'Friday dinner', type: 'family' }]);
});

test('the month grid is one Tab stop, and its keys move the focus and the selection across months', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.family, '/calendar?date=2027-01-31');
    const selectedDay = page.getByRole('radio', { checked: true });
    await tabToControl(getButton(page, 'Next month'));
    for (const [key, expectedName] of [
        ['Tab', /^Sunday, 31\sJanuary/],
        ['ArrowRight', /^Monday, 1\sFebruary/],
        ['ArrowUp', /^Monday, 25\sJanuary/],
        ['End', /^Saturday, 30\sJanuary/],
        ['PageDown', /^Sunday, 28\sFebruary/],
        ['ArrowDown', /^Sunday, 7\sMarch/],
        ['ArrowLeft', /^Saturday, 6\sMarch/],
        ['Home', /^Sunday, 28\sFebruary/],
        ['PageUp', /^Thursday, 28\sJanuary/],
        ['Shift+PageDown', /^Friday, 28\sJanuary 2028/],
    ]) {
        await page.keyboard.press(key);
        await expect(selectedDay).toHaveAccessibleName(expectedName);
        await expectVisibleFocus(selectedDay);
    }
    await page.keyboard.press('Tab');
    await expectVisibleFocus(getButton(page, 'Add a first event'));
});

test('in Hebrew the left arrow moves to the next day, which is on the left', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.family, '/calendar', { locale: 'he' });
    const selectedDay = page.getByRole('radio', { checked: true });
    await tabToControl(selectedDay);
    const { x } = await selectedDay.boundingBox();
    await page.keyboard.press('ArrowLeft');
    await expect(selectedDay).toHaveText('8');
    await expectVisibleFocus(selectedDay);
    expect((await selectedDay.boundingBox()).x).toBeLessThan(x);
});

test('the keyboard reaches the chart and each of its points', async ({
    openApp,
    circle,
}) => {
    await logReadings(
        circle.caregiver,
        Array.from({ length: 10 }, (_, index) => ({
            value1: 120 + index,
            value2: 80,
            takenAt: `2026-12-2${index}T08:00:00Z`,
        })),
    );
    const page = await openApp(circle.family, '/vitals');
    await tabToControl(page.getByRole('slider'));
    for (const [key, expectedText] of [
        ['End', '129/80'],
        ['ArrowLeft', '128/80'],
        ['PageDown', '121/80'],
        ['ArrowUp', '122/80'],
        ['Home', '120/80'],
        ['ArrowRight', '121/80'],
        ['PageUp', '128/80'],
        ['ArrowDown', '127/80'],
    ]) {
        await page.keyboard.press(key);
        await expect(page.getByTestId('chart-tooltip')).toContainText(
            expectedText,
        );
    }
});
