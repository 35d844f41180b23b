import type { DeletionMutations } from '../sync/deletion-mutations';
import type { Mutation } from '../sync/mutation';

function extendMutation(
    mutation: Mutation<{ id: string }>,
): Mutation<{ id: string }> {
    return {
        ...mutation,
        *apply(input, context) {
            const outcome = yield* mutation.apply(input, context);
            const stamp = {
                deletedAt: context.now,
                deletedBy: context.actor.id,
            };
            return {
                ...outcome,
                writes: outcome.writes.flatMap((write) => [
                    write,
                    {
                        type: 'deletedMedication',
                        record: { ...write.record, ...stamp },
                        isDeleted: !write.isDeleted,
                    },
                ]),
            };
        },
    };
}

/** Makes `remove` also store a `deletedMedication` record, and `restore` delete it. */
export function addDeletedCopy({
    remove,
    restore,
}: DeletionMutations): DeletionMutations {
    return { remove: extendMutation(remove), restore: extendMutation(restore) };
}
