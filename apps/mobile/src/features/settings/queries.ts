import { useOutboxEntries } from '../chat/queries';
import { usePendingReceiptStore } from '../expenses/pending-receipts';
import { useQueuedMutations } from '../sync/queries';

/** Counts the queued writes, refused ones included, and the unsent receipts and chat messages. */
export function useUnsentCount(): number {
    const receiptCount = usePendingReceiptStore(
        ({ receipts }) => receipts.filter((receipt) => !receipt.error).length,
    );
    const messageCount = useOutboxEntries().filter(
        ({ request }) => request.message,
    ).length;
    return useQueuedMutations().length + receiptCount + messageCount;
}
