import {
    CHAT_STATES,
    newChatSchema,
    type ExpertProfile,
} from '@marva/domain/chat/chat-session';
import { purchaseSchema } from '@marva/domain/chat/credit';
import {
    createEnumField,
    createIdField,
    createNumberField,
    createObjectSchema,
    createRule,
    emptySchema,
    idSchema,
} from '@marva/domain/validation/fields';
import type { ServerModule } from '../../context';
import { cursorField } from '../../http/cursor';
import { defineUserRoute } from '../../http/route';
import { claimChat, closeChat, openChat, releaseChat } from './chat-lifecycle';
import {
    listAskerChats,
    listExpertChats,
    listWaitingChats,
    loadChat,
} from './chat-queries';
import { loadCredit, recordPurchase } from './credit';
import { loadExpertTopics, refuseExpertMembership } from './experts';
import { listMessages, markMessagesRead } from './messages';
import { registerChatHandlers } from './socket-handlers';

const creditRoutes = [
    defineUserRoute({
        method: 'GET',
        path: '/v1/chat-credit',
        schema: emptySchema,
        handle: ({ context, session }) =>
            loadCredit(context.db, session.userId),
    }),
    defineUserRoute({
        method: 'POST',
        path: '/v1/purchases',
        schema: purchaseSchema,
        async handle({ context, input, session }) {
            await recordPurchase(context, session.userId, input);
            return loadCredit(context.db, session.userId);
        },
    }),
];

const conversationRoutes = [
    defineUserRoute({
        method: 'GET',
        path: '/v1/chat-sessions',
        schema: createObjectSchema({ cursor: cursorField }),
        handle: ({ context, input, session }) =>
            listAskerChats(context.db, session.userId, input.cursor),
    }),
    defineUserRoute({
        method: 'POST',
        path: '/v1/chat-sessions',
        schema: newChatSchema,
        async handle({ context, input, session }) {
            await openChat(context, session.userId, input);
            return loadChat(context.db, session.userId, input.id);
        },
    }),
    defineUserRoute({
        method: 'GET',
        path: '/v1/chat-sessions/:id',
        schema: idSchema,
        handle: ({ context, input, session }) =>
            loadChat(context.db, session.userId, input.id),
    }),
    defineUserRoute({
        method: 'GET',
        path: '/v1/chat-sessions/:id/messages',
        schema: createObjectSchema({
            id: createIdField(),
            cursor: cursorField.test(
                createRule<string>(
                    'invalid',
                    'be a message sequence number',
                    (text) => /^\d{1,9}$/.test(text),
                ),
            ),
        }),
        handle: ({ context, input, session }) =>
            listMessages(context.db, session.userId, input.id, input.cursor),
    }),
    defineUserRoute({
        method: 'POST',
        path: '/v1/chat-sessions/:id/read',
        schema: createObjectSchema({
            id: createIdField(),
            sequence: createNumberField({
                min: 0,
                max: Number.MAX_SAFE_INTEGER,
            }),
        }),
        handle: ({ context, input, session }) =>
            markMessagesRead(context, session.userId, input.id, input.sequence),
    }),
    defineUserRoute({
        method: 'POST',
        path: '/v1/chat-sessions/:id/close',
        schema: idSchema,
        async handle({ context, input, session }) {
            await closeChat(context, session.userId, input.id);
            return loadChat(context.db, session.userId, input.id);
        },
    }),
];

const expertRoutes = [
    defineUserRoute({
        method: 'GET',
        path: '/v1/expert',
        schema: emptySchema,
        async handle({ context, session }): Promise<ExpertProfile> {
            return {
                topics: await loadExpertTopics(context.db, session.userId),
            };
        },
    }),
    defineUserRoute({
        method: 'GET',
        path: '/v1/expert/queue',
        schema: createObjectSchema({ cursor: cursorField }),
        handle: ({ context, input, session }) =>
            listWaitingChats(context.db, session.userId, input.cursor),
    }),
    defineUserRoute({
        method: 'GET',
        path: '/v1/expert/chat-sessions',
        schema: createObjectSchema({
            state: createEnumField(CHAT_STATES).optional(),
            cursor: cursorField,
        }),
        handle: ({ context, input, session }) =>
            listExpertChats(
                context.db,
                session.userId,
                input.state ?? 'open',
                input.cursor,
            ),
    }),
    defineUserRoute({
        method: 'POST',
        path: '/v1/chat-sessions/:id/claim',
        schema: idSchema,
        async handle({ context, input, session }) {
            await claimChat(context, session.userId, input.id);
            return loadChat(context.db, session.userId, input.id);
        },
    }),
    defineUserRoute({
        method: 'POST',
        path: '/v1/chat-sessions/:id/release',
        schema: idSchema,
        handle: ({ context, input, session }) =>
            releaseChat(context, session.userId, input.id),
    }),
];

export const chatModule: ServerModule = {
    routes: [...creditRoutes, ...conversationRoutes, ...expertRoutes],
    onCircleWrite: refuseExpertMembership,
    onSocketConnection: registerChatHandlers,
};
