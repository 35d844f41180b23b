import { pickChangedFields } from '@marva/domain/collections';
import { addNote, editNote, noteDeletion } from '@marva/domain/notes/mutations';
import type { Note } from '@marva/domain/notes/records';
import type { InputOf, Mutation } from '@marva/domain/sync/mutation';
import type { ParseKeys } from 'i18next';
import { getNow } from '../../lib/clock';
import {
    describeMutation,
    type MutationDescription,
} from '../sync/mutation-description';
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

function describeNoteMutation<Input extends { id: string; text?: string }>(
    mutation: Mutation<Input>,
    titleKey: ParseKeys,
): MutationDescription {
    return describeMutation(
        mutation,
        ({ id, text }, { formatter, findRecord }) => ({
            title: formatter.t(titleKey),
            lines: [text ?? findRecord('note', id)?.text],
        }),
    );
}

export const noteDescriptions = [
    describeNoteMutation(addNote, 'notes.new'),
    describeNoteMutation(editNote, 'notes.edit'),
    describeNoteMutation(noteDeletion.remove, 'notes.delete'),
    describeNoteMutation(noteDeletion.restore, 'notes.restore'),
];
