import { pickChangedFields } from '@marva/domain/collections';
import { addNote, editNote, noteDeletion } from '@marva/domain/notes/mutations';
import type { Note } from '@marva/domain/notes/records';
import type { InputOf } from '@marva/domain/sync/mutation';
import { getNow } from '../../lib/clock';
import { deleteWithUndo, submitMutation } from '../sync/mutations';

/** Adds a note, or edits the fields of `original` that `input` changes. */
export function saveNote(
    input: InputOf<typeof addNote>,
    original?: Note,
): Promise<void> {
    return original
        ? submitMutation(editNote, {
              ...pickChangedFields(original, input),
              id: original.id,
          })
        : submitMutation(addNote, { ...input, writtenAt: getNow() });
}

export function deleteNote(id: string, message: string): Promise<void> {
    return deleteWithUndo(noteDeletion, id, message);
}
