import {
    editEvent,
    eventDeletion,
    setHolidayTradition,
    takeEvent,
} from '@marva/domain/calendar/mutations';
import { createEvent } from '@marva/server/testing/calendar';
import { readFile } from 'node:fs/promises';
import { applyDisplay, findLayoutFaults } from '../support/displays';
import { expect, test } from '../support/fixtures';
import { advanceClock, openRecordingApp } from '../support/notifications';

const MONDAYS = {
    start: '2027-01-04T08:00:00Z',
    end: '2027-01-04T09:00:00Z',
    recurrence: { frequency: 'weekly', interval: 1 },
};

function getButton(page, name) {
    return page
        .getByRole('button', { name })
        .and(page.locator(':not([inert] *)'));
}

function getRows(page) {
    return page.getByTestId('event-row').filter({ visible: true });
}

async function swipeGrid(page, distance) {
    const { x, y, width, height } = await page
        .getByTestId('month-grid')
        .boundingBox();
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, fraction) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints:
                type === 'touchEnd'
                    ? []
                    : [
                          {
                              x: x + width / 2 + distance * fraction,
                              y: y + height / 2,
                          },
                      ],
        });
    await sendTouch('touchStart', 0);
    for (const fraction of [0.2, 0.4, 0.6, 0.8, 1])
        await sendTouch('touchMove', fraction);
    await sendTouch('touchEnd', 1);
}

