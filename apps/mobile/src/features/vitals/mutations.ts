import { pickChangedFields } from '@marva/domain/collections';
import type { InputOf } from '@marva/domain/sync/mutation';
import {
    addVital,
    correctVital,
    vitalDeletion,
} from '@marva/domain/vitals/mutations';
import { deleteWithUndo, submitMutation } from '../sync/mutations';
import type { Reading } from './queries';

export type ReadingInput = InputOf<typeof addVital>;

/** Adds a reading, or corrects the fields of `original` that `input` changes. */
export function saveReading(
    input: ReadingInput,
    original?: Reading,
): Promise<void> {
    if (!original) return submitMutation(addVital, input);
    return submitMutation(correctVital, {
        ...pickChangedFields(original, input, [['value1', 'value2']]),
        id: original.id,
    });
}

export function deleteReading(id: string, message: string): Promise<void> {
    return deleteWithUndo(vitalDeletion, id, message);
}
