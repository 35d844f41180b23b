import { RetainedMarkCleanup } from '../../features/sync/RetainedMarkCleanup';
import type { Area } from '../../navigation/area';
import { SyncStatusScreen } from './SyncStatusScreen';

export const syncArea: Area = {
    routes: {
        SyncStatus: {
            path: 'sync',
            component: SyncStatusScreen,
            access: 'account',
        },
    },
    sessionEffect: RetainedMarkCleanup,
};