test('in Arabic the calendar is right-to-left, its strings are Arabic and the swipe is mirrored', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.family, '/settings', { hasTouch: true });
    await page.getByRole('radio', { name: 'العربية' }).click();
    await getButton(page, 'رجوع').click();
    await page.getByText('التقويم', { exact: true }).click();
    await expect(page.getByRole('heading', { name: 'التقويم' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    const [sunday, monday] = await Promise.all(
        [0, 1].map((index) => page.getByRole('radio').nth(index).boundingBox()),
    );
    expect(sunday.x).toBeGreaterThan(monday.x);
    const main = page
        .getByRole('main')
        .filter({ has: page.getByTestId('month-grid') });
    expect((await main.innerText()).replace('Rivka Levi', '')).not.toMatch(
        /[a-z]/i,
    );
    await swipeGrid(page, 150);
    await expect(page.getByText('شباط 2027')).toBeVisible();
});

test('months change by swipe, arrow and picker, and a multi-day event is on each of its days', async ({
    openApp,
    circle,
}) => {
    await createEvent(circle, {
        title: 'Sleep lab',
        start: '2027-01-30T19:00:00Z',
        end: '2027-02-01T06:00:00Z',
    });
    await createEvent(circle, {
        title: 'Operation',
        start: '2026-03-01T08:00:00Z',
        end: '2026-03-01T10:00:00Z',
    });
    await circle.family.sendRequest('PATCH', '/v1/me', { weekStart: 1 });
    const page = await openApp(circle.family, '/calendar?date=2027-01-30', {
        hasTouch: true,
    });
    await expect(page.getByRole('radio').first()).toHaveAccessibleName(
        /^Monday, 28\sDecember 2026/,
    );
    await expect(getRows(page)).toHaveText([/from 21:00/]);
    await page
        .getByRole('radio', { name: 'Sunday, 31 January · 1 event' })
        .click();
    await expect(getRows(page)).toHaveText([/All day/]);
    await swipeGrid(page, -150);
    await expect(getRows(page)).toHaveText([/until 08:00/]);
    await getButton(page, 'Next month').click();

    await getButton(page, 'March 2027').click();
    await getButton(page, 'Previous year').click();
    await page.getByRole('radio', { name: 'March', exact: true }).click();
    await expect(getRows(page)).toHaveText([/Operation/]);
    await getButton(page, 'Back to today').click();
    await expect(
        page.getByRole('radio', { name: 'Thursday, 7 January' }),
    ).toBeChecked();
});

test('on a small phone a tap on a day scrolls its events into view and keeps its week there', async ({
    openApp,
    circle,
}) => {
    await createEvent(circle);
    await createEvent(circle, { title: 'Dentist' });
    const page = await openApp(circle.family, '/calendar');
    await applyDisplay(page, { width: 320, height: 640 });
    const day = page.getByRole('radio', { name: 'Tuesday, 12 January' });
    await day.click();
    await expect(getRows(page).nth(1)).toBeInViewport({ ratio: 0.95 });
    await expect(day).toBeInViewport({ ratio: 0.95 });
});

test('days keep a full touch target and event rows whole words at any width and text size', async ({
    openApp,
    circle,
}) => {
    await createEvent(circle, {
        title: 'Physiotherapy',
        recurrence: { frequency: 'weekly' },
    });
    const page = await openApp(circle.family, '/calendar?date=2027-01-12', {
        locale: 'ru',
    });
    await expect(getRows(page)).toHaveCount(1);
    for (const [width, fontScale] of [
        [320, 1],
        [350, 1],
        [360, 1],
        [390, 1.25],
        [430, 1.125],
        [360, 2],
        [768, 2],
        [1280, 2],
    ]) {
        const display = { width, height: 800, fontScale };
        await applyDisplay(page, display);
        expect
            .soft(
                await findLayoutFaults(page, display, 'ru'),
                `${width} px, fontScale ${fontScale}`,
            )
            .toEqual([]);
    }
});

test('the form starts on the selected day, keeps the duration, warns of a clash and keeps refused input', async ({
    openApp,
    circle,
}) => {
    await createEvent(circle, { assigneeId: circle.family.id });
    const page = await openApp(circle.admin, '/calendar');
    await page.getByRole('radio', { name: 'Tuesday, 12 January' }).click();
    await getButton(page, 'Add event').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
    await page.getByLabel('Starts: time').fill('23:30');
    await expect(page.getByLabel('Ends: date')).toHaveValue('2027-01-13');
    await page.getByLabel('Starts: time').fill('14:00');
    await expect(page.getByLabel('Ends: time')).toHaveValue('15:00');
    await page.getByRole('radio', { name: 'Yossi' }).click();
    await expect(
        page.getByText('Yossi already has “Eye clinic” then.'),
    ).toBeVisible();

    await page.getByRole('radio', { name: 'Weekly' }).click();
    await page.getByRole('checkbox', { name: 'Thursday' }).click();
    await getButton(page, 'Every week on Tuesday and Thursday').click();
    await page
        .getByRole('textbox', { name: 'Repeat every (weeks)' })
        .fill('100');
    await getButton(page, 'Save event').click();
    await expect(page.getByRole('alert')).toContainText('between 1 and 99');
    await page.getByRole('textbox', { name: 'Repeat every (weeks)' }).fill('٢');
    await expect(
        page.getByText('Every 2 weeks on Tuesday and Thursday'),
    ).toBeVisible();
    await page.getByLabel('Ends: time').fill('13:00');
    await page.getByRole('textbox', { name: 'Notes' }).fill('Bring the X-ray');
    await getButton(page, 'Save event').click();
    await expect(
        page.getByText('The end must be after the start.'),
    ).toBeInViewport();
    await page.getByLabel('Ends: time').fill('14:30');
    await getButton(page, 'Save event').dblclick();

    await expect(getRows(page)).toHaveText([
        /Dentist.*14:00–14:30.*Yossi/,
        /Eye clinic/,
    ]);
    await expect
        .poll(() =>
            circle.admin.listItems('/events?from=2027-01-28&to=2027-01-28'),
        )
        .toMatchObject([
            {
                title: 'Dentist',
                notes: 'Bring the X-ray',
                start: '2027-01-12T12:00:00.000Z',
                recurrence: { interval: 2, weekdays: [2, 4] },
            },
        ]);
});

test('the collapsed rule expands to show its error, and the reminder is changed from its row', async ({
    openApp,
    circle,
}) => {
    const id = await createEvent(circle, {
        ...MONDAYS,
        recurrence: { frequency: 'weekly', untilDate: '2027-01-25' },
    });
    const page = await openApp(circle.admin, `/calendar/events/${id}/edit`);
    await expect(getButton(page, 'Every week on Monday')).toHaveAttribute(
        'aria-expanded',
        'false',
    );
    await getButton(page, 'No reminder').click();
    await page.getByRole('radio', { name: '30 min before' }).click();
    await page.getByLabel('Starts: date').fill('2027-02-01');
    await getButton(page, 'Save event').click();
    await expect(
        page.getByText('The last date is before the first event.'),
    ).toBeInViewport();
    await page.getByLabel('Last date').fill('2027-02-22');
    await getButton(page, 'Save event').click();
    await expect
        .poll(() => circle.admin.listItems('/events'))
        .toMatchObject([
            { reminderMin: 30, recurrence: { untilDate: '2027-02-22' } },
        ]);
});

test('an offline change of weekdays merges with another member’s end date, and is refused after their change of weekdays', async ({
    openApp,
    circle,
}) => {
    const id = await createEvent(circle, MONDAYS);
    const page = await openApp(circle.family, '/calendar?date=2027-01-11');
    const editConcurrently = async (weekdayName, adminFields) => {
        await getRows(page).getByRole('button').first().click();
        await getButton(page, 'Edit event').click();
        await getButton(page, 'All in the series').click();
        await getButton(page, /^Repeat/).click();
        await page.context().setOffline(true);
        await page.getByRole('checkbox', { name: weekdayName }).click();
        await getButton(page, 'Save event').click();
        await expect(getRows(page)).toHaveText([/Pending sync/]);
        await circle.admin.submitMutation(editEvent, {
            id,
            recurrence: {
                frequency: 'weekly',
                untilDate: '2027-03-01',
                ...adminFields,
            },
        });
        await page.context().setOffline(false);
        await expect(page.getByText('Pending sync')).toHaveCount(0);
        return (await circle.admin.listItems('/events'))[0].recurrence;
    };

    expect(await editConcurrently('Thursday', {})).toMatchObject({
        weekdays: [1, 4],
        untilDate: '2027-03-01',
    });
    expect(
        await editConcurrently('Friday', { weekdays: [1, 3] }),
    ).toMatchObject({ weekdays: [1, 3] });
    await expect(page.getByText('Meanwhile, Dana').first()).toBeVisible();
});

test('a relative abroad sees the start of an event in their own time too', async ({
    openApp,
    circle,
}) => {
    await createEvent(circle, MONDAYS);
    const page = await openApp(circle.family, '/calendar?date=2027-01-11', {
        timezoneId: 'Pacific/Honolulu',
    });
    await page.getByText('Eye clinic').click();
    await expect(page.getByTestId('event-summary')).toContainText(
        /10:00–11:00.*Your time: 10\sJan, 22:00/,
    );
});

test('an all-day event entered in Los Angeles is on the same single day in Manila', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.family, '/calendar/new?date=2027-04-22', {
        timezoneId: 'America/Los_Angeles',
    });
    await page.getByRole('textbox', { name: 'Title' }).fill('Outing');
    await page.getByRole('switch', { name: 'All day' }).click();
    await getButton(page, 'Save event').click();
    for (const viewer of [
        page,
        await openApp(circle.caregiver, '/calendar?date=2027-04-01', {
            timezoneId: 'Asia/Manila',
        }),
    ])
        await expect(viewer.getByRole('radio', { name: '1 event' })).toHaveText(
            ['22'],
        );
});

