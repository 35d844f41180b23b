import type { Invite } from '@marva/domain/circles/invites';
import type { Circle, Member } from '@marva/domain/circles/records';
import { sortBy } from '@marva/domain/collections';
import {
    hasPermission,
    ROLES,
    type Permission,
} from '@marva/domain/permissions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchAllItems } from '../../api/client';
import { useFormatter } from '../../i18n/use-formatter';
import { refreshAccount } from '../auth/account';
import { useActiveCircle } from '../sync/active-circle';
import { useRecords } from '../sync/queries';

export function useCircle(): Circle {
    return useActiveCircle().circle;
}

/** The signed-in user's membership of the active circle. */
export function useCurrentMember(): Member {
    return useActiveCircle().member;
}

export function usePermission(permission: Permission): boolean {
    return hasPermission(useCurrentMember().role, permission);
}

/** The current members, by role and then by time of joining. */
export function useMembers(): Member[] {
    const members = useRecords('member');
    return useMemo(
        () =>
            sortBy(
                members,
                (member) => `${ROLES.indexOf(member.role)}${member.joinedAt}`,
            ),
        [members],
    );
}

export function getFirstName(name: string): string {
    return name.split(/\s/)[0] ?? name;
}

/** Returns a function from a user id to a first name, a full name where first names clash, or "Former member". */
export function useMemberNames(): (
    userId: string | null | undefined,
) => string {
    const { t } = useFormatter();
    const members = useRecords('member');
    return useMemo(() => {
        const names = new Map<string | null | undefined, string>(
            members.map(({ id, displayName, role }) => {
                const firstName = getFirstName(displayName);
                const isAmbiguous = members.some(
                    (other) =>
                        other.id !== id &&
                        getFirstName(other.displayName) === firstName,
                );
                // A title such as "Dr." does not identify anyone.
                return [
                    id,
                    (isAmbiguous || /[."״]/.test(firstName)
                        ? displayName
                        : firstName) || t(`circles.roles.${role}`),
                ];
            }),
        );
        return (userId) => names.get(userId) ?? t('common.formerMember');
    }, [members, t]);
}

/** Refreshes the session's list of circles while mounted. */
export function useCircleListRefresh(): UseQueryResult<null> {
    return useQuery({
        queryKey: ['circles'],
        queryFn: () => refreshAccount().then(() => null),
    });
}

export function getInvitesQueryKey(circleId: string): string[] {
    return ['invites', circleId];
}

export function useInvites(): UseQueryResult<Invite[]> {
    const { id } = useCircle();
    return useQuery({
        queryKey: getInvitesQueryKey(id),
        queryFn: () => fetchAllItems<Invite>(`/v1/circles/${id}/invites`),
        gcTime: 0,
    });
}
