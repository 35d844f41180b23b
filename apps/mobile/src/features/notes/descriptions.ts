import { addNote, editNote, noteDeletion } from '@marva/domain/notes/mutations';
import type { Mutation } from '@marva/domain/sync/mutation';
import type { ParseKeys } from 'i18next';
import {
    describeMutation,
    type MutationDescription,
} from '../sync/mutation-description';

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
