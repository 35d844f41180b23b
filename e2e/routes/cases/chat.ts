import { CHAT_PRODUCT_ID } from '@marva/domain/chat/credit';
import { randomUUID } from 'node:crypto';
import { MEMBERS, USERS } from '../callers';
import { buildListCase, onRecordOf } from '../case-builders';

const EXPERT = ['expert'];
const askerCase = {
    allowed: MEMBERS,
    allowedForOthers: [],
    buildInput: onRecordOf('POST /v1/chat-sessions', { sequence: 0 }),
};

export const chatCases = {
    'GET /v1/chat-credit': { allowed: USERS },
    'POST /v1/purchases': {
        allowed: USERS,
        buildInput: () => ({
            productId: CHAT_PRODUCT_ID,
            purchaseId: randomUUID(),
        }),
    },
    'GET /v1/chat-sessions': buildListCase('POST /v1/chat-sessions', USERS),
    'POST /v1/chat-sessions': {
        allowed: MEMBERS,
        async buildInput({ runCase, circleId }) {
            await runCase('POST /v1/purchases');
            return { id: randomUUID(), circleId, topic: 'medical' };
        },
    },
    'GET /v1/chat-sessions/:id': askerCase,
    'GET /v1/chat-sessions/:id/messages': askerCase,
    'POST /v1/chat-sessions/:id/read': askerCase,
    'POST /v1/chat-sessions/:id/close': askerCase,

    'GET /v1/expert': { allowed: USERS },
    'GET /v1/expert/queue': buildListCase('POST /v1/chat-sessions', EXPERT),
    'GET /v1/expert/chat-sessions': buildListCase(
        'POST /v1/chat-sessions/:id/claim',
        EXPERT,
    ),
    'POST /v1/chat-sessions/:id/claim': {
        allowed: EXPERT,
        buildInput: onRecordOf('POST /v1/chat-sessions'),
    },
    'POST /v1/chat-sessions/:id/release': {
        allowed: EXPERT,
        buildInput: onRecordOf('POST /v1/chat-sessions/:id/claim'),
    },
};
