import { addExpense } from '@marva/domain/expenses/mutations';
import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { countMinutesBetween } from '@marva/domain/time/zoned-time';
import { useEffect } from 'react';
import { sendRequest } from '../../api/client';
import { isTransientError } from '../../api/http-client';
import { getNow } from '../../lib/clock';
import {
    getPhotoFormPart,
    listPhotoNames,
} from '../../lib/photos/photo-storage';
import { requireSession } from '../../stores/session-store';
import { useSession } from '../auth/queries';
import { useQueuedMutations, useSyncStatus } from '../sync/queries';
import {
    deletePendingReceipt,
    isOrphanError,
    loadPendingReceipts,
    updatePendingReceipt,
    usePendingReceiptStore,
    type PendingReceipt,
} from './pending-receipts';
import { getReceiptApiPath } from './queries';

const UPLOAD_TIMEOUT_MS = 180_000;
const RETRY_DELAY_MS = 15_000;
/** How long a photo is retained for an expense that does not exist or that the user may no longer change. */
const ORPHAN_RETENTION_MINUTES = 30 * MINUTES_PER_DAY;

async function uploadReceipt(
    { name, circleId, expenseId, idempotencyKey }: PendingReceipt,
    signal: AbortSignal,
): Promise<void> {
    // Another browser tab may have uploaded and deleted the photo.
    if ((await listPhotoNames()).includes(name)) {
        const body = new FormData();
        body.append('receipt', await getPhotoFormPart(name));
        updatePendingReceipt(name, { progress: 0 });
        await sendRequest({
            method: 'POST',
            path: getReceiptApiPath(circleId, expenseId),
            body,
            idempotencyKey,
            signal,
            timeout: UPLOAD_TIMEOUT_MS,
            onUploadProgress: ({ progress = 0 }) =>
                updatePendingReceipt(name, { progress }),
        });
        await requireSession().engine.requestPull(circleId);
    }
    await deletePendingReceipt(name);
}

function isExpiredOrphan({ savedAt }: PendingReceipt, error: unknown): boolean {
    return (
        isOrphanError(error) &&
        countMinutesBetween(savedAt, getNow()) > ORPHAN_RETENTION_MINUTES
    );
}

/** Uploads `receipt`, retrying after transient failures. Returns the function that cancels. */
function startUpload(receipt: PendingReceipt): () => void {
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const attemptUpload = (): void =>
        void uploadReceipt(receipt, controller.signal).catch(
            async (error: unknown) => {
                updatePendingReceipt(receipt.name, { progress: undefined });
                if (controller.signal.aborted) return;
                if (isTransientError(error))
                    retryTimer = setTimeout(attemptUpload, RETRY_DELAY_MS);
                else if (isExpiredOrphan(receipt, error))
                    await deletePendingReceipt(receipt.name);
                else updatePendingReceipt(receipt.name, { error });
            },
        );
    attemptUpload();
    return () => {
        controller.abort();
        clearTimeout(retryTimer);
    };
}

/** Uploads pending receipts one at a time, outside the mutation queue, each once its expense has reached the server. */
export function ReceiptUploader(): null {
    const userId = useSession().user.id;
    const { isOffline } = useSyncStatus();
    const queue = useQueuedMutations();
    const nextName = usePendingReceiptStore(
        ({ receipts }) =>
            receipts.find(
                ({ expenseId, error }) =>
                    !error &&
                    !queue.some(
                        ({ name, input }) =>
                            name === addExpense.name &&
                            Reflect.get(input, 'id') === expenseId,
                    ),
            )?.name,
    );

    // Each change of connection repeats the load, which covers a failed one and the photos of a closed tab.
    useEffect(
        () => void loadPendingReceipts(userId).catch(() => undefined),
        [userId, isOffline],
    );
    useEffect(() => {
        const receipt = usePendingReceiptStore
            .getState()
            .receipts.find(({ name }) => name === nextName);
        return receipt && !isOffline ? startUpload(receipt) : undefined;
    }, [nextName, isOffline]);
    return null;
}
