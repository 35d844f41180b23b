import { noteDescriptions } from '../../features/notes/descriptions';
import type { Area } from '../../navigation/area';
import { EditNoteSheet, NewNoteSheet, NoteSheet } from './NoteSheets';
import { NotesMoreEntry, NotesScreen } from './NotesScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Notes: { filter?: string } | undefined;
        NewNote: undefined;
        Note: { id: string };
        EditNote: { id: string };
    }
}

export const notesArea: Area = {
    routes: {
        Notes: { path: 'notes', component: NotesScreen, access: 'care.read' },
        NewNote: {
            path: 'notes/new',
            component: NewNoteSheet,
            access: 'observations.log',
            isSheet: true,
        },
        Note: {
            path: 'notes/:id',
            component: NoteSheet,
            access: 'care.read',
            isSheet: true,
        },
        EditNote: {
            path: 'notes/:id/edit',
            component: EditNoteSheet,
            access: 'observations.log',
            isSheet: true,
        },
    },
    mutationDescriptions: noteDescriptions,
    moreEntries: [
        { group: 'care', permission: 'care.read', component: NotesMoreEntry },
    ],
};
