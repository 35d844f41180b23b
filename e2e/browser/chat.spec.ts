import { addMedication } from '@marva/domain/medications/mutations';
import { addVital } from '@marva/domain/vitals/mutations';
import { runCli } from '@marva/server/cli/run-cli';
import {
    addMessage,
    createChat,
    createClaimedChat,
    createExpert,
    getSessionsLeft,
    postChatAction,
} from '@marva/server/testing/chat-fixtures';
import { randomUUID } from 'node:crypto';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openRecordingApp } from '../support/notifications';

const DESKTOP = { width: 1280 };

async function sendText(page, text) {
    await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).dblclick();
}

/** The thread's elements are ordered newest first. */
function expectMessages(page, expectedTexts) {
    return expect(page.getByTestId('chat-message')).toHaveText(
        expectedTexts.toReversed(),
    );
}

test('with no credit the purchase sheet appears, and a cancelled or failed purchase creates no session', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/more');
    await page.getByRole('button', { name: 'Ask an expert' }).click();
    const sheet = page.getByRole('dialog', { name: 'Talk to an expert' });
    await clickButton(sheet, 'Cancel');
    await expect(sheet).toBeHidden();

    await clickButton(page, 'Start a conversation');
    await clickButton(sheet, 'Buy one conversation');
    await clickButton(page, 'Cancel the purchase');
    await clickButton(sheet, 'Buy one conversation');
    await clickButton(page, 'Fail the payment');
    await expect(sheet.getByRole('alert')).toContainText('didn’t go through');
    expect(await getSessionsLeft(circle.admin)).toBe(0);
    expect(
        (await circle.admin.sendRequest('GET', '/v1/chat-sessions')).body.items,
    ).toEqual([]);
});

test('an asker buys a conversation and holds it with an expert in the console', async ({
    openApp,
    circle,
    server,
}) => {
    const consolePage = await openApp(await createExpert(server), '/', DESKTOP);
    await expect(consolePage.getByText('No one is waiting')).toBeVisible();
    await expect(consolePage).toHaveURL('/console');

    const page = await openApp(circle.admin, '/chat?topic=labor');
    await clickButton(page, 'Cancel');
    await expect(
        page.getByRole('radio', { name: 'Labor rights' }),
    ).toBeChecked();
    await clickButton(page, 'Start a conversation');
    await clickButton(page, 'Buy one conversation');
    await clickButton(page, 'Pay');
    await sendText(page, 'How do I record <b>leave</b>?');
    await expect(page.getByRole('button', { name: 'Call 101' })).toBeVisible();

    await expect(consolePage.getByTestId('waiting-row')).toHaveText(
        /Labor rights.*1 message/,
    );
    await expect(consolePage.getByText('How do I record')).toHaveCount(0);
    await clickButton(consolePage, 'Claim');
    await expect(
        page.getByText('With Yael Mor', { exact: true }),
    ).toBeVisible();
    await clickButton(page, 'Back');
    await consolePage.getByRole('textbox').fill('When did she start?');
    await consolePage.keyboard.press('Enter');

    await page.getByTestId('chat-row').getByText('1 new message').click();
    await sendText(page, 'Last February.');
    for (const participantPage of [page, consolePage]) {
        await expectMessages(participantPage, [
            /<b>leave<\/b>/,
            /When did she start\?Yael Mor/,
            /Last February/,
        ]);
    }
    await clickButton(consolePage, 'End conversation');
    await clickButton(consolePage.getByRole('alertdialog'), 'End conversation');
    await expect(page.getByText(/^Conversation ended/)).toBeVisible();
    await clickButton(page, 'Back');
    await expect(
        page.getByRole('heading', { name: 'Past conversations' }),
    ).toBeVisible();
    await consolePage.getByRole('tab', { name: 'History' }).click();
    await expect(consolePage.getByTestId('chat-row')).toContainText(
        'Last February.',
    );
    expect(await getSessionsLeft(circle.admin)).toBe(0);
});

test('a purchase whose report fails is credited once after a restart', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/chat');
    await page.route('**/v1/purchases', (route) => route.abort());
    await clickButton(page, 'Buy one conversation');
    await clickButton(page, 'Pay');
    await expect(page.getByText(/^Your purchase is saved/)).toBeVisible();

    await page.unrouteAll();
    await page.reload();
    await expect(page.getByTestId('chat-credit')).toContainText('1');
    await expect(page.getByText(/^Your purchase is saved/)).toBeHidden();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await getSessionsLeft(circle.admin)).toBe(1);
});

test('offline, a thread, its unsent messages and its draft survive a restart', async ({
    openApp,
    circle,
    server,
}) => {
    const { asker, expert, sessionId } = await createClaimedChat(
        server,
        circle.admin,
    );
    await addMessage(server, expert, sessionId, 'Earlier answer');
    const page = await openApp(asker, `/chat/${sessionId}`);
    await expectMessages(page, [/Earlier answer/]);

    let isOffline = true;
    await page.route('**/v1/**', (route) =>
        isOffline ? route.abort() : route.continue(),
    );
    await page.routeWebSocket(/socket\.io/, (socket) =>
        isOffline ? socket.close() : socket.connectToServer(),
    );
    await page.reload();
    await sendText(page, 'First');
    await sendText(page, 'Second');
    await page.getByRole('textbox').fill('Unfinished');
    await page.goto('/sync');
    await expect(page.getByRole('main')).toContainText(
        /Chat message.*First.*Pending sync.*Second.*Pending sync/,
    );
    await page.goto(`/chat/${sessionId}`);
    await expect(page.getByText('Earlier answer')).toBeVisible();
    await expect(page.getByText('Waiting to send')).toHaveCount(2);
    await expect(page.getByRole('textbox')).toHaveValue('Unfinished');

    isOffline = false;
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expectMessages(page, [/Earlier answer/, /^First\d/, /^Second\d/]);

    await postChatAction(expert, sessionId, 'close');
    await expect(page.getByTestId('chat-message').first()).toContainText(
        'Unfinished',
    );
    await expect(
        page.getByText('Not sent. This conversation has ended.'),
    ).toBeVisible();
});

