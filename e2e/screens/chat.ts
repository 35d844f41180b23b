import { deriveId } from '@marva/domain/ids';
import { addMedication } from '@marva/domain/medications/mutations';
import { grantExpertRole } from '@marva/server/modules/chat/experts';
import {
    addMessage,
    createChat,
    createClaimedChat,
    postChatAction,
} from '@marva/server/testing/chat-fixtures';
import { randomUUID } from 'node:crypto';
import { clickButton } from '../support/controls';

const OPEN_CHAT_ID = deriveId('demo-chat', 'labor');
const CLOSED_CHAT_ID = deriveId('demo-chat', 'nursing');

async function getLatestChatId(member) {
    return (await member.sendRequest('GET', '/v1/chat-sessions')).body.items[0]
        .id;
}

async function getLatestThreadPath(member) {
    return `/chat/${await getLatestChatId(member)}`;
}

export const screens = [
    { name: 'home', path: '/chat?topic=labor' },
    {
        name: 'purchase',
        isEmpty: true,
        path: '/chat',
        interact: ({ page }) => page.getByRole('dialog').waitFor(),
    },
    {
        name: 'purchase-failed',
        isEmpty: true,
        path: '/chat',
        async interact({ page, t }) {
            await clickButton(page, t('chat.purchase.buy'));
            await page.getByTestId('fail-payment').click();
            await page.getByText(t('chat.purchase.failed')).waitFor();
        },
    },
    {
        name: 'thread',
        isEmpty: true,
        path: getLatestThreadPath,
        async setUp({ member, server }) {
            await member.submitMutation(addMedication, {
                id: randomUUID(),
                name: 'Ramipril',
                doseText: '5 mg',
                times: ['08:00'],
            });
            const { expert, sessionId } = await createClaimedChat(
                server,
                member,
                'medical',
            );
            await addMessage(
                server,
                member,
                sessionId,
                'My mother has felt dizzy in the mornings this week.',
            );
            await addMessage(
                server,
                expert,
                sessionId,
                'Which medications does she take?',
            );
        },
        async interact({ page, t }) {
            await page
                .getByRole('button', { name: t('chat.summary.attach') })
                .click();
            await page
                .getByRole('switch', {
                    name: t('chat.summary.sections.profile'),
                })
                .click();
            await page
                .getByRole('button', { name: t('chat.summary.send') })
                .click();
            await page
                .getByRole('textbox')
                .fill(
                    'It started on Sunday, and it passes after she has had breakfast.',
                );
        },
    },
    {
        name: 'thread-empty',
        isEmpty: true,
        path: getLatestThreadPath,
        setUp: ({ member }) => createChat(member, 'medical'),
    },
    {
        name: 'thread-unsent',
        isEmpty: true,
        path: getLatestThreadPath,
        setUp: ({ member }) => createChat(member, 'legal'),
        async interact({ page, t, member }) {
            await page
                .getByRole('textbox')
                .fill('Can two of us share a power of attorney?');
            await postChatAction(
                member,
                await getLatestChatId(member),
                'close',
            );
            await page
                .getByRole('button', { name: t('common.copy') })
                .waitFor();
        },
    },
    {
        name: 'thread-menu',
        isEmpty: true,
        path: getLatestThreadPath,
        setUp: ({ member }) => createChat(member),
        interact: ({ page, t }) =>
            page.getByRole('button', { name: t('chat.options') }).click(),
    },
    { name: 'thread-closed', path: `/chat/${CLOSED_CHAT_ID}` },
    { name: 'summary', path: `/chat/${OPEN_CHAT_ID}/summary` },
    { name: 'console-sign-in', role: 'signedOut', path: '/console' },
    { name: 'console-no-role', path: '/console' },
    {
        name: 'console-empty',
        role: 'newUser',
        path: '/console',
        setUp: ({ member, server }) =>
            grantExpertRole(server.context.db, member.id, ['nursing']),
    },
    { name: 'console-queue', role: 'expert', path: '/console' },
    {
        name: 'console-thread',
        role: 'expert',
        path: `/console/${OPEN_CHAT_ID}`,
    },
];