test('edits of one, the following and all occurrences reach another member live, and a delete is undone', async ({
    openApp,
    circle,
}) => {
    await createEvent(circle, {
        ...MONDAYS,
        recurrence: { frequency: 'weekly', untilDate: '2027-01-25' },
    });
    const viewer = await openApp(circle.professional, '/calendar');
    await viewer.getByRole('tab', { name: 'Agenda' }).click();
    await getButton(viewer, 'Show earlier').click();
    const page = await openApp(circle.family, '/calendar');
    const chooseAction = async (day, action, scope) => {
        await page.getByRole('radio', { name: `, ${day} January` }).click();
        await getRows(page).getByRole('button').first().click();
        await getButton(page, action).click();
        await getButton(page, scope).click();
    };
    const saveField = async (label, value) => {
        await page.getByLabel(label).fill(value);
        await getButton(page, 'Save event').click();
    };

    await chooseAction(11, 'Edit event', 'Only this one');
    await saveField('Starts: date', '2027-01-12');
    await chooseAction(4, 'Edit event', 'All in the series');
    await saveField('Location', 'Carmel');
    await chooseAction(18, 'Edit event', 'This and following');
    await saveField('Starts: time', '11:00');
    const expectedRows = [
        /10:00–11:00 · Carmel/,
        /10:00–11:00 · Carmel/,
        /11:00–12:00/,
        /11:00–12:00/,
    ];
    await expect(getRows(viewer)).toHaveText(expectedRows);
    await expect(
        viewer.getByRole('heading', { name: 'Tuesday, 12 January' }),
    ).toBeVisible();

    for (const [scope, remainingCount] of [
        ['Only this one', 3],
        ['This and following', 3],
        ['All in the series', 2],
    ]) {
        await chooseAction(12, 'Delete event', scope);
        await expect(getRows(viewer)).toHaveCount(remainingCount);
        await getButton(page, 'Undo').click();
        await expect(getRows(viewer)).toHaveText(expectedRows);
    }
    await getRows(viewer).last().getByRole('button').click();
    await expect(viewer.getByText(/^Added by Dana/)).toBeVisible();
    await expect(viewer.getByText(/^Last changed by Yossi/)).toBeVisible();
    await expect(
        getButton(viewer, /Edit event|Delete event|take it/),
    ).toHaveCount(0);
});

