import { unassignFutureEvents } from '../calendar/member-removal';
import { INVITE_ROLES, type InviteRole } from '../circles/invites';
import type { Member } from '../circles/records';
import { createConflictError, type DomainError } from '../errors';
import { unlinkCaregiverAccount } from '../payroll/member-removal';
import { hasPermission, type Role } from '../permissions';
import {
    deleteRecord,
    NO_WRITES,
    putRecord,
    type MutationContext,
    type MutationOutcome,
    type RecordWrite,
} from '../sync/mutation';
import {
    findRecord,
    listRecords,
    requireRecord,
    type RecordReader,
} from '../sync/reads';
import { toLocalDate } from '../time/zoned-time';
import { unassignFutureTasks } from './task-unassignment';

type CircleTime = Pick<MutationContext, 'now' | 'timezone'>;

/** The write of a member who no longer has `lostRole`. */
interface RoleLoss extends RecordWrite {
    lostRole: Role;
}

function markRoleLoss(write: RecordWrite, lostRole: Role): RoleLoss {
    return { ...write, lostRole };
}

/** Lists the roles whose invite codes would give back what `writes` take away. An admin knows every code. */
export function listExposedInviteRoles(
    writes: readonly (RecordWrite | RoleLoss)[],
): InviteRole[] {
    return INVITE_ROLES.filter((role) =>
        writes.some(
            (write) =>
                'lostRole' in write && ['admin', role].includes(write.lostRole),
        ),
    );
}

export function isLastAdmin(
    members: readonly Member[],
    userId: string,
): boolean {
    const admins = members.filter((member) => member.role === 'admin');
    return admins.length === 1 && admins[0]?.id === userId;
}

export function createLastAdminError(circleIds: string[]): DomainError {
    return createConflictError(
        'last_admin',
        `the user is the last admin of the circles ${circleIds.join(', ')}`,
        { circleIds },
    );
}

function* assertNotLastAdmin({ id, circleId }: Member): RecordReader<void> {
    if (isLastAdmin(yield* listRecords('member'), id))
        throw createLastAdminError([circleId]);
}

function* unassignFutureWork(
    userId: string,
    context: CircleTime,
): RecordReader<RecordWrite[]> {
    return [
        ...(yield* unassignFutureTasks(
            userId,
            toLocalDate(context.now, context.timezone),
        )),
        ...(yield* unassignFutureEvents(userId, context)),
    ];
}

export function* assignRole(
    userId: string,
    role: Role,
    context: CircleTime,
): RecordReader<MutationOutcome> {
    const member = yield* requireRecord('member', userId);
    if (member.role === role) return NO_WRITES;
    yield* assertNotLastAdmin(member);
    const write = putRecord('member', { ...member, role });
    return {
        writes: [
            role === 'admin' ? write : markRoleLoss(write, member.role),
            ...(hasPermission(role, 'care.mark')
                ? []
                : yield* unassignFutureWork(userId, context)),
        ],
    };
}

/** The outcome of a removal, of leaving, and of deleting the account. */
export function* endMembership(
    userId: string,
    context: CircleTime,
): RecordReader<MutationOutcome> {
    const member = yield* findRecord('member', userId);
    if (!member) return NO_WRITES;
    yield* assertNotLastAdmin(member);
    // A tombstone retains its record, so the name is erased from it.
    const tombstone = deleteRecord('member', {
        ...member,
        displayName: '',
        caregiverId: null,
    });
    return {
        writes: [
            ...(yield* unassignFutureWork(userId, context)),
            ...(yield* unlinkCaregiverAccount(userId)),
            markRoleLoss(tombstone, member.role),
        ],
    };
}
