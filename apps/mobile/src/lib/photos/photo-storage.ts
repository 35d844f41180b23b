import { Directory, File, Paths } from 'expo-file-system';

/** In the document directory, which the system never empties. Its path changes with an iOS update, so only names are retained. */
function getPhotoDirectory(): Directory {
    const directory = new Directory(Paths.document, 'photos');
    directory.create({ idempotent: true });
    return directory;
}

function getPhotoFile(name: string): File {
    return new File(getPhotoDirectory(), name);
}

export async function savePhoto(
    name: string,
    sourceUri: string,
): Promise<void> {
    await new File(sourceUri).copy(getPhotoFile(name));
}

export async function listPhotoNames(): Promise<string[]> {
    return getPhotoDirectory()
        .list()
        .map((file) => file.name);
}

export async function getPhotoUri(name: string): Promise<string> {
    return getPhotoFile(name).uri;
}

/** Returns the value for `FormData.append`; React Native streams a part that has a `uri`. */
export async function getPhotoFormPart(name: string): Promise<Blob> {
    return {
        uri: getPhotoFile(name).uri,
        name,
        type: 'image/jpeg',
    } as unknown as Blob;
}

export async function deletePhoto(name: string): Promise<void> {
    const file = getPhotoFile(name);
    if (file.exists) file.delete();
}
