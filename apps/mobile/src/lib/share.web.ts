import { toSafeFileName, type TextFile } from './documents/text-file';

const PRINT_FRAME_ID = 'print-frame';

/** Downloads the file. */
export async function shareTextFile({
    name,
    mimeType,
    content,
}: TextFile): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
        new Blob([content], { type: `${mimeType};charset=utf-8` }),
    );
    link.download = toSafeFileName(name);
    link.click();
    URL.revokeObjectURL(link.href);
}

/** Opens the browser's print dialog, which offers "Save as PDF", on `html`. */
export function sharePdf(name: string, html: string): Promise<void> {
    // Browsers that print asynchronously need the frame after `print` returns, so the next export removes it.
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
        id: PRINT_FRAME_ID,
        title: name,
        srcdoc: html,
        inert: true,
    });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    return new Promise((resolve) => {
        frame.addEventListener('load', () =>
            resolve(frame.contentWindow?.print()),
        );
        document.body.append(frame);
    });
}

export function canShareMessage(): boolean {
    return 'share' in navigator;
}

export async function shareMessage(message: string): Promise<void> {
    await navigator.share({ text: message }).catch((error: Error) => {
        if (error.name !== 'AbortError') throw error;
    });
}
