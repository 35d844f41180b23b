import type { InferType } from 'yup';
import type { Locale } from '../locales';
import type { Instant } from '../time/zoned-time';
import {
    createEnumField,
    createIdField,
    createObjectSchema,
} from '../validation/fields';

export const CHAT_TOPICS = ['medical', 'nursing', 'legal', 'labor'] as const;
export type ChatTopic = (typeof CHAT_TOPICS)[number];

export const CHAT_STATES = ['open', 'closed'] as const;
export type ChatState = (typeof CHAT_STATES)[number];

export type ChatRole = 'asker' | 'expert';

/** All that an expert learns of a conversation before claiming it. */
export interface WaitingChat {
    id: string;
    topic: ChatTopic;
    /** The asker's interface language. */
    locale: Locale;
    openedAt: Instant;
    messageCount: number;
}

/** A conversation as one of its two participants sees it. */
export interface ChatSession extends WaitingChat {
    /** The reader's role. */
    role: ChatRole;
    /** The asker; null for the expert. */
    userId: string | null;
    /** Null for the expert, and once the circle is deleted. */
    circleId: string | null;
    channelId: string;
    state: ChatState;
    closedAt: Instant | null;
    /** The first name only: a family name could identify the patient. */
    askerName: string;
    /** Null while no expert is assigned. */
    expertName: string | null;
    /** A conversation closed without a reply returns its credit. */
    hasReply: boolean;
    unreadCount: number;
    /** Null if there is no message, or the last one is only a summary. */
    lastMessageText: string | null;
    lastMessageAt: Instant | null;
}

export interface ExpertProfile {
    /** Empty for a user who is not an expert. */
    topics: ChatTopic[];
}

export const newChatSchema = createObjectSchema({
    id: createIdField(),
    circleId: createIdField(),
    topic: createEnumField(CHAT_TOPICS),
});
export type NewChatInput = InferType<typeof newChatSchema>;

/** The name of the conversation's Socket.IO room. */
export function getChannelId(sessionId: string): string {
    return `chat:${sessionId}`;
}

export function findChatTopic(text: string | undefined): ChatTopic | undefined {
    return CHAT_TOPICS.find((topic) => topic === text);
}

/** True for a conversation that is open or has unread messages. */
export function isActiveChat({ state, unreadCount }: ChatSession): boolean {
    return state === 'open' || unreadCount > 0;
}

export function countUnreadMessages(chats: readonly ChatSession[]): number {
    return chats.reduce((count, chat) => count + chat.unreadCount, 0);
}
