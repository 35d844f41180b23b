import { deriveId } from '@marva/domain/ids';
import { createChat } from '@marva/server/testing/chat-fixtures';

const OPEN_CHAT_ID = deriveId('demo-chat', 'labor');
const CLOSED_CHAT_ID = deriveId('demo-chat', 'nursing');

async function getNewThreadPath(member) {
    return `/chat/${await createChat(member, 'medical')}`;
}

export const screens = [
    { name: 'home', path: '/chat?topic=labor' },
    {
        name: 'purchase',
        isEmpty: true,
        path: '/chat',
        interact: ({ page }) => page.getByRole('dialog').waitFor(),
    },
    { name: 'thread', path: `/chat/${OPEN_CHAT_ID}` },
    { name: 'thread-empty', isEmpty: true, path: getNewThreadPath },
    { name: 'thread-closed', path: `/chat/${CLOSED_CHAT_ID}` },
    { name: 'summary', path: `/chat/${OPEN_CHAT_ID}/summary` },
    { name: 'console-sign-in', role: 'signedOut', path: '/console' },
    { name: 'console-no-role', path: '/console' },
    { name: 'console-queue', role: 'expert', path: '/console' },
    {
        name: 'console-thread',
        role: 'expert',
        path: `/console/${OPEN_CHAT_ID}`,
    },
];
