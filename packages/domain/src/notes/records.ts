import type { Role } from '../permissions';
import { defineRecord } from '../sync/record-definition';
import type { Instant } from '../time/zoned-time';

export const NOTE_KINDS = ['handover', 'visit'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export interface Note {
    id: string;
    circleId: string;
    kind: NoteKind;
    text: string;
    byUser: string;
    /** The author's role at the time of writing. */
    byRole: Role;
    writtenAt: Instant;
    editedBy: string | null;
    editedAt: Instant | null;
}

export const noteRecords = {
    note: defineRecord<Note>({
        readPermission: 'care.read',
        listPath: '/notes',
        history: { keyType: 'instant', getSortKey: (note) => note.writtenAt },
    }),
};
