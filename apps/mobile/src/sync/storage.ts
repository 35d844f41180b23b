/** The device could not store a write, so it was not saved at all. */
export class DeviceStorageError extends Error {}

/** The part of AsyncStorage that synchronization uses. */
export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export async function listKeys(
    storage: KeyValueStorage,
    prefix: string,
): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
