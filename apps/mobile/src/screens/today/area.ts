import { ROLES } from '@marva/domain/permissions';
import { todayDescriptions } from '../../features/today/descriptions';
import type { Area } from '../../navigation/area';
import { StatusNoteSheet } from './StatusNoteSheet';
import { TodayScreen } from './TodayScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Today: { date?: string } | undefined;
        StatusNote: undefined;
    }
}

export const todayArea: Area = {
    routes: {
        Today: {
            path: 'today',
            component: TodayScreen,
            access: 'care.read',
            tab: {
                roles: ROLES,
                position: 0,
                icon: 'home',
                labelKey: 'common.today',
            },
        },
        StatusNote: {
            path: 'today/status',
            component: StatusNoteSheet,
            access: 'observations.log',
            isSheet: true,
        },
    },
    mutationDescriptions: todayDescriptions,
};
