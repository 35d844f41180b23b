import { addNote } from '@marva/domain/notes/mutations';
import type { NoteKind } from '@marva/domain/notes/records';
import type { Role } from '@marva/domain/permissions';
import { addMinutes, type Instant } from '@marva/domain/time/zoned-time';
import { randomUUID } from 'node:crypto';
import type { Demo } from './demo';

export async function seedNotes({
    getInstant,
    now,
    submitMutation,
}: Demo): Promise<void> {
    const notes: [Instant, Role, NoteKind, string][] = [
        [
            getInstant(-9, '09:40'),
            'professional',
            'visit',
            'Changed the dressing. The scar is closing well, with no redness.',
        ],
        [
            getInstant(-5, '18:15'),
            'family',
            'visit',
            'Came by with the kids. Mum was in good spirits and walked to the gate and back.',
        ],
        [
            getInstant(-2, '09:35'),
            'professional',
            'visit',
            'Steadier on the walker than last week. Keep up the hip exercises, and offer water between meals.',
        ],
        [
            getInstant(-1, '21:10'),
            'admin',
            'handover',
            'Soup for tomorrow is in the fridge. The new glasses are on the bedside table.',
        ],
        [
            addMinutes(now, -40),
            'caregiver',
            'handover',
            'A little tired after the shower, so she is resting in the armchair. We are almost out of gloves.',
        ],
    ];
    for (const [writtenAt, role, kind, text] of notes)
        await submitMutation(
            role,
            addNote,
            { id: randomUUID(), kind, text },
            writtenAt,
        );
}
