import { markDose } from '@marva/domain/medications/dose-mutations';
import {
    editMedication,
    medicationDeletion,
} from '@marva/domain/medications/mutations';
import { createMedication } from '@marva/server/testing/medications';
import { confirmDialog, getButton } from '../support/controls';
import { clickDoseButton } from '../support/doses';
import { expect, test } from '../support/fixtures';

const getTopSheet = (page) => page.getByRole('dialog').last();

test('a medication added for 08:00 and 20:00 has two pending doses tomorrow', async ({
    openApp,
    server,
    circle,
}) => {
    const page = await openApp(circle.admin, '/today');
    await expect(
        page.getByText('Add a first medication or task'),
    ).toBeVisible();
    await getButton(page, 'Add medication').click();
    await page.getByLabel('Medication name').fill('Ramipril');
    await page.getByRole('textbox', { name: 'Dose' }).fill('5 mg');
    await getButton(page, 'Add a time').click();
    await expect(page.getByText('Next dose: today, 20:00')).toBeVisible();
    await getButton(page, 'Save medication').dblclick();
    await expect(page.getByTestId('dose-row')).toHaveText([
        /Ramipril5 mg.*20:00/,
    ]);

    await getButton(page, 'Choose a day').click();
    await getButton(page, 'Next day').click();
    await expect(page.getByTestId('dose-row')).toHaveText([
        /Ramipril5 mg.*08:00/,
        /Ramipril5 mg.*20:00/,
    ]);
    await page.getByTestId('dose-row').first().getByRole('button').click();
    await expect(getTopSheet(page)).toContainText('Tomorrow, 08:00');
    await expect(getButton(page, 'Given')).toHaveCount(0);

    await expect
        .poll(() => circle.admin.listItems('/medications'))
        .toHaveLength(1);
    server.clock.setNow('2027-01-08T05:00:00.000Z');
    await server.runSweeps();
    const nextDayPage = await openApp(circle.admin, '/today');
    await expect(nextDayPage.getByText('Doses · 0 of 2 given')).toBeVisible();
    expect(
        await circle.admin.listItems(
            '/dose-events?from=2027-01-08&to=2027-01-08',
        ),
    ).toMatchObject([{ state: 'pending' }, { state: 'pending' }]);
});

test('an 08:00 dose without action is missed at 09:00 and the family gets a push', async ({
    openApp,
    server,
    circle,
}) => {
    server.clock.setNow('2027-01-07T06:00:00.000Z');
    await createMedication(circle.admin);
    const page = await openApp(circle.family, '/today');
    await expect(page.getByTestId('dose-row')).toHaveText(
        /5 mg.08:00.GivenSkipped$/u,
    );

    server.pushMessages.length = 0;
    server.clock.setNow('2027-01-07T07:00:00.000Z');
    await server.runSweeps();
    await expect(page.getByTestId('dose-row')).toContainText(
        /Missed.*Not recorded\. Ask before giving\./,
    );
    expect(
        server.pushMessages.flatMap(({ userIds }) => userIds).sort(),
    ).toEqual([circle.admin.id, circle.family.id].sort());
});

test('a caregiver’s Given shows on a family member’s device within 5 seconds', async ({
    openApp,
    circle,
}) => {
    await createMedication(circle.admin, {
        name: 'Metformin',
        times: ['12:00'],
    });
    await createMedication(circle.admin, { times: ['12:00'] });
    const familyPage = await openApp(circle.family, '/today');
    const page = await openApp(circle.caregiver, '/today');
    await expect(familyPage.getByTestId('dose-row')).toHaveCount(2);

    await clickDoseButton(getButton(page, 'Given').first(), { clickCount: 2 });
    await expect(familyPage.getByTestId('dose-row').first()).toContainText(
        /Given.*Maria at 12:0\d/,
        { timeout: 5000 },
    );
    await expect(familyPage.getByTestId('status-card')).toContainText(
        /Last dose: Metformin, 12:0\d, by Maria/,
    );
    await expect(page.getByText('Doses · 1 of 2 given')).toBeVisible();
    await clickDoseButton(getButton(page, 'Undo mark'));
    await expect(familyPage.getByText('Doses · 0 of 2 given')).toBeVisible();
});

test('an offline Given that loses names the winner and stays on the dose', async ({
    openApp,
    circle,
}) => {
    const slot = await createMedication(circle.admin, { times: ['12:00'] });
    const page = await openApp(circle.caregiver, '/today');
    await expect(getButton(page, 'Given')).toBeVisible();
    await page.context().setOffline(true);
    await expect(
        page.getByText(
            /Offline\. Last updated: 12:0\d\. Someone may have given/,
        ),
    ).toBeVisible();
    await clickDoseButton(getButton(page, 'Given'));
    await expect(page.getByText('Pending sync')).toBeVisible();

    await circle.admin.submitMutation(markDose, { ...slot, state: 'skipped' });
    await page.context().setOffline(false);
    const banner = page.getByText(
        'Already marked by Dana Levi: Ramipril. Your “Given” is saved too.',
    );
    await expect(banner).toBeVisible();
    await expect(getButton(page, 'Undo mark')).toHaveCount(0);
    await page.reload();
    await expect(banner).toBeVisible();
    await expect(page.getByText('not saved')).toHaveCount(0);
    await expect(page.getByTestId('dose-row')).toContainText(
        /Skipped · Dana.*Given · Maria/,
    );
    await expect(getButton(page, 'Given')).toHaveCount(0);

    await getButton(page, 'Review').click();
    await getButton(page, 'Got it').click();
    await expect(page.getByText('Everything is saved')).toBeVisible();
    await expect(banner).toHaveCount(0);
});

