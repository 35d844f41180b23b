import isDeepEqual from 'fast-deep-equal';
import { applyPatch } from '../collections';
import type { NotificationText } from '../notifications/notification';
import { assertOwnerOrPermitted, ROLES, type Role } from '../permissions';
import { defineDeletionMutations } from '../sync/deletion-mutations';
import {
    defineMutation,
    NO_WRITES,
    putRecord,
    type MutationContext,
} from '../sync/mutation';
import { findStoredRecord, requireRecord } from '../sync/reads';
import { resolveActionTime } from '../time/action-time';
import {
    createEnumField,
    createIdField,
    createInstantField,
    createObjectSchema,
    createTextField,
    makeOptional,
} from '../validation/fields';
import { NOTE_KINDS, type Note, type NoteKind } from './records';

const NEW_NOTE_TEXT: NotificationText = {
    en: { title: 'A new note was added', body: 'Open Marva to read it.' },
    he: { title: 'נוספה הערה חדשה', body: 'אפשר לקרוא אותה במרווה.' },
    ar: { title: 'أُضيفت ملاحظة جديدة', body: 'يمكن قراءتها في مارفا.' },
    ru: { title: 'Появилась новая заметка', body: 'Прочитайте её в Марве.' },
};

const noteFields = {
    text: createTextField(4000),
    kind: createEnumField(NOTE_KINDS).optional(),
};

export function getDefaultNoteKind(role: Role): NoteKind {
    return role === 'professional' ? 'visit' : 'handover';
}

function assertMayEdit(note: Note, { actor }: MutationContext): void {
    assertOwnerOrPermitted(actor, note.byUser, 'observations.correctAny');
}

export const addNote = defineMutation({
    name: 'note.add',
    method: 'POST',
    path: '/notes',
    permission: 'observations.log',
    schema: createObjectSchema({
        id: createIdField(),
        ...noteFields,
        writtenAt: createInstantField().optional(),
    }),
    *apply({ id, text, kind, writtenAt }, { circleId, actor, now }) {
        if (yield* findStoredRecord('note', id)) return NO_WRITES;
        const note: Note = {
            id,
            circleId,
            kind: kind ?? getDefaultNoteKind(actor.role),
            text,
            byUser: actor.id,
            byRole: actor.role,
            writtenAt: resolveActionTime(writtenAt, now),
            editedBy: null,
            editedAt: null,
        };
        return {
            writes: [putRecord('note', note)],
            notifications: [
                {
                    category: 'note',
                    deduplicationKey: `note:${id}`,
                    roles: ROLES,
                    actorId: actor.id,
                    path: `/notes/${id}`,
                    text: NEW_NOTE_TEXT,
                },
            ],
        };
    },
});

export const editNote = defineMutation({
    name: 'note.edit',
    method: 'PATCH',
    path: '/notes/:id',
    permission: 'observations.log',
    schema: createObjectSchema({
        id: createIdField(),
        ...makeOptional(noteFields),
    }),
    *apply(patch, context) {
        const note = yield* requireRecord('note', patch.id);
        assertMayEdit(note, context);
        const edited = applyPatch(note, patch);
        if (isDeepEqual(edited, note)) return NO_WRITES;
        return {
            writes: [
                putRecord('note', {
                    ...edited,
                    editedBy: context.actor.id,
                    editedAt: context.now,
                }),
            ],
        };
    },
});

export const noteDeletion = defineDeletionMutations({
    type: 'note',
    path: '/notes',
    permission: 'observations.log',
    assertAllowed: assertMayEdit,
});

export const noteMutations = [
    addNote,
    editNote,
    noteDeletion.remove,
    noteDeletion.restore,
];
