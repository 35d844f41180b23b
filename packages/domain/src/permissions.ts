import { createAccessError } from './errors';

export const ROLES = ['admin', 'family', 'caregiver', 'professional'] as const;
export type Role = (typeof ROLES)[number];

/** The one permission table, shared by the routes, the change feed and the navigation. */
const ROLES_BY_PERMISSION = {
    'care.read': ROLES,
    'observations.log': ROLES,
    'observations.correctAny': ['admin'],
    'care.mark': ['admin', 'family', 'caregiver'],
    'care.undoAny': ['admin'],
    'events.edit': ['admin', 'family', 'caregiver'],
    'events.editAny': ['admin', 'family'],
    'routines.edit': ['admin', 'family'],
    'expenses.manage': ['admin', 'family'],
    'shifts.log': ['admin', 'caregiver'],
    'payroll.manage': ['admin'],
    'circle.manage': ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
    const roles: readonly Role[] = ROLES_BY_PERMISSION[permission];
    return roles.includes(role);
}

export function assertPermission(role: Role, permission: Permission): void {
    if (!hasPermission(role, permission)) {
        throw createAccessError(
            `role "${role}" lacks permission "${permission}"`,
        );
    }
}

/** True when `actor` is `ownerId`, or holds `overridePermission` over other members' records. */
export function isOwnerOrPermitted(
    actor: { id: string; role: Role },
    ownerId: string | null,
    overridePermission: Permission,
): boolean {
    return (
        actor.id === ownerId || hasPermission(actor.role, overridePermission)
    );
}

export function assertOwnerOrPermitted(
    actor: { id: string; role: Role },
    ownerId: string | null,
    overridePermission: Permission,
): void {
    if (actor.id !== ownerId) assertPermission(actor.role, overridePermission);
}
