import { profileDescriptions } from '../../features/profile/descriptions';
import type { Area } from '../../navigation/area';
import { EditContactSheet, NewContactSheet } from './ContactSheet';
import { ProfileMoreEntry, ProfileScreen } from './ProfileScreen';
import { ProfileSheet } from './ProfileSheet';

declare module '../../navigation/area' {
    interface RouteParams {
        Profile: undefined;
        EditProfile: undefined;
        NewContact: undefined;
        EditContact: { id: string };
    }
}

export const profileArea: Area = {
    routes: {
        Profile: {
            path: 'profile',
            component: ProfileScreen,
            access: 'care.read',
        },
        EditProfile: {
            path: 'profile/edit',
            component: ProfileSheet,
            access: 'circle.manage',
            isSheet: true,
        },
        NewContact: {
            path: 'profile/contacts/new',
            component: NewContactSheet,
            access: 'circle.manage',
            isSheet: true,
        },
        EditContact: {
            path: 'profile/contacts/:id/edit',
            component: EditContactSheet,
            access: 'circle.manage',
            isSheet: true,
        },
    },
    mutationDescriptions: profileDescriptions,
    moreEntries: [
        {
            group: 'circle',
            permission: 'care.read',
            component: ProfileMoreEntry,
        },
    ],
};
