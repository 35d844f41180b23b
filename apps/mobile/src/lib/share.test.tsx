import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharePdf, shareTextFile } from './share';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
    printToFileAsync: jest.fn(async ({ html }) => {
        mockFiles.set('print/output.pdf', html);
        return { uri: 'print/output.pdf' };
    }),
}));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'cache' },
    File: class {
        constructor(...segments) {
            this.uri = segments.join('/');
        }
        get exists() {
            return mockFiles.has(this.uri);
        }
        create(options) {
            if (this.exists && !options?.overwrite)
                throw new Error(`${this.uri} already exists`);
            this.write('');
        }
        write(content) {
            mockFiles.set(this.uri, content);
        }
        delete() {
            mockFiles.delete(this.uri);
        }
        async move(destination) {
            destination.create();
            destination.write(mockFiles.get(this.uri));
            this.delete();
        }
    },
}));

beforeEach(() => {
    mockFiles.clear();
    jest.clearAllMocks();
});

test('a text file is shared under a safe name, replacing an earlier export', async () => {
    for (const content of ['first', 'second'])
        await shareTextFile({ name: 'a/b.csv', mimeType: 'text/csv', content });
    expect([...mockFiles]).toEqual([['cache/a-b.csv', 'second']]);
    expect(shareAsync).toHaveBeenLastCalledWith('cache/a-b.csv', {
        mimeType: 'text/csv',
    });
});

test('a PDF is shared under its name, replacing an earlier export', async () => {
    for (const html of ['first', 'second']) await sharePdf('מדדים', html);
    expect([...mockFiles]).toEqual([['cache/מדדים.pdf', 'second']]);
    expect(shareAsync).toHaveBeenLastCalledWith('cache/מדדים.pdf', {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
    });
});

test('a failure to print is reported and nothing is shared', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('storage is full'));
    await expect(sharePdf('name', '')).rejects.toThrow('storage is full');
    expect(shareAsync).not.toHaveBeenCalled();
});