test('a turn taken offline is pending alone, and its loser is told who won', async ({
    openApp,
    circle,
}) => {
    const id = await createEvent(circle, MONDAYS);
    const page = await openApp(circle.family, '/today');
    await expect(getRows(page)).toHaveText([/11\sJan/, /18\sJan/, /25\sJan/]);
    await page.context().setOffline(true);
    for (const index of [0, 1])
        await getRows(page)
            .nth(index)
            .getByRole('button', { name: 'I’ll take it' })
            .click();
    await expect(getRows(page)).toHaveText([
        /Pending sync/,
        /Pending sync/,
        /I’ll take it/,
    ]);

    await circle.caregiver.submitMutation(takeEvent, {
        id,
        date: '2027-01-11',
    });
    await page.context().setOffline(false);
    await expect(
        page.getByText('Already taken by Maria').first(),
    ).toBeVisible();
    await expect(getRows(page)).toHaveText([
        /Maria$/,
        /Yossi$/,
        /I’ll take it/,
    ]);
    await expect(page.getByText('Pending sync')).toHaveCount(0);
});

test('the view and the filter are remembered', async ({ openApp, circle }) => {
    await createEvent(circle, {
        title: 'Dentist',
        assigneeId: circle.family.id,
    });
    await createEvent(circle, {
        title: 'Massage',
        type: 'treatment',
        assigneeId: circle.family.id,
    });
    await createEvent(circle);
    const page = await openApp(circle.family, '/calendar');
    await getButton(page, /^Show$/).click();
    await expect(getRows(page)).toHaveText([/Eye clinic/]);

    await getButton(page, 'Filters and options').click();
    for (const name of ['Needs someone', 'Mine', 'Appointment'])
        await page.getByRole('checkbox', { name }).click();
    await getButton(page, 'Done').click();
    await expect(page).toHaveURL(/calendar$/);
    await page.reload();
    await expect(
        page.getByRole('tab', { name: 'Agenda', selected: true }),
    ).toBeVisible();
    await expect(getRows(page)).toHaveText([/Dentist/]);
    await page.getByRole('tab', { name: 'Month' }).click();
    await expect(
        page.getByRole('radio', { name: '12 January · 1 event' }),
    ).toBeVisible();
});

test('the agenda scrolls into later years with a bounded number of rows and a pinned heading', async ({
    openApp,
    circle,
}) => {
    await createEvent(circle, MONDAYS);
    const page = await openApp(circle.family, '/calendar');
    await page.getByRole('tab', { name: 'Agenda' }).click();
    const agenda = page.getByTestId('agenda');
    await expect
        .poll(
            () =>
                agenda.evaluate((element) => {
                    element.scrollTop += 1500;
                    return element.textContent;
                }),
            { intervals: [100], timeout: 30_000 },
        )
        .toContain('2029');
    await expect.poll(() => getRows(page).count()).toBeLessThan(60);
    await expect
        .poll(() =>
            agenda.evaluate((element) => {
                const { left, top } = element.getBoundingClientRect();
                return document.elementFromPoint(left + 60, top + 20)
                    .textContent;
            }),
        )
        .toMatch(/^Monday/);
});

