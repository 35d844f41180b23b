import { ROLES } from '@marva/domain/permissions';
import type { Area } from '../../navigation/area';
import { MoreScreen } from './MoreScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        More: undefined;
    }
}

export const moreArea: Area = {
    routes: {
        More: {
            path: 'more',
            component: MoreScreen,
            access: 'care.read',
            tab: {
                roles: ROLES,
                position: 4,
                icon: 'grid',
                labelKey: 'common.more',
            },
        },
    },
};
