import isDeepEqual from 'fast-deep-equal';
import { applyPatch, pickChangedFields } from '../collections';
import { createConflictError } from '../errors';

export interface EditedRecord {
    /** The member who last changed each field that has been edited. */
    editorIds: Record<string, string>;
}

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

/** Returns `editorIds` with `actorId` for each field in which `edited` differs from `stored`. */
export function updateEditorIds(
    editorIds: EditedRecord['editorIds'],
    stored: object,
    edited: object,
    actorId: string,
): EditedRecord['editorIds'] {
    const fields = Object.keys(pickChangedFields(stored, edited));
    return {
        ...editorIds,
        ...Object.fromEntries(fields.map((field) => [field, actorId])),
    };
}

/** Returns `stored` with `patch` applied by `actorId`. Throws `conflictCode` with the editor of a field that differs from `expectedValues`. */
export function applyEdit<Value extends EditedRecord>(
    stored: Value,
    patch: NoInfer<Partial<Value>>,
    {
        actorId,
        expectedValues,
        conflictCode,
    }: {
        actorId: string;
        expectedValues: NoInfer<Partial<Value>> | undefined;
        conflictCode: string;
    },
): Value {
    const edited = applyPatch(stored, patch);
    // A field that nobody has edited differs only from a refused edit of the actor's own.
    const checkedValues = pickExpectedValues<Partial<Value>>(
        expectedValues ?? {},
        stored.editorIds,
    );
    assertNoUnseenEdit(stored, edited, checkedValues, (field) => ({
        code: conflictCode,
        actorId: stored.editorIds[field],
    }));
    return {
        ...edited,
        editorIds: updateEditorIds(stored.editorIds, stored, edited, actorId),
    };
}
