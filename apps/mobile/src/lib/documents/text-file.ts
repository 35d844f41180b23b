export interface TextFile {
    /** With its extension. */
    name: string;
    mimeType: string;
    content: string;
}

/** 60 code points of four bytes each fit the 255-byte limit of file systems. */
const MAX_FILE_NAME_LENGTH = 60;

/** Replaces path separators and other reserved characters in `name`, and shortens it from the start. */
export function toSafeFileName(name: string): string {
    const safeName = name
        .replace(/\p{Cf}/gu, '')
        .replace(/[\p{Cc}\\/:*?"<>|#%]+/gu, '-');
    return [...safeName]
        .slice(-MAX_FILE_NAME_LENGTH)
        .join('')
        .replace(/^[.\s]+/, '');
}
