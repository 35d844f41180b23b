import { assertOwnerOrPermitted, ROLES } from '../permissions';
import { defineMutation } from '../sync/mutation';
import {
    createEnumField,
    createIdField,
    createObjectSchema,
} from '../validation/fields';
import { assignRole, endMembership } from './rules';

export const changeMemberRole = defineMutation({
    name: 'member.changeRole',
    method: 'PATCH',
    path: '/members/:userId',
    permission: 'circle.manage',
    isOnlineOnly: true,
    schema: createObjectSchema({
        userId: createIdField(),
        role: createEnumField(ROLES),
    }),
    apply: ({ userId, role }, context) => assignRole(userId, role, context),
});

/** Any member may remove themselves. */
export const removeMember = defineMutation({
    name: 'member.remove',
    method: 'DELETE',
    path: '/members/:userId',
    permission: 'care.read',
    isOnlineOnly: true,
    schema: createObjectSchema({ userId: createIdField() }),
    *apply({ userId }, context) {
        assertOwnerOrPermitted(context.actor, userId, 'circle.manage');
        return yield* endMembership(userId, context);
    },
});

export const memberMutations = [changeMemberRole, removeMember];
