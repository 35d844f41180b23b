import { setStatusNote } from '@marva/domain/circles/mutations';

export const actions = [
    {
        mutation: setStatusNote,
        buildInput: ({ random, now }) => ({
            statusNote: `Status ${random.pickInteger(1, 999)}`,
            writtenAt: now,
        }),
    },
];
