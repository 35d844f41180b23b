import { isUuid } from '../ids';
import { normalizeTypedText } from '../validation/typed-text';

/** `3F2A-9C01-77BE`: the first 12 digits of `userId`, which a user reads out to an operator. */
export function formatAccountCode(userId: string): string {
    return `${userId.slice(0, 4)}-${userId.slice(4, 13)}`.toUpperCase();
}

/** Returns the user id prefix that `text` names, or null if it is neither an account code nor a user id. */
export function parseAccountCode(text: string): string | null {
    const normalizedText = normalizeTypedText(text).toLowerCase();
    if (isUuid(normalizedText)) return normalizedText;
    const digits = normalizedText.replace(/[ -]/g, '');
    return /^[0-9a-f]{12}$/.test(digits)
        ? `${digits.slice(0, 8)}-${digits.slice(8)}`
        : null;
}
