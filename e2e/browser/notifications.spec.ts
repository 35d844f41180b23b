import { markDose } from '@marva/domain/medications/dose-mutations';
import { addNote } from '@marva/domain/notes/mutations';
import { addTask } from '@marva/domain/tasks/mutations';
import { createMedication } from '@marva/server/testing/medications';
import { requireSuccess } from '@marva/server/testing/test-server';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { advanceClock, openRecordingApp } from '../support/notifications';

async function joinOtherCircle(server, member) {
    const other = await server.createCircle({ patientName: 'Moshe Katz' });
    const invite = requireSuccess(
        await other.admin.sendCircleRequest('POST', '/invites', {
            role: 'caregiver',
        }),
    );
    await member.sendRequest('POST', '/v1/circles/join', invite);
    return other;
}

test('a notification is shown once, on start or over the socket, and opening the inbox clears the badge', async ({
    openApp,
    circle,
}) => {
    const { admin, caregiver } = circle;
    await admin.submitMutation(addNote, {
        id: randomUUID(),
        text: 'Soup is in the fridge',
    });
    const { page, listTitles } = await openRecordingApp(
        openApp,
        caregiver,
        '/today',
    );
    await expect.poll(listTitles).toEqual(['A new note was added']);

    await page.reload();
    await expect(
        page.getByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeVisible();
    await admin.submitMutation(addTask, {
        id: randomUUID(),
        title: 'Buy gloves',
        assigneeId: caregiver.id,
    });
    await expect.poll(listTitles).toEqual(['A task was assigned to you']);

    await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
    await page
        .getByRole('button', { name: /A new note was added.*Dana Levi/ })
        .click();
    await expect(page.getByRole('dialog')).toContainText(
        'Soup is in the fridge',
    );
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(
        page.getByRole('button', { name: 'Notifications', exact: true }),
    ).toBeVisible();
});

test('a tap on a notification asks about an unsaved form, switches to its circle and opens its task', async ({
    openApp,
    circle,
    server,
}) => {
    const other = await joinOtherCircle(server, circle.caregiver);
    const { page, listTitles } = await openRecordingApp(
        openApp,
        circle.caregiver,
        '/today/status',
    );
    await page.getByRole('textbox').fill('Slept well');
    await other.admin.submitMutation(addTask, {
        id: randomUUID(),
        title: 'Buy gloves',
        assigneeId: circle.caregiver.id,
    });
    await expect.poll(listTitles).toHaveLength(1);

    const tapNotification = () =>
        page.evaluate(() =>
            window.shownNotifications[0].dispatchEvent(new Event('click')),
        );
    await tapNotification();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(page.getByRole('textbox')).toHaveValue('Slept well');
    await tapNotification();
    await page.getByRole('button', { name: 'Discard' }).click();
    await expect(
        page.getByRole('dialog', { name: 'Buy gloves' }),
    ).toContainText('Moshe Katz');
    await expect
        .poll(
            async () =>
                (await circle.caregiver.sendRequest('GET', '/v1/notifications'))
                    .body.unreadCount,
        )
        .toBe(0);
});

test('the inbox is readable after a restart without a connection, except for a circle that was left, and is deleted at sign-out', async ({
    openApp,
    circle,
    server,
}) => {
    const { caregiver } = circle;
    const other = await joinOtherCircle(server, caregiver);
    for (const { admin } of [circle, other])
        await admin.submitMutation(addNote, {
            id: randomUUID(),
            text: 'Soup is in the fridge',
        });
    const page = await openApp(caregiver, '/notifications');
    const rows = page.getByTestId('inbox-row');
    const readStoredInbox = () =>
        page.evaluate(
            (key) => localStorage.getItem(key),
            `marva/copies/v1/${caregiver.id}/notifications`,
        );
    await expect(rows).toHaveCount(2);

    await page.route('**/v1/**', (route) => route.abort());
    await page.reload();
    await expect(rows).toContainText(['Moshe Katz', 'Rivka Levi']);
    await expect(page.getByText('Couldn’t load')).toHaveCount(0);

    await page.route('**/v1/notifications*', (route) => route.abort());
    await page.unroute('**/v1/**');
    requireSuccess(
        await other.admin.sendCircleRequest(
            'DELETE',
            `/members/${caregiver.id}`,
        ),
    );
    await page.reload();
    await expect(rows).toHaveCount(1);
    await expect.poll(readStoredInbox).not.toContain(other.id);
    expect(await readStoredInbox()).toContain(circle.id);

    await caregiver.sendRequest('DELETE', '/v1/auth/sessions/current');
    await page.reload();
    await expect.poll(readStoredInbox).toBeNull();
});

test('a dose is announced at its time and 30 minutes later, unless it is marked or the user has signed out', async ({
    openApp,
    circle,
}) => {
    const { medicationId } = await createMedication(circle.admin, {
        times: ['12:10', '13:00', '14:00'],
    });
    await circle.caregiver.sendRequest('POST', '/v1/notifications/read', {});
    const { page, listTitles } = await openRecordingApp(
        openApp,
        circle.caregiver,
        '/notes',
    );
    await expect(page.getByTestId('activity-row')).toHaveCount(1);
    await advanceClock(page, '11:00');
    await expect.poll(listTitles).toEqual(['Time for medication']);
    await advanceClock(page, '30:00');
    await expect
        .poll(listTitles)
        .toEqual(['Time for medication', 'Medication not recorded yet']);

    requireSuccess(
        await circle.family.submitMutation(markDose, {
            medicationId,
            date: '2027-01-07',
            time: '13:00',
            state: 'given',
        }),
    );
    await expect(page.getByTestId('activity-row')).toHaveCount(2);
    await advanceClock(page, '25:00');
    expect(await listTitles()).toHaveLength(2);

    await circle.caregiver.sendRequest('DELETE', '/v1/auth/sessions/current');
    // The periodic pull discovers the revoked session.
    await advanceClock(page, '01:00');
    await expect(page.getByText('Care at home,')).toBeVisible();
    await advanceClock(page, '01:00:00');
    expect(await listTitles()).toHaveLength(2);
});

test('a family member turns dose reminders on, sends a test and mutes a category', async ({
    openApp,
    circle,
}) => {
    await createMedication(circle.family, { times: ['12:10'] });
    const { page, listTitles } = await openRecordingApp(
        openApp,
        circle.family,
        '/settings/notifications',
    );
    await expect(
        page.getByRole('switch', { name: 'A dose is missed' }),
    ).toContainText('may get this alert late');
    await expect(
        page.getByRole('switch', { name: 'Someone joins' }),
    ).toHaveCount(0);
    await page
        .getByRole('switch', { name: 'Rivka Levi', checked: false })
        .click();
    await page.getByRole('switch', { name: 'A note is added' }).click();
    await expect
        .poll(
            async () =>
                (await circle.family.sendRequest('GET', '/v1/me')).body
                    .mutedNotifications,
        )
        .toEqual(['note']);
    await page.getByRole('button', { name: 'Send a test reminder' }).click();
    await advanceClock(page, '11:00');
    await expect
        .poll(async () => (await listTitles()).sort())
        .toEqual(['Test reminder', 'Time for medication']);

    await page.context().setOffline(true);
    await page.getByRole('switch', { name: 'A dose is missed' }).click();
    await expect(page.getByTestId('toast')).toContainText(
        'This needs a connection',
    );
    await expect(
        page.getByRole('switch', { name: 'A dose is missed' }),
    ).toBeChecked();
});

test('without permission, Today says that reminders are off and still lists the doses', async ({
    openApp,
    circle,
}) => {
    await createMedication(circle.admin, { times: ['12:10'] });
    const page = await openApp(circle.caregiver, '/today', {
        permissions: undefined,
    });
    await expect(page.getByText('Reminders are off')).toBeVisible();
    await expect(page.getByText('Ramipril').first()).toBeVisible();
    await page.context().grantPermissions(['notifications']);
    await page.getByRole('button', { name: 'Turn on' }).click();
    await expect(page.getByText('Reminders are off')).toHaveCount(0);
});

test('the alert about a second Given opens the sheet of that dose', async ({
    openApp,
    circle,
}) => {
    const slot = await createMedication(circle.admin);
    for (const member of [circle.caregiver, circle.family])
        await member.submitMutation(markDose, { ...slot, state: 'given' });
    const page = await openApp(circle.admin, '/notifications');
    await page.getByRole('button', { name: /given twice/ }).click();
    await expect(page.getByRole('dialog', { name: 'Dose' })).toContainText(
        /Ramipril.*Given ×2/,
    );
});
