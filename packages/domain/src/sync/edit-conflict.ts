import isDeepEqual from 'fast-deep-equal';
import { createConflictError } from '../errors';

interface Conflict {
    code: string;
    /** The member whose edit would be overwritten. */
    actorId?: string;
}

/** Returns the values of `original` in the fields of `patch`: the `expectedValues` of an edit. */
export function pickExpectedValues<Value extends object>(
    original: Value,
    patch: object,
): Partial<Value> {
    return Object.fromEntries(
        Object.entries(original).filter(([field]) => field in patch),
    ) as Partial<Value>;
}

/** Refuses an edit that overwrites a value of `stored` other than the one in `expectedValues`. */
export function assertNoUnseenEdit<Value extends object>(
    stored: Value,
    edited: NoInfer<Value>,
    expectedValues: NoInfer<Partial<Value>> = {},
    getConflict: (field: string) => Conflict,
): void {
    const field = (
        Object.keys(expectedValues) as (keyof Value & string)[]
    ).find(
        (name) =>
            !isDeepEqual(stored[name], expectedValues[name]) &&
            !isDeepEqual(stored[name], edited[name]),
    );
    if (!field) return;
    const { code, ...details } = getConflict(field);
    throw createConflictError(
        code,
        `the stored value of "${field}" differs from the one in expectedValues`,
        details,
    );
}
