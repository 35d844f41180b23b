import { DomainError } from '@marva/domain/errors';
import { fromEpochMs, type Instant } from '@marva/domain/time/zoned-time';
import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import { getNow } from '../../lib/clock';
import {
    deletePhoto,
    getPhotoUri,
    listPhotoNames,
    savePhoto,
} from '../../lib/photos/photo-storage';
import { requireSession, useSessionStore } from '../../stores/session-store';
import { DeviceStorageError } from '../../sync/storage';
import { addSessionEndListener } from '../auth/session';

/** A receipt photo that is on the device and not yet on the server. */
export interface PendingReceipt {
    /** Encodes the five fields below, so the stored photo is the only durable state. */
    name: string;
    userId: string;
    circleId: string;
    expenseId: string;
    savedAt: Instant;
    idempotencyKey: string;
    uri: string;
    /** From 0 to 1 during an upload. */
    progress?: number;
    /** The reason why uploading has stopped until a retry or the next start of the app. */
    error?: unknown;
}

/** The signed-in user's pending receipts, oldest first. */
export const usePendingReceiptStore = create<{ receipts: PendingReceipt[] }>(
    () => ({ receipts: [] }),
);

/** True when the receipt's expense does not exist or the user may no longer change it. */
export function isOrphanError(error: unknown): boolean {
    return error instanceof DomainError && [403, 404].includes(error.status);
}

function updateReceipts(
    getReceipts: (receipts: PendingReceipt[]) => PendingReceipt[],
): void {
    usePendingReceiptStore.setState(({ receipts }) => ({
        receipts: getReceipts(receipts),
    }));
}

async function listUserPhotoNames(userId: string): Promise<string[]> {
    return (await listPhotoNames()).filter((name) => name.startsWith(userId));
}

async function addStoredPhoto(name: string): Promise<void> {
    const [
        userId = '',
        circleId = '',
        expenseId = '',
        savedAtMs,
        idempotencyKey = '',
    ] = name.split(/[_.]/);
    const receipt = {
        name,
        userId,
        circleId,
        expenseId,
        idempotencyKey,
        savedAt: fromEpochMs(Number(savedAtMs)),
        uri: await getPhotoUri(name),
    };
    if (useSessionStore.getState().session?.user.id !== userId) return;
    updateReceipts((receipts) =>
        receipts.some((other) => other.name === name)
            ? receipts
            : [...receipts, receipt],
    );
}

export async function loadPendingReceipts(userId: string): Promise<void> {
    for (const name of (await listUserPhotoNames(userId)).sort())
        await addStoredPhoto(name);
}

export function updatePendingReceipt(
    name: string,
    patch: Pick<PendingReceipt, 'progress' | 'error'>,
): void {
    updateReceipts((receipts) =>
        receipts.map((receipt) =>
            receipt.name === name ? { ...receipt, ...patch } : receipt,
        ),
    );
}

export async function deletePendingReceipt(name: string): Promise<void> {
    updateReceipts((receipts) =>
        receipts.filter((receipt) => receipt.name !== name),
    );
    await deletePhoto(name);
}

/** Deletes the pending receipts of `expenseId` and returns their count. */
export async function discardPendingReceipts(
    expenseId: string,
): Promise<number> {
    const receipts = usePendingReceiptStore
        .getState()
        .receipts.filter((receipt) => receipt.expenseId === expenseId);
    for (const { name } of receipts) await deletePendingReceipt(name);
    return receipts.length;
}

/** Stores the photo at `photoUri`, then runs `submitExpense`. If either fails, neither is saved. */
export async function saveWithReceipt(
    expenseId: string,
    photoUri: string,
    submitExpense: () => Promise<void>,
): Promise<void> {
    const { user, activeCircleId } = requireSession();
    const name = `${[user.id, activeCircleId, expenseId, Date.parse(getNow()), createUuid()].join('_')}.jpg`;
    try {
        await savePhoto(name, photoUri).catch((cause: unknown) => {
            throw new DeviceStorageError(
                `the receipt of expense "${expenseId}" could not be stored`,
                { cause },
            );
        });
        await submitExpense();
    } catch (error) {
        await Promise.allSettled([deletePhoto(name)]);
        throw error;
    }
    await discardPendingReceipts(expenseId);
    await addStoredPhoto(name);
}

addSessionEndListener(async ({ userId, shouldDiscardUnsent }) => {
    updateReceipts(() => []);
    if (shouldDiscardUnsent)
        await Promise.all((await listUserPhotoNames(userId)).map(deletePhoto));
});
