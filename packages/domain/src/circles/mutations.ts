import { defineMutation, putRecord } from '../sync/mutation';
import { requireRecord } from '../sync/reads';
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
        const statusNoteAt = writtenAt && writtenAt < now ? writtenAt : now;
        return {
            writes: [
                putRecord('circle', {
                    ...circle,
                    statusNote: statusNote ?? '',
                    statusNoteBy: actor.id,
                    statusNoteAt,
                }),
            ],
        };
    },
});

export const circleMutations = [setStatusNote];
