import {
    CHAT_TOPICS,
    type ChatRole,
    type ChatTopic,
} from '@marva/domain/chat/chat-session';
import { deriveId } from '@marva/domain/ids';
import { addMinutes, type Instant } from '@marva/domain/time/zoned-time';
import type { ServerContext } from '@marva/server/context';
import {
    claimChat,
    closeChat,
    openChat,
} from '@marva/server/modules/chat/chat-lifecycle';
import { addCredit } from '@marva/server/modules/chat/credit';
import { grantExpertRole } from '@marva/server/modules/chat/experts';
import {
    markMessagesRead,
    sendMessage,
} from '@marva/server/modules/chat/messages';
import { randomUUID } from 'node:crypto';
import type { Demo } from './demo';

interface DemoConversation {
    askerId: string;
    topic: ChatTopic;
    openedAt: Instant;
    messages: [role: ChatRole, text: string][];
    isClosed?: boolean;
}

const MESSAGE_INTERVAL_MINUTES = 4;

async function seedConversation(
    demo: Demo,
    { askerId, topic, openedAt, messages, isClosed }: DemoConversation,
): Promise<void> {
    let now = openedAt;
    const context: ServerContext = {
        ...demo.context,
        clock: { getNow: () => now },
    };
    const sessionId = deriveId('demo-chat', topic);
    await openChat(context, askerId, {
        id: sessionId,
        circleId: demo.circleId,
        topic,
    });
    for (const [index, [role, text]] of messages.entries()) {
        const authorId = role === 'asker' ? askerId : demo.userIds.expert;
        if (role === 'expert') await claimChat(context, authorId, sessionId);
        await markMessagesRead(context, authorId, sessionId, index);
        await sendMessage(context, authorId, {
            id: randomUUID(),
            sessionId,
            text,
        });
        now = addMinutes(now, MESSAGE_INTERVAL_MINUTES);
    }
    if (!isClosed) return;
    await markMessagesRead(
        context,
        demo.userIds.expert,
        sessionId,
        messages.length,
    );
    await closeChat(context, askerId, sessionId);
}

/** One closed conversation, one in progress and one in the queue. The admin has one credit left, the others none. */
export async function seedChat(demo: Demo): Promise<void> {
    const {
        context: { db },
        userIds,
        now,
    } = demo;
    await grantExpertRole(db, userIds.expert, [...CHAT_TOPICS]);
    await addCredit(db, userIds.admin, 3);
    await addCredit(db, userIds.family, 1);

    await seedConversation(demo, {
        askerId: userIds.admin,
        topic: 'nursing',
        openedAt: demo.getInstant(-19, '17:20'),
        isClosed: true,
        messages: [
            [
                'asker',
                'Since her hip operation my mother is afraid to shower. How can we make it safer?',
            ],
            [
                'expert',
                'That fear is very common. A shower chair, a grab bar and a non-slip mat help most, with someone within reach the whole time. Ask her clinic for a home visit by an occupational therapist, who can check the bathroom and practise with her.',
            ],
            ['asker', 'Thank you, I will call the clinic tomorrow.'],
        ],
    });
    await seedConversation(demo, {
        askerId: userIds.admin,
        topic: 'labor',
        openedAt: addMinutes(now, -118),
        messages: [
            [
                'asker',
                'Our caregiver is flying home for three weeks. How should I record that?',
            ],
            [
                'expert',
                'Happy to help. When did she start working with you, and how many leave days has she taken so far?',
            ],
            ['asker', 'She started about a year ago and has taken four days.'],
            [
                'expert',
                'Record the days that her balance covers as paid leave. Agree on the rest in writing before she flies, so that you both know which days are unpaid.',
            ],
        ],
    });
    await seedConversation(demo, {
        askerId: userIds.family,
        topic: 'legal',
        openedAt: addMinutes(now, -25),
        messages: [
            [
                'asker',
                'My mother wants to arrange a lasting power of attorney. Where do we start?',
            ],
        ],
    });
}
