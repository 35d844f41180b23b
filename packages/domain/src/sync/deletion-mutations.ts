import { createNotFoundError } from '../errors';
import type { NotificationRequest } from '../notifications/notification';
import type { Permission } from '../permissions';
import { idSchema } from '../validation/fields';
import {
    defineMutation,
    NO_WRITES,
    type Mutation,
    type MutationContext,
} from './mutation';
import { findStoredRecord } from './reads';
import type { RecordOf, RecordType } from './records';

interface DeletionOptions<Type extends RecordType> {
    type: Type;
    /** The collection's path, such as `/vitals`. */
    path: string;
    permission: Permission;
    /** Throws when the actor may not delete or restore `record`. */
    assertAllowed?(record: RecordOf<Type>, context: MutationContext): void;
    buildNotifications?(
        record: RecordOf<Type>,
        isDeleted: boolean,
        context: MutationContext,
    ): NotificationRequest[];
}

export interface DeletionMutations {
    remove: Mutation<{ id: string }>;
    restore: Mutation<{ id: string }>;
}

/** Defines `DELETE {path}/:id` and its undo, `POST {path}/:id/restore`. */
export function defineDeletionMutations<Type extends RecordType>({
    type,
    path,
    permission,
    assertAllowed,
    buildNotifications,
}: DeletionOptions<Type>): DeletionMutations {
    const defineTransition = (isDeleted: boolean): Mutation<{ id: string }> =>
        defineMutation({
            name: `${type}.${isDeleted ? 'delete' : 'restore'}`,
            method: isDeleted ? 'DELETE' : 'POST',
            path: isDeleted ? `${path}/:id` : `${path}/:id/restore`,
            permission,
            schema: idSchema,
            *apply({ id }, context) {
                const stored = yield* findStoredRecord(type, id);
                if (!stored)
                    throw createNotFoundError(`${type} "${id}" does not exist`);
                assertAllowed?.(stored.record, context);
                return stored.isDeleted === isDeleted
                    ? NO_WRITES
                    : {
                          writes: [{ type, record: stored.record, isDeleted }],
                          notifications: buildNotifications?.(
                              stored.record,
                              isDeleted,
                              context,
                          ),
                      };
            },
        });
    return { remove: defineTransition(true), restore: defineTransition(false) };
}
