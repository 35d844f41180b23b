import type { Area } from '../../navigation/area';
import { InviteSheet } from './InviteSheet';
import { MembersEntry, MembersScreen } from './MembersScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Members: undefined;
        Invite: undefined;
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
    },
    moreEntries: [
        { group: 'circle', permission: 'care.read', component: MembersEntry },
    ],
};
