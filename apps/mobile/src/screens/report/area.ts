import type { Area } from '../../navigation/area';
import { ReportMoreEntry, ReportScreen } from './ReportScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Report: undefined;
    }
}

export const reportArea: Area = {
    routes: {
        Report: {
            path: 'report',
            component: ReportScreen,
            access: 'care.read',
        },
    },
    moreEntries: [
        { group: 'care', permission: 'care.read', component: ReportMoreEntry },
    ],
};
