const DATABASE_NAME = 'marva-photos';
const STORE_NAME = 'photos';

/** Resolves to the result of one IndexedDB request once its transaction has committed. */
function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
    return new Promise((resolve, reject) => {
        const opening = indexedDB.open(DATABASE_NAME);
        opening.onupgradeneeded = () =>
            opening.result.createObjectStore(STORE_NAME);
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
            const transaction = opening.result.transaction(STORE_NAME, mode, {
                durability: 'strict',
            });
            const request = createRequest(transaction.objectStore(STORE_NAME));
            transaction.oncomplete = () => resolve(request.result);
            transaction.onabort = () => reject(transaction.error);
            opening.result.close();
        };
    });
}

export async function savePhoto(
    name: string,
    sourceUri: string,
): Promise<void> {
    // Safari's private mode stores an ArrayBuffer but not a Blob.
    const content = await (await fetch(sourceUri)).arrayBuffer();
    await runRequest('readwrite', (store) => store.put(content, name));
}

export async function listPhotoNames(): Promise<string[]> {
    return (await runRequest('readonly', (store) => store.getAllKeys())).map(
        String,
    );
}

export async function getPhotoFormPart(name: string): Promise<Blob> {
    const content = await runRequest<ArrayBuffer | undefined>(
        'readonly',
        (store) => store.get(name),
    );
    if (!content) throw new Error(`photo "${name}" is not stored`);
    return new Blob([content], { type: 'image/jpeg' });
}

export async function getPhotoUri(name: string): Promise<string> {
    return URL.createObjectURL(await getPhotoFormPart(name));
}

export function deletePhoto(name: string): Promise<void> {
    return runRequest('readwrite', (store) => store.delete(name));
}