test('Today keeps its scroll position during the day and returns to the top on a new day', async ({
    openApp,
    circle,
}) => {
    await createMedication(circle.admin, {
        times: ['07:00', '08:00', '09:00', '10:00', '11:00', '12:00', '16:00'],
    });
    const page = await openApp(circle.caregiver, '/today', { height: 500 });
    const statusCard = page.getByTestId('status-card');
    await page.getByTestId('dose-row').last().scrollIntoViewIfNeeded();
    await page.clock.fastForward('01:05:00');
    await expect(page.getByText('Missed', { exact: true })).toHaveCount(6);
    await expect(statusCard).not.toBeInViewport();

    await page.clock.fastForward('12:00:00');
    await expect(page.getByText('Friday, 8 January')).toBeVisible();
    await expect(statusCard).toBeInViewport({ ratio: 1 });
});

test('Today rolls over offline and keeps last night’s unresolved dose', async ({
    openApp,
    server,
    circle,
}) => {
    server.clock.setNow('2027-01-07T20:00:00.000Z');
    await createMedication(circle.admin, { times: ['07:00', '23:30'] });
    const page = await openApp(circle.caregiver, '/today?date=2027-01-06');
    await expect(page.getByText('No doses on this day.')).toBeVisible();
    await page.context().setOffline(true);
    await page.clock.fastForward('09:00:00');

    await expect(page.getByText('Friday, 8 January')).toBeVisible();
    await expect(page.getByTestId('doses').getByTestId('dose-row')).toHaveText([
        /07:00.*Given/,
        /23:30$/,
    ]);
    await clickDoseButton(
        getButton(page.getByTestId('last-night-doses'), 'Given'),
    );
    await expect(page.getByTestId('last-night-doses')).toContainText(
        'Pending sync',
    );
    await expect(page.getByText('Doses · 0 of 2 given')).toBeVisible();
    await expect(page.getByTestId('doses')).toContainText(
        /Last given: 07:0\d, by Maria/,
    );
});

test('a professional in New York reads the circle’s day and time and cannot mark', async ({
    openApp,
    server,
    circle,
}) => {
    await createMedication(circle.admin, { times: ['06:00'] });
    server.clock.setNow('2027-01-10T04:00:00.000Z');
    const page = await openApp(circle.professional, '/today', {
        timezoneId: 'America/New_York',
    });
    await expect(page.getByText('Sunday, 10 January')).toBeVisible();
    await expect(page.getByTestId('dose-row')).toHaveText([/06:00$/]);
    await page.getByRole('tab', { name: 'Medications' }).click();
    await expect(page.getByTestId('medication-row')).toContainText(
        'Every day · 06:00',
    );
    await expect(getButton(page, 'Add medication')).toHaveCount(0);
});

test('a dose is moved, skipped early after a question, undone, given and retimed', async ({
    openApp,
    circle,
}) => {
    await createMedication(circle.admin, { times: ['16:00'] });
    const page = await openApp(circle.caregiver, '/today');
    const sheet = getTopSheet(page);
    await page.getByTestId('dose-row').getByRole('button').click();
    await getButton(sheet, 'Move to another time').click();
    await sheet.getByLabel('New time').fill('18:00');
    await getButton(sheet, 'Save').click();
    await expect(sheet).toContainText('Moved from 16:00');

    await getButton(sheet, 'Skipped').click();
    await expect(page.getByRole('alertdialog')).toContainText(
        'Ramipril is due at 18:00',
    );
    await confirmDialog(page, 'Mark early');
    await sheet.getByLabel('Reason').fill('Fasting');
    await getButton(sheet, 'Mark as skipped').click();
    await expect(sheet).toContainText(/Skipped · Maria.*Fasting/);
    await getButton(sheet, 'Undo mark').click();

    await getButton(sheet, 'Given at another time').click();
    await confirmDialog(page, 'Mark early');
    await sheet.getByLabel('Time given: time').fill('15:00');
    await getButton(sheet, 'Mark as given').click();
    await expect(sheet.getByRole('alert')).toContainText('in the future');
    await sheet.getByLabel('Time given: time').fill('11:30');
    await getButton(sheet, 'Mark as given').click();
    await getButton(sheet, 'Change time').click();
    await sheet.getByLabel('Time given: time').fill('11:15');
    await getButton(sheet, 'Save').click();
    await expect
        .poll(() => circle.admin.listItems('/dose-events'))
        .toMatchObject([
            {
                state: 'given',
                actedAt: '2027-01-07T09:15:00.000Z',
                scheduledAt: '2027-01-07T16:00:00.000Z',
            },
        ]);
});

