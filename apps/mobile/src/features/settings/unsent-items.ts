import { getThreadPath } from '@marva/domain/chat/notifications';
import type { Instant } from '@marva/domain/time/zoned-time';
import type { NotificationTarget } from '../../lib/notifications/types';
import { useOutboxEntries } from '../chat/queries';
import {
    isOrphanError,
    usePendingReceiptStore,
} from '../expenses/pending-receipts';
import { useQueuedMutations } from '../sync/queries';
import { isRetainedMark } from '../sync/queue-status';

/** An unsent receipt or chat message; both are sent outside the mutation queue. */
export interface UnsentItem {
    id: string;
    kind: 'receipt' | 'message';
    text?: string | null;
    queuedAt: Instant;
    isRefused: boolean;
    /** The screen that shows the item. */
    target: NotificationTarget;
}

export function useUnsentItems(): UnsentItem[] {
    const receipts = usePendingReceiptStore((state) => state.receipts)
        .filter(({ error }) => !isOrphanError(error))
        .map(({ name, savedAt, error, circleId, expenseId }): UnsentItem => ({
            id: name,
            kind: 'receipt',
            queuedAt: savedAt,
            isRefused: Boolean(error),
            target: { circleId, path: `/expenses/${expenseId}/edit` },
        }));
    const messages = useOutboxEntries().flatMap(
        ({ id, queuedAt, error, request: { message } }): UnsentItem | [] =>
            message
                ? {
                      id,
                      kind: 'message',
                      text: message.text,
                      queuedAt,
                      isRefused: Boolean(error),
                      target: {
                          circleId: null,
                          path: getThreadPath(message.sessionId),
                      },
                  }
                : [],
    );
    return [...receipts, ...messages];
}

/** Counts the queued writes, receipts and chat messages, refused ones included. */
export function useUnsentCount(): number {
    return (
        useQueuedMutations().filter((entry) => !isRetainedMark(entry)).length +
        useUnsentItems().length
    );
}
