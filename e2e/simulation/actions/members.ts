import {
    changeMemberRole,
    removeMember,
} from '@marva/domain/members/mutations';
import { ROLES } from '@marva/domain/permissions';
import { expect } from 'vitest';

export const actions = [
    {
        mutation: changeMemberRole,
        buildInput: ({ random, deviceUserIds }) => ({
            userId: random.pickItem(deviceUserIds),
            role: random.pickItem(ROLES),
        }),
    },
    {
        mutation: removeMember,
        // Every device must still be a member when convergence is checked.
        buildInput: ({ listRecords, deviceUserIds }) =>
            listRecords('member').find(
                (member) => !deviceUserIds.includes(member.userId),
            ),
    },
];

export function checkInvariants({ listRecords }) {
    expect(listRecords('member').map((member) => member.role)).toContain(
        'admin',
    );
}
