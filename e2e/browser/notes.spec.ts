import { addNote } from '@marva/domain/notes/mutations';
import { addTask } from '@marva/domain/tasks/mutations';
import { addVital } from '@marva/domain/vitals/mutations';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';

test("a professional's visit note joins the timeline, signed, and is new to whoever returns", async ({
    openApp,
    circle,
    server,
}) => {
    const familyPage = await openApp(circle.family, '/notes');
    await expect(familyPage.getByText('Nothing recorded yet')).toBeVisible();
    await familyPage.getByRole('button', { name: 'Back' }).click();
    server.clock.setNow('2027-01-07T11:00:00.000Z');
    await circle.caregiver.submitMutation(addVital, {
        id: randomUUID(),
        type: 'pulse',
        value1: 72,
    });
    await circle.caregiver.submitMutation(addTask, {
        id: randomUUID(),
        title: 'Shower',
        state: 'done',
    });

    const page = await openApp(circle.professional, '/notes/new');
    await page
        .getByRole('textbox', { name: 'Note' })
        .fill('<b>Wound</b> is clean');
    await page.getByRole('button', { name: 'Save' }).click();
    await familyPage.goto('/notes');
    await expect(familyPage.getByTestId('activity-row')).toHaveText([
        /Samira.*Visit · Professional.*13:0\d<b>Wound<\/b> is clean/,
        /Shower.*Done · Maria/,
        /72.*Pulse · Maria/,
    ]);
    await expect(
        familyPage.getByText(/^3 new entries since you last looked/),
    ).toBeVisible();
    await familyPage.getByRole('tab', { name: 'Notes only' }).click();
    await familyPage.getByTestId('activity-row').click();
    await expect(familyPage.getByRole('dialog')).toContainText('is clean');
    await expect(
        familyPage.getByRole('button', { name: 'Edit note' }),
    ).toHaveCount(0);
});

test('a note older than the cache is loaded on request and can be edited', async ({
    openApp,
    circle,
    server,
}) => {
    await circle.admin.submitMutation(addNote, {
        id: randomUUID(),
        text: 'First week at home',
    });
    server.clock.setNow('2027-05-07T10:00:00.000Z');
    const admin = server.bindToCircle(
        await server.signIn(circle.admin.name, circle.admin),
        circle.id,
    );
    const page = await openApp(admin, '/notes');
    await page
        .getByRole('button', { name: 'Show entries before 6 February' })
        .click();
    await page.getByText('First week at home').click();
    await page.getByRole('button', { name: 'Edit note' }).click();
    await page.getByRole('textbox', { name: 'Note' }).fill('First day at home');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByTestId('activity-row')).toHaveText(
        /First day at homeEdited by Dana/,
    );
    await expect(
        page.getByRole('button', { name: /^Show entries before/ }),
    ).toHaveCount(0);
});
