import { createConflictError } from '../errors';
import { defineMutation, putRecord } from '../sync/mutation';
import { requireRecord } from '../sync/reads';
import { resolveActionTime } from '../time/action-time';
import {
    createInstantField,
    createObjectSchema,
    createTextField,
} from '../validation/fields';

export const setStatusNote = defineMutation({
    name: 'circle.setStatusNote',
    method: 'POST',
    path: '/status-note',
    permission: 'observations.log',
    schema: createObjectSchema({
        statusNote: createTextField(500).nullable(),
        /** The time of writing, which precedes the time of arrival for a queued note. */
        writtenAt: createInstantField().optional(),
    }),
    *apply({ statusNote, writtenAt }, { circleId, actor, now }) {
        const circle = yield* requireRecord('circle', circleId);
        if (
            writtenAt &&
            circle.statusNoteBy &&
            writtenAt < (circle.statusNoteAt ?? '')
        ) {
            throw createConflictError(
                'status_note_outdated',
                `writtenAt must not be before statusNoteAt (${circle.statusNoteAt}), received ${writtenAt}`,
                { actorId: circle.statusNoteBy },
            );
        }
        return {
            writes: [
                putRecord('circle', {
                    ...circle,
                    statusNote: statusNote ?? '',
                    statusNoteBy: actor.id,
                    statusNoteAt: resolveActionTime(writtenAt, now),
                }),
            ],
        };
    },
});

export const circleMutations = [setStatusNote];
