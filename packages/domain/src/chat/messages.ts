import type { InferType } from 'yup';
import { createValidationError, DomainError, type ErrorBody } from '../errors';
import type { Instant } from '../time/zoned-time';
import {
    createIdField,
    createObjectSchema,
    createOptionalTextField,
} from '../validation/fields';
import { parseInput } from '../validation/parse-input';
import type { ChatRole } from './chat-session';
import { summarySchema, type PatientSummary } from './summary';

export const MAX_MESSAGE_LENGTH = 4000;
/** Below 100 KB in UTF-8. A larger frame closes the socket, so it would be retried forever. */
const MAX_PAYLOAD_LENGTH = 33_000;

export interface ChatMessage {
    id: string;
    sessionId: string;
    /** Counts from 1 in each conversation, without gaps. */
    sequence: number;
    authorRole: ChatRole;
    /** The expert's name; null for the asker and for a deleted account. */
    authorName: string | null;
    text: string | null;
    summary: PatientSummary | null;
    sentAt: Instant;
}

/** The acknowledgement of `message.send`. */
export type SendAcknowledgement =
    { message: ChatMessage } | { status: number; error: ErrorBody };

const newMessageSchema = createObjectSchema({
    id: createIdField(),
    sessionId: createIdField(),
    text: createOptionalTextField(MAX_MESSAGE_LENGTH),
    summary: summarySchema.nullable().optional(),
});
export type NewMessageInput = InferType<typeof newMessageSchema>;

/** Validates the payload of `message.send`. */
export function parseNewMessage(payload: unknown): NewMessageInput {
    const input = parseInput(newMessageSchema, payload);
    if (!input.text && !input.summary) {
        throw createValidationError({
            path: 'text',
            code: 'required',
            message: 'text is required unless summary is present',
        });
    }
    if (JSON.stringify(input).length > MAX_PAYLOAD_LENGTH) {
        throw new DomainError(
            413,
            'payload_too_large',
            `text and summary must be at most ${MAX_PAYLOAD_LENGTH} characters of JSON`,
        );
    }
    return input;
}

/**
 * Returns `newerMessages`, followed by the part of `olderMessages` that continues them without a gap.
 * All lists are ordered newest first.
 */
export function joinMessagePages(
    newerMessages: readonly ChatMessage[],
    olderMessages: readonly ChatMessage[],
): ChatMessage[] {
    const nextSequence = (newerMessages.at(-1)?.sequence ?? 0) - 1;
    const startIndex = olderMessages.findIndex(
        ({ sequence }) => sequence === nextSequence,
    );
    return [
        ...newerMessages,
        ...(startIndex < 0 ? [] : olderMessages.slice(startIndex)),
    ];
}
