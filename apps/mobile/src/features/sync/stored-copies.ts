import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from '../../stores/session-store';
import { listKeys } from '../../sync/storage';

// Copies for reading offline, and chat drafts, which exist only here. All are deleted when the session ends. A failed read or write is not reported.

export const DRAFT_PREFIX = 'draft/';

function getKeyPrefix(userId: string): string {
    return `marva/copies/v1/${userId}/`;
}

export function readStoredCopy<Value>(
    userId: string,
    name: string,
): Promise<Value | null> {
    return AsyncStorage.getItem(getKeyPrefix(userId) + name)
        .then((text) => JSON.parse(text ?? 'null') as Value | null)
        .catch(() => null);
}

/** Null deletes the copy. Nothing is written once `userId` has signed out. */
export function writeStoredCopy(
    userId: string,
    name: string,
    value: unknown,
): void {
    if (useSessionStore.getState().session?.user.id !== userId) return;
    const key = getKeyPrefix(userId) + name;
    const operation =
        value === null
            ? AsyncStorage.removeItem(key)
            : AsyncStorage.setItem(key, JSON.stringify(value));
    operation.catch(() => undefined);
}

/** Deletes the copies whose names satisfy `isObsolete`; by default all of them. */
export async function deleteStoredCopies(
    userId: string,
    isObsolete: (name: string) => boolean = () => true,
): Promise<void> {
    const prefix = getKeyPrefix(userId);
    const keys = (await listKeys(AsyncStorage, prefix)).filter((key) =>
        isObsolete(key.slice(prefix.length)),
    );
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

/** Deletes every copy that the server can supply again. */
export function evictStoredCopies(userId: string): Promise<void> {
    return deleteStoredCopies(userId, (name) => !name.startsWith(DRAFT_PREFIX));
}
