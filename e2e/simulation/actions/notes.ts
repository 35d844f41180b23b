import { addNote, editNote, noteDeletion } from '@marva/domain/notes/mutations';
import { buildDeletionActions } from '../deletion-actions';

export const actions = [
    {
        mutation: addNote,
        buildInput: ({ random, createId, now }) => ({
            id: createId(),
            text: `Note ${random.pickInteger(1, 999)}`,
            writtenAt: now,
        }),
    },
    {
        mutation: editNote,
        buildInput({ random, pickRecord }) {
            const note = pickRecord('note');
            return (
                note && {
                    id: note.id,
                    text: `Edited ${random.pickInteger(1, 999)}`,
                }
            );
        },
    },
    ...buildDeletionActions('note', noteDeletion),
];