test('the console announces a new message, and a tap opens its conversation', async ({
    openApp,
    circle,
    server,
}) => {
    const { asker, expert, sessionId } = await createClaimedChat(
        server,
        circle.admin,
    );
    const { page, listTitles } = await openRecordingApp(
        openApp,
        expert,
        '/console',
    );
    await addMessage(server, asker, sessionId, 'How is leave paid?');
    await expect.poll(listTitles).toEqual(['New message']);
    await page.evaluate(() =>
        window.shownNotifications[0].dispatchEvent(new Event('click')),
    );
    await expectMessages(page, [/How is leave paid/]);
});

test('the expert gets only the previewed parts of the summary', async ({
    openApp,
    server,
}) => {
    const { admin } = await server.createCircle({ conditions: 'Dementia' });
    await admin.submitMutation(addVital, {
        id: randomUUID(),
        type: 'bp',
        value1: 128,
        value2: 79,
        takenAt: server.clock.getNow(),
    });
    await admin.submitMutation(addMedication, {
        id: randomUUID(),
        name: 'Ramipril',
        doseText: '5 mg',
        times: ['08:00'],
    });
    const { expert, sessionId } = await createClaimedChat(server, admin);
    const page = await openApp(admin, `/chat/${sessionId}`);
    await clickButton(page, 'Attach a health summary');
    await expect(page.getByRole('dialog')).toContainText(
        /Dementia.*Ramipril.*128\/79/s,
    );
    await page
        .getByRole('switch', { name: 'Conditions and allergies' })
        .click();
    await clickButton(page, 'Send summary');

    const consolePage = await openApp(expert, `/console/${sessionId}`, DESKTOP);
    await expectMessages(consolePage, [
        /Ramipril5 mg\nEvery day.*08:00.*128\/79 mmHg/,
    ]);
    await expect(consolePage.locator('body')).not.toContainText(
        /Dementia|Rivka|Levi/,
    );
});

test('a released conversation returns to the queue, and ending it unanswered returns the credit', async ({
    openApp,
    circle,
    server,
}) => {
    const { asker, expert, sessionId } = await createClaimedChat(
        server,
        circle.admin,
    );
    await addMessage(server, asker, sessionId, 'Private question');
    server.clock.setNow('2027-01-07T11:20:30.000Z');
    const consolePage = await openApp(expert, `/console/${sessionId}`, DESKTOP);
    await clickButton(consolePage, 'Return to queue');
    await clickButton(consolePage.getByRole('alertdialog'), 'Return to queue');
    await expect(consolePage.getByText('Private question')).toHaveCount(0);
    await consolePage.getByRole('tab', { name: 'Queue · 1' }).click();
    await expect(consolePage.getByTestId('waiting-row')).toContainText(
        /Waiting 1 h \d+ min/,
    );
    expect(
        await consolePage.evaluate(() => JSON.stringify(localStorage)),
    ).not.toContain('Private question');

    const page = await openApp(asker, '/chat');
    await page
        .getByTestId('chat-row')
        .getByText(/^Waiting for an expert/)
        .click();
    await clickButton(page, 'Conversation options');
    await clickButton(page, 'End conversation');
    await clickButton(
        page.getByRole('alertdialog', { name: 'End this conversation?' }),
        'End conversation',
    );
    await expect(page.getByText(/the credit was returned/)).toBeVisible();
    await clickButton(page, 'Back');
    await expect(page.getByTestId('chat-credit')).toContainText('1');
    await page.getByRole('button', { name: 'Start a conversation' }).dblclick();
    await expect(page.getByText('What would you like to ask?')).toBeVisible();
});

test('a long thread opens at its last message and pages back to its first', async ({
    openApp,
    circle,
    server,
}) => {
    const sessionId = await createChat(circle.admin);
    for (let index = 1; index <= 55; index++)
        await addMessage(server, circle.admin, sessionId, `Message ${index}.`);
    const page = await openApp(circle.admin, `/chat/${sessionId}`);
    await expect(page.getByText('Message 55.')).toBeInViewport();
    const scrollUpTo = (locator) =>
        expect(async () => {
            await page.getByRole('log').hover();
            await page.mouse.wheel(0, -2000);
            await expect(locator).toBeInViewport({ timeout: 500 });
        }).toPass();
    await scrollUpTo(page.getByText('Show earlier messages'));
    await clickButton(page, 'Show earlier messages');
    await scrollUpTo(page.getByText('Message 1.'));
    await sendText(page, 'Latest');
    await expect(
        page.getByTestId('chat-message').getByText('Latest'),
    ).toBeInViewport();
});

test('the console admits a new account once an operator grants the role to its code', async ({
    openApp,
    server,
}) => {
    const page = await openApp(null, '/console', DESKTOP);
    await page.getByTestId('sign-in-new').click();
    const code = await page.getByTestId('account-code').innerText();
    await runCli(
        ['grant-expert', code, '--topics', 'nursing'],
        server.database.url,
    );
    await page.clock.fastForward('00:30');
    await expect(page.getByText('Noa Cohen · Nursing')).toBeVisible();
    await clickButton(page, 'Settings');
    await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
    await clickButton(page, 'Back');
    await clickButton(page.getByRole('banner'), 'Sign out');
    await clickButton(page.getByRole('alertdialog'), 'Sign out');
    await expect(page.getByText('Sign in to answer families')).toBeVisible();
});