test('an edit says what applies today; pausing and stopping apply at once', async ({
    openApp,
    circle,
}) => {
    const { medicationId } = await createMedication(circle.admin, {
        doseText: '10 mg',
        times: ['20:00'],
        changedAt: '2027-01-06T23:00+02:00',
    });
    const caregiverPage = await openApp(circle.caregiver, '/today');
    const page = await openApp(circle.family, `/medications/${medicationId}`);
    await getButton(page, 'Edit medication').click();
    await page.getByRole('textbox', { name: 'Dose' }).fill('5 mg');
    await page.getByLabel('Time 1').fill('08:00');
    await expect(
        page.getByText(/starts tomorrow.*Still to give today: 5 mg at 20:00/),
    ).toBeVisible();
    await getButton(page, 'Save medication').click();
    await expect(
        page.getByText('This schedule applies from tomorrow. Today: 20:00'),
    ).toBeVisible();
    await expect(caregiverPage.getByTestId('dose-row')).toHaveText([
        /5 mg.*20:00/,
    ]);

    await getButton(page, 'Pause').click();
    await confirmDialog(page, 'Pause');
    await expect(
        caregiverPage.getByText('Paused, no doses listed: Ramipril'),
    ).toBeVisible();
    await expect(caregiverPage.getByTestId('dose-row')).toHaveCount(0);
    await getButton(page, 'Stop').click();
    await confirmDialog(page, 'Stop');
    await getButton(caregiverPage, 'Medications').click();
    await expect(caregiverPage.getByTestId('past-medications')).toContainText(
        'Stopped · Yossi',
    );
});

test('a second entry of a medication is flagged and deleted, and a form dismisses the Undo toast', async ({
    openApp,
    circle,
}) => {
    await createMedication(circle.admin);
    await createMedication(circle.admin, { name: 'ramipril' });
    const page = await openApp(circle.admin, '/medications');
    await page.getByText('ramipril', { exact: true }).last().click();
    await getButton(page, 'Edit medication').click();
    await expect(
        page.getByText('Ramipril is already on the list'),
    ).toBeVisible();
    await getButton(page, 'Delete medication').click();
    await expect(page).toHaveURL('/medications');
    await expect(page.getByTestId('medication-row')).toHaveCount(1);

    await expect(getButton(page.getByTestId('toast'), 'Undo')).toBeVisible();
    await getButton(page, 'Add medication').click();
    await expect(page.getByLabel('Medication name')).toBeVisible();
    // The timeout is shorter than the toast's own duration.
    await expect(page.getByTestId('toast')).toHaveCount(0, { timeout: 1000 });
});

test('a deleted medication is named on Today, and the timeline keeps who changed it', async ({
    openApp,
    circle: { admin, family, caregiver },
}) => {
    const { medicationId: id } = await createMedication(admin);
    await family.submitMutation(editMedication, {
        id,
        doseText: '10 mg',
        changedAt: '2027-01-07T07:00+02:00',
    });
    await admin.submitMutation(medicationDeletion.remove, { id });
    const page = await openApp(caregiver, '/today');
    await expect(page.getByText('Recently deleted')).toContainText(
        'Ramipril · 10 mg · 08:00',
    );

    await page.goto('/notes');
    await expect(page.getByTestId('activity-row')).toHaveText([
        /Ramipril · 10 mgMedication deleted · Dana.*12:0\d/,
        /Was: 5 mg\sChanged to: 10 mgMedication changed · Yossi.*07:00/,
        /Ramipril · 5 mgEvery day · 08:00Medication added · Dana.*06:00/,
    ]);
    await admin.submitMutation(medicationDeletion.restore, { id });
    await expect(page.getByTestId('activity-row')).toHaveCount(2);
});

test('Give now shows who gave the last dose and the count in 24 hours', async ({
    openApp,
    circle,
}) => {
    await createMedication(circle.admin, {
        name: 'Paracetamol',
        frequency: 'asNeeded',
    });
    const familyPage = await openApp(circle.family, '/today');
    const page = await openApp(circle.caregiver, '/today');
    for (const memberPage of [familyPage, page])
        await memberPage.getByRole('button', { name: 'Give now' }).click();
    await getButton(page, 'Mark as given').dblclick();
    await expect(getTopSheet(familyPage)).toContainText(
        /Last given: 12:0\d, by MariaDoses in the last 24 hours: 1/,
    );
});

test('Monday picked in Russian is Monday in Arabic', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/medications/new', {
        locale: 'ru',
    });
    await page.getByLabel('Название').fill('Метотрексат');
    await page.getByLabel('Дозировка').fill('10 мг');
    await page.getByRole('radio', { name: 'По дням недели' }).click();
    await page.getByRole('checkbox', { name: 'Понедельник' }).click();
    await getButton(page, 'Сохранить лекарство').click();
    await expect
        .poll(() => circle.admin.listItems('/medications'))
        .toMatchObject([{ repeatDays: [1] }]);
    const arabicPage = await openApp(circle.family, '/medications', {
        locale: 'ar',
    });
    await expect(arabicPage.getByTestId('medication-row')).toContainText(
        'الاثنين',
    );
});
