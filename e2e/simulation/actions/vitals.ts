import {
    addVital,
    correctVital,
    vitalDeletion,
} from '@marva/domain/vitals/mutations';
import { buildDeletionActions } from '../deletion-actions';

export const actions = [
    {
        mutation: addVital,
        buildInput: ({ random, createId, now }) => ({
            id: createId(),
            type: 'bp',
            value1: random.pickInteger(110, 160),
            value2: random.pickInteger(60, 100),
            pulse: random.pickBoolean(0.5) ? random.pickInteger(55, 110) : null,
            takenAt: now,
        }),
    },
    {
        mutation: correctVital,
        buildInput({ random, pickRecord }) {
            const reading = pickRecord('vital');
            return (
                reading && {
                    id: reading.id,
                    ...random.pickItem([
                        { value1: random.pickInteger(90, 160) },
                        { note: `Note ${random.pickInteger(1, 999)}` },
                    ]),
                }
            );
        },
    },
    ...buildDeletionActions('vital', vitalDeletion),
];
