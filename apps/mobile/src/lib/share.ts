import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { toSafeFileName, type TextFile } from './documents/text-file';

/** A4 in points. The margins apply on iOS, which ignores the CSS `@page` rule. */
const PAGE_OPTIONS = {
    width: 595,
    height: 842,
    margins: { top: 40, bottom: 40, left: 40, right: 40 },
};

export async function shareTextFile({
    name,
    mimeType,
    content,
}: TextFile): Promise<void> {
    const file = new File(Paths.cache, toSafeFileName(name));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
}

/** Renders `html` as a PDF and opens the share sheet. `name` has no extension. */
export async function sharePdf(name: string, html: string): Promise<void> {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    const file = new File(Paths.cache, toSafeFileName(`${name}.pdf`));
    if (file.exists) file.delete();
    await new File(uri).move(file);
    await shareAsync(file.uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
    });
}

export function canShareMessage(): boolean {
    return true;
}

export async function shareMessage(message: string): Promise<void> {
    await Share.share({ message });
}
