import { v5 as createUuidV5 } from 'uuid';
import { memoizeByKey } from './memoize';

/** Part of the stored format: changing it changes every derived id. */
const ID_NAMESPACE = '7c1f6f0e-5b0a-4c53-9d0b-3a8e6a1d42b7';

// Each listing of doses, tasks or reminders derives the same ids again.
const hashName = memoizeByKey((name: string) =>
    createUuidV5(name, ID_NAMESPACE),
);

/** Returns the same UUID v5 for the same `parts` on every device and on the server. */
export function deriveId(...parts: string[]): string {
    return hashName(parts.join('|'));
}

/** True for a lower-case UUID of any version. */
export function isUuid(text: string): boolean {
    return /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(text);
}