test('holidays are chosen offline and shared with the circle', async ({
    openApp,
    circle,
}) => {
    await circle.admin.submitMutation(setHolidayTradition, {
        tradition: 'jewish',
        isShown: true,
    });
    const page = await openApp(circle.family, '/calendar?date=2027-03-09');
    await expect(
        page.getByRole('radio', { name: '23 March · Purim' }),
    ).toBeVisible();
    await page.context().setOffline(true);
    await getButton(page, 'Filters and options').click();
    await page.getByRole('checkbox', { name: 'Muslim' }).click();
    await getButton(page, 'Done').click();
    await expect(page.getByText('Eid al-Fitr')).toBeVisible();
    await page.context().setOffline(false);
    const viewer = await openApp(
        circle.professional,
        '/calendar?date=2027-03-09',
        { locale: 'ar' },
    );
    await expect(viewer.getByText('عيد الفطر')).toBeVisible();
});

test('an event is downloaded as an .ics file and duplicated', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(
        circle.caregiver,
        `/calendar/events/${await createEvent(circle)}`,
    );
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        getButton(page, 'Copy to my calendar').click(),
    ]);
    expect(download.suggestedFilename()).toBe('Eye clinic.ics');
    expect(await readFile(await download.path(), 'utf8')).toContain(
        'DTSTART:20270112T121500Z',
    );

    await getButton(page, 'Duplicate').click();
    await page.getByLabel('Starts: date').fill('2027-04-13');
    await getButton(page, 'Save event').click();
    await expect(page.getByTestId('selected-day')).toContainText(
        /13\sApril.*Eye clinic14:15–15:00/,
    );
});

test('a subscription link is created after a privacy notice and turned off', async ({
    openApp,
    circle,
}) => {
    await createEvent(circle);
    const page = await openApp(circle.family, '/calendar/options');
    await getButton(page, 'Show in another calendar').click();
    await expect(
        page.getByText(/titles.*will reach that provider/),
    ).toBeVisible();
    await getButton(page, 'Create my link').click();
    const url = await page.getByTestId('subscription-url').innerText();
    expect(await (await fetch(url)).text()).toContain('SUMMARY:Eye clinic');
    await getButton(page, 'Turn off the link').click();
    await page
        .getByRole('alertdialog')
        .getByRole('button', { name: 'Turn off the link' })
        .click();
    await expect(getButton(page, 'Create my link')).toBeVisible();
    expect((await fetch(url)).status).toBe(404);
});

test('a reminder follows the edits and deletions of another member, and a tap on it opens the event', async ({
    openApp,
    circle,
}) => {
    const fields = {
        start: '2027-01-07T11:00:00Z',
        end: '2027-01-07T14:00:00Z',
        reminderMin: 30,
        assigneeId: circle.caregiver.id,
    };
    const movedId = await createEvent(circle, fields);
    const deletedId = await createEvent(circle, {
        ...fields,
        title: 'Dentist',
    });
    const { page, listTitles } = await openRecordingApp(
        openApp,
        circle.caregiver,
        '/calendar',
    );
    const countReminders = async () =>
        (await listTitles()).filter(
            (title) => title === 'You have an event coming up',
        ).length;
    await expect(getRows(page)).toHaveCount(2);
    await advanceClock(page, '00:01');

    await circle.admin.submitMutation(editEvent, {
        id: movedId,
        start: '2027-01-07T12:00:00Z',
    });
    await circle.admin.submitMutation(eventDeletion.remove, { id: deletedId });
    await expect(getRows(page)).toHaveText([/14:00–16:00/]);
    await advanceClock(page, '31:00');
    expect(await countReminders()).toBe(0);
    await advanceClock(page, '01:00:00');
    await expect.poll(countReminders).toBe(1);

    await page.evaluate(() =>
        window.shownNotifications.at(-1).dispatchEvent(new Event('click')),
    );
    await expect(page.getByTestId('event-summary')).toContainText('Eye clinic');
});
