import type { Area } from '../../navigation/area';
import { CircleFormSheet } from './CircleFormSheet';
import { CirclesScreen } from './CirclesScreen';
import { JoinCircleSheet } from './JoinCircleSheet';

declare module '../../navigation/area' {
    interface RouteParams {
        Circles: undefined;
        CircleForm: undefined;
        JoinCircle: undefined;
    }
}

export const circlesArea: Area = {
    routes: {
        Circles: {
            path: 'circles',
            component: CirclesScreen,
            access: 'account',
        },
        CircleForm: {
            path: 'circles/new',
            component: CircleFormSheet,
            access: 'account',
            isSheet: true,
        },
        JoinCircle: {
            path: 'circles/join',
            component: JoinCircleSheet,
            access: 'account',
            isSheet: true,
        },
    },
};
