import {
    deletePhoto,
    getPhotoFormPart,
    listPhotoNames,
    savePhoto,
} from './photo-storage';

const mockFiles = new Map();

jest.mock('expo-file-system', () => {
    class Entry {
        constructor(...parts) {
            this.uri = parts.map((part) => part.uri ?? part).join('/');
            this.name = this.uri.split('/').at(-1);
            this.exists = mockFiles.has(this.uri);
        }
        create() {}
        list = () =>
            [...mockFiles.keys()]
                .filter((uri) => uri.startsWith(this.uri))
                .map((uri) => new Entry(uri));
        copy = async (destination) =>
            void mockFiles.set(destination.uri, mockFiles.get(this.uri));
        delete() {
            if (!mockFiles.delete(this.uri))
                throw new Error(`${this.uri} does not exist`);
        }
    }
    return {
        File: Entry,
        Directory: Entry,
        Paths: { document: 'file:///document', cache: 'file:///cache' },
    };
});

test('a saved photo survives an emptied cache directory, and deleting it twice succeeds', async () => {
    mockFiles.set('file:///cache/picked.jpg', 'content');
    await savePhoto('receipt.jpg', 'file:///cache/picked.jpg');
    for (const uri of mockFiles.keys())
        if (uri.startsWith('file:///cache')) mockFiles.delete(uri);

    expect(await listPhotoNames()).toEqual(['receipt.jpg']);
    const part = await getPhotoFormPart('receipt.jpg');
    expect(part).toMatchObject({ name: 'receipt.jpg', type: 'image/jpeg' });
    expect(mockFiles.get(part.uri)).toBe('content');

    await deletePhoto('receipt.jpg');
    await deletePhoto('receipt.jpg');
    expect(await listPhotoNames()).toEqual([]);
});
