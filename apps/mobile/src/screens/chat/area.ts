import { ChatConnection } from '../../features/chat/ChatConnection';
import type { Area } from '../../navigation/area';
import { ChatMoreEntry } from './ChatMoreEntry';
import { ChatScreen } from './ChatScreen';
import { PurchaseSheet } from './PurchaseSheet';
import { SummarySheet } from './SummarySheet';
import { ThreadScreen } from './ThreadScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Chat: { topic?: string } | undefined;
        /** With `topic`, a conversation opens after the purchase. */
        ChatPurchase: { topic?: string } | undefined;
        ChatThread: { sessionId: string };
        ChatSummary: { sessionId: string };
    }
}

// Credit and conversations belong to the account, so they stay reachable without a circle.
export const chatArea: Area = {
    routes: {
        Chat: { path: 'chat', component: ChatScreen, access: 'account' },
        ChatPurchase: {
            path: 'chat/purchase',
            component: PurchaseSheet,
            access: 'account',
            isSheet: true,
        },
        ChatThread: {
            path: 'chat/:sessionId',
            component: ThreadScreen,
            access: 'account',
        },
        ChatSummary: {
            path: 'chat/:sessionId/summary',
            component: SummarySheet,
            access: 'care.read',
            isSheet: true,
        },
    },
    moreEntries: [
        { group: 'help', permission: 'care.read', component: ChatMoreEntry },
    ],
    sessionEffect: ChatConnection,
};
