import { addTemplate } from '@marva/domain/tasks/template-mutations';
import { requireSuccess } from '@marva/server/testing/test-server';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';

function getTaskRow(page) {
    return page.getByTestId('task-row').filter({ visible: true });
}

async function addDailyWalk(member) {
    requireSuccess(
        await member.submitMutation(addTemplate, {
            id: randomUUID(),
            title: 'Walk',
            time: '16:00',
            repeatDays: [0, 1, 2, 3, 4, 5, 6],
        }),
    );
}

test('a task completed in airplane mode shows pending sync, then syncs and the mark clears', async ({
    openApp,
    circle,
}) => {
    await addDailyWalk(circle.admin);
    const familyPage = await openApp(circle.family, '/today');
    const page = await openApp(circle.caregiver, '/today');
    const checkbox = page.getByRole('checkbox', { name: 'Walk' });
    await expect(checkbox).not.toBeChecked();

    await page.context().setOffline(true);
    await checkbox.dblclick();
    await expect(checkbox).toBeChecked();
    await expect(getTaskRow(page)).toContainText('Pending sync');
    expect(await circle.admin.listItems('/task-instances')).toMatchObject([
        { state: 'open' },
    ]);

    await page.context().setOffline(false);
    await expect(page.getByText('Pending sync')).toHaveCount(0);
    await expect(checkbox).toBeChecked();
    await expect(getTaskRow(familyPage)).toContainText('Done · Maria');
});

test('backgrounded at 22:00 and resumed offline at 07:00, the new day is shown and completed', async ({
    openApp,
    circle,
    server,
}) => {
    await addDailyWalk(circle.admin);
    server.clock.setNow('2027-01-07T20:00:00.000Z');
    const page = await openApp(circle.caregiver, '/today');
    const checkbox = page.getByRole('checkbox', { name: 'Walk' });
    await checkbox.click();
    await expect(checkbox).toBeChecked();

    await page.context().setOffline(true);
    server.clock.setNow('2027-01-08T05:01:00.000Z');
    await page.clock.fastForward('09:00:00');
    await expect(checkbox).not.toBeChecked();
    await checkbox.click();
    await expect(checkbox).toBeChecked();
    await page.context().setOffline(false);
    await expect
        .poll(() => circle.admin.listItems('/task-instances'))
        .toMatchObject([
            { date: '2027-01-08', state: 'done' },
            { date: '2027-01-07', state: 'done' },
        ]);
});

test('the loser of a conflict is told who marked the task, and still sees the typed note', async ({
    openApp,
    circle,
}) => {
    await addDailyWalk(circle.admin);
    const page = await openApp(circle.family, '/tasks');
    await page.getByRole('button', { name: /^Walk/ }).click();
    await page.context().setOffline(true);
    await page.getByRole('radio', { name: 'Skipped' }).click();
    await page.getByRole('textbox').fill('Heavy rain');
    await page.getByRole('button', { name: 'Mark as skipped' }).click();
    await expect(getTaskRow(page)).toContainText('Pending sync');

    const [{ id }] = await circle.caregiver.listItems('/task-instances');
    await circle.caregiver.sendCircleRequest('PATCH', `/task-instances/${id}`, {
        state: 'done',
    });
    await page.context().setOffline(false);
    await expect(page.getByTestId('toast')).toContainText(
        'Already marked by Maria Santos',
    );
    await expect(getTaskRow(page)).toContainText('Done · Maria');
    await page.getByRole('button', { name: 'Review' }).click();
    await expect(page.getByText('Heavy rain')).toBeVisible();
});

test('Monday picked in Russian is stored as 1 and read as Monday in Arabic', async ({
    openApp,
    circle,
}) => {
    await circle.family.sendRequest('PATCH', '/v1/me', { weekStart: 1 });
    const page = await openApp(circle.family, '/tasks/routines/new', {
        locale: 'ru',
    });
    await page
        .getByRole('textbox', { name: 'Что нужно сделать' })
        .fill('Бассейн');
    await page.getByRole('switch', { name: 'Каждый день' }).click();
    await page.getByRole('checkbox', { name: 'Понедельник' }).click();
    await page.getByRole('button', { name: 'Сохранить' }).click();
    await expect
        .poll(() => circle.admin.listItems('/task-templates'))
        .toMatchObject([{ repeatDays: [1] }]);

    const arabicPage = await openApp(circle.admin, '/tasks?view=routine', {
        locale: 'ar',
    });
    await expect(arabicPage.getByTestId('routine-row')).toContainText(
        'الاثنين',
    );
});

test('editing a routine changes today only on request, and removing it can be undone', async ({
    openApp,
    circle,
}) => {
    await addDailyWalk(circle.admin);
    const page = await openApp(circle.admin, '/tasks?view=routine');
    await page.getByTestId('routine-row').getByRole('button').click();
    await page.getByRole('textbox', { name: 'What needs doing' }).fill('Swim');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByTestId('routine-row')).toContainText(
        /Swim.*From tomorrow/,
    );

    await page.getByTestId('routine-row').getByRole('button').click();
    await page.getByRole('button', { name: 'Remove from the routine' }).click();
    await expect(page.getByText('No routine yet')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).click();
    await page.getByRole('tab', { name: 'Today' }).click();
    await expect(page.getByRole('checkbox', { name: 'Walk' })).toBeVisible();

    await page.getByRole('tab', { name: 'Routine' }).click();
    await page.getByTestId('routine-row').getByRole('button').click();
    await page.getByRole('switch', { name: 'Apply to today too' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('tab', { name: 'Today' }).click();
    await expect(page.getByRole('checkbox', { name: 'Swim' })).toBeVisible();
});

test('a one-off task is added, taken, completed with a note, undone and deleted', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.caregiver, '/tasks');
    const row = getTaskRow(page);
    const openTask = () =>
        page.getByRole('button', { name: /^Buy gloves/ }).click();
    await page.getByRole('button', { name: 'Add a one-off task' }).click();
    await page
        .getByRole('textbox', { name: 'What needs doing' })
        .fill('Buy gloves');
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: 'I’ll take it' }).click();
    await expect(row).toContainText('Any time · Maria');

    await openTask();
    await page.getByRole('textbox').fill('Size M');
    await page.getByRole('button', { name: 'Mark as done' }).click();
    await expect(row).toContainText(/Done · Maria.*Size M/);
    await openTask();
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(row).toContainText('Any time · Maria');

    await openTask();
    await page.getByRole('button', { name: 'Edit' }).click();
    await page.getByRole('button', { name: 'Delete task' }).click();
    await expect(page.getByText('No tasks yet')).toBeVisible();
});

test('a professional reads tasks without any control that marks or adds one', async ({
    openApp,
    circle,
}) => {
    await addDailyWalk(circle.admin);
    const section = (await openApp(circle.professional, '/today')).getByTestId(
        'tasks-section',
    );
    await expect(section.getByRole('button')).toHaveText(['Routine', /^Walk/]);
    await expect(section.getByRole('checkbox')).toHaveCount(0);
});
