import { createMedication } from '@marva/server/testing/medications';
import { expect, test } from '../support/fixtures';

const MAX_TAB_COUNT = 80;

const getButton = (scope, name) =>
    scope.getByRole('button', { name, exact: true });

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
    await activateControl(day, 'Space');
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
