import { CircleExitNotice } from '../../features/members/CircleExitNotice';
import type { Area } from '../../navigation/area';
import { DeleteCircleSheet } from './DeleteCircleSheet';
import { InviteBanner } from './InviteBanner';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { MembersMoreEntry, MembersScreen } from './MembersScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Members: undefined;
        Invite: { role?: string } | undefined;
        Member: { userId: string };
        DeleteCircle: { circleId: string };
    }
}

export const membersArea: Area = {
    routes: {
        Members: {
            path: 'members',
            component: MembersScreen,
            access: 'care.read',
        },
        Invite: {
            path: 'members/invite',
            component: InviteSheet,
            access: 'circle.manage',
            isSheet: true,
        },
        Member: {
            path: 'members/:userId/edit',
            component: MemberSheet,
            access: 'circle.manage',
            isSheet: true,
        },
        DeleteCircle: {
            path: 'circles/:circleId/delete',
            component: DeleteCircleSheet,
            access: 'account',
            isSheet: true,
        },
    },
    todayParts: [{ slot: 'section', component: InviteBanner }],
    sessionEffect: CircleExitNotice,
    moreEntries: [
        {
            group: 'circle',
            permission: 'care.read',
            component: MembersMoreEntry,
        },
    ],
};
