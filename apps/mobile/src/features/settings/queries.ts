import { usePendingReceiptStore } from '../expenses/pending-receipts';
import { useQueuedMutations } from '../sync/queries';

/** Counts the queued writes, refused ones included, and the receipts that wait for their upload. */
export function useUnsentCount(): number {
    const receiptCount = usePendingReceiptStore(
        ({ receipts }) => receipts.filter((receipt) => !receipt.error).length,
    );
    return useQueuedMutations().length + receiptCount;
}
